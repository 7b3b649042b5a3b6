import { Box, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

/** What every chart over months shares. Keyboard and screen reader users get the table instead of the chart's own focus handling. */
export const MONTH_CHART_PROPS = {
  h: 200,
  dataKey: 'monthName',
  tickLine: 'none',
  strokeDasharray: 0,
  gridColor: 'var(--app-divider)',
  textColor: 'var(--mantine-color-dimmed)',
  accessibilityLayer: false,
} as const;

interface ChartFrameProps {
  title: string;
  /** A `symbol` is drawn in an SVG of 20 × 14. */
  legend: { label: string; symbol: ReactNode }[];
  children: ReactNode;
}

export function ChartFrame({ title, legend, children }: ChartFrameProps): ReactNode {
  const { t } = useTranslation();
  return (
    <Box role="img" aria-label={t('statistics.chartDescription', { title })} mt="xs">
      {children}
      <Group gap="md" mt="xs" justify="center">
        {legend.map(({ label, symbol }) => (
          <Group key={label} gap={6}>
            <svg width={20} height={14}>
              {symbol}
            </svg>
            <Text size="sm">{label}</Text>
          </Group>
        ))}
      </Group>
    </Box>
  );
}
