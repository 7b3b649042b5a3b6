import { sql } from 'kysely';
import { connectDatabase, type Database } from '../database/database';
import { migrateDatabase } from '../database/migrate';
import { CommandError, EXIT_CODES } from './command-error';

/** What the entry point hands to the commands. */
export interface CommandEnvironment {
  databaseUrl: string | undefined;
  workingDirectory: string;
  printOutput: (text: string) => void;
  printError: (text: string) => void;
}

async function assertConnection(database: Database): Promise<void> {
  try {
    await sql`select 1`.execute(database);
  } catch (error) {
    throw new CommandError(`Cannot connect to the database in DATABASE_URL. ${String(error)}`, EXIT_CODES.failure);
  }
}

/** Migrates first, so that a command works before the server's first start. */
export async function runWithDatabase<Result>(
  databaseUrl: string | undefined,
  runQueries: (database: Database) => Promise<Result>,
): Promise<Result> {
  if (!databaseUrl) {
    throw new CommandError('DATABASE_URL is required: postgresql://user:password@host/database', EXIT_CODES.usage);
  }
  const database = connectDatabase(databaseUrl);
  try {
    await assertConnection(database);
    await migrateDatabase(database);
    return await runQueries(database);
  } finally {
    await database.destroy();
  }
}
