import { type Completion, UNFINISHED_ACTION_STATUSES } from '@field-reporting/domain/follow-up/action';
import type { ActionChange } from '@field-reporting/domain/follow-up/change';
import { isActionChangeApplicable, isActionChangePermitted } from '@field-reporting/domain/follow-up/rules';
import { ACTION_STATUS_BY_CHANGE } from '@field-reporting/domain/follow-up/status';
import { sql, type Updateable } from 'kysely';
import type { Tables } from '../../database/database';
import { ApiError } from '../../http/api-error';
import { FORBIDDEN } from '../../http/errors';
import type { Member } from '../auth/caller';
import { editAction, type StoredAction } from './action-writes';
import type { AppliedChange, EntryWrite } from './entry-write';
import { ACTION_CHANGED, ACTION_FINISHED, ACTION_NOT_FOUND, ACTION_REASSIGNED } from './errors';

/** `reportId` may name a report that was replaced while the entry waited in a phone's queue. */
function requireAction({ transaction, author }: EntryWrite, reportId: string, actionId: string): Promise<StoredAction> {
  return transaction
    .selectFrom('correctiveActions')
    .innerJoin('reports', 'reports.id', 'correctiveActions.reportId')
    .selectAll('correctiveActions')
    .where('correctiveActions.id', '=', actionId)
    .where('reports.projectId', '=', author.projectId)
    .where(sql<boolean>`${reportId} = any(predecessor_ids || reports.id)`)
    .executeTakeFirstOrThrow(() => new ApiError(ACTION_NOT_FOUND, `Report ${reportId} has no action ${actionId}`));
}

function checkPermission(author: Member, action: StoredAction, change: ActionChange): void {
  if (isActionChangePermitted(author, action, change.type)) return;
  if (change.type === 'complete_action' && action.formerOwnerIds.includes(author.userId)) {
    throw new ApiError(ACTION_REASSIGNED, `User ${author.userId} is a former owner of action ${action.id}`);
  }
  throw new ApiError(FORBIDDEN, `User ${author.userId} cannot apply ${change.type} to action ${action.id}`);
}

function checkState(action: StoredAction, change: ActionChange): void {
  // Two people may reach the same decision offline. Both are recorded.
  const isSameDecision = ACTION_STATUS_BY_CHANGE[change.type] === action.status;
  if (!isSameDecision && !isActionChangeApplicable(action, change.type)) {
    const definition = UNFINISHED_ACTION_STATUSES.includes(action.status) ? ACTION_CHANGED : ACTION_FINISHED;
    throw new ApiError(definition, `${change.type} does not apply to an action with status ${action.status}`);
  }
  if ('completionId' in change && change.completionId !== action.completion?.id) {
    throw new ApiError(ACTION_CHANGED, `completionId ${change.completionId} is not the action's current completion`);
  }
}

function getCompletionColumns(
  { entryId, submittedAt, attachments }: EntryWrite,
  change: ActionChange,
): Updateable<Tables['correctiveActions']> {
  if (change.type === 'complete_action') {
    const completion: Completion = { id: entryId, submittedAt, note: change.note, attachments };
    return { completion: JSON.stringify(completion), rejectionReason: null };
  }
  return change.type === 'reject_action' ? { completion: null, rejectionReason: change.reason } : {};
}

export async function changeAction(write: EntryWrite, reportId: string, change: ActionChange): Promise<AppliedChange> {
  const { transaction, author, changeSequence } = write;
  const action = await requireAction(write, reportId, change.actionId);
  checkPermission(author, action, change);
  checkState(action, change);
  if (change.type === 'edit_action')
    return { reportId: action.reportId, action: await editAction(write, action, change) };

  await transaction
    .updateTable('correctiveActions')
    .set({ status: ACTION_STATUS_BY_CHANGE[change.type], ...getCompletionColumns(write, change), changeSequence })
    .where('id', '=', action.id)
    .execute();
  return { reportId: action.reportId, action: { description: action.description, ownerName: action.ownerName } };
}
