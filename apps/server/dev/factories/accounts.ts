import { randomUUID } from 'node:crypto';
import type { Role } from '@field-reporting/domain/permissions';
import type { Insertable, Selectable } from 'kysely';
import { writeToProject } from '../../src/database/change-sequence';
import type { Database, Tables } from '../../src/database/database';

export async function insertOrganisation(database: Database, name = 'Test organisation'): Promise<string> {
  const { id } = await database.insertInto('organisations').values({ name }).returning('id').executeTakeFirstOrThrow();
  return id;
}

export function insertUser(
  database: Database,
  values: { orgId: string } & Partial<Insertable<Tables['users']>>,
): Promise<Selectable<Tables['users']>> {
  return database
    .insertInto('users')
    .values({ email: `${randomUUID()}@example.com`, displayName: 'Test user', ...values })
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function insertProject(
  database: Database,
  values: { orgId: string } & Partial<Insertable<Tables['projects']>>,
): Promise<Selectable<Tables['projects']>> {
  const project = await database
    .insertInto('projects')
    .values({ name: 'Test project', siteLat: 53.25, siteLon: 1.38, timezone: 'Europe/London', ...values })
    .returningAll()
    .executeTakeFirstOrThrow();
  await database.insertInto('projectCounters').values({ projectId: project.id }).execute();
  return project;
}

export async function insertMembership(
  database: Database,
  values: { projectId: string; userId: string; role: Role },
): Promise<void> {
  await writeToProject(database, values.projectId, (transaction, changeSequence) =>
    transaction
      .insertInto('projectMemberships')
      .values({ ...values, changeSequence })
      .execute(),
  );
}

export function insertLocation(
  database: Database,
  values: { projectId: string; name: string } & Partial<Insertable<Tables['locations']>>,
): Promise<Selectable<Tables['locations']>> {
  return writeToProject(database, values.projectId, (transaction, changeSequence) =>
    transaction
      .insertInto('locations')
      .values({ kind: 'turbine', ...values, changeSequence })
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
}
