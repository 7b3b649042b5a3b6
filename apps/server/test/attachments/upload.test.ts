import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdirSync, writeFileSync } from 'node:fs';
import { open } from 'node:fs/promises';
import http from 'node:http';
import path from 'node:path';
import { MAX_ATTACHMENT_BYTES } from '@field-reporting/domain/attachments';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { XLSX_MIME } from '../../src/http/send-file';
import { createMember } from '../support/accounts';
import { advanceClock } from '../support/clock';
import { app, database, dependencies } from '../support/test-server';
import { buildPhotoBytes, postUpload, putBytes, startUpload } from '../support/uploads';

const serverUrl = await app.listen({ host: '127.0.0.1', port: 0 });

/** Opens a PUT over a real socket, and resolves once the first `sentBytes` are written. */
async function sendFirstBytes({ url, bytes }, sentBytes) {
  const request = http.request(serverUrl + url, { method: 'PUT', headers: { 'Content-Length': bytes.length } });
  await new Promise((resolve) => request.write(bytes.subarray(0, sentBytes), resolve));
  return request;
}

/** Makes `fsync` of any directory fail until the test ends. */
async function failDirectorySyncs() {
  const handle = await open(dependencies.mediaDirectory);
  await handle.close();
  const syncSpy = vi.spyOn(Object.getPrototypeOf(handle), 'sync').mockImplementation(async function () {
    if ((await this.stat()).isDirectory()) throw new Error('EIO: i/o error, fsync');
  });
  onTestFinished(() => syncSpy.mockRestore());
}

describe('POST /uploads', () => {
  test('names the file org/project/report/uuid', async () => {
    const { member, request, key } = await startUpload();

    expect(key).toBe([member.orgId, request.projectId, request.reportId, request.attachmentId].join('/'));
  });

  test('refuses a file over the size limit', async () => {
    const { member, request } = await startUpload();

    const response = await postUpload(member, { ...request, sizeBytes: MAX_ATTACHMENT_BYTES + 1 });

    expect(response.statusCode).toBe(413);
  });

  test('refuses other content under the same id', async () => {
    const { member, request } = await startUpload();

    const response = await postUpload(member, { ...request, sha256: '0'.repeat(64) });

    expect(response.json().error.code).toBe('attachment_id_in_use');
  });

  test("refuses another member's attachment id", async () => {
    const { member, request } = await startUpload();

    const response = await postUpload(await createMember(member.project, 'qhsse'), request);

    expect(response.json().error.code).toBe('attachment_id_in_use');
  });
});

describe('a whole file', () => {
  test.each(['image/jpeg', 'application/json', 'text/plain', 'multipart/form-data', undefined])(
    'is stored under Content-Type %s',
    async (contentType) => {
      const upload = await startUpload();
      const headers = contentType ? { 'Content-Type': contentType } : {};

      const response = await fetch(serverUrl + upload.url, { method: 'PUT', body: upload.bytes, headers });

      expect(await response.json()).toEqual({ key: upload.key, sha256: upload.request.sha256 });
      expect(upload.hasOriginalBytes()).toBe(true);
    },
  );

  test('is stored at the size limit', async () => {
    const upload = await startUpload(buildPhotoBytes(MAX_ATTACHMENT_BYTES));

    await fetch(serverUrl + upload.url, { method: 'PUT', body: upload.bytes });

    expect(upload.hasOriginalBytes()).toBe(true);
  });

  test('is recognised as a spreadsheet', async () => {
    const upload = await startUpload(await writeExcelFile([['Torque', 420]]).toBuffer(), { mime: XLSX_MIME });

    expect((await putBytes(upload.url, upload.bytes)).statusCode).toBe(200);
  });

  test('is stored intact by parallel duplicates of its request', async () => {
    const upload = await startUpload(buildPhotoBytes(500_000));

    const responses = await Promise.all(
      Array.from({ length: 8 }, () => fetch(serverUrl + upload.url, { method: 'PUT', body: upload.bytes })),
    );

    expect(responses.map(({ status }) => status)).toEqual(Array(8).fill(200));
    expect(upload.hasOriginalBytes()).toBe(true);
  });

  test.each([
    ['HTML', 'image/jpeg', Buffer.from('<html><script>alert(1)</script></html>')],
    ['a JPEG', 'application/pdf', buildPhotoBytes()],
    ['a truncated ZIP archive', XLSX_MIME, Buffer.from('PK\x03\x04\x14\x00')],
  ])('is refused when it is %s declared as %s', async (_description, mime, bytes) => {
    const upload = await startUpload(bytes, { mime });

    expect((await putBytes(upload.url, bytes)).json().error.code).toBe('attachment_type_mismatch');
  });

  test('is refused by its Content-Length before an oversized body arrives', async () => {
    const upload = await startUpload();

    const request = await sendFirstBytes({ ...upload, bytes: Buffer.alloc(upload.bytes.length + 1) }, 1);
    const [response] = await once(request, 'response');
    response.destroy();

    expect(response.statusCode).toBe(413);
  });

  test('is refused when a chunked body passes the declared size', async () => {
    const upload = await startUpload();
    const body = new Blob([upload.bytes, 'excess']).stream();

    const response = await fetch(serverUrl + upload.url, { method: 'PUT', body, duplex: 'half' });

    expect(response.status).toBe(413);
  });

  test('restarts at offset 0 after a checksum mismatch', async () => {
    const upload = await startUpload();

    const response = await putBytes(upload.url, buildPhotoBytes());

    expect(response.json().error.code).toBe('upload_offset_mismatch');
    expect(await upload.getProgress()).toMatchObject({ offsetBytes: 0, isComplete: false });
    expect((await putBytes(upload.url, upload.bytes)).statusCode).toBe(200);
  });
});

describe('an interrupted upload', () => {
  test.each([10_000, 1_000_000])('keeps every byte that arrived of %i', async (sizeBytes) => {
    const upload = await startUpload(buildPhotoBytes(sizeBytes));

    const request = await sendFirstBytes(upload, sizeBytes * 0.9);
    await once(request.destroy(), 'error');

    await expect.poll(upload.getProgress, { timeout: 20_000 }).toMatchObject({ offsetBytes: sizeBytes * 0.9 });
  });

  test('completes with the remaining bytes', async () => {
    const upload = await startUpload();
    await putBytes(upload.url, upload.bytes.subarray(0, 9000));

    await putBytes(upload.url, upload.bytes.subarray(9000), { 'upload-offset': '9000' });

    expect(upload.hasOriginalBytes()).toBe(true);
  });

  test('refuses an offset that would leave a gap', async () => {
    const upload = await startUpload();
    await putBytes(upload.url, upload.bytes.subarray(0, 5000));

    const response = await putBytes(upload.url, upload.bytes.subarray(5001), { 'upload-offset': '5001' });

    expect(response.json().error.code).toBe('upload_offset_mismatch');
    expect(await upload.getProgress()).toMatchObject({ offsetBytes: 5000 });
  });

  test('is not reported as complete until its directory entries are synced', async () => {
    const upload = await startUpload();
    await failDirectorySyncs();

    await putBytes(upload.url, upload.bytes);

    expect((await postUpload(upload.member, upload.request)).statusCode).toBe(500);
  });

  test('completes after a crash between the last byte and the verification', async () => {
    const upload = await startUpload();
    const incomingDirectory = path.join(dependencies.mediaDirectory, 'incoming');
    mkdirSync(incomingDirectory, { recursive: true });
    writeFileSync(path.join(incomingDirectory, upload.request.attachmentId), upload.bytes);

    const { url, offsetBytes } = await upload.getProgress();
    await putBytes(url, upload.bytes.subarray(offsetBytes), { 'upload-offset': String(offsetBytes) });

    expect(upload.hasOriginalBytes()).toBe(true);
  });
});

describe('a complete upload', () => {
  test('is reported as complete', async () => {
    const upload = await startUpload();

    await putBytes(upload.url, upload.bytes);

    expect(await upload.getProgress()).toMatchObject({ offsetBytes: upload.bytes.length, isComplete: true });
  });

  test('is not changed by a later request', async () => {
    const upload = await startUpload();
    await putBytes(upload.url, upload.bytes);

    await putBytes(upload.url, buildPhotoBytes());

    expect(upload.hasOriginalBytes()).toBe(true);
  });

  test('is not changed by a stalled request that continues', async () => {
    const upload = await startUpload();
    const stalledRequest = await sendFirstBytes(upload, 5000);
    await expect.poll(upload.getProgress, { timeout: 20_000 }).toMatchObject({ offsetBytes: 5000 });
    await putBytes(upload.url, upload.bytes.subarray(5000), { 'upload-offset': '5000' });

    const [response] = await once(stalledRequest.end(Buffer.alloc(5000)), 'response');
    response.resume();

    expect(upload.hasOriginalBytes()).toBe(true);
  });
});

describe('an upload URL', () => {
  test('expires after 15 minutes', async () => {
    const upload = await startUpload();
    advanceClock(15 * 60_000 + 1000);

    expect((await putBytes(upload.url, upload.bytes)).json().error.code).toBe('upload_url_expired');
  });

  test('lets a slow transfer finish after its expiry', async () => {
    const upload = await startUpload();
    const request = await sendFirstBytes(upload, 5000);
    await expect.poll(upload.getProgress, { timeout: 20_000 }).toMatchObject({ offsetBytes: 5000 });
    advanceClock(60 * 60_000);

    const [response] = await once(request.end(upload.bytes.subarray(5000)), 'response');

    expect(response.resume().statusCode).toBe(200);
  });

  test('does not write another attachment', async () => {
    const { member, request, url, bytes } = await startUpload();
    const attachmentId = randomUUID();
    await postUpload(member, { ...request, attachmentId });

    expect((await putBytes(url.replace(request.attachmentId, attachmentId), bytes)).statusCode).toBe(403);
  });

  test('is refused after sign-out', async () => {
    const { member, url, bytes } = await startUpload();

    await app.inject({ method: 'POST', url: '/auth/sign-out', payload: { refreshToken: member.refreshToken } });

    expect((await putBytes(url, bytes)).json().error.code).toBe('upload_url_expired');
  });

  test('is refused after the membership is deactivated', async () => {
    const { member, url, bytes } = await startUpload();

    await database.updateTable('projectMemberships').set({ isActive: false }).where('userId', '=', member.id).execute();

    expect((await putBytes(url, bytes)).json().error.code).toBe('not_a_member');
  });
});
