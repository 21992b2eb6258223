import type { DeckCosts } from "@cardloft/rules/deck";
import { keepPreviousData, queryOptions, useQuery, useQueryClient } from "@tanstack/react-query";

import { useDatabase, type AppDatabase } from "../../database";
import { COLLECTION_QUERY_KEY, getLowestPrices, getOwnedQuantities } from "../collection";
import { isPoolDeck } from "./deck-details";
import type { Deck } from "./deck-queries";
import { DECK_CACHE_TIME_MS } from "./use-decks";

/** The key holds the distinct card ids, so a change of count or zone causes no read. */
function getDeckCostsOptions(database: AppDatabase, deck: Deck) {
  const cardIds = [...new Set(deck.entries.map(({ cardId }) => cardId))].sort();
  const hasPool = isPoolDeck(deck);
  // A draft pool is not compared with the collection.
  const oracleIds = hasPool ? [] : deck.entries.flatMap(({ card }) => card?.oracleId ?? []);
  return queryOptions({
    queryKey: [...COLLECTION_QUERY_KEY, "deckCosts", cardIds, hasPool],
    queryFn: async (): Promise<DeckCosts> => ({
      priceCentsByCardId: await getLowestPrices(database, cardIds),
      ownedQuantityByOracleId: await getOwnedQuantities(database, oracleIds),
    }),
    placeholderData: keepPreviousData,
    gcTime: DECK_CACHE_TIME_MS,
  });
}

/** Null while the first result loads. The previous one stays while a later one does. */
export function useDeckCosts(deck: Deck): DeckCosts | null {
  return useQuery(getDeckCostsOptions(useDatabase(), deck)).data ?? null;
}

export function usePrefetchDeckCosts(): (deck: Deck) => void {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return (deck) => void queryClient.prefetchQuery(getDeckCostsOptions(database, deck));
}
