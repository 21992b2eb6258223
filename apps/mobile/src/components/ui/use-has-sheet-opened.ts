import { useBottomSheet } from "@gorhom/bottom-sheet";
import { useState } from "react";
import { useAnimatedReaction } from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

/** The animated index runs from -1 (closed) to 0, which a spring only approaches. */
const OPEN_INDEX_THRESHOLD = -0.01;

/** Becomes true, and stays so, once the enclosing sheet has slid into view. */
export function useHasSheetOpened(): boolean {
  const { animatedIndex } = useBottomSheet();
  const [hasOpened, setHasOpened] = useState(false);
  useAnimatedReaction(
    () => animatedIndex.get() > OPEN_INDEX_THRESHOLD,
    (isOpen) => {
      if (isOpen) {
        scheduleOnRN(setHasOpened, true);
      }
    },
  );
  return hasOpened;
}
