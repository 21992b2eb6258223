import { getSet } from "@cardloft/catalog/queries";
import { zodResolver } from "@hookform/resolvers/zod";
import { useMutation } from "@tanstack/react-query";
import { router, useLocalSearchParams } from "expo-router";
import LogIn from "lucide-react-native/icons/log-in";
import Users from "lucide-react-native/icons/users";
import { useForm } from "react-hook-form";
import { View } from "react-native";
import { z } from "zod";

import { useApiClient, useSession, type ApiSchemas } from "../../../api";
import {
  BackHeader,
  Button,
  FormTextField,
  IconBadge,
  Screen,
  ScreenScrollView,
  Text,
} from "../../../components/ui";
import { useCardSet, useDatabase } from "../../../database";
import { useSignedInAction } from "../../account";
import { CatalogOffer } from "./catalog-offer";
import { describeDraftError, joinPod, previewPod } from "./draft-endpoints";
import { getPodRoute } from "./pod-hooks";

const joinSchema = z.object({
  code: z
    .string()
    .transform((text) => text.replace(/[\s-]/g, "").toUpperCase())
    .pipe(z.string().regex(/^[A-Z0-9]{6}$/, "A pod code has 6 letters and digits.")),
});

/** Offers the catalog update until the catalog has the pod's set. */
function MissingSetOffer({ preview }: { preview: ApiSchemas["DraftPreview"] }) {
  const { data: set } = useCardSet(preview.setId);
  return (
    set === null && (
      <CatalogOffer
        message={`This pod drafts ${preview.setName}, which isn't on your phone yet. Update your card catalogue, then join.`}
      />
    )
  );
}

/** Also opened by the link `cardloft://draft/join?code=CODE`. */
export function JoinScreen() {
  const { code: linkedCode = "" } = useLocalSearchParams<{ code?: string }>();
  const { session } = useSession();
  const client = useApiClient();
  const database = useDatabase();
  const { control, getValues, handleSubmit, setError } = useForm({
    resolver: zodResolver(joinSchema),
    values: { code: linkedCode },
  });
  const joinMutation = useMutation({
    mutationFn: async (code: string) => {
      const preview = await previewPod(client, code);
      const hasSet = (await getSet(database, preview.setId)) !== null;
      return { preview, pod: hasSet ? await joinPod(client, code) : null };
    },
    onError: (error) => setError("code", { message: describeDraftError(error) }),
  });

  const joinWithCode = handleSubmit(({ code }) =>
    joinMutation.mutate(code, {
      onSuccess: ({ pod }) => pod && router.replace(getPodRoute(pod.id)),
    }),
  );
  const signInAndJoin = useSignedInAction(() => void joinWithCode());
  const submitForm = () =>
    !session && getValues("code") === "" ? router.navigate("/sign-in") : signInAndJoin();

  return (
    <Screen
      header={<BackHeader title="Join a pod" />}
      footer={
        <Button
          label={session ? "Join pod" : "Sign in to join"}
          icon={LogIn}
          isLoading={joinMutation.isPending}
          onPress={submitForm}
        />
      }
    >
      <ScreenScrollView>
        <View className="items-center gap-2 px-4 py-4">
          <IconBadge icon={Users} size={72} />
          <Text role="heading" variant="heading" className="pt-2 text-center">
            Take a seat with friends
          </Text>
          <Text color="subtle" className="text-center">
            {linkedCode
              ? "Your invitation's code is filled in."
              : "Ask your host for the pod's code."}
          </Text>
        </View>
        <FormTextField
          control={control}
          name="code"
          label="Pod code"
          hint="6 letters and digits"
          autoCapitalize="characters"
          autoComplete="off"
          autoCorrect={false}
          autoFocus={linkedCode === ""}
          returnKeyType="join"
          onSubmitEditing={submitForm}
        />
        {joinMutation.data && <MissingSetOffer preview={joinMutation.data.preview} />}
      </ScreenScrollView>
    </Screen>
  );
}
