import { readCsv, type CsvRow } from "../csv";
import { DecklistError, type Decklist, type DecklistLine, type DecklistZone } from "./decklist";
import { parseCategoryZone, parseFormatLabel, parseQuantity } from "./labels";
import { toScryfallSetCode } from "./set-codes";

/** Column keys as `readCsv` reports them. An earlier key wins when a file has several. */
const COLUMN_KEYS_BY_FIELD = {
  quantity: ["quantity", "count", "qty", "amount", "copies", "quantityx"],
  name: ["name", "cardname", "card"],
  setCode: ["setcode", "editioncode", "expansioncode", "setid", "set", "edition"],
  collectorNo: ["collectornumber", "collector#", "cardnumber", "setnumber"],
  id: ["scryfallid"],
  finish: ["finish", "foil"],
  zone: ["zone", "board", "section", "category", "categories"],
  isSideboard: ["sideboard", "sideboarded", "issideboard"],
  isCommander: ["commander", "iscommander"],
  isMaybeboard: ["maybeboard"],
  deckName: ["deckname"],
  format: ["format"],
};
type Field = keyof typeof COLUMN_KEYS_BY_FIELD;
type GetCell = (field: Field) => string;

const TRUE_PATTERN = /^(true|yes|y|1|x)$/i;

function findColumnIndex(columnKeys: string[], field: Field): number {
  const key = COLUMN_KEYS_BY_FIELD[field].find((candidate) => columnKeys.includes(candidate));
  return key === undefined ? -1 : columnKeys.indexOf(key);
}

function isHeader(columnKeys: string[]): boolean {
  const hasField = (field: Field) => findColumnIndex(columnKeys, field) !== -1;
  return hasField("name") && (["quantity", "setCode", "id", "zone"] as const).some(hasField);
}

function readZone(getCell: GetCell): DecklistZone {
  const flaggedZone = (
    [
      ["isMaybeboard", "excluded"],
      ["isCommander", "commander"],
      ["isSideboard", "side"],
    ] as const
  ).find(([field]) => TRUE_PATTERN.test(getCell(field)))?.[1];
  return flaggedZone ?? parseCategoryZone(getCell("zone")) ?? "main";
}

function readFinish(cell: string): DecklistLine["finish"] {
  if (/etched/i.test(cell)) {
    return "etched";
  }
  return /^foil$/i.test(cell) || TRUE_PATTERN.test(cell) ? "foil" : "nonfoil";
}

function readRow({ lineNumber, hasQuoteError }: CsvRow, getCell: GetCell): DecklistLine {
  if (hasQuoteError) {
    throw new DecklistError("unclosedQuote", `Unbalanced quote on line ${lineNumber}`, lineNumber);
  }
  return {
    lineNumber,
    text: `${getCell("quantity")} ${getCell("name") || getCell("id")}`.trim(),
    quantity: parseQuantity(getCell("quantity")),
    zone: readZone(getCell),
    finish: readFinish(getCell("finish")),
    reference: {
      name: getCell("name"),
      setCode: toScryfallSetCode(getCell("setCode")),
      collectorNo: getCell("collectorNo"),
      id: getCell("id"),
    },
  };
}

/** Parses delimited text by its column names. Returns null when `text` has no such header. */
export function parseCsvDecklist(text: string): Decklist | null {
  const table = readCsv(text, isHeader);
  if (table === null) {
    return null;
  }
  const createCellReader =
    (row: CsvRow | undefined): GetCell =>
    (field) =>
      row?.cells[findColumnIndex(table.columnKeys, field)]?.trim() ?? "";
  const rows = [...table.rows];
  const getFirstRowCell = createCellReader(rows[0]);
  return {
    name: getFirstRowCell("deckName") || null,
    format: parseFormatLabel(getFirstRowCell("format")),
    lines: rows.map((row) => readRow(row, createCellReader(row))),
  };
}
