import { UNFINISHED_ACTION_STATUSES } from '@field-reporting/domain/follow-up/action';
import type { ActionFields } from '@field-reporting/domain/follow-up/change';
import type { Selectable } from 'kysely';
import type { Tables } from '../../database/database';
import { ApiError } from '../../http/api-error';
import { enqueueJob } from '../../jobs/job';
import { sendActionMailJob } from './action-mail';
import type { AppliedChange, EntryWrite } from './entry-write';
import { UNKNOWN_OWNER } from './errors';

export type StoredAction = Selectable<Tables['correctiveActions']>;

async function requireOwnerName({ transaction, author }: EntryWrite, ownerId: string): Promise<string> {
  const owner = await transaction
    .selectFrom('projectMemberships')
    .innerJoin('users', 'users.id', 'projectMemberships.userId')
    .select('displayName')
    .where('projectId', '=', author.projectId)
    .where('userId', '=', ownerId)
    .where('projectMemberships.isActive', '=', true)
    .where('users.isActive', '=', true)
    .executeTakeFirst();
  if (!owner)
    throw new ApiError(UNKNOWN_OWNER, `ownerId ${ownerId} is not an active member of project ${author.projectId}`);
  return owner.displayName;
}

export async function assignAction(
  write: EntryWrite,
  reportId: string,
  { description, ownerId, dueDate }: ActionFields,
): Promise<AppliedChange['action']> {
  const { transaction, author, entryId, changeSequence } = write;
  const ownerName = await requireOwnerName(write, ownerId);
  await transaction
    .insertInto('correctiveActions')
    .values({
      id: entryId,
      projectId: author.projectId,
      reportId,
      description,
      ownerId,
      ownerName,
      dueDate,
      changeSequence,
    })
    .execute();
  await enqueueJob(transaction, sendActionMailJob, { kind: 'assigned', actionId: entryId, ownerId });
  return { description, ownerName };
}

export async function editAction(
  write: EntryWrite,
  action: StoredAction,
  { description, ownerId, dueDate }: ActionFields,
): Promise<AppliedChange['action']> {
  const { transaction, changeSequence } = write;
  const ownerName = await requireOwnerName(write, ownerId);
  const hasNewOwner = ownerId !== action.ownerId;
  await transaction
    .updateTable('correctiveActions')
    .set({
      description,
      ownerId,
      ownerName,
      dueDate,
      formerOwnerIds: hasNewOwner ? [...action.formerOwnerIds, action.ownerId] : action.formerOwnerIds,
      isDueMailQueued: action.isDueMailQueued && !hasNewOwner && dueDate === action.dueDate,
      changeSequence,
    })
    .where('id', '=', action.id)
    .execute();
  if (hasNewOwner) await enqueueJob(transaction, sendActionMailJob, { kind: 'assigned', actionId: action.id, ownerId });
  return { description, ownerName };
}

export async function cancelUnfinishedActions(
  { transaction, changeSequence }: EntryWrite,
  reportId: string,
): Promise<void> {
  await transaction
    .updateTable('correctiveActions')
    .set({ status: 'cancelled', changeSequence })
    .where('reportId', '=', reportId)
    .where('status', 'in', UNFINISHED_ACTION_STATUSES)
    .execute();
}
