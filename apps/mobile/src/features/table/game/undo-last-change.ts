import { getPlayer } from "@cardloft/rules/table";

import { showToast } from "../../../components/ui";
import type { GameStore } from "../state/game-store";
import { describeHistoryEntry } from "./history-text";

/** Undoes the last history entry and names it in a toast, since it may not be on screen. */
export function undoLastChange(gameStore: GameStore): void {
  const entry = gameStore.getState().undoLastEntry();
  if (entry) {
    const { seat, text } = describeHistoryEntry(entry);
    showToast(`Undone for ${getPlayer(entry.sessionAfter, seat).name} – ${text}`);
  }
}
