import { useEffect } from "react";

import { useIsForeground } from "../../services";
import { useFlagRefresh } from "./feature-flags";
import { LockSheet } from "./lock-sheet";
import { useEntitlements, usePurchase } from "./use-entitlements";
import { useAccessRequestStore } from "./use-feature-access";
import { usePremiumOffer } from "./use-premium-offer";

/** Keeps entitlements, the offer and flags loaded, and renders the lock sheet. Mount it once. */
export function AccessHost() {
  const feature = useAccessRequestStore((state) => state.request?.feature);
  const isForeground = useIsForeground();
  const { refetch: refetchPurchase } = usePurchase();
  useEntitlements();
  usePremiumOffer();
  useFlagRefresh();

  // Approvals, renewals and refunds happen outside the app.
  useEffect(() => {
    if (isForeground) {
      void refetchPurchase();
    }
  }, [isForeground, refetchPurchase]);

  return feature ? <LockSheet key={feature} feature={feature} /> : null;
}
