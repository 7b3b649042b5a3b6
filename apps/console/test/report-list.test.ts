import { SEARCH_PAGE_SIZE } from '@field-reporting/domain/reports/report-filter';
import { test } from 'vitest';
import { downloadFile, expect, getButton, openConsole, openDialog, submitDialog } from './support/browser';
import { dropNextEntryResponse, getReportRows, openReportList } from './support/report-pages';
import { readReport, submitAlert, submitEvent, submitReport, submitWorkLog } from './support/reports';
import { createSite } from './support/server';

test('a search is restored on returning from a report', async () => {
  const { technician, qhsse } = await createSite();
  await submitEvent(technician, { description: 'A spanner fell from the nacelle.' });
  await submitEvent(technician, { description: 'Oil leaked from the gearbox.' });
  const page = await openReportList(qhsse);
  await page.getByRole('searchbox').pressSequentially('gearbox');
  await expect(getReportRows(page)).toHaveCount(1);

  await getReportRows(page).click();
  await page.getByRole('main').getByRole('link', { name: 'Reports' }).click();

  await expect(page).toHaveURL(/reports\?text=gearbox$/);
  await expect(getReportRows(page)).toHaveText([/Oil leaked/]);
});

test('a link with an invalid parameter keeps the rest of its filter', async () => {
  const { technician, qhsse } = await createSite();
  await submitEvent(technician);
  await submitWorkLog(technician);

  const page = await openReportList(qhsse, '?status=open&status=in_progress&fromDate=yesterday');

  await expect(getReportRows(page)).toHaveText([/Near miss/]);
  await expect(page.getByRole('alert')).toContainText('not valid');
});

test('the list pages to its oldest report', async () => {
  const { technician, qhsse } = await createSite();
  for (let reportCount = 0; reportCount <= SEARCH_PAGE_SIZE; reportCount++) await submitEvent(technician);
  const page = await openReportList(qhsse);

  await getButton(page, 'Show older reports').click();

  await expect(getReportRows(page)).toHaveCount(SEARCH_PAGE_SIZE + 1);
});

test("an alert is listed in the project's time zone before its report arrives", async () => {
  const { technician, supervisor } = await createSite();
  await submitAlert(technician);

  const page = await openReportList(supervisor);

  const banner = page.getByRole('alert', { name: 'details on the way' });
  await expect(banner.getByRole('link')).toHaveText('Accident · T1 · 10 Mar 2025, 10:30');
});

test('an export holds only the filtered reports', async () => {
  const { technician, qhsse } = await createSite();
  const event = await submitEvent(technician);
  const workLog = await submitWorkLog(technician);
  const page = await openReportList(qhsse);
  await getButton(page, 'Filters').click();
  await page.getByLabel('Report type').selectOption('Work log');

  await getButton(page, 'Export').click();
  const { bytes } = await downloadFile(page.getByRole('menuitem', { name: 'CSV' }));

  const csv = bytes.toString();
  expect(csv).toContain(workLog.reportNumber);
  expect(csv).not.toContain(event.reportNumber);
});

test('an admin who is not a member cannot open the list', async () => {
  const { admin, project } = await createSite();

  const page = await openConsole(`${project.path}/reports`, admin);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Page not found');
});

/** A supervisor has selected two work logs, and is asked to confirm. */
async function startBulkApproval() {
  const { technician, supervisor } = await createSite();
  const workLogs = [await submitWorkLog(technician), await submitWorkLog(technician)];
  const page = await openReportList(supervisor);
  await page.getByLabel('Select the 2 listed work logs').check();
  return { technician, workLogs, page, dialog: await openDialog(page, 'Approve') };
}

test('a supervisor approves several work logs at once', async () => {
  const { page, dialog } = await startBulkApproval();

  await submitDialog(dialog, 'Approve');

  await expect(getReportRows(page)).toHaveText([/Approved/, /Approved/]);
});

test('a bulk approval leaves out a work log that was revised meanwhile', async () => {
  const { technician, workLogs, dialog } = await startBulkApproval();
  await submitReport(technician, { ...workLogs[0], revision: 2 });

  await getButton(dialog, 'Approve').click();

  await expect(dialog).toContainText('The author changed this report after you read it.');
  const reports = await Promise.all(workLogs.map((workLog) => readReport(technician, workLog)));
  expect(reports.map((report) => report.status)).toEqual(['received', 'approved']);
});

test('a bulk approval retried after a lost response records each approval once', async () => {
  const { technician, workLogs, page, dialog } = await startBulkApproval();
  await dropNextEntryResponse(page);
  await getButton(dialog, 'Approve').click();

  await submitDialog(dialog, 'Try again');

  const reports = await Promise.all(workLogs.map((workLog) => readReport(technician, workLog)));
  expect(reports.map((report) => report.followUp.history.length)).toEqual([1, 1]);
});
