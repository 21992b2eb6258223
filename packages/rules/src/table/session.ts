import { getCounterKey, LIFE, type CommanderId, type Counter } from "./counters";
import { INITIAL_TURN_STATE, type TurnState } from "./phases";

export const TABLE_MODES = ["standard", "commander"] as const;
export type TableMode = (typeof TABLE_MODES)[number];

export const PLAYER_COLORS = [
  "red",
  "blue",
  "green",
  "black",
  "white",
  "multicolor",
  "colorless",
] as const;
export type PlayerColor = (typeof PLAYER_COLORS)[number];

export const PLAYER_COUNTS = [2, 3, 4, 5, 6] as const;

export const DEFAULT_STARTING_LIFE: Record<TableMode, number> = { standard: 20, commander: 40 };

export interface TableSetup {
  mode: TableMode;
  startingLife: number;
  /** In clockwise order around the phone. The array index is the player's position. */
  players: { name: string; color: PlayerColor }[];
  hasRandomFirstPlayer: boolean;
  commanderDamageLowersLife: boolean;
}

export interface TablePlayer {
  /** Turn order, from 1. The first player has seat 1, whatever their position. */
  seat: number;
  name: string;
  color: PlayerColor;
  hasPartner: boolean;
  customCounterNames: string[];
  /** Keyed by `getCounterKey`. A missing key means 0. */
  counterValues: Record<string, number>;
}

export interface TableSession {
  setup: TableSetup;
  /** In position order, like `setup.players`. */
  players: TablePlayer[];
  turnState: TurnState;
  monarchSeat: number | null;
}

/** Numbers the seats clockwise from `firstPlayerPosition`, an index into `setup.players`. */
export function createSession(setup: TableSetup, firstPlayerPosition: number): TableSession {
  const playerCount = setup.players.length;
  return {
    setup,
    players: setup.players.map(({ name, color }, position) => ({
      seat: ((position - firstPlayerPosition + playerCount) % playerCount) + 1,
      name,
      color,
      hasPartner: false,
      customCounterNames: [],
      counterValues: { [getCounterKey(LIFE)]: setup.startingLife },
    })),
    turnState: INITIAL_TURN_STATE,
    monarchSeat: null,
  };
}

export function getPlayer(session: TableSession, seat: number): TablePlayer {
  const player = session.players.find((candidate) => candidate.seat === seat);
  if (!player) {
    throw new RangeError(`seat ${seat} is not between 1 and ${session.players.length}`);
  }
  return player;
}

export function getCounterValue(player: TablePlayer, counter: Counter): number {
  return player.counterValues[getCounterKey(counter)] ?? 0;
}

export function listPlayerCommanders({ seat, hasPartner }: TablePlayer): CommanderId[] {
  const commanderIndices = hasPartner ? ([0, 1] as const) : ([0] as const);
  return commanderIndices.map((commanderIndex) => ({ seat, commanderIndex }));
}

/** Returns the most damage that any single commander has dealt to `player`. */
export function getMaxCommanderDamage(player: TablePlayer): number {
  const damageValues = Object.entries(player.counterValues)
    .filter(([key]) => key.startsWith("commanderDamage:"))
    .map(([, value]) => value);
  return Math.max(0, ...damageValues);
}

/** Tells whether the partner of `seat` has any damage or tax, which removing it would hide. */
export function hasPartnerCounters(session: TableSession, seat: number): boolean {
  const commander: CommanderId = { seat, commanderIndex: 1 };
  return session.players.some(
    (player) =>
      getCounterValue(player, { kind: "commanderDamage", commander }) > 0 ||
      getCounterValue(player, { kind: "commanderTax", commander }) > 0,
  );
}

/** Returns the counters of `player` other than life and commander damage, in display order. */
export function listPlayerCounters(player: TablePlayer, mode: TableMode): Counter[] {
  const commanders = mode === "commander" ? listPlayerCommanders(player) : [];
  return [
    { kind: "poison" },
    { kind: "energy" },
    { kind: "experience" },
    ...commanders.map((commander): Counter => ({ kind: "commanderTax", commander })),
    ...player.customCounterNames.map((name): Counter => ({ kind: "custom", name })),
  ];
}
