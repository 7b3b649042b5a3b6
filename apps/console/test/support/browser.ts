import { buffer } from 'node:stream/consumers';
import { chromium, expect as baseExpect } from '@playwright/test';
import { inject } from 'vitest';
import { readSignInCode } from '../../../server/dev/read-sign-in-code';
import { requestSignInCode, server } from './server';

export const expect = baseExpect.configure({ timeout: 30_000 });

const browser = await chromium.connect(inject('browserEndpoint'));

/** The browser's time zone is far from the projects', so that a time in the wrong zone shows. */
export async function createPage() {
  const context = await browser.newContext({
    baseURL: server.url,
    locale: 'en-GB',
    timezoneId: 'America/Los_Angeles',
    reducedMotion: 'reduce',
  });
  return context.newPage();
}

// A new page starts a renderer process and compiles the console again, which costs more than most tests do.
const sharedPage = await createPage();

async function resetPage(page) {
  await page.unrouteAll();
  await page.context().setOffline(false);
  await page.context().clearCookies();
  if (page.url().startsWith(server.url)) await page.evaluate(() => localStorage.clear());
}

/** Loads `path` without the previous test's state. With `user`, the browser already has their session cookie. */
export async function openConsole(path, user, page = sharedPage) {
  await resetPage(page);
  if (user) {
    const data = { email: user.email, code: await requestSignInCode(user.email) };
    await page.request.post('/auth/console/tokens', { data, failOnStatusCode: true });
  }
  await page.goto(`/console${path}`);
  await page.getByRole('main').waitFor();
  return page;
}

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export async function fillFields(scope, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel))
    await scope.getByLabel(label, { exact: true }).fill(value);
}

export async function submitEmail(page, email) {
  await fillFields(page, { 'Organisation e-mail': email });
  return readSignInCode(server.outputFile, email, () => page.keyboard.press('Enter'));
}

export async function signIn(page, email) {
  await fillFields(page, { 'Sign-in code': await submitEmail(page, email) });
  await page.keyboard.press('Enter');
  await page.getByRole('navigation').waitFor();
}

export function getSidebarLink(page, name) {
  return page.getByRole('navigation').getByRole('link', { name, exact: true });
}

export async function openSection(page, name) {
  const link = getSidebarLink(page, name);
  await link.click();
  await expect(link).toHaveAttribute('aria-current', 'page');
}

export async function openDialog(page, buttonName) {
  await getButton(page, buttonName).first().click();
  const dialog = page.getByRole('dialog');
  await dialog.waitFor();
  return dialog;
}

export async function submitDialog(dialog, buttonName = 'Save') {
  await getButton(dialog, buttonName).click();
  await dialog.waitFor({ state: 'detached' });
}

/** Clicks `control`, and returns the name and bytes of the file that it downloads. */
export async function downloadFile(control) {
  const [download] = await Promise.all([control.page().waitForEvent('download'), control.click()]);
  return { name: download.suggestedFilename(), bytes: await buffer(await download.createReadStream()) };
}
