export interface Clock {
  /** Returns the device time plus the offset, in epoch milliseconds. */
  now(): number;
  getOffsetMs(): number;
  /** Sets the server time minus the device time, so that edits are dated in server time. */
  setOffsetMs(offsetMs: number): void;
}

export function createClock(getDeviceTime: () => number): Clock {
  let currentOffsetMs = 0;
  return {
    now: () => getDeviceTime() + currentOffsetMs,
    getOffsetMs: () => currentOffsetMs,
    setOffsetMs(offsetMs) {
      currentOffsetMs = offsetMs;
    },
  };
}
