import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

const DEBIAN_SOCKET_DIRECTORY = '/var/run/postgresql';

// For a URL that names no user. pg reads $USER, which containers often lack, whereas psql asks the system.
pg.defaults.user = userInfo().username;

export class PostgresUnreachableError extends Error {}

/** Returns the URL of `databaseName` on the server in DATABASE_URL, or else on the local server's Unix socket. */
export function buildDatabaseUrl(databaseName: string): string {
  const socketDirectory = existsSync(DEBIAN_SOCKET_DIRECTORY) ? DEBIAN_SOCKET_DIRECTORY : '/tmp';
  const serverUrl = process.env.DATABASE_URL ?? `postgresql:///?host=${socketDirectory}&user=${userInfo().username}`;
  // `URL` rejects a user without a host, as in postgresql://user@/database?host=/tmp.
  return serverUrl.replace(/^(\w+:\/\/[^/?]*)[^?]*/, `$1/${databaseName}`);
}

async function connectMaintenanceClient(): Promise<pg.Client> {
  const client = new pg.Client(buildDatabaseUrl('postgres'));
  try {
    await client.connect();
  } catch (error) {
    throw new PostgresUnreachableError(
      `Cannot connect to PostgreSQL (${String(error)}): start it, or set DATABASE_URL to postgresql://user:password@host/database for a user who can create databases.`,
      { cause: error },
    );
  }
  return client;
}

/** Runs `task` while no other process runs one with the same `lockName`. It needs no database of its own. */
export async function runWithLock<Result>(lockName: string, task: () => Promise<Result>): Promise<Result> {
  const client = await connectMaintenanceClient();
  try {
    await client.query('select pg_advisory_lock(hashtextextended($1, 0))', [lockName]);
    return await task();
  } finally {
    await client.end();
  }
}

export async function createDatabaseIfMissing(databaseName: string, templateName = 'template0'): Promise<void> {
  const client = await connectMaintenanceClient();
  try {
    const { rowCount } = await client.query('select from pg_database where datname = $1', [databaseName]);
    if (rowCount === 0) {
      await client.query(
        `create database ${pg.escapeIdentifier(databaseName)} template ${pg.escapeIdentifier(templateName)} encoding 'UTF8'`,
      );
    }
  } finally {
    await client.end();
  }
}

export async function dropDatabase(databaseName: string): Promise<void> {
  const client = await connectMaintenanceClient();
  try {
    await client.query(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`);
  } finally {
    await client.end();
  }
}
