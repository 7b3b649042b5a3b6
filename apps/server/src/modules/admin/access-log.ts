import type { AccessAction, AccessLogPage } from '@field-reporting/domain/admin/access-log';
import type { Role } from '@field-reporting/domain/permissions';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { OrganisationWrite } from './transactions';

const PAGE_ROW_COUNT = 100;

interface AccessChange {
  userId: string;
  action: AccessAction;
  projectId?: string;
  role?: Role;
  email?: string | null;
}

export async function logAccessChanges(
  { transaction, orgId, actorId }: OrganisationWrite,
  changes: AccessChange[],
): Promise<void> {
  await sql`
    insert into access_log (org_id, actor_id, user_id, action, project_id, role, email)
    select ${orgId}, ${actorId}, * from json_to_recordset(${JSON.stringify(changes)})
      as changes ("userId" uuid, action text, "projectId" uuid, role text, email text)`.execute(transaction);
}

export function logAccessChange(write: OrganisationWrite, change: AccessChange): Promise<void> {
  return logAccessChanges(write, [change]);
}

/** Returns the newest entries whose id is below `beforeId`. */
export async function readAccessLog(
  database: Database,
  orgId: string,
  beforeId = Number.MAX_SAFE_INTEGER,
): Promise<AccessLogPage> {
  const rows = await database
    .selectFrom('accessLog')
    .innerJoin('users', 'users.id', 'accessLog.userId')
    .leftJoin('users as actors', 'actors.id', 'accessLog.actorId')
    .leftJoin('projects', 'projects.id', 'accessLog.projectId')
    .select([
      'accessLog.id',
      'accessLog.createdAt',
      'actors.displayName as actorName',
      'users.displayName as userName',
      'action',
      'projects.name as projectName',
      'role',
      'accessLog.email',
    ])
    .where('accessLog.orgId', '=', orgId)
    .where('accessLog.id', '<', beforeId)
    .orderBy('accessLog.id', 'desc')
    .limit(PAGE_ROW_COUNT + 1)
    .execute();
  return { items: rows.slice(0, PAGE_ROW_COUNT), hasMore: rows.length > PAGE_ROW_COUNT };
}
