import { addDays } from '@field-reporting/domain/time';
import type { Database } from '../src/database/database';
import { createStoredWeatherSource } from '../src/modules/weather/stored-weather-source';
import type { WeatherSource } from '../src/modules/weather/weather-source';
import { ONSHORE_SITE } from './demo-data/sites';
import fakeDays from './fake-weather-days.json' with { type: 'json' };

/** Fixed days, dated from today. */
export const fakeWeatherSource: WeatherSource = {
  getForecast(site, fromDate) {
    const isOnshore = site.siteLat === ONSHORE_SITE.project.siteLat;
    const days = fakeDays.map((day, index) => ({
      ...day,
      date: addDays(fromDate, index),
      waveHeightM: isOnshore ? null : day.waveHeightM,
    }));
    return Promise.resolve({ issuedAt: new Date().toISOString(), days });
  },
};

/** The real source, with the fake answering for projects that have no records. */
export function createDevWeatherSource(database: Database): WeatherSource {
  const storedSource = createStoredWeatherSource(database);
  return {
    async getForecast(site, fromDate) {
      const forecast = await storedSource.getForecast(site, fromDate);
      return forecast.days.length > 0 ? forecast : fakeWeatherSource.getForecast(site, fromDate);
    },
  };
}
