import type { WeatherDay } from '@field-reporting/domain/weather/weather';
import type { Generated, JSONColumnType } from 'kysely';

export interface WeatherTables {
  weatherRecords: WeatherDay & { projectId: string; loadedAt: Generated<string> };
  weatherCache: { projectId: string; fetchedAt: string; issuedAt: string | null; days: JSONColumnType<WeatherDay[]> };
}
