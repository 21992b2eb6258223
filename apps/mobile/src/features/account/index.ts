export { DisplayNameSheet } from "./account-field-sheets";
export { AccountHost } from "./account-host";
export { AccountListItem } from "./account-list-item";
export { AccountScreen } from "./account-screen";
export { MagicLinkScreen } from "./magic-link-screen";
export { SignInScreen } from "./sign-in-screen";
export { useEntitlementUpload } from "./use-entitlement-upload";
export { useSessionActions } from "./use-session-actions";
