import { execFileSync } from "node:child_process";

import { E2E_SERVER_PORT } from "../e2e/support/ports";
import { prepareDevCatalog } from "./dev-catalog";
import { DEV_APP_DIRECTORY, PREVIEW_DIRECTORY } from "./paths";
import { runScript } from "./run-script";

/** Exports the dev entry as the production web build that the Playwright tests drive. */
runScript(async () => {
  await prepareDevCatalog(process.argv[2]);
  execFileSync("npx", ["expo", "export", "--platform", "web", "--output-dir", PREVIEW_DIRECTORY], {
    cwd: DEV_APP_DIRECTORY,
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_PUBLIC_DEV_SERVER_PORT: `${E2E_SERVER_PORT}` },
    stdio: "inherit",
  });
});
