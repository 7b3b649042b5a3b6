import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import type { Job } from '../../jobs/job';
import type { Dependencies } from '../dependencies';
import { getIncomingDirectory, statIfExists } from './media-files';

const RETENTION_MS = 7 * 24 * 60 * 60_000;

/** The rows stay locked until their files are gone, so a concurrent claim or upload finds both or neither. */
async function removeUnclaimedUploads({ database, mediaDirectory }: Dependencies, cutoff: Date): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    const uploads = await transaction
      .deleteFrom('attachments')
      .where('ownerReportId', 'is', null)
      .where('lastActiveAt', '<', cutoff.toISOString())
      .returning('key')
      .execute();
    for (const { key } of uploads) await rm(path.join(mediaDirectory, key), { force: true });
  });
}

/** Goes by modification time, which also finds the temporary files of a killed process. */
async function removeIncomingFiles(mediaDirectory: string, cutoff: Date): Promise<void> {
  const directory = getIncomingDirectory(mediaDirectory);
  await mkdir(directory, { recursive: true });
  for (const fileName of await readdir(directory)) {
    const file = path.join(directory, fileName);
    const stats = await statIfExists(file);
    if (stats && stats.mtime < cutoff) await rm(file, { force: true });
  }
}

/** Removes uploads whose report never came. A phone that returns later uploads them again. */
export const removeAbandonedUploadsJob: Job = {
  name: 'remove_abandoned_uploads',
  schedule: '17 * * * *',
  async run(dependencies) {
    const cutoff = new Date(Date.now() - RETENTION_MS);
    await removeUnclaimedUploads(dependencies, cutoff);
    await removeIncomingFiles(dependencies.mediaDirectory, cutoff);
  },
};
