import { router, useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useRef } from "react";

import { useSession } from "../../api";
import { useDatabaseClaim } from "../sync";

/**
 * Returns a function that calls `action`. Without a session it opens Sign-in instead, and calls
 * `action` if the user returns to this screen signed in, after any choice about another account's data.
 */
export function useSignedInAction(action: () => void): () => void {
  const { session } = useSession();
  const isFocused = useIsFocused();
  const isPendingRef = useRef(false);
  const isSignedIn = session !== null;
  const isClaimed = useDatabaseClaim(session?.user).data === null;
  const runAction = useEffectEvent(action);
  useEffect(() => {
    if (isFocused && !isSignedIn) {
      isPendingRef.current = false;
    } else if (isFocused && isClaimed && isPendingRef.current) {
      isPendingRef.current = false;
      runAction();
    }
  }, [isFocused, isSignedIn, isClaimed]);

  return () => {
    if (isSignedIn) {
      action();
    } else {
      isPendingRef.current = true;
      router.navigate("/sign-in");
    }
  };
}
