export interface CatalogStorage {
  /** Installs the bundled catalog when it is missing, and returns the path for SQLite's ATTACH. */
  prepareCatalogFile(): Promise<string>;
}
