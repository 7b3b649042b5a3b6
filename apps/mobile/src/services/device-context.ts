import type { Locale } from '@field-reporting/domain/locale';
import type { HttpClient } from '../api/http-client';
import type { DeviceDatabase } from '../database/device-database';
import type { ServiceAdapters } from '../platform/service-adapters';

/** What the services of every user on one phone share. */
export interface DeviceContext {
  adapters: ServiceAdapters;
  http: HttpClient;
  deviceDatabase: DeviceDatabase;
  getLocale: () => Locale;
  /** The server's clock at its last valid response, or null before the first. */
  getServerTimeMs: () => number | null;
}
