import fc from "fast-check";

import { INITIAL_TURN_STATE, passTurn, PHASES, shiftPhase } from "./phases";

const gameArbitrary = fc.integer({ min: 2, max: 6 }).chain((playerCount) =>
  fc.record({
    playerCount: fc.constant(playerCount),
    turnState: fc.record({
      turn: fc.integer({ min: 1, max: 500 }),
      activeSeat: fc.integer({ min: 1, max: playerCount }),
      phase: fc.constantFrom(...PHASES),
    }),
  }),
);

test("a turn has eight phases in the order of the rules", () => {
  const phases = PHASES.map((_, offset) => shiftPhase(INITIAL_TURN_STATE, offset, 4).phase);

  expect(phases.join(" ")).toBe("untap upkeep draw main1 combat main2 end cleanup");
});

test("Next after cleanup activates the next seat in the same turn", () => {
  expect(shiftPhase({ turn: 3, activeSeat: 2, phase: "cleanup" }, 1, 4)).toEqual({
    turn: 3,
    activeSeat: 3,
    phase: "untap",
  });
});

test("Back exactly reverses Next", () => {
  fc.assert(
    fc.property(gameArbitrary, ({ turnState, playerCount }) => {
      const nextTurnState = shiftPhase(turnState, 1, playerCount);
      expect(shiftPhase(nextTurnState, -1, playerCount)).toEqual(turnState);
    }),
    { numRuns: 1000 },
  );
});

test("the turn number rises exactly when seat 1 becomes active again", () => {
  fc.assert(
    fc.property(gameArbitrary, ({ turnState, playerCount }) => {
      const next = shiftPhase(turnState, 1, playerCount);
      const becameActive = next.activeSeat === 1 && turnState.activeSeat !== 1;
      expect(next.turn).toBe(turnState.turn + (becameActive ? 1 : 0));
    }),
    { numRuns: 1000 },
  );
});

test("Back stops at the start of the game", () => {
  expect(shiftPhase(INITIAL_TURN_STATE, -1, 4)).toEqual(INITIAL_TURN_STATE);
});

test("Pass turn equals pressing Next until the active seat changes", () => {
  fc.assert(
    fc.property(gameArbitrary, ({ turnState, playerCount }) => {
      let expectedTurnState = turnState;
      while (expectedTurnState.activeSeat === turnState.activeSeat) {
        expectedTurnState = shiftPhase(expectedTurnState, 1, playerCount);
      }
      expect(passTurn(turnState, playerCount)).toEqual(expectedTurnState);
    }),
  );
});
