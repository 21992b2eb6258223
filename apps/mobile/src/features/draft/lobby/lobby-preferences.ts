import { BOT_DIFFICULTIES, type BotDifficulty } from "@cardloft/rules/bots";
import type { CardSet } from "@cardloft/rules/cards";
import { z } from "zod";

import { useCardSets } from "../../../database";
import { useStoredValue, type StoredValue } from "../../../services";

export const DIFFICULTY_PREFERENCE: StoredValue<BotDifficulty> = {
  key: "draft.difficulty",
  schema: z.enum(BOT_DIFFICULTIES),
  defaultValue: "medium",
};

export const PICK_SECONDS_PREFERENCE: StoredValue<number> = {
  key: "draft.pickSeconds",
  schema: z.number(),
  defaultValue: 45,
};

const SET_PREFERENCE: StoredValue<string | null> = {
  key: "draft.setId",
  schema: z.string().nullable(),
  defaultValue: null,
};

/** The draftable sets and the selected one: the user's last choice, or else the newest. */
export function useDraftSetChoice() {
  const setsQuery = useCardSets("mtg");
  const { value: preferredSetId, setValue: selectSetId } = useStoredValue(SET_PREFERENCE);
  const sets = setsQuery.data?.filter((set) => set.isDraftable) ?? [];
  const selectedSet: CardSet | undefined = sets.find((set) => set.id === preferredSetId) ?? sets[0];
  return { setsQuery, sets, selectedSet, selectSetId };
}
