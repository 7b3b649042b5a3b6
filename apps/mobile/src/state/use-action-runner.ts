import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { ItemLockedError } from '../services/edits';
import { useAdapters } from './contexts';
import { useDialogs } from './use-dialogs';

/** Returns a function that starts a write from an event handler, and tells the user if it fails. */
export function useActionRunner(): (runAction: () => Promise<unknown>) => void {
  const { t } = useTranslation();
  const { logError } = useAdapters();
  const { showMessage } = useDialogs();
  return useCallback(
    (runAction) => {
      runAction().catch((error: unknown) => {
        const isLocked = error instanceof ItemLockedError;
        if (!isLocked) logError(error);
        const message = t(isLocked ? 'common.reportLocked' : 'common.saveFailedAdvice');
        return showMessage({ title: t('common.saveFailed'), message });
      });
    },
    [logError, showMessage, t],
  );
}
