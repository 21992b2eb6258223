import type { AppDatabase } from "../../../database/app-database";

/** Runs `operation` in the caller's transaction, or else in a new one. */
export function runInTransaction<Result>(
  database: AppDatabase,
  operation: (transaction: AppDatabase) => Promise<Result>,
): Promise<Result> {
  return database.isTransaction ? operation(database) : database.transaction().execute(operation);
}

/** Holds the connection during `operation`, so that no other statement runs between its own. */
export function runExclusively<Result>(
  database: AppDatabase,
  operation: (connection: AppDatabase) => Promise<Result>,
): Promise<Result> {
  return database.isTransaction ? operation(database) : database.connection().execute(operation);
}
