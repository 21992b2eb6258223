import { readCardList, readCollectionCsv } from "@cardloft/formats/collection";
import type { CsvRow, CsvTable } from "@cardloft/formats/csv";
import { hashText } from "@cardloft/rules/random";

import type { PickedFile } from "../../../services/files";
import { ImportError, MAX_IMPORT_BYTE_COUNT, MAX_IMPORT_ROW_COUNT } from "./import-error";

const READ_CHUNK_SIZE = 1_000;

export interface ImportFile {
  name: string;
  table: Pick<CsvTable, "columnNames" | "columnKeys" | "rows">;
  rowCount: number;
  /** Depends on the cells alone, so a copy with another name or delimiter has the same hash. */
  contentHash: string;
  /** The text has U+FFFD, which stands for bytes that are not UTF-8. */
  hasReplacementCharacters: boolean;
}

/** Calls `handleChunk` with consecutive rows, and yields to the event loop between the calls. */
export async function forEachChunk(
  rows: Iterable<CsvRow>,
  handleChunk: (chunk: CsvRow[]) => void | Promise<void>,
): Promise<void> {
  let chunk: CsvRow[] = [];
  for (const row of rows) {
    if (chunk.push(row) === READ_CHUNK_SIZE) {
      await handleChunk(chunk);
      await new Promise((resolve) => setTimeout(resolve, 0));
      chunk = [];
    }
  }
  if (chunk.length > 0) {
    await handleChunk(chunk);
  }
}

/** Reads `file` and checks it against the limits. Throws `ImportError` when it is refused. */
export async function openImportFile(file: PickedFile): Promise<ImportFile> {
  if (file.byteCount > MAX_IMPORT_BYTE_COUNT) {
    throw new ImportError(
      "tooLarge",
      `byteCount ${file.byteCount} exceeds ${MAX_IMPORT_BYTE_COUNT}`,
    );
  }
  const text = await file.readText();
  if (text.includes("\0")) {
    throw new ImportError("notText", "The file contains NUL characters, so it is not UTF-8 text");
  }
  const table = readCollectionCsv(text) ?? readCardList(text);
  if (!table) {
    throw new ImportError("noHeader", "No row has a header name that identifies a card");
  }
  let rowCount = 0;
  let hash = 0;
  await forEachChunk(table.rows, (rows) => {
    rowCount += rows.length;
    if (rowCount > MAX_IMPORT_ROW_COUNT) {
      throw new ImportError("tooManyRows", `rowCount exceeds ${MAX_IMPORT_ROW_COUNT}`);
    }
    hash = hashText(hash + rows.map((row) => row.cells.join()).join("\n"));
  });
  if (rowCount === 0) {
    throw new ImportError("noRows", "The file has no row below its header");
  }
  return {
    name: file.name,
    table,
    rowCount,
    contentHash: `${rowCount}:${hash}`,
    hasReplacementCharacters: text.includes("\uFFFD"),
  };
}
