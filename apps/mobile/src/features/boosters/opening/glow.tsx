import { useId } from "react";
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
  type DerivedValue,
} from "react-native-reanimated";
import Svg, { Circle, Defs, Path, RadialGradient, Stop } from "react-native-svg";

import type { Pull } from "../pack";
import { EFFECTS_BY_RARITY, type RarityEffects } from "../rarity-effects";
import { createRaysPath } from "./shapes";
import { GLOW_DIAMETER_RATIO } from "./stack-layout";
import { useLoop } from "./use-loop";

const ROTATION_PERIOD_MS = 50_000;
/** The glow is drawn at a fraction of its size and scaled up, which keeps its bitmap small. */
const UPSCALE_FACTOR = 2;

interface GlowProps extends Pick<RarityEffects, "color" | "haloOpacity" | "rayCount"> {
  diameter: number;
  /** From 0 (hidden) to 1. */
  intensity: DerivedValue<number>;
  /** Stops the rays, so that a screen that stays open draws no frames. */
  isStill?: boolean;
}

/** A halo with slowly turning rays, centred by its parent's alignment. */
export function Glow({ color, haloOpacity, rayCount, diameter, intensity, isStill }: GlowProps) {
  const gradientId = `glow${useId().replace(/\W/g, "")}`;
  const rotation = useLoop(ROTATION_PERIOD_MS, rayCount > 0 && !isStill);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: intensity.get(),
    transform: [
      { scale: UPSCALE_FACTOR * (0.7 + 0.3 * intensity.get()) },
      { rotate: `${rotation.get() * 360}deg` },
    ],
  }));
  const size = diameter / UPSCALE_FACTOR;
  return (
    <Animated.View
      aria-hidden
      style={[{ position: "absolute", pointerEvents: "none" }, animatedStyle]}
    >
      <Svg width={size} height={size} viewBox="-50 -50 100 100">
        <Defs>
          <RadialGradient id={gradientId} cx={0} cy={0} r={50} gradientUnits="userSpaceOnUse">
            <Stop offset="0.25" stopColor={color} stopOpacity={haloOpacity} />
            <Stop offset="0.55" stopColor={color} stopOpacity={haloOpacity * 0.4} />
            <Stop offset="0.8" stopColor={color} stopOpacity={haloOpacity * 0.09} />
            <Stop offset="1" stopColor={color} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Circle r={50} fill={`url(#${gradientId})`} opacity={0.8} />
        {rayCount > 0 && (
          <Path d={createRaysPath(rayCount, 50)} fill={`url(#${gradientId})`} opacity={0.55} />
        )}
      </Svg>
    </Animated.View>
  );
}

interface PullGlowProps extends Pick<GlowProps, "isStill"> {
  pull: Pull;
  cardWidth: number;
  intensity: number;
}

/** The glow of `pull`'s rarity, which fades to each new `intensity`. */
export function PullGlow({ pull, cardWidth, intensity, isStill }: PullGlowProps) {
  const animatedIntensity = useDerivedValue(() => withTiming(intensity, { duration: 350 }));
  return (
    <Glow
      {...EFFECTS_BY_RARITY[pull.card.rarity]}
      diameter={cardWidth * GLOW_DIAMETER_RATIO}
      intensity={animatedIntensity}
      isStill={isStill}
    />
  );
}
