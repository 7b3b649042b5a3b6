import { test } from 'vitest';
import { buildDailyHse } from '../../../packages/domain/test/reports/builders';
import { downloadFile, expect, getButton, openConsole } from './support/browser';
import { getReportRows } from './support/report-pages';
import { submitReport, submitWorkLog } from './support/reports';
import { createSite } from './support/server';

function openStatistics(member) {
  return openConsole(`${member.project.path}/statistics?month=2025-03`, member);
}

test('a project without hours shows "n/a" as its rate', async () => {
  const page = await openStatistics((await createSite()).qhsse);

  await expect(page.getByRole('group', { name: 'TRIR' })).toContainText('n/a');
});

test('a warning links to the reports that it counts', async () => {
  const { technician, qhsse } = await createSite();
  const [coveredLog, uncoveredLog] = [await submitWorkLog(technician), await submitWorkLog(technician)];
  const content = buildDailyHse({ date: coveredLog.content.date, workLogIds: [coveredLog.id] });
  await submitReport(qhsse, { type: 'daily_hse', content });
  const page = await openStatistics(qhsse);

  await page.getByRole('link', { name: /^Work logs in no daily report/ }).click();

  await expect(getReportRows(page)).toHaveText([new RegExp(uncoveredLog.reportNumber)]);
});

test('the PDF is of the selected month', async () => {
  const page = await openStatistics((await createSite()).qhsse);
  await getButton(page, 'Previous month').click();
  await expect(page.getByRole('combobox', { name: 'Month' })).toHaveValue('2025-02');

  const { name } = await downloadFile(getButton(page, 'Monthly report (PDF)'));

  expect(name).toBe('Test project Statistics 2025-02.pdf');
});
