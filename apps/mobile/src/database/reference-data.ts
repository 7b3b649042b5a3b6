import type { Inspection } from '@field-reporting/domain/plans';
import type { Location, ProjectMember } from '@field-reporting/domain/projects';
import { compareNames } from '@field-reporting/domain/text';
import { sql } from 'kysely';
import { parseJson } from './json-column';
import type { Database } from './user-database';

export async function listLocations(database: Database, projectId: string): Promise<Location[]> {
  const rows = await database.selectFrom('locations').select('data').where('projectId', '=', projectId).execute();
  return rows.map((row) => parseJson(row.data)).sort((first, second) => compareNames(first.name, second.name));
}

export async function listMembers(database: Database, projectId: string): Promise<ProjectMember[]> {
  const rows = await database.selectFrom('members').select('data').where('projectId', '=', projectId).execute();
  return rows
    .map((row) => parseJson(row.data))
    .sort((first, second) => compareNames(first.displayName, second.displayName));
}

export async function findInspection(
  database: Database,
  projectId: string,
  inspectionId: string,
): Promise<Inspection | null> {
  const row = await database
    .selectFrom('inspections')
    .select('data')
    .where('projectId', '=', projectId)
    .where('id', '=', inspectionId)
    .executeTakeFirst();
  return row ? parseJson(row.data) : null;
}

export async function findInspectionByPoint(
  database: Database,
  projectId: string,
  pointId: string,
): Promise<Inspection | null> {
  const row = await database
    .selectFrom('inspections')
    .select('data')
    .where('projectId', '=', projectId)
    .where(sql<boolean>`exists (select 1 from json_each(data, '$.points') where value ->> 'id' = ${pointId})`)
    .limit(1)
    .executeTakeFirst();
  return row ? parseJson(row.data) : null;
}
