import { router } from "expo-router";
import Crown from "lucide-react-native/icons/crown";

import { IconBadge, ListItem } from "../../components/ui";
import { formatPremiumPeriod } from "./format-access";
import { useActivePremium } from "./use-entitlements";

/** A row that states the user's plan and opens the Store. */
export function PremiumListItem() {
  const premium = useActivePremium();
  return (
    <ListItem
      title="Cardloft Premium"
      subtitle={premium ? formatPremiumPeriod(premium) : "Hard bots, unlimited decks, no ads"}
      leading={<IconBadge icon={Crown} colorRole="premium" size={40} />}
      onPress={() => router.push("/store")}
    />
  );
}
