import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { usePathname } from "expo-router";

import { useApiClient } from "../../../api";
import { showErrorToast, showToast } from "../../../components/ui";
import { useDatabase } from "../../../database";
import { useCanReachServer, useDebouncedValue, useServices } from "../../../services";
import { COLLECTION_QUERY_KEY, PRICES_QUERY_KEY } from "../hooks/query-keys";
import {
  expireLastRefresh,
  getDueRefreshCursor,
  refreshPrices,
  type PriceRefreshContext,
} from "./price-refresh";

const RUN_QUERY_KEY = ["priceRefresh", "run"];
const DAILY_QUERY_KEY = ["priceRefresh", "daily"];
/** How often the daily refresh is checked for being due. */
const CHECK_INTERVAL_MS = 15 * 60 * 1000;
/** The screens on which the daily refresh starts. Home is not one, so start-up never includes it. */
const PRICED_PATH_PATTERN = /^\/(collection|decks)/;
/** Leaves the database to the queries of the screen that has just opened. */
export const REFRESH_DELAY_MS = 3000;

function useRefreshContext(): PriceRefreshContext {
  const { keyValueStorage, now } = useServices();
  return { database: useDatabase(), client: useApiClient(), keyValueStorage, now };
}

/** Returns a function that runs a refresh, or waits for the one that is running. */
function useRunRefresh(): (afterCardId?: string) => Promise<unknown> {
  const context = useRefreshContext();
  const queryClient = useQueryClient();
  const refreshAndInvalidate = async (afterCardId?: string) => {
    const progress = { hasSaved: false };
    const onBatchSaved = () => void (progress.hasSaved = true);
    // A failed refresh can have saved its earlier batches.
    await refreshPrices(context, { afterCardId, onBatchSaved }).finally(() => {
      if (progress.hasSaved) {
        void queryClient.invalidateQueries({ queryKey: PRICES_QUERY_KEY });
        void queryClient.invalidateQueries({ queryKey: COLLECTION_QUERY_KEY });
      }
    });
    return null;
  };
  return (afterCardId) =>
    queryClient.fetchQuery({
      queryKey: RUN_QUERY_KEY,
      queryFn: () => refreshAndInvalidate(afterCardId),
      staleTime: 0,
    });
}

/** The refresh that the user requests. `startRefresh` is undefined in a build without a server. */
export function usePriceRefresh() {
  const hasServer = useServices().apiUrl !== null;
  const runRefresh = useRunRefresh();
  const { mutate, isPending } = useMutation({
    mutationFn: () => runRefresh(),
    onSuccess: () => showToast("These are the latest prices available"),
    onError: () => showErrorToast("Couldn't refresh prices. Showing the last saved ones."),
  });
  return { isRefreshing: isPending, startRefresh: hasServer ? () => mutate() : undefined };
}

/** Refreshes prices silently once a day, and continues an incomplete refresh. */
export function useDailyPriceRefresh(): void {
  const context = useRefreshContext();
  const runRefresh = useRunRefresh();
  const canReachServer = useCanReachServer();
  const isPricedScreenOpen = PRICED_PATH_PATTERN.test(usePathname());
  const hasDelayElapsed = useDebouncedValue(isPricedScreenOpen, REFRESH_DELAY_MS) === true;
  useQuery({
    queryKey: DAILY_QUERY_KEY,
    queryFn: async () => {
      const cursor = await getDueRefreshCursor(context);
      return cursor === null ? null : runRefresh(cursor);
    },
    enabled: canReachServer && isPricedScreenOpen && hasDelayElapsed,
    staleTime: 0,
    refetchInterval: CHECK_INTERVAL_MS,
  });
}

/** Returns a function that runs the daily refresh early, as soon as the server can be reached. */
export function useRequestPriceRefresh(): () => Promise<void> {
  const { keyValueStorage } = useServices();
  const queryClient = useQueryClient();
  return async () => {
    // A running refresh would record itself as complete after the expiry.
    await Promise.allSettled([
      queryClient.getQueryCache().find({ queryKey: RUN_QUERY_KEY })?.promise,
    ]);
    await expireLastRefresh(keyValueStorage);
    await queryClient.cancelQueries({ queryKey: DAILY_QUERY_KEY });
    await queryClient.invalidateQueries({ queryKey: DAILY_QUERY_KEY });
  };
}
