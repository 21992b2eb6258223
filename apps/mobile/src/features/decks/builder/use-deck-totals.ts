import {
  getTotalPrice,
  getZoneEntries,
  listMissingCards,
  type DeckEntry,
  type MissingCard,
} from "@cardloft/rules/deck";
import { useDeferredValue } from "react";
import { useStore } from "zustand";

import { formatEuro } from "../../../components/format";
import { isPoolDeck } from "../deck-details";
import type { DeckEditor } from "./deck-editor";

/** The entries for totals, which can render a frame after the edited row. */
export function useDeferredEntries(editor: DeckEditor): DeckEntry[] {
  return useDeferredValue(useStore(editor, ({ deck }) => deck.entries));
}

/**
 * Returns the price of the deck, with a plus sign when a card has none. A draft pool's unplayed
 * cards do not count. Null while loading and for an empty deck.
 */
export function useDeckPriceLabel(editor: DeckEditor): string | null {
  const hasPool = useStore(editor, ({ deck }) => isPoolDeck(deck));
  const costs = useStore(editor, (state) => state.costs);
  const allEntries = useDeferredEntries(editor);
  const entries = hasPool ? getZoneEntries(allEntries, "main") : allEntries;
  if (costs === null || entries.length === 0) {
    return null;
  }
  const { priceCents, unpricedCount } = getTotalPrice(
    entries.map(({ cardId, count }) => ({
      count,
      priceCents: costs.priceCentsByCardId.get(cardId) ?? null,
    })),
  );
  return formatEuro(priceCents) + (unpricedCount > 0 ? "+" : "");
}

/** Returns the deck's copies that the collection lacks, or null while loading. */
export function useMissingCards(editor: DeckEditor): MissingCard[] | null {
  // Not deferred: the result is the data of a list, which must not change in a transition.
  const entries = useStore(editor, ({ deck }) => deck.entries);
  const costs = useStore(editor, (state) => state.costs);
  return costs && listMissingCards(entries, costs);
}
