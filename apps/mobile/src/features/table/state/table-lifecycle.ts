import { rollDie } from "@cardloft/rules/dice";
import type { RandomSource } from "@cardloft/rules/random";
import type { TableSetup } from "@cardloft/rules/table";

import type { AppDatabase } from "../../../database";
import { createGameStore, type GameStore } from "./game-store";
import { endSession, findLastSession, replaceSession } from "./table-queries";

export interface TableDependencies {
  database: AppDatabase;
  now: () => number;
  createId: () => string;
  random: RandomSource;
}

export interface Table {
  /** The setup of the running or last game; null before the first game. */
  lastSetup: TableSetup | null;
  /** Null when no game is running. */
  gameStore: GameStore | null;
}

export async function loadTable(dependencies: TableDependencies): Promise<Table> {
  const storedSession = await findLastSession(dependencies.database);
  if (!storedSession) {
    return { lastSetup: null, gameStore: null };
  }
  const { events, endedAt, ...record } = storedSession;
  return {
    lastSetup: record.setup,
    gameStore: endedAt === null ? createGameStore(dependencies, record, events) : null,
  };
}

/** Starts a game in place of any running one. */
export async function startGame(
  dependencies: TableDependencies,
  setup: TableSetup,
): Promise<Table & { gameStore: GameStore }> {
  const { database, now, createId, random } = dependencies;
  const record = {
    id: createId(),
    setup,
    firstPlayerPosition: setup.hasRandomFirstPlayer ? rollDie(setup.players.length, random) - 1 : 0,
    startedAt: now(),
  };
  await replaceSession(database, record);
  return { lastSetup: setup, gameStore: createGameStore(dependencies, record, []) };
}

export async function endGame(
  { database, now }: TableDependencies,
  gameStore: GameStore,
): Promise<Table> {
  const { record } = gameStore.getState();
  await endSession(database, record.id, now());
  return { lastSetup: record.setup, gameStore: null };
}
