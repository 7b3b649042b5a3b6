import { ApiError, NetworkError, SessionEndedError, TokenStoreError } from '../../api/errors';
import type { Unsubscribe } from '../../platform/service-adapters';
import { createObservable, type Observable } from '../observable';
import { createSerialRunner } from '../serial-runner';
import type { UserContext } from '../user-context';
import { syncProjects } from './sync-projects';

const SYNC_INTERVAL_MS = 5 * 60_000;
const SYNC_RETRY_DELAY_MS = 30_000;
const EXPECTED_ERRORS = [ApiError, NetworkError, SessionEndedError, TokenStoreError];

export interface Sync {
  status: Observable<'idle' | 'running' | 'failed'>;
  /** Never rejects: the outcome is in `status`. */
  run: () => Promise<void>;
  stop: () => Promise<void>;
}

export function createSync(context: UserContext, onSynced: () => void): Sync {
  const { clock, logError } = context.adapters;
  const status: Sync['status'] = createObservable<'idle' | 'running' | 'failed'>('idle');
  const controller = new AbortController();
  let cancelTimer: Unsubscribe | undefined;

  const runSync = createSerialRunner(async () => {
    cancelTimer?.();
    if (controller.signal.aborted) return;
    status.setValue('running');
    try {
      await syncProjects(context, controller.signal);
      status.setValue('idle');
      onSynced();
    } catch (error) {
      status.setValue('failed');
      if (!EXPECTED_ERRORS.some((errorClass) => error instanceof errorClass)) logError(error);
    }
    cancelTimer = clock.setTimer(
      () => void runSync(),
      status.getValue() === 'failed' ? SYNC_RETRY_DELAY_MS : SYNC_INTERVAL_MS,
    );
  });

  return {
    status,
    run: runSync,
    stop() {
      controller.abort();
      return runSync();
    },
  };
}
