import { router } from "expo-router";
import Flag from "lucide-react-native/icons/flag";
import Minimize2 from "lucide-react-native/icons/minimize-2";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import ScrollText from "lucide-react-native/icons/scroll-text";
import Swords from "lucide-react-native/icons/swords";

import { MenuSheet, useConfirmation, type MenuAction } from "../../../components/ui";
import { useEndGame, useStartGame } from "../state/use-table";
import { MODE_LABELS } from "../table-text";
import type { GameSheetName, GameSheetProps } from "./sheet-props";

export function returnToTableTab(): void {
  router.dismissTo("/table");
}

interface GameMenuProps extends GameSheetProps {
  isOpen: boolean;
  onOpenSheet: (sheetName: GameSheetName) => void;
}

/** Stays mounted while closed, because its confirmations outlive the sheet. */
export function GameMenu({ gameStore, isOpen, onClose, onOpenSheet }: GameMenuProps) {
  const { setup } = gameStore.getState().record;
  const requestConfirmation = useConfirmation();
  const requestEndGame = useEndGame(gameStore);
  const startGame = useStartGame();

  async function requestRematch() {
    const isConfirmed = await requestConfirmation({
      title: "Start a rematch?",
      message: `Everyone goes back to ${setup.startingLife} life. Counters and history are cleared.`,
      confirmLabel: "Rematch",
      cancelLabel: "Keep playing",
    });
    if (isConfirmed) {
      startGame.mutate(setup);
    }
  }

  const commanderActions: MenuAction[] = [
    { label: "Commander damage", icon: Swords, onPress: () => onOpenSheet("damage") },
  ];
  return (
    <MenuSheet
      isOpen={isOpen}
      onClose={onClose}
      title={`${MODE_LABELS[setup.mode]} game`}
      subtitle="Hold − or + for steps of 5."
      actions={[
        { label: "History", icon: ScrollText, onPress: () => onOpenSheet("history") },
        ...(setup.mode === "commander" ? commanderActions : []),
        { label: "Rematch", icon: RotateCcw, onPress: () => void requestRematch() },
        {
          label: "Leave for now",
          description: "Your game is saved. Resume it from Table.",
          icon: Minimize2,
          onPress: returnToTableTab,
        },
        {
          label: "End game",
          icon: Flag,
          isDestructive: true,
          onPress: () => void requestEndGame(),
        },
      ]}
    />
  );
}
