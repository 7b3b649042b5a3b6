import { SessionEndedError, TokenStoreError } from '../../api/errors';
import {
  clearBackoffDelays,
  listUnsentItems,
  markUploading,
  type QueueItem,
  recoverUploadingItems,
  requeueItems,
  saveFailedAttempt,
} from '../../database/queue-items';
import type { Unsubscribe } from '../../platform/service-adapters';
import { createObservable, type Observable } from '../observable';
import { createSerialRunner } from '../serial-runner';
import type { UserContext } from '../user-context';
import { calculateWaitMs, decideDelivery, postponeDelivery } from './retry-policy';
import { sendReport } from './send-report';

/** The wait after the keychain or the database failed, which is no fault of an item. */
const STORAGE_RETRY_DELAY_MS = 30_000;

export interface UploadProgress {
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
  /** Aborts the transfer in progress, and resolves once the queue no longer uses the database. */
  stop: () => Promise<void>;
}

interface UploadQueueOptions {
  isPaused: () => boolean;
  onItemsSent: () => void;
}

export function createUploadQueue(context: UserContext, { isPaused, onItemsSent }: UploadQueueOptions): UploadQueue {
  const { database, notifyChange } = context;
  const { clock, network, logError } = context.adapters;
  const progress = createObservable<UploadProgress | null>(null);
  const retriedItemIds = new Set<string>();
  let activeAttempt: { item: QueueItem; controller: AbortController } | null = null;
  let cancelTimer: Unsubscribe | undefined;
  let isFirstAfterReconnect = false;
  let isStopped = false;

  function scheduleRun(delayMs: number): void {
    cancelTimer?.();
    if (!isStopped && delayMs < Infinity) cancelTimer = clock.setTimer(() => void runQueue(), delayMs);
  }

  /** Also sets the timer for the earliest item that is not due yet. */
  async function findNextItem(): Promise<QueueItem | undefined> {
    if (isStopped || isPaused()) return undefined;
    const isConnected = await network.isConnected();
    const items = await listUnsentItems(database);
    const nowMs = clock.getNowMs();
    scheduleRun(Math.min(...items.map((item) => calculateWaitMs(item, nowMs)).filter((waitMs) => waitMs > 0)));
    return items.find((item) => calculateWaitMs(item, nowMs) === 0 && (isConnected || retriedItemIds.has(item.id)));
  }

  async function recordFailure(item: QueueItem, error: unknown, wasAborted: boolean): Promise<void> {
    const nowMs = clock.getNowMs();
    if (wasAborted || error instanceof SessionEndedError) {
      await saveFailedAttempt(database, item.id, postponeDelivery(item, nowMs));
    } else if (error instanceof TokenStoreError) {
      await saveFailedAttempt(database, item.id, postponeDelivery(item, nowMs + STORAGE_RETRY_DELAY_MS));
    } else {
      await saveFailedAttempt(database, item.id, decideDelivery(item, error, nowMs, isFirstAfterReconnect));
    }
  }

  /** Returns whether the item was sent. */
  async function attemptItem(item: QueueItem): Promise<boolean> {
    const controller = new AbortController();
    activeAttempt = { item, controller };
    retriedItemIds.delete(item.id);
    if (isStopped) controller.abort();
    notifyChange();
    try {
      await sendReport(context, item.id, {
        projectId: item.projectId,
        signal: controller.signal,
        onProgress: (sentBytes, totalBytes) => progress.setValue({ itemId: item.id, sentBytes, totalBytes }),
      });
      return true;
    } catch (error) {
      await recordFailure(item, error, controller.signal.aborted);
      return false;
    } finally {
      activeAttempt = null;
      isFirstAfterReconnect = false;
      progress.setValue(null);
      notifyChange();
    }
  }

  const sendDueItems = createSerialRunner(async () => {
    if (isStopped) return;
    let sentCount = 0;
    try {
      // Runs never overlap, so such an item was left by a killed process or a failed write.
      await recoverUploadingItems(database);
      for (let nextItem = await findNextItem(); nextItem; nextItem = await findNextItem()) {
        const item = await markUploading(database, nextItem.id);
        if (item && (await attemptItem(item))) sentCount += 1;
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

  async function runQueue(): Promise<void> {
    await interruptForSeriousEvent().catch(logError);
    await sendDueItems();
  }

  return {
    progress,
    run: runQueue,
    async runAfterReconnect() {
      isFirstAfterReconnect = true;
      await clearBackoffDelays(database).catch(logError);
      await runQueue();
      isFirstAfterReconnect = false;
    },
    async retryItems(itemIds) {
      await requeueItems(database, itemIds, ['pending', 'failed']);
      for (const itemId of itemIds) retriedItemIds.add(itemId);
      notifyChange();
      void runQueue();
    },
    async stop() {
      isStopped = true;
      cancelTimer?.();
      activeAttempt?.controller.abort();
      await sendDueItems();
    },
  };
}
