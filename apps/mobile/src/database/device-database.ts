import type { User } from '@field-reporting/domain/auth';
import type { Locale } from '@field-reporting/domain/locale';
import type { WindUnit } from '@field-reporting/domain/weather/wind';
import type { Kysely } from 'kysely';
import type { SqliteConnection } from '../platform/service-adapters';
import { type Json, parseJson } from './json-column';
import { type Migration, openDatabase } from './open-database';

export interface Preferences {
  /** Null follows the device language. */
  locale: Locale | null;
  theme: 'system' | 'light' | 'dark';
  windUnit: WindUnit;
}

interface DeviceTables {
  preferences: Preferences;
  /** `unsentCount` is recorded at sign-out, so that the next user can be told without opening this user's database. */
  accounts: { userId: string; user: Json<User>; isSignedIn: number; unsentCount: number };
}

/** What all users of one phone share. Reports are in each user's own database. */
export type DeviceDatabase = Kysely<DeviceTables>;

const MIGRATIONS: Migration[] = [
  [
    `create table preferences (locale text, theme text not null, wind_unit text not null)`,
    `insert into preferences values (null, 'system', 'mps')`,
    `create table accounts (user_id text primary key, user text not null, is_signed_in integer not null, unsent_count integer not null)`,
  ],
];

export function openDeviceDatabase(sqlite: SqliteConnection): Promise<DeviceDatabase> {
  return openDatabase(sqlite, MIGRATIONS);
}

export function loadPreferences(database: DeviceDatabase): Promise<Preferences> {
  return database.selectFrom('preferences').selectAll().executeTakeFirstOrThrow();
}

export function savePreferences(database: DeviceDatabase, changes: Partial<Preferences>): Promise<Preferences> {
  return database.updateTable('preferences').set(changes).returningAll().executeTakeFirstOrThrow();
}

export async function findSignedInUser(database: DeviceDatabase): Promise<User | null> {
  const account = await database.selectFrom('accounts').select('user').where('isSignedIn', '=', 1).executeTakeFirst();
  return account ? parseJson(account.user) : null;
}

export async function recordSignIn(database: DeviceDatabase, user: User): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await transaction.updateTable('accounts').set({ isSignedIn: 0 }).execute();
    await transaction
      .replaceInto('accounts')
      .values({ userId: user.id, user: JSON.stringify(user), isSignedIn: 1, unsentCount: 0 })
      .execute();
  });
}

export async function updateAccountUser(database: DeviceDatabase, user: User): Promise<void> {
  await database
    .updateTable('accounts')
    .set({ user: JSON.stringify(user) })
    .where('userId', '=', user.id)
    .execute();
}

export async function recordSignOut(database: DeviceDatabase, userId: string, unsentCount: number): Promise<void> {
  await database.updateTable('accounts').set({ isSignedIn: 0, unsentCount }).where('userId', '=', userId).execute();
}

export async function countSignedOutUnsentItems(database: DeviceDatabase): Promise<number> {
  const accounts = await database.selectFrom('accounts').select('unsentCount').where('isSignedIn', '=', 0).execute();
  return accounts.reduce((total, account) => total + account.unsentCount, 0);
}
