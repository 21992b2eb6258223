import { formatDistanceStrict } from "date-fns";

import { formatCount } from "../../components/format";
import type { OutboxCounts } from "./outbox-queries";
import type { SyncPhase } from "./sync-scheduler";

/** Fewer changes sync before their count could be read. */
const MIN_PROGRESS_COUNT = 100;

export interface SyncFacts extends OutboxCounts {
  phase: SyncPhase;
  isOnline: boolean;
  lastSyncedAt: number | null;
}

export interface SyncSummary {
  state: "syncing" | "offline" | "failed" | "pending" | "synced";
  title: string;
}

export function summarizeSync(facts: SyncFacts): SyncSummary {
  const { phase, isOnline, pendingCount, rejectedCount, lastSyncedAt } = facts;
  const waitingChanges = `${formatCount(pendingCount, "change")} waiting`;
  if (!isOnline) {
    return {
      state: "offline",
      title: pendingCount > 0 ? `Offline · ${waitingChanges}` : "Offline",
    };
  }
  if (phase === "failed") {
    const title = pendingCount > 0 ? `Sync failed · ${waitingChanges}` : "Sync failed";
    return { state: "failed", title };
  }
  if (phase === "syncing" || lastSyncedAt === null) {
    const progress = `Syncing · ${formatCount(pendingCount, "change")} left`;
    return { state: "syncing", title: pendingCount >= MIN_PROGRESS_COUNT ? progress : "Syncing…" };
  }
  if (pendingCount > 0) {
    return { state: "pending", title: waitingChanges };
  }
  if (rejectedCount > 0) {
    return { state: "failed", title: `${formatCount(rejectedCount, "item")} couldn't sync` };
  }
  return { state: "synced", title: "Up to date" };
}

export function formatLastSynced(lastSyncedAt: number | null, now: number): string {
  if (lastSyncedAt === null) {
    return "Not synced yet";
  }
  return now - lastSyncedAt < 60_000
    ? "Last synced just now"
    : `Last synced ${formatDistanceStrict(lastSyncedAt, now)} ago`;
}
