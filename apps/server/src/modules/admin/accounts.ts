import type { Account, AccountInput } from '@field-reporting/domain/admin/accounts';
import { type Selectable, sql } from 'kysely';
import type { Database, Tables } from '../../database/database';
import { ApiError } from '../../http/api-error';
import { NOT_FOUND } from '../../http/errors';
import { IS_SIGN_IN_LOCKED } from '../auth/sign-in-codes';
import { logAccessChange } from './access-log';
import { advanceMemberships, advanceRowsNamingUsers } from './advance-user-rows';
import { EMAIL_TAKEN, handleDuplicate, LAST_ADMIN } from './errors';
import type { OrganisationWrite } from './transactions';

const MEMBERSHIPS = sql<Account['memberships']>`(
  select coalesce(json_agg(json_build_object('projectId', project_id, 'role', role)), '[]')
  from project_memberships where user_id = users.id and project_memberships.is_active)`;

export function listAccounts(database: Database, orgId: string): Promise<Account[]> {
  return database
    .selectFrom('users')
    .select(['id', 'displayName', 'email', 'locale', 'isAdmin', 'isActive'])
    .select([IS_SIGN_IN_LOCKED.as('isSignInLocked'), MEMBERSHIPS.as('memberships')])
    .where('orgId', '=', orgId)
    .execute();
}

export function requireAccount(
  { transaction, orgId }: OrganisationWrite,
  userId: string,
): Promise<Selectable<Tables['users']>> {
  return transaction
    .selectFrom('users')
    .selectAll()
    .where('id', '=', userId)
    .where('orgId', '=', orgId)
    .executeTakeFirstOrThrow(() => new ApiError(NOT_FOUND, `User ${userId} is not in organisation ${orgId}`));
}

async function requireRemainingAdmin({ transaction, orgId }: OrganisationWrite): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('orgId', '=', orgId)
    .where('isAdmin', '=', true)
    .where('isActive', '=', true)
    .executeTakeFirstOrThrow(() => new ApiError(LAST_ADMIN, `Organisation ${orgId} would have no active admin`));
}

/** Ends every session, and the sign-in code that could start another. */
async function revokeCredentials(transaction: Database, userId: string): Promise<void> {
  await transaction.updateTable('signInCodes').set({ codeHash: null }).where('userId', '=', userId).execute();
  await transaction
    .updateTable('sessions')
    .set({ revokedAt: sql`now()` })
    .where('userId', '=', userId)
    .where('revokedAt', 'is', null)
    .execute();
}

export async function createAccount(write: OrganisationWrite, input: AccountInput): Promise<string> {
  const { id: userId } = await write.transaction
    .insertInto('users')
    .values({ ...input, orgId: write.orgId })
    .returning('id')
    .executeTakeFirstOrThrow()
    .catch(handleDuplicate(EMAIL_TAKEN, 'email belongs to another account'));
  await logAccessChange(write, { userId, action: 'account_created', email: input.email });
  if (input.isAdmin) await logAccessChange(write, { userId, action: 'admin_granted' });
  return userId;
}

export async function updateAccount(write: OrganisationWrite, userId: string, input: AccountInput): Promise<void> {
  const { transaction } = write;
  const previous = await requireAccount(write, userId);
  await transaction
    .updateTable('users')
    .set(input)
    .where('id', '=', userId)
    .execute()
    .catch(handleDuplicate(EMAIL_TAKEN, 'email belongs to another account'));

  if (input.isAdmin !== previous.isAdmin) {
    await requireRemainingAdmin(write);
    await logAccessChange(write, { userId, action: input.isAdmin ? 'admin_granted' : 'admin_revoked' });
  }
  if (input.email !== previous.email) {
    await revokeCredentials(transaction, userId);
    await logAccessChange(write, { userId, action: 'email_changed', email: input.email });
  }
  if (input.displayName !== previous.displayName) await advanceRowsNamingUsers(transaction, [userId]);
}

export async function setAccountActive(write: OrganisationWrite, userId: string, isActive: boolean): Promise<void> {
  const { transaction } = write;
  const previous = await requireAccount(write, userId);
  if (previous.isActive === isActive) return;

  await transaction.updateTable('users').set({ isActive }).where('id', '=', userId).execute();
  if (previous.isAdmin) await requireRemainingAdmin(write);
  // Otherwise a later reactivation would sign the old phones in again.
  if (!isActive) await revokeCredentials(transaction, userId);
  await advanceMemberships(transaction, [userId]);
  await logAccessChange(write, { userId, action: isActive ? 'account_reactivated' : 'account_deactivated' });
}

export async function signOutAccount(write: OrganisationWrite, userId: string): Promise<void> {
  await requireAccount(write, userId);
  await revokeCredentials(write.transaction, userId);
  await logAccessChange(write, { userId, action: 'signed_out' });
}

/** Resets the counts of wrong and sent codes, and discards the current code. */
export async function unlockSignIn(write: OrganisationWrite, userId: string): Promise<void> {
  await requireAccount(write, userId);
  await write.transaction.deleteFrom('signInCodes').where('userId', '=', userId).execute();
  await logAccessChange(write, { userId, action: 'sign_in_unlocked' });
}
