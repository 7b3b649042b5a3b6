import { getProjectDate } from '@field-reporting/domain/time';
import type { Weather } from '@field-reporting/domain/weather/weather';
import type { FastifyBaseLogger } from 'fastify';
import { readChangeSequence } from '../../database/change-sequence';
import type { Database } from '../../database/database';
import { ApiError } from '../../http/api-error';
import type { Dependencies } from '../dependencies';
import { WEATHER_UNAVAILABLE } from './errors';

const CACHE_LIFETIME_MS = 60 * 60_000;

/** Saves nothing if the project has changed since `changeSequence`, because that write may have cleared the cache. */
function saveCache(database: Database, projectId: string, changeSequence: number, weather: Weather): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const counter = await transaction
      .selectFrom('projectCounters')
      .select('changeSequence')
      .where('projectId', '=', projectId)
      .forShare()
      .executeTakeFirstOrThrow();
    if (counter.changeSequence !== changeSequence) return;

    const columns = { fetchedAt: weather.fetchedAt, issuedAt: weather.issuedAt, days: JSON.stringify(weather.days) };
    await transaction
      .insertInto('weatherCache')
      .values({ projectId, ...columns })
      .onConflict((conflict) => conflict.column('projectId').doUpdateSet(columns))
      .execute();
  });
}

async function refreshCache({ database, weatherSource }: Dependencies, projectId: string): Promise<Weather> {
  const changeSequence = await readChangeSequence(database, projectId);
  const site = await database
    .selectFrom('projects')
    .select(['id', 'siteLat', 'siteLon', 'timezone'])
    .where('id', '=', projectId)
    .executeTakeFirstOrThrow();
  const fetchedAt = new Date().toISOString();
  const { issuedAt, days } = await weatherSource.getForecast(site, getProjectDate(fetchedAt, site.timezone));
  const weather = { fetchedAt, issuedAt, days, stale: false };
  await saveCache(database, projectId, changeSequence, weather);
  return weather;
}

/** Answers from the cache for an hour, and after that only when the source fails. */
export async function getWeather(
  dependencies: Dependencies,
  projectId: string,
  logger: FastifyBaseLogger,
): Promise<Weather> {
  const cached = await dependencies.database
    .selectFrom('weatherCache')
    .select(['fetchedAt', 'issuedAt', 'days'])
    .where('projectId', '=', projectId)
    .executeTakeFirst();
  if (cached && Date.now() - Date.parse(cached.fetchedAt) < CACHE_LIFETIME_MS) return { ...cached, stale: false };
  try {
    return await refreshCache(dependencies, projectId);
  } catch (error) {
    logger.warn(error, `The weather source failed for project ${projectId}`);
    if (cached) return { ...cached, stale: true };
    throw new ApiError(
      WEATHER_UNAVAILABLE,
      `The weather source failed, and project ${projectId} has no cached forecast`,
    );
  }
}
