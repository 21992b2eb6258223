import Check from "lucide-react-native/icons/check";
import MegaphoneOff from "lucide-react-native/icons/megaphone-off";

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
import { FEATURE_DESCRIPTIONS } from "./feature-descriptions";
import { formatPremiumPeriod } from "./format-access";
import { ManageSubscriptionButton } from "./manage-subscription-button";
import { PremiumHero } from "./premium-hero";
import { PurchaseActions } from "./purchase-actions";
import { UnlockList } from "./unlock-list";
import { useActivePremium } from "./use-entitlements";

const BENEFITS = [
  ...Object.values(FEATURE_DESCRIPTIONS),
  { name: "No ads", benefit: "Never watch one to unlock", icon: MegaphoneOff, colorRole: "brand" },
] as const;

export function StoreScreen() {
  const premium = useActivePremium();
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
        <ListPanel>
          {BENEFITS.map(({ name, benefit, icon, colorRole }) => (
            <ListItem
              key={name}
              title={name}
              subtitle={benefit}
              leading={<IconBadge icon={icon} colorRole={colorRole} size={40} />}
              trailing={premium && <Icon icon={Check} color="positive" />}
            />
          ))}
        </ListPanel>
        {!premium && <UnlockList />}
        <Text variant="caption" color="subtle" className="px-4 text-center">
          {premium
            ? "Thanks for supporting Cardloft."
            : "Cards, prices and search are always free. When Premium or an unlock ends, everything you made stays."}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
