import { sql, type Migration } from "kysely";

export const unlocksMigration: Migration = {
  async up(database) {
    await sql`create table unlocks (
      id text primary key not null,
      userId text,
      feature text not null,
      until integer not null,
      updatedAt integer not null,
      deleted integer not null
    )`.execute(database);
  },
};
