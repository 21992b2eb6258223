import {
  getTotalPrice,
  getZoneEntries,
  listMissingCards,
  type DeckEntry,
  type MissingCard,
  type TotalPrice,
} from "@cardloft/rules/deck";
import { useDeferredValue, useEffect } from "react";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { formatEuro } from "../../../components/format";
import { useLowestPrices, useOwnedQuantities } from "../../collection";
import { isPoolDeck } from "../deck-details";
import type { DeckEditor } from "./deck-editor";

/** Ends in a plus sign when a card has no price. */
function formatTotalPrice({ priceCents, unpricedCount }: TotalPrice): string {
  return formatEuro(priceCents) + (unpricedCount > 0 ? "+" : "");
}

/** Sorted and distinct, so that a change of count or zone leaves a query's key as it is. */
function toSortedSet(ids: string[]): string[] {
  return [...new Set(ids)].sort();
}

/** The entries for totals, which can render a frame after the edited row. */
export function useDeferredEntries(editor: DeckEditor): DeckEntry[] {
  return useDeferredValue(useStore(editor, ({ deck }) => deck.entries));
}

function useDeckPrices(editor: DeckEditor) {
  const cardIds = useStore(
    editor,
    useShallow(({ deck }) => toSortedSet(deck.entries.map(({ cardId }) => cardId))),
  );
  return useLowestPrices(cardIds).data;
}

/**
 * Keeps the editor's `ownedQuantities` current, from which each row selects its own note. A draft
 * pool is not compared with the collection.
 */
export function useOwnedQuantitiesLoader(editor: DeckEditor): void {
  const oracleIds = useStore(
    editor,
    useShallow(({ deck }) =>
      isPoolDeck(deck) ? [] : toSortedSet(deck.entries.flatMap(({ card }) => card?.oracleId ?? [])),
    ),
  );
  const { data = null } = useOwnedQuantities(oracleIds);
  useEffect(() => editor.getState().setOwnedQuantities(data), [editor, data]);
}

/**
 * Returns the price of the deck at each printing's cheapest variant. A draft pool's unplayed cards
 * do not count. Null while loading and for an empty deck.
 */
export function useDeckPriceLabel(editor: DeckEditor): string | null {
  const hasPool = useStore(editor, ({ deck }) => isPoolDeck(deck));
  const allEntries = useDeferredEntries(editor);
  const prices = useDeckPrices(editor);
  const entries = hasPool ? getZoneEntries(allEntries, "main") : allEntries;
  if (prices === undefined || entries.length === 0) {
    return null;
  }
  return formatTotalPrice(
    getTotalPrice(
      entries.map(({ cardId, count }) => ({ count, priceCents: prices.get(cardId) ?? null })),
    ),
  );
}

/** Returns the deck's copies that the collection lacks, or null while loading. */
export function useMissingCards(editor: DeckEditor): MissingCard[] | null {
  const entries = useDeferredEntries(editor);
  const ownedQuantities = useStore(editor, (state) => state.ownedQuantities);
  const prices = useDeckPrices(editor);
  return ownedQuantities && prices ? listMissingCards(entries, ownedQuantities, prices) : null;
}
