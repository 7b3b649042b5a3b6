import { Badge } from '@mantine/core';
import type { TablerIcon } from '@tabler/icons-react';
import type { ReactNode } from 'react';

interface StatusBadgeProps {
  icon: TablerIcon;
  color: 'gray' | 'blue' | 'green' | 'yellow' | 'red';
  label: string;
}

export function StatusBadge({ icon: Icon, color, label }: StatusBadgeProps): ReactNode {
  return (
    <Badge color={color} leftSection={<Icon size={14} />}>
      {label}
    </Badge>
  );
}
