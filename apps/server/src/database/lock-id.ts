import { sql } from 'kysely';
import type { Database } from './database';

/**
 * Serializes the transactions that write one client-generated `id`, whether or not its row exists and
 * whichever project they name. Call it before `advanceChangeSequence`.
 */
export async function lockId(transaction: Database, id: string): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${id}, 0))`.execute(transaction);
}
