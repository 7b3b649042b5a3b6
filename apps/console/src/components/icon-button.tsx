import { ActionIcon, Tooltip } from '@mantine/core';
import type { TablerIcon } from '@tabler/icons-react';
import type { ReactNode } from 'react';

interface IconButtonProps {
  icon: TablerIcon;
  label: string;
  /** What the button acts on, so that a screen reader can tell one row's button from the next. */
  subject: string;
  disabled?: boolean;
  onClick: () => void;
}

export function IconButton({ icon: Icon, label, subject, disabled, onClick }: IconButtonProps): ReactNode {
  return (
    <Tooltip label={label} openDelay={300}>
      <ActionIcon
        variant="subtle"
        color="gray"
        c="dimmed"
        opacity={disabled ? 0.3 : 1}
        bg={disabled ? 'none' : undefined}
        size={32}
        aria-label={`${label}: ${subject}`}
        disabled={disabled}
        onClick={onClick}
      >
        <Icon size={18} />
      </ActionIcon>
    </Tooltip>
  );
}
