import type { Locale } from '@field-reporting/domain/locale';
import type { Database } from '../database/database';
import { createAccount } from '../modules/admin/accounts';

export interface OrganisationOptions {
  name: string;
  adminEmail: string;
  adminName?: string;
  locale: Locale;
}

/** Creates an organisation with its first admin, and returns the organisation's id. */
export function createOrganisation(database: Database, options: OrganisationOptions): Promise<string> {
  const { name, adminEmail: email, adminName: displayName = email, locale } = options;
  return database.transaction().execute(async (transaction) => {
    const { id: orgId } = await transaction
      .insertInto('organisations')
      .values({ name })
      .returning('id')
      .executeTakeFirstOrThrow();
    await createAccount({ transaction, orgId, actorId: null }, { displayName, email, locale, isAdmin: true });
    return orgId;
  });
}
