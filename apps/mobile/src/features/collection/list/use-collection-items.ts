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
    // A cached result can predate an edit, and reading the first page again is fast.
    gcTime: 0,
    enabled: useIsFocused(),
  });
}

export type CollectionItemsQuery = ReturnType<typeof useCollectionItems>;
