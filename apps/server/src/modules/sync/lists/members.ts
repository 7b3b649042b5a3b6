import type { ProjectMember } from '@field-reporting/domain/projects';
import { sql } from 'kysely';
import type { SyncList } from '../sync-list';

export const memberList: SyncList = {
  table: 'project_memberships',
  idColumn: 'user_id',
  isVisible: () => sql`is_active and (select is_active from users where users.id = user_id)`,
  wasEverVisible: () => sql`true`,
  isInFirstSync: () => sql`true`,
  loadItems: (database, member, ids): Promise<ProjectMember[]> =>
    database
      .selectFrom('projectMemberships')
      .innerJoin('users', 'users.id', 'projectMemberships.userId')
      .select(['id', 'displayName', 'role'])
      .where('projectId', '=', member.projectId)
      .where('id', 'in', ids)
      .execute(),
};
