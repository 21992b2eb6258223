import type { CardSet } from "@cardloft/rules/cards";
import { useEffect } from "react";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  Easing,
  interpolate,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withDelay,
  withTiming,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { getSetPalette } from "../../../components/card";
import { useHaptics } from "../../../services";
import { BoosterWrapper } from "../wrapper/booster-wrapper";
import { CardBack } from "./card-back";
import { Glow } from "./glow";
import { Sheen, WRAPPER_SHEEN_COLORS } from "./sheen";
import { getStackTransform, GLOW_DIAMETER_RATIO, VISIBLE_STACK_DEPTH } from "./stack-layout";
import { TornSeal } from "./torn-seal";

const WRAPPER_WIDTH_RATIO = 0.84;
/** Scale at which the cards fit inside the wrapper. */
const ENCLOSED_CARD_SCALE = 0.76;
const TEAR_DURATION_MS = 420;
const OPENING_DURATION_MS = 1150;
/** A drag that is released beyond this share of the seal completes the tear. */
const TEAR_THRESHOLD = 0.4;
const TEAR_HAPTIC_COUNT = 6;
/** From the bottom card to the top card. */
const CARD_DEPTHS = Array.from({ length: VISIBLE_STACK_DEPTH + 1 }, (_, depth) => depth).reverse();

interface SealedPackProps {
  set: CardSet;
  cardWidth: number;
  /** Completes the tear and slides the cards out. */
  isTorn: boolean;
  onTear: () => void;
  /** Called when the cards lie where `CardStack` draws them. Must keep its identity. */
  onOpened: () => void;
}

/** A wrapper that tears open under a drag or a tap. Centred by its parent's alignment. */
export function SealedPack({ set, cardWidth, isTorn, onTear, onOpened }: SealedPackProps) {
  const playHaptic = useHaptics();
  const palette = getSetPalette(set);
  const width = Math.round(cardWidth * WRAPPER_WIDTH_RATIO);
  const tear = useSharedValue(0);
  const opening = useSharedValue(0);

  useEffect(() => {
    if (isTorn) {
      const duration = TEAR_DURATION_MS * (1 - tear.get());
      tear.set(withTiming(1, { duration, easing: Easing.in(Easing.quad) }));
      const slideOut = withTiming(
        1,
        { duration: OPENING_DURATION_MS, easing: Easing.linear },
        (isFinished) => {
          if (isFinished) {
            scheduleOnRN(onOpened);
          }
        },
      );
      opening.set(withDelay(duration, slideOut));
    }
  }, [isTorn, onOpened, opening, tear]);

  useAnimatedReaction(
    () => Math.floor(tear.get() * TEAR_HAPTIC_COUNT),
    (step, previousStep) => {
      if (step > (previousStep ?? 0)) {
        scheduleOnRN(playHaptic, step === TEAR_HAPTIC_COUNT ? "heavy" : "selection");
      }
    },
  );

  const pan = Gesture.Pan()
    .enabled(!isTorn)
    .activeOffsetX([-10, 10])
    .onUpdate(({ translationX }) => tear.set(Math.min(1, Math.abs(translationX) / width)))
    .onEnd(() => {
      if (tear.get() > TEAR_THRESHOLD) {
        scheduleOnRN(onTear);
      } else {
        tear.set(withTiming(0));
      }
    });
  const tap = Gesture.Tap().runOnJS(true).onStart(onTear);

  const glowIntensity = useDerivedValue(() =>
    interpolate(tear.get() + opening.get(), [0, 1.1, 1.5, 2], [0.7, 1, 1, 0]),
  );
  const wrapperStyle = useAnimatedStyle(() => {
    const fall = interpolate(opening.get(), [0.15, 0.8], [0, 1], "clamp") ** 2;
    return {
      opacity: interpolate(fall, [0.5, 1], [1, 0], "clamp"),
      transform: [{ translateY: fall * width * 2.2 }, { rotate: `${fall ** 3 * 10}deg` }],
    };
  });

  return (
    <>
      <Glow
        color={palette.ridges[0]}
        haloOpacity={1}
        rayCount={14}
        diameter={cardWidth * GLOW_DIAMETER_RATIO}
        intensity={glowIntensity}
      />
      {CARD_DEPTHS.map((depth) => (
        <EnclosedCard key={depth} depth={depth} width={cardWidth} opening={opening} />
      ))}
      <GestureDetector gesture={Gesture.Race(pan, tap)}>
        <Animated.View
          accessible
          role="img"
          aria-label={`Sealed ${set.name} booster`}
          style={wrapperStyle}
        >
          <BoosterWrapper
            set={set}
            width={width}
            topSeal={
              <TornSeal width={width} color={palette.sky[0]} tear={tear} opening={opening} />
            }
            overlay={<Sheen width={width} colors={WRAPPER_SHEEN_COLORS} />}
          />
        </Animated.View>
      </GestureDetector>
    </>
  );
}

interface EnclosedCardProps {
  depth: number;
  width: number;
  opening: SharedValue<number>;
}

/** Rises out of the wrapper, fans out, and then grows into its position in the stack. */
function EnclosedCard({ depth, width, opening }: EnclosedCardProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const getEasedProgress = (start: number, end: number) =>
      Easing.inOut(Easing.quad)(interpolate(opening.get(), [start, end], [0, 1], "clamp"));
    const settling = getEasedProgress(0.62, 1);
    const rise = getEasedProgress(0.03, 0.45) - settling;
    const spread =
      (getEasedProgress(0.45, 0.72) - getEasedProgress(0.75, 1)) * Math.sign(depth) * (-1) ** depth;
    return {
      transform: [
        { translateX: spread * width * 0.14 },
        { translateY: -rise * width * 0.32 },
        { rotate: `${spread * 9}deg` },
        { scale: interpolate(settling, [0, 1], [ENCLOSED_CARD_SCALE, 1]) },
        ...getStackTransform(depth, width),
      ],
    };
  });
  return (
    <Animated.View aria-hidden style={[{ position: "absolute" }, animatedStyle]}>
      <CardBack width={width} />
    </Animated.View>
  );
}
