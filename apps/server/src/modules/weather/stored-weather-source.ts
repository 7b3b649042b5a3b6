import type { Database } from '../../database/database';
import type { WeatherSource } from './weather-source';

const FORECAST_DAY_COUNT = 8;

/** Reads the weather records that the organisation loaded. */
export function createStoredWeatherSource(database: Database): WeatherSource {
  return {
    async getForecast(site, fromDate) {
      const records = await database
        .selectFrom('weatherRecords')
        .selectAll()
        .where('projectId', '=', site.id)
        .where('date', '>=', fromDate)
        .orderBy('date')
        .limit(FORECAST_DAY_COUNT)
        .execute();
      return { issuedAt: records[0]?.loadedAt ?? null, days: records.map(({ projectId, loadedAt, ...day }) => day) };
    },
  };
}
