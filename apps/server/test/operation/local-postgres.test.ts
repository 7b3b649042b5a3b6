import { randomBytes } from 'node:crypto';
import { expect, onTestFinished, test, vi } from 'vitest';
import { buildDatabaseUrl, createDatabaseIfMissing, dropDatabase, runWithLock } from '../../dev/local-postgres';

test.each([
  ['postgresql://user@/first?host=/tmp', 'postgresql://user@/second?host=/tmp'],
  ['postgres://user:password@localhost:5433', 'postgres://user:password@localhost:5433/second'],
])('names another database on the server of %s', (serverUrl, expectedUrl) => {
  vi.stubEnv('DATABASE_URL', serverUrl);
  onTestFinished(() => void vi.unstubAllEnvs());

  expect(buildDatabaseUrl('second')).toBe(expectedUrl);
});

test('lets dev servers that start together create one database', async () => {
  const databaseName = `field_reporting_test_${randomBytes(6).toString('hex')}`;
  onTestFinished(() => dropDatabase(databaseName));
  const createDatabase = () => runWithLock(databaseName, () => createDatabaseIfMissing(databaseName));

  const results = await Promise.allSettled([createDatabase(), createDatabase()]);

  expect(results.map(({ status }) => status)).toEqual(['fulfilled', 'fulfilled']);
});
