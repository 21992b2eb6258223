export type SyncedTableName = "collectionEntries" | "decks" | "unlocks";

/** The account whose rows this database holds. At most one row; it outlives a sign-out. */
export interface SyncOwnerRow {
  userId: string;
  email: string;
  /** The server's opaque position after the last pulled page; null before the first pull. */
  cursor: string | null;
  lastSyncedAt: number | null;
  /** Server time minus device time, as last measured. */
  clockOffsetMs: number;
}

/** A row with a change that the server has not acknowledged. Triggers insert these. */
export interface SyncOutboxRow {
  tableName: SyncedTableName;
  recordId: string;
  /** The row's current `updatedAt`. An acknowledgement of an older version does not match it. */
  updatedAt: number;
  /** The highest `updatedAt` that the server is known to hold for the row; 0 when none. */
  serverUpdatedAt: number;
  /** Why the server refused this version; null while it is waiting to be pushed. */
  rejection: "invalid_row" | "future_timestamp" | "quota_exceeded" | null;
}

export interface SyncTables {
  syncOwner: SyncOwnerRow;
  syncOutbox: SyncOutboxRow;
}
