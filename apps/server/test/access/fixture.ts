import { createMember, createProject, createSignedInUser } from '../support/accounts';
import { buildEvent, createInspection, createReport, createStaffedProject } from '../support/reports';
import { app } from '../support/test-server';
import { uploadAttachment } from '../support/uploads';

export const MEMBERS = ['technician', 'otherTechnician', 'supervisor', 'qhsse'];
export const SIGNED_IN = [...MEMBERS, 'admin', 'otherProjectMember', 'otherOrganisationAdmin'];
export const EVERYONE = [...SIGNED_IN, 'deactivated', 'anonymous'];

/** A project with an inspection assigned to `technician`, and that technician's accident report with a photo. */
export async function createFixture() {
  const { project, technician, supervisor, qhsse } = await createStaffedProject();
  const { orgId } = project;
  const callers = {
    technician,
    otherTechnician: await createMember(project, 'technician'),
    supervisor,
    qhsse,
    admin: await createSignedInUser({ orgId, isAdmin: true }),
    otherProjectMember: await createMember(await createProject({ orgId }), 'qhsse'),
    otherOrganisationAdmin: await createMember(await createProject(), 'qhsse', { isAdmin: true }),
    deactivated: await createMember(project, 'qhsse', { isAdmin: true, isActive: false }),
    anonymous: { email: 'nobody@example.com', refreshToken: '' },
  };
  const inspection = await createInspection(project, { assigneeIds: [technician.id] });
  const accident = buildEvent(project, { type: 'accident' });
  const photo = await uploadAttachment(technician, accident.id);
  await createReport(technician, { ...accident, attachments: [photo] });
  return { project, callers, technician, inspection, accident, photo };
}

/** Sends `request` to `route`, such as `GET /projects/:projectId/reports`, in the fixture's project. */
export function callRoute({ project }, { accessToken }, route, { params, ...request }) {
  const [method, pattern] = route.split(' ');
  const paramValues = { projectId: project.id, ...params };
  const url = pattern.replace(/:(\w+)/g, (_match, name) => paramValues[name]);
  const headers = { ...request.headers, ...(accessToken && { authorization: `Bearer ${accessToken}` }) };
  return app.inject({ ...request, method, url, headers });
}
