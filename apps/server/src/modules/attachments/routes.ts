import { createReadStream } from 'node:fs';
import path from 'node:path';
import {
  EXTENSION_BY_MIME,
  UploadRequestSchema,
  UploadResultSchema,
  UploadTargetSchema,
} from '@field-reporting/domain/attachments';
import { UuidSchema } from '@field-reporting/domain/validation/primitives';
import * as v from 'valibot';
import { ApiError } from '../../http/api-error';
import { NOT_FOUND } from '../../http/errors';
import type { App } from '../../http/validation';
import { requireMember } from '../auth/caller';
import type { Dependencies } from '../dependencies';
import { declareUpload } from './declare-upload';
import { ATTACHMENT_TOO_LARGE } from './errors';
import { receiveUpload } from './receive-upload';
import { renderThumbnail } from './thumbnails';
import { hasStoredFile, readUploadProgress } from './upload-progress';
import { findReadableUpload } from './upload-repository';
import { signUploadUrl, verifyUploadUrl } from './upload-urls';

const UploadOffsetSchema = v.optional(v.pipe(v.string(), v.digits(), v.transform(Number)), '0');

export function registerUploadStartRoute(app: App, { database, jwtSecret, mediaDirectory }: Dependencies): void {
  app.post(
    '/uploads',
    {
      schema: {
        summary: 'Start or resume the upload of an attachment',
        body: UploadRequestSchema,
        response: { 200: UploadTargetSchema },
      },
    },
    async ({ caller, session, body }) => {
      const upload = await declareUpload(database, requireMember(caller, body.projectId), body);
      const progress = await readUploadProgress(mediaDirectory, upload);
      return { key: upload.key, url: await signUploadUrl(jwtSecret, session, upload.id), ...progress };
    },
  );
}

/** Needs a scope of its own, in which bodies stay unparsed streams. The URL's signature authorises the request. */
export function registerUploadContentRoute(scope: App, dependencies: Dependencies): void {
  scope.removeAllContentTypeParsers();
  scope.addContentTypeParser('*', (_request, _body, done) => done(null));

  scope.put(
    '/uploads/:attachmentId',
    {
      schema: {
        summary: "Send an attachment's bytes, from Upload-Offset onward, to its signed URL",
        consumes: ['application/octet-stream'],
        params: v.object({ attachmentId: UuidSchema }),
        querystring: v.object({ signature: v.optional(v.string(), '') }),
        headers: v.looseObject({ 'upload-offset': UploadOffsetSchema }),
        response: { 200: UploadResultSchema },
      },
    },
    async ({ params, query, headers, raw }) => {
      const upload = await verifyUploadUrl(dependencies, params.attachmentId, query.signature);
      const bodyBytes = Number(headers['content-length'] ?? 0);
      if (bodyBytes > upload.sizeBytes) {
        throw new ApiError(ATTACHMENT_TOO_LARGE, `Content-Length ${bodyBytes} exceeds sizeBytes ${upload.sizeBytes}`);
      }
      await receiveUpload(dependencies, upload, headers['upload-offset'], raw);
      return { key: upload.key, sha256: upload.sha256 };
    },
  );
}

export function registerDownloadRoute(app: App, { database, mediaDirectory }: Dependencies): void {
  app.get(
    '/projects/:projectId/attachments/:attachmentId',
    {
      compress: false,
      schema: {
        summary: 'Download an attachment, or the JPEG thumbnail of an image',
        produces: Object.keys(EXTENSION_BY_MIME),
        params: v.object({ projectId: UuidSchema, attachmentId: UuidSchema }),
        querystring: v.object({ size: v.optional(v.picklist(['thumbnail'])) }),
      },
    },
    async ({ member, params: { attachmentId }, query }, reply) => {
      const upload = await findReadableUpload(database, member, attachmentId);
      if (!upload || !(await hasStoredFile(mediaDirectory, upload))) {
        throw new ApiError(NOT_FOUND, `Attachment ${attachmentId} does not exist or is not readable by the caller`);
      }
      const file = path.join(mediaDirectory, upload.key);
      if (query.size === 'thumbnail') {
        const thumbnail = await renderThumbnail(file, upload.mime);
        return reply.type('image/jpeg').send(thumbnail);
      }
      return reply
        .type(upload.mime)
        .headers({ 'Content-Length': upload.sizeBytes, 'Content-Disposition': 'attachment' })
        .send(createReadStream(file));
    },
  );
}
