import {
  searchCards,
  type CardSearch,
  type CardSearchCursor,
  type CardSearchPage,
} from "@cardloft/catalog/queries";
import type { Card } from "@cardloft/rules/cards";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useDeferredValue } from "react";

import { useDatabase } from "../../database";

/** Every keystroke creates a query, so unused results are dropped soon. */
const RESULT_CACHE_TIME_MS = 30_000;

function selectCards({ pages }: { pages: CardSearchPage[] }) {
  return pages.flatMap((page) => page.cards);
}

export interface CardSearchResults {
  /** Undefined while the first results load, and after an error. */
  data: Card[] | undefined;
  isError: boolean;
  refetch(): Promise<unknown>;
  /** Does nothing while a page is loading, or after the last one. */
  loadNextPage(): void;
}

/** Pages through the cards that match `search`. The previous results stay while new ones load. */
export function useCardSearch(search: CardSearch): CardSearchResults {
  const database = useDatabase();
  const { data, isError, refetch, fetchNextPage } = useInfiniteQuery({
    queryKey: ["catalog", "search", search],
    queryFn: ({ pageParam, signal }) =>
      searchCards(database, search, { cursor: pageParam, signal }),
    initialPageParam: null as CardSearchCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectCards,
    placeholderData: keepPreviousData,
    gcTime: RESULT_CACHE_TIME_MS,
  });
  // A keystroke interrupts the render of the previous text's results.
  const cards = useDeferredValue(isError ? undefined : data);
  const loadNextPage = () => void fetchNextPage({ cancelRefetch: false });
  return { data: cards, isError, refetch, loadNextPage };
}
