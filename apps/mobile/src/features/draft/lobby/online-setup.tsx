import type { CardSet } from "@cardloft/rules/cards";
import { router } from "expo-router";
import CloudOff from "lucide-react-native/icons/cloud-off";
import LogIn from "lucide-react-native/icons/log-in";
import { View } from "react-native";

import { useSession } from "../../../api";
import { Banner, Button, SectionTitle, SegmentedControl, Text } from "../../../components/ui";
import { useIsOnline, useStoredValue } from "../../../services";
import { useSignedInAction } from "../../account";
import { DisplayNameBanner } from "../online/display-name-banner";
import { useCreatePod } from "../online/pod-hooks";
import { useSetCards } from "../online/use-set-cards";
import { PICK_SECONDS_PREFERENCE } from "./lobby-preferences";
import { useDifficultyChoice } from "./use-difficulty-choice";

const PICK_SECONDS_SEGMENTS = [15, 30, 45, 60, 90].map((value) => ({
  value,
  label: `${value} s`,
  accessibilityLabel: `${value} seconds`,
}));

/** Names the next thing that the user lacks for an online draft, if any. */
export function ReadinessBanner() {
  const { session } = useSession();
  const isOnline = useIsOnline();
  if (!isOnline) {
    return (
      <Banner
        icon={CloudOff}
        colorRole="warning"
        message="You're offline. Online drafts need a connection."
      />
    );
  }
  if (session === null) {
    return (
      <Banner
        icon={LogIn}
        message="Sign in to draft with friends"
        onPress={() => router.navigate("/sign-in")}
      />
    );
  }
  return <DisplayNameBanner />;
}

export function PickTimerChoice() {
  const { value: pickSeconds, setValue } = useStoredValue(PICK_SECONDS_PREFERENCE);
  return (
    <>
      <SectionTitle title="Pick timer" />
      <SegmentedControl
        label="Pick timer"
        segments={PICK_SECONDS_SEGMENTS}
        value={pickSeconds}
        onChange={setValue}
      />
      <Text variant="caption" color="subtle">
        When time runs out, the best card is picked for you.
      </Text>
    </>
  );
}

export function OnlineActions({ set }: { set: CardSet }) {
  const { difficulty, requestAccess } = useDifficultyChoice();
  const { value: pickSeconds } = useStoredValue(PICK_SECONDS_PREFERENCE);
  const createMutation = useCreatePod();
  // Loaded ahead, since the pod's lobby waits for them.
  useSetCards(set.id);

  async function createPod() {
    if (await requestAccess()) {
      createMutation.mutateOnce({ setId: set.id, difficulty, pickSeconds });
    }
  }
  const signInAndCreatePod = useSignedInAction(() => void createPod());

  return (
    <View className="flex-row flex-wrap gap-2">
      <Button
        label="Join by code"
        variant="outlined"
        className="grow"
        onPress={() => router.navigate("/draft/join")}
      />
      <Button
        label="Create pod"
        className="grow"
        isLoading={createMutation.isPending}
        onPress={signInAndCreatePod}
      />
    </View>
  );
}
