import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Plus from "lucide-react-native/icons/plus";
import Sparkles from "lucide-react-native/icons/sparkles";
import Trash from "lucide-react-native/icons/trash-2";
import { View } from "react-native";

import { Button, Icon, Text } from "../../../components/ui";
import { useHaptics } from "../../../services";
import { useDecidePack, useOpenPack } from "../hooks";
import type { OpenedPack } from "../pack";

/** The status takes the position of the add button, so a double tap on it reaches no other. */
export function SummaryActions({ pack }: { pack: OpenedPack }) {
  const playHaptic = useHaptics();
  const decision = useDecidePack(pack.id);
  const opening = useOpenPack((packId) => router.setParams({ packId }));

  if (pack.outcome === null) {
    const addPack = () => decision.mutate("add", { onSuccess: () => playHaptic("success") });
    return (
      <>
        <Button label="Add to collection" icon={Plus} onPress={addPack} />
        <Button
          label="Discard"
          icon={Trash}
          variant="outlined"
          onPress={() => decision.mutate("discard")}
        />
      </>
    );
  }
  const isAdded = pack.outcome === "added";
  return (
    <>
      <View
        role="status"
        aria-live="polite"
        className="min-h-[52px] flex-row items-center justify-center gap-2"
      >
        <Icon icon={isAdded ? Check : Trash} color={isAdded ? "positive" : "subtle"} />
        <Text variant="bodyStrong" color={isAdded ? "positive" : "subtle"} className="shrink">
          {isAdded ? "Added as virtual cards" : "Pack discarded"}
        </Text>
        {!isAdded && (
          <Button
            label="Undo"
            variant="plain"
            size="small"
            onPress={() => decision.mutate("restore")}
          />
        )}
      </View>
      <Button
        label="Open another"
        icon={Sparkles}
        isLoading={opening.isPending}
        onPress={() => opening.mutate(pack.set)}
      />
    </>
  );
}
