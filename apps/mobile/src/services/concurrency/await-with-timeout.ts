import type { Clock } from '../../platform/service-adapters';

/** Bounds the wait for a native call that cannot be aborted. A result that arrives later is dropped. */
export function awaitWithTimeout<Result>(clock: Clock, timeoutMs: number, result: Promise<Result>): Promise<Result> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.setTimer(() => reject(new Error(`No result within timeoutMs ${timeoutMs}`)), timeoutMs);
    void result.then(resolve, reject).finally(cancelTimer);
  });
}
