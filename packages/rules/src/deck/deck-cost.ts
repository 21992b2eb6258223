import { groupBy } from "../arrays";
import { isAvailableEntry, sumCounts, type CardCount, type DeckEntry } from "./deck";

/** What the collection and the price list say about a deck's cards. */
export interface DeckCosts {
  /** The cheapest variant of each printing that has a price. */
  priceCentsByCardId: ReadonlyMap<string, number>;
  /** Lacks the cards of which no copy is owned. */
  ownedQuantityByOracleId: ReadonlyMap<string, number>;
}

export interface MissingCard extends CardCount {
  /** The price of one copy. */
  priceCents: number | null;
}

export interface TotalPrice {
  priceCents: number;
  /** The copies that have no price. */
  unpricedCount: number;
}

export function getTotalPrice(items: readonly Omit<MissingCard, "card">[]): TotalPrice {
  return {
    priceCents: items.reduce((sum, { count, priceCents }) => sum + count * (priceCents ?? 0), 0),
    unpricedCount: sumCounts(items.filter(({ priceCents }) => priceCents === null)),
  };
}

/** Returns the copies of `entries` that are not owned, costliest first. Any printing counts. */
export function listMissingCards(
  entries: readonly DeckEntry[],
  { priceCentsByCardId, ownedQuantityByOracleId }: DeckCosts,
): MissingCard[] {
  const getCostCents = ({ count, priceCents }: MissingCard) => count * (priceCents ?? 0);
  return [...groupBy(entries.filter(isAvailableEntry), ({ card }) => card.oracleId)]
    .map(([oracleId, copies]) => ({
      card: copies[0].card,
      count: sumCounts(copies) - (ownedQuantityByOracleId.get(oracleId) ?? 0),
      priceCents: priceCentsByCardId.get(copies[0].cardId) ?? null,
    }))
    .filter(({ count }) => count > 0)
    .sort((first, second) => getCostCents(second) - getCostCents(first));
}
