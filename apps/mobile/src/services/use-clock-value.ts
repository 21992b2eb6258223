import { useSyncExternalStore } from "react";

import { useServices } from "./services-context";

const TICK_INTERVAL_MS = 1000;

function subscribeToTicks(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** Evaluates `selectValue` every second, and renders again only when its result changes. */
export function useClockValue<Value extends string | number | boolean | null>(
  selectValue: (now: number) => Value,
): Value {
  const { now } = useServices();
  return useSyncExternalStore(subscribeToTicks, () => selectValue(now()));
}
