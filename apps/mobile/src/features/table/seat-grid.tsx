import type { ReactNode } from "react";
import { View } from "react-native";

import { getSeatLayout, type SeatRow, type TileSlot } from "./seat-layouts";

interface SeatGridProps {
  playerCount: number;
  renderTile: (slot: TileSlot) => ReactNode;
  phaseBar?: ReactNode;
  /** Ignores the `heightWeight` of each row. */
  hasEqualRows?: boolean;
}

/** Fills its parent with one tile for each player, arranged as they sit around the phone. */
export function SeatGrid({ playerCount, renderTile, phaseBar, hasEqualRows }: SeatGridProps) {
  const { rowsAbovePhaseBar, rowsBelowPhaseBar } = getSeatLayout(playerCount);
  const renderRow = ({ slots, heightWeight }: SeatRow, rowIndex: number) => (
    <View
      key={rowIndex}
      className="flex-row gap-1.5"
      style={{ flex: hasEqualRows ? 1 : heightWeight }}
    >
      {slots.map((slot) => (
        <View key={slot.position} className="flex-1">
          {renderTile(slot)}
        </View>
      ))}
    </View>
  );
  return (
    <View className="flex-1 gap-1.5">
      {rowsAbovePhaseBar.map(renderRow)}
      {phaseBar}
      {rowsBelowPhaseBar.map(renderRow)}
    </View>
  );
}
