import { getRarityLabel } from "@cardloft/rules/games";
import Sparkles from "lucide-react-native/icons/sparkles";
import { View } from "react-native";

import { CardView, isFoilVariant } from "../../components/card";
import { formatEuro } from "../../components/format";
import { Icon, Text } from "../../components/ui";
import type { Pull } from "./pack";
import { describePull } from "./pull-labels";

/** A card above its price, or else its rarity, with marks for a foil and for a new card. */
export function PullTile({ pull, width }: { pull: Pull; width: number }) {
  return (
    <View className="gap-1" style={{ width }}>
      <CardView
        card={pull.card}
        variant={pull.variant}
        width={width}
        accessibilityLabel={describePull(pull)}
      />
      <View aria-hidden className="flex-row items-center gap-1 px-0.5">
        <Text
          variant="label"
          color={pull.priceCents === null ? "subtle" : "premium"}
          isTabular
          numberOfLines={1}
          className="shrink"
        >
          {pull.priceCents === null ? getRarityLabel(pull.card) : formatEuro(pull.priceCents)}
        </Text>
        {isFoilVariant(pull.variant) && <Icon icon={Sparkles} size={12} color="decorative" />}
        {pull.isNew && (
          <Text variant="label" color="positive" className="ml-auto">
            New
          </Text>
        )}
      </View>
    </View>
  );
}
