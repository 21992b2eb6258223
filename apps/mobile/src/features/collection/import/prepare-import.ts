import {
  detectFileLayout,
  type FileLayout,
  type ImportRecord,
  type RoleOverrides,
} from "@cardloft/formats/collection";
import type { GameCode } from "@cardloft/rules/cards";
import type { Condition } from "@cardloft/rules/collection";

import type { AppDatabase } from "../../../database/app-database";
import { listImports, type ImportContent } from "../queries/import-queries";
import { forEachChunk, type ImportFile } from "./import-file";
import { detectGame, matchRows } from "./match-rows";
import { getRowOutcome, type RowRemark } from "./row-outcome";

/** Quantities over every readable row of the file, matched or not. */
export interface ImportTotals {
  totalQuantity: number;
  matchedQuantity: number;
  foilQuantity: number;
  quantityByCondition: Partial<Record<Condition | "unspecified", number>>;
}

export interface ImportPreview extends ImportContent {
  layout: FileLayout;
  rowCount: number;
  totals: ImportTotals;
  remarks: RowRemark[];
  /** The cells of the rows that are not imported, so that the user can correct them. */
  skippedRows: string[][];
  /** When a file with the same content was imported, or null. */
  previousImportAt: number | null;
}

interface PrepareOptions {
  activeGame: GameCode;
  now: number;
  roleOverrides?: RoleOverrides;
  /** Receives a fraction from 0 to 1 after each chunk. */
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

function addToTotals(totals: ImportTotals, record: ImportRecord, isMatched: boolean): void {
  const { quantity, finish } = record;
  const condition = record.condition ?? "unspecified";
  totals.totalQuantity += quantity;
  totals.matchedQuantity += isMatched ? quantity : 0;
  totals.foilQuantity += finish === null || finish === "regular" ? 0 : quantity;
  totals.quantityByCondition[condition] = (totals.quantityByCondition[condition] ?? 0) + quantity;
}

/** Reads and matches every row of `file` without changing the collection. */
export async function prepareImport(
  database: AppDatabase,
  file: ImportFile,
  options: PrepareOptions,
): Promise<ImportPreview> {
  const { activeGame, now } = options;
  const layout = detectFileLayout(file.table, options.roleOverrides);
  const previousImport = (await listImports(database)).find(
    ({ contentHash }) => contentHash === file.contentHash,
  );
  const sets = await database.selectFrom("cardSets").select(["id", "name"]).execute();
  const setNameById = new Map(sets.map((set) => [set.id, set.name]));
  const preview: ImportPreview = {
    game: activeGame,
    fileName: file.name,
    contentHash: file.contentHash,
    entries: [],
    layout,
    rowCount: 0,
    totals: { totalQuantity: 0, matchedQuantity: 0, foilQuantity: 0, quantityByCondition: {} },
    remarks: [],
    skippedRows: [],
    previousImportAt: previousImport?.importedAt ?? null,
  };

  await forEachChunk(file.table.rows, async (rows) => {
    if (options.signal?.aborted) {
      throw new Error(`prepareImport was aborted after ${preview.rowCount} rows`);
    }
    if (preview.rowCount === 0) {
      preview.game = await detectGame(database, rows, { layout, activeGame });
    }
    for (const row of await matchRows(database, rows, { layout, defaultGame: preview.game })) {
      const { entries, remarks } = getRowOutcome(row, { layout, setNameById, now });
      row.records.forEach((record) => addToTotals(preview.totals, record, entries.length > 0));
      preview.entries.push(...entries);
      preview.remarks.push(...remarks);
      if (entries.length === 0) {
        preview.skippedRows.push(row.source.cells);
      }
    }
    preview.rowCount += rows.length;
    options.onProgress?.(preview.rowCount / file.rowCount);
  });
  return preview;
}
