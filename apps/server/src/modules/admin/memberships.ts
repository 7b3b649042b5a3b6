import type { Role } from '@field-reporting/domain/permissions';
import { advanceChangeSequence } from '../../database/change-sequence';
import { ApiError } from '../../http/api-error';
import { NOT_FOUND } from '../../http/errors';
import { logAccessChange } from './access-log';
import { requireAccount } from './accounts';
import type { OrganisationWrite } from './transactions';

/** The admin routes' hook has checked that `projectId` belongs to the organisation. */
interface MembershipKey {
  projectId: string;
  userId: string;
}

/** Adds the user to the project, or changes their role. Does nothing if they already have `role`. */
export async function setMembership(
  write: OrganisationWrite,
  { projectId, userId, role }: MembershipKey & { role: Role },
): Promise<void> {
  const { transaction } = write;
  await requireAccount(write, userId);
  const previous = await transaction
    .selectFrom('projectMemberships')
    .select('role')
    .where('projectId', '=', projectId)
    .where('userId', '=', userId)
    .where('isActive', '=', true)
    .executeTakeFirst();
  if (previous?.role === role) return;

  const values = { role, isActive: true, changeSequence: await advanceChangeSequence(transaction, projectId) };
  await transaction
    .insertInto('projectMemberships')
    .values({ projectId, userId, ...values })
    .onConflict((conflict) => conflict.columns(['projectId', 'userId']).doUpdateSet(values))
    .execute();
  await logAccessChange(write, { userId, projectId, role, action: previous ? 'role_changed' : 'member_added' });
}

export async function removeMembership(write: OrganisationWrite, { projectId, userId }: MembershipKey): Promise<void> {
  const { transaction } = write;
  await transaction
    .updateTable('projectMemberships')
    .set({ isActive: false, changeSequence: await advanceChangeSequence(transaction, projectId) })
    .where('projectId', '=', projectId)
    .where('userId', '=', userId)
    .where('isActive', '=', true)
    .returning('userId')
    .executeTakeFirstOrThrow(() => new ApiError(NOT_FOUND, `User ${userId} is not a member of project ${projectId}`));
  await logAccessChange(write, { userId, projectId, action: 'member_removed' });
}
