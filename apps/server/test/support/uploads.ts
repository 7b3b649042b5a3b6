import { createHash, randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { createMember, createProject, sendRequest } from './accounts';
import { app, dependencies } from './test-server';

const PHOTO = await sharp({ create: { width: 800, height: 600, channels: 3, background: 'teal' } })
  .jpeg()
  .toBuffer();

/** A decodable 800 × 600 JPEG, padded with random bytes to `sizeBytes`. */
export function buildPhotoBytes(sizeBytes = 10_000) {
  return Buffer.concat([PHOTO, randomBytes(sizeBytes - PHOTO.length)]);
}

export function buildUploadRequest(member, reportId, bytes, values = {}) {
  return {
    projectId: member.project.id,
    reportId,
    attachmentId: randomUUID(),
    mime: 'image/jpeg',
    sizeBytes: bytes.length,
    sha256: createHash('sha256').update(bytes).digest('hex'),
    ...values,
  };
}

export function postUpload(member, uploadRequest) {
  return sendRequest(member, 'POST', '/uploads', uploadRequest);
}

export function putBytes(url, payload, headers = {}) {
  return app.inject({
    method: 'PUT',
    url,
    payload,
    headers: { 'content-type': 'application/octet-stream', ...headers },
  });
}

/** Declares an upload as a new technician, and sends none of its bytes. */
export async function startUpload(bytes = buildPhotoBytes(), values = {}) {
  const member = await createMember(await createProject(), 'technician');
  const request = buildUploadRequest(member, randomUUID(), bytes, values);
  const getProgress = async () => (await postUpload(member, request)).json();
  const { url, key } = await getProgress();
  const hasOriginalBytes = () => readFileSync(path.join(dependencies.mediaDirectory, key)).equals(bytes);
  return { member, request, bytes, url, key, getProgress, hasOriginalBytes };
}

/** Uploads a file for `reportId`, and returns its entry for the `attachments` of a submission. */
export async function uploadAttachment(member, reportId, bytes = buildPhotoBytes(), mime = 'image/jpeg') {
  const uploadRequest = buildUploadRequest(member, reportId, bytes, { mime });
  const { key, url } = (await postUpload(member, uploadRequest)).json();
  const response = await putBytes(url, bytes);
  if (response.statusCode !== 200) throw new Error(`The upload failed: ${response.body}`);
  return { id: uploadRequest.attachmentId, key, kind: 'photo', fileName: 'photo.jpg' };
}
