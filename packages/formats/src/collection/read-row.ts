import type { GameCode } from "@cardloft/rules/cards";
import {
  DEFAULT_ENTRY_ATTRIBUTES,
  MAX_BINDER_LENGTH,
  MAX_ENTRY_QUANTITY,
  MAX_NOTES_LENGTH,
  type Condition,
  type EntryAttributes,
} from "@cardloft/rules/collection";

import type { CsvRow } from "../csv";
import {
  parseBoolean,
  parseCondition,
  parseFinish,
  parseGame,
  parseLanguage,
  parseQuantity,
  type Finish,
} from "./cell-values";
import { parseTimestamp } from "./parse-timestamp";
import type { FileLayout } from "./file-layout";
import { ColumnLookup, RowCells } from "./row-cells";

/** How a row identifies its card. A field that the file lacks is empty. */
export type CardIdentifiers = Record<
  "cardId" | "tcgplayerId" | "cardmarketId" | "setCode" | "setName" | "collectorNo" | "name",
  string
>;

/** The copies that one row describes. A null field is not stated in the file. */
export interface ImportRecord extends Omit<EntryAttributes, "variant" | "condition"> {
  game: GameCode | null;
  quantity: number;
  finish: Finish | null;
  condition: Condition | null;
  addedAt: number | null;
  /** `Header: value` of each cell that was not understood. They are also in `notes`. */
  unreadCells: string[];
}

/** A rejected row has no records. `rejectionMessage` is shown to the user. */
export interface RowResult {
  source: CsvRow;
  identifiers: CardIdentifiers;
  records: ImportRecord[];
  rejectionMessage: string | null;
}

function readIdentifiers(cells: RowCells): CardIdentifiers {
  return {
    cardId: cells.getText("cardId"),
    tcgplayerId: cells.getText("tcgplayerId"),
    cardmarketId: cells.getText("cardmarketId"),
    setCode: cells.getText("setCode") || cells.getText("set"),
    setName: cells.getText("setName") || cells.getText("set"),
    // A data frame writes the number 83 as 83.0.
    collectorNo: cells.getText("collectorNo").replace(/^(\d+)\.0+$/, "$1"),
    name: cells.getText("name"),
  };
}

function readAttributes(cells: RowCells, layout: FileLayout) {
  const finish = cells.parseValue("finish", parseFinish);
  const isReverseHolo = cells.parseValue("reverseHolo", parseBoolean);
  const binderType = cells.getText("binderType").toLowerCase();
  const statesFinish = cells.getIndex("finish") >= 0 || cells.getIndex("foilQuantity") >= 0;
  const attributes = {
    game: cells.parseValue("game", parseGame),
    finish: isReverseHolo ? "reverse" : (finish?.finish ?? (statesFinish ? "regular" : null)),
    condition: cells.parseValue("condition", (cell) => parseCondition(cell, layout.conditionScale)),
    language: cells.parseValue("language", parseLanguage) ?? DEFAULT_ENTRY_ATTRIBUTES.language,
    binder: cells.getText("binder"),
    isProxy: cells.parseValue("proxy", parseBoolean) ?? false,
    // A ManaBox list holds cards that the user need not own.
    isVirtual: cells.parseValue("virtual", parseBoolean) ?? binderType === "list",
    addedAt: cells.parseValue("addedAt", parseTimestamp),
  } as const;
  const noteLines = [
    cells.getRawText("notes"),
    ...cells.describeExtraCells(),
    finish?.hasDetail ? cells.describeCell(cells.getIndex("finish")) : "",
    ["", "binder"].includes(binderType) ? "" : cells.describeCell(cells.getIndex("binderType")),
    ...cells.unreadCells,
  ];
  return {
    ...attributes,
    notes: noteLines.filter(Boolean).join("\n"),
    unreadCells: cells.unreadCells,
  };
}

/** Returns both quantities, or a message. Without a quantity column a row is one copy. */
function readQuantities(cells: RowCells): { quantity: number; foilQuantity: number } | string {
  const hasQuantityColumn = cells.getIndex("quantity") >= 0 || cells.getIndex("foilQuantity") >= 0;
  const texts = [
    hasQuantityColumn ? cells.getText("quantity") : "1",
    cells.getText("foilQuantity"),
  ];
  const [quantity, foilQuantity] = texts.map((text) => parseQuantity(text || "0"));
  if (quantity === undefined || foilQuantity === undefined) {
    return `The quantity “${texts[quantity === undefined ? 0 : 1]}” is not a whole number.`;
  }
  if (Math.max(quantity, foilQuantity) > MAX_ENTRY_QUANTITY) {
    return `The quantity is above ${MAX_ENTRY_QUANTITY}.`;
  }
  return quantity + foilQuantity === 0 ? "The quantity is empty or 0." : { quantity, foilQuantity };
}

function readRow(row: CsvRow, lookup: ColumnLookup): RowResult {
  const { layout } = lookup;
  const cells = new RowCells(row.cells, lookup);
  const identifiers = readIdentifiers(cells);
  const rejectRow = (rejectionMessage: string) => ({
    source: row,
    identifiers,
    records: [],
    rejectionMessage,
  });

  if (row.hasQuoteError) {
    return rejectRow("A quotation mark is not closed, so this row may include the rows after it.");
  }
  if (row.cells.slice(layout.columns.length).some((cell) => cell.trim() !== "")) {
    return rejectRow("The row has more columns than the header. A name may lack its quotes.");
  }
  const quantities = readQuantities(cells);
  if (typeof quantities === "string") {
    return rejectRow(quantities);
  }
  const attributes = readAttributes(cells, layout);
  if (attributes.binder.length > MAX_BINDER_LENGTH) {
    return rejectRow(`The binder name is longer than ${MAX_BINDER_LENGTH} characters.`);
  }
  if (attributes.notes.length > MAX_NOTES_LENGTH) {
    return rejectRow(`The notes are longer than ${MAX_NOTES_LENGTH} characters.`);
  }
  const records: ImportRecord[] = [
    { ...attributes, quantity: quantities.quantity },
    { ...attributes, quantity: quantities.foilQuantity, finish: "foil" },
  ];
  return {
    source: row,
    identifiers,
    records: records.filter((record) => record.quantity > 0),
    rejectionMessage: null,
  };
}

/** Reads data rows. With a foil quantity column, a row can yield a second, foil record. */
export function readRows(rows: Iterable<CsvRow>, layout: FileLayout): RowResult[] {
  const lookup = new ColumnLookup(layout);
  return Array.from(rows, (row) => readRow(row, lookup));
}
