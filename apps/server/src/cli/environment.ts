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
    await migrateDatabase(database);
    return await runQueries(database);
  } finally {
    await database.destroy();
  }
}
