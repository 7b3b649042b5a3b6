import type { User } from '@field-reporting/domain/auth';
import type { Locale } from '@field-reporting/domain/locale';
import type { NotNull } from 'kysely';
import type { Database } from '../../database/database';

const USER_COLUMNS = ['id', 'orgId', 'email', 'displayName', 'locale', 'isAdmin'] as const;

export function findActiveUserByEmail(database: Database, email: string): Promise<User | undefined> {
  return database
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('email', '=', email)
    .where('isActive', '=', true)
    .$narrowType<{ email: NotNull }>()
    .executeTakeFirst();
}

/** `userId` is that of a signed-in user, who always has an e-mail address. */
export function getUser(database: Database, userId: string): Promise<User> {
  return database
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('id', '=', userId)
    .$narrowType<{ email: NotNull }>()
    .executeTakeFirstOrThrow();
}

export function updateUserLocale(database: Database, userId: string, locale: Locale): Promise<User> {
  return database
    .updateTable('users')
    .set({ locale })
    .where('id', '=', userId)
    .returning(USER_COLUMNS)
    .$narrowType<{ email: NotNull }>()
    .executeTakeFirstOrThrow();
}
