import { execFileSync } from "node:child_process";
import { existsSync, readdirSync, readFileSync } from "node:fs";
import path from "node:path";

import { APP_DIRECTORY, ROOT_DIRECTORY } from "./paths";
import { runScript } from "./run-script";

const PLATFORMS = ["android", "ios"];
const EXPORT_DIRECTORY = path.join(ROOT_DIRECTORY, "build/release");
const RELEASE_CATALOG_FILE = path.join(APP_DIRECTORY, "assets/catalog/catalog.db");
const RELEASE_ENTRY_SOURCE = "/apps/mobile/index.ts";
const DEV_SOURCE_PATTERN = /^\/apps\/mobile\/(dev|test)\//;

function exportBundles(): void {
  const platformOptions = PLATFORMS.flatMap((platform) => ["--platform", platform]);
  // Expo ships the Hermes compiler for x64 only on Linux.
  const canCompileBytecode = process.platform !== "linux" || process.arch === "x64";
  const outputOptions = ["--source-maps", "--output-dir", EXPORT_DIRECTORY];
  execFileSync(
    "npx",
    [
      "expo",
      "export",
      ...platformOptions,
      ...outputOptions,
      ...(canCompileBytecode ? [] : ["--no-bytecode"]),
    ],
    { cwd: APP_DIRECTORY, env: { ...process.env, EXPO_OFFLINE: "1" }, stdio: "inherit" },
  );
}

/** Returns the path of every module in the bundle of `platform`, from its source map. */
function readBundleSources(platform: string): string[] {
  const directory = path.join(EXPORT_DIRECTORY, "_expo/static/js", platform);
  return readdirSync(directory)
    .filter((fileName) => fileName.endsWith(".map"))
    .map((fileName) => readFileSync(path.join(directory, fileName), "utf8"))
    .flatMap((sourceMap) => (JSON.parse(sourceMap) as { sources: string[] }).sources);
}

/** Exports the release bundles and fails when one contains a development module. */
runScript(async () => {
  if (!existsSync(RELEASE_CATALOG_FILE)) {
    throw new Error(`${RELEASE_CATALOG_FILE} is missing; create it with npm run build:catalog`);
  }
  exportBundles();
  for (const platform of PLATFORMS) {
    const sources = readBundleSources(platform);
    if (!sources.includes(RELEASE_ENTRY_SOURCE)) {
      throw new Error(`The ${platform} source map does not list ${RELEASE_ENTRY_SOURCE}`);
    }
    const devSources = sources.filter((source) => DEV_SOURCE_PATTERN.test(source));
    if (devSources.length > 0) {
      throw new Error(`The ${platform} bundle contains ${devSources.join(", ")}`);
    }
    console.log(`${platform}: ${sources.length} modules, none from dev/`);
  }
});
