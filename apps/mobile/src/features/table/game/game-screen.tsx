import { Stack } from "expo-router";
import { useEffect } from "react";

import { QueryState, Screen } from "../../../components/ui";
import { useTable } from "../state/use-table";
import { GameBoard } from "./game-board";
import { returnToTableTab } from "./game-menu";

/** The back swipe is off, because players press at the very edge of the screen. */
const SCREEN_OPTIONS = { gestureEnabled: false };

export function GameScreen() {
  const tableQuery = useTable();
  const hasNoGame = tableQuery.data?.gameStore === null;

  useEffect(() => {
    if (hasNoGame) {
      returnToTableTab();
    }
  }, [hasNoGame]);

  return (
    <Screen colorScheme="dark">
      <Stack.Screen options={SCREEN_OPTIONS} />
      <QueryState query={tableQuery} subject="your game">
        {({ gameStore }) =>
          gameStore && <GameBoard key={gameStore.getState().record.id} gameStore={gameStore} />
        }
      </QueryState>
    </Screen>
  );
}
