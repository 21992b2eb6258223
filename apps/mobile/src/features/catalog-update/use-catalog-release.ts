import { useQuery, useQueryClient } from "@tanstack/react-query";

import { getCatalogRelease, hasErrorCode, useApiClient } from "../../api";
import { useCatalogInfo } from "../../database";
import { useCanReachServer } from "../../services";
import { classifyRelease } from "./install-catalog";

const RELEASE_QUERY_KEY = ["catalogRelease"];
const CHECK_INTERVAL_MS = 24 * 60 * 60 * 1000;

/** Checks daily for the server's newest catalog, and compares it with the installed one. */
export function useCatalogRelease() {
  const client = useApiClient();
  const { data: installedInfo } = useCatalogInfo();
  const releaseQuery = useQuery({
    queryKey: RELEASE_QUERY_KEY,
    queryFn: () =>
      getCatalogRelease(client).catch((error: unknown) =>
        hasErrorCode(error, "not_found") ? null : Promise.reject(error),
      ),
    enabled: useCanReachServer(),
    staleTime: CHECK_INTERVAL_MS,
    // A failed check repeats on reconnect or on request, not with every row and sheet that mounts.
    retryOnMount: false,
  });
  const release = releaseQuery.data ?? null;
  const status = classifyRelease(release, installedInfo?.builtAt ?? Infinity);
  return { installedInfo, release, status, releaseQuery };
}

/** Returns a function that repeats the check before the daily one is due. */
export function useRefreshCatalogRelease(): () => void {
  const queryClient = useQueryClient();
  return () => void queryClient.invalidateQueries({ queryKey: RELEASE_QUERY_KEY });
}
