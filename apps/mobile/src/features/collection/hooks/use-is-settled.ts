import { useEffect, useState } from "react";

/** False from a change of `value` until it has stayed the same for `delayMs`. */
export function useIsSettled(value: string | boolean, delayMs: number): boolean {
  const [settledValue, setSettledValue] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettledValue(value), delayMs);
    return () => clearTimeout(timer);
  }, [value, delayMs]);
  return settledValue === value;
}
