import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";

import { openNodeConnection } from "@cardloft/catalog/node-sqlite";
import { writeTestCatalog } from "@cardloft/catalog/testing";

import { openAppDatabase, type AppDatabase } from "../src/database/app-database";

export type CatalogContent = Parameters<typeof writeTestCatalog>[1];

const temporaryDirectory = mkdtempSync(path.join(tmpdir(), "cardloft-test-"));
let catalogCount = 0;

afterAll(() => rmSync(temporaryDirectory, { recursive: true, force: true }));

/** Writes `content` to a temporary catalog file and returns its path. */
export async function writeCatalogFile(content: CatalogContent): Promise<string> {
  catalogCount += 1;
  const catalogPath = path.join(temporaryDirectory, `catalog-${catalogCount}.db`);
  const connection = openNodeConnection(catalogPath);
  await writeTestCatalog(connection, content);
  await connection.close();
  return catalogPath;
}

/** Opens an empty, migrated, in-memory user database with a catalog of `content` attached. */
export async function createTestDatabase(
  content: CatalogContent = { cards: [] },
): Promise<AppDatabase> {
  return openAppDatabase(openNodeConnection(), await writeCatalogFile(content));
}
