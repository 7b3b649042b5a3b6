import type { User } from '@field-reporting/domain/auth';
import { createApiClient } from '../api/api-client';
import { createTokenStore } from '../api/token-store';
import { openDatabase } from '../database/open-database';
import { USER_MIGRATIONS } from '../database/user-migrations';
import { createRunTracker } from './concurrency/run-tracker';
import type { DeviceContext } from './device-context';
import { createObservable, type Observable } from './observable';
import { deleteOrphanAttachments } from './retention';
import { createSync, type Sync } from './sync/sync';
import { createUploadQueue, type UploadQueue } from './upload-queue/upload-queue';
import type { UserContext } from './user-context';

/** A user's context with the services that run for as long as they are signed in. */
export interface UserSession extends UserContext {
  uploadQueue: UploadQueue;
  sync: Sync;
  /** Increases at every `notifyChange`. */
  changeCount: Observable<number>;
  /** True once the server has ended the session. Sending pauses, and everything else keeps working. */
  needsSignIn: Observable<boolean>;
  /** Sends what is due and fetches what changed. Never rejects. */
  sendAndSync: () => Promise<void>;
  /** Stops sending and syncing until the next `sendAndSync`, unless the app is in the foreground. */
  suspendInBackground: () => void;
  /** Resolves once neither the queue nor sync is running. */
  waitUntilIdle: () => Promise<void>;
  close: () => Promise<void>;
}

export async function openUserSession(device: DeviceContext, user: User): Promise<UserSession> {
  const { adapters, http } = device;
  const changeCount = createObservable(0);
  const needsSignIn = createObservable(false);
  const context: UserContext = {
    user,
    adapters,
    database: await openDatabase(await adapters.openSqlite(`${user.id}.db`), USER_MIGRATIONS),
    api: createApiClient(http, createTokenStore(adapters.secureStore, user.id), () => needsSignIn.setValue(true)),
    notifyChange: () => changeCount.setValue(changeCount.getValue() + 1),
  };
  await deleteOrphanAttachments(context).catch(adapters.logError);

  let state: 'active' | 'suspended' | 'closed' = 'active';
  const { trackRun, waitUntilIdle } = createRunTracker();
  // Each starts the other: sent reports change synced lists, and a full sync can queue reports again.
  const uploadQueue = createUploadQueue(context, {
    trackRun,
    isPaused: () => state !== 'active' || needsSignIn.getValue(),
    onItemsSent: () => void sync.run(),
  });
  const sync: Sync = createSync(device, context, {
    trackRun,
    isPaused: () => state !== 'active',
    onRunEnded(isComplete) {
      if (isComplete) needsSignIn.setValue(false);
      void uploadQueue.run();
    },
  });

  async function sendAndSync(): Promise<void> {
    if (state === 'suspended') state = 'active';
    await Promise.all([uploadQueue.run(), sync.run()]);
  }

  function stopRuns(nextState: 'suspended' | 'closed'): void {
    state = nextState;
    uploadQueue.abortRun();
    sync.abortRun();
  }

  const subscriptions = [
    adapters.network.subscribe((isConnected) => {
      if (isConnected) void Promise.all([uploadQueue.runAfterReconnect(), sync.run()]);
    }),
    adapters.lifecycle.subscribe((isForeground) => {
      if (isForeground) void sendAndSync();
    }),
  ];
  void sendAndSync();

  return {
    ...context,
    uploadQueue,
    sync,
    changeCount,
    needsSignIn,
    sendAndSync,
    waitUntilIdle,
    suspendInBackground() {
      if (state === 'active' && !adapters.lifecycle.isForeground()) stopRuns('suspended');
    },
    async close() {
      for (const unsubscribe of subscriptions) unsubscribe();
      stopRuns('closed');
      await waitUntilIdle();
      await context.database.destroy();
    },
  };
}
