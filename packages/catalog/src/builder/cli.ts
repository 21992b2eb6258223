import path from "node:path";
import { parseArgs } from "node:util";

import { buildCatalog } from "./build-catalog";
import { formatBuildReport } from "./build-report";
import { describeError } from "./read-source";
import { isUrl } from "./sources/source";

/** The directory of the release entry's catalog asset. */
const DEFAULT_OUTPUT_DIRECTORY = path.resolve(__dirname, "../../../../apps/mobile/assets/catalog");

const USAGE = `Usage: npm run build:catalog -- [--output-directory DIRECTORY] [--price-date YYYY-MM-DD] SOURCE...

A SOURCE is a file, directory or URL; see docs/card-data.md.
The default output directory is ${DEFAULT_OUTPUT_DIRECTORY}.`;

/** npm runs a script in the repository root, and passes the caller's directory as INIT_CWD. */
function resolveLocation(location: string): string {
  return isUrl(location) ? location : path.resolve(process.env.INIT_CWD ?? "", location);
}

async function main(): Promise<void> {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      "output-directory": { type: "string", default: DEFAULT_OUTPUT_DIRECTORY },
      "price-date": { type: "string" },
      help: { type: "boolean", short: "h" },
    },
  });
  if (values.help) {
    console.log(USAGE);
    return;
  }
  if (positionals.length === 0) {
    throw new Error(`No SOURCE given.\n${USAGE}`);
  }
  const report = await buildCatalog({
    sources: positionals.map(resolveLocation),
    outputDirectory: resolveLocation(values["output-directory"]),
    priceDate: values["price-date"],
    onProgress: (message) => console.error(message),
  });
  console.log(formatBuildReport(report));
}

main().catch((error: unknown) => {
  console.error(describeError(error));
  process.exitCode = 1;
});
