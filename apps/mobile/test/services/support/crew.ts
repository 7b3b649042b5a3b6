import { ROLES } from '@field-reporting/domain/permissions';
import {
  insertLocation,
  insertMembership,
  insertOrganisation,
  insertProject,
  insertUser,
} from '../../../../server/dev/factories/accounts';
import { insertInspection } from '../../../../server/dev/factories/plans';
import { DAY_MS } from './headless-phone';

export function getPastDate(dayCount) {
  return new Date(Date.now() - dayCount * DAY_MS).toISOString().slice(0, 'YYYY-MM-DD'.length);
}

/** Plans an inspection of one point. */
export function planInspection(database, project, assignees, date = getPastDate(0)) {
  return insertInspection(database, {
    projectId: project.id,
    locationId: project.locationId,
    title: 'Tower inspection',
    date,
    assigneeIds: assignees.map(({ id }) => id),
    pointLabels: ['Flange bolts'],
  });
}

/** Creates an organisation whose users, one of each role, are members of all its projects. */
export async function createCrew(database, projectCount = 1) {
  const orgId = await insertOrganisation(database);
  const users = await Promise.all(ROLES.map(async (role) => ({ ...(await insertUser(database, { orgId })), role })));

  async function createStaffedProject() {
    const row = await insertProject(database, { orgId });
    const location = await insertLocation(database, { projectId: row.id, name: 'T1' });
    const project = { ...row, locationId: location.id };
    for (const { id, role } of users) await insertMembership(database, { projectId: project.id, userId: id, role });
    return { ...project, inspection: await planInspection(database, project, users) };
  }
  return { users, projects: await Promise.all(Array.from({ length: projectCount }, createStaffedProject)) };
}
