import { getRarityLabel, getVariantLabel } from "@cardloft/rules/games";
import Plus from "lucide-react-native/icons/plus";
import Sparkles from "lucide-react-native/icons/sparkles";
import { View } from "react-native";
import Animated, { FadeInDown } from "react-native-reanimated";

import { isFoilVariant } from "../../../components/card";
import { formatEuro } from "../../../components/format";
import { Badge } from "../../../components/ui";
import { usePalette } from "../../../theme";
import { isRareOrBetter, type Pull } from "../pack";
import { EFFECTS_BY_RARITY } from "../rarity-effects";

/** One dash per card, in its rarity's colour once shown. The header states the same in text. */
export function RevealProgress({
  pulls,
  shownCount,
}: {
  pulls: readonly Pull[];
  shownCount: number;
}) {
  const { border } = usePalette();
  return (
    <View aria-hidden className="flex-row gap-1 px-4 py-1">
      {pulls.map(({ card }, pullIndex) => (
        <View
          key={pullIndex}
          className="h-1.5 flex-1 rounded-full"
          style={{
            backgroundColor: pullIndex < shownCount ? EFFECTS_BY_RARITY[card.rarity].color : border,
          }}
        />
      ))}
    </View>
  );
}

export function PullBadges({ pull }: { pull: Pull }) {
  return (
    <Animated.View entering={FadeInDown.duration(220)}>
      <View className="flex-row flex-wrap justify-center gap-x-2 gap-y-1">
        <Badge
          label={getRarityLabel(pull.card)}
          colorRole={isRareOrBetter(pull) ? "premium" : "brand"}
        />
        {pull.isNew && <Badge label="New to you" icon={Plus} colorRole="positive" />}
        {isFoilVariant(pull.variant) && (
          <Badge
            label={getVariantLabel(pull.card.game, pull.variant)}
            icon={Sparkles}
            colorRole="decorative"
          />
        )}
        {pull.priceCents !== null && (
          <Badge label={formatEuro(pull.priceCents)} colorRole="premium" />
        )}
      </View>
    </Animated.View>
  );
}
