import type { SyncPage, SyncQuery } from '@field-reporting/domain/sync';
import { readChangeSequence } from '../../database/change-sequence';
import type { Database } from '../../database/database';
import { type Member, requirePermission } from '../auth/caller';
import { createFirstCursor, type Cursor, decodeCursor, encodeCursor, moveCursorPast, moveCursorToEnd } from './cursor';
import { buildNextFragment } from './fragments';
import { listChanges, loadChanges, type LoadedChange } from './list-changes';
import { countFittingTexts } from './page-size';
import type { SyncList } from './sync-list';

const MAX_PAGE_ROW_COUNT = 200;

function buildPage(changes: LoadedChange[], cursor: Cursor): SyncPage {
  return {
    items: changes.flatMap(({ item }) => item ?? []),
    removedIds: changes.filter(({ item }) => item === null).map(({ id }) => id),
    cursor: encodeCursor(cursor),
    hasMore: false,
    requiresFullSync: false,
  };
}

async function buildFragmentPage(change: LoadedChange, cursor: Cursor): Promise<SyncPage> {
  const { fragment, fragmentProgress } = await buildNextFragment(change.json, cursor.fragmentProgress);
  const nextCursor = fragment.isLast ? moveCursorPast(cursor, change) : { ...cursor, fragmentProgress };
  return { ...buildPage([], nextCursor), fragment, hasMore: true };
}

export async function readSyncPage(
  database: Database,
  member: Member,
  list: SyncList,
  { since, acceptsFragments }: SyncQuery,
): Promise<SyncPage> {
  if (list.requiredPermission) requirePermission(member, list.requiredPermission);

  // Read before the rows, so that every write up to this sequence has committed when they are listed.
  const projectSequence = await readChangeSequence(database, member.projectId);
  const cursor = since ? decodeCursor(since, member) : createFirstCursor(member, projectSequence);
  if (!cursor) return { ...buildPage([], createFirstCursor(member, projectSequence)), requiresFullSync: true };

  const limit = cursor.fragmentProgress ? 1 : MAX_PAGE_ROW_COUNT;
  const changes = await listChanges(database, member, list, cursor, limit);
  const loadedChanges = await loadChanges(database, member, list, changes);
  const fittingCount = await countFittingTexts(loadedChanges.map((change) => change.json));
  const [firstChange] = loadedChanges;
  if (firstChange && fittingCount === 0 && acceptsFragments) return buildFragmentPage(firstChange, cursor);

  // A client that does not accept fragments gets an oversized item whole.
  const pageChanges = loadedChanges.slice(0, Math.max(fittingCount, 1));
  const nextCursor = moveCursorPast(cursor, pageChanges.at(-1) ?? cursor);
  const hasMore = pageChanges.length < changes.length || changes.length === limit;
  return { ...buildPage(pageChanges, hasMore ? nextCursor : moveCursorToEnd(nextCursor, projectSequence)), hasMore };
}
