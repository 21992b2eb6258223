import fc from "fast-check";

import { buildCard, buildDeckEntry } from "../testing";
import { DECK_ZONES, MAX_CARD_COUNT, sumCounts } from "./deck";
import { changeEntryCount, getEntryKey, mergeEntries, transferCopies } from "./edit-entries";

const bear = buildCard({ name: "Bear" });
const wolf = buildCard({ name: "Wolf" });

test("removes an entry whose count reaches 0", () => {
  const entry = buildDeckEntry(bear);

  expect(changeEntryCount([entry], entry, -1)).toEqual([]);
});

test("keeps the identity of the entries that did not change", () => {
  const entries = [buildDeckEntry(bear), buildDeckEntry(wolf)];

  expect(changeEntryCount(entries, entries[0], 1)[1]).toBe(entries[1]);
});

test("merges moved copies with those in the destination", () => {
  const [source, destination] = [buildDeckEntry(bear, 2), buildDeckEntry(bear, 1, "side")];

  expect(transferCopies([source, destination], { source, destination, count: 2 })).toEqual([
    buildDeckEntry(bear, 3, "side"),
  ]);
});

test("a transfer preserves the total and keeps one entry per printing and zone", () => {
  const entryArbitrary = fc
    .tuple(
      fc.constantFrom(bear, wolf),
      fc.integer({ min: 1, max: MAX_CARD_COUNT }),
      fc.constantFrom(...DECK_ZONES),
    )
    .map((values) => buildDeckEntry(...values));

  fc.assert(
    fc.property(
      fc.array(entryArbitrary).map(mergeEntries),
      entryArbitrary,
      entryArbitrary,
      (entries, source, destination) => {
        const result = transferCopies(entries, { source, destination, count: source.count });

        expect(sumCounts(result)).toBe(sumCounts(entries));
        expect(new Set(result.map(getEntryKey)).size).toBe(result.length);
      },
    ),
  );
});
