import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { applyChange, assignAction, completeAction, putChange, returnReport, voidReport } from '../support/follow-up';
import { describeRefusal } from '../support/refusals';
import {
  buildDailyReport,
  buildEvent,
  buildInspectionReport,
  buildNcr,
  buildWorkLog,
  createInspection,
  createReport,
  createStaffedProject,
  putReport,
  readReport,
  reviseReport,
} from '../support/reports';
import { syncList } from '../support/sync-lists';

const APPROVAL = { type: 'approve', revision: 1 };

async function createReceivedWorkLog() {
  const site = await createStaffedProject();
  return { ...site, workLog: await createReport(site.technician, buildWorkLog(site.technician)) };
}

function buildReplacement(report) {
  return { ...report, id: randomUUID(), replacesReportId: report.id };
}

test('shows the author that a supervisor approved their work log', async () => {
  const { technician, supervisor, workLog } = await createReceivedWorkLog();

  await applyChange(supervisor, workLog, APPROVAL);

  expect((await readReport(technician, workLog)).status).toBe('approved');
});

test('refuses to approve a revision that the reviewer never saw', async () => {
  const { technician, supervisor, workLog } = await createReceivedWorkLog();
  await createReport(technician, reviseReport(workLog, { endTime: '20:00' }));

  expect(describeRefusal(await putChange(supervisor, workLog, APPROVAL))).toBe('409 report_revised');
});

test('withdraws an approval when a later revision arrives', async () => {
  const { technician, supervisor, workLog } = await createReceivedWorkLog();
  await applyChange(supervisor, workLog, APPROVAL);

  await createReport(technician, reviseReport(workLog, { endTime: '20:00' }));

  expect((await readReport(supervisor, workLog)).status).toBe('received');
});

test('accepts the same approval from a second reviewer', async () => {
  const { supervisor, qhsse, workLog } = await createReceivedWorkLog();
  await applyChange(supervisor, workLog, APPROVAL);

  expect((await putChange(qhsse, workLog, APPROVAL)).statusCode).toBe(200);
});

test('refuses to approve a work log that was returned meanwhile', async () => {
  const { supervisor, qhsse, workLog } = await createReceivedWorkLog();
  await returnReport(qhsse, workLog);

  expect(describeRefusal(await putChange(supervisor, workLog, APPROVAL))).toBe('409 status_conflict');
});

test('links a returned report with its replacement', async () => {
  const { technician, supervisor, workLog } = await createReceivedWorkLog();
  await returnReport(supervisor, workLog);

  const replacement = await createReport(technician, buildReplacement(workLog));

  expect(await readReport(technician, workLog)).toMatchObject({
    status: 'replaced',
    replacedByReportId: replacement.id,
  });
  expect(await readReport(technician, replacement)).toMatchObject({ status: 'received', replacesReportId: workLog.id });
});

test('accepts a repeated PUT of a replacement', async () => {
  const { technician, supervisor, workLog } = await createReceivedWorkLog();
  await returnReport(supervisor, workLog);
  const replacement = await createReport(technician, buildReplacement(workLog));

  expect((await putReport(technician, replacement)).statusCode).toBe(200);
});

test('replaces a report that was restored after its return', async () => {
  const { technician, supervisor, qhsse, workLog } = await createReceivedWorkLog();
  await returnReport(supervisor, workLog);
  await applyChange(qhsse, workLog, { type: 'restore' });

  await createReport(technician, buildReplacement(workLog));

  expect(await readReport(technician, workLog)).toMatchObject({ status: 'replaced' });
});

test('stores the replacement of a voided report as voided', async () => {
  const { technician, supervisor, qhsse, workLog } = await createReceivedWorkLog();
  await returnReport(supervisor, workLog);
  await voidReport(qhsse, workLog);

  const replacement = await createReport(technician, buildReplacement(workLog));

  expect(await readReport(technician, replacement)).toMatchObject({ status: 'voided', replacesReportId: workLog.id });
});

test('stores the replacement of an unknown report as a new report', async () => {
  const { technician, workLog } = await createReceivedWorkLog();

  const replacement = await createReport(technician, { ...buildReplacement(workLog), replacesReportId: randomUUID() });

  expect(await readReport(technician, replacement)).toMatchObject({ status: 'received', replacesReportId: null });
});

test('refuses to replace a report by another author', async () => {
  const { supervisor, workLog } = await createReceivedWorkLog();
  await returnReport(supervisor, workLog);

  expect(describeRefusal(await putReport(supervisor, buildReplacement(workLog)))).toBe('409 report_not_replaceable');
});

test('accepts one of two replacements that arrive together', async () => {
  const { technician, supervisor, workLog } = await createReceivedWorkLog();
  await returnReport(supervisor, workLog);

  const responses = await Promise.all([
    putReport(technician, buildReplacement(workLog)),
    putReport(technician, buildReplacement(workLog)),
  ]);

  expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 409]);
});

test('keeps a replaced work log covered, so that its hours are not reported twice', async () => {
  const { project, technician, supervisor, workLog } = await createReceivedWorkLog();
  const dailyReport = await createReport(supervisor, buildDailyReport(project, { workLogIds: [workLog.id] }));
  await returnReport(supervisor, workLog);

  const replacement = await createReport(technician, buildReplacement(workLog));

  expect((await readReport(supervisor, replacement)).dailyReportIds).toEqual([dailyReport.id]);
});

test('transfers the follow-up of an event to its replacement', async () => {
  const { project, technician, supervisor, qhsse } = await createStaffedProject();
  const event = await createReport(technician, buildEvent(project));
  const injuries = [{ personName: '', injuryClass: 'first_aid' }];
  await applyChange(qhsse, event, { type: 'classify_injuries', injuries });
  const actionId = await assignAction(qhsse, event, supervisor);
  await returnReport(qhsse, event);

  const replacement = await createReport(technician, buildReplacement(event));

  expect((await readReport(qhsse, replacement)).followUp).toMatchObject({ injuries, actions: [{ id: actionId }] });
});

test('applies a queued completion to the replacement of its report', async () => {
  const { project, technician, supervisor, qhsse } = await createStaffedProject();
  const event = await createReport(technician, buildEvent(project));
  const actionId = await assignAction(qhsse, event, supervisor);
  await returnReport(qhsse, event);
  const replacement = await createReport(technician, buildReplacement(event));

  await completeAction(supervisor, event, actionId);

  expect((await readReport(qhsse, replacement)).followUp.actions).toMatchObject([{ status: 'completed' }]);
});

test('replaces a daily report for the same date', async () => {
  const { project, supervisor, qhsse } = await createStaffedProject();
  const dailyReport = await createReport(supervisor, buildDailyReport(project));
  await returnReport(qhsse, dailyReport);

  expect((await putReport(supervisor, buildReplacement(dailyReport))).statusCode).toBe(200);
});

test('accepts another daily report for the date of a voided one', async () => {
  const { project, supervisor, qhsse } = await createStaffedProject();
  await voidReport(qhsse, await createReport(supervisor, buildDailyReport(project)));

  expect((await putReport(supervisor, buildDailyReport(project))).statusCode).toBe(200);
});

test('refuses to restore a daily report whose date was reported again', async () => {
  const { project, supervisor, qhsse } = await createStaffedProject();
  const dailyReport = await createReport(supervisor, buildDailyReport(project));
  await voidReport(qhsse, dailyReport);
  await createReport(supervisor, buildDailyReport(project));

  expect(describeRefusal(await putChange(qhsse, dailyReport, { type: 'restore' }))).toBe('409 date_taken');
});

test('removes a voided event from the summaries', async () => {
  const { project, technician, supervisor, qhsse } = await createStaffedProject();
  const event = await createReport(technician, buildEvent(project));
  const { cursor } = await syncList(supervisor, 'event-summaries');

  await voidReport(qhsse, event);

  expect((await syncList(supervisor, 'event-summaries', { since: cursor })).removedIds).toEqual([event.id]);
});

test('reopens an inspection whose only report is voided', async () => {
  const { project, supervisor, qhsse } = await createStaffedProject();
  const report = await createReport(supervisor, buildInspectionReport(await createInspection(project)));
  const { cursor } = await syncList(supervisor, 'inspections');

  await voidReport(qhsse, report);

  expect((await syncList(supervisor, 'inspections', { since: cursor })).items).toMatchObject([{ state: 'open' }]);
});

test('counts a restored NCR on its point again', async () => {
  const { project, supervisor, qhsse } = await createStaffedProject();
  const ncr = await createReport(supervisor, buildNcr((await createInspection(project)).points[0]));
  await voidReport(qhsse, ncr);
  const { cursor } = await syncList(supervisor, 'inspections');

  await applyChange(qhsse, ncr, { type: 'restore' });

  expect((await syncList(supervisor, 'inspections', { since: cursor })).items[0].points[0].ncrCount).toBe(1);
});

test('keeps a report voided when a later revision arrives', async () => {
  const { technician, qhsse, workLog } = await createReceivedWorkLog();
  await voidReport(qhsse, workLog);

  await createReport(technician, reviseReport(workLog));

  expect((await readReport(technician, workLog)).status).toBe('voided');
});
