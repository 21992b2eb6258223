import { rollDie, SIDE_COUNT_BY_KIND, type RollKind } from "@cardloft/rules/dice";
import { useState } from "react";
import { AccessibilityInfo } from "react-native";

import { useHaptics, useServices, useStoredValue } from "../../services";
import { formatRollResult, prependRoll, ROLL_LOG, type Roll } from "./roll-log";

export interface Dice {
  kind: RollKind;
  /** The result on display; null until the selected kind is rolled. */
  currentRoll: Roll | null;
  rolls: Roll[];
  isReady: boolean;
  selectKind: (kind: RollKind) => void;
  rollSelectedKind: () => void;
}

export function useDice(): Dice {
  const { random, createId, now } = useServices();
  const playHaptic = useHaptics();
  const { value: rolls, setValue: setRolls, isLoaded } = useStoredValue(ROLL_LOG);
  const [selectedKind, setSelectedKind] = useState<RollKind | null>(null);
  const [currentRoll, setCurrentRoll] = useState<Roll | null>(null);
  const kind = selectedKind ?? rolls[0]?.kind ?? "d20";

  function selectKind(newKind: RollKind) {
    playHaptic("selection");
    setSelectedKind(newKind);
    setCurrentRoll(null);
  }

  function rollSelectedKind() {
    const side = rollDie(SIDE_COUNT_BY_KIND[kind], random);
    const roll = { id: createId(), kind, side, rolledAt: now() };
    playHaptic("heavy");
    // Not `useAnnouncement`, which would skip a result that equals the previous one.
    AccessibilityInfo.announceForAccessibility(formatRollResult(roll));
    setCurrentRoll(roll);
    setRolls(prependRoll(rolls, roll));
  }

  return { kind, currentRoll, rolls, isReady: isLoaded, selectKind, rollSelectedKind };
}
