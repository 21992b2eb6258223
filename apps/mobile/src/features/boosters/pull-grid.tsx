import { useDeferredValue } from "react";
import { View } from "react-native";

import { CARD_GRID_GAP, useGridCardWidth } from "../../components/card";
import type { Pull } from "./pack";
import { PullTile } from "./pull-tile";

interface PullGridProps {
  pulls: Pull[];
  columnCount: number;
  /** The number of rows that can be on screen at first. The others mount in a deferred render. */
  initialRowCount: number;
}

export function PullGrid({ pulls, columnCount, initialRowCount }: PullGridProps) {
  const cardWidth = useGridCardWidth(columnCount);
  const mountedCount = useDeferredValue(Infinity, initialRowCount * columnCount);
  return (
    <View className="flex-row flex-wrap" style={{ gap: CARD_GRID_GAP }}>
      {pulls.slice(0, mountedCount).map((pull) => (
        <PullTile key={pull.card.id} pull={pull} width={cardWidth} />
      ))}
    </View>
  );
}
