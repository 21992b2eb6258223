import type { Page } from "@playwright/test";

import type { DatabaseProbe } from "../../apps/mobile/dev/stand-ins/database-probe";

/** Runs `sql` on the app's database, bypassing its query cache. Reload to see the result. */
export async function executeSql(page: Page, sql: string): Promise<unknown[]> {
  return page.evaluate(
    (statement) => (globalThis as DatabaseProbe).databaseConnection!.executeSql(statement, []),
    sql,
  );
}
