import { Box, Center, Group, Text } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

export const MONTH_CHART_PROPS = {
  h: 200,
  dataKey: 'monthName',
  tickLine: 'none',
  strokeDasharray: 0,
  gridColor: 'var(--app-divider)',
  textColor: 'var(--mantine-color-dimmed)',
  xAxisProps: { interval: 'equidistantPreserveEnd', minTickGap: 2, padding: { left: 6, right: 10 } },
  yAxisProps: { allowDecimals: false, width: 'auto' },
  // Keyboard and screen reader users get the table of figures instead.
  accessibilityLayer: false,
} as const;

/** Leaves room for the top and left axis labels. */
export const CHART_MARGIN = { top: 10, left: 10 };

interface ChartFrameProps {
  title: string;
  isEmpty: boolean;
  /** A `symbol` is drawn in an SVG of 20 × 14. */
  legend: { label: string; symbol: ReactNode }[];
  children: ReactNode;
}

export function ChartFrame({ title, isEmpty, legend, children }: ChartFrameProps): ReactNode {
  const { t } = useTranslation();
  if (isEmpty) {
    return (
      <Center flex={1} mih={120} c="dimmed" fz="sm">
        {t('statistics.noFigures')}
      </Center>
    );
  }
  return (
    <Box role="img" aria-label={t('statistics.chartDescription', { title })} mt="auto">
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
