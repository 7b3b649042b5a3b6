import { Box, Paper, Stack, Text, Title } from '@mantine/core';
import type { ReactNode } from 'react';

interface ChartCardProps {
  title: string;
  caption?: string;
  children: ReactNode;
}

export function ChartCard({ title, caption, children }: ChartCardProps): ReactNode {
  return (
    <Paper component="section" aria-label={title} px="lg" py="md" miw={0}>
      <Stack gap="sm" h="100%">
        <Box>
          <Title order={2}>{title}</Title>
          {caption && (
            <Text c="dimmed" size="sm">
              {caption}
            </Text>
          )}
        </Box>
        {children}
      </Stack>
    </Paper>
  );
}
