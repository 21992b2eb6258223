import { router, useLocalSearchParams } from "expo-router";
import IdCard from "lucide-react-native/icons/id-card";
import KeyRound from "lucide-react-native/icons/key-round";
import MailWarning from "lucide-react-native/icons/mail-warning";
import UserRound from "lucide-react-native/icons/user-round";
import { useState } from "react";

import { sendMagicLink, useApiClient, useSession, type User } from "../../api";
import { ArtHero } from "../../components/card";
import {
  BackHeader,
  Banner,
  Button,
  EmptyState,
  IconBadge,
  ListItem,
  ListPanel,
  Screen,
  ScreenScrollView,
  showToast,
} from "../../components/ui";
import { PremiumListItem } from "../access";
import { SyncPanel } from "../sync";
import { AccountExitPanel } from "./account-exit-panel";
import { DisplayNameSheet, PasswordSheet } from "./account-field-sheets";
import { Avatar } from "./avatar";
import { RequestErrorBanner } from "./form-parts";
import { useRequest } from "./use-request";

function VerificationBanner({ email }: { email: string }) {
  const client = useApiClient();
  const request = useRequest(
    () => sendMagicLink(client, { email }),
    () => showToast("Link sent. Open it on this phone."),
  );
  return (
    <>
      <Banner
        icon={MailWarning}
        colorRole="warning"
        message={request.isPending ? "Sending…" : "Send a link to confirm your email"}
        onPress={() => request.mutateOnce()}
      />
      <RequestErrorBanner error={request.error} />
    </>
  );
}

function AccountDetails({ user }: { user: User }) {
  const { edit } = useLocalSearchParams<{ edit?: "password" }>();
  const [editedField, setEditedField] = useState<"password" | "displayName" | undefined>(edit);
  const closeSheet = () => setEditedField(undefined);
  return (
    <ScreenScrollView>
      <ArtHero
        scene="account"
        title={user.displayName || "Your account"}
        message={user.email}
        badge={<Avatar user={user} size={52} />}
      />
      {!user.isEmailVerified && <VerificationBanner email={user.email} />}
      <SyncPanel />
      <ListPanel>
        <ListItem
          title="Display name"
          subtitle={user.displayName || "Choose one for online drafts"}
          leading={<IconBadge icon={IdCard} colorRole="decorative" size={40} />}
          onPress={() => setEditedField("displayName")}
        />
        <ListItem
          title={user.hasPassword ? "Change password" : "Set a password"}
          subtitle={user.hasPassword ? undefined : "You sign in with email links"}
          leading={<IconBadge icon={KeyRound} colorRole="informative" size={40} />}
          onPress={() => setEditedField("password")}
        />
        <PremiumListItem />
      </ListPanel>
      <AccountExitPanel user={user} />
      {editedField === "displayName" && <DisplayNameSheet user={user} onClose={closeSheet} />}
      {editedField === "password" && <PasswordSheet user={user} onClose={closeSheet} />}
    </ScreenScrollView>
  );
}

export function AccountScreen() {
  const { session } = useSession();
  return (
    <Screen header={<BackHeader title="Account" />}>
      {session ? (
        <AccountDetails user={session.user} />
      ) : (
        <EmptyState
          icon={UserRound}
          colorRole="decorative"
          title="You're signed out"
          message="Your cards and decks are still on this phone. Sign in to sync them."
        >
          <Button label="Sign in" onPress={() => router.push("/sign-in")} />
        </EmptyState>
      )}
    </Screen>
  );
}
