import type { PremiumGrant } from "@cardloft/rules/access";

export interface PremiumOffer {
  /** The app store's localised price and period, such as "€2.99 a month". */
  priceLabel: string;
}

export interface PremiumEntitlement extends PremiumGrant {
  platform: "ios" | "android";
  /** The app store's proof of purchase, which the server verifies for the account. */
  receipt: string;
}

/** `pending` awaits an approval outside the app; `getEntitlement` reports it once approved. */
export type PurchaseOutcome = "purchased" | "pending" | "cancelled" | "failed" | "unavailable";

export type RestoreOutcome = "restored" | "notFound" | "failed" | "unavailable";

/** Premium purchases through the device's app store. */
export interface Billing {
  /** Resolves to null when Premium is not on sale. */
  getOffer(): Promise<PremiumOffer | null>;
  buy(): Promise<PurchaseOutcome>;
  restore(): Promise<RestoreOutcome>;
  /** Returns the latest purchase known to this device. Must work without a network. */
  getEntitlement(): Promise<PremiumEntitlement | null>;
}
