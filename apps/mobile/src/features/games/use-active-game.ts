import { GAME_CODES, type GameCode } from "@cardloft/rules/cards";
import { getGame, type GameDefinition } from "@cardloft/rules/games";
import { z } from "zod";

import { useStoredValue, type StoredValue } from "../../services";

export const ACTIVE_GAME: StoredValue<GameCode> = {
  key: "preferences.game",
  schema: z.enum(GAME_CODES),
  defaultValue: "mtg",
};

/** The game chosen on Home. */
export function useActiveGame(): GameDefinition {
  return getGame(useStoredValue(ACTIVE_GAME).value);
}
