import { CONDITION_LABELS, LANGUAGE_LABELS, type EntryContent } from "@cardloft/rules/collection";

import { writeCsv, type CsvCell } from "../csv";

/** An entry with its catalog data, which is empty or null when the catalog lacks the card. */
export interface ExportedEntry extends EntryContent {
  setCode: string;
  setName: string;
  collectorNo: string;
  priceCents: number | null;
}

const CELL_BY_HEADER: Record<string, (entry: ExportedEntry) => CsvCell> = {
  Quantity: (entry) => entry.quantity,
  Name: (entry) => entry.cardName,
  "Set code": (entry) => entry.setCode.toUpperCase(),
  "Set name": (entry) => entry.setName,
  "Collector number": (entry) => entry.collectorNo,
  Finish: (entry) => entry.variant,
  Condition: (entry) => CONDITION_LABELS[entry.condition],
  Language: (entry) => LANGUAGE_LABELS[entry.language],
  Binder: (entry) => entry.binder,
  Proxy: (entry) => String(entry.isProxy),
  Virtual: (entry) => String(entry.isVirtual),
  Notes: (entry) => entry.notes,
  "Date added": (entry) => new Date(entry.addedAt).toISOString(),
  "Market price EUR": (entry) =>
    entry.priceCents === null ? null : (entry.priceCents / 100).toFixed(2),
  Game: (entry) => entry.game,
  "Card ID": (entry) => entry.cardId,
};

/** Starts with a byte order mark, without which Excel misreads accented names. */
export const COLLECTION_CSV_HEADER = `\uFEFF${writeCsv([Object.keys(CELL_BY_HEADER)])}`;

/** Writes rows to follow `COLLECTION_CSV_HEADER`. The output of several calls can be joined. */
export function writeCollectionCsvRows(entries: ExportedEntry[]): string {
  const cellGetters = Object.values(CELL_BY_HEADER);
  return writeCsv(entries.map((entry) => cellGetters.map((getCell) => getCell(entry))));
}
