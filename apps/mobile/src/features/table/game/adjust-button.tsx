import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useEffect, useEffectEvent, useState } from "react";
import { View } from "react-native";
import { Gesture, GestureDetector } from "react-native-gesture-handler";

import { Icon } from "../../../components/ui";

const LONG_PRESS_STEP_COUNT = 5;
const LONG_PRESS_DELAY_MS = 450;
const REPEAT_INTERVAL_MS = 500;
/** Distance in points that a finger may slide during a press. */
const MAX_PRESS_DISTANCE = 40;

interface AdjustButtonProps {
  /** What is counted. The button is named "Decrease `label`" or "Increase `label`". */
  label: string;
  /** The current value, which a screen reader speaks after each step. */
  valueText: string;
  direction: -1 | 1;
  /** Receives `direction` for a tap, and five times that for each repeat of a long press. */
  onAdjust: (stepCount: number) => void;
  iconSize: number;
  /** Layout classes only. */
  className: string;
}

/**
 * A minus or plus button. It uses gesture-handler because React Native's responder system serves
 * one touch at a time, and two players can press at once.
 */
export function AdjustButton({
  label,
  valueText,
  direction,
  onAdjust,
  iconSize,
  className,
}: AdjustButtonProps) {
  const [isPressed, setIsPressed] = useState(false);
  const [isRepeating, setIsRepeating] = useState(false);
  const applyTap = () => onAdjust(direction);
  const applyLongPress = () => onAdjust(direction * LONG_PRESS_STEP_COUNT);
  const repeatLongPress = useEffectEvent(applyLongPress);

  useEffect(() => {
    if (!isRepeating) {
      return;
    }
    const interval = setInterval(() => repeatLongPress(), REPEAT_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [isRepeating]);

  const tap = Gesture.Tap()
    .runOnJS(true)
    .withTestId(`tap ${direction} ${label}`)
    .maxDuration(2 * LONG_PRESS_DELAY_MS)
    .maxDistance(MAX_PRESS_DISTANCE)
    .onStart(applyTap);
  const longPress = Gesture.LongPress()
    .runOnJS(true)
    .withTestId(`long press ${direction} ${label}`)
    .minDuration(LONG_PRESS_DELAY_MS)
    .maxDistance(MAX_PRESS_DISTANCE)
    .onBegin(() => setIsPressed(true))
    .onStart(() => {
      applyLongPress();
      setIsRepeating(true);
    })
    .onFinalize(() => {
      setIsPressed(false);
      setIsRepeating(false);
    });

  return (
    <GestureDetector gesture={Gesture.Race(longPress, tap)}>
      <View
        accessible
        role="button"
        aria-label={`${direction > 0 ? "Increase" : "Decrease"} ${label}`}
        accessibilityValue={{ text: valueText }}
        accessibilityActions={[{ name: "activate" }]}
        onAccessibilityAction={applyTap}
        collapsable={false}
        className={`justify-center ${className} ${isPressed ? "bg-white/20" : "bg-transparent"}`}
      >
        <Icon icon={direction > 0 ? Plus : Minus} size={iconSize} color="white" />
      </View>
    </GestureDetector>
  );
}
