import type { Report } from '@field-reporting/domain/reports/report';
import { findLocalReport, type LocalReport } from '../../database/local/local-reports';
import { requeueItems } from '../../database/local/queue-items';
import { listSyncedCopiesOfUnsentReports, listUnsyncedReportIds } from '../../database/reconciliation';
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
  for (const synced of await listSyncedCopiesOfUnsentReports(transaction, projectId)) {
    const local = await findLocalReport(transaction, synced.id);
    if (local && isSameRevision(local, synced)) await saveReceipt(transaction, synced);
  }
}

/** Queues again the sent reports that a complete listing lacks, as it does after a restore from backup. */
export async function requeueMissingReports(transaction: Database, projectId: string): Promise<void> {
  await requeueItems(transaction, await listUnsyncedReportIds(transaction, projectId), ['sent']);
}
