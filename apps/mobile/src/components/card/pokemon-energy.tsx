/** @jsxImportSource react */
import Cog from "lucide-react-native/icons/cog";
import Droplet from "lucide-react-native/icons/droplet";
import Eye from "lucide-react-native/icons/eye";
import Flame from "lucide-react-native/icons/flame";
import Gem from "lucide-react-native/icons/gem";
import HandFist from "lucide-react-native/icons/hand-fist";
import Leaf from "lucide-react-native/icons/leaf";
import Moon from "lucide-react-native/icons/moon";
import Sparkle from "lucide-react-native/icons/sparkle";
import Star from "lucide-react-native/icons/star";
import Zap from "lucide-react-native/icons/zap";
import { View } from "react-native";

import type { IconComponent } from "../ui/icon";
import { CARD_INK } from "./art-palettes";

interface EnergyStyle {
  icon: IconComponent;
  symbolColor: string;
  /** Background gradient of a card of this type. `CARD_INK` is readable on both stops. */
  background: readonly [string, string];
}

const COLORLESS: EnergyStyle = {
  icon: Star,
  symbolColor: "#F4F1EA",
  background: ["#F7F5F0", "#D9D5CC"],
};

const STYLE_BY_ENERGY_TYPE: Record<string, EnergyStyle> = {
  Grass: { icon: Leaf, symbolColor: "#5DBB63", background: ["#DDF2B8", "#8FCF7A"] },
  Fire: { icon: Flame, symbolColor: "#F2603F", background: ["#FFD9B8", "#F7936F"] },
  Water: { icon: Droplet, symbolColor: "#45A8E8", background: ["#D2EEFF", "#7FC2F0"] },
  Lightning: { icon: Zap, symbolColor: "#FFD12E", background: ["#FFF6BD", "#FBDD5C"] },
  Psychic: { icon: Eye, symbolColor: "#BC7BDB", background: ["#F3DDFB", "#CFA0E6"] },
  Fighting: { icon: HandFist, symbolColor: "#D9843F", background: ["#F9E0BF", "#E0A468"] },
  Darkness: { icon: Moon, symbolColor: "#6F8C99", background: ["#C9D6DC", "#8AA0AC"] },
  Metal: { icon: Cog, symbolColor: "#AEB7C2", background: ["#EEF1F4", "#B4BDC8"] },
  Fairy: { icon: Sparkle, symbolColor: "#F283BC", background: ["#FFE1F0", "#F7A6CF"] },
  Dragon: { icon: Gem, symbolColor: "#C9A93C", background: ["#F1E7B4", "#C9B45C"] },
};

/** An unknown or absent `energyType`, as on a Trainer, is drawn as Colorless. */
export function getEnergyStyle(energyType: string | undefined): EnergyStyle {
  return STYLE_BY_ENERGY_TYPE[energyType ?? ""] ?? COLORLESS;
}

/** Below this diameter, in points, the icon would be illegible and is left out. */
const MINIMUM_ICON_DIAMETER = 10;

export function EnergySymbol({ energyType, size }: { energyType: string; size: number }) {
  const { icon: Glyph, symbolColor } = getEnergyStyle(energyType);
  return (
    <View
      style={{
        width: size,
        height: size,
        alignItems: "center",
        justifyContent: "center",
        borderRadius: size / 2,
        borderWidth: Math.max(0.5, size * 0.05),
        borderColor: `${CARD_INK}8C`,
        backgroundColor: symbolColor,
      }}
    >
      {size >= MINIMUM_ICON_DIAMETER && (
        <Glyph size={size * 0.62} color={CARD_INK} strokeWidth={2.6} />
      )}
    </View>
  );
}
