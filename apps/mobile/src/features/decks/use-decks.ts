import { useInfiniteQuery, useQuery } from "@tanstack/react-query";

import { useDatabase } from "../../database";
import { countDecks, DECK_PAGE_SIZE, getDeck, listDecks } from "./deck-queries";

export const DECKS_QUERY_KEY = ["decks"];

export function useDeckCount() {
  const database = useDatabase();
  return useQuery({ queryKey: [...DECKS_QUERY_KEY, "count"], queryFn: () => countDecks(database) });
}

export function useDeckList() {
  const database = useDatabase();
  return useInfiniteQuery({
    queryKey: [...DECKS_QUERY_KEY, "list"],
    queryFn: ({ pageParam }) => listDecks(database, { offset: pageParam, limit: DECK_PAGE_SIZE }),
    initialPageParam: 0,
    getNextPageParam: (page, _pages, offset) =>
      page.length < DECK_PAGE_SIZE ? null : offset + DECK_PAGE_SIZE,
    select: ({ pages }) => pages.flat(),
  });
}

/** The data is null for a deleted or unknown deck. Not cached, so an editor never starts stale. */
export function useDeck(deckId: string) {
  const database = useDatabase();
  return useQuery({
    queryKey: [...DECKS_QUERY_KEY, "deck", deckId],
    queryFn: () => getDeck(database, deckId),
    gcTime: 0,
  });
}
