import { getProjectDate } from '@field-reporting/domain/time';
import {
  insertLocation,
  insertMembership,
  insertOrganisation,
  insertProject,
  insertUser,
} from '../../../server/dev/factories/accounts';
import { connectDatabase } from '../../../server/src/database/database';

/** The real server that all test files share. Each test creates its own organisation in it. */
export const server = JSON.parse(process.env.TEMPORARY_SERVER);
export const serverDatabase = connectDatabase(server.databaseUrl);

/** Returns a time zone in which it is about noon, so that the project's date cannot change during a test. */
function getMiddayTimezone() {
  const hoursAfterNoon = new Date().getUTCHours() - 12;
  return `Etc/GMT${hoursAfterNoon < 0 ? '' : '+'}${hoursAfterNoon}`;
}

export function getToday(project) {
  return getProjectDate(new Date().toISOString(), project.timezone);
}

/** Creates a project with one turbine, T1, in a new organisation unless `values.orgId` is given. */
export async function createProject(values = {}) {
  const project = await insertProject(serverDatabase, {
    timezone: getMiddayTimezone(),
    ...values,
    orgId: values.orgId ?? (await insertOrganisation(serverDatabase)),
  });
  const location = await insertLocation(serverDatabase, { projectId: project.id, name: 'T1' });
  return { ...project, locationId: location.id };
}

export async function createMember(project, role, values = {}) {
  const user = await insertUser(serverDatabase, { orgId: project.orgId, ...values });
  await insertMembership(serverDatabase, { projectId: project.id, userId: user.id, role });
  return { ...user, project };
}

export function listServerReports(project) {
  return serverDatabase
    .selectFrom('reports')
    .selectAll()
    .where('projectId', '=', project.id)
    .orderBy('changeSequence')
    .execute();
}

/** Returns the content of the project's only report of `type`, as the server stored it. */
export async function getServerContent(project, type) {
  const { content } = await serverDatabase
    .selectFrom('reports')
    .innerJoin('reportRevisions', 'reportRevisions.reportId', 'reports.id')
    .select('content')
    .where('reports.projectId', '=', project.id)
    .where('reports.type', '=', type)
    .executeTakeFirstOrThrow();
  return content;
}
