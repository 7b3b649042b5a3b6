import { Alert } from '@mantine/core';
import { IconAlertCircle } from '@tabler/icons-react';
import type { TFunction } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RequestError } from '../api/http';

export function describeError(error: Error, t: TFunction): string {
  return error instanceof RequestError ? error.message : t('common.serverUnreachable');
}

export function ErrorAlert({ error }: { error: Error | null }): ReactNode {
  const { t } = useTranslation();
  if (!error) return null;
  return (
    <Alert color="red" icon={<IconAlertCircle />} p="sm">
      {describeError(error, t)}
    </Alert>
  );
}
