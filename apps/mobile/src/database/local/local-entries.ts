import { parseJson } from '../json-column';
import type { Database, LocalAttachment, LocalEntry, QueueError, QueueState } from '../user-database';
import { listAttachments } from './attachments';

/** An entry that is unsent, or sent since the last sync began. */
export interface UnsyncedEntry extends LocalEntry {
  state: QueueState;
  lastError: QueueError | null;
  attachments: LocalAttachment[];
}

export async function insertLocalEntry(database: Database, entry: LocalEntry): Promise<void> {
  await database
    .insertInto('localEntries')
    .values({ id: entry.id, data: JSON.stringify(entry) })
    .execute();
}

export async function findLocalEntry(database: Database, entryId: string): Promise<LocalEntry | null> {
  const row = await database.selectFrom('localEntries').select('data').where('id', '=', entryId).executeTakeFirst();
  return row ? parseJson(row.data) : null;
}

export async function deleteLocalEntry(database: Database, entryId: string): Promise<void> {
  await database.deleteFrom('localEntries').where('id', '=', entryId).execute();
}

/** Returns the entries in sending order. */
export async function listUnsyncedEntries(database: Database, projectId: string): Promise<UnsyncedEntry[]> {
  const rows = await database
    .selectFrom('localEntries')
    .innerJoin('queueItems', 'queueItems.id', 'localEntries.id')
    .select(['data', 'state', 'lastError'])
    .where('projectId', '=', projectId)
    .where((eb) => eb('state', '<>', 'sent').or('isSynced', '=', 0))
    .orderBy('position')
    .execute();
  const entries = rows.map(({ data, state, lastError }) => ({
    ...parseJson(data),
    state,
    lastError: lastError === null ? null : parseJson(lastError),
  }));
  const attachmentIds = entries.flatMap((entry) => entry.attachmentIds);
  const attachments = await listAttachments(database, attachmentIds);
  return entries.map((entry) => ({
    ...entry,
    attachments: attachments.filter(({ reportId }) => reportId === entry.id),
  }));
}

export function listEntriesAwaitingSync(database: Database): Promise<{ id: string; projectId: string }[]> {
  return database
    .selectFrom('localEntries')
    .innerJoin('queueItems', 'queueItems.id', 'localEntries.id')
    .select(['localEntries.id', 'projectId'])
    .where('state', '=', 'sent')
    .where('isSynced', '=', 0)
    .execute();
}

export async function markEntriesSynced(database: Database, entryIds: string[]): Promise<void> {
  await database.updateTable('localEntries').set({ isSynced: 1 }).where('id', 'in', entryIds).execute();
}
