import { randomUUID } from 'node:crypto';
import { existsSync, mkdirSync, rmSync, truncateSync } from 'node:fs';
import path from 'node:path';
import { MAX_ATTACHMENT_BYTES } from '@field-reporting/domain/attachments';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test } from 'vitest';
import { enqueueJob } from '../../src/jobs/job';
import { MAX_UNCLAIMED_BYTES, MAX_UNCLAIMED_FILE_COUNT } from '../../src/modules/attachments/declare-upload';
import { removeAbandonedUploadsJob } from '../../src/modules/attachments/remove-abandoned-uploads';
import { findUpload } from '../../src/modules/attachments/upload-repository';
import { createMember, createProject } from '../support/accounts';
import { advanceClock } from '../support/clock';
import { buildEntry, putEntry } from '../support/follow-up';
import { runPendingJobs } from '../support/jobs';
import { buildEvent, buildWorkLog, createReport, putReport } from '../support/reports';
import { database, dependencies } from '../support/test-server';
import { buildPhotoBytes, buildUploadRequest, postUpload, putBytes, uploadAttachment } from '../support/uploads';

const DAY_MS = 24 * 60 * 60_000;

/** An event whose photo is declared, but not sent yet. */
async function prepareEvent() {
  const member = await createMember(await createProject(), 'technician');
  const event = buildEvent(member.project);
  const bytes = buildPhotoBytes();
  const request = buildUploadRequest(member, event.id, bytes);
  const { key } = (await postUpload(member, request)).json();
  const attachment = { id: request.attachmentId, key, kind: 'photo', fileName: 'photo.jpg' };
  return {
    member,
    event,
    attachment,
    file: path.join(dependencies.mediaDirectory, key),
    sendPhoto: async (sizeBytes) =>
      putBytes((await postUpload(member, request)).json().url, bytes.subarray(0, sizeBytes)),
    sendReport: (values) => putReport(member, { ...event, attachments: [attachment], ...values }),
  };
}

function backdateUpload({ id }, dayCount) {
  const lastActiveAt = new Date(Date.now() - dayCount * DAY_MS);
  return database.updateTable('attachments').set({ lastActiveAt }).where('id', '=', id).execute();
}

async function removeAbandonedUploads() {
  await enqueueJob(database, removeAbandonedUploadsJob, {});
  await runPendingJobs();
}

describe('a report', () => {
  test('is refused while its file is partly uploaded', async () => {
    const { sendPhoto, sendReport } = await prepareEvent();

    await sendPhoto(5000);

    expect((await sendReport()).json().error.code).toBe('attachment_missing');
  });

  test.each([
    ['missing', (file) => rmSync(file)],
    ['truncated', (file) => truncateSync(file, 100)],
  ])('is refused until its %s file is uploaded again', async (_description, damageFile) => {
    const { file, sendPhoto, sendReport } = await prepareEvent();
    await sendPhoto();
    damageFile(file);
    expect((await sendReport()).json().error.code).toBe('attachment_missing');

    await sendPhoto();

    expect((await sendReport()).statusCode).toBe(200);
  });

  test.each([
    [
      "another member's upload",
      async ({ member, event }) => uploadAttachment(await createMember(member.project, 'qhsse'), event.id),
    ],
    ["another report's upload", ({ member }) => uploadAttachment(member, randomUUID())],
    ['a key outside its upload', ({ attachment }) => ({ ...attachment, key: '../other-file' })],
  ])('cannot name %s', async (_description, createAttachment) => {
    const prepared = await prepareEvent();
    await prepared.sendPhoto();

    const response = await prepared.sendReport({ attachments: [await createAttachment(prepared)] });

    expect(response.json().error.code).toBe('attachment_missing');
  });
});

test("a comment with an event's id cannot move the event's photo to another report", async () => {
  const { member, event, attachment, sendPhoto, sendReport } = await prepareEvent();
  await sendPhoto();
  await sendReport();
  const comment = buildEntry(await createReport(member, buildWorkLog(member)), { type: 'comment', text: 'Photo' });

  const response = await putEntry(member, { ...comment, id: event.id, attachments: [attachment] });

  expect(response.json().error.code).toBe('attachment_missing');
});

describe('the clean-up', () => {
  test.each([
    [6, true],
    [8, false],
  ])('after %i days without a report leaves the file: %s', async (dayCount, expected) => {
    const { attachment, file, sendPhoto } = await prepareEvent();
    await sendPhoto();
    await backdateUpload(attachment, dayCount);

    await removeAbandonedUploads();

    expect(existsSync(file)).toBe(expected);
  });

  test('removes a partial file', async () => {
    const { attachment, sendPhoto } = await prepareEvent();
    const partialFile = path.join(dependencies.mediaDirectory, 'incoming', attachment.id);
    await sendPhoto(5000);
    expect(existsSync(partialFile)).toBe(true);
    advanceClock(8 * DAY_MS);

    await removeAbandonedUploads();

    expect(existsSync(partialFile)).toBe(false);
  });

  test('removes the file of a refused revision', async () => {
    const { attachment, file, sendPhoto, sendReport } = await prepareEvent();
    await sendReport({ attachments: [] });
    await sendPhoto();
    expect((await sendReport()).json().error.code).toBe('revision_conflict');
    await backdateUpload(attachment, 8);

    await removeAbandonedUploads();

    expect(existsSync(file)).toBe(false);
  });

  test('keeps the file of an earlier revision', async () => {
    const { attachment, file, sendPhoto, sendReport } = await prepareEvent();
    await sendPhoto();
    await sendReport();
    await sendReport({ revision: 2, attachments: [] });
    await backdateUpload(attachment, 400);

    await removeAbandonedUploads();

    expect(existsSync(file)).toBe(true);
  });

  test('allows a removed file to be uploaded again', async () => {
    const { attachment, sendPhoto, sendReport } = await prepareEvent();
    await sendPhoto();
    await backdateUpload(attachment, 8);
    await removeAbandonedUploads();

    await sendPhoto();

    expect((await sendReport()).statusCode).toBe(200);
  });

  test('commits each removal before it starts the next', async () => {
    const older = await prepareEvent();
    const unremovable = await prepareEvent();
    await backdateUpload(older.attachment, 9);
    await backdateUpload(unremovable.attachment, 8);
    mkdirSync(unremovable.file, { recursive: true });
    onTestFinished(() => rmSync(unremovable.file, { recursive: true }));

    await expect(removeAbandonedUploadsJob.run(dependencies)).rejects.toThrow('EISDIR');

    expect(await findUpload(database, older.attachment.id)).toBeUndefined();
  });

  test('keeps the file of a report that is accepted concurrently', async () => {
    const events = await Promise.all(Array.from({ length: 16 }, prepareEvent));
    for (const { attachment, sendPhoto } of events) {
      await sendPhoto();
      await backdateUpload(attachment, 8);
    }

    const responses = events.map(({ sendReport }) => sendReport());
    await Promise.race(responses);
    await removeAbandonedUploadsJob.run(dependencies);

    const acceptances = (await Promise.all(responses)).map(({ statusCode }) => statusCode === 200);
    expect(events.map(({ file }) => existsSync(file))).toEqual(acceptances);
  });
});

describe("a user's unfinished uploads", () => {
  async function declareAfterCopies(copyCount, sizeBytes, ownerReportId) {
    const { member, attachment } = await prepareEvent();
    await sql`insert into attachments (id, project_id, report_id, owner_report_id, uploader_id, key, mime, size_bytes, sha256)
      select gen_random_uuid(), project_id, report_id, ${ownerReportId}::uuid, uploader_id, key, mime, ${sizeBytes}::int, sha256
      from attachments, generate_series(1, ${copyCount}::int) where id = ${attachment.id}`.execute(database);
    const values = { sizeBytes: MAX_ATTACHMENT_BYTES };
    return postUpload(member, buildUploadRequest(member, randomUUID(), buildPhotoBytes(), values));
  }

  test.each([
    ['count', MAX_UNCLAIMED_FILE_COUNT - 1, 1],
    ['size', Math.floor(MAX_UNCLAIMED_BYTES / MAX_ATTACHMENT_BYTES), MAX_ATTACHMENT_BYTES],
  ])('are limited in %s', async (_description, copyCount, sizeBytes) => {
    expect((await declareAfterCopies(copyCount, sizeBytes, null)).statusCode).toBe(429);
  });

  test('do not include the files of accepted reports', async () => {
    expect((await declareAfterCopies(200, MAX_ATTACHMENT_BYTES, randomUUID())).statusCode).toBe(200);
  });
});
