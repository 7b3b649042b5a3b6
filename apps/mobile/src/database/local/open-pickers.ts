import type { Database } from '../user-database';

export async function findOpenPickerTarget(database: Database): Promise<string | null> {
  const row = await database.selectFrom('openPickers').select('targetId').executeTakeFirst();
  return row?.targetId ?? null;
}

export async function clearOpenPicker(database: Database): Promise<void> {
  await database.deleteFrom('openPickers').execute();
}

export async function recordOpenPicker(database: Database, targetId: string): Promise<void> {
  await clearOpenPicker(database);
  await database.insertInto('openPickers').values({ targetId }).execute();
}
