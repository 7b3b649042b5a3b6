import { inject } from 'vitest';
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

/** Creates an organisation that has only its admin. */
export async function createAdmin() {
  return insertUser(database, { orgId: await insertOrganisation(database), displayName: 'Test admin', isAdmin: true });
}

async function createMember(project, role, displayName) {
  const user = await insertUser(database, { orgId: project.orgId, displayName });
  await insertMembership(database, { projectId: project.id, userId: user.id, role });
  return { ...user, project };
}

/** Creates an organisation with an admin, and a project in Madrid with the turbine T1 and a member of each role. */
export async function createSite() {
  const admin = await createAdmin();
  const { id, orgId } = await insertProject(database, { orgId: admin.orgId, timezone: 'Europe/Madrid' });
  const location = await insertLocation(database, { projectId: id, name: 'T1' });
  const project = { id, orgId, locationId: location.id, path: `/projects/${id}` };
  return {
    admin,
    project,
    technician: await createMember(project, 'technician', 'Test technician'),
    supervisor: await createMember(project, 'supervisor', 'Test supervisor'),
    qhsse: await createMember(project, 'qhsse', 'Test adviser'),
  };
}

async function fetchJson(method, path, body, headers) {
  const isFile = Buffer.isBuffer(body);
  const response = await fetch(server.url + path, {
    method,
    headers: { ...headers, 'content-type': isFile ? 'application/octet-stream' : 'application/json' },
    body: isFile ? body : JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`${method} ${path} was refused: ${await response.text()}`);
  return response.status === 204 ? undefined : response.json();
}

export function requestSignInCode(email) {
  return readSignInCode(server.outputFile, email, () => fetchJson('POST', '/auth/codes', { email }));
}

const tokensByEmail = new Map();

/** Calls the API as the user, outside the browser. Their first call signs them in. */
export async function sendRequest({ email }, method, path, body) {
  if (!tokensByEmail.has(email)) {
    tokensByEmail.set(email, await fetchJson('POST', '/auth/tokens', { email, code: await requestSignInCode(email) }));
  }
  return fetchJson(method, path, body, { authorization: `Bearer ${tokensByEmail.get(email).accessToken}` });
}

/** Returns a synced list of the user's only project. */
export async function fetchPhoneList(user, listName) {
  const [project] = (await sendRequest(user, 'GET', '/me/projects')).items;
  return (await sendRequest(user, 'GET', `/projects/${project.id}/${listName}`)).items;
}
