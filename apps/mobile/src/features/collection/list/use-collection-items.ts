import { keepPreviousData, useInfiniteQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { useDatabase } from "../../../database";
import { COLLECTION_QUERY_KEY } from "../hooks/query-keys";
import {
  listCollectionItems,
  PAGE_SIZE,
  type CollectionItem,
  type CollectionSearch,
} from "../queries/list-queries";

/** Every keystroke makes a cache entry, so unused ones are dropped soon. */
const CACHE_TIME_MS = 30_000;

function flattenPages({ pages }: { pages: CollectionItem[][] }): CollectionItem[] {
  return pages.flat();
}

/** The loaded pages of `search`. The previous items stay while a changed search loads. */
export function useCollectionItems(search: CollectionSearch) {
  const database = useDatabase();
  return useInfiniteQuery({
    queryKey: [...COLLECTION_QUERY_KEY, "items", search],
    queryFn: ({ pageParam: offset }) => listCollectionItems(database, search, { offset }),
    initialPageParam: 0,
    getNextPageParam: (lastPage, pages) =>
      lastPage.length === PAGE_SIZE ? pages.length * PAGE_SIZE : undefined,
    select: flattenPages,
    placeholderData: keepPreviousData,
    gcTime: CACHE_TIME_MS,
    enabled: useIsFocused(),
  });
}

export type CollectionItemsQuery = ReturnType<typeof useCollectionItems>;
