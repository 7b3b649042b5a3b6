import type { Project } from '@field-reporting/domain/projects';
import { type RawBuilder, sql } from 'kysely';
import type { SyncList } from './sync-list';
import { SYNC_LISTS } from './sync-lists';

/** Changes at a write to one of the list's rows, and at a new sync epoch or role, which outdate its cursor. */
function buildVersionExpression({ table }: SyncList): RawBuilder<string> {
  return sql`left(md5(concat_ws(':', projects.sync_epoch, project_memberships.change_sequence, (
    select max(list_rows.change_sequence) from ${sql.table(table)} as list_rows where list_rows.project_id = projects.id
  ))), 12)`;
}

const NAME_VERSION_PAIRS = Object.entries(SYNC_LISTS).map(
  ([listName, list]) => sql`${sql.lit(listName)}, ${buildVersionExpression(list)}`,
);

/** A column for a query that joins `projects` to the caller's row of `project_memberships`. */
export const LIST_VERSIONS = sql<Project['listVersions']>`json_build_object(${sql.join(NAME_VERSION_PAIRS)})`;
