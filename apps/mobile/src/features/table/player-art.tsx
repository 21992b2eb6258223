import type { PlayerColor } from "@cardloft/rules/table";
import { View } from "react-native";

import { ART_PALETTES, CardArt, type ArtPalette } from "../../components/card";
import { Text } from "../../components/ui";
import { getInitials } from "./table-text";

/** The card landscapes at dusk: white text has a contrast of 4.5 or more on every colour here. */
const ART_PALETTE_BY_COLOR: Record<PlayerColor, ArtPalette> = {
  red: {
    ...ART_PALETTES.R,
    sky: ["#4F1029", "#BC4522"],
    disc: "#CB4A1B",
    ridges: ["#A32D22", "#771B21", "#430F1D"],
  },
  blue: {
    ...ART_PALETTES.U,
    sky: ["#12245C", "#2470B8"],
    disc: "#2678C0",
    ridges: ["#1B5AA6", "#16458C", "#0E2D68"],
  },
  green: {
    ...ART_PALETTES.G,
    sky: ["#0E4A4C", "#3B7F45"],
    disc: "#47833D",
    ridges: ["#23693F", "#175135", "#0C3423"],
  },
  black: {
    ...ART_PALETTES.B,
    sky: ["#1F1240", "#7B47B0"],
    disc: "#8D5BC6",
    ridges: ["#542D88", "#391D62", "#1F1039"],
  },
  white: {
    ...ART_PALETTES.W,
    sky: ["#5A3408", "#9C6A0C"],
    disc: "#9C6E08",
    ridges: ["#88560B", "#6E420B", "#4C2C09"],
  },
  multicolor: {
    ...ART_PALETTES.multicolor,
    sky: ["#511257", "#C2357F"],
    disc: "#CC3E80",
    ridges: ["#9E2470", "#73195C", "#45103F"],
  },
  colorless: {
    ...ART_PALETTES.colorless,
    sky: ["#252E47", "#62718E"],
    disc: "#687692",
    ridges: ["#4B5875", "#37425D", "#222A3F"],
  },
};

/** Covers its parent with the landscape of a player colour. The parent clips it. */
export function PlayerArt({ color, aspectRatio }: { color: PlayerColor; aspectRatio?: number }) {
  return (
    <CardArt
      seed={color}
      palette={ART_PALETTE_BY_COLOR[color]}
      aspectRatio={aspectRatio}
      hasStars={false}
    />
  );
}

/** A disc in a player's colour with their initials. Decorative: show or label the name as well. */
export function PlayerAvatar({ name, color }: { name: string; color: PlayerColor }) {
  return (
    <View
      aria-hidden
      className="h-8 w-8 items-center justify-center rounded-full"
      style={{ backgroundColor: ART_PALETTE_BY_COLOR[color].disc }}
    >
      <Text variant="label" color="white" allowFontScaling={false}>
        {getInitials(name)}
      </Text>
    </View>
  );
}
