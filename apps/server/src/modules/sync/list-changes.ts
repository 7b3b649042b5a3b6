import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { Member } from '../auth/caller';
import type { Cursor } from './cursor';
import type { SyncList } from './sync-list';

/** Together they bound a request's memory, since a single item can have megabytes. */
const BATCH_ROW_COUNT = 25;
const MAX_LOADED_JSON_LENGTH = 1_000_000;

interface Change {
  id: string;
  changeSequence: number;
  isVisible: boolean;
}

/** `item` is null for a row that the member no longer sees. `json` is what the change adds to a page. */
export interface LoadedChange {
  id: string;
  changeSequence: number;
  item: { id: string } | null;
  json: string;
}

export async function listChanges(
  database: Database,
  member: Member,
  list: SyncList,
  cursor: Cursor,
  limit: number,
): Promise<Change[]> {
  const id = sql.ref(list.idColumn);
  const { rows } = await sql<Change>`
    select ${id} as id, change_sequence, ${list.isVisible(member)} as is_visible
    from ${sql.table(list.table)}
    where project_id = ${member.projectId}
      and (change_sequence, ${id}) > (${cursor.changeSequence}, ${cursor.id})
      and (${list.wasEverVisible(member)})
      and (change_sequence > ${cursor.firstSyncSequence}
        or (${list.isVisible(member)}) and (${list.isInFirstSync(cursor.fromDate)}))
    order by change_sequence, ${id}
    limit ${limit}`.execute(database);
  return rows;
}

/** Loads the items of the leading `changes`, and stops once it has enough for a page. */
export async function loadChanges(
  database: Database,
  member: Member,
  list: SyncList,
  changes: Change[],
): Promise<LoadedChange[]> {
  const loadedChanges: LoadedChange[] = [];
  let jsonLength = 0;
  for (let start = 0; start < changes.length; start += BATCH_ROW_COUNT) {
    const batch = changes.slice(start, start + BATCH_ROW_COUNT);
    const visibleIds = batch.filter((change) => change.isVisible).map((change) => change.id);
    const items = visibleIds.length > 0 ? await list.loadItems(database, member, visibleIds) : [];
    for (const { id, changeSequence } of batch) {
      const item = items.find((candidate) => candidate.id === id) ?? null;
      const json = JSON.stringify(item ?? id);
      loadedChanges.push({ id, changeSequence, item, json });
      jsonLength += json.length;
      if (jsonLength > MAX_LOADED_JSON_LENGTH) return loadedChanges;
    }
  }
  return loadedChanges;
}
