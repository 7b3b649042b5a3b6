import { type Selectable, sql } from 'kysely';
import { parseJson } from '../json-column';
import type { Database, QueueError, QueueState, UserTables } from '../user-database';

type QueueRow = Selectable<UserTables['queueItems']>;

export interface QueueItem extends Omit<QueueRow, 'isSerious' | 'isAlertSent' | 'lastError'> {
  isSerious: boolean;
  isAlertSent: boolean;
  lastError: QueueError | null;
}

export type Delivery = Pick<QueueItem, 'state' | 'attempts' | 'lastError' | 'nextTryAtMs'>;

export const UNSENT_STATES: QueueState[] = ['pending', 'uploading', 'failed'];
const FIRST_ATTEMPT = { state: 'pending', attempts: 0, lastError: null, nextTryAtMs: 0, sentAtMs: null } as const;

function parseQueueRow(row: QueueRow): QueueItem {
  return {
    ...row,
    isSerious: row.isSerious === 1,
    isAlertSent: row.isAlertSent === 1,
    lastError: row.lastError === null ? null : parseJson(row.lastError),
  };
}

/** Without `position`, the item goes last. */
export async function insertQueueItem(
  database: Database,
  item: Pick<QueueItem, 'id' | 'projectId' | 'reportId' | 'prerequisiteId' | 'type' | 'title' | 'isSerious'>,
  position?: number,
): Promise<void> {
  const nextPosition = database
    .selectFrom('queueItems')
    .select(sql<number>`coalesce(max(position), 0) + 1`.as('position'));
  await database
    .insertInto('queueItems')
    .values({ ...item, ...FIRST_ATTEMPT, isSerious: Number(item.isSerious), position: position ?? nextPosition })
    .execute();
}

export async function findQueueItem(database: Database, id: string): Promise<QueueItem | null> {
  const row = await database.selectFrom('queueItems').selectAll().where('id', '=', id).executeTakeFirst();
  return row ? parseQueueRow(row) : null;
}

/** Returns every project's unsent items in sending order: serious events first, then oldest first. */
export async function listUnsentItems(database: Database): Promise<QueueItem[]> {
  const rows = await database
    .selectFrom('queueItems')
    .selectAll()
    .where('state', 'in', UNSENT_STATES)
    .orderBy('isSerious', 'desc')
    .orderBy('position')
    .execute();
  return rows.map(parseQueueRow);
}

/** Returns the ids of the serious events that are waiting for an attempt, and whose alert has no receipt. */
export async function listUnalertedItemIds(database: Database): Promise<string[]> {
  const rows = await database
    .selectFrom('queueItems')
    .select('id')
    .where('state', 'in', UNSENT_STATES)
    .where('nextTryAtMs', 'is not', null)
    .where('isSerious', '=', 1)
    .where('isAlertSent', '=', 0)
    .execute();
  return rows.map((row) => row.id);
}

export async function markAlertSent(database: Database, id: string): Promise<void> {
  await database.updateTable('queueItems').set({ isAlertSent: 1 }).where('id', '=', id).execute();
}

export async function suspendRetries(database: Database, id: string): Promise<void> {
  await database.updateTable('queueItems').set({ nextTryAtMs: null }).where('id', '=', id).execute();
}

/** Returns null when the item was edited, deleted or confirmed since it was listed. */
export async function markUploading(database: Database, id: string): Promise<QueueItem | null> {
  const row = await database
    .updateTable('queueItems')
    .set({ state: 'uploading' })
    .where('id', '=', id)
    .where('state', 'in', UNSENT_STATES)
    .returningAll()
    .executeTakeFirst();
  return row ? parseQueueRow(row) : null;
}

/** Changes nothing when sync confirmed the item during the attempt. */
export async function saveFailedAttempt(
  database: Database,
  id: string,
  { lastError, ...columns }: Delivery,
): Promise<void> {
  await database
    .updateTable('queueItems')
    .set({ ...columns, lastError: lastError && JSON.stringify(lastError) })
    .where('id', '=', id)
    .where('state', '=', 'uploading')
    .execute();
}

export async function markSent(database: Database, id: string, sentAtMs: number): Promise<void> {
  await database
    .updateTable('queueItems')
    .set({ state: 'sent', lastError: null, nextTryAtMs: null, sentAtMs })
    .where('id', '=', id)
    .execute();
}

/** Returns whether any item was `uploading`. */
export async function recoverUploadingItems(database: Database): Promise<boolean> {
  const rows = await database
    .updateTable('queueItems')
    .set({ state: 'pending' })
    .where('state', '=', 'uploading')
    .returning('id')
    .execute();
  return rows.length > 0;
}

/** Makes every item that is waiting for an attempt due, and returns their ids. */
export async function clearBackoffDelays(database: Database): Promise<string[]> {
  const rows = await database
    .updateTable('queueItems')
    .set({ nextTryAtMs: 0 })
    .where('state', 'in', UNSENT_STATES)
    .where('nextTryAtMs', 'is not', null)
    .returning('id')
    .execute();
  return rows.map((row) => row.id);
}

/** Resets the attempt count of the items that are in one of `states`, and makes them due. */
export async function requeueItems(database: Database, ids: string[], states: QueueState[]): Promise<void> {
  await database
    .updateTable('queueItems')
    .set(FIRST_ATTEMPT)
    .where('id', 'in', ids)
    .where('state', 'in', states)
    .execute();
}

export async function deleteQueueItem(database: Database, id: string): Promise<void> {
  await database.deleteFrom('queueItems').where('id', '=', id).execute();
}
