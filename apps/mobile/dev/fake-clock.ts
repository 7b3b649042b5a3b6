import type { Clock, Unsubscribe } from '../src/platform/service-adapters';

/** Real time, which a test can also move. */
export class FakeClock implements Clock {
  /** How far the wall clock is from real time. Changing it, as a user can, fires no timer. */
  offsetMs = 0;
  private skippedMs = 0;
  private readonly timers = new Set<{ dueAtMs: number; fire: () => void; cancel: Unsubscribe }>();

  getNowMs(): number {
    return Date.now() + this.skippedMs + this.offsetMs;
  }

  setTimer(callback: () => void, delayMs: number): Unsubscribe {
    const timer = {
      dueAtMs: Date.now() + this.skippedMs + delayMs,
      fire: () => {
        timer.cancel();
        callback();
      },
      cancel: () => {
        clearTimeout(timeout);
        this.timers.delete(timer);
      },
    };
    const timeout = setTimeout(timer.fire, delayMs);
    this.timers.add(timer);
    return timer.cancel;
  }

  /** Lets `durationMs` pass at once, and fires the timers that become due. */
  advanceTime(durationMs: number): void {
    this.skippedMs += durationMs;
    for (const timer of [...this.timers]) {
      if (timer.dueAtMs <= Date.now() + this.skippedMs) timer.fire();
    }
  }

  cancelAllTimers(): void {
    for (const timer of this.timers) timer.cancel();
  }
}
