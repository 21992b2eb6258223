import { createTestCatalog } from "@cardloft/catalog/testing";
import { buildCard } from "@cardloft/rules/testing";

import { buildEntries, inferFormat } from "./import-plan";
import { buildPreviewItems } from "./preview-items";
import { getLineProblem, resolveDecklist, summarizeLines } from "./resolve-decklist";

const cards = [
  buildCard({ name: "Bear" }),
  buildCard({ name: "Elder", collectorNo: "2", typeLine: "Legendary Creature — Elf" }),
  buildCard({ name: "Forest", collectorNo: "3", typeLine: "Basic Land — Forest" }),
  buildCard({ name: "Saproling", collectorNo: "4", isDeckCard: false }),
];
let catalog;
const resolveLines = async (text) => (await resolveDecklist(catalog, text)).lines;
const importEntries = async (text) =>
  buildEntries(await resolveLines(text)).map(({ card, zone, count }) => [card.name, zone, count]);

beforeAll(async () => {
  catalog = await createTestCatalog({ cards });
});
afterAll(() => catalog.destroy());

test("sums the lines of one printing", async () => {
  expect(await importEntries("2 Bear\nbear")).toEqual([["Bear", "main", 3]]);
});

test.each([
  ["also in the sideboard", "Companion\n1 Elder\n\nSideboard\n1 Elder"],
  ["only as the companion", "Companion\n1 Elder"],
])("puts one copy of a companion listed %s in the sideboard", async (_, text) => {
  expect(await importEntries(text)).toEqual([["Elder", "side", 1]]);
});

test("leaves out the maybeboard", async () => {
  expect(await importEntries("1 Bear\nMaybeboard\n1 Elder")).toEqual([["Bear", "main", 1]]);
});

test.each([
  ["1 Baer", "unknownCard"],
  ["1 Saproling", "notDeckCard"],
  ["0 Bear", "invalidQuantity"],
  ["1.5 Bear", "invalidQuantity"],
  ["1000 Bear", "invalidQuantity"],
  ["Name,Count\nBear,many", "invalidQuantity"],
])("reports %s as %s", async (text, expectedProblem) => {
  expect((await resolveLines(text)).map(getLineProblem)).toEqual([expectedProblem]);
});

test("does not import a title that is also a card's name", async () => {
  const lines = await resolveLines("Bear\n4 Elder\n20 Forest");

  expect(lines.map(getLineProblem)).toEqual(["possibleHeading", null, null]);
});

test("flags a printing that the catalog lacks", async () => {
  const lines = await resolveLines("1 Bear (TST) 1\n1 Bear (ZZZ) 9\n1 Bear");

  expect(lines.map((line) => line.isPrintingReplaced)).toEqual([false, true, false]);
});

test("counts an unknown card in the total, but not a title", async () => {
  const summary = summarizeLines(await resolveLines("My deck\n4 Bear\n2 Baer"));

  expect(summary).toMatchObject({ totalQuantity: 6, matchedQuantity: 4 });
});

test("the preview has a row for every line", async () => {
  const lines = await resolveLines("1 Bear\n1 Baer\nMaybeboard\n1 Elder\n1 Unknown");

  const items = buildPreviewItems(lines, buildEntries(lines)).filter(
    ({ type }) => type !== "heading",
  );

  expect(items.map(({ type }) => type)).toEqual(["problem", "card", "excluded", "excluded"]);
});

test.each([
  ["40 Forest", "limited"],
  ["60 Forest", "standard"],
  ["1 Elder\n99 Forest", "commander"],
  ["Commander\n1 Elder", "commander"],
  ["// Format: Limited\n60 Forest", "limited"],
])("infers the format of %j", async (text, expectedFormat) => {
  expect(inferFormat(await resolveDecklist(catalog, text))).toBe(expectedFormat);
});
