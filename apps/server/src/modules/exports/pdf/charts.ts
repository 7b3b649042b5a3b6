import type { Locale } from '@field-reporting/domain/locale';
import {
  type Breakdown,
  describeMonthlyCharts,
  type MonthlyChartName,
  type Series,
  type SeriesFill,
} from '@field-reporting/domain/statistics/charts';
import { STATISTICS_LABELS } from '@field-reporting/domain/statistics/labels';
import { formatShortMonth } from '@field-reporting/domain/statistics/months';
import type { MonthFigures } from '@field-reporting/domain/statistics/statistics';
import { formatRate, formatTotal } from '@field-reporting/domain/statistics/tables';
import type { Content } from 'pdfmake';
import type { CanvasElement } from 'pdfmake/interfaces';
import { EXPORT_LABELS } from '../labels';
import { COLORS, CONTENT_WIDTH_PT } from './theme';

export const CHART_GAP_PT = 20;
const BREAKDOWN_WIDTH_PT = (CONTENT_WIDTH_PT - 2 * CHART_GAP_PT) / 3;
const MONTH_WIDTH_PT = (CONTENT_WIDTH_PT - CHART_GAP_PT) / 2 / 12;
/** Only the breakdown by location can have more rows. */
const MAX_BREAKDOWN_ROW_COUNT = 7;
const BAR_INSET_PT = 3;
const PLOT_HEIGHT_PT = 120;
const STRIPE_SPACING_PT = 2.5;

interface Bar {
  month: string;
  valueText: string;
  segments: { fill: SeriesFill; value: number }[];
}

function drawBox(fill: SeriesFill, x: number, y: number, width: number, height: number): CanvasElement[] {
  const box = { type: 'rect', x, y, w: width, h: height, lineWidth: 0.6 } as const;
  if (fill === 'solid') return [{ ...box, color: COLORS.primary, lineColor: COLORS.primary }];
  if (fill === 'outlined') return [{ ...box, color: COLORS.primaryLight, lineColor: COLORS.primary }];
  const stripes = Array.from({ length: Math.floor(height / STRIPE_SPACING_PT) }, (_, index) => ({
    ...box,
    y: y + index * STRIPE_SPACING_PT,
    h: STRIPE_SPACING_PT / 2,
    color: COLORS.danger,
  }));
  return [...stripes, { ...box, lineColor: COLORS.danger }];
}

function sumSegments({ segments }: Pick<Bar, 'segments'>): number {
  return segments.reduce((sum, { value }) => sum + value, 0);
}

/** Fits above a bar in both languages. */
function abbreviateTotal(total: number): string {
  return total < 10_000 ? total.toFixed(0) : `${(total / 1000).toFixed(0)}k`;
}

function drawBar(bar: Bar, pointsPerUnit: number, locale: Locale): Content[] {
  const heightPt = sumSegments(bar) * pointsPerUnit;
  const canvas: CanvasElement[] = [
    { type: 'rect', x: 0, y: heightPt, w: MONTH_WIDTH_PT, h: 0.75, color: COLORS.divider },
  ];
  let topPt = heightPt;
  for (const { fill, value } of bar.segments.filter((segment) => segment.value > 0)) {
    topPt -= value * pointsPerUnit;
    canvas.push(...drawBox(fill, BAR_INSET_PT, topPt, MONTH_WIDTH_PT - 2 * BAR_INSET_PT, value * pointsPerUnit));
  }
  const textStyle = { fontSize: 6.5, alignment: 'center', noWrap: true } as const;
  return [
    { text: bar.valueText, ...textStyle, marginTop: PLOT_HEIGHT_PT - heightPt, marginBottom: 1 },
    { canvas },
    { text: formatShortMonth(bar.month, locale), ...textStyle, color: COLORS.textSecondary, marginTop: 3 },
  ];
}

function buildLegend(series: Series[]): Content {
  const columns = series.flatMap(({ fill, label }) => [
    { width: 11, canvas: drawBox(fill, 0, 1, 7.5, 7.5) },
    { width: 'auto', text: label, style: 'caption', marginRight: 10 },
  ]);
  return { columns, columnGap: 0, marginTop: 6 };
}

function buildBarChart(heading: string, caption: string, bars: Bar[], locale: Locale): Content[] {
  const pointsPerUnit = PLOT_HEIGHT_PT / Math.max(1, ...bars.map(sumSegments));
  return [
    { text: heading, style: 'heading' },
    { text: caption, style: 'caption', marginBottom: 8 },
    {
      columns: bars.map((bar) => ({ width: MONTH_WIDTH_PT, stack: drawBar(bar, pointsPerUnit, locale) })),
      columnGap: 0,
    },
  ];
}

export function buildMonthlyChart(name: MonthlyChartName, months: MonthFigures[], locale: Locale): Content {
  const { heading, caption } = STATISTICS_LABELS[locale];
  const series = describeMonthlyCharts(locale)[name];
  const bars = months.map(({ month, totals }) => {
    const segments = series.map(({ fill, getValue }) => ({ fill, value: getValue(totals) }));
    return { month, segments, valueText: abbreviateTotal(sumSegments({ segments })) };
  });
  return [...buildBarChart(heading[name], caption[name], bars, locale), series.length > 1 ? buildLegend(series) : []];
}

export function buildRollingTrirChart(months: MonthFigures[], locale: Locale): Content {
  const { rollingYear, rate } = STATISTICS_LABELS[locale];
  const bars = months.map(({ month, rollingRates: { trir } }): Bar => ({
    month,
    segments: [{ fill: 'solid', value: trir ?? 0 }],
    valueText: formatRate(trir, locale),
  }));
  return buildBarChart(`TRIR · ${rollingYear}`, rate.trir, bars, locale);
}

export function buildBreakdown({ heading, rows }: Breakdown, locale: Locale): { width: number; stack: Content[] } {
  const pointsPerUnit = BREAKDOWN_WIDTH_PT / Math.max(1, ...rows.map(({ count }) => count));
  const stack: Content[] = [{ text: heading, bold: true }];
  for (const { label, count } of rows.slice(0, MAX_BREAKDOWN_ROW_COUNT)) {
    const bar = { type: 'rect', x: 0, y: 0, h: 4 } as const;
    stack.push(
      {
        columns: [
          { text: label, width: BREAKDOWN_WIDTH_PT - 30 },
          { text: formatTotal(count, locale), width: 30, alignment: 'right', bold: true },
        ],
        columnGap: 0,
        fontSize: 9,
        marginTop: 6,
      },
      {
        canvas: [
          { ...bar, w: BREAKDOWN_WIDTH_PT, color: COLORS.background },
          ...(count > 0 ? [{ ...bar, w: count * pointsPerUnit, color: COLORS.primary }] : []),
        ],
      },
    );
  }
  if (rows.length === 0) stack.push({ text: EXPORT_LABELS[locale].none, style: 'caption', marginTop: 6 });
  const remainingCount = rows.slice(MAX_BREAKDOWN_ROW_COUNT).reduce((sum, { count }) => sum + count, 0);
  if (remainingCount > 0) {
    const text = `${STATISTICS_LABELS[locale].otherLocations}: ${formatTotal(remainingCount, locale)}`;
    stack.push({ text, style: 'caption', marginTop: 6 });
  }
  return { width: BREAKDOWN_WIDTH_PT, stack };
}
