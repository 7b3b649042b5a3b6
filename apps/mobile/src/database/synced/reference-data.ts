import type { Location, ProjectMember } from '@field-reporting/domain/projects';
import { sortByName } from '@field-reporting/domain/text';
import { parseJson } from '../json-column';
import type { Database } from '../user-database';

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
