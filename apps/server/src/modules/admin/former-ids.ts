import { type RawBuilder, sql } from 'kysely';

/** The value of `former_<column>` in an update that sets `column` to `nextIds`: everyone who was ever taken off. */
export function buildFormerIds(
  column: 'assignee_ids' | 'person_ids' | 'user_ids',
  nextIds: string[],
): RawBuilder<string[]> {
  return sql`array(
    select unnest(${sql.ref(column)} || ${sql.ref(`former_${column}`)}) except select unnest(${nextIds}::uuid[]))`;
}
