import { writeFileSync } from "node:fs";

import { openNodeConnection } from "@cardloft/catalog/node-sqlite";
import { getCard } from "@cardloft/catalog/queries";
import { CATALOG_SCHEMA_VERSION } from "@cardloft/catalog/schema";
import { buildCard } from "@cardloft/rules/testing";

import { createTestDatabase, writeCatalogFile } from "../../../test/test-database";
import { classifyRelease, installCatalog } from "./install-catalog";

const OLD_CARD = buildCard({ name: "Old Bear" });
const NEW_CARD = buildCard({ name: "New Bear" });
const RELEASE = { schemaVersion: CATALOG_SCHEMA_VERSION, builtAt: 2000, sha256: "expected" };

describe("classifyRelease", () => {
  it.each([
    ["no release", null, "current"],
    ["the installed build", { ...RELEASE, builtAt: 1000 }, "current"],
    ["a newer build", RELEASE, "available"],
    ["a newer schema", { ...RELEASE, schemaVersion: CATALOG_SCHEMA_VERSION + 1 }, "incompatible"],
    ["an older schema", { ...RELEASE, schemaVersion: CATALOG_SCHEMA_VERSION - 1 }, "current"],
  ])("classifies %s", (_description, release, expectedStatus) => {
    expect(classifyRelease(release, 1000)).toBe(expectedStatus);
  });
});

describe("installCatalog", () => {
  let database, download;

  beforeEach(async () => {
    database = await createTestDatabase({ cards: [OLD_CARD] });
    const path = await writeCatalogFile({ cards: [NEW_CARD] });
    download = { path, sha256: "expected", install: jest.fn(async () => path), discard: jest.fn() };
  });

  async function expectRefusal(expectedMessage) {
    await expect(installCatalog(database, download, RELEASE)).rejects.toThrow(expectedMessage);
    expect(download.install).not.toHaveBeenCalled();
    expect(download.discard).toHaveBeenCalled();
    expect(await getCard(database, OLD_CARD.id)).toMatchObject({ name: "Old Bear" });
  }

  it("serves the new catalog on the open connection", async () => {
    await installCatalog(database, download, RELEASE);
    expect(await getCard(database, NEW_CARD.id)).toMatchObject({ name: "New Bear" });
  });

  it("lets no concurrent query run without a catalog", async () => {
    let isInstalled = false;
    void installCatalog(database, download, RELEASE).finally(() => (isInstalled = true));
    while (!isInstalled) {
      expect(await database.selectFrom("printings").select("id").execute()).toHaveLength(1);
    }
  });

  it("refuses a wrong checksum", async () => {
    download.sha256 = "truncated";
    await expectRefusal("sha256 truncated");
  });

  it("refuses another schema version", async () => {
    const connection = openNodeConnection(download.path);
    await connection.executeSql("update catalogInfo set schemaVersion = 999", []);
    await connection.close();
    await expectRefusal("schemaVersion 999");
  });

  it("refuses a file that is not a database", async () => {
    writeFileSync(download.path, "<html>Sign in to this network</html>");
    await expectRefusal("not a database");
  });
});
