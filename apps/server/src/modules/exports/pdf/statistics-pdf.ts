import type { Locale } from '@field-reporting/domain/locale';
import { describeBreakdowns } from '@field-reporting/domain/statistics/charts';
import { STATISTICS_LABELS } from '@field-reporting/domain/statistics/labels';
import { formatMonth, formatShortMonth, getYearOfMonth } from '@field-reporting/domain/statistics/months';
import {
  BACKLOG_NAMES,
  type MonthFigures,
  type Period,
  type Statistics,
  WARNING_NAMES,
} from '@field-reporting/domain/statistics/statistics';
import { describeFigures, formatRate, formatTotal } from '@field-reporting/domain/statistics/tables';
import { formatDate } from '@field-reporting/domain/time';
import type { Content, TableCell } from 'pdfmake';
import type { Database } from '../../../database/database';
import type { Member } from '../../auth/caller';
import { EXPORT_LABELS } from '../labels';
import { buildFieldPanel, buildNotice } from './blocks';
import { buildBreakdown, buildMonthlyChart, buildRollingTrirChart, CHART_GAP_PT } from './charts';
import { renderDocument } from './render-document';

const MONTH_COLUMN_WIDTH_PT = 32;

function buildWarnings({ totals }: Period, locale: Locale): Content {
  const { total, warningEffect, warningsTitle, noWarnings } = STATISTICS_LABELS[locale];
  const lines = WARNING_NAMES.filter((name) => totals[name] > 0).map(
    (name) => `${total[name]}: ${formatTotal(totals[name], locale)}. ${warningEffect[name]}`,
  );
  if (lines.length === 0) return { text: noWarnings, style: 'caption', marginTop: 6 };
  return { stack: [buildNotice(warningsTitle, lines)], fontSize: 9 };
}

function buildPeriodSummary(period: Period, locale: Locale): Content {
  const { heading } = STATISTICS_LABELS[locale];
  const { totals, rates } = period;
  const inspectionCounts = [totals.completedInspectionCount, totals.plannedInspectionCount];
  const fields = [
    { label: 'TRIR', value: formatRate(rates.trir, locale) },
    { label: 'LTIF', value: formatRate(rates.ltif, locale) },
    { label: heading.hours, value: formatTotal(totals.hoursWorked, locale) },
    { label: heading.events, value: formatTotal(totals.eventCount, locale) },
    { label: heading.inspections, value: inspectionCounts.map((count) => formatTotal(count, locale)).join(' / ') },
  ];
  return [buildFieldPanel(fields, 16), buildWarnings(period, locale)];
}

function buildSummaryPage({ month, today, periods, backlog }: Statistics, locale: Locale): Content {
  const labels = STATISTICS_LABELS[locale];
  const formatRange = ({ fromDate, toDate }: Period): string =>
    `${formatDate(fromDate, locale)} – ${formatDate(toDate, locale)}`;
  const backlogFields = BACKLOG_NAMES.map((name) => ({
    label: labels.total[name],
    value: formatTotal(backlog[name], locale),
  }));
  const definitions = `TRIR: ${labels.rate.trir}. LTIF: ${labels.rate.ltif}. ${labels.rateBasis}`;
  return [
    { text: `${labels.title} · ${formatMonth(month, locale)}`, style: 'title' },
    { text: formatRange(periods.month), style: 'subtitle' },
    buildPeriodSummary(periods.month, locale),
    {
      columns: describeBreakdowns(periods.month, locale).map((breakdown) => buildBreakdown(breakdown, locale)),
      columnGap: CHART_GAP_PT,
      marginTop: 16,
    },
    { text: `${labels.rollingYear} · ${formatRange(periods.rollingYear)}`, style: 'heading', marginTop: 18 },
    buildPeriodSummary(periods.rollingYear, locale),
    { text: `${EXPORT_LABELS[locale].backlog} ${formatDate(today, locale)}`, style: 'heading', marginTop: 18 },
    buildFieldPanel(backlogFields, 16),
    { text: `${definitions} ${EXPORT_LABELS[locale].statisticsNote}`, style: 'caption', marginTop: 12 },
  ];
}

function buildChartPage(months: MonthFigures[], locale: Locale): Content {
  const chartRows = [
    [buildRollingTrirChart(months, locale), buildMonthlyChart('hours', months, locale)],
    [buildMonthlyChart('events', months, locale), buildMonthlyChart('inspections', months, locale)],
    [buildMonthlyChart('ncrs', months, locale), buildMonthlyChart('actions', months, locale)],
  ];
  return {
    stack: chartRows.map((columns) => ({ columns, columnGap: CHART_GAP_PT, marginBottom: 36 })),
    pageBreak: 'before',
  };
}

function buildTablePage(months: MonthFigures[], locale: Locale): Content {
  const monthCells = months.map(({ month }) => ({
    text: `${formatShortMonth(month, locale)}\n${getYearOfMonth(month)}`,
    bold: true,
  }));
  const figureRows = describeFigures(months, locale).flatMap(({ heading, rows }): TableCell[][] => [
    [{ text: heading, bold: true, alignment: 'left', marginTop: 6 }, ...months.map(() => '')],
    ...rows.map(({ label, values }): TableCell[] => [{ text: label, style: 'label', alignment: 'left' }, ...values]),
  ]);
  return [
    { text: STATISTICS_LABELS[locale].heading.months, style: 'heading', pageBreak: 'before' },
    {
      layout: 'figures',
      fontSize: 7,
      alignment: 'right',
      table: {
        widths: ['*', ...months.map(() => MONTH_COLUMN_WIDTH_PT)],
        headerRows: 1,
        body: [['', ...monthCells], ...figureRows],
      },
    },
  ];
}

export function buildStatisticsPdf(
  database: Database,
  member: Member,
  statistics: Statistics,
  locale: Locale,
): Promise<Buffer> {
  const { month, months } = statistics;
  return renderDocument(database, member, locale, {
    title: `${STATISTICS_LABELS[locale].title} · ${formatMonth(month, locale)}`,
    content: [buildSummaryPage(statistics, locale), buildChartPage(months, locale), buildTablePage(months, locale)],
  });
}
