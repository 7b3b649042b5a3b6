import sharp from 'sharp';
import { expect, test } from 'vitest';
import { createMember, createProject, sendRequest } from '../support/accounts';
import { buildEvent, putReport } from '../support/reports';
import { buildPhotoBytes, uploadAttachment } from '../support/uploads';

async function submitEventWithFile(bytes = buildPhotoBytes(), mime) {
  const author = await createMember(await createProject(), 'technician');
  const event = buildEvent(author.project);
  const attachment = await uploadAttachment(author, event.id, bytes, mime);
  await putReport(author, { ...event, attachments: [attachment] });
  return { author, event, attachment, bytes };
}

function downloadAttachment(member, attachment, query = '') {
  return sendRequest(member, 'GET', `/projects/${member.project.id}/attachments/${attachment.id}${query}`);
}

test('returns the uploaded bytes', async () => {
  const { author, attachment, bytes } = await submitEventWithFile();

  expect((await downloadAttachment(author, attachment)).rawPayload).toEqual(bytes);
});

test('keeps browsers from rendering or caching a file', async () => {
  const { author, attachment } = await submitEventWithFile();

  expect((await downloadAttachment(author, attachment)).headers).toMatchObject({
    'content-type': 'image/jpeg',
    'content-disposition': 'attachment',
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

test('applies the EXIF orientation to a thumbnail', async () => {
  const rotatedPhoto = await sharp(buildPhotoBytes()).withMetadata({ orientation: 6 }).toBuffer();
  const { author, attachment } = await submitEventWithFile(rotatedPhoto);

  const response = await downloadAttachment(author, attachment, '?size=thumbnail');

  expect(await sharp(response.rawPayload).metadata()).toMatchObject({ format: 'jpeg', width: 300, height: 400 });
});

test.each([
  ['a document', Buffer.from('%PDF-1.7\n%%EOF\n'), 'application/pdf'],
  ['an undecodable image', buildPhotoBytes().subarray(0, 50), 'image/jpeg'],
])('has no thumbnail for %s', async (_description, bytes, mime) => {
  const { author, attachment } = await submitEventWithFile(bytes, mime);

  expect((await downloadAttachment(author, attachment)).statusCode).toBe(200);
  expect((await downloadAttachment(author, attachment, '?size=thumbnail')).statusCode).toBe(404);
});

test('has no thumbnail for an image over the pixel limit', async () => {
  const image = sharp({ create: { width: 8001, height: 8000, channels: 3, background: 'white' } });
  const { author, attachment } = await submitEventWithFile(await image.jpeg({ optimiseCoding: false }).toBuffer());

  expect((await downloadAttachment(author, attachment, '?size=thumbnail')).json().error.message).toContain('64000000');
});

test("does not serve a file through another project's path", async () => {
  const { author, attachment } = await submitEventWithFile();
  const otherProjectMember = await createMember(await createProject({ orgId: author.orgId }), 'qhsse');

  expect((await downloadAttachment(otherProjectMember, attachment)).statusCode).toBe(404);
});

test('does not serve a file that another member uploaded under the id of the report', async () => {
  const { author, event } = await submitEventWithFile();
  const attachment = await uploadAttachment(await createMember(author.project, 'technician'), event.id);

  expect((await downloadAttachment(author, attachment)).statusCode).toBe(404);
});
