import { beforeEach, expect, test } from 'vitest';
import { freezeClock } from '../support/clock';
import { describeRefusal } from '../support/refusals';
import {
  buildDailyReport,
  buildEvent,
  buildWorkLog,
  createReport,
  createStaffedProject,
  putReport,
  readReport,
  reviseReport,
} from '../support/reports';
import { syncList } from '../support/sync-lists';

beforeEach(() => freezeClock('2026-03-10T12:00:00Z'));

test('refuses a second daily report by one author for one date', async () => {
  const { project, supervisor } = await createStaffedProject();
  await createReport(supervisor, buildDailyReport(project));

  expect(describeRefusal(await putReport(supervisor, buildDailyReport(project)))).toBe('409 daily_report_exists');
});

test('accepts one of two daily reports that arrive together', async () => {
  const { project, supervisor } = await createStaffedProject();

  const responses = await Promise.all([
    putReport(supervisor, buildDailyReport(project)),
    putReport(supervisor, buildDailyReport(project)),
  ]);

  expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 409]);
});

test('refuses a revision that moves a daily report to a reported date', async () => {
  const { project, supervisor } = await createStaffedProject();
  await createReport(supervisor, buildDailyReport(project, { date: '2025-03-01' }));
  const report = await createReport(supervisor, buildDailyReport(project, { date: '2025-03-02' }));

  const response = await putReport(supervisor, reviseReport(report, { date: '2025-03-01' }));

  expect(describeRefusal(response)).toBe('409 daily_report_exists');
});

test('accepts a daily report by another author for the same date', async () => {
  const { project, supervisor, qhsse } = await createStaffedProject();
  await createReport(supervisor, buildDailyReport(project));

  expect((await putReport(qhsse, buildDailyReport(project))).statusCode).toBe(200);
});

test('syncs a work log again when a daily report covers it', async () => {
  const { project, technician, supervisor } = await createStaffedProject();
  const workLog = await createReport(technician, buildWorkLog(technician));
  const { cursor } = await syncList(technician, 'reports');

  const dailyReport = await createReport(supervisor, buildDailyReport(project, { workLogIds: [workLog.id] }));

  const { items } = await syncList(technician, 'reports', { since: cursor });
  expect(items).toMatchObject([{ id: workLog.id, dailyReportIds: [dailyReport.id] }]);
});

test('syncs a work log again when a revision stops covering it', async () => {
  const { project, technician, supervisor } = await createStaffedProject();
  const workLog = await createReport(technician, buildWorkLog(technician));
  const dailyReport = await createReport(supervisor, buildDailyReport(project, { workLogIds: [workLog.id] }));
  const { cursor } = await syncList(technician, 'reports');

  await createReport(supervisor, reviseReport(dailyReport, { workLogIds: [] }));

  const { items } = await syncList(technician, 'reports', { since: cursor });
  expect(items).toMatchObject([{ id: workLog.id, dailyReportIds: [] }]);
});

test('covers a work log that arrives after its daily report', async () => {
  const { project, supervisor } = await createStaffedProject();
  const workLog = buildWorkLog(supervisor);
  const dailyReport = await createReport(supervisor, buildDailyReport(project, { workLogIds: [workLog.id] }));

  await createReport(supervisor, workLog);

  expect((await readReport(supervisor, workLog)).dailyReportIds).toEqual([dailyReport.id]);
});

test('does not cover a work log that later arrives in another project', async () => {
  const { project, supervisor } = await createStaffedProject();
  const { technician: otherProjectMember } = await createStaffedProject();
  const workLog = buildWorkLog(otherProjectMember);
  await createReport(supervisor, buildDailyReport(project, { workLogIds: [workLog.id] }));

  await createReport(otherProjectMember, workLog);

  expect((await readReport(otherProjectMember, workLog)).dailyReportIds).toEqual([]);
});

test('refuses a work log of another project', async () => {
  const { project, supervisor } = await createStaffedProject();
  const { technician: otherProjectMember } = await createStaffedProject();
  const workLog = await createReport(otherProjectMember, buildWorkLog(otherProjectMember));

  const response = await putReport(supervisor, buildDailyReport(project, { workLogIds: [workLog.id] }));

  expect(describeRefusal(response)).toBe('422 unknown_reference');
});

test('refuses an event in workLogIds', async () => {
  const { project, supervisor } = await createStaffedProject();
  const event = await createReport(supervisor, buildEvent(project));

  const response = await putReport(supervisor, buildDailyReport(project, { workLogIds: [event.id] }));

  expect(describeRefusal(response)).toBe('422 unknown_reference');
});
