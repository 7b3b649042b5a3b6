import { isDeepStrictEqual } from 'node:util';
import type { FollowUpChange } from '@field-reporting/domain/follow-up/change';
import type { FollowUpReceipt, FollowUpSubmission } from '@field-reporting/domain/follow-up/entry';
import type { Selectable } from 'kysely';
import { advanceChangeSequence } from '../../database/change-sequence';
import type { Tables } from '../../database/database';
import { lockUntilCommit } from '../../database/locks';
import { ApiError } from '../../http/api-error';
import { claimAttachments } from '../attachments/claim-attachments';
import type { Member } from '../auth/caller';
import type { Dependencies } from '../dependencies';
import { changeAction } from './change-action';
import { changeReport } from './change-report';
import type { AppliedChange, EntryWrite } from './entry-write';
import { ENTRY_CONFLICT } from './errors';

type StoredEntry = Selectable<Tables['followUpEntries']>;

function getReceiptForRetry(stored: StoredEntry, author: Member, submission: FollowUpSubmission): FollowUpReceipt {
  const isRetry =
    stored.authorId === author.userId &&
    stored.projectId === author.projectId &&
    (stored.reportId === submission.reportId || 'actionId' in submission.change) &&
    isDeepStrictEqual(stored.change, submission.change) &&
    isDeepStrictEqual(
      stored.attachments.map(({ id }) => id),
      submission.attachments.map(({ id }) => id),
    );
  if (!isRetry) throw new ApiError(ENTRY_CONFLICT, `Entry ${stored.id} exists with another author or body`);
  return { id: stored.id, receivedAt: stored.receivedAt };
}

async function appendToHistory(
  { transaction, changeSequence, author, entryId, submittedAt, attachments }: EntryWrite,
  change: FollowUpChange,
  { reportId, action }: AppliedChange,
): Promise<FollowUpReceipt> {
  await transaction.updateTable('reports').set({ changeSequence }).where('id', '=', reportId).execute();
  return transaction
    .insertInto('followUpEntries')
    .values({
      id: entryId,
      projectId: author.projectId,
      reportId,
      authorId: author.userId,
      authorName: transaction.selectFrom('users').select('displayName').where('id', '=', author.userId),
      submittedAt,
      change: JSON.stringify(change),
      action: action && JSON.stringify(action),
      attachments: JSON.stringify(attachments),
      changeSequence,
    })
    .returning(['id', 'receivedAt'])
    .executeTakeFirstOrThrow();
}

/** Applies a change and appends it to the report's history, exactly once per `entryId`. */
export function recordEntry(
  { database, mediaDirectory }: Dependencies,
  author: Member,
  entryId: string,
  submission: FollowUpSubmission,
): Promise<FollowUpReceipt> {
  const { reportId, submittedAt, change } = submission;
  return database.transaction().execute(async (transaction) => {
    await lockUntilCommit(transaction, entryId);
    const stored = await transaction
      .selectFrom('followUpEntries')
      .selectAll()
      .where('id', '=', entryId)
      .executeTakeFirst();
    if (stored) return getReceiptForRetry(stored, author, submission);

    // A new revision takes this lock too. Without it, both could raise the event's alert and deadlock.
    await lockUntilCommit(transaction, reportId);
    const storage = { database: transaction, mediaDirectory };
    const attachments = await claimAttachments(storage, author, entryId, submission.attachments, reportId);

    const changeSequence = await advanceChangeSequence(transaction, author.projectId);
    const write = { transaction, changeSequence, author, entryId, submittedAt, attachments };
    const applied =
      'actionId' in change ? await changeAction(write, reportId, change) : await changeReport(write, reportId, change);
    return appendToHistory(write, change, applied);
  });
}
