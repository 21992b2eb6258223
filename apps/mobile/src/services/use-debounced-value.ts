import { useEffect, useState } from "react";

/** Returns the last `value` that stayed the same for `delayMs`, or undefined before the first. */
export function useDebouncedValue<Value>(value: Value, delayMs: number): Value | undefined {
  const [debouncedValue, setDebouncedValue] = useState<Value>();
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return debouncedValue;
}
