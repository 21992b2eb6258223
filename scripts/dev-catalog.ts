import { existsSync, readdirSync, readFileSync, rmSync, statSync, writeFileSync } from "node:fs";
import path from "node:path";

import { buildCatalog } from "@cardloft/catalog/builder";

import { writeSampleSources } from "../apps/mobile/dev/sample-sets";
import { DEV_APP_DIRECTORY, DEV_CATALOG_DIRECTORY, ROOT_DIRECTORY } from "./paths";

const FINGERPRINT_FILE = path.join(DEV_CATALOG_DIRECTORY, "inputs.txt");
const SAMPLE_SETS_DIRECTORY = path.join(DEV_APP_DIRECTORY, "sample-sets");
const SAMPLE_SOURCES_DIRECTORY = path.join(DEV_APP_DIRECTORY, "build/sample-sources");
const BUILDER_DIRECTORIES = ["catalog", "rules"].map((name) =>
  path.join(ROOT_DIRECTORY, "packages", name, "src"),
);

/** Lists the size and modification time of every file under `input`. A URL stands for itself. */
function getFingerprint(input: string): string {
  if (!existsSync(input)) {
    return input;
  }
  const stats = statSync(input);
  if (stats.isDirectory()) {
    return readdirSync(input)
      .map((name) => getFingerprint(path.join(input, name)))
      .join("\n");
  }
  return `${input} ${stats.size} ${stats.mtimeMs}`;
}

/**
 * Builds the dev entry's catalog from `source`, or from the sample sets when it is undefined.
 * Does nothing when neither the source nor the builder has changed since the last build.
 */
export async function prepareDevCatalog(source: string | undefined): Promise<void> {
  const fingerprint = [source ?? SAMPLE_SETS_DIRECTORY, ...BUILDER_DIRECTORIES]
    .map(getFingerprint)
    .join("\n");
  if (existsSync(FINGERPRINT_FILE) && readFileSync(FINGERPRINT_FILE, "utf8") === fingerprint) {
    return;
  }
  console.log(`Building the card catalog from ${source ?? "the sample sets"}`);
  if (source === undefined) {
    rmSync(SAMPLE_SOURCES_DIRECTORY, { recursive: true, force: true });
    writeSampleSources(SAMPLE_SOURCES_DIRECTORY);
  }
  await buildCatalog({
    sources: [source ?? SAMPLE_SOURCES_DIRECTORY],
    outputDirectory: DEV_CATALOG_DIRECTORY,
  });
  writeFileSync(FINGERPRINT_FILE, fingerprint);
}
