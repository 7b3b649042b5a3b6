import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { unsentItemsAtom } from '../state/atoms';
import { useServices } from '../state/contexts';
import { useActionRunner } from '../state/use-action-runner';
import { useDialogs } from '../state/use-dialogs';
import { Button } from '../ui/button';
import { useQueueItemLabel } from './upload-queue/use-queue-item-label';

const MAX_LISTED_ITEM_COUNT = 5;

export function SignOutButton(): ReactElement {
  const { t } = useTranslation();
  const { auth } = useServices();
  const { confirmDestructiveAction } = useDialogs();
  const runAction = useActionRunner();
  const getItemLabel = useQueueItemLabel();
  const unsentItems = useAtomValue(unsentItemsAtom);

  function describeUnsentItems(): { title: string; message: string } {
    const lines = unsentItems
      .slice(0, MAX_LISTED_ITEM_COUNT)
      .map((item) => `• ${[getItemLabel(item), item.title].filter(Boolean).join(': ')}`);
    if (unsentItems.length > lines.length)
      lines.push(t('common.andMore', { count: unsentItems.length - lines.length }));
    return {
      title: t('settings.unsentTitle', { count: unsentItems.length }),
      message: `${lines.join('\n')}\n\n${t('settings.unsentMessage')}`,
    };
  }

  async function confirmSignOut(): Promise<void> {
    const isConfirmed = await confirmDestructiveAction({
      ...(unsentItems.length > 0
        ? describeUnsentItems()
        : { title: t('settings.signOutTitle'), message: t('settings.signOutMessage') }),
      confirmLabel: t('settings.signOut'),
    });
    if (isConfirmed) await auth.signOut();
  }

  return <Button tone="danger" icon="logout" label={t('settings.signOut')} onPress={() => runAction(confirmSignOut)} />;
}
