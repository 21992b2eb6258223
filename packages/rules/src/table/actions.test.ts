import { buildAdjustment, buildDamageCounter, buildTableSetup } from "../table-testing";
import { applyAction, createSession, getCounterValue, getPlayer, LIFE, POISON } from ".";

function playActions(actions, setupOverrides = {}) {
  return actions.reduce(applyAction, createSession(buildTableSetup(setupOverrides), 0));
}

function readCounter(session, counter) {
  return getCounterValue(getPlayer(session, 1), counter);
}

test("the first player gets seat 1 and the others follow clockwise in their positions", () => {
  const session = createSession(buildTableSetup(), 2);

  expect(session.players.map(({ name, seat }) => `${name}: ${seat}`)).toEqual([
    "Player 1: 3",
    "Player 2: 4",
    "Player 3: 1",
    "Player 4: 2",
  ]);
});

test.each([
  [-45, -5],
  [1200, 1240],
  [20_000, 9999],
  [-20_000, -9999],
])("a life change of %i from 40 gives %i", (delta, expectedLife) => {
  expect(readCounter(playActions([buildAdjustment(1, LIFE, delta)]), LIFE)).toBe(expectedLife);
});

test("lowering a counter at 0 returns the same session", () => {
  const session = playActions([]);

  expect(applyAction(session, buildAdjustment(1, POISON, -1))).toBe(session);
});

test("an adjustment keeps the identity of the other players", () => {
  const session = playActions([]);

  const adjustedSession = applyAction(session, buildAdjustment(1, LIFE, -1));

  expect(getPlayer(adjustedSession, 2)).toBe(getPlayer(session, 2));
});

test("a player who has lost still takes turns", () => {
  const session = playActions([buildAdjustment(2, LIFE, -40), { type: "passTurn" }]);

  expect(session.turnState.activeSeat).toBe(2);
});

describe("with commanderDamageLowersLife", () => {
  const setupOverrides = { commanderDamageLowersLife: true };
  const dealDamage = (delta) => buildAdjustment(1, buildDamageCounter(2), delta);

  test("commander damage lowers life", () => {
    expect(readCounter(playActions([dealDamage(7)], setupOverrides), LIFE)).toBe(33);
  });

  test("a correction restores no more life than the damage took", () => {
    const session = playActions([dealDamage(3), dealDamage(-5)], setupOverrides);

    expect(readCounter(session, LIFE)).toBe(40);
  });
});

test("a partner that has dealt damage cannot be removed", () => {
  const session = playActions([
    { type: "setPartner", seat: 2, hasPartner: true },
    buildAdjustment(1, buildDamageCounter(2, 1), 4),
    { type: "setPartner", seat: 2, hasPartner: false },
  ]);

  expect(getPlayer(session, 2).hasPartner).toBe(true);
});

describe("custom counters", () => {
  const addCounter = (name) => ({ type: "addCustomCounter", seat: 1, name });

  test.each(["life", "__proto__", "commanderDamage:2:0"])("the name %s is only a name", (name) => {
    const counter = { kind: "custom", name };

    const session = playActions([addCounter(name), buildAdjustment(1, counter, 30)]);

    expect(getPlayer(session, 1).counterValues).toEqual({ life: 40, [`custom:${name}`]: 30 });
  });

  test("a counter that is removed and added again starts at 0", () => {
    const counter = { kind: "custom", name: "Rad" };

    const session = playActions([
      addCounter("Rad"),
      buildAdjustment(1, counter, 3),
      { type: "removeCustomCounter", seat: 1, name: "Rad" },
      addCounter("Rad"),
    ]);

    expect(readCounter(session, counter)).toBe(0);
  });

  test("a repeated name is refused", () => {
    const session = playActions([addCounter("Rad"), addCounter("Rad")]);

    expect(getPlayer(session, 1).customCounterNames).toEqual(["Rad"]);
  });

  test("a ninth counter is refused", () => {
    const session = playActions([..."abcdefghi"].map(addCounter));

    expect(getPlayer(session, 1).customCounterNames).toEqual([..."abcdefgh"]);
  });
});
