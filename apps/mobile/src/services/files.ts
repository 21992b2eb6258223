export interface TextFile {
  name: string;
  mimeType: "text/plain" | "text/csv" | "application/xml";
  text: string;
}

export interface PickedFile {
  name: string;
  byteCount: number;
  /** Decodes the file as UTF-8. Check `byteCount` against the size limit first. */
  readText(): Promise<string>;
}

export interface Files {
  /** Opens the system share sheet with `file`. */
  shareTextFile(file: TextFile): Promise<void>;
  /** Opens the system file picker. Resolves to null when the user cancels. */
  pickTextFile(): Promise<PickedFile | null>;
}
