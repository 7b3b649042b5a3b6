import { formatShortMonth } from '@field-reporting/domain/statistics/months';
import type { MonthFigures } from '@field-reporting/domain/statistics/statistics';
import { formatRate } from '@field-reporting/domain/statistics/tables';
import { LineChart } from '@mantine/charts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale';
import { ChartCard } from './chart-card';
import { CHART_MARGIN, ChartFrame, MONTH_CHART_PROPS } from './chart-frame';

const RATE_SERIES = [
  { name: 'trir', label: 'TRIR', color: 'var(--series-main)' },
  { name: 'ltif', label: 'LTIF', color: 'var(--mantine-color-text)', strokeDasharray: '5 3' },
];

const LEGEND = RATE_SERIES.map(({ label, color, strokeDasharray }) => ({
  label,
  symbol: <path d="M0 7h20" stroke={color} strokeWidth={2} strokeDasharray={strokeDasharray} />,
}));

export function RateChart({ months }: { months: MonthFigures[] }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const title = t('statistics.heading.rollingRates');
  return (
    <ChartCard title={title} caption={t('statistics.rateBasis')}>
      <ChartFrame
        title={title}
        isEmpty={months.every(({ rollingRates }) => rollingRates.trir === null)}
        legend={LEGEND}
      >
        <LineChart
          {...MONTH_CHART_PROPS}
          data={months.map(({ month, rollingRates }) => ({
            monthName: formatShortMonth(month, locale),
            ...rollingRates,
          }))}
          series={RATE_SERIES}
          curveType="linear"
          connectNulls={false}
          dotProps={{ strokeDasharray: 0 }}
          valueFormatter={(value) => formatRate(value, locale)}
          lineChartProps={{ margin: CHART_MARGIN }}
        />
      </ChartFrame>
    </ChartCard>
  );
}
