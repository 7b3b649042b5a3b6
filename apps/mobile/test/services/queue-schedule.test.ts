import { describe, expect, test } from 'vitest';
import { saveCurrentProjectId } from '../../src/database/synced/projects';
import { listServerReports, serverDatabase } from '../support/server';
import { createCrew } from './support/crew';
import { DAY_MS, MINUTE_MS } from './support/headless-phone';
import { REPORT_PUT, respondWithError, UPLOAD_PUT } from './support/network-faults';
import { launchSignedInPhone, setUpMember, startStalledUpload } from './support/phones';
import { buildEvent } from './support/report-inputs';

/** Returns a report whose first `attemptCount` attempts failed. The next would succeed. */
async function failAttempts(attemptCount) {
  const { project, phone } = await setUpMember();
  phone.injectFault(REPORT_PUT, respondWithError(503, 'unavailable'), attemptCount);
  const report = await phone.submitReport(buildEvent(project));
  for (let index = 1; index < attemptCount; index++) await phone.advanceTime(30 * MINUTE_MS);
  return { project, phone, report };
}

describe('backoff', () => {
  test('the delays are 1, 2, 4, 8, 16, 30 and 30 minutes', async () => {
    const { project, phone } = await setUpMember();
    phone.injectFault(REPORT_PUT, respondWithError(503));
    const report = await phone.submitReport(buildEvent(project));

    const delaysInMinutes = [];
    while (delaysInMinutes.length < 7) {
      const { nextTryAtMs } = await phone.getQueueItem(report);
      delaysInMinutes.push(Math.ceil((nextTryAtMs - phone.device.clock.getNowMs()) / MINUTE_MS));
      await phone.advanceTime(delaysInMinutes.at(-1) * MINUTE_MS + 1000);
    }

    expect(delaysInMinutes).toEqual([1, 2, 4, 8, 16, 30, 30]);
  });

  test.each([
    [7, 'pending'],
    [8, 'failed'],
  ])('after %i attempts the item is %s, with the last error', async (attempts, state) => {
    const { phone, report } = await failAttempts(attempts);

    expect(await phone.getQueueItem(report)).toMatchObject({ state, attempts, lastError: { code: 'unavailable' } });
  });

  test('an item that reached the attempt limit is still tried after 30 minutes', async () => {
    const { phone, report } = await failAttempts(9);

    await phone.advanceTime(30 * MINUTE_MS);

    expect(await phone.getQueueItem(report)).toMatchObject({ state: 'sent' });
  });

  test.each([1, 8])('a reconnect skips the delay after attempt %i', async (attemptCount) => {
    const { phone, report } = await failAttempts(attemptCount);

    await phone.setConnected(false);
    await phone.setConnected(true);

    expect(await phone.getQueueItem(report)).toMatchObject({ state: 'sent' });
  });

  test('Retry skips the delay', async () => {
    const { phone, report } = await failAttempts(1);

    await phone.retryReport(report);

    expect(await phone.getQueueItem(report)).toMatchObject({ state: 'sent' });
  });

  test('Retry resets the attempt count', async () => {
    const { phone, report } = await failAttempts(8);
    phone.injectFault(REPORT_PUT, respondWithError(503));

    await phone.retryReport(report);

    expect(await phone.getQueueItem(report)).toMatchObject({ state: 'pending', attempts: 1 });
  });

  test('a return to the foreground does not skip the delay', async () => {
    const { phone, report } = await failAttempts(1);

    phone.device.isForeground.setValue(false);
    phone.device.isForeground.setValue(true);
    await phone.waitUntilIdle();

    expect(await phone.getQueueItem(report)).toMatchObject({ state: 'pending' });
  });

  test('a new report is sent while an earlier one waits for its delay', async () => {
    const { project, phone } = await failAttempts(1);

    const laterReport = await phone.submitReport(buildEvent(project));

    expect(await listServerReports(project)).toMatchObject([{ id: laterReport.id }]);
  });
});

describe('a wrong clock', () => {
  test.each([-1, 1])('the queue keeps running when the clock moves by %i day', async (dayCount) => {
    const { phone, report } = await failAttempts(1);

    phone.device.clock.offsetMs = dayCount * DAY_MS;
    await phone.advanceTime(MINUTE_MS);

    expect(await phone.getQueueItem(report)).toMatchObject({ state: 'sent' });
  });

  test.each([-1, 1])('an offset of %i day is measured for the warning', async (dayCount) => {
    const { phone } = await setUpMember();

    phone.device.clock.offsetMs = dayCount * DAY_MS;
    await phone.runSync();

    expect(phone.services.clockOffsetMinutes.getValue()).toBe(dayCount * 24 * 60);
  });
});

describe('order', () => {
  test('serious events go first, then the oldest', async () => {
    const { project, phone } = await setUpMember();
    await phone.setConnected(false);
    const first = await phone.submitReport(buildEvent(project));
    const second = await phone.submitReport(buildEvent(project));
    const accident = await phone.submitReport(buildEvent(project, { type: 'accident' }));

    await phone.setConnected(true);

    expect(await listServerReports(project)).toMatchObject([{ id: accident.id }, { id: first.id }, { id: second.id }]);
  });

  test('a serious event interrupts a transfer, which costs that item no attempt', async () => {
    const { project, phone } = await setUpMember();
    const nearMiss = await startStalledUpload(phone, buildEvent(project));

    const accident = await phone.submitReport(buildEvent(project, { type: 'accident' }));

    expect(await listServerReports(project)).toMatchObject([{ id: accident.id }, { id: nearMiss.id }]);
    expect(await phone.getQueueItem(nearMiss)).toMatchObject({ attempts: 0 });
  });

  test('a serious event does not interrupt another', async () => {
    const { project, phone } = await setUpMember();
    await startStalledUpload(phone, buildEvent(project, { type: 'accident' }));

    const second = await phone.queueReport(buildEvent(project, { type: 'accident' }));
    await new Promise(setImmediate);

    expect(await phone.getQueueItem(second)).toMatchObject({ state: 'pending' });
    expect(phone.listRequests(UPLOAD_PUT)[0].signal.aborted).toBe(false);
  });

  test('items of a project other than the current one are sent too', async () => {
    const { users, projects } = await createCrew(serverDatabase, 2);
    const phone = await launchSignedInPhone(users[0]);
    await phone.setConnected(false);
    await phone.submitReport(buildEvent(projects[0]));
    await saveCurrentProjectId(phone.session.database, projects[1].id);

    await phone.setConnected(true);

    expect(await listServerReports(projects[0])).toHaveLength(1);
  });
});
