import type { Attachment } from '@field-reporting/domain/attachments';
import { useQuery } from '@tanstack/react-query';
import { useEffect } from 'react';
import { type AttachmentSize, loadAttachmentUri } from '../../services/attachments/downloads';
import { useProject, useSession } from '../../state/contexts';

interface AttachmentUri {
  uri: string | undefined;
  hasFailed: boolean;
  retryLoad: () => void;
}

/** Finds or downloads an attachment's file. A failed download is repeated on reconnect. */
export function useAttachmentUri(attachment: Attachment, size: AttachmentSize): AttachmentUri {
  const session = useSession();
  const projectId = useProject().id;
  const { data, isError, refetch } = useQuery({
    queryKey: ['attachment-uri', attachment.id, size],
    queryFn: ({ signal }) => loadAttachmentUri(session, { projectId, attachment, size, signal }),
  });

  useEffect(() => {
    if (!isError) return;
    return session.adapters.network.subscribe((isConnected) => {
      if (isConnected) void refetch();
    });
  }, [isError, refetch, session]);

  return { uri: data, hasFailed: isError, retryLoad: () => void refetch() };
}
