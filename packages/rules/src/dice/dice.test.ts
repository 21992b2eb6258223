import fc from "fast-check";

import { createSeededRandom } from "../random";
import { ROLL_KINDS, rollDie, SIDE_COUNT_BY_KIND } from ".";

const UINT32_RANGE = 2 ** 32;

function createScriptedRandom(uint32Values) {
  const remainingValues = [...uint32Values];
  return () => remainingValues.shift() / UINT32_RANGE;
}

test("a roll is an integer from 1 to the side count", () => {
  fc.assert(
    fc.property(fc.constantFrom(...ROLL_KINDS), fc.integer(), (kind, seed) => {
      const sideCount = SIDE_COUNT_BY_KIND[kind];
      const sides = Array.from({ length: sideCount }, (_, index) => index + 1);
      expect(sides).toContain(rollDie(sideCount, createSeededRandom(seed)));
    }),
  );
});

// 2 ** 32 mod 20 is 16, so the 16 highest values would favour the results 1 to 16.
test("a d20 rejects the values of the incomplete last block", () => {
  expect(rollDie(20, createScriptedRandom([UINT32_RANGE - 1, UINT32_RANGE - 16, 6]))).toBe(7);
});

test("a d20 accepts the last value of the last complete block", () => {
  expect(rollDie(20, createScriptedRandom([UINT32_RANGE - 17]))).toBe(20);
});

test.each(ROLL_KINDS)("every side of a %s is within 10%% of its expected frequency", (kind) => {
  const sideCount = SIDE_COUNT_BY_KIND[kind];
  const expectedFrequency = 2000;
  const random = createSeededRandom(1);
  const frequencies = new Array(sideCount).fill(0);

  for (let rollIndex = 0; rollIndex < sideCount * expectedFrequency; rollIndex += 1) {
    frequencies[rollDie(sideCount, random) - 1] += 1;
  }

  expect(Math.min(...frequencies)).toBeGreaterThan(expectedFrequency * 0.9);
  expect(Math.max(...frequencies)).toBeLessThan(expectedFrequency * 1.1);
});
