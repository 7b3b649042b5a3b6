import { createContentRules } from '@field-reporting/domain/reports/report-content';
import { isSeriousReport } from '@field-reporting/domain/reports/report-summary';
import * as v from 'valibot';
import { deleteAttachmentsExcept } from '../../database/local/attachments';
import { deleteSnapshot, upsertSnapshot } from '../../database/local/form-snapshots';
import {
  deleteLocalReport,
  findLocalReport,
  incrementRevision,
  upsertLocalReport,
} from '../../database/local/local-reports';
import { deleteQueueItem, findQueueItem, insertQueueItem } from '../../database/local/queue-items';
import type { Database, ReportInput } from '../../database/user-database';
import { getCurrentTimestamp } from '../current-time';
import { commitAndDeleteFiles, isLocked, requireUnlockedItem } from '../edits';
import type { UserContext } from '../user-context';
import type { UserSession } from '../user-session';
import { buildReportListing } from './report-listing';

/** Makes a failed report a draft again, and refuses any other report that has been submitted. */
async function removeFromQueue(transaction: Database, reportId: string): Promise<void> {
  if (await requireUnlockedItem(transaction, reportId)) await deleteQueueItem(transaction, reportId);
}

/**
 * Ends an edit in one transaction with `writeRows`: drops the report's snapshot, and the attachments that its
 * stored row does not name.
 */
function commitEdit(
  context: UserContext,
  reportId: string,
  writeRows?: (transaction: Database) => Promise<void>,
): Promise<void> {
  return commitAndDeleteFiles(context, async (transaction) => {
    await writeRows?.(transaction);
    await deleteSnapshot(transaction, reportId);
    const report = await findLocalReport(transaction, reportId);
    return deleteAttachmentsExcept(transaction, reportId, report?.attachmentIds ?? []);
  });
}

/** Autosaves a form's input, valid or not. A snapshot is not a draft: no list shows it. */
export async function saveSnapshot({ database, adapters }: UserContext, input: ReportInput): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    // An autosave that arrives after Submit would leave a snapshot that can be neither saved nor discarded.
    if (isLocked(await findQueueItem(transaction, input.id))) return;
    await upsertSnapshot(transaction, input, getCurrentTimestamp(adapters.clock));
  });
}

export async function saveDraft(context: UserContext, input: ReportInput, timezone: string): Promise<void> {
  const savedAt = getCurrentTimestamp(context.adapters.clock);
  await commitEdit(context, input.id, async (transaction) => {
    await removeFromQueue(transaction, input.id);
    const listing = await buildReportListing(transaction, input, { timezone, submittedAt: savedAt });
    await upsertLocalReport(transaction, input, listing, savedAt);
  });
}

/** Validates the report, increments its revision and queues it. Resolves once that is on disk, before any request. */
export async function submitReport(session: UserSession, input: ReportInput, timezone: string): Promise<void> {
  const { id, projectId, type, replacesReportId } = input;
  const submittedAt = getCurrentTimestamp(session.adapters.clock);
  const content = v.parse(createContentRules(type, { timezone, submittedAt }), input.content);
  const report = { ...input, content } as ReportInput;

  await commitEdit(session, id, async (transaction) => {
    await removeFromQueue(transaction, id);
    const listing = await buildReportListing(transaction, report, { timezone, submittedAt });
    await upsertLocalReport(transaction, report, listing, submittedAt);
    await incrementRevision(transaction, id, submittedAt);
    await insertQueueItem(transaction, {
      id,
      projectId,
      reportId: id,
      prerequisiteId: replacesReportId,
      type,
      title: listing.title,
      isSerious: isSeriousReport(report),
    });
  });
  void session.uploadQueue.run();
}

/** Drops what a form changed since its last saved draft. */
export async function discardChanges(context: UserContext, reportId: string): Promise<void> {
  await commitEdit(context, reportId);
}

/** Takes a failed report out of the queue, so that its form can open. */
export async function returnToDraft({ database, notifyChange }: UserContext, reportId: string): Promise<void> {
  await database.transaction().execute((transaction) => removeFromQueue(transaction, reportId));
  notifyChange();
}

/** Deletes a draft or a failed report, with its files. */
export async function deleteReport(context: UserContext, reportId: string): Promise<void> {
  await commitEdit(context, reportId, async (transaction) => {
    await removeFromQueue(transaction, reportId);
    await deleteLocalReport(transaction, reportId);
  });
}
