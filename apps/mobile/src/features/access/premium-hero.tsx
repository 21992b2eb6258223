import Crown from "lucide-react-native/icons/crown";
import { View } from "react-native";

import { ART_PALETTES, CardArt } from "../../components/card";
import { GradientFill, Text } from "../../components/ui";
import { usePalette } from "../../theme";

/** Darkens the sky behind the text, so that white keeps its contrast. */
const SCRIM_COLORS = ["rgba(27, 14, 66, 0.92)", "rgba(27, 14, 66, 0.1)"] as const;

export function PremiumHero({ title, message }: { title: string; message: string }) {
  const { gradient, onGradient } = usePalette().premium;
  return (
    <View className="min-h-44 justify-between gap-3 overflow-hidden rounded-panel p-5">
      <CardArt seed="Cardloft Premium" palette={ART_PALETTES.multicolor} aspectRatio={2} />
      <GradientFill colors={SCRIM_COLORS} />
      <View aria-hidden className="h-11 w-11 items-center justify-center">
        <GradientFill colors={gradient} borderRadius={15} />
        <View>
          <Crown size={24} color={onGradient} />
        </View>
      </View>
      <View>
        <Text role="heading" variant="title" color="white">
          {title}
        </Text>
        <Text variant="bodyStrong" color="white">
          {message}
        </Text>
      </View>
    </View>
  );
}
