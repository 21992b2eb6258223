import { ApiError } from "../../api";

export const OUTBOX_POLL_INTERVAL_MS = 2000;
export const IDLE_SYNC_INTERVAL_MS = 5 * 60 * 1000;
const FIRST_RETRY_DELAY_MS = 4000;

export type SyncPhase = "idle" | "syncing" | "failed";

export interface SyncSchedulerOptions {
  synchronize: () => Promise<void>;
  hasPendingRows: () => Promise<boolean>;
  onPhaseChange: (phase: SyncPhase) => void;
}

export interface SyncScheduler {
  /** Syncs at once, or after the running sync, and keeps syncing until `pause`. */
  resume(): void;
  /** Starts no further sync. A running one completes. */
  pause(): void;
}

function getRetryDelayMs(failureCount: number, error: unknown): number {
  const backoffMs = Math.min(FIRST_RETRY_DELAY_MS * 2 ** (failureCount - 1), IDLE_SYNC_INTERVAL_MS);
  const retryAfterSeconds = error instanceof ApiError ? error.retryAfterSeconds : undefined;
  return Math.max(backoffMs, (retryAfterSeconds ?? 0) * 1000);
}

/**
 * Runs one sync at a time: on `resume`, when the outbox has pending rows, and at
 * `IDLE_SYNC_INTERVAL_MS` otherwise. Failures are retried with exponential backoff.
 */
export function createSyncScheduler(options: SyncSchedulerOptions): SyncScheduler {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let isPaused = true;
  let isRunning = false;
  let isSyncRequested = false;
  let idleDurationMs = 0;
  let failureCount = 0;

  async function syncIfDue(): Promise<void> {
    const isDue = isSyncRequested || failureCount > 0 || idleDurationMs >= IDLE_SYNC_INTERVAL_MS;
    isSyncRequested = false;
    if (isDue || (await options.hasPendingRows())) {
      options.onPhaseChange("syncing");
      await options.synchronize();
      failureCount = 0;
      idleDurationMs = 0;
      options.onPhaseChange("idle");
    }
  }

  async function runCycle(): Promise<void> {
    isRunning = true;
    let delayMs = OUTBOX_POLL_INTERVAL_MS;
    try {
      await syncIfDue();
    } catch (error) {
      failureCount += 1;
      delayMs = getRetryDelayMs(failureCount, error);
      options.onPhaseChange("failed");
    }
    isRunning = false;
    idleDurationMs += delayMs;
    if (!isPaused) {
      timer = setTimeout(() => void runCycle(), isSyncRequested ? 0 : delayMs);
    }
  }

  return {
    resume() {
      isPaused = false;
      isSyncRequested = true;
      clearTimeout(timer);
      if (!isRunning) {
        void runCycle();
      }
    },
    pause() {
      isPaused = true;
      clearTimeout(timer);
    },
  };
}
