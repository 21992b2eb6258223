import { createStore } from "zustand/vanilla";

import type { Billing, PremiumEntitlement, PurchaseOutcome } from "../../src/services/billing";
import type { SecureStorage } from "../../src/services/secure-storage";

const ENTITLEMENT_KEY = "dev.premiumEntitlement";
export const PREMIUM_PERIOD_MS = 30 * 24 * 60 * 60 * 1000;

/** The receipt that the dev server's verifier accepts. */
export const VALID_RECEIPT = "dev-premium";

export type FakeBilling = ReturnType<typeof createFakeBilling>;

/** Creates a `Billing` whose result is set through `controls`. Purchases persist in `storage`. */
export function createFakeBilling(storage: SecureStorage, now: () => number) {
  const controls = createStore<{ outcome: PurchaseOutcome }>(() => ({ outcome: "purchased" }));

  async function getEntitlement(): Promise<PremiumEntitlement | null> {
    return JSON.parse((await storage.getItem(ENTITLEMENT_KEY)) ?? "null");
  }

  async function grantPremium(): Promise<void> {
    const entitlement: PremiumEntitlement = {
      until: now() + PREMIUM_PERIOD_MS,
      platform: "ios",
      receipt: VALID_RECEIPT,
    };
    await storage.setItem(ENTITLEMENT_KEY, JSON.stringify(entitlement));
  }

  const billing: Billing = {
    getEntitlement,
    async getOffer() {
      return controls.getState().outcome === "unavailable" ? null : { priceLabel: "€2.99 a month" };
    },
    async buy() {
      const { outcome } = controls.getState();
      if (outcome === "purchased") {
        await grantPremium();
      }
      return outcome;
    },
    async restore() {
      const { outcome } = controls.getState();
      if (outcome === "failed" || outcome === "unavailable") {
        return outcome;
      }
      const entitlement = await getEntitlement();
      return entitlement && (entitlement.until ?? Infinity) > now() ? "restored" : "notFound";
    },
  };

  return {
    ...billing,
    controls,
    grantPremium,
    revokePremium: () => storage.removeItem(ENTITLEMENT_KEY),
  };
}
