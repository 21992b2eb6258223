import { createHash } from "node:crypto";
import { chmod, mkdir, mkdtemp, rename, rm } from "node:fs/promises";
import path from "node:path";

import { openNodeConnection } from "../node-sqlite";
import { CATALOG_SCHEMA_VERSION } from "../schema";
import { writeCatalog, type CatalogContent, type CatalogVersion } from "../writer";
import { writeServerExport } from "./server-export";

export const DATABASE_FILE_NAME = "catalog.db";
export const SERVER_EXPORT_FILE_NAME = "catalog.jsonl.gz";
const CONTENT_VERSION_LENGTH = 16;

function hashContent({ sets, cards, ratings }: CatalogContent): string {
  const hash = createHash("sha256").update(String(CATALOG_SCHEMA_VERSION));
  for (const item of [...sets, ...cards, ...ratings]) {
    hash.update(JSON.stringify(item));
  }
  return hash.digest("hex").slice(0, CONTENT_VERSION_LENGTH);
}

async function writeDatabase(filePath: string, content: CatalogContent, version: CatalogVersion) {
  const connection = openNodeConnection();
  try {
    await writeCatalog(connection, content, version);
    // The copy has full pages, which makes the file smaller than the database that was filled.
    await connection.executeSql("vacuum into ?", [filePath]);
    // node-sqlite3-wasm creates files that only their owner can read.
    await chmod(filePath, 0o644);
  } finally {
    await connection.close();
  }
}

/** Writes both files in a staging directory first, so that a failure keeps the previous output. */
export async function writeOutput(outputDirectory: string, content: CatalogContent): Promise<void> {
  const version = { contentVersion: hashContent(content), builtAt: Date.now() };
  await mkdir(outputDirectory, { recursive: true });
  const stagingDirectory = await mkdtemp(path.join(outputDirectory, ".staging-"));
  try {
    await writeDatabase(path.join(stagingDirectory, DATABASE_FILE_NAME), content, version);
    await writeServerExport(path.join(stagingDirectory, SERVER_EXPORT_FILE_NAME), content, version);
    for (const fileName of [DATABASE_FILE_NAME, SERVER_EXPORT_FILE_NAME]) {
      await rename(path.join(stagingDirectory, fileName), path.join(outputDirectory, fileName));
    }
  } finally {
    await rm(stagingDirectory, { recursive: true });
  }
}
