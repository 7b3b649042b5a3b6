import type { Attachment } from '@field-reporting/domain/attachments';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ApiError, NetworkError, SessionEndedError } from '../../api/errors';
import { loadAttachmentUri } from '../../services/attachments/downloads';
import { useAdapters, useProject, useSession } from '../../state/contexts';
import { useDialogs } from '../../state/use-dialogs';

/** Passes an attachment to another app, after downloading it if the phone lacks it. */
export function useFileAction(
  attachment: Attachment,
  actionName: 'openFile' | 'shareFile',
): { isLoading: boolean; startAction: () => void } {
  const { t } = useTranslation();
  const session = useSession();
  const projectId = useProject().id;
  const { sharing } = useAdapters();
  const { showMessage } = useDialogs();
  const [isLoading, setIsLoading] = useState(false);
  const controllerRef = useRef<AbortController>(null);

  // A slow download must not open another app after the user has left the screen.
  useEffect(() => () => controllerRef.current?.abort(), []);

  function describeError(error: unknown): string {
    if (error instanceof ApiError) return error.body.userMessage;
    if (error instanceof SessionEndedError) return t('attachments.signInAdvice');
    return t(error instanceof NetworkError ? 'attachments.downloadAdvice' : 'attachments.openAdvice');
  }

  async function runAction(): Promise<void> {
    if (isLoading) return;
    controllerRef.current = new AbortController();
    const { signal } = controllerRef.current;
    setIsLoading(true);
    try {
      const uri = await loadAttachmentUri(session, { projectId, attachment, size: 'original', signal }).finally(() =>
        setIsLoading(false),
      );
      await sharing[actionName](uri, attachment.mime, attachment.fileName);
    } catch (error) {
      if (signal.aborted) return;
      await showMessage({
        title: t('attachments.openFailed', { name: attachment.fileName }),
        message: describeError(error),
      });
    }
  }

  return { isLoading, startAction: () => void runAction() };
}
