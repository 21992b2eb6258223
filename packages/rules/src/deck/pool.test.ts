import { buildCard, buildDeckEntry } from "../testing";
import { getZoneEntries, sumCounts } from "./deck";
import { addFromPool, applySuggestedDeck, returnToPool } from "./pool";

const bear = buildCard({ name: "Bear" });
const forest = buildCard({
  name: "Forest",
  manaCost: "",
  typeLine: "Basic Land — Forest",
  colorIdentity: ["G"],
});

test("adds no more copies than were drafted", () => {
  const entry = buildDeckEntry(bear, 1, "side");

  expect(addFromPool(addFromPool([entry], entry), entry)).toEqual([buildDeckEntry(bear)]);
});

test("adds a basic land that was not drafted", () => {
  expect(addFromPool([], buildDeckEntry(forest))).toEqual([buildDeckEntry(forest)]);
});

test("does not add a snow basic land that was not drafted", () => {
  const snowLand = buildCard({ typeLine: "Basic Snow Land — Forest" });

  expect(addFromPool([], buildDeckEntry(snowLand))).toEqual([]);
});

test("returns a spell to the sideboard", () => {
  const entry = buildDeckEntry(bear);

  expect(returnToPool([entry], entry)).toEqual([buildDeckEntry(bear, 1, "side")]);
});

test("discards a returned basic land", () => {
  const entry = buildDeckEntry(forest);

  expect(returnToPool([entry], entry)).toEqual([]);
});

test("a suggestion replaces the added basic lands and keeps the unused pool", () => {
  const entries = [
    buildDeckEntry(bear, 2),
    buildDeckEntry(forest, 30),
    buildDeckEntry(bear, 40, "side"),
  ];

  const result = applySuggestedDeck(entries, [forest]);

  expect(sumCounts(getZoneEntries(result, "main"))).toBe(40);
  expect(getZoneEntries(result, "side")).toEqual([buildDeckEntry(bear, 19, "side")]);
});
