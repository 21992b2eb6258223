import { buildCard } from "@cardloft/rules/testing";

import { sortBestFirst, sortForReveal, summarizePulls } from "./pack";

const buildPull = (name, rarity, priceCents, isNew = false) => ({
  card: buildCard({ name, rarity }),
  variant: "nonfoil",
  priceCents,
  isNew,
});
const getNames = (pulls) => pulls.map((pull) => pull.card.name);

const PULLS = [
  buildPull("Cheap rare", "rare", 20, true),
  buildPull("Expensive rare", "rare", 300),
  buildPull("Expensive common", "common", 900, true),
  buildPull("Unpriced uncommon", "uncommon", null),
];

test("the reveal ends with the most valuable card of the highest rarity", () => {
  expect(getNames(sortForReveal(PULLS))).toEqual([
    "Expensive common",
    "Unpriced uncommon",
    "Cheap rare",
    "Expensive rare",
  ]);
});

test("the best pull is the most valuable one", () => {
  expect(getNames(sortBestFirst(PULLS))[0]).toBe("Expensive common");
});

test("without prices, the best pull is the rarest one", () => {
  const pulls = [buildPull("Common", "common", null), buildPull("Mythic", "mythic", null)];
  expect(getNames(sortBestFirst(pulls))).toEqual(["Mythic", "Common"]);
});

test("an unpriced mythic is a better pull than a cheap common", () => {
  const pulls = [buildPull("Common", "common", 2), buildPull("Mythic", "mythic", null)];
  expect(getNames(sortBestFirst(pulls))).toEqual(["Mythic", "Common"]);
});

test("a summary adds the prices and counts the unpriced and the new cards", () => {
  expect(summarizePulls(PULLS)).toEqual({ valueCents: 1220, unpricedCount: 1, newCount: 2 });
});
