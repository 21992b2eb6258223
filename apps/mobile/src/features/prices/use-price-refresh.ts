import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect, useState } from "react";
import { z } from "zod";

import { useApiClient } from "../../api";
import { showErrorToast } from "../../components/ui";
import { useDatabase } from "../../database";
import { useCanReachServer, useServices, useStoredValue, type StoredValue } from "../../services";
import { refreshPrices } from "./price-refresh";

const REFRESH_INTERVAL_MS = 24 * 60 * 60 * 1000;
/** How often the daily refresh is checked for being due. */
const CHECK_INTERVAL_MS = 15 * 60 * 1000;
/** Leaves the database to the first screen's queries. */
export const STARTUP_DELAY_MS = 5000;

const LAST_REFRESHED_AT: StoredValue<number> = {
  key: "prices.lastRefreshedAt",
  schema: z.number(),
  defaultValue: 0,
};

function useRunRefresh(): () => Promise<void> {
  const { now } = useServices();
  const database = useDatabase();
  const client = useApiClient();
  const queryClient = useQueryClient();
  const { setValue: setLastRefreshedAt } = useStoredValue(LAST_REFRESHED_AT);
  return async () => {
    let savedBatchCount = 0;
    try {
      await refreshPrices(database, client, () => (savedBatchCount += 1));
      if (savedBatchCount > 0) {
        setLastRefreshedAt(now());
      }
    } finally {
      // A failed refresh can have saved its earlier batches.
      if (savedBatchCount > 0) {
        void queryClient.invalidateQueries({ queryKey: ["collection"] });
        void queryClient.invalidateQueries({ queryKey: ["decks"] });
      }
    }
  };
}

/** Returns a list's pull-to-refresh props. */
export function usePriceRefresh() {
  const { mutate, isPending } = useMutation({
    mutationFn: useRunRefresh(),
    onError: () => showErrorToast("Couldn't refresh prices. Showing the last saved ones."),
  });
  return { refreshing: isPending, onRefresh: () => mutate() };
}

function useHasStartupDelayElapsed(): boolean {
  const [hasElapsed, setHasElapsed] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setHasElapsed(true), STARTUP_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  return hasElapsed;
}

/** Refreshes prices silently once the last complete refresh is a day old. */
export function useDailyPriceRefresh(): void {
  const { now } = useServices();
  const runRefresh = useRunRefresh();
  const { value: lastRefreshedAt, isLoaded } = useStoredValue(LAST_REFRESHED_AT);
  const hasStartupDelayElapsed = useHasStartupDelayElapsed();
  useQuery({
    queryKey: ["prices", "daily"],
    queryFn: async () => {
      // The absolute value covers a clock that has been set back.
      const isDue = Math.abs(now() - lastRefreshedAt) >= REFRESH_INTERVAL_MS;
      if (isDue) {
        await runRefresh();
      }
      return isDue;
    },
    enabled: useCanReachServer() && isLoaded && hasStartupDelayElapsed,
    staleTime: CHECK_INTERVAL_MS,
    refetchInterval: CHECK_INTERVAL_MS,
  });
}
