import { useMutation, useQuery } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import KeyRound from "lucide-react-native/icons/key-round";
import Link2Off from "lucide-react-native/icons/link-2-off";
import MailCheck from "lucide-react-native/icons/mail-check";

import {
  describeApiError,
  hasErrorCode,
  redeemMagicLink,
  useApiClient,
  useSession,
  type ApiSchemas,
} from "../../api";
import {
  BackHeader,
  Banner,
  Button,
  EmptyState,
  ErrorState,
  LoadingState,
  navigateBack,
  Screen,
  ScreenScrollView,
  showToast,
} from "../../components/ui";
import { useSessionActions } from "./use-session-actions";

/** Asks before signing in: anyone can send a link to their own account, which would get the rows. */
function SignInConfirmation({ linkSession }: { linkSession: ApiSchemas["MagicLinkSession"] }) {
  const { startSession, revokeToken } = useSessionActions();
  const { email } = linkSession.user;
  const signIn = useMutation({
    mutationFn: () => startSession(linkSession),
    onSuccess: () => {
      if (linkSession.wasPasswordCleared) {
        router.replace({ pathname: "/account", params: { edit: "password" } });
      } else {
        showToast(`Signed in as ${email}`);
        navigateBack();
      }
    },
  });

  function cancelSignIn() {
    void revokeToken(linkSession.token);
    navigateBack();
  }

  return (
    <EmptyState
      icon={MailCheck}
      colorRole="positive"
      title="Your link worked"
      message={`Continue as ${email} to sync the cards and decks on this phone.`}
    >
      {linkSession.wasPasswordCleared && (
        <Banner
          icon={KeyRound}
          colorRole="warning"
          message="This address hadn't been confirmed, so its old password was removed. You can set a new one next."
        />
      )}
      <Button label="Continue" isLoading={signIn.isPending} onPress={() => signIn.mutate()} />
      <Button label="That's not me" variant="plain" onPress={cancelSignIn} />
    </EmptyState>
  );
}

function MagicLinkResult({ token }: { token: string }) {
  const client = useApiClient();
  const { session } = useSession();
  const { startSession } = useSessionActions();
  // A static query sends the single-use token once, however often the screen renders.
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ["magicLink", token],
    queryFn: async () => {
      const linkSession = await redeemMagicLink(client, { token });
      const isVerification =
        linkSession.user.id === session?.user.id && !linkSession.wasPasswordCleared;
      if (isVerification) {
        await startSession(linkSession);
      }
      return { linkSession, isVerification };
    },
    staleTime: "static",
    gcTime: 0,
  });

  if (data?.isVerification) {
    const message = `Thanks! ${data.linkSession.user.email} is confirmed.`;
    return (
      <EmptyState icon={MailCheck} colorRole="positive" title="Email confirmed" message={message}>
        <Button label="Done" onPress={navigateBack} />
      </EmptyState>
    );
  }
  if (data) {
    return <SignInConfirmation linkSession={data.linkSession} />;
  }
  if (isFetching || !error) {
    return <LoadingState label="Checking your link" />;
  }
  const message = describeApiError(error);
  if (hasErrorCode(error, "invalid_link")) {
    return (
      <EmptyState
        icon={Link2Off}
        colorRole="warning"
        title="This link has expired"
        message={message}
      >
        <Button
          label="Get a new link"
          onPress={() => router.dismissTo(session ? "/account" : "/sign-in")}
        />
      </EmptyState>
    );
  }
  return (
    <ErrorState title="Couldn't check your link" message={message} onRetry={() => void refetch()} />
  );
}

export function MagicLinkScreen() {
  const { token = "" } = useLocalSearchParams<{ token?: string }>();
  return (
    <Screen header={<BackHeader title="Email link" />}>
      <ScreenScrollView>
        <MagicLinkResult token={token} />
      </ScreenScrollView>
    </Screen>
  );
}
