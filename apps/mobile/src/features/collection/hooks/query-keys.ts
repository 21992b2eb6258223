/** Prefix of every query that depends on entries. A price refresh invalidates it too. */
export const COLLECTION_QUERY_KEY = ["collection"] as const;

/** Prefix of every query that depends on refreshed prices, but not on entries. */
export const PRICES_QUERY_KEY = ["prices"] as const;
