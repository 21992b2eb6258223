import type { RandomSource } from "@cardloft/rules/random";
import { getRandomValues } from "expo-crypto";

const BUFFER_LENGTH = 256;

/** Creates a cryptographically secure source of multiples of 2^-32, filled in batches. */
export function createSecureRandom(): RandomSource {
  const buffer = new Uint32Array(BUFFER_LENGTH);
  const view = new DataView(buffer.buffer);
  let index = BUFFER_LENGTH;
  return () => {
    if (index === BUFFER_LENGTH) {
      getRandomValues(buffer);
      index = 0;
    }
    const value = view.getUint32(index * Uint32Array.BYTES_PER_ELEMENT);
    index += 1;
    return value / 2 ** 32;
  };
}
