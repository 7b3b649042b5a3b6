import { isRequestFailure, SessionEndedError } from '../../api/errors';
import type { Unsubscribe } from '../../platform/service-adapters';
import type { RunTracker } from '../concurrency/run-tracker';
import { createSerialRunner } from '../concurrency/serial-runner';
import type { DeviceContext } from '../device-context';
import { createObservable, type Observable } from '../observable';
import { deleteExpiredData } from '../retention';
import type { UserContext } from '../user-context';
import { sendLocale } from './send-locale';
import { syncProjects } from './sync-projects';

const SYNC_INTERVAL_MS = 5 * 60_000;
const SYNC_RETRY_DELAY_MS = 30_000;
const RETENTION_INTERVAL_MS = 24 * 60 * 60_000;

type SyncStatus = 'idle' | 'running' | 'failed';

export interface Sync {
  status: Observable<SyncStatus>;
  /** Never rejects: the outcome is in `status`. */
  run: () => Promise<void>;
  /** Aborts the requests in progress and cancels the timer. */
  abortRun: () => void;
}

interface SyncOptions {
  trackRun: RunTracker['trackRun'];
  isPaused: () => boolean;
  onRunEnded: (isComplete: boolean) => void;
}

export function createSync(
  device: DeviceContext,
  context: UserContext,
  { trackRun, isPaused, onRunEnded }: SyncOptions,
): Sync {
  const { clock, lifecycle, logError } = context.adapters;
  const status = createObservable<SyncStatus>('idle');
  let controller: AbortController | undefined;
  let cancelTimer: Unsubscribe | undefined;
  let retentionAppliedAtMs = 0;

  function logUnexpectedError(error: unknown): void {
    if (!isRequestFailure(error)) logError(error);
  }

  /** In the background the timer starts no run, and the return to the foreground starts the next run. */
  function scheduleRun(delayMs: number): void {
    if (isPaused()) return;
    cancelTimer = clock.setTimer(() => {
      if (lifecycle.isForeground()) void runSync();
    }, delayMs);
  }

  async function applyRetention(): Promise<void> {
    const serverTimeMs = device.getServerTimeMs();
    if (serverTimeMs === null || serverTimeMs - retentionAppliedAtMs < RETENTION_INTERVAL_MS) return;
    await deleteExpiredData(context, serverTimeMs);
    retentionAppliedAtMs = serverTimeMs;
  }

  const syncSerially = createSerialRunner(async () => {
    if (isPaused()) return;
    cancelTimer?.();
    controller = new AbortController();
    status.setValue('running');
    try {
      await syncProjects(context, controller.signal);
      await sendLocale(device, context, controller.signal).catch(logUnexpectedError);
      // Only after a complete sync, which has queued again whatever the server lost.
      await applyRetention().catch(logError);
      status.setValue('idle');
      scheduleRun(SYNC_INTERVAL_MS);
    } catch (error) {
      status.setValue('failed');
      logUnexpectedError(error);
      if (!(error instanceof SessionEndedError)) scheduleRun(SYNC_RETRY_DELAY_MS);
    }
    onRunEnded(status.getValue() === 'idle');
  });

  function runSync(): Promise<void> {
    return trackRun(syncSerially());
  }

  return {
    status,
    run: runSync,
    abortRun() {
      cancelTimer?.();
      controller?.abort();
    },
  };
}
