/** Holds at most one row: the running game, or the last ended game for its setup. */
interface TableSessionRow {
  id: string;
  /** JSON of `TableSetup`. */
  setup: string;
  firstPlayerPosition: number;
  startedAt: number;
  endedAt: number | null;
}

/** One action of a session. Replaying the rows in `eventIndex` order restores the game. */
interface TableEventRow {
  sessionId: string;
  eventIndex: number;
  /** JSON of `TableAction`. */
  action: string;
  occurredAt: number;
}

export interface TableTables {
  tableSessions: TableSessionRow;
  tableEvents: TableEventRow;
}
