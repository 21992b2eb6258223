import { Sheet } from "../../components/ui";
import { DiceBoard, RollButton } from "./dice-board";
import { useDice } from "./use-dice";

/** The dice over another screen. Open for as long as it is mounted. */
export function DiceSheet({ onClose }: { onClose: () => void }) {
  const dice = useDice();
  return (
    <Sheet isOpen onClose={onClose} title="Dice and coin" footer={<RollButton dice={dice} />}>
      <DiceBoard dice={dice} />
    </Sheet>
  );
}
