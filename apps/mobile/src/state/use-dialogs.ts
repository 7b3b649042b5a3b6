import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { useAdapters } from './contexts';

interface DialogText {
  title: string;
  message?: string;
}

interface CommonDialogs {
  showMessage: (text: DialogText) => Promise<void>;
  /** Resolves to false when the user cancels. */
  confirmDestructiveAction: (text: DialogText & { confirmLabel: string }) => Promise<boolean>;
}

export function useDialogs(): CommonDialogs {
  const { t } = useTranslation();
  const { dialogs } = useAdapters();
  return useMemo(
    () => ({
      async showMessage(text) {
        await dialogs.showDialog({ ...text, choices: [], cancelLabel: t('common.close') });
      },
      async confirmDestructiveAction({ confirmLabel, ...text }) {
        const choices = [{ value: 'confirm', label: confirmLabel, isDestructive: true }];
        return (await dialogs.showDialog({ ...text, choices, cancelLabel: t('common.cancel') })) !== null;
      },
    }),
    [dialogs, t],
  );
}
