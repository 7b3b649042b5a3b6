import { describe, expect, test } from 'vitest';
import { findLocalReport } from '../../src/database/local/local-reports';
import { listServerReports } from '../support/server';
import { createPhoto, MINUTE_MS } from './support/headless-phone';
import {
  dropRequest,
  dropResponse,
  REPORT_PUT,
  respondWithError,
  respondWithHtml,
  stallRequest,
  UPLOAD_PUT,
} from './support/network-faults';
import { setUpMember } from './support/phones';
import { buildEvent } from './support/report-inputs';

describe('sent', () => {
  test('a valid receipt marks the item as sent', async () => {
    const { project, phone } = await setUpMember();

    const report = await phone.submitReport(buildEvent(project));

    expect(await phone.getQueueItem(report)).toMatchObject({ state: 'sent' });
    expect(await listServerReports(project)).toMatchObject([{ id: report.id }]);
  });

  test('the phone keeps the report number from the receipt', async () => {
    const { project, phone } = await setUpMember();

    const report = await phone.submitReport(buildEvent(project));

    const [{ reportNumber }] = await listServerReports(project);
    expect(await findLocalReport(phone.session.database, report.id)).toMatchObject({ reportNumber });
  });

  test.each([
    ['id', { id: crypto.randomUUID() }],
    ['revision', { revision: 2 }],
  ])('a receipt with another %s does not mean sent', async (_field, change) => {
    const { project, phone } = await setUpMember();
    const report = buildEvent(project);
    const receipt = { id: report.id, revision: 1, reportNumber: 'EVT-0001', receivedAt: new Date().toISOString() };
    phone.injectFault(REPORT_PUT, async () => Response.json({ ...receipt, ...change }));

    await phone.submitReport(report);

    expect(await phone.getQueueItem(report)).toMatchObject({ state: 'pending', attempts: 1 });
  });

  test('a report whose response was lost is sent once it arrives by sync', async () => {
    const { project, phone } = await setUpMember();
    phone.injectFault(REPORT_PUT, dropResponse);
    const report = await phone.submitReport(buildEvent(project), [createPhoto()]);

    await phone.runSync();

    expect(await phone.getQueueItem(report)).toMatchObject({ state: 'sent' });
  });
});

describe('no connection', () => {
  test('the item stays pending with no attempt counted', async () => {
    const { project, phone } = await setUpMember();
    await phone.setConnected(false);

    const report = await phone.submitReport(buildEvent(project));
    await phone.advanceTime(120 * MINUTE_MS);

    expect(await phone.getQueueItem(report)).toMatchObject({ state: 'pending', attempts: 0, lastError: null });
  });

  test('an attempt during which the connection drops is not counted', async () => {
    const { project, phone } = await setUpMember();
    phone.injectFault(REPORT_PUT, () => {
      phone.device.network.setConnected(false);
      return dropRequest();
    });

    const report = await phone.submitReport(buildEvent(project));

    expect(await phone.getQueueItem(report)).toMatchObject({ state: 'pending', attempts: 0 });
  });

  test('Retry sends while the monitor wrongly reports no connection', async () => {
    const { project, phone } = await setUpMember();
    phone.device.network.isMonitorStuckOffline = true;
    const report = await phone.submitReport(buildEvent(project));

    await phone.retryReport(report);

    expect(await phone.getQueueItem(report)).toMatchObject({ state: 'sent' });
  });
});

describe('after a reconnect', () => {
  async function reconnectAndDropRequests(reportCount) {
    const { project, phone } = await setUpMember();
    await phone.setConnected(false);
    const reports = Array.from({ length: reportCount }, () => buildEvent(project));
    for (const report of reports) await phone.submitReport(report);
    phone.injectFault(REPORT_PUT, dropRequest);
    await phone.setConnected(true);
    return { project, phone, reports };
  }

  test('the first network error is not counted', async () => {
    const { phone, reports } = await reconnectAndDropRequests(1);

    expect(await phone.getQueueItem(reports[0])).toMatchObject({ state: 'pending', attempts: 0 });
  });

  test('every waiting item is repeated after 5 seconds', async () => {
    const { project, phone } = await reconnectAndDropRequests(3);

    phone.clearFaults();
    await phone.advanceTime(5000);

    expect(await listServerReports(project)).toHaveLength(3);
  });

  test('the second network error is counted', async () => {
    const { phone, reports } = await reconnectAndDropRequests(1);

    await phone.advanceTime(5000);

    expect(await phone.getQueueItem(reports[0])).toMatchObject({ attempts: 1 });
  });
});

describe('refused', () => {
  test("the item fails at once with the server's text", async () => {
    const { project, phone } = await setUpMember();

    const report = await phone.submitReport(buildEvent(project, { locationId: crypto.randomUUID() }));

    expect(await phone.getQueueItem(report)).toMatchObject({
      state: 'failed',
      attempts: 1,
      lastError: { code: 'unknown_reference', userMessage: expect.stringContaining('not in this project') },
    });
  });

  test.each([400, 403, 404, 409, 413, 422])('an item refused with %i is not sent again by itself', async (status) => {
    const { project, phone } = await setUpMember();
    phone.injectFault(REPORT_PUT, respondWithError(status), 1);
    const report = await phone.submitReport(buildEvent(project));

    await phone.setConnected(false);
    await phone.setConnected(true);
    await phone.advanceTime(60 * MINUTE_MS);

    expect(await phone.getQueueItem(report)).toMatchObject({ state: 'failed', attempts: 1 });
  });

  test("a proxy's 413 fails the item at once", async () => {
    const { project, phone } = await setUpMember();
    phone.injectFault(UPLOAD_PUT, respondWithHtml(413));

    const report = await phone.submitReport(buildEvent(project), [createPhoto()]);

    expect(await phone.getQueueItem(report)).toMatchObject({ state: 'failed', lastError: { code: 'too_large' } });
  });
});

describe('temporary failure', () => {
  test.each([
    ['a network error', dropRequest, 'network'],
    ['a 408', respondWithError(408, 'slow'), 'slow'],
    ['a 429', respondWithError(429, 'busy'), 'busy'],
    ['a 500', respondWithError(500, 'broken'), 'broken'],
    ["a proxy's 502", respondWithHtml(502), 'unexpected_response'],
    ["a captive portal's 200", respondWithHtml(200), 'unexpected_response'],
    ["a captive portal's 302", respondWithHtml(302), 'unexpected_response'],
    ["a captive portal's 403", respondWithHtml(403), 'unexpected_response'],
  ])('%s leaves the item pending with one attempt', async (_name, fault, code) => {
    const { project, phone } = await setUpMember();
    phone.injectFault(REPORT_PUT, fault);

    const report = await phone.submitReport(buildEvent(project));

    expect(await phone.getQueueItem(report)).toMatchObject({ state: 'pending', attempts: 1, lastError: { code } });
  });

  async function stallReport(content, fault = stallRequest) {
    const { project, phone } = await setUpMember();
    phone.injectFault(REPORT_PUT, fault);
    const report = await phone.queueReport(buildEvent(project, content));
    await expect.poll(() => phone.listRequests(REPORT_PUT)).toHaveLength(1);
    return { phone, report };
  }

  test('a request without an answer times out after 15 seconds', async () => {
    const { phone, report } = await stallReport();

    await phone.advanceTime(15_100);

    expect(await phone.getQueueItem(report)).toMatchObject({ attempts: 1, lastError: { code: 'timeout' } });
  });

  test('a timeout that truncates the body without an error, as on Android, is still a timeout', async () => {
    const truncateOnAbort = (url, init) => stallRequest(url, init).catch(() => new Response('{"id":'));
    const { phone, report } = await stallReport({}, truncateOnAbort);

    await phone.advanceTime(15_100);

    expect(await phone.getQueueItem(report)).toMatchObject({ lastError: { code: 'timeout' } });
  });

  test('a large body gets the extra time that it needs at 64 kbit/s', async () => {
    const textOf12Kilobytes = '€'.repeat(4000);
    const { phone } = await stallReport({ description: textOf12Kilobytes, immediateAction: textOf12Kilobytes });

    phone.device.clock.advanceTime(15_100);

    expect(phone.listRequests(REPORT_PUT)[0].signal.aborted).toBe(false);
  });
});
