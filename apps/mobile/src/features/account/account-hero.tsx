import type { ReactNode } from "react";
import { View } from "react-native";

import { ART_PALETTES, CardArt } from "../../components/card";
import { GradientFill, Text } from "../../components/ui";

/** Darkens the sky behind the text, so that white keeps its contrast. */
const SCRIM_COLORS = ["rgba(12, 24, 66, 0.92)", "rgba(12, 24, 66, 0.3)"] as const;

interface AccountHeroProps {
  title: string;
  message: string;
  avatar?: ReactNode;
}

export function AccountHero({ title, message, avatar }: AccountHeroProps) {
  return (
    <View className="min-h-40 justify-end gap-1 overflow-hidden rounded-panel p-5">
      <CardArt seed="Cardloft account" palette={ART_PALETTES.U} aspectRatio={2} />
      <GradientFill colors={SCRIM_COLORS} />
      {avatar && <View className="grow pb-1">{avatar}</View>}
      <Text role="heading" variant="heading" color="white" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="bodyStrong" color="white">
        {message}
      </Text>
    </View>
  );
}
