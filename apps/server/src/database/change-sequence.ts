import { sql } from 'kysely';
import type { Database } from './database';

// The clock term keeps phones' cursors valid after an older backup is restored.
export const NEXT_CHANGE_SEQUENCE = sql<number>`greatest(change_sequence + 1, (extract(epoch from clock_timestamp()) * 1000000)::bigint)`;

/**
 * Returns the `change_sequence` for every synced row that `transaction` writes in the project. It
 * locks the project's counter until commit, so sequence order is commit order. To avoid deadlocks,
 * call it before writing any synced row, and for several projects in the order of their ids.
 */
export async function advanceChangeSequence(transaction: Database, projectId: string): Promise<number> {
  const { changeSequence } = await transaction
    .updateTable('projectCounters')
    .set({ changeSequence: NEXT_CHANGE_SEQUENCE })
    .where('projectId', '=', projectId)
    .returning('changeSequence')
    .executeTakeFirstOrThrow();
  return changeSequence;
}

/** Runs `writeRows` in a transaction that holds one project's counter. */
export function writeToProject<Result>(
  database: Database,
  projectId: string,
  writeRows: (transaction: Database, changeSequence: number) => Promise<Result>,
): Promise<Result> {
  return database
    .transaction()
    .execute(async (transaction) => writeRows(transaction, await advanceChangeSequence(transaction, projectId)));
}

/** Returns the sequence of the project's last committed write. */
export async function readChangeSequence(database: Database, projectId: string): Promise<number> {
  const { changeSequence } = await database
    .selectFrom('projectCounters')
    .select('changeSequence')
    .where('projectId', '=', projectId)
    .executeTakeFirstOrThrow();
  return changeSequence;
}
