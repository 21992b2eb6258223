import type { Billing } from "../billing";

/** No billing provider is linked, so nothing can be bought, restored or granted. */
export const deviceBilling: Billing = {
  getOffer: async () => null,
  buy: async () => "unavailable",
  restore: async () => "unavailable",
  getEntitlement: async () => null,
};
