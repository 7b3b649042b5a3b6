import { createHmac, randomInt } from 'node:crypto';
import type { User } from '@field-reporting/domain/auth';
import { sql } from 'kysely';
import { ApiError } from '../../http/api-error';
import type { Dependencies } from '../dependencies';
import { ACCOUNT_NOT_FOUND, INVALID_CODE } from './errors';
import { findActiveUserByEmail } from './user-repository';

export const CODE_LIFETIME_SECONDS = 600;
const MAX_ATTEMPTS_PER_CODE = 5;

const SUBJECTS = { en: 'Your sign-in code', es: 'Tu código de acceso' };

function hashCode(jwtSecret: string, userId: string, code: string): string {
  return createHmac('sha256', jwtSecret).update(`sign-in-code:${userId}:${code}`).digest('hex');
}

export async function sendSignInCode({ database, mailer, jwtSecret }: Dependencies, email: string): Promise<void> {
  const user = await findActiveUserByEmail(database, email);
  if (!user) throw new ApiError(ACCOUNT_NOT_FOUND, 'No active account has this email');

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const row = {
    codeHash: hashCode(jwtSecret, user.id, code),
    expiresAt: sql<string>`now() + make_interval(secs => ${CODE_LIFETIME_SECONDS})`,
    attemptCount: 0,
  };
  await database
    .insertInto('signInCodes')
    .values({ userId: user.id, ...row })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet(row))
    .execute();
  await mailer.sendMail({ to: email, subject: `${SUBJECTS[user.locale]}: ${code}`, text: code });
}

export async function redeemSignInCode(
  { database, jwtSecret }: Dependencies,
  email: string,
  code: string,
): Promise<User> {
  const user = await findActiveUserByEmail(database, email);
  if (!user) throw new ApiError(INVALID_CODE, 'code is wrong, expired or used');

  const attempt = await database
    .updateTable('signInCodes')
    .set({
      attemptCount: sql`attempt_count + 1`,
      codeHash: sql`nullif(code_hash, ${hashCode(jwtSecret, user.id, code)})`,
    })
    .where('userId', '=', user.id)
    .where('codeHash', 'is not', null)
    .where('expiresAt', '>', sql<string>`now()`)
    .where('attemptCount', '<', MAX_ATTEMPTS_PER_CODE)
    .returning('codeHash')
    .executeTakeFirst();
  if (attempt?.codeHash !== null) throw new ApiError(INVALID_CODE, 'code is wrong, expired or used');
  return user;
}
