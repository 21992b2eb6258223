/** Marks the start of a name, so that its first letter forms a bigram of its own. */
const START_CODE = 0;

/** Returns the letter at `index` and the one before it, packed into one small integer. */
function getBigram(letters: string, index: number): number {
  const previousCode = index === 0 ? START_CODE : letters.charCodeAt(index - 1) & 0xff;
  return (previousCode << 8) | (letters.charCodeAt(index) & 0xff);
}

function listDistinctBigrams(letters: string): Set<number> {
  return new Set(Array.from({ length: letters.length }, (_, index) => getBigram(letters, index)));
}

/** A missing bigram of the text counts this many times as much as a surplus letter of the name. */
const MISSING_BIGRAM_WEIGHT = 5;
const MIN_SHARED_BIGRAM_COUNT = 2;

/** A bigram index that narrows all card names down to those worth aligning with a line. */
export class NameIndex {
  private readonly nameKeys: string[] = [];
  private readonly nameIndexesByBigram = new Map<number, number[]>();

  /** Adds distinct `getNameKey` values. Call it in batches to keep the screen responsive. */
  addNameKeys(nameKeys: readonly string[]): void {
    for (const nameKey of nameKeys) {
      const nameIndex = this.nameKeys.push(nameKey) - 1;
      for (let letterIndex = 0; letterIndex < nameKey.length; letterIndex += 1) {
        const bigram = getBigram(nameKey, letterIndex);
        const nameIndexes = this.nameIndexesByBigram.get(bigram);
        if (!nameIndexes) {
          this.nameIndexesByBigram.set(bigram, [nameIndex]);
        } else if (nameIndexes[nameIndexes.length - 1] !== nameIndex) {
          nameIndexes.push(nameIndex);
        }
      }
    }
  }

  /** Returns the `limit` name keys that are most similar to `letters`, the most similar first. */
  findSimilarNameKeys(letters: string, limit: number): string[] {
    const sharedCounts = new Uint8Array(this.nameKeys.length);
    const hitIndexes: number[] = [];
    const minimumCount = Math.min(MIN_SHARED_BIGRAM_COUNT, letters.length);
    for (const bigram of listDistinctBigrams(letters)) {
      for (const nameIndex of this.nameIndexesByBigram.get(bigram) ?? []) {
        const sharedCount = (sharedCounts[nameIndex] ?? 0) + 1;
        sharedCounts[nameIndex] = sharedCount;
        if (sharedCount === minimumCount) {
          hitIndexes.push(nameIndex);
        }
      }
    }

    // Distances are small integers, so a bucket sort replaces a sort of thousands of hits.
    const buckets: string[][] = [];
    for (const nameIndex of hitIndexes) {
      const nameKey = this.nameKeys[nameIndex] ?? "";
      const sharedCount = sharedCounts[nameIndex] ?? 0;
      const distance =
        (letters.length - sharedCount) * MISSING_BIGRAM_WEIGHT + nameKey.length - sharedCount;
      (buckets[distance] ??= []).push(nameKey);
    }
    const similarKeys: string[] = [];
    buckets.forEach((bucket) => similarKeys.push(...bucket.slice(0, limit - similarKeys.length)));
    return similarKeys;
  }
}
