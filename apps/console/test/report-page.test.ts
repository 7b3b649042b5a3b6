import { randomUUID } from 'node:crypto';
import { describe, onTestFinished, test } from 'vitest';
import { createPage, expect, fillFields, getButton, openConsole, openDialog, submitDialog } from './support/browser';
import { getReportRows, getSection, openReport, openReportList } from './support/report-pages';
import { applyChange, assignAction, submitAlert, submitEvent, submitReport, uploadPhoto } from './support/reports';
import { createSite } from './support/server';

test('formulas, markup and accents stay text', async () => {
  const text = '=1+1 <b>x</b> Łukasz, señal ≥ 5';
  const { technician, qhsse } = await createSite();
  await applyChange(qhsse, await submitEvent(technician, { description: text }), { type: 'comment', text });

  const page = await openReportList(qhsse);
  await expect(getReportRows(page)).toContainText(text);

  await getReportRows(page).click();
  await expect(getSection(page, 'Report')).toContainText(text);
  await expect(getSection(page, 'History')).toContainText(text);
});

test('an earlier revision can be read', async () => {
  const { technician, qhsse } = await createSite();
  const event = await submitEvent(technician, { description: 'The first description.' });
  await submitReport(technician, {
    ...event,
    revision: 2,
    content: { ...event.content, description: 'The second description.' },
  });
  const page = await openReport(qhsse, event);

  await page.getByLabel('Revision').selectOption('Revision 1');

  await expect(getSection(page, 'Report')).toContainText('The first description.');
});

test('an arrow key shows the next photo at its full size', async () => {
  const { technician, qhsse } = await createSite();
  const id = randomUUID();
  const attachments = [await uploadPhoto(technician, id), await uploadPhoto(technician, id)];
  const page = await openReport(qhsse, await submitEvent(technician, {}, { id, attachments }));
  const viewer = await openDialog(page, 'Photo 1 of 2');

  await viewer.press('ArrowRight');

  await expect(viewer).toHaveAccessibleName('Photo 2 of 2');
  await expect(viewer.getByAltText('photo.jpg')).toHaveJSProperty('naturalWidth', 800);
});

test('a report dated after its arrival is marked', async () => {
  const { technician, qhsse } = await createSite();
  const submittedAt = new Date(Date.now() + 3_600_000).toISOString();

  const page = await openReport(qhsse, await submitEvent(technician, {}, { submittedAt }));

  await expect(page.getByRole('note')).toContainText('The phone’s clock was ahead');
});

test('a replaced report links to its replacement', async () => {
  const { technician, qhsse } = await createSite();
  const original = await submitEvent(technician);
  await applyChange(qhsse, original, { type: 'return', revision: 1, reason: 'Wrong turbine' });
  const replacement = await submitEvent(technician, {}, { replacesReportId: original.id });
  const page = await openReport(qhsse, original);

  await page.getByRole('link', { name: replacement.reportNumber }).click();

  await expect(page.getByRole('heading', { level: 1 })).toContainText(replacement.reportNumber);
  await expect(page.getByRole('link', { name: original.reportNumber })).toBeVisible();
});

describe("a mail's link", () => {
  test('shows the alert until the report arrives', async () => {
    const { technician, qhsse } = await createSite();
    const id = await submitAlert(technician);
    // A fake clock cannot be uninstalled, so this test has a page of its own.
    const page = await createPage();
    onTestFinished(() => page.context().close());
    await page.clock.install();
    await openConsole(`${qhsse.project.path}/reports/${id}`, qhsse, page);
    await expect(page.getByRole('note')).toContainText('Details on the way');

    await submitEvent(technician, { type: 'accident', description: 'A hand was caught in the hatch.' }, { id });
    await page.clock.fastForward('00:15');

    await expect(getSection(page, 'Report')).toContainText('A hand was caught in the hatch.');
  });

  test("shows a supervisor only the alert of another person's event", async () => {
    const { technician, supervisor } = await createSite();

    const page = await openReport(supervisor, await submitEvent(technician, { type: 'accident' }));

    await expect(page.getByRole('note')).toContainText('QHSSE staff have the full report');
    await expect(getSection(page, 'Alert').getByRole('term')).toHaveText([
      'Type',
      'Occurred at',
      'Location',
      'Alert received',
    ]);
  });

  test('lets an owner who cannot read the report complete their action', async () => {
    const { technician, qhsse } = await createSite();
    const event = await submitEvent(qhsse);
    await assignAction(qhsse, event, technician);
    const page = await openReport(technician, event);

    const dialog = await openDialog(page, 'Complete action');
    await fillFields(dialog, { 'What was done': 'Fitted' });
    await submitDialog(dialog, 'Complete action');

    await expect(getSection(page, 'Assigned to you')).toContainText('Awaiting verification');
    await expect(getButton(page, 'Complete action')).toHaveCount(0);
  });
});
