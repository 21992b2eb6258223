import { isInitialTurnState, PHASES, type Phase } from "@cardloft/rules/table";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import Dices from "lucide-react-native/icons/dices";
import Ellipsis from "lucide-react-native/icons/ellipsis";
import SkipForward from "lucide-react-native/icons/skip-forward";
import Undo2 from "lucide-react-native/icons/undo-2";
import { Pressable, useWindowDimensions, View } from "react-native";
import { useStore } from "zustand";

import {
  Button,
  IconButton,
  Panel,
  StepProgress,
  Text,
  useAnnouncement,
} from "../../../components/ui";
import type { GameStore } from "../state/game-store";
import { useDispatch } from "../state/use-table";
import { describeTurn, PHASE_TEXTS } from "../table-text";
import type { GameSheetName } from "./sheet-props";
import { useUndo } from "./use-undo";

/** Smallest window width, in points at a font scale of 1, that fits the label of Pass turn. */
const MIN_LABELED_WINDOW_WIDTH = 340;

/** Drops its label where that would hide the active player's name. */
function PassTurnButton({ onPress }: { onPress: () => void }) {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_LABELED_WINDOW_WIDTH ? (
    <Button label="Pass turn" variant="tonal" size="small" onPress={onPress} />
  ) : (
    <IconButton icon={SkipForward} label="Pass turn" variant="tonal" onPress={onPress} />
  );
}

/** The phase's guide, which is replaced by a notice after Undo, and the Undo button. */
function GuideWithUndo({ gameStore, phase }: { gameStore: GameStore; phase: Phase }) {
  const canUndo = useStore(gameStore, (state) => state.events.length > 0);
  const { notice, undoLastChange } = useUndo(gameStore);
  return (
    <>
      <View className="h-11 flex-1 justify-center gap-1 px-2.5">
        {notice === undefined ? (
          <>
            <StepProgress stepCount={PHASES.length} currentIndex={PHASES.indexOf(phase)} />
            <Text variant="label" color="subtle" numberOfLines={1} adjustsFontSizeToFit>
              {PHASE_TEXTS[phase].guide}
            </Text>
          </>
        ) : (
          <Text variant="label" color="premium" numberOfLines={2} adjustsFontSizeToFit>
            {notice}
          </Text>
        )}
      </View>
      <IconButton
        icon={Undo2}
        label="Undo"
        variant="plain"
        isDisabled={!canUndo}
        onPress={undoLastChange}
      />
    </>
  );
}

interface PhaseBarProps {
  gameStore: GameStore;
  onOpenSheet: (sheetName: GameSheetName) => void;
}

export function PhaseBar({ gameStore, onOpenSheet }: PhaseBarProps) {
  const dispatch = useDispatch(gameStore);
  const turnState = useStore(gameStore, (state) => state.session.turnState);
  const turnText = useStore(gameStore, (state) => describeTurn(state.session));
  const { label } = PHASE_TEXTS[turnState.phase];
  useAnnouncement(`${label}. ${turnText}`);
  return (
    <Panel className="px-1.5 pt-1.5">
      <View className="flex-row items-center gap-1.5">
        <IconButton
          icon={ChevronLeft}
          label="Back one phase"
          isDisabled={isInitialTurnState(turnState)}
          onPress={() => dispatch({ type: "previousPhase" })}
        />
        <Pressable
          role="button"
          aria-label={`${label}. ${turnText}. Show all phases`}
          onPress={() => onOpenSheet("phases")}
          className="min-h-11 flex-1 justify-center active:opacity-70"
        >
          <Text variant="headline" numberOfLines={1}>
            {label}
          </Text>
          <Text variant="label" color="subtle" numberOfLines={1}>
            {turnText}
          </Text>
        </Pressable>
        <Button
          label="Next"
          accessibilityLabel="Next phase"
          size="small"
          onPress={() => dispatch({ type: "nextPhase" })}
        />
        <PassTurnButton onPress={() => dispatch({ type: "passTurn" })} />
      </View>
      <View className="flex-row items-center">
        <GuideWithUndo gameStore={gameStore} phase={turnState.phase} />
        <IconButton
          icon={Dices}
          label="Dice and coin"
          variant="plain"
          onPress={() => onOpenSheet("dice")}
        />
        <IconButton
          icon={Ellipsis}
          label="Game menu"
          variant="plain"
          onPress={() => onOpenSheet("menu")}
        />
      </View>
    </Panel>
  );
}
