import { execFileSync } from "node:child_process";
import { createHash } from "node:crypto";
import fs from "node:fs";
import path from "node:path";

import type { Kysely } from "kysely";

import { DATABASE_FILE_NAME } from "../builder";
import { openCatalogFile } from "../node-sqlite";
import type { CatalogTables } from "../schema";

/** `sets` is built from the `catalog` directory; `full` has every Magic printing and the ratings. */
export type RealCatalogName = "sets" | "full";

const PACKAGES_DIRECTORY = path.resolve(__dirname, "../../..");
const BUILDER_DIRECTORIES = [
  ...["builder", "schema", "writer"].map((name) => `catalog/src/${name}`),
  ...["booster", "bots", "cards", "deck", "games", "text"].map((name) => `rules/src/${name}`),
];
const CACHE_DIRECTORY = path.resolve(PACKAGES_DIRECTORY, "../build/test-catalogs");
const LOCK_POLL_INTERVAL_MS = 250;
/** A lock older than this belongs to a process that was killed during its build. */
const LOCK_TIMEOUT_MS = 180_000;

/** Joins `segments` to the directory in `CARD_DATA_DIRECTORY`. */
export function getCardDataPath(...segments: string[]): string {
  const directory = process.env.CARD_DATA_DIRECTORY;
  if (!directory) {
    throw new Error("CARD_DATA_DIRECTORY is not set; see docs/testing.md");
  }
  return path.resolve(directory, ...segments);
}

function listFiles(directory: string): string[] {
  return fs
    .readdirSync(directory, { recursive: true, encoding: "utf8" })
    .map((relativePath) => path.join(directory, relativePath))
    .filter((filePath) => fs.statSync(filePath).isFile() && !filePath.endsWith(".test.ts"))
    .sort();
}

/** Changes whenever a data file or the code that derives the catalog from it does. */
function getCacheKey(): string {
  const directories = [
    ...BUILDER_DIRECTORIES.map((directory) => path.join(PACKAGES_DIRECTORY, directory)),
    getCardDataPath("catalog"),
    getCardDataPath("bulk"),
  ];
  const hash = createHash("sha256");
  for (const filePath of directories.flatMap(listFiles)) {
    hash.update(`${filePath} ${fs.statSync(filePath).mtimeMs}`);
  }
  return hash.digest("hex");
}

/** Runs the builder in a child process, which is several times faster than Jest's sandbox. */
function runBuilder(outputDirectory: string, sources: string[]): void {
  const cliPath = path.resolve(__dirname, "../builder/cli.ts");
  const cliArguments = ["--output-directory", outputDirectory, ...sources];
  execFileSync(process.execPath, ["--import", "tsx", cliPath, ...cliArguments], { stdio: "pipe" });
}

function buildRealCatalog(name: RealCatalogName, outputDirectory: string): void {
  if (name === "sets") {
    runBuilder(outputDirectory, [getCardDataPath("catalog")]);
    return;
  }
  const archivePath = getCardDataPath("bulk", "default-cards-2026-07-21.jsonl.xz");
  const bulkPath = path.join(outputDirectory, path.basename(archivePath, ".xz"));
  const bulkDescriptor = fs.openSync(bulkPath, "w");
  try {
    execFileSync("xz", ["-dc", archivePath], { stdio: ["ignore", bulkDescriptor, "inherit"] });
    runBuilder(outputDirectory, [
      bulkPath,
      getCardDataPath("catalog", "mtg", "scryfall-sets.json.gz"),
      getCardDataPath("catalog", "mtg", "ratings.csv"),
    ]);
  } finally {
    fs.closeSync(bulkDescriptor);
    fs.rmSync(bulkPath);
  }
}

/** Runs `operation` while no other process holds the lock at `lockPath`. */
async function runWithLock(lockPath: string, operation: () => void): Promise<void> {
  // A recursive `mkdirSync` returns undefined when the directory already exists.
  while (fs.mkdirSync(lockPath, { recursive: true }) === undefined) {
    const lockedAt = fs.statSync(lockPath, { throwIfNoEntry: false })?.mtimeMs ?? Infinity;
    if (Date.now() - lockedAt > LOCK_TIMEOUT_MS) {
      fs.rmSync(lockPath, { recursive: true, force: true });
    }
    await new Promise((resolve) => setTimeout(resolve, LOCK_POLL_INTERVAL_MS));
  }
  try {
    operation();
  } finally {
    fs.rmSync(lockPath, { recursive: true, force: true });
  }
}

/** Returns the path of a `catalog.db` of real cards, built once and shared by all test files. */
export async function getRealCatalogFile(name: RealCatalogName): Promise<string> {
  const outputDirectory = path.join(CACHE_DIRECTORY, name);
  const keyPath = path.join(outputDirectory, "cache-key");
  const cacheKey = getCacheKey();
  fs.mkdirSync(outputDirectory, { recursive: true });
  await runWithLock(`${outputDirectory}.lock`, () => {
    if (!fs.existsSync(keyPath) || fs.readFileSync(keyPath, "utf8") !== cacheKey) {
      buildRealCatalog(name, outputDirectory);
      fs.writeFileSync(keyPath, cacheKey);
    }
  });
  return path.join(outputDirectory, DATABASE_FILE_NAME);
}

/** Opens the catalog of `getRealCatalogFile`. Call `destroy` on the result when done. */
export async function openRealCatalog(name: RealCatalogName): Promise<Kysely<CatalogTables>> {
  return openCatalogFile(await getRealCatalogFile(name));
}
