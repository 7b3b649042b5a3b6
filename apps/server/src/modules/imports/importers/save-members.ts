import { randomUUID } from 'node:crypto';
import type { Locale } from '@field-reporting/domain/locale';
import type { Role } from '@field-reporting/domain/permissions';
import { sql } from 'kysely';
import { logAccessChanges } from '../../admin/access-log';
import { advanceRowsNamingUsers } from '../../admin/advance-user-rows';
import { EMAIL_TAKEN, handleDuplicate } from '../../admin/errors';
import type { OrganisationWrite, ProjectWrite } from '../../admin/transactions';
import type { PlannedRecord } from './importer';

export interface MemberValues {
  displayName: string;
  email: string | null;
  role: Role;
}

type MemberRecord = PlannedRecord<MemberValues> & { userId: string };

async function saveAccounts(write: OrganisationWrite, members: MemberRecord[], locale: Locale): Promise<void> {
  const accountsJson = JSON.stringify(members.map(({ userId, values }) => ({ ...values, userId })));
  const { rows: changedAccounts } = await sql<{ id: string }>`
    insert into users (org_id, locale, id, display_name, email)
    select ${write.orgId}, ${locale}, * from json_to_recordset(${accountsJson})
      as records ("userId" uuid, "displayName" text, email text)
    on conflict (id) do update set display_name = excluded.display_name where users.display_name <> excluded.display_name
    returning id`
    .execute(write.transaction)
    .catch(handleDuplicate(EMAIL_TAKEN, 'An email belongs to another account'));
  // No row names a new account yet, so this affects only the renamed ones.
  const changedIds = changedAccounts.map(({ id }) => id);
  await advanceRowsNamingUsers(write.transaction, changedIds);

  const newAccounts = members.filter(({ storedId }) => storedId === undefined);
  await logAccessChanges(
    write,
    newAccounts.map(({ userId, values }) => ({ userId, action: 'account_created', email: values.email })),
  );
}

async function saveMemberships(write: OrganisationWrite & ProjectWrite, members: MemberRecord[]): Promise<void> {
  const { transaction, projectId, changeSequence } = write;
  const changes = members
    .filter(({ values, storedValues }) => values.role !== storedValues?.role)
    .map(({ userId, values, storedValues }) => {
      const action = storedValues ? 'role_changed' : 'member_added';
      return { userId, projectId, role: values.role, action } as const;
    });
  await sql`
    insert into project_memberships (project_id, change_sequence, user_id, role)
    select ${projectId}, ${changeSequence}, * from json_to_recordset(${JSON.stringify(changes)})
      as records ("userId" uuid, role text)
    on conflict (project_id, user_id) do update
      set role = excluded.role, is_active = true, change_sequence = excluded.change_sequence`.execute(transaction);
  await logAccessChanges(write, changes);
}

/** `locale` is the language of the accounts that it creates. */
export async function saveMembers(
  write: OrganisationWrite & ProjectWrite,
  records: PlannedRecord<MemberValues>[],
  locale: Locale,
): Promise<void> {
  const members = records.map((record) => ({ ...record, userId: record.storedId ?? randomUUID() }));
  await saveAccounts(write, members, locale);
  await saveMemberships(write, members);
}
