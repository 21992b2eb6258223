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
    haloOpacity: 0.5,
    rayCount: 0,
    sparkleCount: 0,
    flipDurationMs: 380,
    haptic: "selection",
  },
  uncommon: {
    color: "#8FD0F5",
    haloOpacity: 0.75,
    rayCount: 0,
    sparkleCount: 0,
    flipDurationMs: 420,
    haptic: "light",
  },
  rare: {
    color: "#FFB629",
    haloOpacity: 0.95,
    rayCount: 12,
    sparkleCount: 20,
    flipDurationMs: 700,
    haptic: "heavy",
  },
  mythic: {
    color: "#FF7433",
    haloOpacity: 1,
    rayCount: 18,
    sparkleCount: 34,
    flipDurationMs: 850,
    haptic: "success",
  },
  special: {
    color: "#E08BFF",
    haloOpacity: 1,
    rayCount: 18,
    sparkleCount: 34,
    flipDurationMs: 850,
    haptic: "success",
  },
};
