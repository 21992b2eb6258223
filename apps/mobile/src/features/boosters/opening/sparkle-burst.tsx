import { createSeededRandom } from "@cardloft/rules/random";
import { useEffect } from "react";
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import Svg, { Path } from "react-native-svg";

import { createStarPath } from "./shapes";

const DURATION_MS = 1500;
const STAR_PATH = createStarPath(0, 0, 10);

interface Sparkle {
  /** Final offset from the centre, in points. */
  x: number;
  y: number;
  size: number;
  color: string;
}

interface SparkleBurstProps {
  sparkleCount: number;
  color: string;
  cardWidth: number;
}

/** Spreads the sparkles around an ellipse somewhat larger than the card. */
function createSparkles({ sparkleCount, color, cardWidth }: SparkleBurstProps): Sparkle[] {
  const random = createSeededRandom(sparkleCount);
  return Array.from({ length: sparkleCount }, (_, sparkleIndex) => {
    const angle = (2 * Math.PI * (sparkleIndex + random())) / sparkleCount;
    const distance = cardWidth * (0.68 + 0.26 * random());
    return {
      x: Math.cos(angle) * distance * 0.85,
      y: Math.sin(angle) * distance * 1.35,
      size: cardWidth * (0.04 + 0.07 * random()),
      color: sparkleIndex % 3 === 0 ? "#FFFFFF" : color,
    };
  });
}

/** Plays once on mount, from the point that its parent's alignment gives it. */
export function SparkleBurst({ sparkleCount, color, cardWidth }: SparkleBurstProps) {
  const progress = useSharedValue(0);
  const sparkles = createSparkles({ sparkleCount, color, cardWidth });
  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.linear }));
  }, [progress]);
  return sparkles.map((sparkle, sparkleIndex) => (
    <SparkleView key={sparkleIndex} {...sparkle} progress={progress} />
  ));
}

function SparkleView({ x, y, size, color, progress }: Sparkle & { progress: SharedValue<number> }) {
  const animatedStyle = useAnimatedStyle(() => {
    const time = progress.get();
    const travel = 1 - 0.7 * (1 - time) ** 4;
    return {
      opacity: interpolate(time, [0, 0.05, 0.6, 1], [0, 1, 1, 0]),
      transform: [
        { translateX: x * travel },
        { translateY: y * travel + time ** 2 * size },
        { rotate: `${Math.sign(x) * time * 120}deg` },
        { scale: interpolate(time, [0, 0.2, 1], [0.4, 1.2, 0.4]) },
      ],
    };
  });
  return (
    <Animated.View
      aria-hidden
      style={[{ position: "absolute", pointerEvents: "none" }, animatedStyle]}
    >
      <Svg width={size} height={size} viewBox="-10 -10 20 20">
        <Path d={STAR_PATH} fill={color} />
      </Svg>
    </Animated.View>
  );
}
