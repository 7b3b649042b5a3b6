import { Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

interface PageProps {
  title: string;
  description?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, description, actions, children }: PageProps): ReactNode {
  const { t } = useTranslation();
  useDocumentTitle(`${title} · ${t('navigation.productName')}`);
  return (
    <Stack gap="lg" maw={1200} mx="auto">
      <div>
        <Group justify="space-between">
          <Title>{title}</Title>
          <Group gap="xs">{actions}</Group>
        </Group>
        {description && (
          <Text c="dimmed" size="sm" mt={6}>
            {description}
          </Text>
        )}
      </div>
      {children}
    </Stack>
  );
}
