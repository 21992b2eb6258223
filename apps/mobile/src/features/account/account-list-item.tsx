import { router } from "expo-router";
import CloudOff from "lucide-react-native/icons/cloud-off";
import UserRound from "lucide-react-native/icons/user-round";

import { useSession, type User } from "../../api";
import { IconBadge, ListItem } from "../../components/ui";
import { useServices } from "../../services";
import { useSyncStatus } from "../sync";
import { Avatar } from "./avatar";

function SignedInItem({ user }: { user: User }) {
  return (
    <ListItem
      title={user.displayName || user.email}
      subtitle={`Account · ${useSyncStatus().title}`}
      leading={<Avatar user={user} size={40} />}
      onPress={() => router.push("/account")}
    />
  );
}

/** A row that opens Account or Sign-in, or says that this build has no server. */
export function AccountListItem() {
  const { apiUrl } = useServices();
  const { session } = useSession();
  if (session) {
    return <SignedInItem user={session.user} />;
  }
  if (apiUrl === null) {
    return (
      <ListItem
        title="Offline only"
        subtitle="This version has no accounts, sync or online drafts"
        leading={<IconBadge icon={CloudOff} colorRole="warning" size={40} />}
      />
    );
  }
  return (
    <ListItem
      title="Sign in"
      subtitle="Sync your collection and decks"
      leading={<IconBadge icon={UserRound} colorRole="decorative" size={40} />}
      onPress={() => router.push("/sign-in")}
    />
  );
}
