import {
  SEARCH_PAGE_SIZE,
  searchCards,
  type CardSearch,
  type CardSearchCursor,
  type CardSearchPage,
} from "@cardloft/catalog/queries";
import type { Card } from "@cardloft/rules/cards";
import { infiniteQueryOptions, keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useEffect } from "react";

import { useDatabase, type AppDatabase } from "../../database";
import { useDebouncedValue } from "../../services";
import { DEFAULT_FILTERS, type CardSearchLimits } from "./search-state";

/** Every keystroke creates a query, so unused results are dropped soon. */
const RESULT_CACHE_TIME_MS = 30_000;
/** Lets the screen that offers a search finish opening first. */
const PRELOAD_DELAY_MS = 500;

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

function getSearchOptions(database: AppDatabase, search: CardSearch) {
  return infiniteQueryOptions({
    queryKey: ["catalog", "search", search],
    queryFn: ({ pageParam, signal }) =>
      searchCards(database, search, { cursor: pageParam, signal }),
    initialPageParam: null as CardSearchCursor | null,
    getNextPageParam: (page) => page.nextCursor,
    gcTime: RESULT_CACHE_TIME_MS,
  });
}

/** Keeps the first results of a `CardSearchSheet` with these props loaded, so that it opens with them. */
export function usePreloadCardSearch({ scope, deckLimits }: CardSearchLimits): void {
  const search = { ...scope, ...DEFAULT_FILTERS, ...deckLimits, text: "" };
  const isEnabled = useDebouncedValue(true, PRELOAD_DELAY_MS) ?? false;
  useInfiniteQuery({
    ...getSearchOptions(useDatabase(), search),
    enabled: isEnabled,
    notifyOnChangeProps: [],
  });
}

/** Pages through the cards that match `search`. The previous results stay while new ones load. */
export function useCardSearch(search: CardSearch): CardSearchResults {
  const { data, isError, isFetching, hasNextPage, refetch, fetchNextPage } = useInfiniteQuery({
    ...getSearchOptions(useDatabase(), search),
    select: selectCards,
    placeholderData: keepPreviousData,
  });
  const loadNextPage = () => void fetchNextPage({ cancelRefetch: false });

  // A few name matches form a short first page, which the text matches must follow without a scroll.
  const isPageShort = data !== undefined && data.length < SEARCH_PAGE_SIZE;
  const needsNextPage = isPageShort && hasNextPage && !isFetching && !isError;
  useEffect(() => {
    if (needsNextPage) {
      void fetchNextPage({ cancelRefetch: false });
    }
  }, [needsNextPage, data, fetchNextPage]);

  return { data: isError ? undefined : data, isError, refetch, loadNextPage };
}
