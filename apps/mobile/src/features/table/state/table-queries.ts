import type { TableAction, TableEvent, TableSetup } from "@cardloft/rules/table";
import { sql } from "kysely";

import type { AppDatabase } from "../../../database";

export interface SessionRecord {
  id: string;
  setup: TableSetup;
  firstPlayerPosition: number;
  startedAt: number;
}

export interface StoredSession extends SessionRecord {
  endedAt: number | null;
  events: TableEvent[];
}

/** Returns the running or last ended session, or null before the first game. */
export async function findLastSession(database: AppDatabase): Promise<StoredSession | null> {
  const sessionRow = await database.selectFrom("tableSessions").selectAll().executeTakeFirst();
  if (!sessionRow) {
    return null;
  }
  const eventRows = await database
    .selectFrom("tableEvents")
    .select(["action", "occurredAt"])
    .where("sessionId", "=", sessionRow.id)
    .orderBy("eventIndex")
    .execute();
  return {
    ...sessionRow,
    setup: JSON.parse(sessionRow.setup) as TableSetup,
    events: eventRows.map(({ action, occurredAt }) => ({
      action: JSON.parse(action) as TableAction,
      occurredAt,
    })),
  };
}

/** Stores `record` as the only session, without events. */
export async function replaceSession(database: AppDatabase, record: SessionRecord): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction.deleteFrom("tableEvents").execute();
    await transaction.deleteFrom("tableSessions").execute();
    await transaction
      .insertInto("tableSessions")
      .values({ ...record, setup: JSON.stringify(record.setup), endedAt: null })
      .execute();
  });
}

export async function endSession(
  database: AppDatabase,
  sessionId: string,
  endedAt: number,
): Promise<void> {
  await database
    .updateTable("tableSessions")
    .set({ endedAt })
    .where("id", "=", sessionId)
    .execute();
}

interface LogPosition {
  sessionId: string;
  startIndex: number;
}

/** Stores `events` from `startIndex` onwards, where the session's log must end. */
export async function appendEvents(
  database: AppDatabase,
  { sessionId, startIndex }: LogPosition,
  events: TableEvent[],
): Promise<void> {
  await sql`
    insert into tableEvents (sessionId, eventIndex, action, occurredAt)
    select ${sessionId}, ${startIndex} + key, value -> 'action', value ->> 'occurredAt'
    from json_each(${JSON.stringify(events)})
  `.execute(database);
}

/** Replaces the events of a session from `startIndex` onwards with `events`. */
export async function replaceEventsFrom(
  database: AppDatabase,
  position: LogPosition,
  events: TableEvent[],
): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction
      .deleteFrom("tableEvents")
      .where("sessionId", "=", position.sessionId)
      .where("eventIndex", ">=", position.startIndex)
      .execute();
    await appendEvents(transaction, position, events);
  });
}
