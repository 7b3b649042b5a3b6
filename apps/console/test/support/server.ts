import { afterAll, inject } from 'vitest';
import {
  insertLocation,
  insertMembership,
  insertOrganisation,
  insertProject,
  insertUser,
} from '../../../server/dev/factories/accounts';
import { readSignInCode } from '../../../server/dev/read-sign-in-code';
import { connectDatabase } from '../../../server/src/database/database';

export const server = inject('server');
export const database = connectDatabase(server.databaseUrl);
afterAll(() => database.destroy());

/** Creates an organisation that has only its admin. */
export async function createAdmin() {
  return insertUser(database, { orgId: await insertOrganisation(database), displayName: 'Test admin', isAdmin: true });
}

/** Creates an organisation with an admin, and a project in Madrid with the turbine T1 and a technician. */
export async function createSite() {
  const admin = await createAdmin();
  const project = await insertProject(database, { orgId: admin.orgId, timezone: 'Europe/Madrid' });
  const location = await insertLocation(database, { projectId: project.id, name: 'T1' });
  const technician = await insertUser(database, { orgId: admin.orgId, displayName: 'Test technician' });
  await insertMembership(database, { projectId: project.id, userId: technician.id, role: 'technician' });
  return { admin, project, location, technician, projectPath: `/projects/${project.id}` };
}

async function postJson(path, body) {
  const response = await fetch(server.url + path, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: JSON.stringify(body),
  });
  return response.json();
}

/** Signs in through the phone's routes. */
export async function fetchAccessToken(email) {
  const code = await readSignInCode(server.outputFile, email, () => postJson('/auth/codes', { email }));
  const { accessToken } = await postJson('/auth/tokens', { email, code });
  return accessToken;
}

/** Returns a synced list of the user's only project. */
export async function fetchPhoneList(email, listName) {
  const accessToken = await fetchAccessToken(email);
  async function fetchItems(path) {
    const response = await fetch(server.url + path, { headers: { authorization: `Bearer ${accessToken}` } });
    return (await response.json()).items;
  }
  const [project] = await fetchItems('/me/projects');
  return fetchItems(`/projects/${project.id}/${listName}`);
}
