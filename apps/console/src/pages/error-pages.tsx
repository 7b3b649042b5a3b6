import { Box, Button, Group } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { Page } from '../components/page';

export function NotFoundPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Page title={t('navigation.notFoundTitle')} description={t('navigation.notFoundHint')}>
      <Group>
        <Button component={Link} to="/">
          {t('navigation.backToProjects')}
        </Button>
      </Group>
    </Page>
  );
}

export function CrashPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <Box component="main" p="xl">
      <Page title={t('navigation.crashTitle')} description={t('navigation.crashHint')}>
        <Group>
          <Button onClick={() => location.reload()}>{t('navigation.reload')}</Button>
        </Group>
      </Page>
    </Box>
  );
}
