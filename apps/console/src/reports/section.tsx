import { Group, Paper, Title } from '@mantine/core';
import { type ReactNode, useId } from 'react';

interface SectionProps {
  title: string;
  /** Shown at the end of the title's row. */
  aside?: ReactNode;
  children: ReactNode;
}

export function Section({ title, aside, children }: SectionProps): ReactNode {
  const titleId = useId();
  return (
    <Paper component="section" aria-labelledby={titleId} p={{ base: 'md', sm: 'lg' }}>
      <Group justify="space-between" gap="xs" mb="sm" mih={30}>
        <Title id={titleId} order={2}>
          {title}
        </Title>
        {aside}
      </Group>
      {children}
    </Paper>
  );
}
