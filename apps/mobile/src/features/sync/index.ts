export { releaseDatabase, sealOwnedRows } from "./owner-queries";
export { pushPendingUnlocks } from "./sync-engine";
export { SyncHost } from "./sync-host";
export { SyncPanel } from "./sync-panel";
export { useDatabaseClaim } from "./use-database-claim";
export { useSyncStatus } from "./use-sync-status";
export { useUnsyncedRowCount } from "./use-unsynced-row-count";
