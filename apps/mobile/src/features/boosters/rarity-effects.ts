import type { Rarity } from "@cardloft/rules/cards";

import type { HapticEffect } from "../../services/haptics";

export interface RarityEffects {
  /** Readable as a graphic on the dark background. */
  color: string;
  /** Opacity of the halo at its centre. */
  haloOpacity: number;
  rayCount: number;
  sparkleCount: number;
  flipDurationMs: number;
  haptic: HapticEffect;
}

export const EFFECTS_BY_RARITY: Record<Rarity, RarityEffects> = {
  common: {
    color: "#8F83B8",
    haloOpacity: 0.35,
    rayCount: 0,
    sparkleCount: 0,
    flipDurationMs: 380,
    haptic: "selection",
  },
  uncommon: {
    color: "#A9D8EE",
    haloOpacity: 0.6,
    rayCount: 0,
    sparkleCount: 0,
    flipDurationMs: 420,
    haptic: "light",
  },
  rare: {
    color: "#FFCB45",
    haloOpacity: 0.85,
    rayCount: 12,
    sparkleCount: 14,
    flipDurationMs: 700,
    haptic: "heavy",
  },
  mythic: {
    color: "#FF8A3D",
    haloOpacity: 1,
    rayCount: 18,
    sparkleCount: 26,
    flipDurationMs: 850,
    haptic: "success",
  },
  special: {
    color: "#E08BFF",
    haloOpacity: 1,
    rayCount: 18,
    sparkleCount: 26,
    flipDurationMs: 850,
    haptic: "success",
  },
};
