import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { buildDatabaseUrl } from '../../dev/local-postgres';
import { connectDatabase } from '../../src/database/database';
import { migrateDatabase } from '../../src/database/migrate';
import { database } from '../support/test-server';

test("reads a timestamp from before standard time in the database's time zone", async () => {
  const timestamp = '1027-01-08T09:00:00.000Z';

  const { rows } = await database.transaction().execute(async (transaction) => {
    await sql`set local timezone = 'Europe/Madrid'`.execute(transaction);
    return sql`select ${timestamp}::timestamptz as timestamp`.execute(transaction);
  });

  expect(rows).toEqual([{ timestamp }]);
});

test('limits how long an idle transaction can hold its locks', async () => {
  const { rows } = await sql`select current_setting('idle_in_transaction_session_timeout') as timeout`.execute(
    database,
  );

  expect(rows).toEqual([{ timeout: '1min' }]);
});

test('names the setting when the database to migrate does not exist', async () => {
  const missingDatabase = connectDatabase(buildDatabaseUrl('field_reporting_missing'));
  onTestFinished(() => missingDatabase.destroy());

  await expect(migrateDatabase(missingDatabase)).rejects.toThrow(/DATABASE_URL.*field_reporting_missing/);
});
