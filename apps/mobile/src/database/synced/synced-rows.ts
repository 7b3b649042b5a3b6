import type { Inspection } from '@field-reporting/domain/plans';
import type { Report } from '@field-reporting/domain/reports/report';
import { buildSearchText } from '@field-reporting/domain/reports/search-text';
import {
  type Fragment,
  SYNC_ITEM_SCHEMAS,
  SYNC_LIST_NAMES,
  type SyncListName,
  type SyncPage,
} from '@field-reporting/domain/sync';
import * as v from 'valibot';
import type { Database } from '../user-database';
import { buildInspectionSearchText } from './inspection-headers';

export const TABLE_BY_LIST = {
  locations: 'locations',
  members: 'members',
  activities: 'activities',
  manifests: 'manifests',
  inspections: 'inspections',
  actions: 'actions',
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

async function saveItems(
  transaction: Database,
  { projectId, listName }: ListKey,
  items: SyncPage['items'],
): Promise<void> {
  const rows = items.map((item) => ({
    projectId,
    id: item.id,
    isStale: 0,
    data: JSON.stringify(item),
    ...(listName === 'reports' && { searchText: buildSearchText(item as Report) }),
    ...(listName === 'inspections' && { searchText: buildInspectionSearchText(item as Inspection) }),
  }));
  if (rows.length > 0) await transaction.replaceInto(TABLE_BY_LIST[listName]).values(rows).execute();
}

/** Saves the item that `fragment` completes. Until then, returns the item's text so far. */
async function appendFragment(transaction: Database, key: ListKey, fragment: Fragment): Promise<string> {
  const saved = await transaction
    .selectFrom('syncCursors')
    .select('partialItem')
    .where('projectId', '=', key.projectId)
    .where('listName', '=', key.listName)
    .executeTakeFirst();
  const itemJson = saved && !fragment.isFirst ? saved.partialItem + fragment.text : fragment.text;
  if (!fragment.isLast) return itemJson;
  await saveItems(transaction, key, [v.parse(SYNC_ITEM_SCHEMAS[key.listName], JSON.parse(itemJson))]);
  return '';
}

export async function savePage(
  transaction: Database,
  key: ListKey,
  page: SyncPage,
  isFullSync: boolean,
): Promise<void> {
  const { projectId, listName } = key;
  await saveItems(transaction, key, page.items);
  const partialItem = page.fragment ? await appendFragment(transaction, key, page.fragment) : '';

  const deleteQuery = transaction.deleteFrom(TABLE_BY_LIST[listName]).where('projectId', '=', projectId);
  if (page.removedIds.length > 0) await deleteQuery.where('id', 'in', page.removedIds).execute();
  if (isFullSync && !page.hasMore) await deleteQuery.where('isStale', '=', 1).execute();

  await transaction
    .replaceInto('syncCursors')
    .values({ projectId, listName, cursor: page.cursor, isFullSync: Number(isFullSync && page.hasMore), partialItem })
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
