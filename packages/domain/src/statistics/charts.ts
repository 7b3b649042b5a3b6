import { INJURY_CLASSES } from '../follow-up/injuries';
import type { Locale } from '../locale';
import { EVENT_TYPES } from '../reports/qhsse-event';
import type { ReportFilter } from '../reports/report-filter';
import { STATISTICS_LABELS } from './labels';
import type { Period, Totals } from './statistics';

export type MonthlyChartName = 'hours' | 'events' | 'inspections' | 'ncrs' | 'actions';

/** The fills differ in pattern as well as in colour. */
export type SeriesFill = 'solid' | 'outlined' | 'hatched';

export interface Series {
  label: string;
  fill: SeriesFill;
  getValue: (totals: Totals) => number;
}

export interface Breakdown {
  heading: string;
  /** `filter` lists the reports behind a row, where a filter can. */
  rows: { label: string; count: number; filter?: ReportFilter }[];
}

/** Returns the series of each stacked bar chart, from the bottom up. */
export function describeMonthlyCharts(locale: Locale): Record<MonthlyChartName, Series[]> {
  const { series, total } = STATISTICS_LABELS[locale];
  return {
    hours: [{ label: total.hoursWorked, fill: 'solid', getValue: (totals) => totals.hoursWorked }],
    events: [
      { label: series.otherEvents, fill: 'solid', getValue: (totals) => totals.eventCount - totals.highPotentialCount },
      { label: total.highPotentialCount, fill: 'hatched', getValue: (totals) => totals.highPotentialCount },
    ],
    inspections: [
      { label: series.completed, fill: 'solid', getValue: (totals) => totals.completedInspectionCount },
      {
        label: series.open,
        fill: 'outlined',
        getValue: (totals) => totals.plannedInspectionCount - totals.completedInspectionCount,
      },
    ],
    ncrs: [
      { label: series.closed, fill: 'solid', getValue: (totals) => totals.ncrCount - totals.openNcrCount },
      { label: series.open, fill: 'outlined', getValue: (totals) => totals.openNcrCount - totals.overdueNcrCount },
      { label: series.overdue, fill: 'hatched', getValue: (totals) => totals.overdueNcrCount },
    ],
    actions: [
      { label: series.verified, fill: 'solid', getValue: (totals) => totals.actionCount - totals.openActionCount },
      {
        label: series.open,
        fill: 'outlined',
        getValue: (totals) => totals.openActionCount - totals.overdueActionCount,
      },
      { label: series.overdue, fill: 'hatched', getValue: (totals) => totals.overdueActionCount },
    ],
  };
}

function describeLocations({ eventsByLocation }: Period, locale: Locale): Breakdown {
  const { heading, gpsOnly } = STATISTICS_LABELS[locale];
  const rows: Breakdown['rows'] = eventsByLocation.map(({ locationId, locationName, eventCount }) => ({
    label: locationName ?? gpsOnly,
    count: eventCount,
    filter: locationId ? { type: 'qhsse_event', locationId } : undefined,
  }));
  return { heading: heading.eventsByLocation, rows };
}

/** Returns a period's events by type and by location, and its injured persons by class. */
export function describeBreakdowns(period: Period, locale: Locale): Breakdown[] {
  const { heading, total } = STATISTICS_LABELS[locale];
  const { totals } = period;
  return [
    {
      heading: heading.eventsByType,
      rows: EVENT_TYPES.map((eventType) => ({
        label: total[eventType],
        count: totals[eventType],
        filter: { type: 'qhsse_event', eventType },
      })),
    },
    describeLocations(period, locale),
    {
      heading: heading.injuries,
      rows: INJURY_CLASSES.map((injuryClass) => ({ label: total[injuryClass], count: totals[injuryClass] })),
    },
  ];
}
