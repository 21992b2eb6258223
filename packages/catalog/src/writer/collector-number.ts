const NUMBER_WIDTH = 8;

/** Returns a string that sorts collector numbers in binder order: 2, 10, 10a, A-3, A-20. */
export function getCollectorSortKey(collectorNo: string): string {
  return collectorNo.toLowerCase().replace(/\d+/g, (digits) => digits.padStart(NUMBER_WIDTH, "0"));
}
