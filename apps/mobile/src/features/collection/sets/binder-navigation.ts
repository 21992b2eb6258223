import type { CardSet } from "@cardloft/rules/cards";
import { useQueryClient } from "@tanstack/react-query";
import { router } from "expo-router";

import { getCardSetOptions, useDatabase } from "../../../database";
import { getCompletionOptions } from "../hooks/query-options";
import { getVirtualFilter } from "../list/search-store";
import { usePrefetchItems } from "../list/use-collection-items";
import { DEFAULT_FILTERS, type VirtualFilter } from "../queries/filters";
import type { CollectionSearch } from "../queries/list-queries";

type SetReference = Pick<CardSet, "id" | "game">;

/** The search with which a binder opens: every card of `set`, in collector number order. */
export function createBinderSearch(set: SetReference, virtual: VirtualFilter): CollectionSearch {
  return {
    ...DEFAULT_FILTERS,
    game: set.game,
    setId: set.id,
    virtual,
    ownership: "all",
    sort: { field: "number", isDescending: false },
  };
}

export function openSetBinder(setId: string): void {
  router.push({ pathname: "/collection/sets/[setId]", params: { setId } });
}

/** Returns a function that starts the reads of a set's binder. */
export function usePrefetchBinder(): (set: SetReference) => void {
  const database = useDatabase();
  const queryClient = useQueryClient();
  const prefetchItems = usePrefetchItems();
  return (set) => {
    const virtual = getVirtualFilter(set.game);
    void queryClient.prefetchQuery(getCardSetOptions(database, set.id));
    prefetchItems(createBinderSearch(set, virtual));
    void queryClient.prefetchQuery(getCompletionOptions(database, set.id, virtual));
  };
}
