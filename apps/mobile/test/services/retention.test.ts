import { describe, expect, test } from 'vitest';
import { insertActivity, insertManifest } from '../../../server/dev/factories/plans';
import { findLocalReport } from '../../src/database/local/local-reports';
import { findStoredReport } from '../../src/database/stored-reports';
import { getAttachmentDirectory } from '../../src/services/attachments/storage';
import { saveDraft, saveSnapshot } from '../../src/services/reports/drafts';
import { serverDatabase } from '../support/server';
import { getPastDate, planInspection } from './support/crew';
import { createPhoto, DAY_MS, TIMEZONE } from './support/headless-phone';
import { ANY_REQUEST, REPORT_PUT, respondWithError } from './support/network-faults';
import { setUpMember } from './support/phones';
import { buildEvent, buildInspectionReport } from './support/report-inputs';

/** Syncs with a server whose Date header is `dayCount` days ahead. */
async function syncAfterDays(phone, dayCount) {
  phone.injectFault(ANY_REQUEST, async (url, init, sendRequest) => {
    const { body, status } = await sendRequest(url, init);
    return new Response(body, { status, headers: { Date: new Date(Date.now() + dayCount * DAY_MS).toUTCString() } });
  });
  await phone.runSync();
}

function countFiles(phone) {
  return phone.device.files.bytesByUri.size;
}

describe('a sent report', () => {
  async function sendReportWithPhoto() {
    const { project, phone } = await setUpMember();
    return { project, phone, report: await phone.submitReport(buildEvent(project), [createPhoto()]) };
  }

  test('keeps its files for 30 days', async () => {
    const { phone } = await sendReportWithPhoto();

    await syncAfterDays(phone, 29.9);

    expect(countFiles(phone)).toBe(1);
  });

  test('loses its local copy after 30 days', async () => {
    const { phone, report } = await sendReportWithPhoto();

    await syncAfterDays(phone, 30.1);

    expect(countFiles(phone)).toBe(0);
    expect(await findLocalReport(phone.session.database, report.id)).toBeNull();
  });

  test('is then still listed, from its synced row', async () => {
    const { project, phone, report } = await sendReportWithPhoto();

    await syncAfterDays(phone, 30.1);

    expect(await findStoredReport(phone.session, project.id, report.id)).toMatchObject({ state: 'sent' });
  });

  test("keeps its files when the phone's clock jumps a year", async () => {
    const { phone } = await sendReportWithPhoto();

    phone.device.clock.offsetMs = 365 * DAY_MS;
    await phone.restartApp();

    expect(countFiles(phone)).toBe(1);
  });
});

describe('unsent work', () => {
  test.each([
    ['an autosaved form', (phone, input) => saveSnapshot(phone.session, input)],
    ['a draft', (phone, input) => saveDraft(phone.session, input, TIMEZONE)],
    ['a failed report', (phone, input) => phone.submitReport(input)],
  ])('%s keeps its photo through a restart a year later', async (_name, storeInput) => {
    const { project, phone } = await setUpMember();
    phone.injectFault(REPORT_PUT, respondWithError(422));
    const input = buildEvent(project);
    const attachment = await phone.attachPhoto(input.id, createPhoto());
    await storeInput(phone, { ...input, attachmentIds: [attachment.id] });

    await syncAfterDays(phone, 365);
    await phone.restartApp();

    expect(countFiles(phone)).toBe(1);
  });
});

describe('at start', () => {
  test('a photo whose form was never saved is deleted', async () => {
    const { phone } = await setUpMember();
    await phone.attachPhoto(crypto.randomUUID(), createPhoto());

    await phone.restartApp();

    expect(countFiles(phone)).toBe(0);
  });

  test('a file without a row is deleted', async () => {
    const { user, phone } = await setUpMember();
    const { files } = phone.device;
    await files.moveFromCache(files.writeCacheFile(createPhoto()), `${getAttachmentDirectory(user.id)}/orphan.jpg`);

    await phone.restartApp();

    expect(countFiles(phone)).toBe(0);
  });
});

describe('synced rows', () => {
  async function syncPlans() {
    const { project, user, phone } = await setUpMember();
    const { id: projectId, locationId } = project;
    const departAt = new Date(Date.now() - 1000).toISOString();
    await insertManifest(serverDatabase, {
      projectId,
      personIds: [user.id],
      vesselName: 'CTV 1',
      departAt,
      returnAt: new Date().toISOString(),
    });
    await insertActivity(serverDatabase, {
      projectId,
      locationId,
      userIds: [user.id],
      title: 'Lift',
      date: getPastDate(0),
      startTime: '08:00',
      endTime: '10:00',
    });
    await phone.runSync();
    return { project, phone };
  }

  test.each(['activities', 'manifests'])('%s stay for 90 days', async (tableName) => {
    const { project, phone } = await syncPlans();

    await syncAfterDays(phone, 90);

    expect(await phone.listSyncedItems(tableName, project)).toHaveLength(1);
  });

  test.each(['activities', 'manifests'])('older %s are deleted', async (tableName) => {
    const { project, phone } = await syncPlans();

    await syncAfterDays(phone, 93);

    expect(await phone.listSyncedItems(tableName, project)).toEqual([]);
  });

  async function expireOpenAndFinishedRows() {
    const { project, user, phone } = await setUpMember();
    const openInspection = await planInspection(serverDatabase, project, [user]);
    const finishedInspection = await planInspection(serverDatabase, project, [user], getPastDate(1));
    const openEvent = await phone.submitReport(buildEvent(project));
    await phone.submitReport(buildInspectionReport(project, finishedInspection));
    await syncAfterDays(phone, 365);
    return { project, phone, openInspection, openEvent };
  }

  test('of old reports, only open ones stay', async () => {
    const { project, phone, openEvent } = await expireOpenAndFinishedRows();

    expect(await phone.listSyncedItems('reports', project)).toMatchObject([{ id: openEvent.id }]);
  });

  test('of old inspections, only open ones stay', async () => {
    const { project, phone, openInspection } = await expireOpenAndFinishedRows();

    expect(await phone.listSyncedItems('inspections', project)).toMatchObject([{ id: openInspection.id }]);
  });
});
