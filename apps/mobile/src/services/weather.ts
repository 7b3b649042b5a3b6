import { WeatherSchema } from '@field-reporting/domain/weather/weather';
import { findWeatherCache, saveWeatherCache } from '../database/synced/weather-cache';
import type { UserContext } from './user-context';

const CACHE_LIFETIME_MS = 60 * 60_000;

/** Never rejects for a failed request: the card then shows the cache with its age. */
export async function refreshWeather(
  { api, database, adapters, notifyChange }: UserContext,
  projectId: string,
): Promise<void> {
  const weather = await api
    .requestJson({ method: 'GET', path: `/projects/${projectId}/weather`, responseSchema: WeatherSchema })
    .catch(() => null);
  if (!weather) return;
  await saveWeatherCache(database, projectId, weather, adapters.clock.getNowMs());
  notifyChange();
}

export async function refreshOutdatedWeather(context: UserContext, projectId: string): Promise<void> {
  const cache = await findWeatherCache(context.database, projectId);
  // The absolute value covers a phone clock that was set back.
  const isFresh =
    cache &&
    !cache.weather.stale &&
    Math.abs(context.adapters.clock.getNowMs() - cache.checkedAtMs) < CACHE_LIFETIME_MS;
  if (!isFresh) await refreshWeather(context, projectId);
}
