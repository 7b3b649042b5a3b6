import { beforeAll, describe, test } from 'vitest';
import { expectNoViolations } from './support/axe';
import {
  createPage,
  expect,
  getButton,
  openConsole,
  openDialog,
  openSection,
  requestCode,
  signIn,
} from './support/browser';
import { createAdmin } from './support/server';

/** Each section of the sidebar, with the buttons that open its dialogs. */
const SECTIONS = [
  ['Overview', ['Edit project']],
  ['Locations', ['New location', 'Import']],
  ['Members', ['New person', 'Add from organisation', /^Change role/, /^Remove from project/]],
  ['Checklists', ['New checklist']],
  ['Inspections', ['Plan inspections', /^Edit/]],
  ['Manifests', ['New manifest', /^Copy to another day/]],
  ['Activities', ['New activity']],
  ['Weather', ['Add a day']],
  ['Projects', []],
  ['People', ['New person', /^Sign out everywhere/]],
  ['Access log', []],
];

test('signing in has no axe violations', async () => {
  const page = await openConsole('/');
  await page.getByLabel('Organisation e-mail').waitFor();
  await expectNoViolations(page);

  await requestCode(page, (await createAdmin()).email);
  await page.getByLabel('Sign-in code').waitFor();
  await expectNoViolations(page);
});

describe('with the demo data', () => {
  let page;
  beforeAll(async () => {
    page = await createPage();
    await page.goto('/');
    await signIn(page, 'admin@example.com');
  });

  async function loadSection(section) {
    await page.goto('/');
    await openSection(page, section);
    await expect(page.locator('[aria-current=page]').first()).toHaveText(section);
  }

  test.each(SECTIONS)('%s has no axe violations', async (section, buttonNames) => {
    await loadSection(section);
    await expectNoViolations(page);

    for (const buttonName of buttonNames) {
      const dialog = await openDialog(page, buttonName);
      await dialog.waitFor();
      await expectNoViolations(page);
      await page.keyboard.press('Escape');
    }
  });

  test('a form with errors has no axe violations', async () => {
    await loadSection('Activities');
    await getButton(await openDialog(page, 'New activity'), 'Save').click();

    await expectNoViolations(page);
  });

  test('selected rows have no axe violations', async () => {
    await loadSection('Inspections');
    await page.getByLabel('Select all').check();

    await expectNoViolations(page);
  });

  test('the user menu has no axe violations', async () => {
    await loadSection('Projects');
    await getButton(page, /admin@example.com/).click();
    await expect(page.getByRole('menu')).toHaveCSS('opacity', '1');

    await expectNoViolations(page);
  });
});
