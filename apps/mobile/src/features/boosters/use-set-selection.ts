import type { CardSet, GameCode } from "@cardloft/rules/cards";
import { useState } from "react";
import { z } from "zod";

import { useHaptics, useStoredValue } from "../../services";
import { getLoopedIndex } from "./wrapper/wrapper-carousel";

const setIdSchema = z.string().nullable();

export type SetSelection = ReturnType<typeof useSetSelection>;

/** The carousel's position among `sets`. It starts at the set last chosen for `game`. */
export function useSetSelection(game: GameCode, sets: readonly CardSet[]) {
  const playHaptic = useHaptics();
  const storedSetId = useStoredValue({
    key: `boosters.setId.${game}`,
    schema: setIdSchema,
    defaultValue: null,
  });
  const [chosenPosition, setChosenPosition] = useState<number | null>(null);
  const position =
    chosenPosition ??
    Math.max(
      0,
      sets.findIndex((set) => set.id === storedSetId.value),
    );
  const getSetAt = (itemPosition: number) => sets[getLoopedIndex(itemPosition, sets.length)];

  const changePosition = (nextPosition: number) => {
    if (nextPosition !== position) {
      playHaptic("selection");
      setChosenPosition(nextPosition);
      storedSetId.setValue(getSetAt(nextPosition)?.id ?? null);
    }
  };
  return {
    isLoaded: storedSetId.isLoaded,
    sets,
    position,
    selectedSet: getSetAt(position),
    changePosition,
  };
}
