import { useServices } from "./services-context";
import { useIsForeground } from "./use-is-foreground";
import { useIsOnline } from "./use-is-online";

/**
 * True while background requests may run. As a query's `enabled` option, it refetches stale data
 * on reconnect and on return to the foreground.
 */
export function useCanReachServer(): boolean {
  const { apiUrl } = useServices();
  const isOnline = useIsOnline();
  const isForeground = useIsForeground();
  return apiUrl !== null && isOnline && isForeground;
}
