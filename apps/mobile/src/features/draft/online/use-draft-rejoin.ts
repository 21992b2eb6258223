import { usePathname } from "expo-router";
import { useEffect, useRef } from "react";

import { useSession } from "../../../api";
import { openPod, useActivePod, usePods } from "./pod-hooks";

/** Opens the user's running pod once after launch, unless the user has already left Home. */
export function useDraftRejoin(): void {
  const { session, isLoaded } = useSession();
  const { isSuccess } = usePods();
  const draftId = useActivePod()?.id;
  const isOnHome = usePathname() === "/";
  const isAnswerKnown = isLoaded && (session === null || isSuccess);
  const hasRunRef = useRef(false);
  useEffect(() => {
    if (isAnswerKnown && !hasRunRef.current) {
      hasRunRef.current = true;
      if (draftId !== undefined && isOnHome) {
        openPod(draftId);
      }
    }
  }, [draftId, isAnswerKnown, isOnHome]);
}
