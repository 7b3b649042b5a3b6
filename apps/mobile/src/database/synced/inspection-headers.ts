import type { Inspection } from '@field-reporting/domain/plans';
import { normalizeText, sortByName } from '@field-reporting/domain/text';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Database, UserTables } from '../user-database';

export type InspectionHeader = Pick<Inspection, 'id' | 'title' | 'date' | 'locationId' | 'locationName'>;

export type InspectionView = Inspection['state'] | 'missingNcr';

export interface HeaderFilter {
  projectId: string;
  view: InspectionView;
  /** Null matches every assignee. */
  assigneeId: string | null;
  searchWords: string[];
  excludedIds: string[];
  /** The points that have an NCR which their `ncrCount` lacks. */
  localNcrPointIds: string[];
}

export function buildInspectionSearchText({ locationName, title }: InspectionHeader): string {
  return normalizeText(`${locationName} ${title}`);
}

function selectHeaders(
  database: Database,
  { projectId, view, assigneeId, searchWords, excludedIds, localNcrPointIds }: HeaderFilter,
): SelectQueryBuilder<UserTables, 'inspections', InspectionHeader> {
  let query = database
    .selectFrom('inspections')
    .select(['id', 'title', 'date', 'locationId', 'locationName'])
    .where('projectId', '=', projectId)
    .where('id', 'not in', excludedIds);
  if (assigneeId) query = query.where(sql<boolean>`instr(assignee_ids, ${assigneeId}) > 0`);
  for (const word of searchWords) query = query.where(sql<boolean>`instr(search_text, ${word}) > 0`);
  if (view !== 'missingNcr') return query.where('state', '=', view);
  return query.where(
    'id',
    'in',
    database
      .selectFrom('inspectionPoints')
      .select('inspectionId')
      .where('projectId', '=', projectId)
      .where('result', '=', 'not_ok')
      .where('ncrCount', '=', 0)
      .where('id', 'not in', localNcrPointIds),
  );
}

/** Returns the first `minCount` matches by date and the rest of their last day, since SQLite cannot sort a day naturally. */
export async function listFirstHeaders(
  database: Database,
  filter: HeaderFilter,
  dateOrder: 'asc' | 'desc',
  minCount: number,
): Promise<InspectionHeader[]> {
  const query = selectHeaders(database, filter);
  const lastHeader = await query
    .orderBy('date', dateOrder)
    .limit(1)
    .offset(minCount - 1)
    .executeTakeFirst();
  if (!lastHeader) return query.execute();
  return query.where('date', dateOrder === 'asc' ? '<=' : '>=', lastHeader.date).execute();
}

export async function countHeaders(database: Database, filter: HeaderFilter): Promise<number> {
  const { headerCount } = await selectHeaders(database, filter)
    .clearSelect()
    .select((eb) => eb.fn.countAll<number>().as('headerCount'))
    .executeTakeFirstOrThrow();
  return headerCount;
}

/** Returns the locations that have inspections, archived locations included. */
export async function listInspectedLocations(
  database: Database,
  projectId: string,
  today: string,
): Promise<{ locationId: string; locationName: string; inspectionCount: number; todayCount: number }[]> {
  const locations = await database
    .selectFrom('inspections')
    .select([
      'locationId',
      'locationName',
      sql<number>`count(*)`.as('inspectionCount'),
      sql<number>`sum(date = ${today})`.as('todayCount'),
    ])
    .where('projectId', '=', projectId)
    .groupBy('locationId')
    .execute();
  return sortByName(locations, ({ locationName }) => locationName);
}

export async function listInspectionIdsAtLocation(
  database: Database,
  projectId: string,
  locationId: string,
): Promise<string[]> {
  const rows = await database
    .selectFrom('inspections')
    .select('id')
    .where('projectId', '=', projectId)
    .where('locationId', '=', locationId)
    .execute();
  return rows.map(({ id }) => id);
}
