import * as v from 'valibot';
import { UuidSchema } from './validation/primitives';

export const MAX_ATTACHMENT_BYTES = 25 * 1024 * 1024;
/** Per report, or per point on an inspection. */
export const MAX_ATTACHMENT_COUNT = 20;

export const ATTACHMENT_KINDS = ['photo', 'document'] as const;
export type AttachmentKind = (typeof ATTACHMENT_KINDS)[number];

export const EXTENSION_BY_MIME = {
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
  'image/gif': 'gif',
  'application/pdf': 'pdf',
  'application/vnd.openxmlformats-officedocument.wordprocessingml.document': 'docx',
  'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet': 'xlsx',
} as const;

export function isImageMime(mime: string): boolean {
  return mime.startsWith('image/');
}

export const AttachmentSchema = v.object({
  id: v.string(),
  kind: v.picklist(ATTACHMENT_KINDS),
  fileName: v.string(),
  mime: v.string(),
  sizeBytes: v.number(),
});
export type Attachment = v.InferOutput<typeof AttachmentSchema>;

export const UploadRequestSchema = v.object({
  projectId: UuidSchema,
  reportId: UuidSchema,
  attachmentId: UuidSchema,
  mime: v.picklist(Object.keys(EXTENSION_BY_MIME)),
  sizeBytes: v.pipe(v.number(), v.safeInteger(), v.minValue(1)),
  sha256: v.pipe(v.string(), v.toLowerCase(), v.regex(/^[0-9a-f]{64}$/)),
});
export type UploadRequest = v.InferOutput<typeof UploadRequestSchema>;

export const UploadTargetSchema = v.object({
  key: v.string(),
  url: v.string(),
  offsetBytes: v.number(),
  isComplete: v.boolean(),
});
export type UploadTarget = v.InferOutput<typeof UploadTargetSchema>;

export const UploadResultSchema = v.object({ key: v.string(), sha256: v.string() });
export type UploadResult = v.InferOutput<typeof UploadResultSchema>;
