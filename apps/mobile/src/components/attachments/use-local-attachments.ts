import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { listAttachments } from '../../database/local/attachments';
import type { LocalAttachment } from '../../database/user-database';
import { useSession } from '../../state/contexts';

/** Keeps the previous rows while it reads those of new ids, so that thumbnails do not flicker. */
export function useLocalAttachments(attachmentIds: string[]): LocalAttachment[] {
  const { database } = useSession();
  const { data } = useQuery({
    queryKey: ['attachments', attachmentIds],
    queryFn: () => listAttachments(database, attachmentIds),
    placeholderData: keepPreviousData,
    throwOnError: true,
  });
  return data ?? [];
}
