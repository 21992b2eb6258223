import { getCard, getCatalogInfo, getSet, listSets } from "@cardloft/catalog/queries";
import type { Card, GameCode } from "@cardloft/rules/cards";
import { queryOptions, useQuery } from "@tanstack/react-query";

import type { AppDatabase } from "./app-database";
import { useDatabase } from "./database-context";

export function useCatalogInfo() {
  const database = useDatabase();
  return useQuery({ queryKey: ["catalog", "info"], queryFn: () => getCatalogInfo(database) });
}

export function useCardSets(game: GameCode) {
  const database = useDatabase();
  return useQuery({ queryKey: ["catalog", "sets", game], queryFn: () => listSets(database, game) });
}

/** The data is null when the catalog lacks `setId`. */
export function getCardSetOptions(database: AppDatabase, setId: string) {
  return queryOptions({
    queryKey: ["catalog", "set", setId],
    queryFn: async () => (await getSet(database, setId)) ?? null,
  });
}

export function useCardSet(setId: string) {
  return useQuery(getCardSetOptions(useDatabase(), setId));
}

/** The data is null when the catalog lacks `cardId`. Given `initialData`, it reads nothing. */
export function useCard(cardId: string, initialData?: Card | null) {
  const database = useDatabase();
  return useQuery({
    queryKey: ["catalog", "card", cardId],
    queryFn: async () => (await getCard(database, cardId)) ?? null,
    initialData,
  });
}
