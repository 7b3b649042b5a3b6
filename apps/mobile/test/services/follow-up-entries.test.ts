import { describe, expect, test } from 'vitest';
import { findLocalEntry } from '../../src/database/local/local-entries';
import {
  beginEntryEdit,
  deleteEntry,
  findStartedEntry,
  saveEntrySnapshot,
  submitEntries,
} from '../../src/services/follow-up/entries';
import { deleteExpiredData } from '../../src/services/retention';
import { createMember } from '../support/server';
import {
  buildAssignment,
  buildEntry,
  getShownReport,
  listServerEntries,
  listShownActions,
  recordChange,
  submitEntry,
} from './support/follow-up';
import { createPhoto, DAY_MS, MINUTE_MS } from './support/headless-phone';
import {
  dropRequest,
  dropResponse,
  ENTRY_PUT,
  PROJECT_LIST,
  replaceResponseWithError,
  respondWithError,
} from './support/network-faults';
import { launchSignedInPhone, setUpMember, sharedServer } from './support/phones';
import { buildEvent } from './support/report-inputs';
import { readRevisionFiles } from './support/server-data';

async function setUpReport() {
  const { project, phone } = await setUpMember('qhsse');
  return { project, phone, report: await phone.submitReport(buildEvent(project)) };
}

function buildComment(text) {
  return { type: 'comment', text };
}

async function listServerComments(report) {
  return (await listServerEntries(sharedServer, report)).map(({ change }) => change.text);
}

async function editComment(phone, entry, text) {
  const input = await beginEntryEdit(phone.session, entry.id);
  await submitEntries(phone.session, [{ ...input, change: buildComment(text) }]);
  await phone.waitUntilIdle();
}

test('an entry whose response is lost is recorded once', async () => {
  const { phone, report } = await setUpReport();
  phone.injectFault(ENTRY_PUT, dropResponse, 1);
  await submitEntry(phone, report, buildComment('Only'));

  await phone.advanceTime(MINUTE_MS);

  expect(phone.listRequests(ENTRY_PUT)).toHaveLength(2);
  expect(await listServerComments(report)).toEqual(['Only']);
});

test('an entry that arrives by sync counts as sent', async () => {
  const { phone, report } = await setUpReport();
  phone.injectFault(ENTRY_PUT, dropResponse);
  const entry = await submitEntry(phone, report, buildComment('Only'));

  await phone.runSync();

  expect(await phone.getQueueItem(entry)).toMatchObject({ state: 'sent' });
});

test('an autosaved comment can be sent with its photo after a kill', async () => {
  const { project, phone, report } = await setUpReport();
  const input = buildEntry(report, buildComment('Half a sent'));
  const photo = createPhoto();
  await saveEntrySnapshot(phone.session, { ...input, attachmentIds: [(await phone.attachPhoto(input.id, photo)).id] });
  await phone.restartApp();

  await submitEntries(phone.session, [await findStartedEntry(phone.session, buildEntry(report, buildComment('')))]);
  await phone.waitUntilIdle();

  const [stored] = await listServerEntries(sharedServer, report);
  expect(await readRevisionFiles(sharedServer, project, stored, stored)).toEqual([photo]);
});

describe('order', () => {
  test('an entry waits for an earlier one that is being retried', async () => {
    const { phone, report } = await setUpReport();
    phone.injectFault(ENTRY_PUT, dropRequest, 1);
    await submitEntry(phone, report, buildComment('First'));
    await submitEntry(phone, report, buildComment('Second'));

    await phone.advanceTime(MINUTE_MS);

    expect(await listServerComments(report)).toEqual(['First', 'Second']);
  });

  test("a failed entry does not block another report's entry", async () => {
    const { project, phone, report } = await setUpReport();
    const otherReport = await phone.submitReport(buildEvent(project));
    phone.injectFault(ENTRY_PUT, respondWithError(409), 1);
    await submitEntry(phone, report, buildComment('First'));

    await submitEntry(phone, otherReport, buildComment('Second'));

    expect(await listServerComments(otherReport)).toEqual(['Second']);
  });

  test('deleting a failed entry sends the next', async () => {
    const { phone, report } = await setUpReport();
    phone.injectFault(ENTRY_PUT, respondWithError(409), 1);
    const failedEntry = await submitEntry(phone, report, buildComment('First'));
    await submitEntry(phone, report, buildComment('Second'));

    await deleteEntry(phone.session, failedEntry.id);
    await phone.waitUntilIdle();

    expect(await listServerComments(report)).toEqual(['Second']);
  });

  test('an edited entry keeps its position', async () => {
    const { phone, report } = await setUpReport();
    phone.injectFault(ENTRY_PUT, respondWithError(409), 1);
    const failedEntry = await submitEntry(phone, report, buildComment('First'));
    await submitEntry(phone, report, buildComment('Second'));

    await editComment(phone, failedEntry, 'Edited');

    expect(await listServerComments(report)).toEqual(['Edited', 'Second']);
  });
});

describe('editing a failed entry that the server has', () => {
  test('sends the new text with the same photo', async () => {
    const { project, phone, report } = await setUpReport();
    const photos = [createPhoto()];
    phone.injectFault(ENTRY_PUT, replaceResponseWithError, 1);
    const entry = await submitEntry(phone, report, buildComment('First'), photos);

    await editComment(phone, entry, 'Edited');

    const [, edited] = await listServerEntries(sharedServer, report);
    expect(edited.change.text).toBe('Edited');
    expect(await readRevisionFiles(sharedServer, project, edited, edited)).toEqual(photos);
  });

  test('adds no second entry when nothing changed', async () => {
    const { phone, report } = await setUpReport();
    phone.injectFault(ENTRY_PUT, replaceResponseWithError, 1);
    const entry = await submitEntry(phone, report, buildComment('First'));

    await editComment(phone, entry, 'First');

    expect(await listServerComments(report)).toEqual(['First']);
  });
});

describe('the shown status', () => {
  test('follows a sent entry that sync has not brought back', async () => {
    const { phone, report } = await setUpReport();
    phone.injectFault(PROJECT_LIST, dropRequest);

    await submitEntry(phone, report, { type: 'start' });

    expect(await getShownReport(phone, report)).toMatchObject({ status: 'in_progress', isStatusUnsent: false });
  });

  test('ignores a refused entry', async () => {
    const { phone, report } = await setUpReport();
    phone.injectFault(ENTRY_PUT, respondWithError(409));

    await submitEntry(phone, report, { type: 'start' });

    expect(await getShownReport(phone, report)).toMatchObject({ status: 'open' });
  });

  test("is open when a completion was rejected before the owner's next sync", async () => {
    const { project, phone, report } = await setUpReport();
    const owner = await createMember(project, 'technician');
    const actionId = await recordChange(phone, report, buildAssignment(owner));
    const ownerPhone = await launchSignedInPhone(owner);
    ownerPhone.injectFault(PROJECT_LIST, dropRequest, 1);
    const completion = await submitEntry(ownerPhone, report, { type: 'complete_action', actionId, note: 'Done.' });
    await recordChange(phone, report, {
      type: 'reject_action',
      actionId,
      completionId: completion.id,
      reason: 'No photo.',
    });

    await ownerPhone.runSync();

    expect(await listShownActions(ownerPhone, project)).toMatchObject([
      { status: 'open', rejectionReason: 'No photo.' },
    ]);
  });
});

describe('after 31 days', () => {
  test('a sent entry has left the phone with its photo', async () => {
    const { phone, report } = await setUpReport();
    const entry = await submitEntry(phone, report, buildComment('Only'), [createPhoto()]);

    await deleteExpiredData(phone.session, Date.now() + 31 * DAY_MS);

    expect(await findLocalEntry(phone.session.database, entry.id)).toBeNull();
    expect(phone.device.files.bytesByUri.size).toBe(0);
  });

  test('an unsent entry is still delivered', async () => {
    const { phone, report } = await setUpReport();
    await phone.setConnected(false);
    await submitEntry(phone, report, buildComment('Only'), [createPhoto()]);

    await deleteExpiredData(phone.session, Date.now() + 31 * DAY_MS);
    await phone.setConnected(true);

    expect(await listServerComments(report)).toEqual(['Only']);
  });
});
