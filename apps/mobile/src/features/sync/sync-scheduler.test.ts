import { ApiError } from "../../api";
import {
  createSyncScheduler,
  IDLE_SYNC_INTERVAL_MS,
  OUTBOX_POLL_INTERVAL_MS,
} from "./sync-scheduler";

let synchronize, hasPendingRows, phases, scheduler;

beforeEach(() => {
  jest.useFakeTimers({ now: 0 });
  synchronize = jest.fn().mockResolvedValue(undefined);
  hasPendingRows = jest.fn().mockResolvedValue(false);
  phases = [];
  const onPhaseChange = (phase) => phases.push(phase);
  scheduler = createSyncScheduler({ synchronize, hasPendingRows, onPhaseChange });
});

afterEach(() => jest.useRealTimers());

describe("createSyncScheduler", () => {
  it("syncs once on resume and then only at the idle interval", async () => {
    scheduler.resume();
    await jest.advanceTimersByTimeAsync(IDLE_SYNC_INTERVAL_MS - 1);
    expect(phases).toEqual(["syncing", "idle"]);
    await jest.advanceTimersByTimeAsync(1);
    expect(synchronize).toHaveBeenCalledTimes(2);
  });

  it("syncs after an edit", async () => {
    scheduler.resume();
    hasPendingRows.mockResolvedValueOnce(true);
    await jest.advanceTimersByTimeAsync(OUTBOX_POLL_INTERVAL_MS);
    expect(synchronize).toHaveBeenCalledTimes(2);
  });

  it("doubles the delay after each failure", async () => {
    const attemptTimes = [];
    synchronize.mockImplementation(async () => {
      attemptTimes.push(Date.now());
      throw new ApiError("network_error");
    });
    scheduler.resume();
    await jest.advanceTimersByTimeAsync(30_000);
    expect(attemptTimes).toEqual([0, 4000, 12_000, 28_000]);
  });

  it("waits for Retry-After", async () => {
    synchronize.mockRejectedValueOnce(new ApiError("rate_limited", 90));
    scheduler.resume();
    await jest.advanceTimersByTimeAsync(89_999);
    expect(phases).toEqual(["syncing", "failed"]);
    await jest.advanceTimersByTimeAsync(1);
    expect(phases.at(-1)).toBe("idle");
  });

  it("defers a resume until the running sync has ended", async () => {
    synchronize.mockImplementationOnce(() => new Promise((resolve) => setTimeout(resolve, 500)));
    scheduler.resume();
    scheduler.resume();
    await jest.advanceTimersByTimeAsync(501);
    expect(phases).toEqual(["syncing", "idle", "syncing", "idle"]);
  });

  it("starts no sync while paused", async () => {
    scheduler.resume();
    scheduler.pause();
    hasPendingRows.mockResolvedValue(true);
    await jest.advanceTimersByTimeAsync(2 * IDLE_SYNC_INTERVAL_MS);
    expect(synchronize).toHaveBeenCalledTimes(1);
  });
});
