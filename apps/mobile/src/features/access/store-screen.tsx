import { GATED_FEATURES, UNLOCK_DURATION_HOURS } from "@cardloft/rules/access";
import Check from "lucide-react-native/icons/check";
import MegaphoneOff from "lucide-react-native/icons/megaphone-off";
import { View } from "react-native";

import {
  BackHeader,
  Icon,
  IconBadge,
  ListItem,
  ListPanel,
  Screen,
  ScreenScrollView,
  Text,
} from "../../components/ui";
import { AdNotice } from "./ad-notice";
import { FeatureTile } from "./feature-tile";
import { formatPremiumPeriod } from "./format-access";
import { ManageSubscriptionButton } from "./manage-subscription-button";
import { PremiumHero } from "./premium-hero";
import { PurchaseActions } from "./purchase-actions";
import { useAdUnlock } from "./use-ad-unlock";
import { useActivePremium } from "./use-entitlements";

export function StoreScreen() {
  const premium = useActivePremium();
  const adUnlock = useAdUnlock();
  return (
    <Screen
      header={<BackHeader title="Store" />}
      footer={premium ? <ManageSubscriptionButton /> : <PurchaseActions />}
    >
      <ScreenScrollView>
        <PremiumHero
          title={premium ? "You have Premium" : "Cardloft Premium"}
          message={premium ? formatPremiumPeriod(premium) : "Tougher drafts. Room for every brew."}
        />
        {!premium && <AdNotice outcome={adUnlock.data} />}
        <View className="flex-row gap-3">
          {GATED_FEATURES.map((feature) => (
            <FeatureTile key={feature} feature={feature} adUnlock={adUnlock} />
          ))}
        </View>
        <ListPanel>
          <ListItem
            title={premium ? "No ads" : "No ads with Premium"}
            subtitle={
              premium
                ? "Everything stays unlocked"
                : `An ad unlocks one feature for ${UNLOCK_DURATION_HOURS} h`
            }
            leading={<IconBadge icon={MegaphoneOff} size={40} />}
            trailing={premium && <Icon icon={Check} color="positive" />}
          />
        </ListPanel>
        <Text variant="caption" color="subtle" className="px-4 text-center">
          {premium
            ? "Thanks for supporting Cardloft."
            : "Cards, prices and search are always free. When Premium or an unlock ends, everything you made stays."}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
