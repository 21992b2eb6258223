import { RARITIES } from "@cardloft/rules/cards";
import { buildCard } from "@cardloft/rules/testing";
import fc from "fast-check";

import { advanceReveal, getCardPhase, isRareTurning } from "./reveal-state";

const buildPulls = (...rarities) => rarities.map((rarity) => ({ card: buildCard({ rarity }) }));

test("one step dismisses a card and flips the common beneath it", () => {
  const state = advanceReveal({ topIndex: 0, isFaceUp: true }, buildPulls("common", "common"));
  expect([0, 1].map((index) => getCardPhase(state, index))).toEqual(["dismissed", "faceUp"]);
});

test("a rare stays face down until a step of its own", () => {
  const state = advanceReveal({ topIndex: 0, isFaceUp: true }, buildPulls("common", "rare"));
  expect(getCardPhase(state, 1)).toBe("faceDown");
});

test.each([
  ["a flipped rare whose face is hidden", "rare", true, -1, true],
  ["a flipped rare whose face is visible", "rare", true, 0, false],
  ["a face-down rare", "rare", false, -1, false],
  ["a flipped common whose face is hidden", "common", true, -1, false],
])("isRareTurning for %s", (_, rarity, isFaceUp, lastShownIndex, expected) => {
  expect(isRareTurning({ topIndex: 0, isFaceUp }, buildPulls(rarity), lastShownIndex)).toBe(
    expected,
  );
});

test("every card is face up exactly once, in order", () => {
  fc.assert(
    fc.property(fc.array(fc.constantFrom(...RARITIES)), (rarities) => {
      const pulls = buildPulls(...rarities);
      const shownIndexes = [];
      let state = { topIndex: 0, isFaceUp: false };
      while (state.topIndex < pulls.length) {
        state = advanceReveal(state, pulls);
        if (state.isFaceUp) shownIndexes.push(state.topIndex);
      }
      expect(shownIndexes).toEqual([...pulls.keys()]);
    }),
  );
});
