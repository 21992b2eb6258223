export const GATED_FEATURES = ["hardBots", "unlimitedDecks"] as const;
export type GatedFeature = (typeof GATED_FEATURES)[number];

export const FREE_DECK_LIMIT = 5;
export const UNLOCK_DURATION_HOURS = 24;
export const UNLOCK_DURATION_MS = UNLOCK_DURATION_HOURS * 60 * 60 * 1000;

/** A Premium period. `until` is exclusive, in epoch milliseconds; null means no expiry. */
export interface PremiumGrant {
  until: number | null;
}

/** The reward for one completed ad. `until` is exclusive, in epoch milliseconds. */
export interface Unlock {
  feature: GatedFeature;
  until: number;
}

export interface Entitlements {
  /** One grant per source: the app store on this device, and the signed-in account. */
  premiumGrants: readonly PremiumGrant[];
  unlocks: readonly Unlock[];
}

export type FeatureAccess =
  { source: "premium" } | { source: "unlock"; until: number } | { source: "none" };

/** Returns the grant that is active at `now` and expires last, or null when none is active. */
export function findActivePremium(
  premiumGrants: readonly PremiumGrant[],
  now: number,
): PremiumGrant | null {
  const until = Math.max(...premiumGrants.map((grant) => grant.until ?? Infinity));
  if (until <= now) {
    return null;
  }
  return { until: until === Infinity ? null : until };
}

/** Decides whether `feature` is usable at `now`, and on what basis. */
export function decideAccess(
  feature: GatedFeature,
  entitlements: Entitlements,
  now: number,
): FeatureAccess {
  if (findActivePremium(entitlements.premiumGrants, now)) {
    return { source: "premium" };
  }
  const featureUnlocks = entitlements.unlocks.filter((unlock) => unlock.feature === feature);
  const until = Math.max(...featureUnlocks.map((unlock) => unlock.until));
  return until > now ? { source: "unlock", until } : { source: "none" };
}
