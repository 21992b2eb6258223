import { useMutation } from "@tanstack/react-query";
import LogOut from "lucide-react-native/icons/log-out";
import UserRoundX from "lucide-react-native/icons/user-round-x";

import { deleteAccount, useApiClient, useSessionStorage, type User } from "../../api";
import { formatCount } from "../../components/format";
import {
  IconBadge,
  ListItem,
  ListPanel,
  navigateBack,
  showToast,
  useConfirmation,
} from "../../components/ui";
import { useDatabase } from "../../database";
import { ManageSubscriptionButton } from "../access";
import { releaseDatabase, useSyncStatus } from "../sync";
import { RequestErrorBanner } from "./form-parts";
import { useRequest } from "./use-request";
import { useSessionActions } from "./use-session-actions";

function leaveAccountScreen(message: string): void {
  showToast(message);
  navigateBack();
}

/** Sign-out and account deletion, each behind a confirmation. */
export function AccountExitPanel({ user }: { user: User }) {
  const database = useDatabase();
  const client = useApiClient();
  const requestConfirmation = useConfirmation();
  const { clearSession } = useSessionStorage();
  const { pendingCount } = useSyncStatus();
  const signOut = useMutation({
    mutationFn: useSessionActions().signOut,
    onSuccess: () => leaveAccountScreen("Signed out"),
  });
  const deletion = useRequest(
    async () => {
      await deleteAccount(client);
      await releaseDatabase(database, user.id);
      await clearSession();
    },
    () => leaveAccountScreen("Account deleted. Your cards and decks are still on this phone."),
  );

  async function confirmSignOut() {
    const pendingNote = ` ${formatCount(pendingCount, "change")} will sync when you next sign in.`;
    const isConfirmed = await requestConfirmation({
      title: "Sign out?",
      message: `Your cards and decks stay on this phone.${pendingCount > 0 ? pendingNote : ""}`,
      confirmLabel: "Sign out",
    });
    if (isConfirmed) {
      signOut.mutate();
    }
  }

  async function confirmDeletion() {
    const isConfirmed = await requestConfirmation({
      title: "Delete your account?",
      message: `${user.email} and everything synced to it are deleted for good. Cards and decks on this phone stay. A subscription keeps billing until you cancel it in your phone's app store.`,
      confirmLabel: "Delete for good",
      isDestructive: true,
    });
    if (isConfirmed) {
      deletion.mutateOnce();
    }
  }

  return (
    <>
      <RequestErrorBanner error={deletion.error} />
      <ListPanel>
        <ListItem
          title="Sign out"
          leading={<IconBadge icon={LogOut} size={40} />}
          hasChevron={false}
          onPress={() => void confirmSignOut()}
        />
        <ListItem
          title="Delete account"
          titleColor="negative"
          leading={<IconBadge icon={UserRoundX} colorRole="negative" size={40} />}
          subtitle={deletion.isPending ? "Deleting…" : undefined}
          hasChevron={false}
          onPress={() => void confirmDeletion()}
        />
      </ListPanel>
      <ManageSubscriptionButton />
    </>
  );
}
