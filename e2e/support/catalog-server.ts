import { execFileSync } from "node:child_process";
import path from "node:path";

import { DEV_APP_DIRECTORY } from "../../scripts/paths";
import { startDevServer, type DevServer } from "../../scripts/server-process";

const SAMPLE_SOURCES_DIRECTORY = path.join(DEV_APP_DIRECTORY, "build/sample-sources");

/** Builds a catalog with prices of 2027-02-01 in `catalogDirectory`, and serves it as an update. */
export function startServerWithCatalogUpdate(catalogDirectory: string): Promise<DevServer> {
  const options = ["--output-directory", catalogDirectory, "--price-date", "2027-02-01"];
  execFileSync("npm", ["run", "build:catalog", "--", SAMPLE_SOURCES_DIRECTORY, ...options]);
  return startDevServer({ catalogDirectory });
}
