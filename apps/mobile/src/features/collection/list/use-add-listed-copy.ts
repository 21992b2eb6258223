import type { Card, Variant } from "@cardloft/rules/cards";
import { useQueryClient, type InfiniteData } from "@tanstack/react-query";

import { useAddCopiesWithUndo } from "../hooks/use-entry-mutations";
import { ITEMS_QUERY_KEY, type SearchResult } from "./use-collection-items";

interface ListedCopy {
  card: Card;
  variant: Variant;
}

function countCopy(page: SearchResult, { card, variant }: ListedCopy): SearchResult {
  const items = page.items.map((item) =>
    item.cardId === card.id && item.variant === variant
      ? { ...item, quantity: item.quantity + 1 }
      : item,
  );
  return { ...page, items };
}

/** Returns a function that adds one copy. The list counts it before the write ends. */
export function useAddListedCopy(): (copy: ListedCopy) => void {
  const queryClient = useQueryClient();
  const { mutate: addCopies } = useAddCopiesWithUndo();
  return (copy) => {
    void queryClient.cancelQueries({ queryKey: ITEMS_QUERY_KEY });
    queryClient.setQueriesData<InfiniteData<SearchResult>>(
      { queryKey: ITEMS_QUERY_KEY },
      (data) => data && { ...data, pages: data.pages.map((page) => countCopy(page, copy)) },
    );
    addCopies(copy);
  };
}
