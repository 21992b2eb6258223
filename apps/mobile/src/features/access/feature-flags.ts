import { useQuery } from "@tanstack/react-query";
import { z } from "zod";

import { getFlags, useApiClient, type ApiSchemas } from "../../api";
import { useCanReachServer, useStoredValue, type StoredValue } from "../../services";

const REFRESH_INTERVAL_MS = 15 * 60 * 1000;

export type FeatureFlag = keyof ApiSchemas["FeatureFlags"];

export const FLAG_NAMES: Record<FeatureFlag, string> = {
  sideboard: "Sideboard",
  export: "Export",
  betaModules: "Beta games",
};

export const FEATURE_FLAGS: StoredValue<ApiSchemas["FeatureFlags"]> = {
  key: "featureFlags",
  schema: z.object({ sideboard: z.boolean(), export: z.boolean(), betaModules: z.boolean() }),
  defaultValue: { sideboard: true, export: true, betaModules: true },
};

export function useFeatureFlag(flag: FeatureFlag): boolean {
  return useStoredValue(FEATURE_FLAGS).value[flag];
}

/** Stores the server's flags on the device. A failed request leaves the stored ones in force. */
export function useFlagRefresh(): void {
  const client = useApiClient();
  const { setValue, isLoaded } = useStoredValue(FEATURE_FLAGS);
  useQuery({
    queryKey: ["serverFlags"],
    queryFn: async () => {
      const flags = await getFlags(client);
      setValue(flags);
      return flags;
    },
    enabled: useCanReachServer() && isLoaded,
    staleTime: REFRESH_INTERVAL_MS,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
}
