import type { DateRange } from '@field-reporting/domain/admin/records';
import type { WeatherDay } from '@field-reporting/domain/weather/weather';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import type { ProjectWrite } from './transactions';

export function listWeatherRecords(database: Database, projectId: string, range: DateRange): Promise<WeatherDay[]> {
  return database
    .selectFrom('weatherRecords')
    .select(['date', 'tempMaxC', 'tempMinC', 'windSpeedKmh', 'windGustKmh', 'windDirDeg', 'waveHeightM', 'conditions'])
    .where('projectId', '=', projectId)
    .where('date', '>=', range.from)
    .where('date', '<=', range.to)
    .orderBy('date')
    .execute();
}

export async function clearWeatherCache({ transaction, projectId }: ProjectWrite): Promise<void> {
  await transaction.deleteFrom('weatherCache').where('projectId', '=', projectId).execute();
}

/** Creates or updates the record of `day.date`. A field that `day` leaves out keeps its stored value. */
export async function saveWeatherRecord(
  write: ProjectWrite,
  day: Partial<WeatherDay> & { date: string },
): Promise<void> {
  await write.transaction
    .insertInto('weatherRecords')
    .values({ ...day, projectId: write.projectId })
    .onConflict((conflict) => conflict.columns(['projectId', 'date']).doUpdateSet({ ...day, loadedAt: sql`now()` }))
    .execute();
  await clearWeatherCache(write);
}

/** No report refers to a weather record, so it is deleted rather than archived. */
export async function deleteWeatherRecord(write: ProjectWrite, date: string): Promise<void> {
  await write.transaction
    .deleteFrom('weatherRecords')
    .where('projectId', '=', write.projectId)
    .where('date', '=', date)
    .execute();
  await clearWeatherCache(write);
}
