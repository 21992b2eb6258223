import Timer from "lucide-react-native/icons/timer";
import { useEffect, useSyncExternalStore } from "react";
import { View } from "react-native";

import { Badge } from "../../../components/ui";
import { useHaptics, useServices } from "../../../services";

const TICK_INTERVAL_MS = 200;
const WARNING_SECONDS = 10;

function subscribeToTicks(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

interface CountdownProps {
  /** On the time line of `getMonotonicTime`. */
  deadline: number;
  /** Whether the last `WARNING_SECONDS` change the colour and play haptics. */
  isUrgencyEnabled?: boolean;
}

export function Countdown({ deadline, isUrgencyEnabled = false }: CountdownProps) {
  const { getMonotonicTime } = useServices();
  const seconds = useSyncExternalStore(subscribeToTicks, () =>
    Math.max(0, Math.ceil((deadline - getMonotonicTime()) / 1000)),
  );
  const isUrgent = isUrgencyEnabled && seconds <= WARNING_SECONDS;
  const playHaptic = useHaptics();
  useEffect(() => {
    if (isUrgent && seconds > 0) {
      playHaptic(seconds === WARNING_SECONDS ? "warning" : "light");
    }
  }, [isUrgent, playHaptic, seconds]);
  return (
    <View accessible role="timer" aria-label={`${seconds} seconds left`}>
      <Badge
        label={`${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, "0")}`}
        icon={Timer}
        colorRole={isUrgent ? "negative" : "brand"}
      />
    </View>
  );
}
