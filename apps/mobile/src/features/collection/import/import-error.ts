export const MAX_IMPORT_BYTE_COUNT = 50 * 1024 * 1024;
export const MAX_IMPORT_ROW_COUNT = 250_000;

export type ImportErrorCode = "tooLarge" | "tooManyRows" | "notText" | "noHeader" | "noRows";

/** The file as a whole cannot be imported. */
export class ImportError extends Error {
  constructor(
    readonly code: ImportErrorCode,
    message: string,
  ) {
    super(message);
    this.name = "ImportError";
  }
}
