import {
  DEFAULT_STARTING_LIFE,
  MAX_COUNTER_VALUE,
  PLAYER_COLORS,
  PLAYER_COUNTS,
  TABLE_MODES,
  type PlayerColor,
  type TableSetup,
} from "@cardloft/rules/table";
import { z } from "zod";

export const MAX_PLAYER_NAME_LENGTH = 20;
const MAX_PLAYER_COUNT = Math.max(...PLAYER_COUNTS);

const STARTING_LIFE_MESSAGE = `Enter a whole number from 1 to ${MAX_COUNTER_VALUE}.`;

export function getDefaultPlayerName(position: number): string {
  return `Player ${position + 1}`;
}

export function getPlayerName(typedName: string, position: number): string {
  return typedName.trim() || getDefaultPlayerName(position);
}

/** `players` always has `MAX_PLAYER_COUNT` items, so lowering `playerCount` loses no name. */
const formSchema = z.object({
  mode: z.enum(TABLE_MODES),
  startingLife: z
    .string()
    .trim()
    .regex(/^\d+$/, STARTING_LIFE_MESSAGE)
    .transform(Number)
    .refine((life) => life >= 1 && life <= MAX_COUNTER_VALUE, STARTING_LIFE_MESSAGE),
  playerCount: z.number(),
  players: z.array(z.object({ name: z.string(), color: z.enum(PLAYER_COLORS) })),
  hasRandomFirstPlayer: z.boolean(),
  commanderDamageLowersLife: z.boolean(),
});

export const setupSchema = formSchema.transform(
  ({ playerCount, players, ...options }): TableSetup => ({
    ...options,
    players: players
      .slice(0, playerCount)
      .map(({ name, color }, position) => ({ name: getPlayerName(name, position), color })),
  }),
);

export type SetupFormValues = z.input<typeof setupSchema>;
export type FormPlayers = SetupFormValues["players"];

/** Appends players with a blank name and an unused colour, up to `MAX_PLAYER_COUNT`. */
function padPlayers(players: FormPlayers): FormPlayers {
  const addedPlayers = PLAYER_COLORS.filter((color) =>
    players.every((player) => player.color !== color),
  ).map((color) => ({ name: "", color }));
  return [...players, ...addedPlayers].slice(0, MAX_PLAYER_COUNT);
}

/** Gives `color` to the player at `position`. A player who had it gets the previous colour. */
export function assignColor(
  players: FormPlayers,
  position: number,
  color: PlayerColor,
): FormPlayers {
  const previousColor = players[position]?.color ?? color;
  return players.map((player, index) => {
    if (index === position) {
      return { ...player, color };
    }
    return player.color === color ? { ...player, color: previousColor } : player;
  });
}

/** Returns the form values of `lastSetup`, or a four-player Commander table when it is null. */
export function createSetupFormValues(lastSetup: TableSetup | null): SetupFormValues {
  if (!lastSetup) {
    return {
      mode: "commander",
      startingLife: String(DEFAULT_STARTING_LIFE.commander),
      playerCount: 4,
      players: padPlayers([]),
      hasRandomFirstPlayer: true,
      commanderDamageLowersLife: false,
    };
  }
  return {
    ...lastSetup,
    startingLife: String(lastSetup.startingLife),
    playerCount: lastSetup.players.length,
    players: padPlayers(
      lastSetup.players.map(({ name, color }, position) => ({
        name: name === getDefaultPlayerName(position) ? "" : name,
        color,
      })),
    ),
  };
}
