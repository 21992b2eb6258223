import {
  searchCards,
  type CardSearch,
  type CardSearchCursor,
  type CardSearchPage,
} from "@cardloft/catalog/queries";
import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";

import { useDatabase } from "../../database";

/** Every keystroke creates a query, so unused results are dropped soon. */
const RESULT_CACHE_TIME_MS = 30_000;

function selectCards({ pages }: { pages: CardSearchPage[] }) {
  return pages.flatMap((page) => page.cards);
}

/** Pages through the cards that match `search`. The previous results stay while new ones load. */
export function useCardSearch(search: CardSearch) {
  const database = useDatabase();
  return useInfiniteQuery({
    queryKey: ["catalog", "search", search],
    queryFn: ({ pageParam, signal }) =>
      searchCards(database, search, { cursor: pageParam, signal }),
    initialPageParam: null as CardSearchCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    select: selectCards,
    placeholderData: keepPreviousData,
    gcTime: RESULT_CACHE_TIME_MS,
  });
}
