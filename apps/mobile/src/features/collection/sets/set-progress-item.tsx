import { Pressable, View } from "react-native";

import { SetThumbnail } from "../../../components/card";
import { formatInteger } from "../../../components/format";
import { ProgressBar, Text } from "../../../components/ui";
import { joinDetails } from "../labels";
import type { SetProgress } from "../queries/progress-queries";
import { openSetBinder, usePrefetchBinder } from "./binder-navigation";
import { formatPercent, getCompletion } from "./set-order";

/** A row with the owned and total counts of a set. Opens the set's binder. */
export function SetProgressItem({ set }: { set: SetProgress }) {
  const [ownedCount, cardCount] = [set.ownedCount, set.cardCount].map(formatInteger);
  const isComplete = set.ownedCount === set.cardCount;
  const prefetchBinder = usePrefetchBinder();
  return (
    <Pressable
      role="button"
      aria-label={`${set.name}, ${ownedCount} of ${cardCount} owned, ${formatPercent(set)}`}
      onPress={() => openSetBinder(set.id)}
      onPressIn={() => prefetchBinder(set)}
      className="flex-row items-center gap-3 py-2.5 active:opacity-60"
    >
      <SetThumbnail set={set} />
      <View aria-hidden className="flex-1 gap-1">
        <View className="flex-row items-baseline gap-2">
          <Text variant="bodyStrong" numberOfLines={1} className="flex-1">
            {set.name}
          </Text>
          <Text variant="captionStrong" color={isComplete ? "positive" : "brand"} isTabular>
            {formatPercent(set)}
          </Text>
        </View>
        <ProgressBar
          label={set.name}
          fraction={getCompletion(set)}
          colorRole={isComplete ? "positive" : "brand"}
        />
        <View className="flex-row justify-between gap-2">
          <Text variant="label" color="subtle">
            {joinDetails([set.code.toUpperCase(), set.releaseDate.slice(0, 4)])}
          </Text>
          <Text variant="label" color="subtle" isTabular>
            {`${ownedCount}/${cardCount}`}
          </Text>
        </View>
      </View>
    </Pressable>
  );
}
