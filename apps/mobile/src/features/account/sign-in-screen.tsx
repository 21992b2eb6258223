import { useIsFocused } from "expo-router";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Mail from "lucide-react-native/icons/mail";
import MailCheck from "lucide-react-native/icons/mail-check";
import { useEffect } from "react";
import { KeyboardController } from "react-native-keyboard-controller";

import { useSession } from "../../api";
import { ArtHero } from "../../components/card";
import {
  BackHeader,
  Banner,
  Button,
  EmptyState,
  FormTextField,
  navigateBack,
  Screen,
  ScreenScrollView,
  SegmentedControl,
} from "../../components/ui";
import { useIsOnline, useServices } from "../../services";
import { RequestErrorBanner, usePasswordFieldProps } from "./form-parts";
import { useSignInForm } from "./use-sign-in-form";

const MODES = [
  { value: "signIn", label: "I have an account" },
  { value: "signUp", label: "I'm new here" },
] as const;

type FormProps = { form: ReturnType<typeof useSignInForm> };

function CredentialsView({ form }: FormProps) {
  const isOnline = useIsOnline();
  const passwordFieldProps = usePasswordFieldProps(form.mode === "signUp");
  const actionLabel = form.mode === "signIn" ? "Sign in" : "Create account";
  return (
    <Screen
      header={<BackHeader title={actionLabel} subtitle="An account is optional" />}
      footer={
        <>
          <RequestErrorBanner error={form.requestError} />
          <Button label={actionLabel} isLoading={form.isSubmitting} onPress={form.submitPassword} />
        </>
      }
    >
      <ScreenScrollView>
        {isOnline ? (
          <ArtHero
            scene="account"
            title="Your cards, everywhere"
            message="Sync your collection and decks, and draft online with friends."
          />
        ) : (
          <Banner
            icon={CloudOff}
            colorRole="warning"
            message="You're offline. Connect to sign in."
          />
        )}
        <SegmentedControl
          label="Account"
          segments={MODES}
          value={form.mode}
          onChange={form.changeMode}
        />
        <FormTextField
          control={form.control}
          name="email"
          label="Email"
          inputMode="email"
          autoComplete="email"
          textContentType="username"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => KeyboardController.setFocusTo("next")}
        />
        <FormTextField
          control={form.control}
          name="password"
          label="Password"
          onSubmitEditing={form.submitPassword}
          {...passwordFieldProps}
        />
        <Button
          label="Email me a link instead"
          icon={Mail}
          variant="plain"
          size="small"
          isLoading={form.isSendingLink}
          onPress={() => void form.sendLink()}
        />
      </ScreenScrollView>
    </Screen>
  );
}

function LinkSentView({ form }: FormProps) {
  return (
    <Screen header={<BackHeader title="Sign in" />}>
      <ScreenScrollView>
        <EmptyState
          icon={MailCheck}
          colorRole="positive"
          title="Check your email"
          message={`We sent a link to ${form.linkRecipient}. Open it on this phone within 15 minutes.`}
        >
          <RequestErrorBanner error={form.requestError} />
          <Button
            label="Send it again"
            variant="tonal"
            isLoading={form.isSendingLink}
            onPress={() => void form.sendLink()}
          />
          <Button label="Use another way" variant="plain" onPress={form.returnToForm} />
        </EmptyState>
      </ScreenScrollView>
    </Screen>
  );
}

/** Returns to the previous screen as soon as there is a session, also one from a mailed link. */
export function SignInScreen() {
  const { apiUrl } = useServices();
  const form = useSignInForm();
  const isSignedIn = useSession().session !== null;
  const isFocused = useIsFocused();

  useEffect(() => {
    if (isSignedIn && isFocused) {
      navigateBack();
    }
  }, [isSignedIn, isFocused]);

  if (apiUrl === null) {
    return (
      <Screen header={<BackHeader title="Sign in" />}>
        <EmptyState
          icon={CloudOff}
          colorRole="warning"
          title="Offline only"
          message="This version of Cardloft has no accounts. Everything you make is saved on this phone."
        />
      </Screen>
    );
  }
  return form.linkRecipient === null ? (
    <CredentialsView form={form} />
  ) : (
    <LinkSentView form={form} />
  );
}
