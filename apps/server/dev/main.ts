import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { runMigrations } from 'graphile-worker';
import pg from 'pg';
import { buildApp } from '../src/build-app';
import { connectDatabase } from '../src/database/database';
import { migrateDatabase } from '../src/database/migrate';
import { buildLoggerOptions } from '../src/http/logging';
import { buildRunnerOptions, runJobs } from '../src/jobs/runner';
import type { Dependencies } from '../src/modules/dependencies';
import { consoleMailer } from './console-mailer';
import { seedDemoData } from './demo-data/seed-demo-data';
import { createDevWeatherSource } from './fake-weather-source';
import { buildDatabaseUrl, createDatabaseIfMissing, PostgresUnreachableError, runWithLock } from './local-postgres';
import { allowPreviewRequests } from './preview-cors';

const DATA_DIRECTORY = path.resolve(import.meta.dirname, '../../../.data');

/** The key is random per checkout, and kept so that a restart signs nobody out. */
function loadSigningKey(): string {
  const keyFile = path.join(DATA_DIRECTORY, 'jwt-secret');
  mkdirSync(DATA_DIRECTORY, { recursive: true });
  if (!existsSync(keyFile)) writeFileSync(keyFile, randomBytes(32).toString('hex'), { mode: 0o600 });
  return readFileSync(keyFile, 'utf8');
}

const {
  DATABASE_URL = buildDatabaseUrl('field_reporting_dev'),
  HOST = '127.0.0.1',
  PORT = '3000',
  MEDIA_DIRECTORY = path.join(DATA_DIRECTORY, 'media'),
  PUBLIC_URL = `http://localhost:${PORT}`,
} = process.env;

async function startServer(databaseName: string): Promise<void> {
  await createDatabaseIfMissing(databaseName);
  mkdirSync(MEDIA_DIRECTORY, { recursive: true });
  const database = connectDatabase(DATABASE_URL);
  const dependencies: Dependencies = {
    database,
    mailer: consoleMailer,
    weatherSource: createDevWeatherSource(database),
    mediaDirectory: MEDIA_DIRECTORY,
    jwtSecret: loadSigningKey(),
    publicUrl: PUBLIC_URL,
  };
  const app = await buildApp(dependencies, { logger: buildLoggerOptions('warn') });
  const runnerOptions = buildRunnerOptions(dependencies, DATABASE_URL, app.log);
  await migrateDatabase(database);
  await runMigrations(runnerOptions);
  await seedDemoData(dependencies);

  void runJobs(runnerOptions, app.log, new AbortController().signal);
  await allowPreviewRequests(app);
  console.log(`Server listening at ${await app.listen({ host: HOST, port: Number(PORT) })}`);
}

try {
  const { database: databaseName = '' } = new pg.Client(DATABASE_URL);
  // The lock serialises servers that start together, so that the database and its demo data are created once.
  await runWithLock(databaseName, () => startServer(databaseName));
} catch (error) {
  if (!(error instanceof PostgresUnreachableError)) throw error;
  console.error(error.message);
  process.exit(1);
}
