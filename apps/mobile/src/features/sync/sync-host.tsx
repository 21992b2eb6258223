import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import type { User } from "../../api";
import { useDatabase } from "../../database";
import { useServices } from "../../services";
import { AccountSwitchSheet } from "./account-switch-sheet";
import { switchOwner, type ForeignDataChoice } from "./owner-queries";
import { useBackgroundSync } from "./use-background-sync";
import { useDatabaseClaim } from "./use-database-claim";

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
  const { data: foreignData, refetch: refetchClaim } = useDatabaseClaim(user);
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
