import { randomUUID } from 'node:crypto';
import { canHaveAttachments } from '@field-reporting/domain/follow-up/entry';
import { getChangeText, replaceChangeText } from '@field-reporting/domain/follow-up/phone-change';
import { canChangeAction, canChangeReport } from '@field-reporting/domain/follow-up/rules';
import fc from 'fast-check';
import { ApiError } from '../../../server/src/http/api-error';
import { recordEntry } from '../../../server/src/modules/follow-up/record-entry';
import { beginEntryEdit, deleteEntry, submitEntries } from '../../src/services/follow-up/entries';
import { buildAssignment, buildEntry } from '../services/support/follow-up';
import { createPhoto } from '../services/support/headless-phone';
import { ACTIONS } from './actions';
import { pickItem } from './simulation-run';

const index = fc.nat(59);
const NEW_ENTRY = { index, isDecision: fc.boolean(), photoCount: fc.nat(2) };

/** Returns each `{ reportId, change }` that the phone's synced rows offer. They may be out of date, as in the field. */
function listOfferedChanges(phone) {
  const actor = { userId: phone.user.id, role: phone.user.role };
  const reports = phone.readSyncedItems('reports');
  const actions = [...phone.readSyncedItems('actions'), ...reports.flatMap(({ followUp }) => followUp.actions)];
  const reportChanges = reports.flatMap((report) =>
    [
      { type: 'comment', text: '' },
      { type: 'start' },
      { type: 'close', revision: report.revision, note: '' },
      { type: 'reopen', note: '' },
      { type: 'approve', revision: report.revision },
      { type: 'return', revision: report.revision, reason: '' },
    ]
      .filter(({ type }) => canChangeReport(actor, report, type))
      .map((change) => ({ reportId: report.id, change })),
  );
  const actionChanges = actions.flatMap((action) =>
    [
      { type: 'complete_action', actionId: action.id, note: '' },
      { type: 'verify_action', actionId: action.id, completionId: action.completion?.id },
      { type: 'reject_action', actionId: action.id, completionId: action.completion?.id, reason: '' },
    ]
      .filter(({ type }) => canChangeAction(actor, action, type))
      .map((change) => ({ reportId: action.reportId, change })),
  );
  return [...actionChanges, ...reportChanges];
}

/** Returns the model's entry, or null when nothing was offered or the app refused. */
async function submitNewEntry(simulation, phone, { index, isDecision, photoCount }) {
  const offers = listOfferedChanges(phone).filter(({ change }) => (change.type !== 'comment') === isDecision);
  const offer = pickItem(offers, index);
  if (!offer) return null;
  const report = simulation.reports.find(({ id }) => id === offer.reportId);
  const input = buildEntry(
    { id: report.id, projectId: report.project.id },
    replaceChangeText(offer.change, randomUUID()),
  );
  const photos = Array.from({ length: canHaveAttachments(input.change) ? photoCount : 0 }, () => createPhoto());
  const entry = { id: input.id, phone, author: phone.user, report, change: input.change, photos, state: 'submitted' };

  const isAcknowledged = await phone.performAction(async (session) => {
    // The user sees the entry in the queue when it had committed before the app was killed.
    if (phone.readDelivery(entry)) return;
    const attachmentIds = [];
    for (const bytes of photos) attachmentIds.push((await phone.attachPhoto(entry.id, bytes)).id);
    await submitEntries(session, [{ ...input, attachmentIds }]);
  });
  if (!isAcknowledged) return null;
  simulation.entries.push(entry);
  return entry;
}

async function editFailedEntry(simulation, phone, entry) {
  if (getChangeText(entry.change) === null) return;
  const text = randomUUID();
  const change = replaceChangeText(entry.change, text);
  const findEditedId = () =>
    phone.readRows(phone.user, `select id from queue_items where title like '%${text}'`)[0]?.[0];
  const isAcknowledged = await phone.performAction(async (session) => {
    if (!findEditedId()) await submitEntries(session, [{ ...(await beginEntryEdit(session, entry.id)), change }]);
  });
  if (isAcknowledged) {
    simulation.entries.splice(simulation.entries.indexOf(entry) + 1, 0, { ...entry, id: findEditedId(), change });
    entry.state = 'deleted';
  } else {
    entry.hasAbandonedEdit = true;
  }
}

/** Does what QHSSE staff do in the console. */
async function assignAction(simulation, report, { qhsseUser, owner }) {
  const member = { userId: qhsseUser.id, orgId: qhsseUser.orgId, role: qhsseUser.role, projectId: report.project.id };
  const change = buildAssignment(owner);
  const submission = { reportId: report.id, submittedAt: new Date().toISOString(), change, attachments: [] };
  await recordEntry(simulation.server, member, randomUUID(), submission).catch((error) => {
    // A fault may have kept the report from arriving.
    if (!(error instanceof ApiError)) throw error;
  });
}

function pickFailedEntry(simulation, phone, index) {
  return pickItem(
    simulation.listEntries(phone).filter((entry) => phone.readDelivery(entry).state === 'failed'),
    index,
  );
}

/** What users do about a report once it has arrived. Each has the shape of an item of `ACTIONS`. */
export const ENTRY_ACTIONS = {
  submitEntry: { weight: 8, parameters: NEW_ENTRY, run: submitNewEntry },
  submitEntryWithoutResponses: {
    weight: 2,
    parameters: { ...NEW_ENTRY, editsAfterwards: fc.boolean() },
    async run(simulation, phone, parameters) {
      const entry = await phone.exhaustAttempts(() => submitNewEntry(simulation, phone, parameters));
      if (entry && parameters.editsAfterwards) await editFailedEntry(simulation, phone, entry);
    },
  },
  editFailedEntry: {
    weight: 1,
    parameters: { index },
    async run(simulation, phone, { index }) {
      const entry = pickFailedEntry(simulation, phone, index);
      if (entry) await editFailedEntry(simulation, phone, entry);
    },
  },
  deleteFailedEntry: {
    weight: 1,
    parameters: { index },
    async run(simulation, phone, { index }) {
      const entry = pickFailedEntry(simulation, phone, index);
      if (entry && (await phone.performAction((session) => deleteEntry(session, entry.id)))) entry.state = 'deleted';
    },
  },
  // Reaches a verification, which single actions seldom produce.
  completeNewAction: {
    weight: 4,
    parameters: { index, photoCount: fc.nat(2), isSerious: fc.boolean(), reviewsAfterwards: fc.boolean() },
    async run(simulation, phone, { index, photoCount, isSerious, reviewsAfterwards }) {
      const qhsseUser = simulation.users.find(({ role }) => role === 'qhsse');
      await ACTIONS.submitNewReport.run(simulation, phone, { typeIndex: 0, isSerious, photoCount: 0 });
      await phone.performAction(() => phone.waitUntilIdle());
      await assignAction(simulation, simulation.reports.at(-1), { qhsseUser, owner: phone.user });
      await phone.performAction((session) => session.sync.run());
      await submitNewEntry(simulation, phone, { index: 0, isDecision: true, photoCount });
      if (!reviewsAfterwards) return;
      await phone.performAction(() => phone.waitUntilIdle());
      await ACTIONS.switchUser.run(simulation, phone, {
        index: simulation.users.indexOf(qhsseUser),
        signsOutFirst: false,
      });
      await submitNewEntry(simulation, phone, { index: index % 2, isDecision: true, photoCount });
    },
  },
};
