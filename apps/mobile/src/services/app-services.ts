import { type Locale, resolveLocale } from '@field-reporting/domain/locale';
import { createHttpClient } from '../api/http-client';
import {
  type DeviceDatabase,
  loadPreferences,
  openDeviceDatabase,
  type Preferences,
  savePreferences,
} from '../database/device-database';
import type { ServiceAdapters } from '../platform/service-adapters';
import { type Auth, createAuth } from './auth';
import { createObservable, type Observable } from './observable';

export interface AppServices {
  auth: Auth;
  deviceDatabase: DeviceDatabase;
  preferences: Observable<Preferences>;
  /** The phone's clock minus the server's, in whole minutes, as of the last response. */
  clockOffsetMinutes: Observable<number>;
  getLocale: () => Locale;
  updatePreferences: (changes: Partial<Preferences>) => Promise<void>;
}

/** Returns the one set of services that the UI and the background task share, opening it at the first call. */
export type ServiceLoader = () => Promise<AppServices>;

async function openAppServices(adapters: ServiceAdapters): Promise<AppServices> {
  const deviceDatabase = await openDeviceDatabase(await adapters.openSqlite('device.db'));
  const preferences = createObservable(await loadPreferences(deviceDatabase));
  const clockOffsetMinutes = createObservable(0);
  let serverTimeMs: number | null = null;

  function getLocale(): Locale {
    return preferences.getValue().locale ?? resolveLocale(adapters.getDeviceLanguageTag());
  }
  const http = createHttpClient(adapters, {
    getLocale,
    onServerTime(timeMs) {
      serverTimeMs = timeMs;
      clockOffsetMinutes.setValue(Math.round((adapters.clock.getNowMs() - timeMs) / 60_000));
    },
  });
  const auth = await createAuth({ adapters, http, deviceDatabase, getLocale, getServerTimeMs: () => serverTimeMs });

  async function updatePreferences(changes: Partial<Preferences>): Promise<void> {
    const previousLocale = getLocale();
    preferences.setValue(await savePreferences(deviceDatabase, changes));
    if (getLocale() !== previousLocale) void auth.session.getValue()?.sync.run();
  }

  return {
    auth,
    deviceDatabase,
    preferences,
    clockOffsetMinutes,
    getLocale,
    updatePreferences,
  };
}

export function createServiceLoader(adapters: ServiceAdapters): ServiceLoader {
  let services: Promise<AppServices> | undefined;
  return () => {
    services ??= openAppServices(adapters).catch((error: unknown) => {
      services = undefined;
      throw error;
    });
    return services;
  };
}
