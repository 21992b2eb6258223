import { RARITIES } from "@cardloft/rules/cards";
import { buildCard } from "@cardloft/rules/testing";
import fc from "fast-check";

import { advanceReveal, getCardPhase } from "./reveal-state";

const buildPulls = (...rarities) => rarities.map((rarity) => ({ card: buildCard({ rarity }) }));

test("one step dismisses a card and flips the common beneath it", () => {
  const state = advanceReveal({ topIndex: 0, isFaceUp: true }, buildPulls("common", "common"));
  expect([0, 1].map((index) => getCardPhase(state, index))).toEqual(["dismissed", "faceUp"]);
});

test("a rare stays face down until a step of its own", () => {
  const state = advanceReveal({ topIndex: 0, isFaceUp: true }, buildPulls("common", "rare"));
  expect(getCardPhase(state, 1)).toBe("faceDown");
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
