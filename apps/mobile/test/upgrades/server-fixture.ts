import { execFileSync } from 'node:child_process';
import { cpSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { sql } from 'kysely';
import { createDatabaseIfMissing } from '../../../server/dev/local-postgres';
import { connectDatabase } from '../../../server/src/database/database';

// graphile-worker migrates its own schema.
const DUMP_OPTIONS = [
  '--inserts',
  '--no-owner',
  '--no-privileges',
  '--no-comments',
  '--exclude-schema=graphile_worker',
];
/** Comments, psql commands and session settings, which differ between PostgreSQL versions. */
const VERSION_SPECIFIC_LINE = /^(--|\\|SET ).*\n+/gm;

export function saveServer(server, directory) {
  const dump = execFileSync('pg_dump', [...DUMP_OPTIONS, server.databaseUrl], { encoding: 'utf8' });
  writeFileSync(path.join(directory, 'server.sql'), dump.replace(VERSION_SPECIFIC_LINE, '').replace(/\n+/g, '\n'));
  cpSync(server.mediaDirectory, path.join(directory, 'server-media'), { recursive: true });
}

/** Call it before `server.start`, which applies the migrations. */
export async function restoreServer(server, directory) {
  await createDatabaseIfMissing(server.databaseName);
  // The dump clears its connection's search_path, so it cannot use the server's pool.
  const database = connectDatabase(server.databaseUrl);
  await sql.raw(readFileSync(path.join(directory, 'server.sql'), 'utf8')).execute(database);
  await database.destroy();
  cpSync(path.join(directory, 'server-media'), server.mediaDirectory, { recursive: true });
}
