import { randomUUID } from 'node:crypto';
import { test } from 'vitest';
import { expectNoViolations } from './support/axe';
import { getButton, openConsole, openDialog } from './support/browser';
import { getSection, openReport, openReportList } from './support/report-pages';
import { applyChange, assignAction, submitAlert, submitEvent, submitWorkLog, uploadPhoto } from './support/reports';
import { createSite } from './support/server';

test('the report list has no axe violations', async () => {
  const { technician, qhsse } = await createSite();
  await submitAlert(technician);
  await submitEvent(technician, { type: 'accident', injury: true });
  const workLog = await submitWorkLog(technician);
  const page = await openReportList(qhsse, '?fromDate=2025-01-01');
  await getButton(page, 'Filters').click();
  await page.getByLabel(`Select ${workLog.reportNumber}`).check();
  await expectNoViolations(page);

  await openDialog(page, 'Approve');
  await expectNoViolations(page);
});

test('a report has no axe violations', async () => {
  const { technician, qhsse } = await createSite();
  const id = randomUUID();
  const event = await submitEvent(
    technician,
    { injury: true },
    { id, attachments: [await uploadPhoto(technician, id)] },
  );
  await assignAction(qhsse, event, technician);
  const actionId = await assignAction(qhsse, event, technician);
  await applyChange(technician, event, { type: 'complete_action', actionId, note: 'Fitted' });
  const page = await openReport(qhsse, event);
  await getSection(page, 'History').waitFor();
  await expectNoViolations(page);

  for (const buttonName of ['Photo 1 of 1', 'Classify injuries', 'Correct type', 'Assign action', 'Complete action']) {
    await openDialog(page, buttonName);
    await expectNoViolations(page);
    await page.keyboard.press('Escape');
  }
});

test("a member's overview has no axe violations", async () => {
  const { technician, qhsse, project } = await createSite();
  const event = await submitEvent(technician);
  const page = await openConsole(project.path, qhsse);
  await page.getByRole('link', { name: event.reportNumber }).waitFor();

  await expectNoViolations(page);
});

test('an alert has no axe violations', async () => {
  const { technician, supervisor } = await createSite();
  const page = await openReport(supervisor, { id: await submitAlert(technician) });
  await getSection(page, 'Alert').waitFor();

  await expectNoViolations(page);
});
