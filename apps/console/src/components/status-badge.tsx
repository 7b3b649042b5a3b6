import { Badge } from '@mantine/core';
import type { TablerIcon } from '@tabler/icons-react';
import type { ReactNode } from 'react';

export interface BadgeStyle {
  icon: TablerIcon;
  color: 'gray' | 'blue' | 'green' | 'yellow' | 'red';
}

export function StatusBadge({ icon: Icon, color, label }: BadgeStyle & { label: string }): ReactNode {
  return (
    <Badge color={color} leftSection={<Icon size={14} />}>
      {label}
    </Badge>
  );
}
