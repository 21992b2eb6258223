/** Marks the start of a name, so that its first letter forms a bigram of its own. */
const START_CODE = 0;

/** Lists the distinct pairs of adjacent letters, each packed into one small integer. */
function listBigrams(letters: string): Set<number> {
  const bigrams = new Set<number>();
  let previousCode = START_CODE;
  for (let index = 0; index < letters.length; index += 1) {
    const code = letters.charCodeAt(index) & 0xff;
    bigrams.add((previousCode << 8) | code);
    previousCode = code;
  }
  return bigrams;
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
      for (const bigram of listBigrams(nameKey)) {
        const nameIndexes = this.nameIndexesByBigram.get(bigram);
        if (nameIndexes) {
          nameIndexes.push(nameIndex);
        } else {
          this.nameIndexesByBigram.set(bigram, [nameIndex]);
        }
      }
    }
  }

  /** Returns the `limit` name keys that are most similar to `letters`, the most similar first. */
  findSimilarNameKeys(letters: string, limit: number): string[] {
    const sharedCounts = new Uint8Array(this.nameKeys.length);
    const hitIndexes: number[] = [];
    const minimumCount = Math.min(MIN_SHARED_BIGRAM_COUNT, letters.length);
    for (const bigram of listBigrams(letters)) {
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
