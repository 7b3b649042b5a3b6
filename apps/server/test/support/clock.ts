import { onTestFinished, vi } from 'vitest';

/** Stops this process's `Date` at `timestamp` until the test ends. Timers and PostgreSQL's clock are unaffected. */
export function freezeClock(timestamp) {
  vi.setSystemTime(timestamp);
  onTestFinished(() => void vi.useRealTimers());
}

export function advanceClock(durationMs) {
  freezeClock(Date.now() + durationMs);
}
