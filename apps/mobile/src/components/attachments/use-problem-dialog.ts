import { MAX_ATTACHMENT_BYTES, MAX_ATTACHMENT_COUNT } from '@field-reporting/domain/attachments';
import { formatFileSize } from '@field-reporting/domain/format-file-size';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale';
import type { FileRejectedError } from '../../services/attachments/attach-file';
import { useAdapters } from '../../state/contexts';

export interface FileProblem {
  code: FileRejectedError['code'] | 'too_many' | 'not_stored';
  fileName: string;
}

/** Some of the picked files were not attached. */
export class FileProblemsError extends Error {
  constructor(readonly problems: FileProblem[]) {
    super(`Files were not attached, with codes ${problems.map(({ code }) => code).join()}`);
  }
}

/** Returns a function that says why files were not attached. It uses a dialog, since the editor may be off screen. */
export function useProblemDialog(): (error: unknown) => Promise<void> {
  const { t } = useTranslation();
  const locale = useLocale();
  const { dialogs, logError } = useAdapters();

  function describeProblem({ code, fileName }: FileProblem): string {
    const maxSize = formatFileSize(MAX_ATTACHMENT_BYTES, locale);
    return t(`attachments.problem.${code}`, { fileName, maxSize, maxCount: MAX_ATTACHMENT_COUNT });
  }

  return async (error) => {
    const hasProblems = error instanceof FileProblemsError;
    if (!hasProblems) logError(error);
    await dialogs.showDialog({
      title: t('attachments.notAttached'),
      message: hasProblems ? error.problems.map(describeProblem).join('\n\n') : t('attachments.problem.not_picked'),
      choices: [],
      cancelLabel: t('common.close'),
    });
  };
}
