import { parseJson } from '../json-column';
import type { Database, EntryInput } from '../user-database';

export async function upsertEntrySnapshot(database: Database, input: EntryInput): Promise<void> {
  await database
    .replaceInto('entrySnapshots')
    .values({ id: input.id, projectId: input.projectId, input: JSON.stringify(input) })
    .execute();
}

export async function listEntrySnapshots(database: Database, projectId: string): Promise<EntryInput[]> {
  const rows = await database.selectFrom('entrySnapshots').select('input').where('projectId', '=', projectId).execute();
  return rows.map((row) => parseJson(row.input));
}

export async function deleteEntrySnapshot(database: Database, entryId: string): Promise<void> {
  await database.deleteFrom('entrySnapshots').where('id', '=', entryId).execute();
}
