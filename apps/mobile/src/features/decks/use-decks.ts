import { skipToken, useQuery, useQueryClient, type QueryClient } from "@tanstack/react-query";

import { useDatabase, type AppDatabase } from "../../database";
import { useServices } from "../../services";
import {
  countDecks,
  getDeck,
  insertDeck,
  listDecks,
  listDeckSummaries,
  updateDeck,
  type Deck,
  type DeckSummary,
  type NewDeck,
} from "./deck-queries";

export const DECKS_QUERY_KEY = ["decks"];
const COUNT_QUERY_KEY = [...DECKS_QUERY_KEY, "count"];
const SUMMARIES_QUERY_KEY = [...DECKS_QUERY_KEY, "summaries"];
/** The prefix of Card Detail's queries for the decks that use a card. */
const USAGE_QUERY_KEY = [...DECKS_QUERY_KEY, "usingCard"];
/** Scrolling the list loads every deck that it passes, so unused ones are dropped soon. */
export const DECK_CACHE_TIME_MS = 30_000;
/** The tiles that a phone shows without scrolling. */
const FIRST_SCREEN_DECK_COUNT = 4;

function getDeckQueryKey(deckId: string | null) {
  return [...DECKS_QUERY_KEY, "deck", deckId];
}

export function useDeckCount() {
  const database = useDatabase();
  return useQuery({ queryKey: COUNT_QUERY_KEY, queryFn: () => countDecks(database) });
}

/** Loads those of `deckIds` that are not cached, in one batch. */
async function cacheDecks(queryClient: QueryClient, database: AppDatabase, deckIds: string[]) {
  const missingIds = deckIds.filter((id) => !queryClient.getQueryData(getDeckQueryKey(id)));
  for (const deck of missingIds.length > 0 ? await listDecks(database, missingIds) : []) {
    queryClient.setQueryData<Deck>(getDeckQueryKey(deck.id), (cachedDeck) => cachedDeck ?? deck);
  }
}

/** Also loads the first decks, so that the list's first render has their covers. */
export function useDeckSummaries() {
  const database = useDatabase();
  return useQuery({
    queryKey: SUMMARIES_QUERY_KEY,
    queryFn: async ({ client }) => {
      const summaries = await listDeckSummaries(database);
      const firstIds = summaries.slice(0, FIRST_SCREEN_DECK_COUNT).map(({ id }) => id);
      await cacheDecks(client, database, firstIds);
      return summaries;
    },
  });
}

/** The data is null for a deleted or unknown deck. A tile and its Deckbuilder share it. */
export function useDeck(deckId: string | null) {
  const database = useDatabase();
  return useQuery({
    queryKey: getDeckQueryKey(deckId),
    queryFn: deckId === null ? skipToken : () => getDeck(database, deckId),
    gcTime: DECK_CACHE_TIME_MS,
  });
}

/**
 * Returns a function that stores a deck and resolves to its new `updatedAt`. It writes the deck to
 * the query cache too, so an edit causes no read.
 */
export function useSaveDeck(): (deck: Deck) => Promise<number> {
  const database = useDatabase();
  const { now } = useServices();
  const queryClient = useQueryClient();
  return async (deck) => {
    const { id, name, format } = deck;
    const queryKey = getDeckQueryKey(id);
    const isInvalidated = () => queryClient.getQueryState(queryKey)?.isInvalidated === true;
    const wasInvalidated = isInvalidated();
    const updatedAt = await updateDeck(database, deck, now());
    // A read that started before the update would replace the cached deck with an older one.
    await queryClient.cancelQueries({ queryKey });
    const needsRefetch = wasInvalidated || isInvalidated();
    queryClient.setQueryData(queryKey, { ...deck, updatedAt });
    if (needsRefetch) {
      // The cards of `deck` can be from a catalog that has just been replaced.
      void queryClient.invalidateQueries({ queryKey });
    }
    queryClient.setQueryData<DeckSummary[]>(
      SUMMARIES_QUERY_KEY,
      (summaries) =>
        summaries && [{ id, name, format }, ...summaries.filter((other) => other.id !== id)],
    );
    void queryClient.invalidateQueries({ queryKey: USAGE_QUERY_KEY });
    return updatedAt;
  };
}

function invalidateDeckList(queryClient: QueryClient): void {
  for (const queryKey of [COUNT_QUERY_KEY, SUMMARIES_QUERY_KEY, USAGE_QUERY_KEY]) {
    void queryClient.invalidateQueries({ queryKey });
  }
}

/** Returns a function that stores and caches a new deck, and resolves to its id. */
export function useInsertDeck(): (newDeck: NewDeck) => Promise<string> {
  const database = useDatabase();
  const { createId, now } = useServices();
  const queryClient = useQueryClient();
  return async (newDeck) => {
    const deck = { ...newDeck, id: createId(), updatedAt: now() };
    await insertDeck(database, deck);
    queryClient.setQueryData(getDeckQueryKey(deck.id), deck);
    invalidateDeckList(queryClient);
    return deck.id;
  };
}

/** Returns the function to call after a deck is deleted or restored. */
export function useInvalidateDeck(): (deckId: string) => void {
  const queryClient = useQueryClient();
  return (deckId) => {
    invalidateDeckList(queryClient);
    // The Deckbuilder of a deleted deck keeps its content while it slides out.
    void queryClient.invalidateQueries({ queryKey: getDeckQueryKey(deckId), refetchType: "none" });
  };
}
