export interface CatalogDownloadRequest {
  url: string;
  onProgress: (receivedByteCount: number) => void;
  signal: AbortSignal;
}

/** A temporary file. It has no effect on the next start unless `install` has resolved. */
export interface CatalogDownload {
  /** For SQLite's ATTACH. */
  path: string;
  /** Lowercase hexadecimal. */
  sha256: string;
  /** Atomically makes this file the one that `prepareCatalogFile` returns, and returns its path. */
  install(builtAt: number): Promise<string>;
  discard(): Promise<void>;
}

export interface CatalogStorage {
  /** Installs the bundled catalog when it is missing, and returns the path for SQLite's ATTACH. */
  prepareCatalogFile(): Promise<string>;
  downloadCatalog(request: CatalogDownloadRequest): Promise<CatalogDownload>;
}
