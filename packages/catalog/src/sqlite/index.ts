import {
  CompiledQuery,
  Kysely,
  SqliteAdapter,
  SqliteIntrospector,
  SqliteQueryCompiler,
  type DatabaseConnection,
  type Driver,
  type QueryResult,
} from "kysely";

export type SqlValue = string | number | null;

/** One open SQLite connection: expo-sqlite on a device, node-sqlite3-wasm in Node. */
export interface SqlConnection {
  /** Runs one statement and returns its rows, including those of a RETURNING clause. */
  executeSql(sql: string, parameters: SqlValue[]): Promise<unknown[]>;
  close(): Promise<void>;
}

/** Serialises access to one connection, so that transactions never overlap. */
class SingleConnectionDriver implements Driver, DatabaseConnection {
  private lastLease: Promise<void> = Promise.resolve();
  private releaseCurrentLease = () => {};

  constructor(private readonly connection: SqlConnection) {}

  async init(): Promise<void> {}

  async acquireConnection(): Promise<DatabaseConnection> {
    const previousLease = this.lastLease;
    let releaseLease = () => {};
    this.lastLease = new Promise((resolve) => {
      releaseLease = resolve;
    });
    await previousLease;
    this.releaseCurrentLease = releaseLease;
    return this;
  }

  async releaseConnection(): Promise<void> {
    this.releaseCurrentLease();
  }

  async executeQuery<Row>({ sql, parameters }: CompiledQuery): Promise<QueryResult<Row>> {
    return { rows: (await this.connection.executeSql(sql, parameters as SqlValue[])) as Row[] };
  }

  streamQuery(): never {
    throw new Error("SingleConnectionDriver does not support streamQuery; page with limit instead");
  }

  async beginTransaction(): Promise<void> {
    await this.executeQuery(CompiledQuery.raw("begin"));
  }

  async commitTransaction(): Promise<void> {
    await this.executeQuery(CompiledQuery.raw("commit"));
  }

  async rollbackTransaction(): Promise<void> {
    await this.executeQuery(CompiledQuery.raw("rollback"));
  }

  async destroy(): Promise<void> {
    await this.acquireConnection();
    await this.connection.close();
    await this.releaseConnection();
  }
}

/** Makes Kysely's `Migrator` apply migrations in one transaction, which SQLite supports. */
class TransactionalSqliteAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl(): boolean {
    return true;
  }
}

/**
 * Creates a Kysely instance over `connection`. Affected row counts are not reported; use
 * `returning`. Inside `transaction().execute`, query only through the transaction object: a query
 * on the outer instance waits for the transaction to end and therefore deadlocks.
 */
export function createQueryBuilder<Tables>(connection: SqlConnection): Kysely<Tables> {
  return new Kysely<Tables>({
    dialect: {
      createDriver: () => new SingleConnectionDriver(connection),
      createAdapter: () => new TransactionalSqliteAdapter(),
      createQueryCompiler: () => new SqliteQueryCompiler(),
      createIntrospector: (database) => new SqliteIntrospector(database),
    },
  });
}
