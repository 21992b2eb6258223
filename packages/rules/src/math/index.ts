export function sumValues(values: readonly number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/** Returns NaN when `values` is empty. */
export function getMean(values: readonly number[]): number {
  return sumValues(values) / values.length;
}

export function clampValue(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}
