import { FIRST_SYNC_DAYS } from '@field-reporting/domain/sync';
import { addDays, getProjectDate } from '@field-reporting/domain/time';
import {
  deleteOldSyncedRows,
  deleteOrphanAttachmentRows,
  deleteSentItems,
  listAttachmentPaths,
} from '../database/retention';
import { getAttachmentDirectory } from './attachments/storage';
import { commitAndDeleteFiles } from './edits';
import type { UserContext } from './user-context';

const SENT_ITEM_RETENTION_MS = 30 * 24 * 60 * 60_000;
/** The extra day covers every project's time zone, so the phone keeps all that a first sync brings. */
const SYNCED_ROW_RETENTION_DAYS = FIRST_SYNC_DAYS + 1;

/** Ages are measured on the server's clock alone, so a jump of the phone's clock deletes nothing. */
export async function deleteExpiredData(context: UserContext, serverTimeMs: number): Promise<void> {
  const today = getProjectDate(new Date(serverTimeMs).toISOString(), 'utc');
  await commitAndDeleteFiles(context, async (transaction) => {
    const paths = await deleteSentItems(transaction, serverTimeMs - SENT_ITEM_RETENTION_MS);
    await deleteOldSyncedRows(transaction, addDays(today, -SYNCED_ROW_RETENTION_DAYS));
    return paths;
  });
}

/**
 * Deletes the attachment rows and files that a killed process or a failed write left behind. An attachment
 * that is being added looks the same, so this must end before a form can open.
 */
export async function deleteOrphanAttachments({ user, database, adapters }: UserContext): Promise<void> {
  await deleteOrphanAttachmentRows(database);
  const usedPaths = new Set(await listAttachmentPaths(database));
  const directoryPath = getAttachmentDirectory(user.id);
  for (const fileName of await adapters.files.listFileNames(directoryPath)) {
    const path = `${directoryPath}/${fileName}`;
    if (!usedPaths.has(path)) await adapters.files.deleteFile(path);
  }
}
