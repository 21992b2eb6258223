import { zodResolver } from "@hookform/resolvers/zod";
import { useForm } from "react-hook-form";
import { z } from "zod";

import {
  displayNameSchema,
  newPasswordSchema,
  setPassword,
  updateAccount,
  type ApiClient,
  type User,
} from "../../api";
import { Button, FormTextField, Sheet, showToast, type TextFieldProps } from "../../components/ui";
import { RequestErrorBanner, usePasswordFieldProps } from "./form-parts";
import { useRequest } from "./use-request";
import { useSessionActions } from "./use-session-actions";

interface FieldSheetProps {
  title: string;
  subtitle: string;
  schema: z.ZodType<string, string>;
  initialValue: string;
  fieldProps: TextFieldProps;
  successMessage: string;
  sendValue: (client: ApiClient, value: string) => Promise<User>;
  onClose: () => void;
}

/** A sheet that validates one text field and saves it to the account. */
function FieldSheet(props: FieldSheetProps) {
  const { title, subtitle, schema, initialValue, fieldProps, sendValue, onClose } = props;
  const { updateUser } = useSessionActions();
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ value: schema })),
    defaultValues: { value: initialValue },
  });
  const request = useRequest(
    (value: string) => updateUser((client) => sendValue(client, value)),
    () => {
      showToast(props.successMessage);
      onClose();
    },
  );
  const submitForm = () => void handleSubmit(({ value }) => request.mutateOnce(value))();
  return (
    <Sheet isOpen title={title} subtitle={subtitle} onClose={onClose}>
      <FormTextField
        control={control}
        name="value"
        autoFocus
        onSubmitEditing={submitForm}
        {...fieldProps}
      />
      <RequestErrorBanner error={request.error} />
      <Button label="Save" isLoading={request.isPending} onPress={submitForm} />
    </Sheet>
  );
}

interface AccountSheetProps {
  user: User;
  onClose: () => void;
}

export function DisplayNameSheet({ user, onClose }: AccountSheetProps) {
  return (
    <FieldSheet
      title="Display name"
      subtitle="Other players see it in online drafts"
      schema={displayNameSchema}
      initialValue={user.displayName}
      fieldProps={{ label: "Name", autoCorrect: false, returnKeyType: "done" }}
      successMessage="Name saved"
      sendValue={(client, displayName) => updateAccount(client, { displayName })}
      onClose={onClose}
    />
  );
}

export function PasswordSheet({ user, onClose }: AccountSheetProps) {
  return (
    <FieldSheet
      title={user.hasPassword ? "Change password" : "Set a password"}
      subtitle="Your other devices will be signed out"
      schema={newPasswordSchema}
      initialValue=""
      fieldProps={{ label: "New password", ...usePasswordFieldProps(true) }}
      successMessage="Password saved"
      sendValue={(client, password) => setPassword(client, { password })}
      onClose={onClose}
    />
  );
}
