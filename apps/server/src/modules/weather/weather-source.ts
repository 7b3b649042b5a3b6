import type { Project } from '@field-reporting/domain/projects';
import type { Weather } from '@field-reporting/domain/weather/weather';

type Site = Pick<Project, 'id' | 'siteLat' | 'siteLon' | 'timezone'>;

export interface WeatherSource {
  /** Returns the days from `fromDate` onward. */
  getForecast(site: Site, fromDate: string): Promise<Pick<Weather, 'issuedAt' | 'days'>>;
}
