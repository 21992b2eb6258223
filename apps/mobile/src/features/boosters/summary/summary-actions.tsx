import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import Sparkles from "lucide-react-native/icons/sparkles";
import Trash from "lucide-react-native/icons/trash-2";
import { useEffect, useState } from "react";
import { View } from "react-native";

import { Button, Icon, Text, useAnnouncement } from "../../../components/ui";
import { useHaptics } from "../../../services";
import { useDecidePack, useOpenPack } from "../hooks";
import type { OpenedPack } from "../pack";

/** The buttons appear where "Next card" was, so they ignore the last taps of a fast reveal. */
const ENABLE_DELAY_MS = 600;

const OUTCOME_LABELS = { added: "Added as virtual cards", discarded: "Pack discarded" };

/** The status takes the position of the add button, so a double tap on it reaches no other. */
export function SummaryActions({ pack }: { pack: OpenedPack }) {
  const playHaptic = useHaptics();
  const decision = useDecidePack(pack);
  const openPack = useOpenPack((packId) => router.setParams({ packId }));
  const [isEnabled, setIsEnabled] = useState(false);
  useEffect(() => {
    const timeout = setTimeout(() => setIsEnabled(true), ENABLE_DELAY_MS);
    return () => clearTimeout(timeout);
  }, []);
  useAnnouncement(pack.outcome ? OUTCOME_LABELS[pack.outcome] : undefined);
  const pendingDecision = decision.isPending ? decision.variables : null;

  if (pack.outcome === null) {
    const addPack = () => decision.mutate("add", { onSuccess: () => playHaptic("success") });
    return (
      <>
        <Button
          label="Add to collection"
          icon={Plus}
          isDisabled={!isEnabled}
          isLoading={pendingDecision === "add"}
          onPress={addPack}
        />
        <Button
          label="Discard"
          icon={Trash}
          variant="outlined"
          isDisabled={!isEnabled}
          isLoading={pendingDecision === "discard"}
          onPress={() => decision.mutate("discard")}
        />
      </>
    );
  }
  const isAdded = pack.outcome === "added";
  return (
    <>
      <View className="min-h-[52px] flex-row items-center justify-center gap-2">
        <Icon icon={isAdded ? Check : Trash} color={isAdded ? "positive" : "subtle"} />
        <Text variant="bodyStrong" color={isAdded ? "positive" : "subtle"} className="shrink">
          {OUTCOME_LABELS[pack.outcome]}
        </Text>
        {!isAdded && (
          <Button
            label="Undo"
            variant="plain"
            size="small"
            isLoading={pendingDecision === "restore"}
            onPress={() => decision.mutate("restore")}
          />
        )}
      </View>
      <Button label="Open another" icon={Sparkles} onPress={() => openPack(pack.set)} />
    </>
  );
}
