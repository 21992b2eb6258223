import { getSlotRarity, SLOT_RARITIES } from "@cardloft/rules/booster";
import type { Card, CardSet, Variant } from "@cardloft/rules/cards";

import type { PackOutcome } from "../../database/tables/boosters";

export interface Pull {
  card: Card;
  variant: Variant;
  /** Null when the variant has no price. */
  priceCents: number | null;
  /** True when the collection had no printing of the card, real or virtual, at the opening. */
  isNew: boolean;
}

export interface OpenedPack {
  id: string;
  set: CardSet;
  /** In reveal order. */
  pulls: Pull[];
  revealedCount: number;
  outcome: PackOutcome | null;
}

type RankedPull = Pick<Pull, "card" | "priceCents">;

export function isRareOrBetter({ card }: Pick<Pull, "card">): boolean {
  return card.rarity !== "common" && card.rarity !== "uncommon";
}

function compareRarities(first: RankedPull, second: RankedPull): number {
  const getRank = ({ card }: RankedPull) => SLOT_RARITIES.indexOf(getSlotRarity(card));
  return getRank(first) - getRank(second);
}

function comparePrices(first: RankedPull, second: RankedPull): number {
  return (first.priceCents ?? 0) - (second.priceCents ?? 0);
}

/** Sorts by ascending rarity and then price, so that the rarest card comes last. */
export function sortForReveal<Item extends RankedPull>(pulls: readonly Item[]): Item[] {
  return [...pulls].sort(
    (first, second) => compareRarities(first, second) || comparePrices(first, second),
  );
}

/** Sorts by descending price and then rarity. */
export function sortBestFirst<Item extends RankedPull>(pulls: readonly Item[]): Item[] {
  return [...pulls].sort(
    (first, second) => comparePrices(second, first) || compareRarities(second, first),
  );
}

export function summarizePulls(pulls: readonly Pull[]) {
  return {
    valueCents: pulls.reduce((sum, pull) => sum + (pull.priceCents ?? 0), 0),
    unpricedCount: pulls.filter((pull) => pull.priceCents === null).length,
    newCount: pulls.filter((pull) => pull.isNew).length,
  };
}
