import { isPhoneChangeType } from '@field-reporting/domain/follow-up/phone-change';
import { isRequestFailure } from '../../api/errors';
import {
  clearBackoffDelays,
  listUnsentItems,
  markUploading,
  type QueueItem,
  recoverUploadingItems,
  requeueItems,
  saveFailedAttempt,
} from '../../database/local/queue-items';
import type { Unsubscribe } from '../../platform/service-adapters';
import type { RunTracker } from '../concurrency/run-tracker';
import { createSerialRunner } from '../concurrency/serial-runner';
import { createObservable, type Observable } from '../observable';
import type { UserContext } from '../user-context';
import { createAlertSender } from './alert-sender';
import { calculateWaitMs, decideDelivery, FileMissingError, STORAGE_RETRY_DELAY_MS } from './retry-policy';
import { sendEntry } from './send-entry';
import { sendReport } from './send-report';
import { selectUnblockedItems } from './sending-order';

interface UploadProgress {
  itemId: string;
  sentBytes: number;
  totalBytes: number;
}

export interface UploadQueue {
  progress: Observable<UploadProgress | null>;
  /** Sends every item that is due. Never rejects. */
  run: () => Promise<void>;
  /** Sends every item that is waiting, without its backoff delay. */
  runAfterReconnect: () => Promise<void>;
  /** Resets the items' attempt counts and starts a run that sends them even if the phone reports no connection. */
  retryItems: (itemIds: string[]) => Promise<void>;
  /** Aborts the attempt in progress without counting it, and cancels the timer. */
  abortRun: () => void;
}

interface UploadQueueOptions {
  trackRun: RunTracker['trackRun'];
  isPaused: () => boolean;
  onItemsSent: () => void;
}

export function createUploadQueue(
  context: UserContext,
  { trackRun, isPaused, onItemsSent }: UploadQueueOptions,
): UploadQueue {
  const { database, notifyChange } = context;
  const { clock, network, logError } = context.adapters;
  const progress = createObservable<UploadProgress | null>(null);
  const alertSender = createAlertSender(context, { trackRun, isPaused });
  // The items that have had no attempt since Retry, and since the last reconnect.
  const retriedItemIds = new Set<string>();
  const reconnectedItemIds = new Set<string>();
  let activeAttempt: { item: QueueItem; controller: AbortController } | null = null;
  let cancelTimer: Unsubscribe | undefined;

  function scheduleRun(delayMs: number): void {
    cancelTimer?.();
    if (!isPaused() && delayMs < Infinity) cancelTimer = clock.setTimer(() => void runQueue(), delayMs);
  }

  /** Also sets the timer for the earliest item that is not due yet. */
  async function findNextItem(): Promise<QueueItem | undefined> {
    const isConnected = await network.isConnected();
    const items = selectUnblockedItems(await listUnsentItems(database)).filter((item) => item.state !== 'uploading');
    if (isPaused()) return undefined;
    const nowMs = clock.getNowMs();
    scheduleRun(Math.min(...items.map((item) => calculateWaitMs(item, nowMs)).filter((waitMs) => waitMs > 0)));
    return items.find((item) => calculateWaitMs(item, nowMs) === 0 && (isConnected || retriedItemIds.has(item.id)));
  }

  /** Returns whether the item was sent. */
  async function sendItem(item: QueueItem, signal: AbortSignal): Promise<boolean> {
    const isFirstAfterReconnect = reconnectedItemIds.delete(item.id);
    retriedItemIds.delete(item.id);
    const sendContent = isPhoneChangeType(item.type) ? sendEntry : sendReport;
    try {
      if (item.isSerious) await alertSender.startAlerts({ ignoresConnection: true });
      await sendContent(context, item.id, {
        projectId: item.projectId,
        signal,
        onProgress: (sentBytes, totalBytes) => progress.setValue({ itemId: item.id, sentBytes, totalBytes }),
      });
      // The server raises the alert of a report that arrives without one.
      alertSender.abortAlert(item.id);
      return true;
    } catch (error) {
      if (!isRequestFailure(error) && !(error instanceof FileMissingError)) logError(error);
      const delivery = decideDelivery(item, {
        error,
        endedAtMs: clock.getNowMs(),
        wasAborted: signal.aborted,
        // A reconnect during the attempt means that the phone had lost its connection.
        hasLostConnection: reconnectedItemIds.has(item.id) || !(await network.isConnected()),
        isFirstAfterReconnect,
      });
      await saveFailedAttempt(database, item.id, delivery);
      return false;
    }
  }

  /** Returns whether the item was sent. */
  async function attemptItem(listedItem: QueueItem): Promise<boolean> {
    const controller = new AbortController();
    activeAttempt = { item: listedItem, controller };
    try {
      const item = await markUploading(database, listedItem.id);
      notifyChange();
      return item !== null && (await sendItem(item, controller.signal));
    } finally {
      activeAttempt = null;
      progress.setValue(null);
      notifyChange();
    }
  }

  const sendDueItems = createSerialRunner(async () => {
    if (isPaused()) return;
    let sentCount = 0;
    try {
      // Runs never overlap, so such an item was left by a killed process or a failed write.
      if (await recoverUploadingItems(database)) notifyChange();
      for (let item = await findNextItem(); item; item = await findNextItem()) {
        if (await attemptItem(item)) sentCount += 1;
      }
    } catch (error) {
      logError(error);
      scheduleRun(STORAGE_RETRY_DELAY_MS);
    }
    if (sentCount > 0) onItemsSent();
  });

  async function interruptForSeriousEvent(): Promise<void> {
    if (activeAttempt === null) return;
    const nextItem = await findNextItem();
    if (nextItem?.isSerious && activeAttempt?.item.isSerious === false) activeAttempt.controller.abort();
  }

  function runQueue(): Promise<void> {
    void trackRun(alertSender.startAlerts());
    return trackRun(interruptForSeriousEvent().catch(logError).then(sendDueItems));
  }

  async function recordReconnect(): Promise<void> {
    for (const itemId of await clearBackoffDelays(database)) reconnectedItemIds.add(itemId);
  }

  return {
    progress,
    run: runQueue,
    runAfterReconnect: () => trackRun(recordReconnect().catch(logError).then(runQueue)),
    async retryItems(itemIds) {
      await requeueItems(database, itemIds, ['pending', 'failed']);
      for (const itemId of itemIds) retriedItemIds.add(itemId);
      notifyChange();
      void runQueue();
    },
    abortRun() {
      cancelTimer?.();
      activeAttempt?.controller.abort();
      alertSender.abortAlerts();
    },
  };
}
