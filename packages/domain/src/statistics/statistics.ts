import * as v from 'valibot';
import { INJURY_CLASSES } from '../follow-up/injuries';
import { EVENT_TYPES } from '../reports/qhsse-event';
import { MonthSchema } from './months';

/** Each open count includes its overdue count. */
export const BACKLOG_NAMES = ['openNcrCount', 'overdueNcrCount', 'openActionCount', 'overdueActionCount'] as const;

/** What could make the rates wrong. */
export const WARNING_NAMES = ['unclassifiedInjuryCount', 'uncoveredWorkLogCount', 'doubleCoveredWorkLogCount'] as const;
export type WarningName = (typeof WARNING_NAMES)[number];

/** Every figure that adds up over months. An event type counts events, and an injury class counts persons. */
export const TOTAL_NAMES = [
  'hoursWorked',
  'eventCount',
  ...EVENT_TYPES,
  'highPotentialCount',
  ...INJURY_CLASSES,
  'ncrCount',
  'actionCount',
  ...BACKLOG_NAMES,
  'plannedInspectionCount',
  'completedInspectionCount',
  ...WARNING_NAMES,
] as const;
export type TotalName = (typeof TOTAL_NAMES)[number];

const TotalsSchema = v.object(v.entriesFromList(TOTAL_NAMES, v.number()));
export type Totals = v.InferOutput<typeof TotalsSchema>;

const RatesSchema = v.object({ trir: v.nullable(v.number()), ltif: v.nullable(v.number()) });

/** The location is null for the events that have only a GPS position. */
const LocationCountSchema = v.object({
  locationId: v.nullable(v.string()),
  locationName: v.nullable(v.string()),
  eventCount: v.number(),
});
export type LocationCount = v.InferOutput<typeof LocationCountSchema>;

const PeriodSchema = v.object({
  fromDate: v.string(),
  toDate: v.string(),
  totals: TotalsSchema,
  rates: RatesSchema,
  /** Most events first. */
  eventsByLocation: v.array(LocationCountSchema),
});
export type Period = v.InferOutput<typeof PeriodSchema>;

const MonthFiguresSchema = v.object({
  month: v.string(),
  totals: TotalsSchema,
  rates: RatesSchema,
  /** Over the 12 months that end with this one. */
  rollingRates: RatesSchema,
});
export type MonthFigures = v.InferOutput<typeof MonthFiguresSchema>;

/** `month` defaults to the current one in the project's time zone. */
export const StatisticsQuerySchema = v.object({ month: v.optional(MonthSchema) });

export const StatisticsSchema = v.object({
  month: v.string(),
  /** The date on which "open" and "overdue" were judged. */
  today: v.string(),
  periods: v.object({ month: PeriodSchema, rollingYear: PeriodSchema }),
  /** The months of `rollingYear`, oldest first. */
  months: v.array(MonthFiguresSchema),
  /** Over the project's whole life. */
  backlog: v.pick(TotalsSchema, BACKLOG_NAMES),
});
export type Statistics = v.InferOutput<typeof StatisticsSchema>;
