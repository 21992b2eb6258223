import { useQuery } from "@tanstack/react-query";

import { getAccount, redeemReceipt, type User } from "../../api";
import { useCanReachServer, useClockValue } from "../../services";
import { usePurchase } from "../access";
import { useSessionActions } from "./use-session-actions";

const REFRESH_INTERVAL_MS = 5 * 60 * 1000;

/** Keeps the stored `user` current, and links this device's purchase to the account. */
export function useAccountRefresh(user: User): void {
  const { updateUser } = useSessionActions();
  const canReachServer = useCanReachServer();
  const { data: purchase } = usePurchase();
  const accountPremiumUntil = user.premium ? (user.premiumUntil ?? Infinity) : 0;
  // A renewal is sent before the account's period ends, so other devices see no gap.
  const extendsAccountPremium = useClockValue(
    (now) => !!purchase && (purchase.until ?? Infinity) > Math.max(now, accountPremiumUntil),
  );

  const accountQuery = useQuery({
    queryKey: ["account", user.id],
    queryFn: () => updateUser(getAccount),
    enabled: canReachServer,
    staleTime: 0,
    gcTime: 0,
    refetchInterval: REFRESH_INTERVAL_MS,
  });

  // Waits for the first refresh, whose response could otherwise overwrite the granted Premium.
  useQuery({
    queryKey: ["account", user.id, "receipt", purchase],
    queryFn: () =>
      purchase &&
      updateUser((client) =>
        redeemReceipt(client, { platform: purchase.platform, receipt: purchase.receipt }),
      ),
    enabled: canReachServer && accountQuery.isSuccess && extendsAccountPremium,
    gcTime: 0,
  });
}
