import { zodResolver } from "@hookform/resolvers/zod";
import { useState } from "react";
import { useForm } from "react-hook-form";
import { z } from "zod";

import {
  emailSchema,
  logIn,
  newPasswordSchema,
  sendMagicLink,
  signUp,
  useApiClient,
  type ApiSchemas,
} from "../../api";
import { showToast } from "../../components/ui";
import { useRequest } from "./use-request";
import { useSessionActions } from "./use-session-actions";

type SignInMode = "signIn" | "signUp";

const SCHEMA_BY_MODE = {
  signIn: z.object({ email: emailSchema, password: z.string().min(1, "Enter your password.") }),
  signUp: z.object({ email: emailSchema, password: newPasswordSchema }),
};

export function useSignInForm() {
  const client = useApiClient();
  const { startSession } = useSessionActions();
  const [mode, setMode] = useState<SignInMode>("signIn");
  const [linkRecipient, setLinkRecipient] = useState<string | null>(null);
  const form = useForm({
    resolver: zodResolver(SCHEMA_BY_MODE[mode]),
    defaultValues: { email: "", password: "" },
  });
  const passwordRequest = useRequest(
    async (credentials: ApiSchemas["Credentials"]) =>
      startSession(await (mode === "signIn" ? logIn : signUp)(client, credentials)),
    (_result, { email }) => showToast(`Signed in as ${email}`),
  );
  const linkRequest = useRequest(
    (email: string) => sendMagicLink(client, { email }),
    (_result, email) => setLinkRecipient(email),
  );

  function clearErrors() {
    form.clearErrors();
    passwordRequest.reset();
    linkRequest.reset();
  }

  return {
    control: form.control,
    mode,
    /** The address that a link was mailed to; null while the form is shown. */
    linkRecipient,
    requestError: passwordRequest.error ?? linkRequest.error,
    isSubmitting: passwordRequest.isPending,
    isSendingLink: linkRequest.isPending,
    changeMode(nextMode: SignInMode) {
      clearErrors();
      setMode(nextMode);
    },
    submitPassword() {
      if (!passwordRequest.isPending) {
        clearErrors();
        void form.handleSubmit((credentials) => passwordRequest.mutateOnce(credentials))();
      }
    },
    async sendLink() {
      clearErrors();
      if (await form.trigger("email")) {
        linkRequest.mutateOnce(emailSchema.parse(form.getValues("email")), {
          onSuccess: () => linkRecipient !== null && showToast("A new link is on its way"),
        });
      }
    },
    returnToForm() {
      clearErrors();
      setLinkRecipient(null);
    },
  };
}
