import { groupBy } from "@cardloft/rules/arrays";
import { getZoneEntries, sumCounts } from "@cardloft/rules/deck";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { formatEuro } from "../../../components/format";
import { useCurrentPrices, useOwnedQuantities } from "../../collection";
import { isPoolDeck } from "../deck-details";
import type { DeckEditor } from "./deck-editor";

/**
 * Returns the price of the deck, such as "€12.40, 3 unpriced", using each printing's cheapest
 * variant. A draft pool's unplayed cards do not count. Null while loading and for an empty deck.
 */
export function useDeckPriceLabel(editor: DeckEditor): string | null {
  const deck = useStore(editor, (state) => state.deck);
  const { data: prices } = useCurrentPrices(deck.entries.map((entry) => entry.cardId).sort());
  const entries = isPoolDeck(deck) ? getZoneEntries(deck.entries, "main") : deck.entries;
  if (prices === undefined || entries.length === 0) {
    return null;
  }
  const pricesByCardId = groupBy(prices, (price) => price.cardId);
  const totalCents = entries.reduce((sum, { cardId, count }) => {
    const variantPrices = pricesByCardId.get(cardId)?.map((price) => price.priceCents) ?? [0];
    return sum + count * Math.min(...variantPrices);
  }, 0);
  const unpricedCount = sumCounts(entries.filter(({ cardId }) => !pricesByCardId.has(cardId)));
  return formatEuro(totalCents) + (unpricedCount > 0 ? `, ${unpricedCount} unpriced` : "");
}

/**
 * Returns the owned copies by oracle id, for the notes on the deck's rows. Undefined for a draft
 * pool and when the user owns none of the cards, where a note on every row would say nothing.
 */
export function useOwnedCopies(editor: DeckEditor): ReadonlyMap<string, number> | undefined {
  const oracleIds = useStore(
    editor,
    useShallow(({ deck }) =>
      isPoolDeck(deck) ? [] : deck.entries.flatMap(({ card }) => card?.oracleId ?? []),
    ),
  );
  const { data: ownedQuantities } = useOwnedQuantities(oracleIds);
  return ownedQuantities?.size ? ownedQuantities : undefined;
}
