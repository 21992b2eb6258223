import type { CardSet } from "@cardloft/rules/cards";
import { memo, useDeferredValue, useEffect } from "react";
import { useWindowDimensions, View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";
import Animated, {
  clamp,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withSpring,
  type SharedValue,
} from "react-native-reanimated";
import { scheduleOnRN } from "react-native-worklets";

import { getSetPalette } from "../../../components/card";
import { GAP } from "../../../theme";
import { BoosterWrapper, WRAPPER_HEIGHT_RATIO } from "./booster-wrapper";

/** The outer two are invisible until a drag brings them in. */
const MOUNTED_OFFSETS = [-2, -1, 0, 1, 2];
const MAXIMUM_OFFSET = Math.max(...MOUNTED_OFFSETS);
/** Limits of the wrapper's width, which keep "Open a pack" above the tab bar on a small phone. */
const MAXIMUM_WINDOW_WIDTH_SHARE = 0.48;
const MAXIMUM_WINDOW_HEIGHT_SHARE = 0.24;
const SPRING = { duration: 450, dampingRatio: 0.85 };
/** How far ahead, in seconds, a released drag is projected along its velocity. */
const PROJECTION_SECONDS = 0.15;
const VERTICAL_PADDING = 10;

/** Maps an unbounded carousel `position` to an index, so that the carousel loops. */
export function getLoopedIndex(position: number, itemCount: number): number {
  return ((position % itemCount) + itemCount) % itemCount;
}

interface WrapperCarouselProps {
  sets: readonly CardSet[];
  /** See `getLoopedIndex`. */
  position: number;
  onPositionChange: (position: number) => void;
  onCenterPress: () => void;
}

/** A looping fan of wrappers. Only five are mounted, whatever the number of `sets`. */
export function WrapperCarousel({
  sets,
  position,
  onPositionChange,
  onCenterPress,
}: WrapperCarouselProps) {
  const window = useWindowDimensions();
  const centerX = window.width / 2;
  const wrapperWidth = Math.round(
    Math.min(
      window.width * MAXIMUM_WINDOW_WIDTH_SHARE,
      window.height * MAXIMUM_WINDOW_HEIGHT_SHARE,
    ),
  );
  // A new invisible wrapper mounts in a deferred render, after the visible ones.
  const deferredPosition = useDeferredValue(position, Infinity);
  const mountedPositions = MOUNTED_OFFSETS.map((offset) => position + offset).filter(
    (itemPosition) =>
      Math.abs(itemPosition - position) < MAXIMUM_OFFSET ||
      Math.abs(itemPosition - deferredPosition) <= MAXIMUM_OFFSET,
  );
  const scrollPosition = useSharedValue(position);
  const selectedIndex = getLoopedIndex(position, sets.length);

  useEffect(() => {
    // A jump from the set search starts one step away, since the wrappers between are not mounted.
    const offset = scrollPosition.get() - position;
    if (Math.abs(offset) > MAXIMUM_OFFSET) {
      scrollPosition.set(position + Math.sign(offset));
    }
    scrollPosition.set(withSpring(position, SPRING));
  }, [position, scrollPosition]);

  const pan = Gesture.Pan()
    .activeOffsetX([-10, 10])
    .failOffsetY([-16, 16])
    .onUpdate(({ translationX }) => {
      scrollPosition.set(position - clamp(translationX / wrapperWidth, -1.2, 1.2));
    })
    .onEnd(({ translationX, velocityX }) => {
      const projectedX = translationX + velocityX * PROJECTION_SECONDS;
      const nextPosition = position - clamp(Math.round((1.5 * projectedX) / wrapperWidth), -1, 1);
      scrollPosition.set(withSpring(nextPosition, SPRING));
      scheduleOnRN(onPositionChange, nextPosition);
    });
  const tap = Gesture.Tap()
    .maxDistance(10)
    .runOnJS(true)
    .onStart(({ x }) => {
      if (Math.abs(x - centerX) < wrapperWidth / 2) {
        onCenterPress();
      } else {
        onPositionChange(position + Math.sign(x - centerX));
      }
    });

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)} touchAction="pan-y">
      <View
        accessible
        role="slider"
        aria-label="Set"
        aria-valuemin={1}
        aria-valuemax={sets.length}
        aria-valuenow={selectedIndex + 1}
        aria-valuetext={sets[selectedIndex]?.name}
        accessibilityActions={[{ name: "increment" }, { name: "decrement" }]}
        onAccessibilityAction={({ nativeEvent }) =>
          onPositionChange(position + (nativeEvent.actionName === "increment" ? 1 : -1))
        }
        className="-mx-4 -mb-3 items-center justify-center overflow-hidden pb-3"
        style={{ height: wrapperWidth * WRAPPER_HEIGHT_RATIO + 2 * VERTICAL_PADDING + GAP }}
      >
        {mountedPositions.map((itemPosition) => {
          const set = sets[getLoopedIndex(itemPosition, sets.length)];
          return (
            set && (
              <CarouselItem
                key={itemPosition}
                set={set}
                width={wrapperWidth}
                itemPosition={itemPosition}
                scrollPosition={scrollPosition}
              />
            )
          );
        })}
      </View>
    </GestureDetector>
  );
}

interface CarouselItemProps {
  set: CardSet;
  width: number;
  itemPosition: number;
  scrollPosition: SharedValue<number>;
}

const CarouselItem = memo(function CarouselItem({
  set,
  width,
  itemPosition,
  scrollPosition,
}: CarouselItemProps) {
  const animatedStyle = useAnimatedStyle(() => {
    const offset = itemPosition - scrollPosition.get();
    const distance = Math.abs(offset);
    // Two wrappers swap stacking order at distance 0.5, where they are just clear of each other.
    const shift = interpolate(distance, [0, 0.5, 1, 2], [0, 0.52, 0.76, 1.3]);
    return {
      zIndex: 3 - Math.round(distance),
      opacity: interpolate(distance, [1.2, 1.8], [1, 0], "clamp"),
      transform: [
        { translateX: Math.sign(offset) * shift * width },
        { translateY: distance * width * 0.05 },
        { rotate: `${offset * 9}deg` },
        { scale: 1 - distance * 0.2 },
      ],
    };
  });
  return (
    <Animated.View style={[{ position: "absolute" }, animatedStyle]}>
      <View
        style={{
          position: "absolute",
          inset: width * 0.03,
          boxShadow: `0 10px 24px ${getSetPalette(set).ridges[2]}80`,
        }}
      />
      <BoosterWrapper set={set} width={width} />
    </Animated.View>
  );
});
