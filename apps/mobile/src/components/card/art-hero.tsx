import type { ReactNode } from "react";
import { View } from "react-native";

import { getGradientStyle } from "../../theme";
import { Text } from "../ui";
import { ART_PALETTES } from "./art-palettes";
import { CardArt } from "./card-art";

/** `scrimColors` darken the sky behind the text, so that white keeps its contrast. */
const SCENES = {
  account: {
    seed: "Cardloft account",
    palette: ART_PALETTES.U,
    scrimColors: ["rgba(12, 24, 66, 0.92)", "rgba(12, 24, 66, 0.3)"],
  },
  premium: {
    seed: "Cardloft Premium",
    palette: ART_PALETTES.multicolor,
    scrimColors: ["rgba(27, 14, 66, 0.92)", "rgba(27, 14, 66, 0.1)"],
  },
} as const;

interface ArtHeroProps {
  scene: keyof typeof SCENES;
  title: string;
  message: string;
  /** Rendered in the top left corner. */
  badge?: ReactNode;
}

/** A screen's heading on a landscape. */
export function ArtHero({ scene, title, message, badge }: ArtHeroProps) {
  const { seed, palette, scrimColors } = SCENES[scene];
  return (
    <View className="min-h-40 justify-end overflow-hidden rounded-panel p-5">
      <CardArt seed={seed} palette={palette} aspectRatio={2} />
      <View className="absolute inset-0" style={getGradientStyle(scrimColors)} />
      {badge && <View className="grow pb-2">{badge}</View>}
      <Text role="heading" variant="heading" color="white" numberOfLines={2}>
        {title}
      </Text>
      <Text variant="bodyStrong" color="white" className="pt-0.5">
        {message}
      </Text>
    </View>
  );
}
