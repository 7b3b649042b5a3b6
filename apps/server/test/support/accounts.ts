import {
  insertLocation,
  insertMembership,
  insertOrganisation,
  insertProject,
  insertUser,
} from '../../dev/factories/accounts';
import { startSession } from '../../src/modules/auth/sessions';
import { app, database, dependencies } from './test-server';

/** Creates a project with one turbine, in a new organisation unless `values.orgId` is given. */
export async function createProject(values = {}) {
  const project = await insertProject(database, {
    ...values,
    orgId: values.orgId ?? (await insertOrganisation(database)),
  });
  const location = await insertLocation(database, { projectId: project.id, name: 'T1' });
  return { ...project, locationId: location.id };
}

export async function createSignedInUser(values) {
  const user = await insertUser(database, values);
  const { accessToken, refreshToken } = await startSession(dependencies, user);
  return { ...user, accessToken, refreshToken };
}

export async function createMember(project, role, values = {}) {
  const user = await createSignedInUser({ orgId: project.orgId, ...values });
  await insertMembership(database, { projectId: project.id, userId: user.id, role });
  return { ...user, project };
}

export function sendRequest(user, method, url, payload, headers = {}) {
  return app.inject({ method, url, payload, headers: { authorization: `Bearer ${user.accessToken}`, ...headers } });
}
