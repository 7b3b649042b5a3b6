import type { Locale } from '@field-reporting/domain/locale';
import type { NotNull, SelectQueryBuilder } from 'kysely';
import type { Database, Tables } from '../../database/database';

interface Recipient {
  userId: string;
  email: string;
  locale: Locale;
}

/** Selects the project's active members who have an e-mail address. */
export function selectRecipients(
  database: Database,
  projectId: string,
): SelectQueryBuilder<Tables, 'projectMemberships' | 'users', Recipient> {
  return database
    .selectFrom('projectMemberships')
    .innerJoin('users', 'users.id', 'projectMemberships.userId')
    .select(['userId', 'email', 'locale'])
    .where('projectId', '=', projectId)
    .where('projectMemberships.isActive', '=', true)
    .where('users.isActive', '=', true)
    .where('email', 'is not', null)
    .$narrowType<{ email: NotNull }>();
}
