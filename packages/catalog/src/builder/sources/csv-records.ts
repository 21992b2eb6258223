import { readCsv, type CsvTable } from "@cardloft/formats/csv";

import { iterateLines } from "./lines";

const BATCH_LINE_COUNT = 5_000;

export interface CsvRecord {
  lineNumber: number;
  /** Returns the trimmed cells by column key. Throws for a row that does not fit the header. */
  parseValue(): Record<string, string>;
}

function* toRecords(
  table: CsvTable,
  columnKeys: string[],
  lineOffset: number,
): Generator<CsvRecord> {
  const columns = columnKeys.map((key) => [key, table.columnKeys.indexOf(key)] as const);
  for (const { lineNumber, cells, hasQuoteError } of table.rows) {
    const parseValue = () => {
      if (hasQuoteError || cells.slice(table.columnKeys.length).some((cell) => cell.trim())) {
        throw new Error(`Row has a misplaced quote or more than ${table.columnKeys.length} cells`);
      }
      return Object.fromEntries(columns.map(([key, index]) => [key, cells[index]?.trim() ?? ""]));
    };
    yield { lineNumber: lineNumber + lineOffset, parseValue };
  }
}

/**
 * Streams the `columnKeys` cells of a file with one row per line, whose header `isHeader` accepts.
 * Each batch of lines is parsed below a copy of the header, so the file is never in memory whole.
 */
export async function* readCsvRecords(
  textChunks: AsyncIterable<string>,
  isHeader: (columnKeys: string[]) => boolean,
  columnKeys: string[],
): AsyncGenerator<CsvRecord> {
  let lines: string[] = [];
  let lineOffset = 0;
  const parseLines = () => {
    const table = readCsv(lines.join(""), isHeader);
    if (table === null) {
      throw new Error("Header row not found");
    }
    return table;
  };

  for await (const line of iterateLines(textChunks)) {
    if (lines.length === BATCH_LINE_COUNT) {
      const table = parseLines();
      yield* toRecords(table, columnKeys, lineOffset);
      lines = lines.slice(0, table.headerLineNumber);
      lineOffset += BATCH_LINE_COUNT - lines.length;
    }
    lines.push(line);
  }

  const table = parseLines();
  const lastRow = [...table.rows].at(-1);
  const isLastRowShort = lastRow !== undefined && lastRow.cells.length < table.columnKeys.length;
  if (isLastRowShort && !/[\r\n]$/.test(lines.at(-1) ?? "")) {
    throw new Error(`Truncated on line ${lastRow.lineNumber + lineOffset}`);
  }
  yield* toRecords(table, columnKeys, lineOffset);
}
