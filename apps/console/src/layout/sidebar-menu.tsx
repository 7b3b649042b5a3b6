import { Box, Menu, Text, UnstyledButton } from '@mantine/core';
import { IconSelector } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import classes from './shell.module.css';

interface SidebarMenuProps {
  title: string;
  caption: string;
  children: ReactNode;
}

export function SidebarMenu({ title, caption, children }: SidebarMenuProps): ReactNode {
  return (
    <Menu width="target" withinPortal={false} withInitialFocusPlaceholder={false}>
      <Menu.Target>
        <UnstyledButton className={classes.item}>
          <Box flex={1} miw={0}>
            <Text size="sm" fw={600} truncate>
              {title}
            </Text>
            <Text className={classes.caption} truncate>
              {caption}
            </Text>
          </Box>
          <IconSelector size={18} />
        </UnstyledButton>
      </Menu.Target>
      <Menu.Dropdown>{children}</Menu.Dropdown>
    </Menu>
  );
}
