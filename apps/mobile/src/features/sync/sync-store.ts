import { create } from "zustand";

import type { SyncPhase, SyncScheduler } from "./sync-scheduler";

export const SYNC_STATUS_QUERY_KEY = ["sync", "status"];

interface SyncState {
  phase: SyncPhase;
  /** Null while sync cannot run: signed out, offline or in the background. */
  scheduler: SyncScheduler | null;
}

export const useSyncStore = create<SyncState>(() => ({ phase: "idle", scheduler: null }));
