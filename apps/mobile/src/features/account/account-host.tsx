import { useMutation } from "@tanstack/react-query";
import { useEffect } from "react";

import { useSession, type User } from "../../api";
import { showErrorToast } from "../../components/ui";
import { SyncHost } from "../sync";
import { useAccountRefresh } from "./use-account-refresh";
import { useSessionActions } from "./use-session-actions";

function SessionHost({ user }: { user: User }) {
  const { mutate: signOut } = useMutation({ mutationFn: useSessionActions().signOut });
  useAccountRefresh(user.id);
  return <SyncHost user={user} onSignOut={() => signOut()} />;
}

/** Runs a session's background work, and reports its expiry. Mounted by the root layout. */
export function AccountHost() {
  const { session, hasExpired } = useSession();
  useEffect(() => {
    if (hasExpired) {
      showErrorToast("You've been signed out. Your cards and decks are still on this phone.");
    }
  }, [hasExpired]);
  return session && <SessionHost key={session.user.id} user={session.user} />;
}
