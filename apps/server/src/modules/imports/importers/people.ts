import type { Account } from '@field-reporting/domain/admin/accounts';
import type { Role } from '@field-reporting/domain/permissions';
import { normalizeText } from '@field-reporting/domain/text';
import type { Database } from '../../../database/database';
import { listAccounts } from '../../admin/accounts';
import { requireCell } from '../cells/text';
import type { Column } from '../files/columns';
import type { Cells, ParsedRow } from '../files/table';
import { createImportError, mapCollectingIssues } from '../import-error';
import { RECORD_MESSAGES } from '../messages';
import type { ImportContext } from './importer';
import { groupByKey } from './records';

export const NAME_ALIASES = [
  'full name',
  'display name',
  'nombre completo',
  'nombre y apellidos',
  'name',
  'nombre',
  'first name',
  'given name',
  'forename',
];

export const SURNAME_COLUMN: Column = {
  header: { en: 'Surname', es: 'Apellidos' },
  aliases: ['last name', 'family name', 'apellido', 'primer apellido', 'apellido 1'],
};

export const EMAIL_COLUMN: Column = {
  header: { en: 'E-mail', es: 'Correo' },
  aliases: ['e-mail address', 'e-mails', 'work e-mail', 'mail', 'correo electrónico', 'dirección de correo', 'correos'],
};

/** The columns that name the people on a manifest or an activity. */
export const PEOPLE_COLUMNS = {
  people: {
    header: { en: 'People', es: 'Personas' },
    aliases: [
      ...['persons', 'person', 'passengers', 'passenger', 'personnel', 'members', 'assignees', 'assigned to'],
      ...['persona', 'pasajeros', 'pasajero', 'personal', 'miembros', 'asignados', 'technicians', 'técnicos'],
      ...NAME_ALIASES,
      ...['technician', 'técnico', 'users', 'crew', 'team', 'tripulación', 'equipo'],
      ...[EMAIL_COLUMN.header.en, EMAIL_COLUMN.header.es, ...EMAIL_COLUMN.aliases],
    ],
    isRequired: true,
  },
  surname: SURNAME_COLUMN,
  email: EMAIL_COLUMN,
} satisfies Record<string, Column>;

interface PeopleDirectory {
  /** Returns the user ids of the members whom a row names. */
  parsePeople: (text: string | undefined, cells: Cells<keyof typeof PEOPLE_COLUMNS>) => string[];
  formatNames: (userIds: string[]) => string;
}

export function findRole({ memberships }: Account, projectId: string): Role | undefined {
  return memberships.find((membership) => membership.projectId === projectId)?.role;
}

/** Appends the surname from its own column, unless `name` is already the full name. */
export function joinName(name: string | undefined, surname: string | undefined): string | undefined {
  if (name === undefined || surname === undefined || name.endsWith(` ${surname}`)) return name;
  return `${name} ${surname}`;
}

/** Returns everyone whom the rows of one record name, once each. */
export function collectUserIds(rows: ParsedRow<{ people: string[] }>[]): string[] {
  return [...new Set(rows.flatMap(({ values }) => values.people))];
}

export async function loadPeopleDirectory(
  database: Database,
  project: ImportContext['project'],
): Promise<PeopleDirectory> {
  const accounts = await listAccounts(database, project.orgId);
  const nameById = new Map(accounts.map(({ id, displayName }) => [id, displayName]));
  const members = accounts.filter((account) => account.isActive && findRole(account, project.id));
  const membersByName = groupByKey(members, ({ displayName }) => normalizeText(displayName));
  const membersByEmail = groupByKey(members, ({ email }) => email ?? '');

  /** `text` is a name, an address, or `Name <address>` as mail programs copy it. */
  function findMembers(text: string): Account[] {
    const email = /<([^<>]+)>$/.exec(text)?.[1] ?? text;
    return membersByEmail.get(email.toLowerCase()) ?? membersByName.get(normalizeText(text)) ?? [];
  }

  /** A comma separates people too, except in a member's own name, such as `Muñoz, Ana`. */
  function splitPeople(text: string): string[] {
    return text
      .split(/[;|\n]|(?<=>) ?,/)
      .flatMap((part) => (findMembers(part.trim()).length > 0 ? [part] : part.split(',')))
      .map((part) => part.trim())
      .filter(Boolean);
  }

  /** `rowEmails`, from the e-mail column, distinguishes people who have the same name. */
  function findUserId(person: string, rowEmails: string[]): string {
    const matches = findMembers(person);
    const memberWithEmail = matches.find(({ email }) => email !== null && rowEmails.includes(email));
    if (memberWithEmail) return memberWithEmail.id;

    const [member, otherMember] = matches;
    if (!member) throw createImportError(RECORD_MESSAGES.unknownMember(person));
    if (otherMember) throw createImportError(RECORD_MESSAGES.ambiguousPerson(person));
    if (member.email !== null && rowEmails.length > 0) throw createImportError(RECORD_MESSAGES.emailMismatch(person));
    return member.id;
  }

  return {
    parsePeople(text, { surname, email }) {
      const rowEmails = splitPeople(email?.toLowerCase() ?? '').filter((part) => part.includes('@'));
      const people = requireCell(splitPeople)(joinName(text, surname) ?? email);
      return mapCollectingIssues(people, (person) => findUserId(person, rowEmails));
    },
    formatNames: (userIds) => userIds.map((userId) => nameById.get(userId)).join('; '),
  };
}
