import { createMember, createProject, createSignedInUser, sendRequest } from './accounts';
import { buildInspectionReport, putReport } from './reports';
import { syncList } from './sync-lists';

/** A day that every first sync includes. */
export const PLAN_DATE = '2099-03-27';

/** Creates an organisation with an admin, and a project with a technician. */
export async function createSite() {
  const project = await createProject();
  const admin = await createSignedInUser({ orgId: project.orgId, displayName: 'Test admin', isAdmin: true });
  const technician = await createMember(project, 'technician', { displayName: 'Test technician' });
  return { project, admin: { ...admin, project }, technician };
}

export function sendProjectRequest(admin, method, path, body) {
  return sendRequest(admin, method, `/admin/projects/${admin.project.id}${path}`, body);
}

export function putAccount(admin, { id, displayName, email, locale, isAdmin }, changes) {
  return sendRequest(admin, 'PUT', `/admin/accounts/${id}`, { displayName, email, locale, isAdmin, ...changes });
}

export async function planChecklist(admin, plan) {
  const checklist = await sendProjectRequest(admin, 'POST', '/checklists', {
    name: 'Tower',
    pointLabels: ['Ladder', 'Bolts', 'Lights'],
  });
  return sendProjectRequest(admin, 'POST', '/inspections', {
    checklistId: checklist.json().id,
    locationIds: [admin.project.locationId],
    date: PLAN_DATE,
    assigneeIds: [],
    ...plan,
  });
}

/** Creates a site whose technician has synced one assigned inspection. */
export async function createSiteWithInspection() {
  const site = await createSite();
  await planChecklist(site.admin, { assigneeIds: [site.technician.id] });
  const firstSync = await syncList(site.technician, 'inspections');
  return { ...site, firstSync, inspection: firstSync.items[0] };
}

export function completeInspection(member, inspection) {
  return putReport(member, buildInspectionReport(inspection));
}
