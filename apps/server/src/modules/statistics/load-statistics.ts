import { addMonths, getLastDateOfMonth, getMonthOfDate } from '@field-reporting/domain/statistics/months';
import { calculateSafetyRates } from '@field-reporting/domain/statistics/safety-rates';
import {
  type LocationCount,
  type MonthFigures,
  type Period,
  type Statistics,
  TOTAL_NAMES,
  type Totals,
} from '@field-reporting/domain/statistics/statistics';
import { compareNames } from '@field-reporting/domain/text';
import { getCurrentDate } from '../../current-date';
import type { Database } from '../../database/database';
import type { Member } from '../auth/caller';
import { isCountedInRange, loadMonthlyRows, type MonthlyRow, type ProjectRange } from './monthly-totals';

const ROLLING_MONTH_COUNT = 12;

function getFirstRollingMonth(lastMonth: string): string {
  return addMonths(lastMonth, 1 - ROLLING_MONTH_COUNT);
}

function getDateRange(firstMonth: string, lastMonth: string): Pick<Period, 'fromDate' | 'toDate'> {
  return { fromDate: `${firstMonth}-01`, toDate: getLastDateOfMonth(lastMonth) };
}

function sumRows(rows: MonthlyRow[]): Totals {
  const entries = TOTAL_NAMES.map((name) => [name, rows.reduce((sum, row) => sum + (row[name] ?? 0), 0)]);
  return Object.fromEntries(entries) as Totals;
}

function summarizeMonths(rows: MonthlyRow[], firstMonth: string, lastMonth: string): Pick<Period, 'totals' | 'rates'> {
  const totals = sumRows(rows.filter(({ month }) => month >= firstMonth && month <= lastMonth));
  return { totals, rates: calculateSafetyRates({ hoursWorked: totals.hoursWorked, injuryCounts: totals }) };
}

function listMonthFigures(rows: MonthlyRow[], firstMonth: string): MonthFigures[] {
  const months = Array.from({ length: ROLLING_MONTH_COUNT }, (_, index) => addMonths(firstMonth, index));
  return months.map((month) => ({
    month,
    ...summarizeMonths(rows, month, month),
    rollingRates: summarizeMonths(rows, getFirstRollingMonth(month), month).rates,
  }));
}

async function countEventsByLocation(database: Database, range: ProjectRange): Promise<LocationCount[]> {
  const counts = await database
    .selectFrom('reports')
    .leftJoin('locations', 'locations.id', 'reports.locationId')
    .select(({ fn }) => ['locationId', 'locations.name as locationName', fn.countAll<number>().as('eventCount')])
    .where(isCountedInRange('qhsse_event', range))
    .groupBy(['locationId', 'locations.name'])
    .execute();
  return counts.sort(
    (first, second) =>
      second.eventCount - first.eventCount || compareNames(first.locationName ?? '', second.locationName ?? ''),
  );
}

async function readStatistics(
  transaction: Database,
  projectId: string,
  month: string,
  today: string,
): Promise<Statistics> {
  const firstRollingMonth = getFirstRollingMonth(month);
  const rollingRange = { projectId, ...getDateRange(firstRollingMonth, month) };
  const rows = await loadMonthlyRows(transaction, rollingRange, `${getFirstRollingMonth(firstRollingMonth)}-01`, today);

  async function readPeriod(firstMonth: string): Promise<Period> {
    const dateRange = getDateRange(firstMonth, month);
    const eventsByLocation = await countEventsByLocation(transaction, { projectId, ...dateRange });
    return { ...dateRange, ...summarizeMonths(rows, firstMonth, month), eventsByLocation };
  }

  const { openNcrCount, overdueNcrCount, openActionCount, overdueActionCount } = sumRows(rows);
  return {
    month,
    today,
    periods: { month: await readPeriod(month), rollingYear: await readPeriod(firstRollingMonth) },
    months: listMonthFigures(rows, firstRollingMonth),
    backlog: { openNcrCount, overdueNcrCount, openActionCount, overdueActionCount },
  };
}

/** Reads one snapshot, so that the figures agree with each other. `month` defaults to the current one. */
export function loadStatistics(database: Database, member: Member, month: string | undefined): Promise<Statistics> {
  const today = getCurrentDate(member.timezone);
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((transaction) => readStatistics(transaction, member.projectId, month ?? getMonthOfDate(today), today));
}
