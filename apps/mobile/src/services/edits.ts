import { findQueueItem, type QueueItem } from '../database/local/queue-items';
import type { Database } from '../database/user-database';
import type { UserContext } from './user-context';

/** The report or follow-up entry is queued or sent, so the phone can no longer change it. */
export class ItemLockedError extends Error {}

export function isLocked(item: QueueItem | null): boolean {
  return item !== null && item.state !== 'failed';
}

/** Returns the failed item with `id`, or null when there is no item. Refuses an item in any other state. */
export async function requireUnlockedItem(transaction: Database, id: string): Promise<QueueItem | null> {
  const item = await findQueueItem(transaction, id);
  if (isLocked(item)) throw new ItemLockedError(`Queue item ${id} has state ${item?.state}`);
  return item;
}

/** Runs `writeRows` in a transaction, and then deletes the files whose paths it returns. */
export async function commitAndDeleteFiles(
  { database, adapters, notifyChange }: UserContext,
  writeRows: (transaction: Database) => Promise<string[]>,
): Promise<void> {
  const unusedPaths = await database.transaction().execute(writeRows);
  notifyChange();
  // The edit is committed, so a file that cannot be deleted is no reason to report a failed save.
  for (const path of unusedPaths) await adapters.files.deleteFile(path).catch(adapters.logError);
}
