import { type RawBuilder, sql } from 'kysely';
import type { Database } from './database';

export function buildLockQuery(name: string): RawBuilder<unknown> {
  return sql`select pg_advisory_xact_lock(hashtextextended(${name}, 0))`;
}

/** Makes other transactions that lock `name`, on any server process, wait until `transaction` ends. */
export async function lockUntilCommit(transaction: Database, name: string): Promise<void> {
  await buildLockQuery(name).execute(transaction);
}
