import type { Report } from '@field-reporting/domain/reports/report';
import { sql } from 'kysely';
import { parseJson } from '../../database/json-column';
import { findLocalReport, type LocalReport } from '../../database/local-reports';
import { requeueItems } from '../../database/queue-items';
import type { Database } from '../../database/user-database';
import { saveReceipt } from '../upload-queue/send-report';

/** Both contents are the output of one schema, so their keys are in the same order. */
function isSameRevision(local: LocalReport, synced: Report): boolean {
  return (
    JSON.stringify([local.revision, local.content, local.attachmentIds]) ===
    JSON.stringify([synced.revision, synced.content, synced.attachments.map(({ id }) => id)])
  );
}

/** Marks as sent the queued reports that arrived by sync, whose response was lost. */
export async function confirmSyncedReports(transaction: Database, projectId: string): Promise<void> {
  const rows = await transaction
    .selectFrom('reports')
    .select('data')
    .where('projectId', '=', projectId)
    .where(
      'id',
      'in',
      transaction.selectFrom('queueItems').select('id').where('state', 'in', ['pending', 'uploading', 'failed']),
    )
    .execute();
  for (const synced of rows.map((row) => parseJson(row.data))) {
    const local = await findLocalReport(transaction, synced.id);
    if (local && isSameRevision(local, synced)) await saveReceipt(transaction, synced);
  }
}

/** Queues again the sent reports that a complete listing lacks, as it does after a restore from backup. */
export async function requeueMissingReports(transaction: Database, projectId: string): Promise<void> {
  const rows = await transaction
    .selectFrom('localReports')
    .leftJoin('reports', (join) =>
      join.onRef('reports.projectId', '=', 'localReports.projectId').onRef('reports.id', '=', 'localReports.id'),
    )
    .select('localReports.id')
    .where('localReports.projectId', '=', projectId)
    .where('localReports.revision', '>', sql<number>`coalesce(reports.data ->> 'revision', 0)`)
    .execute();
  await requeueItems(
    transaction,
    rows.map((row) => row.id),
    ['sent'],
  );
}
