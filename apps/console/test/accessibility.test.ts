import { afterEach, beforeAll, describe, test } from 'vitest';
import { expectNoViolations } from './support/axe';
import { expect, getButton, openConsole, openDialog, openSection, submitEmail } from './support/browser';
import { createAdmin, createSite, sendRequest } from './support/server';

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

/** Gives each list a row or two, because axe's run time grows with the page. */
async function createSiteWithPlans() {
  const site = await createSite();
  const { admin, project, technician } = site;
  const date = '2099-01-15';
  const userIds = [technician.id];
  const createRecord = (listName, body) => sendRequest(admin, 'POST', `/admin${project.path}/${listName}`, body);

  const checklist = await createRecord('checklists', { name: 'Tower', pointLabels: ['Ladder', 'Bolts'] });
  await createRecord('inspections', {
    checklistId: checklist.id,
    date,
    assigneeIds: userIds,
    locationIds: [project.locationId],
  });
  await createRecord('manifests', {
    vesselName: 'CTV 1',
    departAt: `${date}T07:00:00Z`,
    returnAt: `${date}T19:00:00Z`,
    personIds: userIds,
  });
  await createRecord('activities', {
    title: 'Torque',
    locationId: project.locationId,
    date,
    startTime: '08:00',
    endTime: '16:00',
    userIds,
  });
  await createRecord('weather', { date, windSpeedKmh: 20 });
  await createRecord('members', {
    displayName: 'Deckhand',
    email: null,
    locale: 'en',
    isAdmin: false,
    role: 'technician',
  });
  return site;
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

describe('for an admin', () => {
  let page;
  beforeAll(async () => {
    page = await openConsole('/', (await createSiteWithPlans()).admin);
  });
  afterEach(() => page.keyboard.press('Escape'));

  test.each(SECTIONS)('%s has no axe violations', async (section, buttonNames) => {
    await openSection(page, section);
    await expectNoViolations(page);

    for (const buttonName of buttonNames) {
      await openDialog(page, buttonName);
      await expectNoViolations(page);
      await page.keyboard.press('Escape');
    }
  });

  test('a form with errors has no axe violations', async () => {
    await openSection(page, 'Activities');
    await getButton(await openDialog(page, 'New activity'), 'Save').click();

    await expectNoViolations(page);
  });

  test('selected rows have no axe violations', async () => {
    await openSection(page, 'Manifests');
    await page.getByLabel('Select all').check();

    await expectNoViolations(page);
  });

  test('the user menu has no axe violations', async () => {
    await openSection(page, 'Projects');
    await getButton(page, /^Test admin/).click();
    await expect(page.getByRole('menu')).toHaveCSS('opacity', '1');

    await expectNoViolations(page);
  });
});

test('the demo statistics have no axe violations', async () => {
  const page = await openConsole('/', { email: 'qhsse@example.com' });
  await openSection(page, 'Statistics');
  await page.getByRole('table').waitFor();

  await expectNoViolations(page);
});
