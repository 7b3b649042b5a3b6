import { sql } from 'kysely';
import type { Database } from './database';

/** Makes other transactions that lock `name`, on any server process, wait until `transaction` ends. */
export async function lockUntilCommit(transaction: Database, name: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`.execute(transaction);
}
