import { Pressable, View } from "react-native";

import { useBackButton } from "../../../components/ui";
import type { Rotation } from "../seat-layouts";
import type { GameStore } from "../state/game-store";
import { PlayerPanel } from "./player-panel";
import { RotatedView } from "./rotated-view";

interface PlayerOverlayProps {
  gameStore: GameStore;
  seat: number;
  rotation: Rotation;
  onClose: () => void;
}

/** Covers the tiles with a player's panel, turned to face that player. */
export function PlayerOverlay({ gameStore, seat, rotation, onClose }: PlayerOverlayProps) {
  useBackButton(onClose);

  return (
    <View className="absolute inset-0">
      <RotatedView rotation={rotation}>
        {({ width }) => (
          <View className="flex-1 justify-end">
            <Pressable
              role="button"
              aria-label="Dismiss"
              onPress={onClose}
              className="absolute inset-0"
            />
            <PlayerPanel gameStore={gameStore} seat={seat} width={width} onClose={onClose} />
          </View>
        )}
      </RotatedView>
    </View>
  );
}
