import { getSlotRarity, SLOT_RARITIES } from "@cardloft/rules/booster";
import {
  RARITIES,
  type Card,
  type CardSet,
  type Rarity,
  type Variant,
} from "@cardloft/rules/cards";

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

/** Ranks an unpriced card among priced ones, so that an unpriced mythic beats a bulk common. */
const ASSUMED_CENTS_BY_RARITY: Record<Rarity, number> = {
  common: 0,
  uncommon: 0,
  rare: 50,
  mythic: 200,
  special: 500,
};

export function isRareOrBetter({ card }: Pick<Pull, "card">): boolean {
  return card.rarity !== "common" && card.rarity !== "uncommon";
}

/** Sorts by ascending rarity and then price, so that the rarest card comes last. */
export function sortForReveal(pulls: readonly Pull[]): Pull[] {
  const getRank = ({ card }: Pull) => SLOT_RARITIES.indexOf(getSlotRarity(card));
  return [...pulls].sort(
    (first, second) =>
      getRank(first) - getRank(second) || (first.priceCents ?? 0) - (second.priceCents ?? 0),
  );
}

/** Sorts by descending price and then rarity. */
export function sortBestFirst<
  Item extends { card: Pick<Card, "rarity">; priceCents: number | null },
>(pulls: readonly Item[]): Item[] {
  const getCents = ({ card, priceCents }: Item) =>
    priceCents ?? ASSUMED_CENTS_BY_RARITY[card.rarity];
  const getRank = ({ card }: Item) => RARITIES.indexOf(card.rarity);
  return [...pulls].sort(
    (first, second) => getCents(second) - getCents(first) || getRank(second) - getRank(first),
  );
}

export function summarizePulls(pulls: readonly Pull[]) {
  return {
    valueCents: pulls.reduce((sum, pull) => sum + (pull.priceCents ?? 0), 0),
    unpricedCount: pulls.filter((pull) => pull.priceCents === null).length,
    newCount: pulls.filter((pull) => pull.isNew).length,
  };
}
