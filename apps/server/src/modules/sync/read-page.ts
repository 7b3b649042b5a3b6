import { FIRST_SYNC_DAYS, type SyncPage } from '@field-reporting/domain/sync';
import { addDays, getProjectDate } from '@field-reporting/domain/time';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { type Member, requirePermission } from '../auth/caller';
import { type Cursor, decodeCursor, encodeCursor } from './cursor';
import type { SyncList } from './sync-list';

const PAGE_ROW_COUNT = 200;
const NIL_UUID = '00000000-0000-0000-0000-000000000000';

interface Change {
  id: string;
  changeSequence: number;
  isVisible: boolean;
}

async function createFirstCursor(
  database: Database,
  { projectId, role, syncEpoch, timezone }: Member,
): Promise<Cursor> {
  const counter = await database
    .selectFrom('projectCounters')
    .select('changeSequence')
    .where('projectId', '=', projectId)
    .executeTakeFirstOrThrow();
  const today = getProjectDate(new Date().toISOString(), timezone);
  return {
    role,
    syncEpoch,
    changeSequence: 0,
    id: NIL_UUID,
    firstSyncSequence: counter.changeSequence,
    fromDate: addDays(today, -FIRST_SYNC_DAYS),
  };
}

async function listChanges(database: Database, member: Member, list: SyncList, cursor: Cursor): Promise<Change[]> {
  const id = sql.ref(list.idColumn);
  const { rows } = await sql<Change>`
    select ${id} as id, change_sequence, ${list.isVisible(member)} as is_visible
    from ${sql.table(list.table)}
    where project_id = ${member.projectId}
      and (change_sequence, ${id}) > (${cursor.changeSequence}, ${cursor.id})
      and case when change_sequence > ${cursor.firstSyncSequence}
        then ${list.wasEverVisible(member)}
        else (${list.isVisible(member)}) and (${list.isInFirstSync(cursor.fromDate)}) end
    order by change_sequence, ${id}
    limit ${PAGE_ROW_COUNT}`.execute(database);
  return rows;
}

export async function readSyncPage(
  database: Database,
  member: Member,
  list: SyncList,
  since: string | undefined,
): Promise<SyncPage> {
  if (list.requiredPermission) requirePermission(member, list.requiredPermission);
  const cursor = since ? decodeCursor(since) : await createFirstCursor(database, member);
  if (cursor.role !== member.role || cursor.syncEpoch !== member.syncEpoch) {
    return { items: [], removedIds: [], cursor: encodeCursor(cursor), hasMore: false, requiresFullSync: true };
  }

  const changes = await listChanges(database, member, list, cursor);
  const visibleIds = changes.filter((change) => change.isVisible).map((change) => change.id);
  const { id, changeSequence } = changes.at(-1) ?? cursor;
  return {
    items: visibleIds.length > 0 ? await list.loadItems(database, member, visibleIds) : [],
    removedIds: changes.filter((change) => !change.isVisible).map((change) => change.id),
    cursor: encodeCursor({ ...cursor, id, changeSequence }),
    hasMore: changes.length === PAGE_ROW_COUNT,
    requiresFullSync: false,
  };
}
