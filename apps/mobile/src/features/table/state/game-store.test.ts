import { createSeededRandom } from "@cardloft/rules/random";
import { getCounterValue, getPlayer, LIFE, POISON } from "@cardloft/rules/table";
import {
  buildAdjustment,
  buildDamageCounter,
  buildTableSetup,
} from "@cardloft/rules/table-testing";
import fc from "fast-check";
import { sql } from "kysely";

import { createTestDatabase } from "../../../../test/test-database";
import { endGame, loadTable, startGame } from "./table-lifecycle";

let dependencies;

beforeEach(async () => {
  dependencies = {
    database: await createTestDatabase(),
    now: () => 1_800_000_000_000,
    createId: () => crypto.randomUUID(),
    random: createSeededRandom(1),
  };
});

afterEach(() => dependencies.database.destroy());

async function startTestGame(setupOverrides) {
  return (await startGame(dependencies, buildTableSetup(setupOverrides))).gameStore;
}

/** Waits for the writes that are already queued, without requesting one. */
function waitForQueuedWrites() {
  return new Promise(setImmediate);
}

async function restartApp() {
  await waitForQueuedWrites();
  return (await loadTable(dependencies)).gameStore;
}

function readLife(gameStore, seat) {
  return getCounterValue(getPlayer(gameStore.getState().session, seat), LIFE);
}

test("200 rapid taps lose none, also after a restart", async () => {
  const gameStore = await startTestGame();

  for (let tapIndex = 0; tapIndex < 200; tapIndex += 1) {
    gameStore.getState().dispatch(buildAdjustment(1, LIFE, -1));
    // Yielding one microtask makes taps arrive while a write is in progress.
    await Promise.resolve();
  }

  expect(readLife(gameStore, 1)).toBe(-160);
  expect(readLife(await restartApp(), 1)).toBe(-160);
});

test("a restart restores the game after any sequence of actions and undos", async () => {
  const seat = fc.integer({ min: 1, max: 4 });
  const counter = fc.constantFrom(LIFE, POISON, buildDamageCounter(2, 1));
  const stepArbitrary = fc.oneof(
    fc.constantFrom("undo", { type: "nextPhase" }, { type: "previousPhase" }, { type: "passTurn" }),
    fc.record({ type: fc.constant("adjustCounter"), seat, counter, delta: fc.constantFrom(-1, 5) }),
    fc.record({
      type: fc.constant("addCustomCounter"),
      seat,
      name: fc.string({ unit: "grapheme" }),
    }),
  );
  await fc.assert(
    fc.asyncProperty(fc.array(stepArbitrary, { size: "medium" }), async (steps) => {
      const gameStore = await startTestGame({ hasRandomFirstPlayer: true });
      const { dispatch, undoLastEntry } = gameStore.getState();
      for (const step of steps) {
        await (step === "undo" ? undoLastEntry() : dispatch(step));
      }
      expect((await restartApp()).getState().session).toEqual(gameStore.getState().session);
    }),
    { numRuns: 40 },
  );
});

test("undo reverts one player's run of taps and keeps the other's", async () => {
  const gameStore = await startTestGame();
  [1, 2, 1, 2].forEach((seat) => gameStore.getState().dispatch(buildAdjustment(seat, LIFE, -1)));

  gameStore.getState().undoLastEntry();

  expect([readLife(gameStore, 1), readLife(gameStore, 2)]).toEqual([38, 40]);
});

test("a refused action adds no event", async () => {
  const gameStore = await startTestGame();

  gameStore.getState().dispatch({ type: "previousPhase" });

  expect(gameStore.getState().events).toEqual([]);
});

describe("when a write fails", () => {
  let gameStore;

  beforeEach(async () => {
    gameStore = await startTestGame();
    await sql`pragma query_only = on`.execute(dependencies.database);
    gameStore.getState().dispatch(buildAdjustment(1, LIFE, -7));
    await waitForQueuedWrites();
    await sql`pragma query_only = off`.execute(dependencies.database);
  });

  test("the failure is reported and the change stays in memory", () => {
    expect(gameStore.getState().hasSaveFailed).toBe(true);
    expect(readLife(gameStore, 1)).toBe(33);
  });

  test("the next change stores both changes", async () => {
    gameStore.getState().dispatch(buildAdjustment(1, LIFE, -1));

    expect(readLife(await restartApp(), 1)).toBe(32);
    expect(gameStore.getState().hasSaveFailed).toBe(false);
  });
});

test("an ended game is not resumed, but its setup is remembered", async () => {
  await endGame(dependencies, await startTestGame({ startingLife: 30 }));

  expect(await loadTable(dependencies)).toEqual({
    lastSetup: buildTableSetup({ startingLife: 30 }),
    gameStore: null,
  });
});

test("a new game discards the previous game's events", async () => {
  (await startTestGame()).getState().dispatch(buildAdjustment(1, LIFE, -7));

  await startTestGame();

  expect(readLife(await restartApp(), 1)).toBe(40);
});

test("every player can be drawn as seat 1", async () => {
  const firstPlayerNames = new Set();

  for (let gameIndex = 0; gameIndex < 30; gameIndex += 1) {
    const gameStore = await startTestGame({ hasRandomFirstPlayer: true });
    firstPlayerNames.add(getPlayer(gameStore.getState().session, 1).name);
  }

  expect(firstPlayerNames.size).toBe(4);
});
