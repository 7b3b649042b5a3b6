import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { database } from '../support/test-server';

test("reads a timestamp from before standard time in the database's time zone", async () => {
  const timestamp = '1027-01-08T09:00:00.000Z';

  const { rows } = await database.transaction().execute(async (transaction) => {
    await sql`set local timezone = 'Europe/Madrid'`.execute(transaction);
    return sql`select ${timestamp}::timestamptz as timestamp`.execute(transaction);
  });

  expect(rows).toEqual([{ timestamp }]);
});
