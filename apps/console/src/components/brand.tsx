import { Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import logoUrl from '../assets/logo.svg';

export function Brand(): ReactNode {
  const { t } = useTranslation();
  return (
    <Group gap="sm" wrap="nowrap">
      <img src={logoUrl} alt="" width={34} height={34} />
      <Text fw={700} size="lg">
        {t('navigation.productName')}
      </Text>
    </Group>
  );
}
