const MAX_LISTED_BAD_ROW_COUNT = 50;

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

export function formatBuildReport(report: BuildReport): string {
  return [
    ...report.sources.flatMap(formatSourceReport),
    `Built ${report.printingCount} printings in ${report.setCount} sets ` +
      `(${report.draftableSetCount} draftable), with ${report.ratingCount} ratings ` +
      `(${report.unusedRatingCount} more name no card or set of this catalog). ` +
      `Price date: ${report.priceDate ?? "none"}.`,
  ].join("\n");
}
