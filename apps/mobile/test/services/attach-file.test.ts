import { createHash, randomUUID } from 'node:crypto';
import { MAX_ATTACHMENT_BYTES } from '@field-reporting/domain/attachments';
import { describe, expect, test, vi } from 'vitest';
import { createSampleJpeg, createSamplePdf } from '../../dev/sample-files';
import { attachDocument, attachPhoto, copyAttachment } from '../../src/services/attachments/attach-file';
import { calculatePhotoSize, normalizeFileName } from '../../src/services/attachments/file-rules';
import { getAttachmentDirectory } from '../../src/services/attachments/storage';
import { deleteReport } from '../../src/services/reports/drafts';
import { createMember } from '../support/server';
import { createPhoto, MINUTE_MS } from './support/headless-phone';
import { launchSignedInPhone, setUpMember } from './support/phones';
import { buildEvent } from './support/report-inputs';

function pickFile(phone, { bytes = createSamplePdf(), fileName = 'Permit.pdf', mime = 'application/pdf' } = {}) {
  return { uri: phone.device.files.writeCacheFile(bytes), fileName, mime };
}

function createResizer(phone) {
  return { convertToJpeg: vi.fn(async () => phone.device.files.writeCacheFile(createSampleJpeg())) };
}

function attachPickedDocument(phone, values = {}) {
  return attachDocument(phone.session, createResizer(phone), randomUUID(), pickFile(phone, values));
}

test.each([
  { source: [4032, 3024], expected: [2048, 1536] },
  { source: [3024, 4032], expected: [1536, 2048] },
  { source: [800, 600], expected: [800, 600] },
  { source: [20_000, 4], expected: [2048, 1] },
])('sizes a photo of $source pixels to $expected', ({ source, expected }) => {
  const size = calculatePhotoSize({ width: source[0], height: source[1] });

  expect([size.width, size.height]).toEqual(expected);
});

test.each([
  ['IMG_0412.HEIC', 'IMG_0412.jpg'],
  ['Señal rev. 2', 'Señal rev. 2.jpg'],
  ['T1/T2: flange\n.png', 'T1_T2_ flange_.jpg'],
  ['.png', '_.jpg'],
  [`${'a'.repeat(300)}.png`, `${'a'.repeat(60)}.jpg`],
])('names a JPEG from %j as %j', (fileName, expectedName) => {
  expect(normalizeFileName(fileName, 'image/jpeg')).toBe(expectedName);
});

describe('attachDocument', () => {
  test("stores the file in the user's own directory", async () => {
    const { phone, user } = await setUpMember();

    const { id } = await attachPickedDocument(phone);

    expect(await phone.device.files.listFileNames(getAttachmentDirectory(user.id))).toEqual([`${id}.pdf`]);
  });

  test('records the SHA-256 of the file', async () => {
    const { phone } = await setUpMember();
    const bytes = createSamplePdf();

    const { sha256 } = await attachPickedDocument(phone, { bytes });

    expect(sha256).toBe(createHash('sha256').update(bytes).digest('hex'));
  });

  test('accepts a file of exactly the size limit', async () => {
    const { phone } = await setUpMember();

    const { sizeBytes } = await attachPickedDocument(phone, { bytes: createSamplePdf(MAX_ATTACHMENT_BYTES) });

    expect(sizeBytes).toBe(MAX_ATTACHMENT_BYTES);
  });

  test.each([
    ['one byte over the size limit', 'too_large', () => ({ bytes: createSamplePdf(MAX_ATTACHMENT_BYTES + 1) })],
    ['of zero bytes', 'unreadable', () => ({ bytes: new Uint8Array() })],
    ['of another type', 'unsupported_type', () => ({ fileName: 'logs.zip', mime: 'application/zip' })],
  ])('rejects a file %s with code %s', async (_description, code, createValues) => {
    const { phone } = await setUpMember();

    await expect(attachPickedDocument(phone, createValues())).rejects.toMatchObject({ code });
  });

  test.each([null, 'application/octet-stream'])('uses the extension when the reported type is %s', async (mime) => {
    const { phone } = await setUpMember();

    const attachment = await attachPickedDocument(phone, { fileName: 'PERMIT.PDF', mime });

    expect(attachment.mime).toBe('application/pdf');
  });

  test.each(['image/heic', null])('converts a HEIC image whose reported type is %s', async (mime) => {
    const { phone } = await setUpMember();

    const attachment = await attachPickedDocument(phone, { fileName: 'IMG_1.HEIC', mime });

    expect(attachment).toMatchObject({ kind: 'photo', mime: 'image/jpeg', fileName: 'IMG_1.jpg' });
  });

  test('deletes the file when its row cannot be written', async () => {
    const { phone, user } = await setUpMember();
    phone.device.failWrites({ skipCount: 1 });

    await expect(attachPickedDocument(phone)).rejects.toThrow('The disk is full');

    expect(await phone.device.files.listFileNames(getAttachmentDirectory(user.id))).toEqual([]);
  });
});

describe('attachPhoto', () => {
  test('applies the size limit after resizing', async () => {
    const { phone } = await setUpMember();
    const file = pickFile(phone, { bytes: new Uint8Array(MAX_ATTACHMENT_BYTES + 1), mime: 'image/png' });

    const { sizeBytes } = await attachPhoto(phone.session, createResizer(phone), randomUUID(), file);

    expect(sizeBytes).toBe(createSampleJpeg().length);
  });

  test('rejects a photo whose conversion never ends', async () => {
    const { phone } = await setUpMember();
    const stalledResizer = { convertToJpeg: () => new Promise(() => {}) };

    const result = attachPhoto(phone.session, stalledResizer, randomUUID(), pickFile(phone));
    phone.device.clock.advanceTime(MINUTE_MS);

    await expect(result).rejects.toMatchObject({ code: 'unreadable' });
  });
});

describe('copyAttachment', () => {
  test('makes a copy that is sent after the source report is deleted', async () => {
    const { phone, project } = await setUpMember();
    const attachment = await phone.attachPhoto(randomUUID(), createPhoto());
    const input = buildEvent(project);

    const copy = await copyAttachment(phone.session, { projectId: project.id, attachment }, input.id);
    await deleteReport(phone.session, attachment.reportId);
    const report = await phone.submitReport({ ...input, attachmentIds: [copy.id] });

    expect(await phone.getQueueItem(report)).toMatchObject({ state: 'sent' });
  });

  test("copies another user's photo from the server", async () => {
    const { phone: authorPhone, project } = await setUpMember();
    const [attachment] = (await authorPhone.submitReport(buildEvent(project), [createPhoto()])).attachments;
    const phone = await launchSignedInPhone(await createMember(project, 'qhsse'));

    const copy = await copyAttachment(phone.session, { projectId: project.id, attachment }, randomUUID());

    expect(copy.sha256).toBe(attachment.sha256);
  });
});
