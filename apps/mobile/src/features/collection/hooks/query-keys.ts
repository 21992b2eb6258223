/** Prefix of every query that depends on entries or refreshed prices. */
export const COLLECTION_QUERY_KEY = ["collection"] as const;

export function getEntriesQueryKey(cardId: string) {
  return [...COLLECTION_QUERY_KEY, "entries", cardId] as const;
}
