import { useQuery } from "@tanstack/react-query";

import { getAccount } from "../../api";
import { useCanReachServer } from "../../services";
import { useSessionActions } from "./use-session-actions";
import { useUnlinkedPurchase } from "./use-unlinked-purchase";

const REFRESH_INTERVAL_MS = 5 * 60 * 1000;

/** Keeps the stored user current, and links this device's purchase to the account `userId`. */
export function useAccountRefresh(userId: string): void {
  const { updateUser } = useSessionActions();
  const canReachServer = useCanReachServer();
  const { purchase, linkPurchase } = useUnlinkedPurchase();

  const accountQuery = useQuery({
    queryKey: ["account", userId],
    queryFn: () => updateUser(getAccount),
    enabled: canReachServer,
    staleTime: 0,
    gcTime: 0,
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  // Waits for the first refresh, whose response could otherwise overwrite the granted Premium.
  useQuery({
    queryKey: ["account", userId, "receipt", purchase],
    queryFn: () => purchase && linkPurchase(purchase),
    enabled: canReachServer && accountQuery.isSuccess && purchase !== null,
    gcTime: 0,
  });
}
