import type { Card } from "@cardloft/rules/cards";
import { groupEqualEntries } from "@cardloft/rules/collection";
import { useQuery, useQueryClient } from "@tanstack/react-query";

import { useDatabase } from "../../../database";
import {
  getBindersOptions,
  getDeckUsageOptions,
  getEntriesOptions,
  getPricesOptions,
  getPrintingsOptions,
} from "../hooks/query-options";

const INLINE_PRINTING_COUNT = 4;

export function useEntryGroups(cardId: string) {
  return useQuery({ ...getEntriesOptions(useDatabase(), cardId), select: groupEqualEntries });
}

/** The name in the entries of `cardId`, or undefined when it has none. */
export function useStoredCardName(cardId: string): string | undefined {
  return useQuery({
    ...getEntriesOptions(useDatabase(), cardId),
    select: (entries) => entries[0]?.cardName,
  }).data;
}

/** The printings that Card Detail lists in place. */
export function useInlinePrintings(oracleId: string) {
  return useQuery(getPrintingsOptions(useDatabase(), oracleId, INLINE_PRINTING_COUNT)).data;
}

export function useDecksUsingCard(oracleId: string) {
  return useQuery(getDeckUsageOptions(useDatabase(), oracleId)).data;
}

/** Returns a function that starts the reads of Card Detail and its entry form. */
export function usePrefetchCardDetail(): (card: Card) => void {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return async (card) => {
    await Promise.all([
      queryClient.prefetchQuery(getEntriesOptions(database, card.id)),
      queryClient.prefetchQuery(getPricesOptions(database, [card.id])),
      queryClient.prefetchQuery(
        getPrintingsOptions(database, card.oracleId, INLINE_PRINTING_COUNT),
      ),
      queryClient.prefetchQuery(getDeckUsageOptions(database, card.oracleId)),
    ]);
    // Last, because it reads every entry and only the form needs it.
    await queryClient.prefetchQuery(getBindersOptions(database, card.game));
  };
}
