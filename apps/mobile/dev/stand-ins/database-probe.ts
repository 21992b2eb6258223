import type { SqlConnection } from "@cardloft/catalog/sqlite";

/** Delays or fails each statement that contains `sqlFragment`, for as long as it is set. */
export interface DatabaseFault {
  kind: "delay" | "failure";
  sqlFragment: string;
}

/** Globals through which browser automation reaches the app's database. */
export interface DatabaseProbe {
  databaseConnection?: SqlConnection;
  databaseFault?: DatabaseFault | null;
}

const POLL_INTERVAL_MS = 50;
const probe = globalThis as DatabaseProbe;

function hasFault(kind: DatabaseFault["kind"], sql: string): boolean {
  return probe.databaseFault?.kind === kind && sql.includes(probe.databaseFault.sqlFragment);
}

/** Publishes `connection` for seeding, and returns a wrapper that applies `databaseFault`. */
export function attachDatabaseProbe(connection: SqlConnection): SqlConnection {
  probe.databaseConnection = connection;
  return {
    close: connection.close,
    async executeSql(sql, parameters) {
      while (hasFault("delay", sql)) {
        await new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
      }
      if (hasFault("failure", sql)) {
        throw new Error(`databaseFault rejected the statement: ${sql}`);
      }
      return connection.executeSql(sql, parameters);
    },
  };
}
