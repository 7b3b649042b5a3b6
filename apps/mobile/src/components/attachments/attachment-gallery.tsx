import { type Attachment, isImageMime } from '@field-reporting/domain/attachments';
import type { ReactElement } from 'react';
import { Column } from '../../ui/layout';
import { DocumentRow } from './document-row';
import { PhotoGrid } from './photo-grid';

interface Props {
  attachments: Attachment[];
  /** Adds a remove button to each attachment. `name` is what the user knows it by. */
  onRemove?: (attachmentId: string, name: string) => void;
}

/** Photos and documents, from this phone where it has the file, and otherwise from the server. */
export function AttachmentGallery({ attachments, onRemove }: Props): ReactElement | null {
  if (attachments.length === 0) return null;
  const photos = attachments.filter(({ mime }) => isImageMime(mime));
  const documents = attachments.filter(({ mime }) => !isImageMime(mime));
  return (
    <Column gap="sm">
      {photos.length > 0 && <PhotoGrid photos={photos} onRemove={onRemove} />}
      {documents.map((document) => (
        <DocumentRow key={document.id} document={document} onRemove={onRemove} />
      ))}
    </Column>
  );
}
