import { PLAYER_COLORS, type AdjustCounterAction, type Counter, type TableSetup } from "../table";

/** Builds a commander `TableSetup` for tests, with players named "Player 1" and upwards. */
export function buildTableSetup(overrides: Partial<TableSetup> = {}, playerCount = 4): TableSetup {
  return {
    mode: "commander",
    startingLife: 40,
    players: PLAYER_COLORS.slice(0, playerCount).map((color, position) => ({
      name: `Player ${position + 1}`,
      color,
    })),
    hasRandomFirstPlayer: false,
    commanderDamageLowersLife: false,
    ...overrides,
  };
}

export function buildAdjustment(
  seat: number,
  counter: Counter,
  delta: number,
): AdjustCounterAction {
  return { type: "adjustCounter", seat, counter, delta };
}

export function buildDamageCounter(sourceSeat: number, commanderIndex: 0 | 1 = 0): Counter {
  return { kind: "commanderDamage", commander: { seat: sourceSeat, commanderIndex } };
}
