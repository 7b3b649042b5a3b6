import { expect, test } from 'vitest';
import { listServerAlerts, recordChange } from './support/follow-up';
import { createPhoto } from './support/headless-phone';
import { ALERT_PUT, dropRequest, respondWithError, respondWithHtml, stallRequest } from './support/network-faults';
import { setUpMember, sharedServer, startStalledUpload } from './support/phones';
import { buildEvent } from './support/report-inputs';

function buildAccident(project) {
  return buildEvent(project, { type: 'accident', injury: true });
}

test('the alert is the first request of a serious event', async () => {
  const { project, phone } = await setUpMember();

  await phone.submitReport(buildAccident(project), [createPhoto()]);

  expect(phone.requests[0].line).toMatch(ALERT_PUT);
});

test('the alert carries only the type, time and location', async () => {
  const { project, phone } = await setUpMember();

  const { content } = await phone.submitReport(buildAccident(project));

  expect(JSON.parse(phone.listRequests(ALERT_PUT)[0].body)).toEqual({
    type: 'accident',
    occurredAt: content.occurredAt,
    locationId: project.locationId,
    gps: null,
    replacesReportId: null,
  });
});

test("a correction's alert names the report that it replaces", async () => {
  const { project, phone } = await setUpMember('qhsse');
  const original = await phone.submitReport(buildAccident(project));
  await recordChange(phone, original, { type: 'return', revision: 1, reason: 'Wrong turbine.' });

  await phone.submitReport({ ...buildAccident(project), replacesReportId: original.id });

  expect(JSON.parse(phone.listRequests(ALERT_PUT).at(-1).body).replacesReportId).toBe(original.id);
});

test('a near miss has no alert', async () => {
  const { project, phone } = await setUpMember();

  await phone.submitReport(buildEvent(project));

  expect(phone.listRequests(ALERT_PUT)).toEqual([]);
});

test.each([
  ['hangs', stallRequest],
  ['is lost', dropRequest],
  ['is refused', respondWithError(422)],
])('the report is sent at once when its alert %s', async (_outcome, fault) => {
  const { project, phone } = await setUpMember();
  phone.injectFault(ALERT_PUT, fault);

  const report = await phone.submitReport(buildAccident(project), [createPhoto()]);

  expect(await phone.getQueueItem(report)).toMatchObject({ state: 'sent', attempts: 0 });
});

test("a second event's alert does not wait for the first event's photos", async () => {
  const { project, phone } = await setUpMember();
  await startStalledUpload(phone, buildAccident(project));

  await phone.queueReport(buildAccident(project));

  await expect.poll(() => listServerAlerts(sharedServer, project)).toHaveLength(2);
});

test('an alert that a captive portal answered is repeated while the photos upload', async () => {
  const { project, phone } = await setUpMember();
  phone.injectFault(ALERT_PUT, respondWithHtml(200));
  const report = await startStalledUpload(phone, buildAccident(project));
  expect(await phone.getQueueItem(report)).toMatchObject({ isAlertSent: false });
  phone.clearFaults();

  phone.device.clock.advanceTime(30_000);

  await expect.poll(() => phone.getQueueItem(report)).toMatchObject({ state: 'uploading', isAlertSent: true });
});
