import { matchNames } from "@cardloft/rules/scan";
import { buildCard } from "@cardloft/rules/testing";

import { createTestDatabase } from "../../../test/test-database";
import { identifyCard } from "./identify-card";
import { loadNameIndex } from "./scan-queries";

const OLD_SET = { setId: "mtg:old", setCode: "old" };

let database;

beforeAll(async () => {
  const faces = ["Sleeping Seed", "Waking Titan"].map((name) => buildCard({ name }).faces[0]);
  const goblins = [1, 2, 3, 4, 5, 6, 7].map((number) =>
    buildCard({
      id: `goblin-${number}`,
      oracleId: `goblin-${number}`,
      name: "Goblin",
      collectorNo: `${number}0`,
    }),
  );
  database = await createTestDatabase({
    cards: [
      buildCard({ id: "bear" }),
      buildCard({ id: "renamed-bear", collectorNo: "300", printedName: "Honey Thief" }),
      buildCard({ id: "old-bear", collectorNo: "42", ...OLD_SET }),
      buildCard({ id: "seed", name: "Sleeping Seed // Waking Titan", faces }),
      buildCard({ name: "Sparkit", game: "pokemon", setId: "pokemon:spw" }),
      ...goblins,
    ],
  });
});

async function scanText(nameLines, { footerLines = [], lockedSetId = null } = {}) {
  const matches = matchNames(await loadNameIndex(database, "mtg"), nameLines);
  return identifyCard(database, { nameLines, matches, footerLines }, { game: "mtg", lockedSetId });
}

async function scanCardIds(nameLine, options) {
  return (await scanText([nameLine], options)).candidates.map((card) => card.id);
}

test("offers a card once, in its default printing", async () => {
  expect(await scanCardIds("Test Bear")).toEqual(["bear"]);
});

test("the footer selects the printing", async () => {
  expect(await scanCardIds("Test Bear", { footerLines: ["C 0042", "OLD • EN"] })).toEqual([
    "old-bear",
  ]);
});

test("a printed name selects the printing that shows it", async () => {
  expect(await scanCardIds("Honey Thief")).toEqual(["renamed-bear"]);
});

test("finds a card by its back face", async () => {
  expect(await scanCardIds("Waking Titan")).toEqual(["seed"]);
});

test("offers at most five cards of one name, the footer's first", async () => {
  const cardIds = await scanCardIds("Goblin", { footerLines: ["070/198"] });
  expect(cardIds).toHaveLength(5);
  expect(cardIds[0]).toBe("goblin-7");
});

test("a set lock selects that set's printing", async () => {
  expect(await scanCardIds("Test Bear", { lockedSetId: "mtg:old" })).toEqual(["old-bear"]);
});

test("names a card that the locked set lacks", async () => {
  expect(await scanText(["Goblin"], { lockedSetId: "mtg:old" })).toEqual({
    kind: "outsideSet",
    cardName: "Goblin",
  });
});

test("does not match another game's card", async () => {
  expect(await scanText(["Sparkit"])).toEqual({ kind: "noMatch" });
});

test("reports that nothing was read", async () => {
  expect(await scanText([])).toEqual({ kind: "nothingRead" });
});
