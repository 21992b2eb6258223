import { startTransition, useEffect, useState } from "react";
import { View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";

import { CARD_GRID_GAP, useGridCardWidth } from "../../components/card";
import type { Pull } from "./pack";
import { PullTile } from "./pull-tile";

const ENTRY_STAGGER_MS = 35;

/** Deals `pulls` into a grid. Each row after the first mounts in a transition of its own. */
export function PullGrid({ pulls, columnCount }: { pulls: Pull[]; columnCount: number }) {
  const cardWidth = useGridCardWidth(columnCount);
  const [mountedCount, setMountedCount] = useState(columnCount);

  useEffect(() => {
    if (mountedCount < pulls.length) {
      startTransition(() => setMountedCount(mountedCount + columnCount));
    }
  }, [columnCount, mountedCount, pulls.length]);

  return (
    <View className="flex-row flex-wrap" style={{ gap: CARD_GRID_GAP }}>
      {pulls.slice(0, mountedCount).map((pull, pullIndex) => (
        <EnteringTile
          key={pull.card.id}
          pull={pull}
          width={cardWidth}
          delayMs={(pullIndex % columnCount) * ENTRY_STAGGER_MS}
        />
      ))}
    </View>
  );
}

function EnteringTile({ pull, width, delayMs }: { pull: Pull; width: number; delayMs: number }) {
  return (
    <Animated.View entering={FadeInDown.delay(delayMs)}>
      <PullTile pull={pull} width={width} />
    </Animated.View>
  );
}
