import type { Attachment } from '@field-reporting/domain/attachments';
import type { Inspection } from '@field-reporting/domain/plans';
import type { Location, ProjectMember } from '@field-reporting/domain/projects';
import { sortByName } from '@field-reporting/domain/text';
import { parseJson } from './json-column';
import type { Database } from './user-database';

export async function listLocations(database: Database, projectId: string): Promise<Location[]> {
  const rows = await database.selectFrom('locations').select('data').where('projectId', '=', projectId).execute();
  const locations = rows.map((row) => parseJson(row.data));
  return sortByName(locations, ({ name }) => name);
}

export async function findLocation(
  database: Database,
  projectId: string,
  locationId: string,
): Promise<Location | null> {
  const row = await database
    .selectFrom('locations')
    .select('data')
    .where('projectId', '=', projectId)
    .where('id', '=', locationId)
    .executeTakeFirst();
  return row ? parseJson(row.data) : null;
}

export async function listMembers(database: Database, projectId: string): Promise<ProjectMember[]> {
  const rows = await database.selectFrom('members').select('data').where('projectId', '=', projectId).execute();
  const members = rows.map((row) => parseJson(row.data));
  return sortByName(members, ({ displayName }) => displayName);
}

export async function listInspections(
  database: Database,
  projectId: string,
  inspectionIds: string[],
): Promise<Inspection[]> {
  const rows = await database
    .selectFrom('inspections')
    .select('data')
    .where('projectId', '=', projectId)
    .where('id', 'in', inspectionIds)
    .execute();
  return rows.map((row) => parseJson(row.data));
}

export async function findInspection(
  database: Database,
  projectId: string,
  inspectionId: string,
): Promise<Inspection | null> {
  const [inspection] = await listInspections(database, projectId, [inspectionId]);
  return inspection ?? null;
}

export async function findInspectionByPoint(
  database: Database,
  projectId: string,
  pointId: string,
): Promise<Inspection | null> {
  const point = await database
    .selectFrom('inspectionPoints')
    .select('inspectionId')
    .where('projectId', '=', projectId)
    .where('id', '=', pointId)
    .executeTakeFirst();
  return point ? findInspection(database, projectId, point.inspectionId) : null;
}

export async function listSyncedAttachments(
  database: Database,
  projectId: string,
  reportId: string,
): Promise<Attachment[]> {
  const row = await database
    .selectFrom('reports')
    .select('data')
    .where('projectId', '=', projectId)
    .where('id', '=', reportId)
    .executeTakeFirst();
  return row ? parseJson(row.data).attachments : [];
}
