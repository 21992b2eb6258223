import type { BotDifficulty } from "@cardloft/rules/bots";

import { useStoredValue } from "../../../services";
import { useFeatureAccess } from "../../access";
import { DIFFICULTY_PREFERENCE } from "./lobby-preferences";

export type DifficultyChoice = ReturnType<typeof useDifficultyChoice>;

/** The chosen bot difficulty. Hard bots need access both to be chosen and to start a draft. */
export function useDifficultyChoice() {
  const { value: difficulty, setValue } = useStoredValue(DIFFICULTY_PREFERENCE);
  const hardBots = useFeatureAccess("hardBots");

  const requestDifficulty = async (requested: BotDifficulty) =>
    requested !== "hard" || hardBots.isUnlocked || (await hardBots.requestAccess());

  return {
    difficulty,
    isHardUnlocked: hardBots.isUnlocked,
    /** Resolves to true when a draft may start at `difficulty`, offering the unlock if needed. */
    requestAccess: () => requestDifficulty(difficulty),
    selectDifficulty: async (requested: BotDifficulty) => {
      if (await requestDifficulty(requested)) {
        setValue(requested);
      }
    },
  };
}
