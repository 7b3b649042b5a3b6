import { onTestFinished, vi } from 'vitest';

/** Moves this process's `Date` forward until the test ends. Timers and PostgreSQL's clock are unaffected. */
export function advanceClock(durationMs) {
  vi.setSystemTime(Date.now() + durationMs);
  onTestFinished(() => void vi.useRealTimers());
}
