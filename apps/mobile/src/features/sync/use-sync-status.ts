import { useQuery } from "@tanstack/react-query";

import { useDatabase, type AppDatabase } from "../../database";
import { useIsOnline } from "../../services";
import { getOutboxCounts, getRejectedRows } from "./outbox-queries";
import { getOwner } from "./owner-queries";
import { OUTBOX_POLL_INTERVAL_MS } from "./sync-scheduler";
import { SYNC_STATUS_QUERY_KEY, useSyncStore } from "./sync-store";
import { summarizeSync } from "./sync-summary";

const LISTED_REJECTION_COUNT = 5;

const INITIAL_STATUS = { pendingCount: 0, rejectedCount: 0, rejectedRows: [], lastSyncedAt: null };

async function getStoredStatus(database: AppDatabase) {
  const counts = await getOutboxCounts(database);
  return {
    ...counts,
    rejectedRows:
      counts.rejectedCount > 0 ? await getRejectedRows(database, LISTED_REJECTION_COUNT) : [],
    lastSyncedAt: (await getOwner(database))?.lastSyncedAt ?? null,
  };
}

/** The sync state for display. Polls the outbox while the caller is mounted. */
export function useSyncStatus() {
  const database = useDatabase();
  const phase = useSyncStore((state) => state.phase);
  const isOnline = useIsOnline();
  const { data: status = INITIAL_STATUS } = useQuery({
    queryKey: SYNC_STATUS_QUERY_KEY,
    queryFn: () => getStoredStatus(database),
    gcTime: 0,
    refetchInterval: OUTBOX_POLL_INTERVAL_MS,
  });
  return { ...status, phase, ...summarizeSync({ ...status, phase, isOnline }) };
}
