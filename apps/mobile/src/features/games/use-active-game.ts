import { GAME_CODES, type GameCode } from "@cardloft/rules/cards";
import { getGame, type GameDefinition } from "@cardloft/rules/games";
import { z } from "zod";

import { useStoredValue, type StoredValue } from "../../services";
import { useFeatureFlag } from "../access";

export const ACTIVE_GAME: StoredValue<GameCode> = {
  key: "preferences.game",
  schema: z.enum(GAME_CODES),
  defaultValue: "mtg",
};

/** Returns a predicate that is false for a planned game, and for a beta game with its flag off. */
export function useIsGameAvailable(): (game: GameDefinition) => boolean {
  const areBetaModulesEnabled = useFeatureFlag("betaModules");
  return ({ status }) => status === "full" || (status === "beta" && areBetaModulesEnabled);
}

/** The game chosen on Home, or the default game while the chosen one is unavailable. */
export function useActiveGame(): GameDefinition {
  const chosenGame = getGame(useStoredValue(ACTIVE_GAME).value);
  const isGameAvailable = useIsGameAvailable();
  return isGameAvailable(chosenGame) ? chosenGame : getGame(ACTIVE_GAME.defaultValue);
}
