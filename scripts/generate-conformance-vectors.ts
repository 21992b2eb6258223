import { writeFileSync } from "node:fs";
import path from "node:path";

import { buildConformanceVectors } from "@cardloft/rules/conformance";

import { ROOT_DIRECTORY } from "./paths";

writeFileSync(
  path.join(ROOT_DIRECTORY, "server/internal/draft/rules/fixtures/conformance.json"),
  `${JSON.stringify(buildConformanceVectors())}\n`,
);
