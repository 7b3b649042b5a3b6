import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { sql } from 'kysely';
import type { Job } from '../../jobs/job';
import type { Dependencies } from '../dependencies';
import { getIncomingDirectory, statIfExists } from './media-files';

const RETENTION_MS = 7 * 24 * 60 * 60_000;

/**
 * A row stays locked until its file is removed, so a concurrent claim or upload finds both or neither.
 * Each upload has its own transaction, so that a lost connection, which releases the lock, also ends the loop.
 */
async function removeUnclaimedUploads({ database, mediaDirectory }: Dependencies, cutoff: Date): Promise<void> {
  const isAbandoned = sql<boolean>`owner_report_id is null and last_active_at < ${cutoff}`;
  const uploads = await database
    .selectFrom('attachments')
    .select('id')
    .where(isAbandoned)
    .orderBy('lastActiveAt')
    .execute();
  for (const { id } of uploads) {
    await database.transaction().execute(async (transaction) => {
      const deletedUpload = await transaction
        .deleteFrom('attachments')
        .where('id', '=', id)
        .where(isAbandoned)
        .returning('key')
        .executeTakeFirst();
      if (deletedUpload) await rm(path.join(mediaDirectory, deletedUpload.key), { force: true });
    });
  }
}

/** Selects by modification time, which also finds the temporary files of a killed process. */
async function removeIncomingFiles(mediaDirectory: string, cutoff: Date): Promise<void> {
  const directory = getIncomingDirectory(mediaDirectory);
  await mkdir(directory, { recursive: true });
  for (const fileName of await readdir(directory)) {
    const file = path.join(directory, fileName);
    const stats = await statIfExists(file);
    if (stats && stats.mtime < cutoff) await rm(file, { force: true });
  }
}

/** Removes uploads that no report has claimed. A phone that reconnects later uploads them again. */
export const removeAbandonedUploadsJob: Job = {
  name: 'remove_abandoned_uploads',
  schedule: '17 * * * *',
  async run(dependencies) {
    const cutoff = new Date(Date.now() - RETENTION_MS);
    await removeUnclaimedUploads(dependencies, cutoff);
    await removeIncomingFiles(dependencies.mediaDirectory, cutoff);
  },
};
