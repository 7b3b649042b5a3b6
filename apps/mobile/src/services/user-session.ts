import type { User } from '@field-reporting/domain/auth';
import { createApiClient } from '../api/api-client';
import type { HttpClient } from '../api/http-client';
import { createTokenStore } from '../api/token-store';
import { openDatabase } from '../database/open-database';
import { USER_MIGRATIONS } from '../database/user-migrations';
import type { ServiceAdapters } from '../platform/service-adapters';
import { createObservable, type Observable } from './observable';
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
  close: () => Promise<void>;
}

export async function openUserSession(adapters: ServiceAdapters, http: HttpClient, user: User): Promise<UserSession> {
  const changeCount = createObservable(0);
  const needsSignIn = createObservable(false);
  const context: UserContext = {
    user,
    adapters,
    database: await openDatabase(await adapters.openSqlite(`${user.id}.db`), USER_MIGRATIONS),
    api: createApiClient(http, createTokenStore(adapters.secureStore, user.id), () => needsSignIn.setValue(true)),
    notifyChange: () => changeCount.setValue(changeCount.getValue() + 1),
  };
  // Each starts the other: sent reports change synced lists, and a full sync can queue reports again.
  const uploadQueue = createUploadQueue(context, {
    isPaused: needsSignIn.getValue,
    onItemsSent: () => void sync.run(),
  });
  const sync: Sync = createSync(context, () => void uploadQueue.run());

  async function sendAndSync(): Promise<void> {
    await Promise.all([uploadQueue.run(), sync.run()]);
  }

  const subscriptions = [
    adapters.network.subscribe((isConnected) => {
      if (isConnected) void Promise.all([uploadQueue.runAfterReconnect(), sync.run()]);
    }),
    adapters.lifecycle.subscribe((isForeground) => {
      if (isForeground) void sendAndSync();
    }),
  ];

  async function closeSession(): Promise<void> {
    for (const unsubscribe of subscriptions) unsubscribe();
    await Promise.all([uploadQueue.stop(), sync.stop()]);
    await context.database.destroy();
  }

  void sendAndSync();
  return { ...context, uploadQueue, sync, changeCount, needsSignIn, sendAndSync, close: closeSession };
}
