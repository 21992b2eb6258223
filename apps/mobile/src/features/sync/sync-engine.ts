import { hasErrorCode, pullRows, pushRows, type ApiClient, type ApiSchemas } from "../../api";
import type { AppDatabase } from "../../database";
import type { SyncedTableName, SyncOwnerRow } from "../../database/tables/sync";
import type { Clock } from "../../services/clock";
import {
  acknowledgeRows,
  getPendingRows,
  hasPendingRows,
  listPendingTableNames,
  redateFutureRows,
} from "./outbox-queries";
import { adoptRows, enqueueAllRows, getOwner } from "./owner-queries";
import { applyPage } from "./pull-queries";

/** A smaller difference between the clock and the server's time is left alone. */
export const CLOCK_TOLERANCE_MS = 5000;

interface AccountContext {
  database: AppDatabase;
  /** Authenticated as `userId`. */
  client: ApiClient;
  userId: string;
}

export interface SyncContext extends AccountContext {
  clock: Clock;
  /** Called after each pulled page that changed local rows. */
  onRowsPulled?: () => void;
}

/** Rejects when `database` has another owner than `userId`. */
async function requireOwner(database: AppDatabase, userId: string): Promise<SyncOwnerRow> {
  const owner = await getOwner(database);
  if (owner?.userId !== userId) {
    throw new Error("Sync aborted: syncOwner.userId differs from the session's userId");
  }
  return owner;
}

/** Runs `operation` in a transaction, and rejects when the database has changed its owner. */
function runAsOwner<Result>(
  { database, userId }: AccountContext,
  operation: (transaction: AppDatabase) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await requireOwner(transaction, userId);
    return operation(transaction);
  });
}

async function getCursor({ database, userId }: SyncContext): Promise<string | undefined> {
  return (await requireOwner(database, userId)).cursor ?? undefined;
}

/** Sends a request, and corrects `clock` when `serverTime` lies outside the request's interval. */
async function sendAndCorrectClock<Response extends { serverTime: number }>(
  clock: Clock,
  sendRequest: () => Promise<Response>,
): Promise<Response> {
  const sentAt = clock.now();
  const response = await sendRequest();
  const nearestLocalTime = Math.min(Math.max(response.serverTime, sentAt), clock.now());
  const driftMs = response.serverTime - nearestLocalTime;
  if (Math.abs(driftMs) > CLOCK_TOLERANCE_MS) {
    clock.setOffsetMs(clock.getOffsetMs() + driftMs);
  }
  return response;
}

async function pushTable(context: SyncContext, tableName: SyncedTableName): Promise<void> {
  for (;;) {
    const rows = await runAsOwner(context, (transaction) => getPendingRows(transaction, tableName));
    if (rows.length === 0) {
      return;
    }
    const since = await getCursor(context);
    const { rejectedRows, cursor = since } = await sendAndCorrectClock(context.clock, () =>
      pushRows(context.client, { [tableName]: rows, since }),
    );
    await runAsOwner(context, async (transaction) => {
      await acknowledgeRows(transaction, tableName, { rows, rejectedRows });
      await transaction
        .updateTable("syncOwner")
        .set({ cursor: cursor ?? null })
        .execute();
    });
  }
}

async function storePage(context: SyncContext, page: ApiSchemas["SyncPage"]): Promise<void> {
  if ((await runAsOwner(context, (transaction) => applyPage(transaction, page))) > 0) {
    context.onRowsPulled?.();
  }
}

/** Downloads each page while the previous one is being stored. */
async function pullChanges(context: SyncContext): Promise<void> {
  const pullPage = (since?: string) =>
    sendAndCorrectClock(context.clock, () => pullRows(context.client, since));
  let page = await pullPage(await getCursor(context));
  while (page.hasMore) {
    [page] = await Promise.all([pullPage(page.cursor), storePage(context, page)]);
  }
  await storePage(context, page);
}

async function pushAndPull(context: SyncContext): Promise<void> {
  await runAsOwner(context, (transaction) => adoptRows(transaction, context.userId));
  for (const tableName of await listPendingTableNames(context.database)) {
    await pushTable(context, tableName);
  }
  await pullChanges(context);
}

async function exchangeRows(context: SyncContext): Promise<void> {
  if ((await getCursor(context)) === undefined) {
    // With a cursor, the push can skip the echo of its own rows.
    await pullChanges(context);
  }
  await pushAndPull(context);
  if (await hasPendingRows(context.database)) {
    await runAsOwner(context, (transaction) => redateFutureRows(transaction, context.clock.now()));
    await pushAndPull(context);
  }
}

/** Leaves the rows pending and the cursor unchanged, so it may overlap `synchronizeDatabase`. */
export async function pushPendingUnlocks(context: AccountContext): Promise<void> {
  const unlocks = await runAsOwner(context, (transaction) =>
    getPendingRows(transaction, "unlocks"),
  );
  if (unlocks.length > 0) {
    await pushRows(context.client, { unlocks });
  }
}

/**
 * Pushes pending rows and pulls the server's changes. Safe to repeat after a failure at any point.
 * Calls for one database must not overlap.
 */
export async function synchronizeDatabase(context: SyncContext): Promise<void> {
  try {
    await exchangeRows(context);
  } catch (error) {
    if (!hasErrorCode(error, "invalid_cursor")) {
      throw error;
    }
    // The server was restored from a backup, so it may lack rows that it had acknowledged.
    await runAsOwner(context, async (transaction) => {
      await transaction.updateTable("syncOwner").set({ cursor: null }).execute();
      await enqueueAllRows(transaction);
    });
    await exchangeRows(context);
  }
  await runAsOwner(context, (transaction) =>
    transaction
      .updateTable("syncOwner")
      .set({ lastSyncedAt: context.clock.now(), clockOffsetMs: context.clock.getOffsetMs() })
      .execute(),
  );
}
