import { EmptyState } from '@mantine/core';
import type { TablerIcon } from '@tabler/icons-react';
import type { ReactNode } from 'react';

interface EmptyListProps {
  icon: TablerIcon;
  title: string;
  /** Names the next step. */
  hint: string;
}

export function EmptyList({ icon: Icon, title, hint }: EmptyListProps): ReactNode {
  return <EmptyState px="md" py={56} variant="light" icon={<Icon stroke={1.25} />} title={title} description={hint} />;
}
