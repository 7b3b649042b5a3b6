import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { createMember, sendRequest } from '../support/accounts';
import {
  applyChange,
  assignAction,
  buildActionFields,
  buildEntry,
  completeAction,
  putChange,
  putEntry,
  voidReport,
} from '../support/follow-up';
import { describeRefusal } from '../support/refusals';
import { buildEvent, createReport, createStaffedProject, readReport } from '../support/reports';
import { syncList } from '../support/sync-lists';
import { uploadAttachment } from '../support/uploads';

const CLOSURE = { type: 'close', revision: 1 };

/** The owner is a technician who cannot read the event. */
async function createOpenAction(fields = {}) {
  const site = await createStaffedProject();
  const owner = await createMember(site.project, 'technician');
  const event = await createReport(site.technician, buildEvent(site.project));
  return { ...site, owner, event, actionId: await assignAction(site.qhsse, event, owner, fields) };
}

async function completeWithPhoto(member, event, actionId) {
  const entry = buildEntry(event, { type: 'complete_action', actionId, note: 'Fitted' });
  const photo = await uploadAttachment(member, entry.id);
  await putEntry(member, { ...entry, attachments: [photo] });
  return `/projects/${member.project.id}/attachments/${photo.id}`;
}

test('shows the author an accident that was followed to closure', async () => {
  const { project, technician, supervisor, qhsse } = await createStaffedProject();
  const accident = await createReport(technician, buildEvent(project, { type: 'accident', injury: true }));
  const { cursor } = await syncList(technician, 'reports');

  await applyChange(qhsse, accident, { type: 'classify_injuries', injuries: [{ injuryClass: 'first_aid' }] });
  const actionId = await assignAction(qhsse, accident, supervisor);
  const completionId = await completeAction(supervisor, accident, actionId);
  await applyChange(qhsse, accident, { type: 'verify_action', actionId, completionId });
  await applyChange(qhsse, accident, CLOSURE);

  const { items } = await syncList(technician, 'reports', { since: cursor });
  expect(items).toMatchObject([{ status: 'closed', followUp: { actions: [{ status: 'verified' }] } }]);
});

test('syncs an action to its owner without the details of its report', async () => {
  const { project, owner, event, actionId } = await createOpenAction();

  expect((await syncList(owner, 'actions')).items).toEqual([
    {
      ...buildActionFields(owner),
      id: actionId,
      projectId: project.id,
      reportId: event.id,
      reportNumber: 'EVT-0001',
      ownerName: owner.displayName,
      status: 'open',
      completion: null,
      rejectionReason: null,
    },
  ]);
});

test('syncs no report to the owner of its action', async () => {
  const { owner } = await createOpenAction();

  expect((await syncList(owner, 'reports')).items).toEqual([]);
});

test('syncs an action to nobody but its owner', async () => {
  const { supervisor } = await createOpenAction();

  expect((await syncList(supervisor, 'actions')).items).toEqual([]);
});

test('puts a report in progress when an action is assigned', async () => {
  const { qhsse, event } = await createOpenAction();

  expect((await readReport(qhsse, event)).status).toBe('in_progress');
});

test('refuses an owner from another project', async () => {
  const { qhsse, event } = await createOpenAction();
  const { technician: outsider } = await createStaffedProject();

  const response = await putChange(qhsse, event, { type: 'assign_action', ...buildActionFields(outsider) });

  expect(describeRefusal(response)).toBe('422 unknown_owner');
});

test('hides an action from QHSSE staff of another project', async () => {
  const { event, actionId } = await createOpenAction();
  const { qhsse: outsider } = await createStaffedProject();

  const response = await putChange(outsider, event, { type: 'cancel_action', actionId, reason: 'Not needed' });

  expect(describeRefusal(response)).toBe('404 action_not_found');
});

test('refuses a completion from another member', async () => {
  const { supervisor, event, actionId } = await createOpenAction();

  const response = await putChange(supervisor, event, { type: 'complete_action', actionId, note: 'Fitted' });

  expect(describeRefusal(response)).toBe('403 forbidden');
});

test('refuses to let the owner verify the action', async () => {
  const { owner, event, actionId } = await createOpenAction();
  const completionId = await completeAction(owner, event, actionId);

  const response = await putChange(owner, event, { type: 'verify_action', actionId, completionId });

  expect(describeRefusal(response)).toBe('403 forbidden');
});

test('refuses to close a report whose action is not verified yet', async () => {
  const { owner, qhsse, event, actionId } = await createOpenAction();
  await completeAction(owner, event, actionId);

  expect(describeRefusal(await putChange(qhsse, event, CLOSURE))).toBe('409 actions_unfinished');
});

test('closes a report whose action was cancelled', async () => {
  const { qhsse, event, actionId } = await createOpenAction();
  await applyChange(qhsse, event, { type: 'cancel_action', actionId, reason: 'Not needed' });

  expect((await putChange(qhsse, event, CLOSURE)).statusCode).toBe(200);
});

test('gives a rejected action back to its owner with the reason', async () => {
  const { owner, qhsse, event, actionId } = await createOpenAction();
  const completionId = await completeAction(owner, event, actionId);
  const { cursor } = await syncList(owner, 'actions');

  await applyChange(qhsse, event, { type: 'reject_action', actionId, completionId, reason: 'Two are missing' });

  const { items } = await syncList(owner, 'actions', { since: cursor });
  expect(items).toMatchObject([{ status: 'open', completion: null, rejectionReason: 'Two are missing' }]);
});

test('refuses to verify a completion that the reviewer never saw', async () => {
  const { owner, qhsse, event, actionId } = await createOpenAction();
  const completionId = await completeAction(owner, event, actionId);
  await completeAction(owner, event, actionId);

  const response = await putChange(qhsse, event, { type: 'verify_action', actionId, completionId });

  expect(describeRefusal(response)).toBe('409 action_changed');
});

test('removes a reassigned action from its former owner', async () => {
  const { owner, supervisor, qhsse, event, actionId } = await createOpenAction();
  const { cursor } = await syncList(owner, 'actions');

  await applyChange(qhsse, event, { type: 'edit_action', actionId, ...buildActionFields(supervisor) });

  expect((await syncList(owner, 'actions', { since: cursor })).removedIds).toEqual([actionId]);
});

test('tells a former owner that the action was reassigned', async () => {
  const { owner, supervisor, qhsse, event, actionId } = await createOpenAction();
  await applyChange(qhsse, event, { type: 'edit_action', actionId, ...buildActionFields(supervisor) });

  const response = await putChange(owner, event, { type: 'complete_action', actionId, note: 'Fitted' });

  expect(describeRefusal(response)).toBe('409 action_reassigned');
});

test('tells the owner that the action of a voided report is finished', async () => {
  const { owner, qhsse, event, actionId } = await createOpenAction();
  await voidReport(qhsse, event);

  const response = await putChange(owner, event, { type: 'complete_action', actionId, note: 'Fitted' });

  expect(describeRefusal(response)).toBe('409 action_finished');
});

test('refuses a completion whose photo has not arrived', async () => {
  const { owner, event, actionId } = await createOpenAction();
  const entry = buildEntry(event, { type: 'complete_action', actionId, note: 'Fitted' });
  const attachments = [{ id: randomUUID(), key: 'key', kind: 'photo', fileName: 'photo.jpg' }];

  expect(describeRefusal(await putEntry(owner, { ...entry, attachments }))).toBe('409 attachment_missing');
});

test.each([
  ['owner', 200],
  ['qhsse', 200],
  ['supervisor', 404],
])('answers a request by the %s for a completion photo with %i', async (reader, expectedStatus) => {
  const site = await createOpenAction();
  const photoUrl = await completeWithPhoto(site.owner, site.event, site.actionId);

  expect((await sendRequest(site[reader], 'GET', photoUrl)).statusCode).toBe(expectedStatus);
});
