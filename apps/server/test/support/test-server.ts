// Importing this module gives a test file its own application, database and media directory.
import { randomBytes } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, inject } from 'vitest';
import { buildDatabaseUrl, createDatabaseIfMissing, dropDatabase } from '../../dev/local-postgres';
import { buildApp } from '../../src/build-app';
import { connectDatabase } from '../../src/database/database';
import { createStoredWeatherSource } from '../../src/modules/weather/stored-weather-source';

const databaseName = `field_reporting_test_${randomBytes(6).toString('hex')}`;
await createDatabaseIfMissing(databaseName, inject('templateName'));

export const databaseUrl = buildDatabaseUrl(databaseName);
export const database = connectDatabase(databaseUrl);
export const sentMails = [];
export const dependencies = {
  database,
  mailer: { sendMail: async (mail) => void sentMails.push(mail) },
  weatherSource: createStoredWeatherSource(database),
  mediaDirectory: mkdtempSync(path.join(tmpdir(), 'field-reporting-')),
  jwtSecret: randomBytes(32).toString('hex'),
  publicUrl: 'https://reports.example.com',
};
export const app = await buildApp(dependencies);

afterAll(async () => {
  await app.close();
  await database.destroy();
  await dropDatabase(databaseName);
  rmSync(dependencies.mediaDirectory, { recursive: true });
});
