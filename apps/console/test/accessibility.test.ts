import { beforeAll, describe, test } from 'vitest';
import { expectNoViolations } from './support/axe';
import { expect, getButton, openConsole, openDialog, openSection, submitEmail } from './support/browser';
import { createAdmin } from './support/server';

/** Each section of the sidebar, with the buttons that open its dialogs. Dialogs with the same controls appear once. */
const SECTIONS = [
  ['Overview', ['Edit project']],
  ['Locations', ['New location', 'Import']],
  ['Members', ['New person', 'Add from organisation', /^Remove from project/]],
  ['Checklists', ['New checklist']],
  ['Inspections', ['Plan inspections', /^Edit/]],
  ['Manifests', ['New manifest', /^Copy to another day/]],
  ['Activities', ['New activity']],
  ['Weather', ['Add a day']],
  ['Projects', []],
  ['People', ['New person']],
  ['Access log', []],
];

async function openDemoSection(email, section) {
  const page = await openConsole('/', { email });
  await openSection(page, section);
  return page;
}

test('the e-mail form has no axe violations', async () => {
  await expectNoViolations(await openConsole('/'));
});

test('the sign-in code form has no axe violations', async () => {
  const page = await openConsole('/');
  await submitEmail(page, (await createAdmin()).email);
  await page.getByLabel('Sign-in code').waitFor();

  await expectNoViolations(page);
});

describe('the admin section', () => {
  let page;
  beforeAll(async () => {
    page = await openConsole('/', { email: 'admin@example.com' });
  });

  test.each(SECTIONS)('%s has no axe violations', async (section, buttonNames) => {
    await openSection(page, section);
    await expect(page.locator('[aria-current=page]').first()).toHaveText(section);
    await expectNoViolations(page);

    for (const buttonName of buttonNames) {
      await openDialog(page, buttonName);
      await expectNoViolations(page);
      await page.keyboard.press('Escape');
    }
  });
});

test('a form with errors has no axe violations', async () => {
  const page = await openDemoSection('admin@example.com', 'Activities');
  await getButton(await openDialog(page, 'New activity'), 'Save').click();

  await expectNoViolations(page);
});

test('selected rows have no axe violations', async () => {
  const page = await openDemoSection('admin@example.com', 'Manifests');
  await page.getByLabel('Select all').check();

  await expectNoViolations(page);
});

test('the user menu has no axe violations', async () => {
  const page = await openConsole('/', await createAdmin());
  await getButton(page, /^Test admin/).click();
  await expect(page.getByRole('menu')).toHaveCSS('opacity', '1');

  await expectNoViolations(page);
});

test('the statistics have no axe violations', async () => {
  const page = await openDemoSection('qhsse@example.com', 'Statistics');
  await page.getByRole('table').waitFor();

  await expectNoViolations(page);
});
