import { Button, Group, Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlocker } from 'react-router';
import { Dialog, DialogFooter } from '../../components/dialog';

/** While mounted, asks before the user leaves the page. */
export function UnsentCommentGuard(): ReactNode {
  const { t } = useTranslation();
  const blocker = useBlocker(({ currentLocation, nextLocation }) => currentLocation.pathname !== nextLocation.pathname);
  useWindowEvent('beforeunload', (event) => event.preventDefault());
  if (blocker.state !== 'blocked') return null;
  return (
    <Dialog title={t('change.discardComment')} onClose={() => blocker.reset()}>
      <Text size="sm">{t('change.discardCommentHint')}</Text>
      <DialogFooter>
        <Group justify="flex-end" gap="xs">
          <Button variant="default" data-autofocus onClick={() => blocker.reset()}>
            {t('common.keepEditing')}
          </Button>
          <Button color="red" onClick={() => blocker.proceed()}>
            {t('common.discard')}
          </Button>
        </Group>
      </DialogFooter>
    </Dialog>
  );
}
