import { readFileSync } from "node:fs";
import path from "node:path";

import { buildConformanceVectors } from "./index";

const VECTOR_FILE = path.join(
  __dirname,
  "../../../../server/internal/draft/rules/fixtures/conformance.json",
);

test("dealing, passing and bot scoring match the vectors that the Go server is tested against", () => {
  expect(buildConformanceVectors()).toEqual(JSON.parse(readFileSync(VECTOR_FILE, "utf8")));
});
