import { once } from 'node:events';
import { rm, truncate } from 'node:fs/promises';
import { request as createRequest } from 'node:http';
import { describe, expect, test } from 'vitest';
import { listServerReports } from '../support/server';
import { createPhoto, MINUTE_MS } from './support/headless-phone';
import {
  dropRequest,
  dropResponse,
  interruptBody,
  REPORT_PUT,
  respondWithError,
  UPLOAD_PUT,
  UPLOAD_START,
} from './support/network-faults';
import { setUpMember, sharedServer, startStalledUpload } from './support/phones';
import { buildEvent } from './support/report-inputs';
import { getStoredPath, readStoredFiles } from './support/server-data';

/** Announces the whole body, and closes the connection after `sentBytes` of it. */
function closeConnectionAfter(sentBytes) {
  return async (url, { method, headers, body }) => {
    const request = createRequest(url, {
      method,
      headers: { ...headers, 'Content-Length': body.length },
      agent: false,
    });
    request.write(body.slice(0, sentBytes), () => request.socket.end());
    await Promise.allSettled([once(request, 'response')]);
    return dropRequest();
  };
}

describe('resuming', () => {
  test('an upload interrupted at 90% sends at most 1.05 times the file', async () => {
    const { project, phone } = await setUpMember();
    const photo = createPhoto(5_000_000);
    const bytesBeforeInterruption = photo.length * 0.9;
    phone.injectFault(UPLOAD_PUT, closeConnectionAfter(bytesBeforeInterruption), 1);

    const report = await phone.submitReport(buildEvent(project), [photo]);

    const resumedRequests = phone.listRequests(UPLOAD_PUT).slice(1);
    const totalBytes = resumedRequests.reduce((total, { body }) => total + body.length, bytesBeforeInterruption);
    expect(totalBytes).toBeLessThanOrEqual(photo.length * 1.05);
    const [storedFile] = await readStoredFiles(sharedServer, project, report);
    expect(Buffer.compare(storedFile, photo)).toBe(0);
  });

  test('interruptions that each make progress count no attempt', async () => {
    const { project, phone } = await setUpMember();
    phone.injectFault(UPLOAD_PUT, interruptBody(0.2), 10);

    const report = await phone.submitReport(buildEvent(project), [createPhoto()]);

    expect(await phone.getQueueItem(report)).toMatchObject({ state: 'sent', attempts: 0 });
  });

  const FAULTS_WITHOUT_PROGRESS = [
    ['network', UPLOAD_PUT, dropRequest],
    ['upload_url_expired', UPLOAD_PUT, respondWithError(403, 'upload_url_expired')],
    ['upload_offset_mismatch', UPLOAD_PUT, respondWithError(409, 'upload_offset_mismatch')],
    ['attachment_missing', REPORT_PUT, respondWithError(409, 'attachment_missing')],
  ];

  test.each(FAULTS_WITHOUT_PROGRESS)(
    'one %s error continues at once from a new POST /uploads',
    async (_code, pattern, fault) => {
      const { project, phone } = await setUpMember();
      phone.injectFault(pattern, fault, 1);

      const report = await phone.submitReport(buildEvent(project), [createPhoto()]);

      expect(phone.listRequests(UPLOAD_START)).toHaveLength(2);
      expect(await phone.getQueueItem(report)).toMatchObject({ state: 'sent', attempts: 0 });
    },
  );

  test.each(FAULTS_WITHOUT_PROGRESS)(
    'a second %s error without progress counts an attempt',
    async (code, pattern, fault) => {
      const { project, phone } = await setUpMember();
      phone.injectFault(pattern, fault, 2);

      const report = await phone.submitReport(buildEvent(project), [createPhoto()]);

      expect(await phone.getQueueItem(report)).toMatchObject({ state: 'pending', attempts: 1, lastError: { code } });
    },
  );

  test('a file whose response was lost is not sent again', async () => {
    const { project, phone } = await setUpMember();
    phone.injectFault(UPLOAD_PUT, dropResponse);

    const report = await phone.submitReport(buildEvent(project), [createPhoto()]);

    expect(await phone.getQueueItem(report)).toMatchObject({ state: 'sent' });
    expect(phone.listRequests(UPLOAD_PUT)).toHaveLength(1);
  });

  test.each([
    ['missing', (file) => rm(file)],
    ['truncated', (file) => truncate(file, 100)],
  ])('a file that is %s on the server is uploaded again', async (_name, damageFile) => {
    const { project, phone } = await setUpMember();
    const photo = createPhoto();
    phone.injectFault(REPORT_PUT, dropRequest, 1);
    const report = await phone.submitReport(buildEvent(project), [photo]);
    await damageFile(getStoredPath(sharedServer, project, report, report.attachmentIds[0]));

    await phone.advanceTime(MINUTE_MS);

    expect(await readStoredFiles(sharedServer, project, report)).toEqual([photo]);
  });
});

describe('slow links', () => {
  test('an upload that keeps moving for 20 minutes is not interrupted', async () => {
    const { project, phone } = await setUpMember();
    const { uploadQueue } = phone.session;
    phone.device.uploadBytesPerSecond = 10;
    const report = await phone.queueReport(buildEvent(project), [createPhoto(12_010)]);
    await expect.poll(uploadQueue.progress.getValue).not.toBeNull();

    while (uploadQueue.progress.getValue().sentBytes < 12_000) {
      phone.device.clock.advanceTime(1000);
      await new Promise(setImmediate);
    }
    await phone.waitUntilIdle();

    expect(phone.listRequests(UPLOAD_START)).toHaveLength(1);
    expect(await phone.getQueueItem(report)).toMatchObject({ state: 'sent', attempts: 0 });
  });

  test.each([
    [45, false],
    [60, true],
  ])('after %i seconds without progress, the abort signal is %s', async (secondCount, isAborted) => {
    const { project, phone } = await setUpMember();
    await startStalledUpload(phone, buildEvent(project));

    phone.device.clock.advanceTime(secondCount * 1000);

    expect(phone.listRequests(UPLOAD_PUT)[0].signal.aborted).toBe(isAborted);
  });
});

describe('a bad file on the phone', () => {
  async function submitWithDamagedFile(damageFile) {
    const { project, phone } = await setUpMember();
    const { files } = phone.device;
    await phone.setConnected(false);
    const report = await phone.submitReport(buildEvent(project), [createPhoto()]);
    damageFile(files.bytesByUri, files.getUri(report.attachments[0].path));
    return { project, phone, report };
  }

  test.each([
    ['is missing', (bytesByUri, uri) => bytesByUri.delete(uri)],
    ['has other bytes', (bytesByUri, uri) => bytesByUri.set(uri, createPhoto())],
  ])('the item fails with a reason when its file %s', async (_name, damageFile) => {
    const { phone, report } = await submitWithDamagedFile(damageFile);

    await phone.setConnected(true);

    expect(await phone.getQueueItem(report)).toMatchObject({ state: 'failed', lastError: { code: 'file_missing' } });
  });

  test('the items behind it still arrive', async () => {
    const { project, phone } = await submitWithDamagedFile((bytesByUri, uri) => bytesByUri.delete(uri));
    const laterReport = await phone.submitReport(buildEvent(project), [createPhoto()]);

    await phone.setConnected(true);

    expect(await listServerReports(project)).toMatchObject([{ id: laterReport.id }]);
  });
});
