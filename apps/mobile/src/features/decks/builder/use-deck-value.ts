import { getZoneEntries } from "@cardloft/rules/deck";
import { useStore } from "zustand";
import { useShallow } from "zustand/react/shallow";

import { formatEuro } from "../../../components/format";
import { useOwnedQuantities, useTotalPrice } from "../../collection";
import { isPoolDeck } from "../deck-details";
import type { DeckEditor } from "./deck-editor";

/**
 * Returns the price of the deck at each printing's cheapest variant, with a plus sign when a card
 * has no price. A draft pool's unplayed cards do not count. Null while loading and for an empty deck.
 */
export function useDeckPriceLabel(editor: DeckEditor): string | null {
  const deck = useStore(editor, (state) => state.deck);
  const entries = isPoolDeck(deck) ? getZoneEntries(deck.entries, "main") : deck.entries;
  const { data: total } = useTotalPrice(entries.map(({ cardId, count }) => ({ cardId, count })));
  if (total === undefined || entries.length === 0) {
    return null;
  }
  const { priceCents, unpricedCount } = total;
  return formatEuro(priceCents) + (unpricedCount > 0 ? "+" : "");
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
