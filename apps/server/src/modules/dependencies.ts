import type { Database } from '../database/database';
import type { Mailer } from '../mail/mailer';
import type { WeatherSource } from './weather/weather-source';

/** What an entry point hands to `buildApp`. */
export interface Dependencies {
  database: Database;
  mailer: Mailer;
  weatherSource: WeatherSource;
  mediaDirectory: string;
  jwtSecret: string;
  /** The server's address as users reach it, for links in mail. */
  publicUrl: string;
}
