import { INJURY_CLASSES } from '../follow-up/injuries';
import type { Locale } from '../locale';
import { EVENT_TYPES } from '../reports/qhsse-event';
import { STATISTICS_LABELS } from './labels';
import { type MonthFigures, type TotalName, WARNING_NAMES } from './statistics';

interface FigureRow {
  label: string;
  values: string[];
}

export interface FigureGroup {
  heading: string;
  rows: FigureRow[];
}

export function formatRate(rate: number | null, locale: Locale): string {
  if (rate === null) return STATISTICS_LABELS[locale].notApplicable;
  return rate.toLocaleString(locale, { minimumFractionDigits: 2, maximumFractionDigits: 2 });
}

/** Hours lose their fraction from 1,000 upward, where it no longer matters. */
export function formatTotal(total: number, locale: Locale): string {
  return total.toLocaleString(locale, { maximumFractionDigits: total < 1000 ? 2 : 0 });
}

/** Returns every figure in the reader's words, with one value for each of `columns`. */
export function describeFigures(columns: Omit<MonthFigures, 'month'>[], locale: Locale): FigureGroup[] {
  const { heading, total, rollingYear } = STATISTICS_LABELS[locale];
  const describeTotals = (names: readonly TotalName[]): FigureRow[] =>
    names.map((name) => ({
      label: total[name],
      values: columns.map(({ totals }) => formatTotal(totals[name], locale)),
    }));
  const rateRows = [
    { label: 'TRIR', values: columns.map(({ rates }) => formatRate(rates.trir, locale)) },
    { label: 'LTIF', values: columns.map(({ rates }) => formatRate(rates.ltif, locale)) },
    {
      label: `TRIR · ${rollingYear}`,
      values: columns.map(({ rollingRates }) => formatRate(rollingRates.trir, locale)),
    },
    {
      label: `LTIF · ${rollingYear}`,
      values: columns.map(({ rollingRates }) => formatRate(rollingRates.ltif, locale)),
    },
  ];
  return [
    { heading: heading.rates, rows: [...describeTotals(['hoursWorked']), ...rateRows] },
    { heading: heading.injuries, rows: describeTotals(INJURY_CLASSES) },
    { heading: heading.events, rows: describeTotals([...EVENT_TYPES, 'eventCount', 'highPotentialCount']) },
    { heading: heading.ncrs, rows: describeTotals(['ncrCount', 'openNcrCount', 'overdueNcrCount']) },
    { heading: heading.actions, rows: describeTotals(['actionCount', 'openActionCount', 'overdueActionCount']) },
    { heading: heading.inspections, rows: describeTotals(['plannedInspectionCount', 'completedInspectionCount']) },
    { heading: heading.warnings, rows: describeTotals(WARNING_NAMES) },
  ];
}
