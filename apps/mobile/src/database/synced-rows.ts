import type { Report } from '@field-reporting/domain/reports/report';
import { buildSearchText } from '@field-reporting/domain/reports/search-text';
import { SYNC_LIST_NAMES, type SyncListName, type SyncPage } from '@field-reporting/domain/sync';
import type { Database } from './user-database';

const TABLE_BY_LIST = {
  locations: 'locations',
  members: 'members',
  activities: 'activities',
  manifests: 'manifests',
  inspections: 'inspections',
  'event-summaries': 'eventSummaries',
  reports: 'reports',
} as const satisfies Record<SyncListName, string>;

export interface ListKey {
  projectId: string;
  listName: SyncListName;
}

export async function findCursor(
  database: Database,
  { projectId, listName }: ListKey,
): Promise<{ cursor: string; isFullSync: boolean } | null> {
  const row = await database
    .selectFrom('syncCursors')
    .selectAll()
    .where('projectId', '=', projectId)
    .where('listName', '=', listName)
    .executeTakeFirst();
  return row ? { cursor: row.cursor, isFullSync: row.isFullSync === 1 } : null;
}

async function deleteCursor(transaction: Database, { projectId, listName }: ListKey): Promise<void> {
  await transaction
    .deleteFrom('syncCursors')
    .where('projectId', '=', projectId)
    .where('listName', '=', listName)
    .execute();
}

/** Rows stay readable until the full sync's last page, which deletes those that the server did not list again. */
export async function beginFullSync(transaction: Database, { projectId, listName }: ListKey): Promise<void> {
  await transaction
    .updateTable(TABLE_BY_LIST[listName])
    .set({ isStale: 1 })
    .where('projectId', '=', projectId)
    .execute();
  await deleteCursor(transaction, { projectId, listName });
}

export async function savePage(
  transaction: Database,
  { projectId, listName }: ListKey,
  page: SyncPage,
  isFullSync: boolean,
): Promise<void> {
  const table = TABLE_BY_LIST[listName];
  const rows = page.items.map((item) => ({
    projectId,
    id: item.id,
    isStale: 0,
    data: JSON.stringify(item),
    ...(listName === 'reports' && { searchText: buildSearchText(item as Report) }),
  }));
  if (rows.length > 0) await transaction.replaceInto(table).values(rows).execute();
  if (page.removedIds.length > 0)
    await transaction.deleteFrom(table).where('projectId', '=', projectId).where('id', 'in', page.removedIds).execute();
  if (isFullSync && !page.hasMore)
    await transaction.deleteFrom(table).where('projectId', '=', projectId).where('isStale', '=', 1).execute();
  await transaction
    .replaceInto('syncCursors')
    .values({ projectId, listName, cursor: page.cursor, isFullSync: Number(isFullSync && page.hasMore) })
    .execute();
}

export async function deleteList(transaction: Database, key: ListKey): Promise<void> {
  await transaction.deleteFrom(TABLE_BY_LIST[key.listName]).where('projectId', '=', key.projectId).execute();
  await deleteCursor(transaction, key);
}

export async function deleteSyncedRows(transaction: Database, projectId: string): Promise<void> {
  for (const listName of SYNC_LIST_NAMES) await deleteList(transaction, { projectId, listName });
  await transaction.deleteFrom('weatherCache').where('projectId', '=', projectId).execute();
}
