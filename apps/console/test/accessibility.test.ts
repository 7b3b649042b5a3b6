import AxeBuilder from '@axe-core/playwright';
import { beforeAll, describe, test } from 'vitest';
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

async function expectNoViolations(page) {
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  // A tooltip under the pointer would be checked halfway through its fade.
  await page.mouse.move(0, 0);
  await expect(page.getByRole('tooltip')).toHaveCount(0);
  const scope = (await page.getByRole('dialog').isVisible()) ? '[role=dialog]' : 'html';
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await expect(page.locator('html')).toHaveAttribute('data-mantine-color-scheme', colorScheme);
    const { violations } = await new AxeBuilder({ page }).include(scope).setLegacyMode().analyze();
    const findings = violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
    expect(findings, `in ${colorScheme}`).toEqual([]);
  }
}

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
