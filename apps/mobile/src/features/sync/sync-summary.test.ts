import { formatLastSynced, summarizeSync } from "./sync-summary";

const SYNCED = {
  phase: "idle",
  isOnline: true,
  pendingCount: 0,
  rejectedCount: 0,
  lastSyncedAt: 1,
};

describe("summarizeSync", () => {
  it.each([
    [{}, "Up to date"],
    [{ pendingCount: 1 }, "1 change waiting"],
    [{ phase: "syncing", pendingCount: 1 }, "Syncing…"],
    [{ phase: "syncing", pendingCount: 48_000 }, "Syncing · 48,000 changes left"],
    [{ phase: "failed", pendingCount: 2 }, "Sync failed · 2 changes waiting"],
    [{ phase: "failed", isOnline: false }, "Offline"],
    [{ rejectedCount: 1 }, "1 item couldn't sync"],
    [{ lastSyncedAt: null }, "Syncing…"],
  ])("describes %j as %s", (facts, expectedTitle) => {
    expect(summarizeSync({ ...SYNCED, ...facts }).title).toBe(expectedTitle);
  });
});

describe("formatLastSynced", () => {
  it.each([
    [59_000, "Last synced just now"],
    [3 * 3_600_000, "Last synced 3 hours ago"],
  ])("describes an age of %d ms", (ageMs, expectedText) => {
    expect(formatLastSynced(0, ageMs)).toBe(expectedText);
  });
});
