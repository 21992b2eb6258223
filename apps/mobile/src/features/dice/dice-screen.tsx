import { BackHeader, Screen, ScreenScrollView } from "../../components/ui";
import { DiceBoard, RollButton } from "./dice-board";
import { useDice } from "./use-dice";

export function DiceScreen() {
  const dice = useDice();
  return (
    <Screen header={<BackHeader title="Dice and coin" />} footer={<RollButton dice={dice} />}>
      <ScreenScrollView>
        <DiceBoard dice={dice} />
      </ScreenScrollView>
    </Screen>
  );
}
