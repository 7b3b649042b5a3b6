import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { Caller } from './caller';
import type { SessionClaims } from './tokens';

const ACTIVE_MEMBERSHIPS = sql<Caller['memberships']>`(
  select coalesce(json_agg(json_build_object(
    'projectId', project_id, 'role', role, 'timezone', timezone, 'syncEpoch', sync_epoch)), '[]')
  from project_memberships join projects on projects.id = project_id
  where project_memberships.user_id = users.id and project_memberships.is_active)`;

export async function insertSession(database: Database, userId: string): Promise<string> {
  const { id } = await database.insertInto('sessions').values({ userId }).returning('id').executeTakeFirstOrThrow();
  return id;
}

/**
 * Returns undefined unless both the session and the account are still active. Every request runs it,
 * so it is SQL text, which is much quicker to compile than a chain of query builder calls.
 */
export async function findCaller(database: Database, claims: SessionClaims): Promise<Caller | undefined> {
  const { rows } = await sql<Caller>`
    select user_id, org_id, is_admin, ${ACTIVE_MEMBERSHIPS} as memberships
    from sessions join users on users.id = user_id
    where sessions.id = ${claims.sessionId} and revoked_at is null
      and last_used_at > now() - interval '60 days' and sessions.created_at > now() - interval '180 days'
      and users.id = ${claims.userId} and org_id = ${claims.orgId} and is_active`.execute(database);
  return rows[0];
}

export async function recordSessionUse(database: Database, sessionId: string): Promise<void> {
  await database
    .updateTable('sessions')
    .set({ lastUsedAt: sql`now()` })
    .where('id', '=', sessionId)
    .execute();
}

export async function revokeSession(database: Database, sessionId: string): Promise<void> {
  await database
    .updateTable('sessions')
    .set({ revokedAt: sql`now()` })
    .where('id', '=', sessionId)
    .execute();
}
