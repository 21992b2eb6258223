import type { GameDefinition } from "@cardloft/rules/games";
import { useIsFocused } from "expo-router";

import { useDebouncedValue } from "../../services";
import { useActiveGame } from "./use-active-game";

/** Longer than Home takes to show another game. */
const HIDDEN_TAB_DELAY_MS = 600;

/** The active game, which a hidden tab follows after a delay, so that Home changes first. */
export function useTabGame(): GameDefinition {
  const game = useActiveGame();
  const delayedGame = useDebouncedValue(game, HIDDEN_TAB_DELAY_MS);
  return useIsFocused() ? game : (delayedGame ?? game);
}
