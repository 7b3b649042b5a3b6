import { randomBytes } from 'node:crypto';
import { existsSync, mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import cors from '@fastify/cors';
import { run } from 'graphile-worker';
import { buildApp } from '../src/build-app';
import { connectDatabase } from '../src/database/database';
import { migrateDatabase } from '../src/database/migrate';
import { buildLoggerOptions } from '../src/http/logging';
import { buildRunnerOptions } from '../src/jobs/runner';
import type { Dependencies } from '../src/modules/dependencies';
import { consoleMailer } from './console-mailer';
import { seedDemoData } from './demo-data/seed-demo-data';
import { createDevWeatherSource } from './fake-weather-source';
import { buildDatabaseUrl, createDatabaseIfMissing, PostgresUnreachableError } from './local-postgres';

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

try {
  await createDatabaseIfMissing(new URL(DATABASE_URL).pathname.slice(1));
} catch (error) {
  if (!(error instanceof PostgresUnreachableError)) throw error;
  console.error(error.message);
  process.exit(1);
}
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
await migrateDatabase(database);

const app = await buildApp(dependencies, { logger: buildLoggerOptions('warn') });
await run(buildRunnerOptions(dependencies, DATABASE_URL, app.log));
await seedDemoData(dependencies);
// The preview runs on another port.
await app.register(cors, { origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/, methods: '*', exposedHeaders: ['Date'] });
console.log(`Server listening at ${await app.listen({ host: HOST, port: Number(PORT) })}`);
