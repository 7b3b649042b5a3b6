import type { Weather } from '@field-reporting/domain/weather/weather';
import { parseJson } from '../json-column';
import type { Database } from '../user-database';

export async function findWeatherCache(
  database: Database,
  projectId: string,
): Promise<{ weather: Weather; checkedAtMs: number } | null> {
  const row = await database
    .selectFrom('weatherCache')
    .selectAll()
    .where('projectId', '=', projectId)
    .executeTakeFirst();
  return row ? { weather: parseJson(row.data), checkedAtMs: row.checkedAtMs } : null;
}

export async function saveWeatherCache(
  database: Database,
  projectId: string,
  weather: Weather,
  checkedAtMs: number,
): Promise<void> {
  await database
    .replaceInto('weatherCache')
    .values({ projectId, checkedAtMs, data: JSON.stringify(weather) })
    .execute();
}
