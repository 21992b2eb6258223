export { FREE_DECK_LIMIT } from "@cardloft/rules/access";

export { AccessHost } from "./access-host";
export { ComingSoon } from "./coming-soon";
export { FEATURE_FLAGS, FLAG_NAMES, useFeatureFlag, type FeatureFlag } from "./feature-flags";
export { ManageSubscriptionButton } from "./manage-subscription-button";
export { PremiumListItem } from "./premium-list-item";
export { StoreScreen } from "./store-screen";
export { ACCESS_QUERY_KEY, usePurchase } from "./use-entitlements";
export { useFeatureAccess } from "./use-feature-access";
