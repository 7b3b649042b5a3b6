import { createContentRules } from '@field-reporting/domain/reports/report-content';
import { isSeriousReport } from '@field-reporting/domain/reports/report-summary';
import * as v from 'valibot';
import { deleteAttachmentsExcept } from '../../database/attachments';
import { deleteSnapshot, upsertSnapshot } from '../../database/form-snapshots';
import { deleteLocalReport, findLocalReport, incrementRevision, upsertLocalReport } from '../../database/local-reports';
import { deleteQueueItem, findQueueItem, insertQueueItem } from '../../database/queue-items';
import type { Database, ReportInput } from '../../database/user-database';
import { getCurrentTimestamp } from '../current-time';
import type { UserContext } from '../user-context';
import type { UserSession } from '../user-session';
import { buildReportListing } from './report-listing';

/** The report is on its way or on the server, so the phone can no longer change it. */
export class ReportLockedError extends Error {}

/** Makes a failed report a draft again, and refuses any other report that has been submitted. */
async function removeFromQueue(transaction: Database, reportId: string): Promise<void> {
  const item = await findQueueItem(transaction, reportId);
  if (item && item.state !== 'failed') throw new ReportLockedError(`Report ${reportId} has queue state ${item.state}`);
  if (item) await deleteQueueItem(transaction, reportId);
}

/** Ends an edit in one transaction with `writeRows`: drops its snapshot, and its attachments other than `attachmentIds`. */
async function commitEdit(
  { database, adapters, notifyChange }: UserContext,
  { id, attachmentIds }: Pick<ReportInput, 'id' | 'attachmentIds'>,
  writeRows?: (transaction: Database) => Promise<void>,
): Promise<void> {
  const unusedPaths = await database.transaction().execute(async (transaction) => {
    await removeFromQueue(transaction, id);
    await writeRows?.(transaction);
    await deleteSnapshot(transaction, id);
    return deleteAttachmentsExcept(transaction, id, attachmentIds);
  });
  notifyChange();
  // The edit is committed, so a file that cannot be deleted is no reason to report a failed save.
  for (const path of unusedPaths) await adapters.files.deleteFile(path).catch(adapters.logError);
}

/** Autosaves a form's input, valid or not. A snapshot is not a draft: no list shows it. */
export async function saveSnapshot({ database, adapters }: UserContext, input: ReportInput): Promise<void> {
  await upsertSnapshot(database, input, getCurrentTimestamp(adapters.clock));
}

export async function saveDraft(context: UserContext, input: ReportInput, timezone: string): Promise<void> {
  const savedAt = getCurrentTimestamp(context.adapters.clock);
  await commitEdit(context, input, async (transaction) => {
    const listing = await buildReportListing(transaction, input, { timezone, submittedAt: savedAt });
    await upsertLocalReport(transaction, input, listing, savedAt);
  });
}

/** Validates the report, increments its revision and queues it. Resolves once that is on disk, before any request. */
export async function submitReport(session: UserSession, input: ReportInput, timezone: string): Promise<void> {
  const { id, projectId, type } = input;
  const submittedAt = getCurrentTimestamp(session.adapters.clock);
  const content = v.parse(createContentRules(type, { timezone, submittedAt }), input.content);
  const report = { ...input, content } as ReportInput;

  await commitEdit(session, report, async (transaction) => {
    const listing = await buildReportListing(transaction, report, { timezone, submittedAt });
    await upsertLocalReport(transaction, report, listing, submittedAt);
    await incrementRevision(transaction, id, submittedAt);
    await insertQueueItem(transaction, {
      id,
      projectId,
      type,
      title: listing.title,
      isSerious: isSeriousReport(report),
    });
  });
  void session.uploadQueue.run();
}

/** Drops what a form changed since its last saved draft. */
export async function discardChanges(context: UserContext, reportId: string): Promise<void> {
  const draft = await findLocalReport(context.database, reportId);
  await commitEdit(context, { id: reportId, attachmentIds: draft?.attachmentIds ?? [] });
}

/** Takes a failed report out of the queue, so that its form can open. */
export async function returnToDraft({ database, notifyChange }: UserContext, reportId: string): Promise<void> {
  await database.transaction().execute((transaction) => removeFromQueue(transaction, reportId));
  notifyChange();
}

/** Deletes a draft or a failed report, with its files. */
export async function deleteReport(context: UserContext, reportId: string): Promise<void> {
  await commitEdit(context, { id: reportId, attachmentIds: [] }, (transaction) =>
    deleteLocalReport(transaction, reportId),
  );
}
