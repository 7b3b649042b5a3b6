import { describe, expect, test } from 'vitest';
import { listReportsToCorrect } from '../../src/database/follow-up-lists';
import { listStoredReports } from '../../src/database/stored-reports';
import { createCorrection, downloadAttachments } from '../../src/services/follow-up/corrections';
import { openInspectionEditor } from '../../src/services/inspections/inspection-editor';
import {
  findConflictingDailyReport,
  findCrewHoursOffer,
  findStartedDailyReport,
} from '../../src/services/reports/daily-reports';
import { getPastDate, planInspection } from './support/crew';
import { getShownReport, recordChange, submitEntry } from './support/follow-up';
import { createPhoto, TIMEZONE } from './support/headless-phone';
import { launchSignedInPhone, setUpMember, sharedServer } from './support/phones';
import { buildDailyReport, buildEvent, buildInspectionReport, buildWorkLog } from './support/report-inputs';
import { readStoredFiles } from './support/server-data';

async function submitAndReturn(phone, input, photos) {
  const report = await phone.submitReport(input, photos);
  await submitEntry(phone, report, { type: 'return', revision: 1, reason: 'Please check this.' });
  return getShownReport(phone, report);
}

async function startCorrection({ session }, report) {
  const attachments = await downloadAttachments(session, report);
  return createCorrection(session, report, { attachments, timezone: TIMEZONE });
}

test('a correction replaces the returned report', async () => {
  const { project, phone } = await setUpMember('qhsse');
  const returned = await submitAndReturn(phone, buildEvent(project));

  const correction = await phone.submitReport(await startCorrection(phone, returned));

  expect(await getShownReport(phone, returned)).toMatchObject({
    status: 'replaced',
    replacedByReportId: correction.id,
  });
});

test.each([
  { change: { type: 'restore' }, status: 'open' },
  { change: { type: 'void', revision: 1, reason: 'Duplicate.' }, status: 'voided' },
])('a correction that is queued during a $change.type arrives as $status', async ({ change, status }) => {
  const { project, user, phone } = await setUpMember('qhsse');
  const returned = await submitAndReturn(phone, buildEvent(project));
  await phone.setConnected(false);
  const correction = await phone.submitReport(await startCorrection(phone, returned));
  await recordChange(await launchSignedInPhone(user), returned, change);

  await phone.setConnected(true);

  expect(await getShownReport(phone, correction)).toMatchObject({ status, replacesReportId: returned.id });
});

test('a correction on another phone has the photos that only the server had', async () => {
  const { project, user, phone } = await setUpMember('qhsse');
  const photos = [createPhoto(), createPhoto()];
  const returned = await submitAndReturn(phone, buildEvent(project), photos);
  const otherPhone = await launchSignedInPhone(user);

  const correction = await otherPhone.submitReport(await startCorrection(otherPhone, returned));

  expect(await readStoredFiles(sharedServer, project, correction)).toEqual(photos);
});

test("offline, a correction has the photos from the author's phone", async () => {
  const { project, phone } = await setUpMember('qhsse');
  const returned = await submitAndReturn(phone, buildEvent(project), [createPhoto()]);
  await phone.setConnected(false);

  const correction = await startCorrection(phone, returned);

  expect(correction.attachmentIds).toHaveLength(1);
});

test('offline, a photo that only the server has is unavailable', async () => {
  const { project, user, phone } = await setUpMember('qhsse');
  const returned = await submitAndReturn(phone, buildEvent(project), [createPhoto()]);
  const otherPhone = await launchSignedInPhone(user);
  await otherPhone.setConnected(false);

  expect(await downloadAttachments(otherPhone.session, returned)).toEqual([]);
});

test("a corrected inspection keeps a point's photo on that point", async () => {
  const { project, user, phone } = await setUpMember('qhsse');
  const input = buildInspectionReport(project, await planInspection(sharedServer.database, project, [user]));
  const { id: photoId } = await phone.attachPhoto(input.id, createPhoto());
  input.content.points[0].attachmentIds = [photoId];
  const returned = await submitAndReturn(phone, { ...input, attachmentIds: [photoId] });
  const correction = await startCorrection(phone, returned);
  const editor = await openInspectionEditor(phone.session, project, { reportId: correction.id });

  await editor.completeInspection((await editor.loadChecklist()).points);
  await phone.waitUntilIdle();

  const { content, attachments, replacesReportId } = await getShownReport(phone, correction);
  expect(replacesReportId).toBe(returned.id);
  expect(content.points[0].attachmentIds).toEqual([attachments[0].id]);
});

test('a returned report needs no correcting once its correction is queued', async () => {
  const { project, user, phone } = await setUpMember('qhsse');
  const correction = await startCorrection(phone, await submitAndReturn(phone, buildEvent(project)));
  expect(await listReportsToCorrect(phone.session.database, project.id, user.id)).toHaveLength(1);
  await phone.setConnected(false);

  await phone.submitReport(correction);

  expect(await listReportsToCorrect(phone.session.database, project.id, user.id)).toEqual([]);
});

test('search finds an event by its corrected type', async () => {
  const { project, phone } = await setUpMember('qhsse');
  const report = await phone.submitReport(buildEvent(project));
  await recordChange(phone, report, { type: 'correct_event_type', eventType: 'incident' });

  await phone.runSync();

  expect(await listStoredReports(phone.session, project.id, { searchText: 'incident' })).toHaveLength(1);
});

describe('daily reports', () => {
  const date = getPastDate(3);

  test("a returned one is still the day's report", async () => {
    const { project, phone } = await setUpMember('qhsse');

    const returned = await submitAndReturn(phone, buildDailyReport(project, { date }));

    expect(await findStartedDailyReport(phone.session, project.id, date)).toMatchObject({ id: returned.id });
  });

  test('a correction does not conflict with the report that it replaces', async () => {
    const { project, phone } = await setUpMember('qhsse');
    const returned = await submitAndReturn(phone, buildDailyReport(project, { date }));

    const { id: reportId } = await startCorrection(phone, returned);

    expect(await findConflictingDailyReport(phone.session, project.id, { reportId, date })).toBeNull();
  });

  test('a correction does not conflict with an original that was restored', async () => {
    const { project, phone } = await setUpMember('qhsse');
    const returned = await submitAndReturn(phone, buildDailyReport(project, { date }));
    const { id: reportId } = await startCorrection(phone, returned);

    await recordChange(phone, returned, { type: 'restore' });
    await phone.runSync();

    expect(await findConflictingDailyReport(phone.session, project.id, { reportId, date })).toBeNull();
  });

  test('a correction is offered the work logs that the returned report covered', async () => {
    const { project, user, phone } = await setUpMember('qhsse');
    const log = await phone.submitReport(buildWorkLog(project, { date, memberIds: [user.id] }));
    const returned = await submitAndReturn(phone, buildDailyReport(project, { date, workLogIds: [log.id] }));

    const { id: reportId } = await startCorrection(phone, returned);

    expect(await findCrewHoursOffer(phone.session, project, { reportId, date })).toMatchObject({
      workLogIds: [log.id],
    });
  });

  test('a voided one leaves its day free', async () => {
    const { project, phone } = await setUpMember('qhsse');
    const report = await phone.submitReport(buildDailyReport(project, { date }));
    await recordChange(phone, report, { type: 'void', revision: 1, reason: 'Wrong project.' });

    await phone.runSync();

    expect(await findStartedDailyReport(phone.session, project.id, date)).toBeNull();
  });
});
