import { useQuery } from "@tanstack/react-query";
import { router } from "expo-router";
import { useEffect } from "react";
import { z } from "zod";

import { getCatalogRelease, hasErrorCode, useApiClient } from "../../api";
import { showToast } from "../../components/ui";
import { useCatalogInfo } from "../../database";
import { useCanReachServer, useStoredValue, type StoredValue } from "../../services";
import { classifyRelease } from "./install-catalog";

const CHECK_INTERVAL_MS = 24 * 60 * 60 * 1000;

const ANNOUNCED_BUILT_AT: StoredValue<number> = {
  key: "catalog.announcedBuiltAt",
  schema: z.number(),
  defaultValue: 0,
};

/** Checks daily for the server's newest catalog, and compares it with the installed one. */
export function useCatalogRelease() {
  const client = useApiClient();
  const { data: installedInfo } = useCatalogInfo();
  const releaseQuery = useQuery({
    queryKey: ["catalogRelease"],
    queryFn: () =>
      getCatalogRelease(client).catch((error: unknown) =>
        hasErrorCode(error, "not_found") ? null : Promise.reject(error),
      ),
    enabled: useCanReachServer(),
    staleTime: CHECK_INTERVAL_MS,
  });
  const release = releaseQuery.data ?? null;
  const status = classifyRelease(release, installedInfo?.builtAt ?? Infinity);
  return { installedInfo, release, status, releaseQuery };
}

/** Announces each new catalog once. */
export function useCatalogUpdateNotice(): void {
  const { release, status } = useCatalogRelease();
  const { value: announcedBuiltAt, setValue, isLoaded } = useStoredValue(ANNOUNCED_BUILT_AT);
  const availableBuiltAt = release && status === "available" ? release.builtAt : 0;
  useEffect(() => {
    if (isLoaded && availableBuiltAt > announcedBuiltAt) {
      setValue(availableBuiltAt);
      const action = { label: "Settings", onPress: () => router.navigate("/settings") };
      showToast("A card catalogue update is ready", { action });
    }
  }, [announcedBuiltAt, availableBuiltAt, isLoaded, setValue]);
}
