import { getCard, getCatalogInfo, getSet, listSets } from "@cardloft/catalog/queries";
import type { GameCode } from "@cardloft/rules/cards";
import { useQuery } from "@tanstack/react-query";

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
export function useCardSet(setId: string) {
  const database = useDatabase();
  return useQuery({
    queryKey: ["catalog", "set", setId],
    queryFn: async () => (await getSet(database, setId)) ?? null,
  });
}

/** The data is null when the catalog lacks `cardId`. */
export function useCard(cardId: string) {
  const database = useDatabase();
  return useQuery({
    queryKey: ["catalog", "card", cardId],
    queryFn: async () => (await getCard(database, cardId)) ?? null,
  });
}
