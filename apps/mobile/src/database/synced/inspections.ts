import type { Inspection } from '@field-reporting/domain/plans';
import { parseJson } from '../json-column';
import type { Database } from '../user-database';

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
