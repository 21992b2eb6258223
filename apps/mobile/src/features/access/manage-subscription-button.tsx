import ExternalLink from "lucide-react-native/icons/external-link";

import { openLink } from "../../components/links";
import { Button } from "../../components/ui";
import { usePurchase } from "./use-entitlements";

const SUBSCRIPTIONS_URL_BY_PLATFORM = {
  ios: "https://apps.apple.com/account/subscriptions",
  android: "https://play.google.com/store/account/subscriptions",
};

/** Opens the app store's subscription page. Renders nothing without a purchase on this device. */
export function ManageSubscriptionButton() {
  const { data: purchase } = usePurchase();
  if (!purchase) {
    return null;
  }
  return (
    <Button
      label="Manage subscription"
      icon={ExternalLink}
      variant="plain"
      size="small"
      onPress={() => openLink(SUBSCRIPTIONS_URL_BY_PLATFORM[purchase.platform])}
    />
  );
}
