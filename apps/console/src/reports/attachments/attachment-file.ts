import { type Attachment, EXTENSION_BY_MIME } from '@field-reporting/domain/attachments';

export function buildAttachmentPath(projectId: string, attachmentId: string): string {
  return `/projects/${projectId}/attachments/${attachmentId}`;
}

/** The author chose `fileName`, so the saved file ends with the extension of the type that the server verified. */
export function getDownloadName({ fileName, mime }: Attachment): string {
  const suffix = `.${EXTENSION_BY_MIME[mime as keyof typeof EXTENSION_BY_MIME]}`;
  return fileName.toLowerCase().endsWith(suffix) ? fileName : fileName + suffix;
}
