import { randomUUID } from 'node:crypto';
import { FollowUpReceiptSchema } from '@field-reporting/domain/follow-up/entry';
import { listOwnActions } from '../../../src/database/follow-up-lists';
import { listUnsyncedEntries } from '../../../src/database/local/local-entries';
import { findStoredReport } from '../../../src/database/stored-reports';
import { applyEntriesToAction, applyEntriesToReport } from '../../../src/services/follow-up/apply-entries';
import { submitEntries } from '../../../src/services/follow-up/entries';

export function buildEntry({ id: reportId, projectId }, change) {
  return { id: randomUUID(), projectId, reportId, reportNumber: 'EVT-0001', subject: '', change, attachmentIds: [] };
}

/** Submits `change` with `photos` through the phone's queue, and returns the entry once the phone is idle. */
export async function submitEntry(phone, report, change, photos = []) {
  const entry = buildEntry(report, change);
  for (const bytes of photos) entry.attachmentIds.push((await phone.attachPhoto(entry.id, bytes)).id);
  await submitEntries(phone.session, [entry]);
  await phone.waitUntilIdle();
  return entry;
}

/** Records `change` as the phone's user would in the console, and returns the entry's id. */
export async function recordChange(phone, report, change) {
  const { id } = await phone.session.api.requestJson({
    method: 'PUT',
    path: `/projects/${report.projectId}/follow-ups/${randomUUID()}`,
    body: { reportId: report.id, submittedAt: new Date().toISOString(), change },
    responseSchema: FollowUpReceiptSchema,
  });
  return id;
}

export function buildAssignment(owner) {
  return { type: 'assign_action', description: 'Replace the hatch strut.', ownerId: owner.id, dueDate: '2099-01-01' };
}

/** Returns the report as the phone's screens show it. */
export async function getShownReport({ session }, { id, projectId }) {
  const { synced } = await findStoredReport(session, projectId, id);
  return applyEntriesToReport(synced, await listUnsyncedEntries(session.database, projectId));
}

/** Returns the user's actions as Home shows them. */
export async function listShownActions({ session: { database } }, project) {
  const entries = await listUnsyncedEntries(database, project.id);
  return (await listOwnActions(database, project.id)).map((action) => applyEntriesToAction(action, entries));
}

export function listServerEntries({ database }, report) {
  return database
    .selectFrom('followUpEntries')
    .selectAll()
    .where('reportId', '=', report.id)
    .orderBy('changeSequence')
    .execute();
}

export function listServerAlerts({ database }, project) {
  return database.selectFrom('alerts').selectAll().where('projectId', '=', project.id).execute();
}
