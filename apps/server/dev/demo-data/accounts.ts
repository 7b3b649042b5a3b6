import { type Role, ROLES } from '@field-reporting/domain/permissions';
import { compareNames } from '@field-reporting/domain/text';
import type { Database } from '../../src/database/database';
import type { Member } from '../../src/modules/auth/caller';
import { insertLocation, insertMembership, insertProject, insertUser } from '../factories/accounts';
import { createDemoId } from './demo-values';
import type { DemoSite } from './sites';

const ORG_ID = createDemoId('organisation');

export const ADVISER = { id: createDemoId('qhsse'), displayName: 'Demo QHSSE adviser' };
export const ACTION_OWNER = { id: createDemoId('crew', 2), displayName: 'Demo technician 2' };

/** People without an e-mail, who fill teams and manifests. */
const CREW = [2, 3, 4].map((number) => ({
  id: createDemoId('crew', number),
  email: null,
  displayName: `Demo technician ${number}`,
  role: 'technician' as const,
}));
const ACCOUNTS = ROLES.map((role) => ({
  id: createDemoId(role),
  email: `${role}@example.com`,
  displayName: role === 'qhsse' ? ADVISER.displayName : `Demo ${role}`,
  role,
}));

export const ACCOUNT_IDS = ACCOUNTS.map(({ id }) => id);
export const CREW_IDS = CREW.map(({ id }) => id);

export interface DemoProject {
  id: string;
  site: DemoSite;
  turbineIds: string[];
  getMember: (role: Role) => Member;
}

/** Creates the organisation, its people and its projects, unless they exist. */
export async function seedAccounts(database: Database, sites: DemoSite[]): Promise<void> {
  const organisation = await database
    .insertInto('organisations')
    .values({ id: ORG_ID, name: 'Demo Wind' })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();
  if (!organisation) return;

  const people = [...ACCOUNTS, ...CREW];
  await insertUser(database, { orgId: ORG_ID, email: 'admin@example.com', displayName: 'Demo admin', isAdmin: true });
  for (const { role, ...user } of people) await insertUser(database, { ...user, orgId: ORG_ID });
  for (const site of sites) {
    const { id: projectId } = await insertProject(database, {
      ...site.project,
      id: createDemoId(site.project.name),
      orgId: ORG_ID,
    });
    for (const { id, role } of people) await insertMembership(database, { projectId, userId: id, role });
    for (const location of site.locations) await insertLocation(database, { ...location, projectId });
  }
}

export async function loadDemoProject(database: Database, site: DemoSite): Promise<DemoProject> {
  const projectId = createDemoId(site.project.name);
  const project = await database
    .selectFrom('projects')
    .select(['timezone', 'syncEpoch'])
    .where('id', '=', projectId)
    .executeTakeFirstOrThrow();
  const turbines = await database
    .selectFrom('locations')
    .select(['id', 'name'])
    .where('projectId', '=', projectId)
    .where('kind', '=', 'turbine')
    .execute();
  return {
    id: projectId,
    site,
    turbineIds: turbines.sort((first, second) => compareNames(first.name, second.name)).map(({ id }) => id),
    getMember: (role) => ({ ...project, projectId, role, userId: createDemoId(role), orgId: ORG_ID }),
  };
}
