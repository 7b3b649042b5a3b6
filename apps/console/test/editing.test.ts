import { describe, test } from 'vitest';
import { insertInspection } from '../../server/dev/factories/plans';
import { expect, fillFields, getButton, openConsole, openDialog, submitDialog } from './support/browser';
import { createSite, database, fetchPhoneList } from './support/server';

async function openProjectPage(section) {
  const site = await createSite();
  return { ...site, page: await openConsole(`${site.project.path}/${section}`, site.admin) };
}

describe('a form', () => {
  async function typeLocationName(name) {
    const { page } = await openProjectPage('locations');
    const dialog = await openDialog(page, 'New location');
    await fillFields(dialog, { Name: name });
    return { page, dialog, nameField: dialog.getByLabel('Name') };
  }

  test('moves the focus to the field that the server refuses', async () => {
    const { dialog, nameField } = await typeLocationName('t1');

    await getButton(dialog, 'Save').click();

    await expect(nameField).toHaveAccessibleDescription(/already in use/);
    await expect(nameField).toBeFocused();
  });

  test('keeps its text when the server cannot be reached', async () => {
    const { page, dialog, nameField } = await typeLocationName('T2');
    await page.context().setOffline(true);

    await getButton(dialog, 'Save').click();

    await expect(dialog.getByRole('alert')).toContainText('The server cannot be reached');
    await expect(nameField).toHaveValue('T2');
  });

  test('asks before Escape discards its text', async () => {
    const { page, dialog } = await typeLocationName('T2');

    await page.keyboard.press('Escape');

    await expect(getButton(dialog, 'Keep editing')).toBeFocused();
  });

  test('returns the focus to the button that opened it', async () => {
    const { page } = await typeLocationName('T2');

    await page.keyboard.press('Enter');

    await expect(getButton(page, 'New location')).toBeFocused();
  });
});

test('archiving can be undone', async () => {
  const { page } = await openProjectPage('locations');
  await getButton(page, 'Archive: T1').click();
  await page.getByText('No locations yet').waitFor();

  await getButton(page, 'Undo').click();

  await expect(page.getByRole('table')).toContainText('T1');
});

test("a copied manifest has the typed times in the project's zone", async () => {
  const { page, technician } = await openProjectPage('manifests');
  const dialog = await openDialog(page, 'New manifest');
  await fillFields(dialog, { Vessel: 'CTV 1', Departure: '2099-01-15T07:00', Return: '2099-01-15T19:00' });
  await dialog.getByLabel('Select all').check();
  await submitDialog(dialog);

  await submitDialog(await openDialog(page, /^Copy to another day/), 'Copy');

  const manifests = await fetchPhoneList(technician, 'manifests');
  expect(manifests.map((manifest) => manifest.departAt).sort()).toEqual([
    '2099-01-15T06:00:00.000Z',
    '2099-01-16T06:00:00.000Z',
  ]);
});

test('an activity saved outside the date filter is brought into view', async () => {
  const { page } = await openProjectPage('activities');
  const dialog = await openDialog(page, 'New activity');

  await fillFields(dialog, { Title: '<b>Torque</b>', Date: '2020-05-04' });
  await dialog.getByRole('combobox', { name: 'Location' }).click();
  await page.getByRole('option', { name: 'T1' }).click();
  await dialog.getByLabel('Test technician').check();
  await submitDialog(dialog);

  await expect(page.getByRole('row', { name: '4 May 2020' })).toContainText('<b>Torque</b>');
});

test('weather values that are left empty do not become 0', async () => {
  const { page } = await openProjectPage('weather');
  const dialog = await openDialog(page, 'Add a day');

  await fillFields(dialog, { Date: '2099-01-15', 'Wind (km/h)': '31,5' });
  await submitDialog(dialog);

  await expect(page.getByRole('cell')).toHaveText(['15 Jan 2099', '–', '31.5', '–', '–', '–', '–', '–', '']);
});

test("an inspection's rearranged points reach the phone", async () => {
  const { admin, project, technician } = await createSite();
  await insertInspection(database, {
    projectId: project.id,
    locationId: project.locationId,
    title: 'Tower',
    date: '2099-01-15',
    assigneeIds: [technician.id],
    pointLabels: ['Ladder', 'Bolts', 'Lights'],
  });
  const page = await openConsole(`${project.path}/inspections`, admin);
  const dialog = await openDialog(page, 'Edit: T1, Tower');

  await getButton(dialog, 'Remove: Point 1').click();
  await getButton(dialog, 'Move up: Point 2').click();
  await getButton(dialog, 'Add a point').click();
  await page.keyboard.type('Hoist');
  await submitDialog(dialog);

  const [inspection] = await fetchPhoneList(technician, 'inspections');
  expect(inspection.points.map((point) => point.label)).toEqual(['Lights', 'Bolts', 'Hoist']);
});
