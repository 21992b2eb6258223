import {
  infiniteQueryOptions,
  keepPreviousData,
  useInfiniteQuery,
  useQueryClient,
} from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { useDatabase, type AppDatabase } from "../../../database";
import { COLLECTION_QUERY_KEY } from "../hooks/query-keys";
import {
  listCollectionItems,
  PAGE_SIZE,
  type CollectionItem,
  type CollectionSearch,
} from "../queries/list-queries";

export const ITEMS_QUERY_KEY = [...COLLECTION_QUERY_KEY, "items"] as const;
/** Long enough for a prefetch. An older result could predate an edit, and a page is quick to read. */
const UNUSED_RESULT_LIFETIME_MS = 1000;

/** Items with the search that found them, which is the previous one while a changed search loads. */
export interface SearchResult {
  search: CollectionSearch;
  items: CollectionItem[];
  hasNextPage: boolean;
}

function mergePages({ pages }: { pages: SearchResult[] }): SearchResult {
  return pages.reduce((first, second) => ({ ...second, items: [...first.items, ...second.items] }));
}

function getItemsOptions(database: AppDatabase, search: CollectionSearch) {
  return infiniteQueryOptions({
    queryKey: [...ITEMS_QUERY_KEY, search],
    queryFn: async ({ pageParam: offset }): Promise<SearchResult> => {
      const items = await listCollectionItems(database, search, { offset });
      return { search, items, hasNextPage: items.length === PAGE_SIZE };
    },
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.hasNextPage ? pages.length * PAGE_SIZE : undefined,
    gcTime: UNUSED_RESULT_LIFETIME_MS,
  });
}

/** Returns a function that starts reading the first page of a search. */
export function usePrefetchItems(): (search: CollectionSearch) => void {
  const database = useDatabase();
  const queryClient = useQueryClient();
  return (search) => void queryClient.prefetchInfiniteQuery(getItemsOptions(database, search));
}

/** The loaded pages of `search`. While `isPaused` or its screen is covered, no page is read again. */
export function useCollectionItems(search: CollectionSearch, isPaused: boolean) {
  const isFocused = useIsFocused();
  return useInfiniteQuery({
    ...getItemsOptions(useDatabase(), search),
    select: mergePages,
    placeholderData: keepPreviousData,
    // A tab that is preloaded has no focus yet, and reads its first page.
    enabled: ({ state }) => !isPaused && (isFocused || state.data === undefined),
  });
}
