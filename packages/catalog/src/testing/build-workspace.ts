import { mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import os from "node:os";
import path from "node:path";
import { gunzipSync } from "node:zlib";

import { buildCatalog, SERVER_EXPORT_FILE_NAME, type BuildOptions } from "../builder";

/** Temporary source and output directories for one test of the builder. */
export function createBuildWorkspace() {
  const directory = mkdtempSync(path.join(os.tmpdir(), "cardloft-builder-"));
  const sourceDirectory = path.join(directory, "sources");
  const outputDirectory = path.join(directory, "output");
  mkdirSync(sourceDirectory);

  return {
    outputDirectory,
    /** Returns the path of the new source file. */
    writeSource(fileName: string, content: string | Buffer): string {
      const filePath = path.join(sourceDirectory, fileName);
      writeFileSync(filePath, content);
      return filePath;
    },
    /** Builds from every written source unless `options` names others. */
    runBuild: (options: Partial<BuildOptions> = {}) =>
      buildCatalog({ sources: [sourceDirectory], outputDirectory, ...options }),
    /** Returns the lines of the server export that have the given `type`. */
    readExport(type: "catalog" | "set" | "card"): Record<string, unknown>[] {
      const text = gunzipSync(readFileSync(path.join(outputDirectory, SERVER_EXPORT_FILE_NAME)));
      const lines = text.toString().trimEnd().split("\n");
      return lines.map((line) => JSON.parse(line)).filter((line) => line.type === type);
    },
    removeDirectories: () => rmSync(directory, { recursive: true }),
  };
}
