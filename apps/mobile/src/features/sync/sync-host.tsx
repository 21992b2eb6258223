import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import type { User } from "../../api";
import { useDatabase } from "../../database";
import { useServices } from "../../services";
import { ACCESS_QUERY_KEY } from "../access";
import { AccountSwitchSheet } from "./account-switch-sheet";
import { claimDatabase, getOwner, switchOwner, type ForeignDataChoice } from "./owner-queries";
import { useBackgroundSync } from "./use-background-sync";

function BackgroundSync({ userId }: { userId: string }) {
  useBackgroundSync(userId);
  return null;
}

interface SyncHostProps {
  user: User;
  /** Called when the user declines to decide about another account's data. */
  onSignOut: () => void;
}

/** Claims the database for `user` and syncs it. Mount it with the user's id as its `key`. */
export function SyncHost({ user, onSignOut }: SyncHostProps) {
  const { clock } = useServices();
  const database = useDatabase();
  const queryClient = useQueryClient();
  const account = { userId: user.id, email: user.email };
  const { data: foreignData, refetch: refetchClaim } = useQuery({
    queryKey: ["sync", "claim", user.id],
    queryFn: async () => {
      const result = await claimDatabase(database, account);
      clock.setOffsetMs((await getOwner(database))?.clockOffsetMs ?? 0);
      // A claim can remove the previous owner's unlocks.
      void queryClient.invalidateQueries({ queryKey: ACCESS_QUERY_KEY });
      return result;
    },
    staleTime: "static",
    gcTime: 0,
    // Nothing syncs before the claim, so it is retried with backoff until it succeeds.
    retry: true,
  });
  const accountSwitch = useMutation({
    mutationFn: (choice: ForeignDataChoice) => switchOwner(database, account, choice),
    onSuccess: () => Promise.all([refetchClaim(), queryClient.invalidateQueries()]),
  });

  // Without a session nothing measures the offset again, so it must not outlive the session.
  useEffect(() => () => clock.setOffsetMs(0), [clock]);

  if (foreignData === undefined) {
    return null;
  }
  if (foreignData === null) {
    return <BackgroundSync userId={user.id} />;
  }
  return (
    <AccountSwitchSheet
      email={user.email}
      foreignData={foreignData}
      runningChoice={accountSwitch.isPending ? accountSwitch.variables : null}
      onChoose={accountSwitch.mutate}
      onCancel={onSignOut}
    />
  );
}
