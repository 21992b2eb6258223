import { buildCard } from "@cardloft/rules/testing";

import { createTestCatalog } from "../testing";
import { resolveCardReferences } from ".";

const OLD_SET = { setId: "mtg:old", setCode: "old", setName: "Old: Set" };
const TOKEN_SET = { setId: "mtg:ttst", setCode: "ttst", setName: "Test Set Tokens" };

let catalog;

beforeAll(async () => {
  const faces = ["Ebb", "Flow"].map((name) => buildCard({ name }).faces[0]);
  catalog = await createTestCatalog({
    cards: [
      buildCard({ id: "bear" }),
      buildCard({ id: "showcase-bear", collectorNo: "300a", printedName: "Honey Thief" }),
      {
        ...buildCard({ id: "old-bear", collectorNo: "42", ...OLD_SET }),
        vendorIds: { tcgplayerId: 11, cardmarketId: 12, mtgoFoilId: 13 },
      },
      buildCard({ id: "bear-token", oracleId: "token", isDeckCard: false, ...TOKEN_SET }),
      buildCard({ id: "split", name: "Ebb // Flow", collectorNo: "2", faces }),
      buildCard({ id: "flow", name: "Flow", collectorNo: "3" }),
      buildCard({ id: "accent", name: "Dûl’s Vault", collectorNo: "4" }),
      buildCard({ id: "plain", name: "Run Home", collectorNo: "5" }),
      buildCard({ id: "comma", name: "Run, Home", collectorNo: "6" }),
    ],
  });
});

async function resolveReference(reference) {
  const [result] = await resolveCardReferences(catalog, [reference]);
  return result && [result.card.id, result.matchedBy, result.isPrintingGuessed];
}

test.each([
  [{ id: "OLD-BEAR", name: "Flow" }, ["old-bear", "id", false]],
  [{ tcgplayerId: 11 }, ["old-bear", "vendorId", false]],
  [{ cardmarketId: 12 }, ["old-bear", "vendorId", false]],
  [{ mtgoId: 13 }, ["old-bear", "vendorId", false]],
  [{ tcgplayerId: 11, name: "Dul's Vault" }, ["accent", "name", false]],
  [{ setCode: "OLD", collectorNo: "042/102" }, ["old-bear", "setAndNumber", false]],
  [{ setName: "old set", collectorNo: "42" }, ["old-bear", "setAndNumber", false]],
  [{ setCode: "tst", collectorNo: "300A" }, ["showcase-bear", "setAndNumber", false]],
  [{ setCode: "tst", collectorNo: "1", name: "Dul's Vault" }, ["accent", "setAndName", true]],
  [{ setCode: "old", name: "Test Bear" }, ["old-bear", "setAndName", false]],
  [{ setCode: "tst", name: "Test Bear" }, ["bear", "setAndName", true]],
  [{ id: "unknown", name: "Test Bear" }, ["bear", "name", true]],
  [{ setCode: "xyz", name: "Dul's Vault" }, ["accent", "name", true]],
  [{ setCode: "tst", collectorNo: "1", name: "Unknown Card" }, null],
  [{ setCode: "ttst", collectorNo: "1", name: "Cub" }, ["bear-token", "setAndNumber", true]],
  [{}, null],
])("resolves %j to %j", async (reference, expectedResult) => {
  expect(await resolveReference(reference)).toEqual(expectedResult);
});

test.each([
  ["Ebb/Flow", "split"],
  ["Ebb /// Flow", "split"],
  ["Ebb", "split"],
  ["Flow", "flow"],
  ["DULS VAULT", "accent"],
  ["Honey Thief", "showcase-bear"],
  ["Test Bear (Showcase) (Foil)", "bear"],
  ["Test Bear // Test Bear", "bear"],
  ["Test Bear Token (2/2)", "bear-token"],
  ["Run, Home", "comma"],
  ["Run Home", "plain"],
])("resolves the name %j", async (name, expectedId) => {
  expect((await resolveReference({ name }))[0]).toBe(expectedId);
});

test("returns results in the order of the references", async () => {
  const results = await resolveCardReferences(catalog, [{ name: "Flow" }, {}, { id: "bear" }]);
  expect(results.map((result) => result?.card.id)).toEqual(["flow", undefined, "bear"]);
});

test("does not match the names of another game", async () => {
  expect(await resolveCardReferences(catalog, [{ name: "Flow" }], "pokemon")).toEqual([null]);
});
