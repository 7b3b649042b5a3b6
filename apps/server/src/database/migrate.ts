import { sql } from 'kysely';
import { type Migration, Migrator } from 'kysely/migration';
import type { Database } from './database';
import { accountsMigration } from './migrations/001-accounts';
import { projectsMigration } from './migrations/002-projects';
import { plansMigration } from './migrations/003-plans';
import { reportsMigration } from './migrations/004-reports';
import { attachmentsMigration } from './migrations/005-attachments';
import { weatherMigration } from './migrations/006-weather';
import { accessLogMigration } from './migrations/007-access-log';
import { followUpMigration } from './migrations/008-follow-up';

function createMigration(statements: string): Migration {
  return {
    async up(database) {
      await sql.raw(statements).execute(database);
    },
  };
}

// A released migration never changes. Add a new one instead.
const MIGRATIONS = {
  '001-accounts': createMigration(accountsMigration),
  '002-projects': createMigration(projectsMigration),
  '003-plans': createMigration(plansMigration),
  '004-reports': createMigration(reportsMigration),
  '005-attachments': createMigration(attachmentsMigration),
  '006-weather': createMigration(weatherMigration),
  '007-access-log': createMigration(accessLogMigration),
  '008-follow-up': createMigration(followUpMigration),
};

export class DatabaseUnreachableError extends Error {}

async function assertConnection(database: Database): Promise<void> {
  try {
    await sql`select 1`.execute(database);
  } catch (error) {
    throw new DatabaseUnreachableError(`Cannot connect to the database in DATABASE_URL. ${String(error)}`);
  }
}

/** Applies pending migrations in one transaction, under a lock that other server processes wait for. */
export async function migrateDatabase(database: Database): Promise<void> {
  await assertConnection(database);
  const migrator = new Migrator({ db: database, provider: { getMigrations: () => Promise.resolve(MIGRATIONS) } });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}
