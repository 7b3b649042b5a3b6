import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { listServerAlerts, listServerEntries } from '../services/support/follow-up';
import { readRevisionFiles } from '../services/support/server-data';

/** The refusals of a decision that another decision or revision has superseded. */
const CONFLICT_CODES = ['report_revised', 'status_conflict', 'actions_unfinished', 'action_changed', 'action_finished'];

function describeEntry({ id, author, change }) {
  return `The ${author.role}'s ${change.type} entry ${id}`;
}

/** A submitted entry is on the server if it shows as sent, and otherwise in the queue. */
export async function checkEntryStates(simulation, phone) {
  for (const entry of simulation.listEntries(phone)) {
    const delivery = phone.readDelivery(entry);
    assert(delivery, `${describeEntry(entry)} was submitted but has no queue item`);
    if (delivery.state === 'failed') assert(delivery.errorCode, `${describeEntry(entry)} failed without a reason`);
    if (delivery.state !== 'sent') continue;
    const storedIds = (await listServerEntries(simulation.server, entry.report)).map(({ id }) => id);
    assert(storedIds.includes(entry.id), `${describeEntry(entry)} shows as sent but is not on the server`);
  }
}

/** Without faults, only a conflicting decision and the entries behind it may stay unsent. */
export function checkEntriesAreDrained(simulation, phone) {
  const blockedReports = new Set();
  for (const entry of simulation.listEntries(phone)) {
    const { state, errorCode } = phone.readDelivery(entry);
    if (state === 'failed' && CONFLICT_CODES.includes(errorCode)) blockedReports.add(entry.report);
    if (blockedReports.has(entry.report)) continue;
    assert(state === 'sent', `${describeEntry(entry)} is still ${state}, with errorCode ${errorCode}`);
  }
}

async function checkHistory(simulation, report) {
  const entries = simulation.entries.filter((entry) => entry.report === report);
  const arrivedEntries = [];
  for (const row of await listServerEntries(simulation.server, report)) {
    if (row.change.type === 'assign_action') continue;
    const entry = entries.find(({ id }) => id === row.id);
    assert(entry, `The server has entry ${row.id}, which nobody submitted`);
    assert.deepEqual([row.authorId, row.change], [entry.author.id, entry.change]);
    const storedFiles = await readRevisionFiles(simulation.server, report.project, row, row);
    assert(isDeepStrictEqual(storedFiles, entry.photos), `${describeEntry(entry)} has a corrupt file on the server`);

    const skippedEntry = entries
      .slice(0, entries.indexOf(entry))
      .filter(({ phone, author, state }) => phone === entry.phone && author === entry.author && state === 'submitted')
      .find((earlierEntry) => !arrivedEntries.includes(earlierEntry));
    assert(!skippedEntry, `${describeEntry(entry)} arrived before entry ${skippedEntry?.id}`);
    arrivedEntries.push(entry);
  }
}

/** The server holds only submitted entries, under their author, in their order and with every file byte for byte. */
export async function checkServerEntries(simulation) {
  for (const report of simulation.reports) await checkHistory(simulation, report);
}

/** Only a submitted serious event has an alert, and each has one once its phone shows it or its alert as sent. */
export async function checkServerAlerts(simulation) {
  const alerts = (
    await Promise.all(simulation.projects.map((project) => listServerAlerts(simulation.server, project)))
  ).flat();
  for (const report of simulation.reports) {
    const hasAlert = alerts.some(({ reportId }) => reportId === report.id);
    if (report.type === 'qhsse_event' && report.isSerious && report.submittedVersions.length > 0) {
      const delivery = report.phone.readDelivery(report);
      if (delivery?.isAlertSent || delivery?.state === 'sent') assert(hasAlert, `Event ${report.id} has no alert`);
    } else {
      assert(!hasAlert, `Report ${report.id} has an alert but is not a submitted serious event`);
    }
  }
}
