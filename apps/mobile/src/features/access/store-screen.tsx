import { GATED_FEATURES, UNLOCK_DURATION_HOURS } from "@cardloft/rules/access";
import { router } from "expo-router";
import Check from "lucide-react-native/icons/check";
import Crown from "lucide-react-native/icons/crown";
import MegaphoneOff from "lucide-react-native/icons/megaphone-off";
import UserRound from "lucide-react-native/icons/user-round";
import { View } from "react-native";

import { useSession } from "../../api";
import { ArtHero } from "../../components/card";
import {
  BackHeader,
  Divider,
  Icon,
  IconBadge,
  ListItem,
  ListPanel,
  Screen,
  ScreenScrollView,
  showErrorToast,
  Text,
} from "../../components/ui";
import { useServices } from "../../services";
import { getGradientStyle, usePalette } from "../../theme";
import { FeatureTile } from "./feature-tile";
import { formatPremiumPeriod } from "./format-access";
import { ManageSubscriptionButton } from "./manage-subscription-button";
import { PurchaseActions } from "./purchase-actions";
import { useAdUnlock } from "./use-ad-unlock";
import { useActivePremium } from "./use-entitlements";

function CrownBadge() {
  const { gradient, onGradient } = usePalette().premium;
  return (
    <View
      aria-hidden
      className="h-11 w-11 items-center justify-center rounded-[15px]"
      style={getGradientStyle(gradient)}
    >
      <Crown size={24} color={onGradient} />
    </View>
  );
}

function AdsItem({ hasPremium }: { hasPremium: boolean }) {
  const adTerms = useServices().ads.isAvailable()
    ? `An ad unlocks one feature for ${UNLOCK_DURATION_HOURS} h`
    : "Ads aren't available in this version";
  return (
    <ListItem
      title={hasPremium ? "No ads" : "No ads with Premium"}
      subtitle={hasPremium ? "Everything stays unlocked" : adTerms}
      leading={<IconBadge icon={MegaphoneOff} size={40} />}
      trailing={hasPremium && <Icon icon={Check} color="positive" />}
    />
  );
}

function SignInItem({ hasPremium }: { hasPremium: boolean }) {
  return (
    <ListItem
      title={hasPremium ? "Use it on other devices" : "Already have Premium?"}
      subtitle={hasPremium ? "Sign in to add it to your account" : "Sign in to use it here"}
      leading={<IconBadge icon={UserRound} colorRole="decorative" size={40} />}
      onPress={() => router.push("/sign-in")}
    />
  );
}

/** The divider keeps the price apart from the content that scrolls behind it. */
function PurchaseFooter() {
  return (
    <>
      <View className="-mx-4 -mt-2">
        <Divider />
      </View>
      <PurchaseActions />
    </>
  );
}

export function StoreScreen() {
  const { apiUrl } = useServices();
  const canSignIn = useSession().session === null && apiUrl !== null;
  const premium = useActivePremium();
  const hasPremium = premium !== null;
  // A notice in the scrolled content could lie behind the footer.
  const adUnlock = useAdUnlock(showErrorToast);
  return (
    <Screen
      header={<BackHeader title="Store" />}
      footer={hasPremium ? <ManageSubscriptionButton /> : <PurchaseFooter />}
    >
      <ScreenScrollView>
        <ArtHero
          scene="premium"
          title={hasPremium ? "You have Premium" : "Cardloft Premium"}
          message={hasPremium ? formatPremiumPeriod(premium) : "Tougher drafts, more brews"}
          badge={<CrownBadge />}
        />
        <View className="flex-row gap-3">
          {GATED_FEATURES.map((feature) => (
            <FeatureTile key={feature} feature={feature} adUnlock={adUnlock} />
          ))}
        </View>
        <ListPanel>
          <AdsItem hasPremium={hasPremium} />
          {canSignIn && <SignInItem hasPremium={hasPremium} />}
        </ListPanel>
        <Text variant="caption" color="subtle" className="px-4 text-center">
          {hasPremium
            ? "Thanks for supporting Cardloft."
            : "Cards, prices and search are always free. When Premium or an unlock ends, everything you made stays."}
        </Text>
      </ScreenScrollView>
    </Screen>
  );
}
