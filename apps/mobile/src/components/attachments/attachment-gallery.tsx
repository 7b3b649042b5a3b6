import type { Attachment } from '@field-reporting/domain/attachments';
import type { ReactElement } from 'react';

/** Read-only attachments, from this phone where it has the file, and otherwise from the server. */
export function AttachmentGallery(_props: { attachments: Attachment[] }): ReactElement | null {
  return null; // TODO
}
