import { markSent, requeueItems, UNSENT_STATES } from '../../database/local/queue-items';
import { listQueuedEntries } from '../../database/reconciliation';
import type { Database } from '../../database/user-database';

/**
 * Marks as sent the queued entries that arrived by sync, whose response was lost. Also queues again those that
 * were refused because one of `listedReports` was missing, as it is after a restore until its author resends it.
 */
export async function reconcileUnsentEntries(
  transaction: Database,
  projectId: string,
  listedReports: { id: string }[],
): Promise<void> {
  const entries = await listQueuedEntries(transaction, projectId, UNSENT_STATES);
  for (const { id, reportId, errorCode, receivedAt } of entries) {
    if (receivedAt) await markSent(transaction, id, Date.parse(receivedAt));
    else if (errorCode === 'report_not_found' && listedReports.some((report) => report.id === reportId))
      await requeueItems(transaction, [id], ['failed']);
  }
}

/** Queues again the sent entries that a complete listing does not show. The server ignores one that it has. */
export async function requeueMissingEntries(transaction: Database, projectId: string): Promise<void> {
  const entries = await listQueuedEntries(transaction, projectId, ['sent']);
  const missingIds = entries.filter(({ receivedAt }) => receivedAt === null).map(({ id }) => id);
  await requeueItems(transaction, missingIds, ['sent']);
}
