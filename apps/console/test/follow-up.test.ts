import { test } from 'vitest';
import { expect, fillFields, getButton, getSidebarLink, openDialog, submitDialog } from './support/browser';
import { dropNextEntryResponse, getSection, openReport } from './support/report-pages';
import { applyChange, assignAction, PHOTO_BYTES, readReport, submitEvent, submitReport } from './support/reports';
import { createSite } from './support/server';

/** A QHSSE adviser has opened a technician's event. */
async function openEvent(content) {
  const site = await createSite();
  const event = await submitEvent(site.technician, content);
  return { ...site, event, page: await openReport(site.qhsse, event) };
}

function attachPhoto(scope) {
  return scope
    .locator('input[type=file]')
    .setInputFiles({ name: 'site.jpg', mimeType: 'image/jpeg', buffer: PHOTO_BYTES });
}

test('QHSSE staff follow an accident to closure', async () => {
  const { technician, qhsse, event, page } = await openEvent({ type: 'accident', injury: true });

  const classification = await openDialog(page, 'Classify injuries');
  await classification.getByLabel('Classification').selectOption('Lost work day');
  await submitDialog(classification);

  const assignment = await openDialog(page, 'Assign action');
  await fillFields(assignment, { 'What to do': 'Fit tool lanyards', 'Due date': '2099-01-01' });
  await assignment.getByLabel('Owner').click();
  await page.getByRole('option', { name: 'Test technician' }).click();
  await submitDialog(assignment, 'Assign action');

  const [action] = (await readReport(technician, event)).followUp.actions;
  await applyChange(technician, event, { type: 'complete_action', actionId: action.id, note: 'Fitted' });
  await page.reload();
  await getButton(page, 'Verify').click();
  await submitDialog(await openDialog(page, 'Close report'), 'Close report');

  await expect(getSection(page, 'Status')).toContainText('Closed');
  expect((await readReport(qhsse, event)).followUp).toMatchObject({
    injuries: [{ injuryClass: 'lost_work_day' }],
    actions: [{ ownerId: technician.id, status: 'verified' }],
  });
});

test('Close says why it is unavailable', async () => {
  const { technician, qhsse } = await createSite();
  const event = await submitEvent(technician);
  await assignAction(qhsse, event, technician);

  const closeButton = getButton(await openReport(qhsse, event), 'Close report');

  await expect(closeButton).toBeDisabled();
  await expect(closeButton).toHaveAccessibleDescription(/verify or cancel the remaining corrective action/);
});

test("an event's author is offered only a comment", async () => {
  const { technician } = await createSite();

  const page = await openReport(technician, await submitEvent(technician, { injury: true }));

  await expect(page.getByRole('main').getByRole('button')).toHaveText(['Attach files', 'Add comment']);
});

test('a comment with a photo retried after a lost response is recorded once', async () => {
  const { qhsse, event, page } = await openEvent();
  await fillFields(page, { Comment: 'Seen on site' });
  await attachPhoto(page);
  await dropNextEntryResponse(page);
  await getButton(page, 'Add comment').click();
  await expect(page.getByRole('alert')).toContainText('The server cannot be reached');

  await getButton(page, 'Add comment').click();

  await expect(page.getByRole('textbox', { name: 'Comment' })).toHaveValue('');
  expect((await readReport(qhsse, event)).followUp.history).toMatchObject([
    { change: { text: 'Seen on site' }, attachments: [{ fileName: 'site.jpg' }] },
  ]);
});

test('a double click records one entry', async () => {
  const { qhsse, event, page } = await openEvent();

  // The delay lets the server answer between the clicks.
  await page.locator('label', { has: page.getByRole('switch') }).dblclick({ delay: 200 });

  await expect(page.getByRole('switch')).toBeChecked();
  expect((await readReport(qhsse, event)).followUp.history).toHaveLength(1);
});

test('a refused change keeps the typed reason', async () => {
  const { technician, event, page } = await openEvent();
  const dialog = await openDialog(page, 'Return to author');
  await fillFields(dialog, { Reason: 'Wrong turbine' });
  await submitReport(technician, { ...event, revision: 2 });

  await getButton(dialog, 'Return to author').click();

  await expect(dialog.getByRole('alert')).toContainText('The author changed this report');
  await expect(dialog.getByLabel('Reason')).toHaveValue('Wrong turbine');
});

test('leaving an unsent comment asks first', async () => {
  const { page } = await openEvent();
  await fillFields(page, { Comment: 'Seen on site' });

  await getSidebarLink(page, 'Overview').click();
  await getButton(page, 'Keep editing').click();

  await expect(page.getByRole('textbox', { name: 'Comment' })).toHaveValue('Seen on site');
});

test('cancelling a completion that has only a photo asks first', async () => {
  const { technician, qhsse } = await createSite();
  const event = await submitEvent(technician);
  await assignAction(qhsse, event, technician);
  const dialog = await openDialog(await openReport(technician, event), 'Complete action');
  await attachPhoto(dialog);

  await getButton(dialog, 'Cancel').click();

  await expect(dialog).toContainText('Discard your changes?');
});
