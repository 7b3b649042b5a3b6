import { type RawBuilder, sql } from 'kysely';

const COLUMN_BY_TABLE = { inspections: 'assignee_ids', manifests: 'person_ids', plannedActivities: 'user_ids' };

/** The value of `former_<column>` in an update that sets the table's people to `nextIds`: every id ever removed. */
export function buildFormerIds(
  table: keyof typeof COLUMN_BY_TABLE,
  nextIds: string[] | RawBuilder<string[]>,
): RawBuilder<string[]> {
  const currentIds = sql.ref(`${table}.${COLUMN_BY_TABLE[table]}`);
  const formerIds = sql.ref(`${table}.former_${COLUMN_BY_TABLE[table]}`);
  return sql`array(select unnest(${currentIds} || ${formerIds}) except select unnest(${nextIds}::uuid[]))`;
}
