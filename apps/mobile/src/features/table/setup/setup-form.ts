import {
  DEFAULT_STARTING_LIFE,
  MAX_COUNTER_VALUE,
  PLAYER_COLORS,
  TABLE_MODES,
  type PlayerColor,
  type TableSetup,
} from "@cardloft/rules/table";
import { z } from "zod";

export const MAX_PLAYER_NAME_LENGTH = 20;

const STARTING_LIFE_MESSAGE = `Enter a whole number from 1 to ${MAX_COUNTER_VALUE}.`;

function getDefaultPlayerName(position: number): string {
  return `Player ${position + 1}`;
}

export function getPlayerName(typedName: string, position: number): string {
  return typedName.trim() || getDefaultPlayerName(position);
}

export const setupSchema = z.object({
  mode: z.enum(TABLE_MODES),
  startingLife: z
    .string()
    .trim()
    .regex(/^\d+$/, STARTING_LIFE_MESSAGE)
    .transform(Number)
    .refine((life) => life >= 1 && life <= MAX_COUNTER_VALUE, STARTING_LIFE_MESSAGE),
  players: z
    .array(z.object({ name: z.string(), color: z.enum(PLAYER_COLORS) }))
    .transform((players) =>
      players.map(({ name, color }, position) => ({
        name: getPlayerName(name, position),
        color,
      })),
    ),
  hasRandomFirstPlayer: z.boolean(),
  commanderDamageLowersLife: z.boolean(),
}) satisfies z.ZodType<TableSetup>;

export type SetupFormValues = z.input<typeof setupSchema>;
export type FormPlayers = SetupFormValues["players"];

/** Returns `playerCount` players. Added players get a blank name and an unused colour. */
export function resizePlayers(players: FormPlayers, playerCount: number): FormPlayers {
  const addedPlayers = PLAYER_COLORS.filter((color) =>
    players.every((player) => player.color !== color),
  ).map((color) => ({ name: "", color }));
  return [...players, ...addedPlayers].slice(0, playerCount);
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
      players: resizePlayers([], 4),
      hasRandomFirstPlayer: true,
      commanderDamageLowersLife: false,
    };
  }
  return {
    ...lastSetup,
    startingLife: String(lastSetup.startingLife),
    players: lastSetup.players.map(({ name, color }, position) => ({
      name: name === getDefaultPlayerName(position) ? "" : name,
      color,
    })),
  };
}
