import { useKeepAwake } from "expo-keep-awake";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { useState } from "react";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { useStore } from "zustand";

import { Banner } from "../../../components/ui";
import { DiceSheet } from "../../dice";
import { SeatGrid } from "../seat-grid";
import type { Rotation, TileSlot } from "../seat-layouts";
import type { GameStore } from "../state/game-store";
import { DamageSheet } from "./damage-sheet";
import { GameMenu } from "./game-menu";
import { HistorySheet } from "./history-sheet";
import { LifeTile } from "./life-tile";
import { PhaseBar } from "./phase-bar";
import { PhasesSheet } from "./phases-sheet";
import { PlayerOverlay } from "./player-overlay";
import type { GameSheetName } from "./sheet-props";

function SaveFailureBanner({ gameStore }: { gameStore: GameStore }) {
  const hasSaveFailed = useStore(gameStore, (state) => state.hasSaveFailed);
  return (
    hasSaveFailed && (
      <Banner
        icon={TriangleAlert}
        colorRole="negative"
        message="The latest changes aren’t saved yet. Tap to try again."
        onPress={() => void gameStore.getState().saveEvents()}
      />
    )
  );
}

/** The running game. It subscribes to no game state, so a tap renders only what it changes. */
export function GameBoard({ gameStore }: { gameStore: GameStore }) {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  const marginBottom = useSafeAreaInsets().bottom;
  const [sheetName, setSheetName] = useState<GameSheetName | null>(null);
  const [overlay, setOverlay] = useState<{ seat: number; rotation: Rotation } | null>(null);
  const sheetProps = { gameStore, onClose: () => setSheetName(null) };
  const { players } = gameStore.getState().initialSession;

  function renderTile({ position, rotation }: TileSlot) {
    const seat = players[position]?.seat;
    return (
      seat !== undefined && (
        <LifeTile
          gameStore={gameStore}
          seat={seat}
          rotation={rotation}
          onOpenCounters={() => setOverlay({ seat, rotation })}
        />
      )
    );
  }

  return (
    <View className="flex-1 gap-1.5 p-1.5" style={{ marginBottom }}>
      <SaveFailureBanner gameStore={gameStore} />
      <View className="flex-1">
        <View
          aria-hidden={overlay !== null}
          collapsable={false}
          className="flex-1"
          style={{ opacity: overlay ? 0.2 : 1, pointerEvents: overlay ? "none" : "auto" }}
        >
          <SeatGrid
            playerCount={players.length}
            renderTile={renderTile}
            phaseBar={<PhaseBar gameStore={gameStore} onOpenSheet={setSheetName} />}
          />
        </View>
        {overlay && (
          <PlayerOverlay gameStore={gameStore} {...overlay} onClose={() => setOverlay(null)} />
        )}
      </View>
      <GameMenu {...sheetProps} isOpen={sheetName === "menu"} onOpenSheet={setSheetName} />
      {sheetName === "history" && <HistorySheet {...sheetProps} />}
      {sheetName === "damage" && <DamageSheet {...sheetProps} />}
      {sheetName === "phases" && <PhasesSheet {...sheetProps} />}
      {sheetName === "dice" && <DiceSheet onClose={sheetProps.onClose} />}
    </View>
  );
}
