import path from 'node:path';
import { test } from 'vitest';
import { expect, fillFields, openConsole, openDialog, submitDialog } from './support/browser';
import { createAdmin, fetchPhoneList } from './support/server';

/** Follows the page's own link to the next step, not the sidebar. */
async function followNextStep(page, name) {
  await page.getByRole('main').getByRole('link', { name }).click();
}

async function createProject(page) {
  const dialog = await openDialog(page, 'New project');
  await fillFields(dialog, { Name: 'North Bank', Latitude: '53.25', Longitude: '1,38' });
  await dialog.getByRole('combobox', { name: 'Time zone' }).fill('London');
  await page.getByRole('option', { name: 'Europe/London' }).click();
  await submitDialog(dialog);
}

async function importLocations(page) {
  const dialog = await openDialog(page, 'Import');
  await dialog.locator('input[type=file]').setInputFiles(path.join(import.meta.dirname, 'fixtures/locations.csv'));
  await submitDialog(dialog, 'Import 4 records');
}

async function addTechnician(page, email) {
  const dialog = await openDialog(page, 'New person');
  await fillFields(dialog, { Name: 'New technician', 'E-mail': email });
  await submitDialog(dialog);
}

async function createChecklist(page) {
  const dialog = await openDialog(page, 'New checklist');
  await fillFields(dialog, { Name: 'Tower', Points: 'Ladder\n\nBolts\n' });
  await submitDialog(dialog);
}

async function planOnAllTurbines(page) {
  const dialog = await openDialog(page, 'Plan inspections');
  await dialog.getByLabel('Checklist').selectOption('Tower');
  await dialog.getByLabel('Turbine (3)').check();
  await dialog.getByLabel('New technician').check();
  await submitDialog(dialog, 'Plan inspections');
}

test("a project set up in a new organisation reaches the technician's phone", async () => {
  const page = await openConsole('/', await createAdmin());

  await createProject(page);
  await followNextStep(page, /^Locations/);
  await importLocations(page);
  await followNextStep(page, 'Members');
  await addTechnician(page, 'new.technician@example.com');
  await followNextStep(page, 'Checklists');
  await createChecklist(page);
  await followNextStep(page, 'Inspections');
  await planOnAllTurbines(page);

  await expect(page.getByRole('cell', { name: /^T\d+$/ })).toHaveText(['T1', 'T2', 'T10']);
  expect(await fetchPhoneList({ email: 'new.technician@example.com' }, 'inspections')).toMatchObject(
    Array(3).fill({ title: 'Tower', points: [{ label: 'Ladder' }, { label: 'Bolts' }] }),
  );
});
