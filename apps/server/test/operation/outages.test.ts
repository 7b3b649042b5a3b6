import { renameSync, rmSync, writeFileSync } from 'node:fs';
import { expect, onTestFinished, test } from 'vitest';
import { buildDatabaseUrl } from '../../dev/local-postgres';
import { buildApp } from '../../src/build-app';
import { connectDatabase } from '../../src/database/database';
import { createMember, createProject } from '../support/accounts';
import { app, dependencies } from '../support/test-server';
import { putBytes, startUpload } from '../support/uploads';

/** Replaces the directory with a file, since permissions do not stop a test that runs as root. */
async function sendWithoutMediaDirectory(sendRequest) {
  const { mediaDirectory } = dependencies;
  renameSync(mediaDirectory, `${mediaDirectory}.moved`);
  writeFileSync(mediaDirectory, '');
  try {
    return await sendRequest();
  } finally {
    rmSync(mediaDirectory);
    renameSync(`${mediaDirectory}.moved`, mediaDirectory);
  }
}

async function sendWithoutDatabase(request) {
  const database = connectDatabase(buildDatabaseUrl('field_reporting_missing'));
  const appWithoutDatabase = await buildApp({ ...dependencies, database });
  onTestFinished(() => Promise.all([appWithoutDatabase.close(), database.destroy()]));
  return appWithoutDatabase.inject(request);
}

test('is healthy when the database and media directory work', async () => {
  expect((await app.inject('/health')).json()).toEqual({ status: 'ok' });
});

test('is unhealthy without its media directory', async () => {
  expect((await sendWithoutMediaDirectory(() => app.inject('/health'))).statusCode).toBe(503);
});

test('is unhealthy without its database', async () => {
  expect((await sendWithoutDatabase('/health')).statusCode).toBe(503);
});

test('does not refuse a refresh token during a database outage', async () => {
  const { refreshToken } = await createMember(await createProject(), 'technician');

  const response = await sendWithoutDatabase({ method: 'POST', url: '/auth/refresh', payload: { refreshToken } });

  expect(response.statusCode).toBe(500);
});

test('fails an upload only for as long as the media directory is unwritable', async () => {
  const { url, bytes } = await startUpload();

  expect((await sendWithoutMediaDirectory(() => putBytes(url, bytes))).statusCode).toBe(500);
  expect((await putBytes(url, bytes)).statusCode).toBe(200);
});
