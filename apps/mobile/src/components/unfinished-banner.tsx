import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useActionRunner } from '../state/use-action-runner';
import { useDialogs } from '../state/use-dialogs';
import { Banner } from '../ui/banner';
import { Button } from '../ui/button';

interface Props {
  typeLabel: string;
  message: string;
  /** Tells the user what Discard would lose. */
  discardMessage: string;
  onContinue: () => void;
  discardInput: () => Promise<void>;
}

/** Offers to continue or discard an autosaved form. */
export function UnfinishedBanner({
  typeLabel,
  message,
  discardMessage,
  onContinue,
  discardInput,
}: Props): ReactElement {
  const { t } = useTranslation();
  const { confirmDestructiveAction } = useDialogs();
  const runAction = useActionRunner();

  async function confirmAndDiscard(): Promise<void> {
    const isConfirmed = await confirmDestructiveAction({
      title: t('forms.discardTitle'),
      message: discardMessage,
      confirmLabel: t('forms.discard'),
    });
    if (isConfirmed) await discardInput();
  }

  return (
    <Banner
      tone="primary"
      icon="file-restore-outline"
      title={t('forms.unfinished', { type: typeLabel })}
      message={message}
    >
      <Button label={t('forms.continue')} icon="pencil-outline" onPress={onContinue} />
      <Button variant="plain" label={t('forms.discard')} onPress={() => runAction(confirmAndDiscard)} />
    </Banner>
  );
}
