import type { RandomSource } from "../random";

export const ROLL_KINDS = ["d4", "d6", "d8", "d10", "d12", "d20", "coin"] as const;
export type RollKind = (typeof ROLL_KINDS)[number];

/** Side 1 of the coin is heads and side 2 is tails. */
export const SIDE_COUNT_BY_KIND: Record<RollKind, number> = {
  d4: 4,
  d6: 6,
  d8: 8,
  d10: 10,
  d12: 12,
  d20: 20,
  coin: 2,
};

const UINT32_RANGE = 2 ** 32;

/**
 * Returns an integer from 1 to `sideCount`. Each attempt uses 32 bits of `random`. Values in the
 * incomplete last block of `sideCount` are rejected, so the result has no modulo bias.
 */
export function rollDie(sideCount: number, random: RandomSource): number {
  const acceptedRange = UINT32_RANGE - (UINT32_RANGE % sideCount);
  let bits: number;
  do {
    bits = Math.floor(random() * UINT32_RANGE);
  } while (bits >= acceptedRange);
  return (bits % sideCount) + 1;
}
