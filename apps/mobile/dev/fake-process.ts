import type { Unsubscribe } from '../src/platform/service-adapters';
import { createObservable } from '../src/services/observable';

/** One run of the app. After `kill`, none of its device calls starts or returns, so no clean-up code runs. */
export class FakeProcess {
  readonly isKilled = createObservable(false);
  private remainingCallCount = Infinity;

  kill(): void {
    this.isKilled.setValue(true);
  }

  /** Lets `callCount` further device calls start, and kills the process at the next. */
  killAfterCalls(callCount: number): void {
    this.remainingCallCount = callCount;
  }

  async runCall<Result>(callDevice: () => Result | Promise<Result>): Promise<Result> {
    if (this.remainingCallCount-- === 0) this.kill();
    if (this.isKilled.getValue()) await waitForever();
    try {
      return await callDevice();
    } finally {
      if (this.isKilled.getValue()) await waitForever();
    }
  }

  /** Ends a subscription or a timer when the process is killed. */
  cancelOnKill(cancel: Unsubscribe): Unsubscribe {
    if (this.isKilled.getValue()) cancel();
    const unsubscribe = this.isKilled.subscribe(cancel);
    return () => {
      unsubscribe();
      cancel();
    };
  }
}

function waitForever(): Promise<never> {
  return new Promise(() => undefined);
}
