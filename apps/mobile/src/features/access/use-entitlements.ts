import { findActivePremium, type Entitlements, type PremiumGrant } from "@cardloft/rules/access";
import { useQuery } from "@tanstack/react-query";

import { useSession } from "../../api";
import { useDatabase } from "../../database";
import { useClockValue, useServices } from "../../services";
import { getLatestUnlocks } from "./unlock-queries";

export const ACCESS_QUERY_KEY = ["access"];

/** The Premium purchase that this device's app store knows. */
export function usePurchase() {
  const { billing } = useServices();
  return useQuery({
    queryKey: [...ACCESS_QUERY_KEY, "purchase"],
    queryFn: () => billing.getEntitlement(),
  });
}

/** Reads local sources only, so access works offline and without an account. */
export function useEntitlements(): Entitlements {
  const database = useDatabase();
  const { data: purchase } = usePurchase();
  const user = useSession().session?.user;
  const { data: unlocks = [] } = useQuery({
    queryKey: [...ACCESS_QUERY_KEY, "unlocks"],
    queryFn: () => getLatestUnlocks(database),
  });
  const accountGrants = user?.premium ? [{ until: user.premiumUntil }] : [];
  return { premiumGrants: purchase ? [purchase, ...accountGrants] : accountGrants, unlocks };
}

/** Returns the active Premium period, and renders again when it expires. */
export function useActivePremium(): PremiumGrant | null {
  const { premiumGrants } = useEntitlements();
  const until = useClockValue((now) => {
    const premium = findActivePremium(premiumGrants, now);
    return premium ? premium.until : false;
  });
  return until === false ? null : { until };
}
