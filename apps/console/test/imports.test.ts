import { test } from 'vitest';
import { downloadFile, expect, getButton, openConsole, openDialog, submitDialog } from './support/browser';
import { createSite } from './support/server';

async function openImportDialog(section) {
  const { admin, project } = await createSite();
  return openDialog(await openConsole(`${project.path}/${section}`, admin), 'Import');
}

function chooseFile(dialog, content, name = 'table.csv') {
  return dialog
    .locator('input[type=file]')
    .setInputFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
}

test('previews weather in the units that the admin chooses', async () => {
  const dialog = await openImportDialog('weather');
  await chooseFile(dialog, 'datetime,windspeed\n2027-02-15,10');

  await dialog.getByLabel('UK (mph, °C, m)').click();

  await expect(dialog.getByRole('cell', { name: '16.09' })).toBeVisible();
});

test('imports a file that is corrected after an error', async () => {
  const dialog = await openImportDialog('locations');
  await chooseFile(dialog, 'Name,Type\nT2,windmill');
  await expect(dialog.getByRole('row', { name: /2 Type “windmill”/ })).toBeVisible();

  await chooseFile(dialog, 'Name,Type\nT2,turbine');
  await submitDialog(dialog, 'Import 1 record');

  await expect(dialog.page().getByRole('cell', { name: 'T2', exact: true })).toBeVisible();
});

test('accepts the template that it downloads', async () => {
  const dialog = await openImportDialog('activities');
  const template = await downloadFile(getButton(dialog, 'Download template'));

  await chooseFile(dialog, template.bytes, template.name);

  await expect(getButton(dialog, 'Import 1 record')).toBeVisible();
});
