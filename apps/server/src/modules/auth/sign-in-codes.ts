import { createHmac, randomInt } from 'node:crypto';
import type { User } from '@field-reporting/domain/auth';
import { type Selectable, sql } from 'kysely';
import type { Database, Tables } from '../../database/database';
import { lockUntilCommit } from '../../database/locks';
import { ApiError } from '../../http/api-error';
import type { Dependencies } from '../dependencies';
import { INVALID_CODE, MAIL_UNAVAILABLE, SIGN_IN_LOCKED, TOO_MANY_CODES } from './errors';
import { buildSignInMail } from './sign-in-mail';
import { findActiveUserByEmail } from './user-repository';

export const CODE_LIFETIME_SECONDS = 10 * 60;
const MAX_ATTEMPTS_PER_CODE = 5;
const MAX_SENT_COUNT = 5;
const SENT_WINDOW_SECONDS = 15 * 60;
const MAX_FAILURE_COUNT = 20;
const FAILURE_WINDOW_SECONDS = 24 * 60 * 60;

/** Whether wrong codes have locked the sign-in of a row of `users`. */
export const IS_SIGN_IN_LOCKED = sql<boolean>`exists (
  select from sign_in_codes
  where user_id = users.id and failure_count >= ${MAX_FAILURE_COUNT} and failure_count_resets_at > now())`;

type CodeRow = Selectable<Tables['signInCodes']>;

function hashCode(jwtSecret: string, userId: string, code: string): string {
  return createHmac('sha256', jwtSecret).update(`sign-in-code:${userId}:${code}`).digest('hex');
}

function getTimestampAfter(seconds: number): string {
  return new Date(Date.now() + seconds * 1000).toISOString();
}

function isFuture(timestamp: string): boolean {
  return Date.parse(timestamp) > Date.now();
}

/** Serialises the user's sign-in requests across processes, so that parallel ones cannot exceed a limit. */
async function lockCodeRow(transaction: Database, userId: string): Promise<CodeRow | undefined> {
  await lockUntilCommit(transaction, `sign-in:${userId}`);
  return transaction.selectFrom('signInCodes').selectAll().where('userId', '=', userId).executeTakeFirst();
}

function requireUnlockedSignIn(row: CodeRow | undefined): void {
  if (row && row.failureCount >= MAX_FAILURE_COUNT && isFuture(row.failureCountResetsAt)) {
    throw new ApiError(
      SIGN_IN_LOCKED,
      `${row.failureCount} wrong codes lock sign-in until ${row.failureCountResetsAt}`,
    );
  }
}

async function replaceCode(transaction: Database, userId: string, codeHash: string): Promise<void> {
  const previous = await lockCodeRow(transaction, userId);
  requireUnlockedSignIn(previous);
  const sends =
    previous && isFuture(previous.sentCountResetsAt)
      ? { sentCount: previous.sentCount + 1, sentCountResetsAt: previous.sentCountResetsAt }
      : { sentCount: 1, sentCountResetsAt: getTimestampAfter(SENT_WINDOW_SECONDS) };
  if (sends.sentCount > MAX_SENT_COUNT) {
    throw new ApiError(TOO_MANY_CODES, `The limit of ${MAX_SENT_COUNT} codes resets at ${sends.sentCountResetsAt}`);
  }
  const failures =
    previous && isFuture(previous.failureCountResetsAt)
      ? { failureCount: previous.failureCount, failureCountResetsAt: previous.failureCountResetsAt }
      : { failureCount: 0, failureCountResetsAt: getTimestampAfter(FAILURE_WINDOW_SECONDS) };

  const expiresAt = getTimestampAfter(CODE_LIFETIME_SECONDS);
  const row: CodeRow = { userId, codeHash, expiresAt, attemptCount: 0, ...sends, ...failures };
  await transaction
    .insertInto('signInCodes')
    .values(row)
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(row))
    .execute();
}

/** Returns false for a wrong code instead of throwing, so that the failure is committed. */
async function consumeCode(transaction: Database, userId: string, codeHash: string): Promise<boolean> {
  const row = await lockCodeRow(transaction, userId);
  requireUnlockedSignIn(row);
  if (!row || !isFuture(row.expiresAt) || row.attemptCount >= MAX_ATTEMPTS_PER_CODE) return false;

  if (row.codeHash === codeHash) {
    await transaction.deleteFrom('signInCodes').where('userId', '=', userId).execute();
    return true;
  }
  await transaction
    .updateTable('signInCodes')
    .set({ attemptCount: row.attemptCount + 1, failureCount: row.failureCount + 1 })
    .where('userId', '=', userId)
    .execute();
  return false;
}

export async function sendSignInCode({ database, mailer, jwtSecret }: Dependencies, user: User): Promise<void> {
  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const codeHash = hashCode(jwtSecret, user.id, code);
  await database.transaction().execute((transaction) => replaceCode(transaction, user.id, codeHash));
  try {
    await mailer.sendMail(buildSignInMail(user, code, CODE_LIFETIME_SECONDS / 60));
  } catch (cause) {
    // Otherwise five requests during an outage would block sign-in after it.
    await database
      .updateTable('signInCodes')
      .set((eb) => ({ sentCount: eb('sentCount', '-', 1) }))
      .where('userId', '=', user.id)
      .execute();
    throw new ApiError(MAIL_UNAVAILABLE, 'The SMTP server did not accept the sign-in mail', {}, { cause });
  }
}

export async function redeemSignInCode(
  { database, jwtSecret }: Dependencies,
  email: string,
  code: string,
): Promise<User> {
  const user = await findActiveUserByEmail(database, email);
  if (user) {
    const codeHash = hashCode(jwtSecret, user.id, code);
    const isAccepted = await database
      .transaction()
      .execute((transaction) => consumeCode(transaction, user.id, codeHash));
    if (isAccepted) return user;
  }
  throw new ApiError(INVALID_CODE, 'code is wrong, expired or used');
}
