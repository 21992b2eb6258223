import type { PlayerColor } from "@cardloft/rules/table";
import { View } from "react-native";

import { ART_PALETTES, CardArt, type ArtPalette } from "../../components/card";
import { Text } from "../../components/ui";
import { getInitials } from "./table-text";

const ART_PALETTE_BY_COLOR: Record<PlayerColor, ArtPalette> = {
  red: ART_PALETTES.R,
  blue: ART_PALETTES.U,
  green: ART_PALETTES.G,
  black: ART_PALETTES.B,
  white: { ...ART_PALETTES.W, sky: ["#B8741A", "#FFD873"] },
  multicolor: {
    ...ART_PALETTES.multicolor,
    sky: ["#A31A67", "#FFA3D6"],
    ridges: ["#E8609F", "#B32374", "#5E1243"],
  },
  colorless: ART_PALETTES.colorless,
};

/** The least opacity that gives white text a contrast of 4.5 on the brightest part of the art. */
const TEXT_SCRIM_OPACITY = 0.56;

interface PlayerArtProps {
  color: PlayerColor;
  aspectRatio?: number;
  /** Darkens the art for white text. */
  hasScrim?: boolean;
}

/** Covers its parent with the landscape of a player colour. The parent clips it. */
export function PlayerArt({ color, aspectRatio, hasScrim = true }: PlayerArtProps) {
  return (
    <>
      <CardArt seed={color} palette={ART_PALETTE_BY_COLOR[color]} aspectRatio={aspectRatio} />
      {hasScrim && (
        <View className="absolute inset-0 bg-black" style={{ opacity: TEXT_SCRIM_OPACITY }} />
      )}
    </>
  );
}

/** A disc in a player's colour with their initials. Decorative: show or label the name as well. */
export function PlayerAvatar({ name, color }: { name: string; color: PlayerColor }) {
  const { ridges } = ART_PALETTE_BY_COLOR[color];
  return (
    <View
      aria-hidden
      className="h-8 w-8 items-center justify-center rounded-full border-2"
      style={{ backgroundColor: ridges[2], borderColor: ridges[0] }}
    >
      <Text variant="tiny" color="white" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
