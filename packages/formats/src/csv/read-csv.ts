import Papa from "papaparse";

import { unescapeFormula } from "./formula-escape";

const DELIMITERS = [",", ";", "\t", "|"];
/** The header must be among this many non-empty rows, within the first `WINDOW_LENGTH` characters. */
const MAX_HEADER_ROW_COUNT = 20;
/** Characters parsed at a time. */
const WINDOW_LENGTH = 65_536;

export interface CsvRow {
  /** One-based line of the file on which the row starts. */
  lineNumber: number;
  /** Untrimmed. A row can have fewer or more cells than the header. */
  cells: string[];
  /** A quote is unclosed or misplaced, so `cells` may have absorbed the following lines. */
  hasQuoteError: boolean;
}

export interface CsvTable {
  delimiter: string;
  /** Trimmed header cells. */
  columnNames: string[];
  /** `getColumnKey` of each header cell. */
  columnKeys: string[];
  headerLineNumber: number;
  /** Non-empty rows above the header, such as a title. A `sep=` line is not included. */
  leadingRows: CsvRow[];
  /** Non-empty rows below the header. Parsed during iteration, which can be repeated. */
  rows: Iterable<CsvRow>;
}

/** Reduces a header cell to lower-case letters, digits and `#`: `Set Code` becomes `setcode`. */
export function getColumnKey(columnName: string): string {
  return columnName.toLowerCase().replace(/[^\p{L}\p{N}#]/gu, "");
}

interface ParsedRow extends Omit<CsvRow, "lineNumber"> {
  /** The row's source text, with its line break. */
  source: string;
}

function parseWindow(text: string, delimiter: string, newline: "\n" | "\r"): ParsedRow[] {
  const rows: ParsedRow[] = [];
  let startIndex = 0;
  // Papa Parse strips a leading byte order mark, which would shift `meta.cursor`; a leading line
  // break prevents that, at the cost of one empty row.
  const input = newline + text;
  Papa.parse<string[]>(input, {
    delimiter,
    newline,
    step: ({ data: cells, errors, meta }) => {
      const source = input.slice(startIndex, meta.cursor);
      startIndex = meta.cursor;
      // Rows are split at LF so that line endings can be mixed; an unquoted cell then keeps the CR.
      if (/[^"]\r\n$/.test(source.slice(-3))) {
        cells.push((cells.pop() ?? "").replace(/\r$/, ""));
      }
      rows.push({ cells, source, hasQuoteError: errors.length > 0 });
    },
  });
  return rows.slice(1);
}

function* iterateRows(text: string, delimiter: string): Generator<CsvRow> {
  const newline = text.includes("\n") ? "\n" : "\r";
  let lineNumber = 1;
  let startIndex = 0;
  let windowLength = WINDOW_LENGTH;
  while (startIndex < text.length) {
    const endIndex = startIndex + windowLength;
    const rows = parseWindow(text.slice(startIndex, endIndex), delimiter, newline);
    // The window may end inside its last row, which the next window then parses again.
    const completeRows = endIndex < text.length ? rows.slice(0, -1) : rows;
    windowLength = completeRows.length === 0 ? windowLength * 2 : WINDOW_LENGTH;
    for (const { cells, source, hasQuoteError } of completeRows) {
      if (cells.some((cell) => cell.trim() !== "")) {
        yield { lineNumber, cells: cells.map(unescapeFormula), hasQuoteError };
      }
      lineNumber += source.split(newline).length - 1;
      startIndex += source.length;
    }
  }
}

function findHeader(text: string, delimiter: string, isHeader: (keys: string[]) => boolean) {
  const rows = [...iterateRows(text.slice(0, WINDOW_LENGTH), delimiter)];
  const headerIndex = rows
    .slice(0, MAX_HEADER_ROW_COUNT)
    .findIndex((row) => isHeader(row.cells.map(getColumnKey)));
  const header = rows[headerIndex];
  return header ? [{ delimiter, header, leadingRows: rows.slice(0, headerIndex) }] : [];
}

/**
 * Reads delimited text whose header is the first row that `isHeader` accepts. The delimiter is the
 * one that splits that row into the most columns. Returns null when there is no such row.
 */
export function readCsv(
  fileText: string,
  isHeader: (columnKeys: string[]) => boolean,
): CsvTable | null {
  const text = fileText.replace(/^\uFEFF/, "");
  const [candidate] = DELIMITERS.flatMap((delimiter) => findHeader(text, delimiter, isHeader)).sort(
    (first, second) => second.header.cells.length - first.header.cells.length,
  );
  if (!candidate) {
    return null;
  }
  const { delimiter, header, leadingRows } = candidate;
  return {
    delimiter,
    columnNames: header.cells.map((cell) => cell.trim()),
    columnKeys: header.cells.map(getColumnKey),
    headerLineNumber: header.lineNumber,
    leadingRows: leadingRows.filter((row) => !/^sep=/i.test(row.cells[0] ?? "")),
    rows: {
      *[Symbol.iterator]() {
        for (const row of iterateRows(text, delimiter)) {
          if (row.lineNumber > header.lineNumber) {
            yield row;
          }
        }
      },
    },
  };
}
