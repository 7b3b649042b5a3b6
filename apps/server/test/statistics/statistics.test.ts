import { addDays } from '@field-reporting/domain/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { sendRequest } from '../support/accounts';
import { freezeClock } from '../support/clock';
import { applyChange, assignAction, completeAction, returnReport, voidReport } from '../support/follow-up';
import {
  buildDailyReport,
  buildEvent,
  buildInspectionReport,
  buildNcr,
  buildWorkLog,
  createInspection,
  createReport,
  createStaffedProject,
  getToday,
} from '../support/reports';

beforeEach(() => freezeClock('2026-03-10T12:00:00Z'));

async function readStatistics(member, month) {
  const query = month ? `?month=${month}` : '';
  return (await sendRequest(member, 'GET', `/projects/${member.project.id}/statistics${query}`)).json();
}

async function readMonthTotals(member, month) {
  return (await readStatistics(member, month)).periods.month.totals;
}

async function createAccident(qhsse, injuryClasses, content = {}) {
  const event = await createReport(qhsse, buildEvent(qhsse.project, { type: 'accident', injury: true, ...content }));
  const injuries = injuryClasses.map((injuryClass) => ({ injuryClass }));
  await applyChange(qhsse, event, { type: 'classify_injuries', injuries });
  return event;
}

async function createNcr(qhsse, values = {}) {
  const inspection = await createInspection(qhsse.project);
  return createReport(qhsse, { ...buildNcr(inspection.points[0]), ...values });
}

describe('rates', () => {
  test('count each injured person', async () => {
    const { project, qhsse } = await createStaffedProject();
    await createReport(qhsse, buildDailyReport(project, { hoursWorked: 200_000 }));
    await createAccident(qhsse, ['lost_work_day', 'medical_treatment', 'first_aid']);

    expect((await readStatistics(qhsse)).periods.month.rates).toEqual({ trir: 10, ltif: 5 });
  });

  test('are missing when only work logs give hours', async () => {
    const { qhsse } = await createStaffedProject();
    await createReport(qhsse, buildWorkLog(qhsse));
    await createAccident(qhsse, ['lost_work_day']);

    expect((await readStatistics(qhsse)).periods.month.rates).toEqual({ trir: null, ltif: null });
  });

  test("the first charted month's rolling rate includes the 11 months before it", async () => {
    const { project, qhsse } = await createStaffedProject();
    await createReport(qhsse, buildDailyReport(project, { date: '2024-02-01', hoursWorked: 100_000 }));
    await createAccident(qhsse, ['fatality'], { occurredAt: '2024-02-01T12:00:00Z' });

    const { months } = await readStatistics(qhsse, '2025-12');

    expect(months.slice(0, 2)).toMatchObject([
      { month: '2025-01', rollingRates: { trir: 10 } },
      { month: '2025-02', rollingRates: { trir: null } },
    ]);
  });
});

describe('periods', () => {
  test("an event belongs to the month of the project's time zone", async () => {
    const { project, qhsse } = await createStaffedProject({ timezone: 'Europe/Madrid' });
    await createReport(qhsse, buildEvent(project, { occurredAt: '2025-03-31T22:30:00Z' }));

    const { months } = await readStatistics(qhsse, '2025-04');

    expect(months.slice(-2).map(({ totals }) => totals.eventCount)).toEqual([0, 1]);
  });

  test('the rolling year is exactly 12 calendar months', async () => {
    const { project, qhsse } = await createStaffedProject();
    const hoursByDate = { '2024-04-30': 1, '2024-05-01': 10, '2025-04-30': 100, '2025-05-01': 1000 };
    for (const [date, hoursWorked] of Object.entries(hoursByDate)) {
      await createReport(qhsse, buildDailyReport(project, { date, hoursWorked }));
    }

    expect((await readStatistics(qhsse, '2025-04')).periods.rollingYear.totals.hoursWorked).toBe(110);
  });

  test('refuses a month that does not exist', async () => {
    const { qhsse } = await createStaffedProject();

    expect((await readStatistics(qhsse, '2025-13')).error.code).toBe('validation_failed');
  });
});

describe('events', () => {
  test('count under their corrected type', async () => {
    const { project, qhsse } = await createStaffedProject();
    const event = await createReport(qhsse, buildEvent(project, { type: 'observation' }));
    await applyChange(qhsse, event, { type: 'correct_event_type', eventType: 'near_miss' });

    expect(await readMonthTotals(qhsse)).toMatchObject({ observation: 0, near_miss: 1 });
  });

  test('by location include those with only a GPS position', async () => {
    const { project, qhsse } = await createStaffedProject();
    await createReport(qhsse, buildEvent(project));
    await createReport(qhsse, buildEvent(project));
    await createReport(qhsse, buildEvent(project, { locationId: null, gps: { lat: 53, lon: 1 } }));

    expect((await readStatistics(qhsse)).periods.month.eventsByLocation).toMatchObject([
      { locationName: 'T1', eventCount: 2 },
      { locationName: null, eventCount: 1 },
    ]);
  });
});

describe('reports that do not count', () => {
  test('voided reports of every type', async () => {
    const { project, qhsse } = await createStaffedProject();
    const inspection = await createInspection(project);
    const statisticsBefore = await readStatistics(qhsse);
    const accident = await createAccident(qhsse, ['fatality']);
    await assignAction(qhsse, accident, qhsse);
    const otherReports = [
      buildEvent(project, { injury: true }),
      buildDailyReport(project),
      buildWorkLog(qhsse),
      buildNcr(inspection.points[0]),
      buildInspectionReport(inspection),
    ];

    await voidReport(qhsse, accident);
    for (const report of otherReports) await voidReport(qhsse, await createReport(qhsse, report));

    expect(await readStatistics(qhsse)).toEqual(statisticsBefore);
  });

  test('a replaced accident, whose replacement counts instead', async () => {
    const { project, qhsse } = await createStaffedProject();
    const accident = await createAccident(qhsse, ['lost_work_day']);
    await returnReport(qhsse, accident);

    await createReport(qhsse, { ...buildEvent(project, accident.content), replacesReportId: accident.id });

    expect(await readMonthTotals(qhsse)).toMatchObject({ accident: 1, lost_work_day: 1 });
  });

  test("another project's reports", async () => {
    const { qhsse } = await createStaffedProject();
    const other = await createStaffedProject();
    const statisticsBefore = await readStatistics(qhsse);

    await assignAction(other.qhsse, await createAccident(other.qhsse, ['fatality']), other.qhsse);
    await createReport(other.qhsse, buildDailyReport(other.project));
    await createNcr(other.qhsse);

    expect(await readStatistics(qhsse)).toEqual(statisticsBefore);
  });
});

describe('warnings', () => {
  test('count the injuries that have no class yet', async () => {
    const { project, qhsse } = await createStaffedProject();
    await createAccident(qhsse, ['first_aid']);
    await createReport(qhsse, buildEvent(project, { injury: true }));

    expect((await readMonthTotals(qhsse)).unclassifiedInjuryCount).toBe(1);
  });

  test('count a work log whose only daily report was voided as uncovered', async () => {
    const { project, qhsse } = await createStaffedProject();
    const workLog = await createReport(qhsse, buildWorkLog(qhsse));
    await voidReport(qhsse, await createReport(qhsse, buildDailyReport(project, { workLogIds: [workLog.id] })));

    expect((await readMonthTotals(qhsse)).uncoveredWorkLogCount).toBe(1);
  });

  test('count a work log that two daily reports cover', async () => {
    const { project, supervisor, qhsse } = await createStaffedProject();
    const workLog = await createReport(qhsse, buildWorkLog(qhsse));
    await createReport(supervisor, buildDailyReport(project, { workLogIds: [workLog.id] }));
    await createReport(qhsse, buildDailyReport(project, { workLogIds: [workLog.id] }));

    expect(await readMonthTotals(qhsse)).toMatchObject({ uncoveredWorkLogCount: 0, doubleCoveredWorkLogCount: 1 });
  });

  test("treat a work log as covered by its predecessor's daily report", async () => {
    const { project, qhsse } = await createStaffedProject();
    const workLog = await createReport(qhsse, buildWorkLog(qhsse));
    await createReport(qhsse, buildDailyReport(project, { workLogIds: [workLog.id] }));
    await returnReport(qhsse, workLog);

    await createReport(qhsse, { ...buildWorkLog(qhsse), replacesReportId: workLog.id });

    expect(await readMonthTotals(qhsse)).toMatchObject({ uncoveredWorkLogCount: 0, doubleCoveredWorkLogCount: 0 });
  });
});

describe('backlog', () => {
  test('includes an open NCR from before the rolling year', async () => {
    const { qhsse } = await createStaffedProject();
    await createNcr(qhsse, { submittedAt: '2020-01-01T12:00:00Z' });
    await applyChange(qhsse, await createNcr(qhsse), { type: 'close', revision: 1 });

    expect((await readStatistics(qhsse)).backlog.openNcrCount).toBe(1);
  });

  test('counts an NCR with two overdue actions once', async () => {
    const { project, qhsse } = await createStaffedProject();
    const ncr = await createNcr(qhsse);
    for (const dayOffset of [-2, -1, 0]) {
      await assignAction(qhsse, ncr, qhsse, { dueDate: addDays(getToday(project), dayOffset) });
    }

    expect((await readStatistics(qhsse)).backlog).toMatchObject({ overdueNcrCount: 1, overdueActionCount: 2 });
  });

  test('an action that awaits verification is open, but not overdue', async () => {
    const { project, qhsse } = await createStaffedProject();
    const ncr = await createNcr(qhsse);
    await completeAction(
      qhsse,
      ncr,
      await assignAction(qhsse, ncr, qhsse, { dueDate: addDays(getToday(project), -1) }),
    );

    expect((await readStatistics(qhsse)).backlog).toMatchObject({ openActionCount: 1, overdueActionCount: 0 });
  });
});

test('an inspection is completed only when every point has a result', async () => {
  const { project, qhsse } = await createStaffedProject();
  await createReport(qhsse, buildInspectionReport(await createInspection(project)));
  const unfinished = await createInspection(project);
  await createReport(qhsse, buildInspectionReport({ ...unfinished, points: unfinished.points.slice(1) }));

  expect(await readMonthTotals(qhsse)).toMatchObject({ plannedInspectionCount: 2, completedInspectionCount: 1 });
});
