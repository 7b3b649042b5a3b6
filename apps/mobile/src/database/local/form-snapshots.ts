import { parseJson } from '../json-column';
import type { Database, ReportInput } from '../user-database';

export async function upsertSnapshot(database: Database, input: ReportInput, updatedAt: string): Promise<void> {
  await database
    .replaceInto('formSnapshots')
    .values({ id: input.id, projectId: input.projectId, updatedAt, input: JSON.stringify(input) })
    .execute();
}

export async function findSnapshot(database: Database, reportId: string): Promise<ReportInput | null> {
  const row = await database.selectFrom('formSnapshots').select('input').where('id', '=', reportId).executeTakeFirst();
  return row ? parseJson(row.input) : null;
}

export async function listSnapshots(database: Database, projectId: string): Promise<ReportInput[]> {
  const rows = await database
    .selectFrom('formSnapshots')
    .select('input')
    .where('projectId', '=', projectId)
    .orderBy('updatedAt', 'desc')
    .execute();
  return rows.map((row) => parseJson(row.input));
}

export async function deleteSnapshot(database: Database, reportId: string): Promise<void> {
  await database.deleteFrom('formSnapshots').where('id', '=', reportId).execute();
}
