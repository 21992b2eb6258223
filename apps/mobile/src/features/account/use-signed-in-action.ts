import { router, useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";

import { useSession } from "../../api";

/**
 * Returns a function that calls `action`. Without a session it opens Sign-in instead, and calls
 * `action` if the user returns to this screen signed in.
 */
export function useSignedInAction(action: () => void): () => void {
  const { session } = useSession();
  const isFocused = useIsFocused();
  const isPendingRef = useRef(false);

  const resumeAction = useEffectEvent(() => {
    if (isPendingRef.current && session) {
      action();
    }
    isPendingRef.current = false;
  });
  useEffect(() => {
    if (isFocused) {
      resumeAction();
    }
  }, [isFocused]);

  return () => {
    if (session) {
      action();
    } else {
      isPendingRef.current = true;
      router.navigate("/sign-in");
    }
  };
}
