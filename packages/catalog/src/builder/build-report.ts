const MAX_LISTED_BAD_ROW_COUNT = 50;
const MAX_LISTED_NAME_COUNT = 10;

export interface SourceReport {
  location: string;
  /** False for a file in a source directory that is not card data, and was skipped. */
  isRecognized: boolean;
  rowCount: number;
  /** Digital-only cards and art cards. */
  leftOutRowCount: number;
  badRowCount: number;
  /** `line N: reason` for the first bad rows. */
  badRowMessages: string[];
}

export interface BuildReport {
  sources: SourceReport[];
  printingCount: number;
  setCount: number;
  draftableSetCount: number;
  ratingCount: number;
  /** Ratings for a set or card name that the catalog lacks. */
  unusedRatingCount: number;
  /** Of those, the names that are unknown although their set is in the catalog. */
  unknownRatingNames: string[];
  priceDate: string | null;
}

export function createSourceReport(location: string): SourceReport {
  return {
    location,
    isRecognized: false,
    rowCount: 0,
    leftOutRowCount: 0,
    badRowCount: 0,
    badRowMessages: [],
  };
}

export function recordBadRow(report: SourceReport, lineNumber: number, reason: string): void {
  report.badRowCount += 1;
  if (report.badRowMessages.length < MAX_LISTED_BAD_ROW_COUNT) {
    report.badRowMessages.push(`line ${lineNumber}: ${reason}`);
  }
}

function formatSourceReport(source: SourceReport): string[] {
  if (!source.isRecognized) {
    return [`${source.location}: skipped, not card data`];
  }
  const unlistedCount = source.badRowCount - source.badRowMessages.length;
  return [
    `${source.location}: ${source.rowCount} rows, ${source.badRowCount} bad, ` +
      `${source.leftOutRowCount} left out as digital-only or art cards`,
    ...source.badRowMessages.map((message) => `  ${message}`),
    ...(unlistedCount > 0 ? [`  and ${unlistedCount} more bad rows`] : []),
  ];
}

function formatUnknownNames(names: string[]): string[] {
  const listedNames = names.slice(0, MAX_LISTED_NAME_COUNT).join("; ");
  return names.length === 0
    ? []
    : [`${names.length} ratings name no card, such as: ${listedNames}`];
}

export function formatBuildReport(report: BuildReport): string {
  return [
    ...report.sources.flatMap(formatSourceReport),
    ...formatUnknownNames(report.unknownRatingNames),
    `Built ${report.printingCount} printings in ${report.setCount} sets ` +
      `(${report.draftableSetCount} draftable), with ${report.ratingCount} ratings ` +
      `(${report.unusedRatingCount} more name no card or set of this catalog). ` +
      `Price date: ${report.priceDate ?? "none"}.`,
  ].join("\n");
}
