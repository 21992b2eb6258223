import { keepPreviousData, useQuery } from "@tanstack/react-query";
import { useIsFocused } from "expo-router";

import { useDatabase, type AppDatabase } from "../../../database";
import { COLLECTION_QUERY_KEY } from "./query-keys";

interface CollectionQueryOptions {
  /** While false, the query does not run; an invalidated one runs when this becomes true. */
  isEnabled?: boolean;
  /** Returns the previous key's data while the new key's loads. */
  keepsPreviousData?: boolean;
}

/** A read of the database that every change to the collection invalidates. */
export function useCollectionQuery<Data>(
  key: readonly unknown[],
  readData: (database: AppDatabase) => Promise<Data>,
  { isEnabled = true, keepsPreviousData = false }: CollectionQueryOptions = {},
) {
  const database = useDatabase();
  return useQuery<Data>({
    queryKey: [...COLLECTION_QUERY_KEY, ...key],
    queryFn: () => readData(database),
    enabled: isEnabled,
    placeholderData: keepsPreviousData ? keepPreviousData : undefined,
  });
}

/**
 * `useCollectionQuery` that waits while its screen is covered. A sheet has no route context, so its
 * content cannot use this.
 */
export function useScreenQuery<Data>(
  key: readonly unknown[],
  readData: (database: AppDatabase) => Promise<Data>,
  options: Omit<CollectionQueryOptions, "isEnabled"> = {},
) {
  return useCollectionQuery(key, readData, { ...options, isEnabled: useIsFocused() });
}
