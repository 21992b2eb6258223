import { useEffect, useMemo } from "react";
import { useStore } from "zustand";

import { openDraftSocket, useSession, useSessionStorage } from "../../../api";
import { showToast } from "../../../components/ui";
import { useIsForeground, useIsOnline, useServices } from "../../../services";
import { createDraftConnection } from "./draft-connection";
import { listPodSeats } from "./online-session";
import { useRefreshPods } from "./pod-hooks";
import type { PodState } from "./pod-state";

export interface SeatAddress {
  apiUrl: string;
  token: string;
  draftId: string;
}

function announceSeatBot(seatNo: number, { pod }: PodState): void {
  const seat = listPodSeats(pod).find((candidate) => candidate.seatNo === seatNo);
  if (seat && seatNo !== pod.seatNo) {
    showToast(`A bot took ${seat.name}'s seat`);
  }
}

/** Keeps the user's seat connected for as long as the caller is mounted. */
export function useDraftConnection({ apiUrl, token, draftId }: SeatAddress) {
  const { draftSocketAdapter, getMonotonicTime } = useServices();
  const connection = useMemo(
    () =>
      createDraftConnection({
        draftId,
        token,
        openSocket: draftSocketAdapter ?? ((listeners) => openDraftSocket(apiUrl, listeners)),
        now: getMonotonicTime,
        onSeatBot: announceSeatBot,
      }),
    [apiUrl, draftId, token, draftSocketAdapter, getMonotonicTime],
  );
  const state = useStore(connection.store);
  const isForeground = useIsForeground();
  const isOnline = useIsOnline();
  const displayName = useSession().session?.user.displayName;
  const refreshPods = useRefreshPods();
  const { isCurrentToken, clearSession } = useSessionStorage();

  // A socket can look open after a suspension or a network change, so both replace it. So does a
  // new `displayName`, which the server reads at `join`.
  useEffect(() => {
    if (isForeground) {
      connection.connect();
    }
  }, [connection, isForeground, isOnline, displayName]);

  useEffect(
    () => () => {
      connection.disconnect();
      refreshPods();
    },
    [connection, refreshPods],
  );

  useEffect(() => {
    if (state.errorCode === "unauthorized" && isCurrentToken(token)) {
      void clearSession({ hasExpired: true });
    }
  }, [state.errorCode, token, isCurrentToken, clearSession]);

  return { state, confirmPick: connection.confirmPick };
}
