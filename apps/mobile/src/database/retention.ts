import { UNFINISHED_ACTION_STATUSES } from '@field-reporting/domain/follow-up/action';
import { OPEN_STATUSES } from '@field-reporting/domain/reports/report';
import type { Database } from './user-database';

/** Deletes the reports and entries that the server received before `sentBeforeMs`, and returns the paths of their files. */
export async function deleteSentItems(transaction: Database, sentBeforeMs: number): Promise<string[]> {
  const expiredIds = transaction
    .selectFrom('queueItems')
    .select('id')
    .where('state', '=', 'sent')
    .where('sentAtMs', '<', sentBeforeMs);
  const attachments = await transaction
    .deleteFrom('attachments')
    .where('reportId', 'in', expiredIds)
    .returning('path')
    .execute();
  await transaction.deleteFrom('localReports').where('id', 'in', expiredIds).execute();
  await transaction.deleteFrom('localEntries').where('id', 'in', expiredIds).execute();
  await transaction.deleteFrom('queueItems').where('id', 'in', expiredIds).execute();
  return attachments.map(({ path }) => path);
}

/** Deletes the synced rows dated before `fromDate`, except open ones and reports that also have a local row. */
export async function deleteOldSyncedRows(transaction: Database, fromDate: string): Promise<void> {
  await transaction.deleteFrom('activities').where('date', '<', fromDate).execute();
  await transaction.deleteFrom('manifests').where('returnAt', '<', fromDate).execute();
  await transaction.deleteFrom('eventSummaries').where('occurredAt', '<', fromDate).execute();
  await transaction.deleteFrom('inspections').where('date', '<', fromDate).where('state', '<>', 'open').execute();
  await transaction
    .deleteFrom('actions')
    .where('dueDate', '<', fromDate)
    .where('status', 'not in', UNFINISHED_ACTION_STATUSES)
    .execute();
  await transaction
    .deleteFrom('reports')
    .where('date', '<', fromDate)
    .where('status', 'not in', OPEN_STATUSES)
    .where('id', 'not in', transaction.selectFrom('localReports').select('id'))
    .execute();
}

/** Deletes the attachment rows of forms that were never saved. */
export async function deleteOrphanAttachmentRows(database: Database): Promise<void> {
  await database
    .deleteFrom('attachments')
    .where('reportId', 'not in', database.selectFrom('localReports').select('id'))
    .where('reportId', 'not in', database.selectFrom('formSnapshots').select('id'))
    .where('reportId', 'not in', database.selectFrom('entrySnapshots').select('id'))
    .where('reportId', 'not in', database.selectFrom('queueItems').select('id'))
    .execute();
}

export async function listAttachmentPaths(database: Database): Promise<string[]> {
  const attachments = await database.selectFrom('attachments').select('path').execute();
  return attachments.map(({ path }) => path);
}
