/** Returns a uniformly distributed number in the interval [0, 1). */
export type RandomSource = () => number;

const UINT32_RANGE = 2 ** 32;

/** Creates a reproducible, non-cryptographic `RandomSource` (Weyl sequence with a hash mixer). */
export function createSeededRandom(seed: number): RandomSource {
  let counter = seed | 0;
  return () => {
    counter = (counter + 0x9e3779b9) | 0;
    let bits = Math.imul(counter ^ (counter >>> 16), 0x85ebca6b);
    bits = Math.imul(bits ^ (bits >>> 13), 0xc2b2ae35);
    return ((bits ^ (bits >>> 16)) >>> 0) / UINT32_RANGE;
  };
}

/** Returns the 32-bit FNV-1a hash of the UTF-16 code units of `text`, for use as a seed. */
export function hashText(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  return hash >>> 0;
}

/** Returns one element of `items`, consuming one random number. Throws when `items` is empty. */
export function pickRandomItem<Item>(items: readonly Item[], random: RandomSource): Item {
  const item = items[Math.floor(random() * items.length)];
  if (item === undefined) {
    throw new RangeError("pickRandomItem requires a non-empty items array");
  }
  return item;
}

/** Returns a shuffled copy of `items`. */
export function shuffleItems<Item>(items: readonly Item[], random: RandomSource): Item[] {
  return items
    .map((item) => ({ item, sortKey: random() }))
    .sort((first, second) => first.sortKey - second.sortKey)
    .map(({ item }) => item);
}
