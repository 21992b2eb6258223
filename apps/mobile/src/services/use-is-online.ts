import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { useServices } from "./services-context";
import { useIsForeground } from "./use-is-foreground";

const IS_ONLINE_QUERY_KEY = ["isOnline"];

/**
 * True while the device has a network connection, and until the app's first reading arrives.
 * Reads again on return to the foreground, since a suspended app receives no change events.
 */
export function useIsOnline(): boolean {
  const { network } = useServices();
  const queryClient = useQueryClient();
  const { data: isOnline = true } = useQuery({
    queryKey: IS_ONLINE_QUERY_KEY,
    queryFn: () => network.isOnline().catch(() => false),
    enabled: useIsForeground(),
    staleTime: 0,
  });
  useEffect(
    () => network.subscribe((value) => queryClient.setQueryData(IS_ONLINE_QUERY_KEY, value)),
    [network, queryClient],
  );
  return isOnline;
}
