import type { Account } from '@field-reporting/domain/admin/accounts';
import { LABELS } from '@field-reporting/domain/labels';
import type { Locale } from '@field-reporting/domain/locale';
import type { Role } from '@field-reporting/domain/permissions';
import { normalizeText } from '@field-reporting/domain/text';
import { EmailSchema } from '@field-reporting/domain/validation/primitives';
import type { Database } from '../../../database/database';
import { listAccounts } from '../../admin/accounts';
import { allowEmptyCell, createChoiceParser, parseName, parseText, requireCell } from '../cells/text';
import type { Column } from '../files/columns';
import { type Cells, type ParsedRow, parseRows } from '../files/table';
import { createImportError, mapCollectingIssues, parseAtPosition } from '../import-error';
import { RECORD_MESSAGES } from '../messages';
import type { Importer, PlannedRecord } from './importer';
import { EMAIL_COLUMN, findRole, joinName, NAME_ALIASES, SURNAME_COLUMN } from './people';
import { assertNoDuplicates, groupByKey, groupRows } from './records';
import { type MemberValues, saveMembers } from './save-members';

const COLUMNS = {
  displayName: {
    header: { en: 'Name', es: 'Nombre' },
    aliases: [...NAME_ALIASES, 'person', 'persona'],
    isRequired: true,
  },
  surname: SURNAME_COLUMN,
  // Required, so that an unknown header for it cannot create a whole crew who are unable to sign in.
  email: { ...EMAIL_COLUMN, isRequired: true },
  role: {
    header: { en: 'Role', es: 'Rol' },
    aliases: ['project role', 'perfil', 'función', 'position', 'cargo', 'puesto'],
    isRequired: true,
  },
} satisfies Record<string, Column>;
type ColumnKey = keyof typeof COLUMNS;

const parseRole = createChoiceParser<Role>(
  { en: LABELS.en.role, es: LABELS.es.role },
  {
    technician: ['tech', 'técnica'],
    supervisor: ['supervisora'],
    qhsse: ['QHSSE staff', 'QHSE', 'HSEQ', 'HSSE', 'HSE'],
  },
);

function formatMember({ displayName, email, role }: MemberValues, locale: Locale): Cells<ColumnKey> {
  return { displayName, email: email ?? '', role: LABELS[locale].role[role] };
}

async function findEmailsOfOtherOrganisations(
  database: Database,
  orgId: string,
  emails: string[],
): Promise<Set<string | null>> {
  const users = await database
    .selectFrom('users')
    .select('email')
    .where('orgId', '!=', orgId)
    .where('email', '=', (eb) => eb.fn.any(eb.val(emails)))
    .execute();
  return new Set(users.map((user) => user.email));
}

/** A name alone never admits an account that can sign in to the project: it could belong to someone else of that name. */
function selectAccountByName(sameNameAccounts: Account[], projectId: string): Account | undefined {
  const accountsWithoutEmail = sameNameAccounts.filter(({ email }) => email === null);
  const [account, otherAccount] = accountsWithoutEmail.length > 0 ? accountsWithoutEmail : sameNameAccounts;
  if (!account) return undefined;
  if (otherAccount || (account.email !== null && !findRole(account, projectId))) {
    throw createImportError(RECORD_MESSAGES.ambiguousPerson(account.displayName));
  }
  return account;
}

function planMember(
  { rowNumber, values: { account, ...values } }: ParsedRow<MemberValues & { account: Account | undefined }>,
  projectId: string,
): PlannedRecord<MemberValues> {
  const { displayName, role } = values;
  const email = values.email ?? account?.email ?? null;
  const storedRole = account && findRole(account, projectId);
  return {
    rowNumber,
    values: { displayName, email, role },
    storedValues: storedRole && { displayName: account.displayName, email, role: storedRole },
    storedId: account?.id,
  };
}

export const membersImporter: Importer<ColumnKey, MemberValues> = {
  columns: COLUMNS,

  async planImport(database, table, { project, locale }) {
    const { headers } = table;
    const rows = parseRows(table, {
      displayName: (text: string | undefined, { surname }: Cells<ColumnKey>) => parseName(joinName(text, surname)),
      email: allowEmptyCell((text) => parseText(EmailSchema, text)),
      role: requireCell(parseRole),
    });

    const accounts = await listAccounts(database, project.orgId);
    const accountByEmail = new Map(accounts.map((account) => [account.email, account]));
    const accountsByName = groupByKey(accounts, ({ displayName }) => normalizeText(displayName));
    const emails = rows.flatMap(({ values }) => values.email ?? []);
    const unavailableEmails = await findEmailsOfOtherOrganisations(database, project.orgId, emails);

    function findAccount({ displayName, email }: MemberValues): Account | undefined {
      if (email && unavailableEmails.has(email)) {
        throw createImportError(RECORD_MESSAGES.emailInUse(email), { column: headers.email });
      }
      const account = email
        ? accountByEmail.get(email)
        : selectAccountByName(accountsByName.get(normalizeText(displayName)) ?? [], project.id);
      if (account?.isActive === false) throw createImportError(RECORD_MESSAGES.deactivatedAccount(account.displayName));
      return account;
    }

    const matchedRows = mapCollectingIssues(rows, ({ rowNumber, values }) => {
      const account = parseAtPosition({ rowNumber, column: headers.displayName }, () => findAccount(values));
      return { rowNumber, values: { ...values, account } };
    });
    assertNoDuplicates(
      groupRows(matchedRows, ({ account, email, displayName }) => account?.id ?? email ?? normalizeText(displayName)),
      headers.email,
    );

    return {
      records: matchedRows.map((row) => planMember(row, project.id)),
      saveRecords: (write, records) => saveMembers(write, records, locale),
      formatValues: (member) => formatMember(member, locale),
    };
  },

  buildTemplateRows: ({ member, locale }) => [formatMember(member, locale)],
};
