import fc from "fast-check";

import { buildAdjustment, buildDamageCounter, buildTableSetup } from "../table-testing";
import { applyAction, createSession, findLoss, getCounterValue, getPlayer, LIFE, POISON } from ".";

function getFirstPlayerAfter(actions, setup = buildTableSetup()) {
  return getPlayer(actions.reduce(applyAction, createSession(setup, 0)), 1);
}

test("Acceptance check 10: Table in commander mode with 4 players: add 21 damage from seat 2 to seat 1 → seat 1 is marked lost; its life is unchanged", () => {
  const player = getFirstPlayerAfter([buildAdjustment(1, buildDamageCounter(2), 21)]);

  expect(findLoss(player)).toEqual({ reason: "commanderDamage", value: 21 });
  expect(getCounterValue(player, LIFE)).toBe(40);
});

test.each([
  ["life", LIFE, -39, -1, 0],
  ["poison", POISON, 9, 1, 10],
  ["commanderDamage", buildDamageCounter(3), 20, 1, 21],
])("%s is lethal exactly at its threshold", (reason, counter, safeDelta, lastDelta, value) => {
  const safeAction = buildAdjustment(1, counter, safeDelta);
  const lethalAction = buildAdjustment(1, counter, lastDelta);

  expect(findLoss(getFirstPlayerAfter([safeAction]))).toBeNull();
  expect(findLoss(getFirstPlayerAfter([safeAction, lethalAction]))).toEqual({ reason, value });
});

test("a player has lost exactly when life, poison or a single commander is lethal", () => {
  const commanders = [buildDamageCounter(2), buildDamageCounter(2, 1), buildDamageCounter(3)];
  fc.assert(
    fc.property(
      fc.integer({ min: -5, max: 40 }),
      fc.nat(11),
      fc.array(fc.nat(23), { minLength: 3, maxLength: 3 }),
      (life, poison, damageValues) => {
        const player = getFirstPlayerAfter([
          buildAdjustment(1, LIFE, life - 40),
          buildAdjustment(1, POISON, poison),
          ...commanders.map((counter, index) => buildAdjustment(1, counter, damageValues[index])),
        ]);
        const hasLost = life <= 0 || poison >= 10 || damageValues.some((damage) => damage >= 21);
        expect(findLoss(player) !== null).toBe(hasLost);
      },
    ),
    { numRuns: 1000 },
  );
});

test("a loss clears when its cause is reversed", () => {
  const lethalAdjustment = fc.oneof(
    fc.tuple(fc.constant(LIFE), fc.integer({ min: -999, max: -40 })),
    fc.tuple(fc.constant(POISON), fc.integer({ min: 10, max: 999 })),
    fc.tuple(fc.constant(buildDamageCounter(2)), fc.integer({ min: 21, max: 999 })),
  );
  fc.assert(
    fc.property(lethalAdjustment, ([counter, delta]) => {
      const actions = [buildAdjustment(1, counter, delta), buildAdjustment(1, counter, -delta)];
      expect(findLoss(getFirstPlayerAfter(actions))).toBeNull();
    }),
  );
});

test("commander damage causes no loss in standard mode", () => {
  const actions = [buildAdjustment(1, buildDamageCounter(2), 21)];

  expect(findLoss(getFirstPlayerAfter(actions, buildTableSetup({ mode: "standard" })))).toBeNull();
});
