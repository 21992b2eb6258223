import Papa from "papaparse";

import { FORMULA_PATTERN } from "./formula-escape";

export type CsvCell = string | number | null;

/**
 * Writes comma-separated rows, each ending in CRLF, so that the output of several calls can be
 * concatenated. Text that a spreadsheet would evaluate gets an apostrophe, which `readCsv` removes.
 */
export function writeCsv(rows: CsvCell[][]): string {
  return rows.length === 0 ? "" : `${Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN })}\r\n`;
}
