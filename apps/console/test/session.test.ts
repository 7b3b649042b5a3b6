import { test } from 'vitest';
import {
  expect,
  fillFields,
  getButton,
  getSidebarLink,
  openConsole,
  openDialog,
  openSection,
  signIn,
} from './support/browser';
import { createAdmin, createSite, database, server } from './support/server';

async function chooseInUserMenu(page, itemText) {
  await getButton(page, /^Test admin/).click();
  await page.getByRole('menu').getByText(itemText).click();
}

function revokeSessions(user) {
  return database.updateTable('sessions').set({ revokedAt: new Date() }).where('userId', '=', user.id).execute();
}

async function saveFormAfterRevocation(admin) {
  const page = await openConsole('/people', admin);
  const dialog = await openDialog(page, 'New person');
  await fillFields(dialog, { Name: 'Typed name' });
  await revokeSessions(admin);
  await getButton(dialog, 'Save').click();
  return page;
}

test('a link opens its page after sign-in', async () => {
  const { technician, project } = await createSite();
  const page = await openConsole(project.path);

  await signIn(page, technician.email);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Test project');
});

test('a member who is not an admin cannot open an admin page', async () => {
  const { technician, project } = await createSite();

  const page = await openConsole(`${project.path}/members`, technician);

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Page not found');
});

test('an unknown e-mail gets its error beside the field', async () => {
  const page = await openConsole('/');

  await fillFields(page, { 'Organisation e-mail': 'nobody@example.com' });
  await page.keyboard.press('Enter');

  await expect(page.getByLabel('Organisation e-mail')).toHaveAccessibleDescription('No account for this organisation');
});

test('the chosen language persists across a reload', async () => {
  const page = await openConsole('/people', await createAdmin());

  await chooseInUserMenu(page, 'Español');
  await page.reload();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Personas');
});

test('a refused access token is replaced without interrupting the user', async () => {
  const page = await openConsole('/', await createAdmin());
  await page.route('/admin/accounts', (route) => route.continue({ headers: { authorization: 'Bearer expired' } }), {
    times: 1,
  });

  await openSection(page, 'People');

  await expect(page.getByRole('table')).toContainText('Test admin');
});

test('a revoked session returns to sign-in', async () => {
  const admin = await createAdmin();
  const page = await openConsole('/', admin);
  await revokeSessions(admin);

  await getSidebarLink(page, 'People').click();

  await expect(page.getByRole('heading', { level: 1 })).toHaveText('Sign in');
});

test('a form whose session ended is saved once its user has signed in again', async () => {
  const admin = await createAdmin();
  const page = await saveFormAfterRevocation(admin);

  await signIn(page, admin.email);

  await expect(page.getByRole('table')).toContainText('Typed name');
});

test('a form whose session ended is discarded when another user signs in', async () => {
  const page = await saveFormAfterRevocation(await createAdmin());
  const nextAdmin = await createAdmin();

  await signIn(page, nextAdmin.email);

  await expect(page.getByRole('table')).toContainText(nextAdmin.email);
  await expect(page.getByRole('table')).not.toContainText('Typed name');
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test("the next user of a browser sees nothing of the previous one's", async () => {
  const page = await openConsole('/', (await createSite()).admin);

  await chooseInUserMenu(page, 'Sign out');
  await signIn(page, (await createAdmin()).email);

  await expect(page.getByText('Create your first project')).toBeVisible();
});

test('index.html is revalidated on every load', async () => {
  const response = await fetch(`${server.url}/console/people`);

  expect(response.headers.get('cache-control')).toContain('max-age=0');
});

test('a missing asset is not answered with the page', async () => {
  expect((await fetch(`${server.url}/console/assets/missing.js`)).status).toBe(404);
});
