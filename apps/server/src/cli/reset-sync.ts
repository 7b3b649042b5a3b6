import { sql } from 'kysely';
import { advanceChangeSequence } from '../database/change-sequence';
import type { Database } from '../database/database';

export interface ResetSyncOptions {
  /** Off by default, because a signed-out phone sends nothing until its user signs in again. */
  signOutEveryone?: boolean;
}

/** Makes every phone sync in full after a restore. Returns the number of projects. */
export function resetSync(database: Database, { signOutEveryone = false }: ResetSyncOptions = {}): Promise<number> {
  return database.transaction().execute(async (transaction) => {
    const projects = await transaction.selectFrom('projects').select('id').orderBy('id').execute();
    // A phone reads a project's lists, and so detects the new epoch, only when the counter differs from its own.
    for (const project of projects) await advanceChangeSequence(transaction, project.id);
    await transaction
      .updateTable('projects')
      .set({ syncEpoch: sql`gen_random_uuid()` })
      .execute();

    // The backup can hold sign-in codes that have since been used.
    await transaction.deleteFrom('signInCodes').execute();
    if (signOutEveryone) {
      await transaction
        .updateTable('sessions')
        .set({ revokedAt: sql`now()` })
        .where('revokedAt', 'is', null)
        .execute();
    }
    return projects.length;
  });
}
