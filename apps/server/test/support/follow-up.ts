import { randomUUID } from 'node:crypto';
import { addDays } from '@field-reporting/domain/time';
import { sendRequest } from './accounts';
import { runPendingJobs } from './jobs';
import { buildEvent, createReport, createStaffedProject, getToday } from './reports';
import { sentMails } from './test-server';

/** Creates a staffed project in which the technician has reported an event. */
export async function createOpenEvent(projectValues) {
  const site = await createStaffedProject(projectValues);
  return { ...site, event: await createReport(site.technician, buildEvent(site.project)) };
}

export function buildEntry(report, change) {
  return { id: randomUUID(), reportId: report.id, submittedAt: new Date().toISOString(), change };
}

export function putEntry(member, { id, ...body }) {
  return sendRequest(member, 'PUT', `/projects/${member.project.id}/follow-ups/${id}`, body);
}

export function putChange(member, report, change) {
  return putEntry(member, buildEntry(report, change));
}

/** Sends a change that the test expects to be accepted, and returns its entry's id. */
export async function applyChange(member, report, change) {
  const response = await putChange(member, report, change);
  if (response.statusCode !== 200) throw new Error(`The change was refused: ${response.body}`);
  return response.json().id;
}

export function returnReport(member, report) {
  return applyChange(member, report, { type: 'return', revision: report.revision, reason: 'Wrong time' });
}

export function voidReport(member, report) {
  return applyChange(member, report, { type: 'void', revision: report.revision, reason: 'Duplicate' });
}

export function buildActionFields(owner, fields = {}) {
  return {
    description: 'Fit tool lanyards',
    ownerId: owner.id,
    dueDate: addDays(getToday(owner.project), 7),
    ...fields,
  };
}

/** Returns the new action's id. */
export function assignAction(member, report, owner, fields = {}) {
  return applyChange(member, report, { type: 'assign_action', ...buildActionFields(owner, fields) });
}

/** Returns the completion's id. */
export function completeAction(owner, report, actionId) {
  return applyChange(owner, report, { type: 'complete_action', actionId, note: 'Fitted' });
}

/** Runs the queued jobs, and returns all the mail that `member` has received. */
export async function deliverMails(member) {
  await runPendingJobs();
  return sentMails.filter((mail) => mail.to === member.email);
}
