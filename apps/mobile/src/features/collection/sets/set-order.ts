import { sortByKey } from "@cardloft/rules/arrays";

import type { SetProgress } from "../queries/progress-queries";

export type SetOrder = "progress" | "newest" | "name";

type Counts = Pick<SetProgress, "ownedCount" | "cardCount">;

/** Returns a fraction from 0 to 1. */
export function getCompletion({ ownedCount, cardCount }: Counts): number {
  return cardCount === 0 ? 0 : ownedCount / cardCount;
}

/** Rounds down, so that only a complete set shows 100%. */
export function formatPercent({ ownedCount, cardCount }: Counts): string {
  const percent = cardCount === 0 ? 0 : Math.floor((100 * ownedCount) / cardCount);
  return percent === 0 && ownedCount > 0 ? "<1%" : `${percent}%`;
}

/** `sets` must be newest first, which breaks ties. */
export function sortSets(sets: readonly SetProgress[], order: SetOrder): SetProgress[] {
  switch (order) {
    case "progress":
      return [...sets].sort((first, second) => getCompletion(second) - getCompletion(first));
    case "name":
      return sortByKey(sets, (set) => set.name.toLowerCase());
    case "newest":
      return [...sets];
  }
}
