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

/** Returns undefined unless both the session and the account are still active. */
export function findCaller(database: Database, claims: SessionClaims): Promise<Caller | undefined> {
  return database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.userId', 'users.orgId', 'users.isAdmin', ACTIVE_MEMBERSHIPS.as('memberships')])
    .where('sessions.id', '=', claims.sessionId)
    .where('sessions.revokedAt', 'is', null)
    .where('sessions.lastUsedAt', '>', sql<string>`now() - interval '60 days'`)
    .where('sessions.createdAt', '>', sql<string>`now() - interval '180 days'`)
    .where('users.id', '=', claims.userId)
    .where('users.orgId', '=', claims.orgId)
    .where('users.isActive', '=', true)
    .executeTakeFirst();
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
