// The queries that a press prefetches, which a hook and a prefetch must define identically.
import type { GameCode } from "@cardloft/rules/cards";
import { queryOptions } from "@tanstack/react-query";

import type { AppDatabase } from "../../../database";
import { listEntries } from "../queries/entry-queries";
import type { TotalsScope, VirtualFilter } from "../queries/filters";
import { listImports } from "../queries/import-queries";
import { listBinders } from "../queries/list-queries";
import { getPrintingOverview, listDecksUsingCard } from "../queries/ownership-queries";
import { listCurrentPrices } from "../queries/price-queries";
import { getSetCompletion, listSetProgress } from "../queries/progress-queries";
import { getValueBreakdown } from "../queries/value-queries";
import { COLLECTION_QUERY_KEY, PRICES_QUERY_KEY } from "./query-keys";

export function getEntriesOptions(database: AppDatabase, cardId: string) {
  return queryOptions({
    queryKey: [...COLLECTION_QUERY_KEY, "entries", cardId],
    queryFn: () => listEntries(database, [cardId]),
  });
}

export function getPricesOptions(database: AppDatabase, cardIds: string[]) {
  return queryOptions({
    queryKey: [...PRICES_QUERY_KEY, "current", cardIds],
    queryFn: () => listCurrentPrices(database, cardIds),
  });
}

export function getPrintingsOptions(database: AppDatabase, oracleId: string, limit?: number) {
  return queryOptions({
    queryKey: [...COLLECTION_QUERY_KEY, "printings", oracleId, limit],
    queryFn: () => getPrintingOverview(database, oracleId, limit),
  });
}

/** The key starts with "decks", so that a change to a deck invalidates it. */
export function getDeckUsageOptions(database: AppDatabase, oracleId: string) {
  return queryOptions({
    queryKey: ["decks", "usingCard", oracleId],
    queryFn: () => listDecksUsingCard(database, oracleId),
    staleTime: 0,
  });
}

export function getBindersOptions(database: AppDatabase, game: GameCode) {
  return queryOptions({
    queryKey: [...COLLECTION_QUERY_KEY, "binders", game],
    queryFn: () => listBinders(database, game),
  });
}

export function getSetProgressOptions(database: AppDatabase, scope: TotalsScope) {
  return queryOptions({
    queryKey: [...COLLECTION_QUERY_KEY, "progress", scope],
    queryFn: () => listSetProgress(database, scope),
  });
}

export function getCompletionOptions(database: AppDatabase, setId: string, virtual: VirtualFilter) {
  return queryOptions({
    queryKey: [...COLLECTION_QUERY_KEY, "completion", setId, virtual],
    queryFn: () => getSetCompletion(database, setId, virtual),
  });
}

export function getBreakdownOptions(database: AppDatabase, scope: TotalsScope) {
  return queryOptions({
    queryKey: [...COLLECTION_QUERY_KEY, "breakdown", scope],
    queryFn: () => getValueBreakdown(database, scope),
  });
}

export function getImportsOptions(database: AppDatabase) {
  return queryOptions({
    queryKey: [...COLLECTION_QUERY_KEY, "imports"],
    queryFn: () => listImports(database),
  });
}
