import { redeemReceipt, useSession } from "../../api";
import { useClockValue } from "../../services";
import type { PremiumEntitlement } from "../../services/billing";
import { usePurchase } from "../access";
import { useSessionActions } from "./use-session-actions";

/**
 * `purchase` is this device's active purchase if it ends later than the account's Premium, and null
 * otherwise. A renewal therefore reaches the account before its period ends.
 */
export function useUnlinkedPurchase() {
  const { updateUser } = useSessionActions();
  const user = useSession().session?.user;
  const { data: purchase = null } = usePurchase();
  const accountPremiumUntil = user?.premium ? (user.premiumUntil ?? Infinity) : 0;
  const extendsAccountPremium = useClockValue(
    (now) => purchase !== null && (purchase.until ?? Infinity) > Math.max(now, accountPremiumUntil),
  );
  return {
    purchase: extendsAccountPremium ? purchase : null,
    linkPurchase: ({ platform, receipt }: PremiumEntitlement) =>
      updateUser((client) => redeemReceipt(client, { platform, receipt })),
  };
}
