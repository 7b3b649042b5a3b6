import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENT_COUNT } from '@field-reporting/domain/attachments';
import { formatFileSize } from '@field-reporting/domain/format-file-size';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale';
import type { FileRejectedError } from '../../services/attachments/attach-file';
import { useAdapters } from '../../state/contexts';
import { useDialogs } from '../../state/use-dialogs';

export interface FileFailure {
  code: FileRejectedError['code'] | 'too_many' | 'not_stored';
  fileName: string;
}

/** Some of the picked files were not attached. */
export class FilesNotAttachedError extends Error {
  constructor(readonly failures: FileFailure[]) {
    super(`Files were not attached, with codes ${failures.map(({ code }) => code).join()}`);
  }
}

/** Returns a function that says why files were not attached. It uses a dialog, since the editor may be off screen. */
export function useFailureDialog(): (error: unknown) => Promise<void> {
  const { t } = useTranslation();
  const locale = useLocale();
  const { logError } = useAdapters();
  const { showMessage } = useDialogs();

  function describeFailure({ code, fileName }: FileFailure): string {
    const maxSize = formatFileSize(MAX_ATTACHMENT_BYTES, locale);
    return t(`attachments.failure.${code}`, { fileName, maxSize, maxCount: MAX_ATTACHMENT_COUNT });
  }

  return async (error) => {
    const hasFileFailures = error instanceof FilesNotAttachedError;
    if (!hasFileFailures) logError(error);
    await showMessage({
      title: t('attachments.notAttached'),
      message: hasFileFailures ? error.failures.map(describeFailure).join('\n\n') : t('attachments.failure.not_picked'),
    });
  };
}
