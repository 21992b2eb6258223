import { getPlayer } from "@cardloft/rules/table";
import { useEffect, useState } from "react";

import { useAnnouncement } from "../../../components/ui";
import { useHaptics } from "../../../services";
import type { GameStore } from "../state/game-store";
import { describeHistoryEntry } from "./history-text";

const NOTICE_DURATION_MS = 3000;

/** Undoes the last history entry. `notice` names it for a moment, since it may not be on screen. */
export function useUndo(gameStore: GameStore) {
  const playHaptic = useHaptics();
  const [notice, setNotice] = useState<string>();
  useAnnouncement(notice);

  useEffect(() => {
    if (notice === undefined) {
      return;
    }
    const timeout = setTimeout(() => setNotice(undefined), NOTICE_DURATION_MS);
    return () => clearTimeout(timeout);
  }, [notice]);

  function undoLastChange() {
    const entry = gameStore.getState().undoLastEntry();
    if (entry) {
      const { seat, text } = describeHistoryEntry(entry);
      playHaptic("light");
      setNotice(`Undone for ${getPlayer(entry.sessionAfter, seat).name} – ${text}`);
    }
  }

  return { notice, undoLastChange };
}
