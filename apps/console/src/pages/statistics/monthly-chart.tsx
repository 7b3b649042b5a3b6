import {
  describeMonthlyCharts,
  type MonthlyChartName,
  type SeriesFill,
} from '@field-reporting/domain/statistics/charts';
import { formatShortMonth } from '@field-reporting/domain/statistics/months';
import type { MonthFigures } from '@field-reporting/domain/statistics/statistics';
import { formatTotal } from '@field-reporting/domain/statistics/tables';
import { BarChart } from '@mantine/charts';
import { type ReactNode, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale';
import { ChartCard } from './chart-card';
import { CHART_MARGIN, ChartFrame, MONTH_CHART_PROPS } from './chart-frame';

interface MonthlyChartProps {
  name: MonthlyChartName;
  months: MonthFigures[];
  /** Shown above the chart. */
  children?: ReactNode;
}

export function MonthlyChart({ name, months, children }: MonthlyChartProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const patternId = useId();
  const title = t(`statistics.heading.${name}`);
  const paintByFill: Record<SeriesFill, { fill: string; stroke: string }> = {
    solid: { fill: 'var(--series-main)', stroke: 'var(--series-main)' },
    outlined: { fill: 'var(--series-light)', stroke: 'var(--series-main)' },
    hatched: { fill: `url(#${patternId})`, stroke: 'var(--series-alert)' },
  };

  const series = describeMonthlyCharts(locale)[name];
  const legend = series.map(({ label, fill }) => ({
    label,
    symbol: <rect x={1} y={1} width={18} height={12} rx={2} {...paintByFill[fill]} />,
  }));
  const isEmpty = months.every(({ totals }) => series.every(({ getValue }) => getValue(totals) === 0));
  const data = months.map(({ month, totals }) => ({
    monthName: formatShortMonth(month, locale),
    ...Object.fromEntries(series.map(({ fill, getValue }) => [fill, getValue(totals)])),
  }));

  return (
    <ChartCard title={title} caption={t(`statistics.caption.${name}`)}>
      {children}
      <ChartFrame title={title} isEmpty={isEmpty} legend={legend}>
        <BarChart
          {...MONTH_CHART_PROPS}
          type="stacked"
          data={data}
          series={series.map(({ label, fill }) => ({ name: fill, label, color: paintByFill[fill].stroke }))}
          barProps={(bar) => ({ ...paintByFill[bar.name as SeriesFill], strokeOpacity: 1 })}
          maxBarWidth={24}
          valueFormatter={(value) => formatTotal(value, locale)}
          barChartProps={{ margin: CHART_MARGIN }}
        >
          <defs>
            <pattern id={patternId} width={5} height={5} patternUnits="userSpaceOnUse" patternTransform="rotate(45)">
              <rect width={2.5} height={5} fill="var(--series-alert)" />
            </pattern>
          </defs>
        </BarChart>
      </ChartFrame>
    </ChartCard>
  );
}
