/**
 * Matches a cell that a spreadsheet would evaluate. It also matches such a cell after apostrophes,
 * so that adding one apostrophe on export and removing one on import is reversible.
 */
export const FORMULA_PATTERN = /^'*(?:[\t\r]|\s*[=+\-@])/;

export function unescapeFormula(cell: string): string {
  return cell.startsWith("'") && FORMULA_PATTERN.test(cell) ? cell.slice(1) : cell;
}
