import { sql } from 'kysely';
import { markSent, requeueItems } from '../../database/queue-items';
import type { Database, QueueState } from '../../database/user-database';

interface EntryArrival {
  id: string;
  reportId: string;
  errorCode: string | null;
  /** Null when the report's synced history lacks the entry, or the user cannot read that report. */
  receivedAt: string | null;
}

const RECEIVED_AT = sql<string | null>`(
  select entry.value ->> 'receivedAt' from reports, json_each(reports.data, '$.followUp.history') as entry
  where reports.project_id = queue_items.project_id and reports.id = queue_items.report_id
    and entry.value ->> 'id' = queue_items.id)`;

function listEntryArrivals(transaction: Database, projectId: string, states: QueueState[]): Promise<EntryArrival[]> {
  return transaction
    .selectFrom('queueItems')
    .select(['id', 'reportId', RECEIVED_AT.as('receivedAt'), sql<string | null>`last_error ->> 'code'`.as('errorCode')])
    .where('projectId', '=', projectId)
    .where('state', 'in', states)
    .whereRef('id', '<>', 'reportId')
    .execute();
}

/**
 * Marks as sent the queued entries that arrived by sync, whose response was lost. Also queues again those that
 * were refused because one of `listedReports` was missing, as it is after a restore until its author resends it.
 */
export async function reconcileUnsentEntries(
  transaction: Database,
  projectId: string,
  listedReports: { id: string }[],
): Promise<void> {
  const entries = await listEntryArrivals(transaction, projectId, ['pending', 'uploading', 'failed']);
  for (const { id, reportId, errorCode, receivedAt } of entries) {
    if (receivedAt) await markSent(transaction, id, Date.parse(receivedAt));
    else if (errorCode === 'report_not_found' && listedReports.some((report) => report.id === reportId))
      await requeueItems(transaction, [id], ['failed']);
  }
}

/** Queues again the sent entries that a complete listing does not show. The server ignores one that it has. */
export async function requeueMissingEntries(transaction: Database, projectId: string): Promise<void> {
  const entries = await listEntryArrivals(transaction, projectId, ['sent']);
  const missingIds = entries.filter(({ receivedAt }) => receivedAt === null).map(({ id }) => id);
  await requeueItems(transaction, missingIds, ['sent']);
}
