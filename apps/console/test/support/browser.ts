import { chromium, expect as baseExpect } from '@playwright/test';
import { afterAll, onTestFinished } from 'vitest';
import { getChromiumLaunchOptions } from '../../../../scripts/chromium';
import { readSignInCode } from '../../../server/dev/read-sign-in-code';
import { server } from './server';

export const expect = baseExpect.configure({ timeout: 30_000 });

const browser = await chromium.launch(getChromiumLaunchOptions());
afterAll(() => browser.close());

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

export function getButton(scope, name) {
  return scope.getByRole('button', { name, exact: true });
}

export async function fillFields(scope, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel))
    await scope.getByLabel(label, { exact: true }).fill(value);
}

export async function requestCode(page, email) {
  await fillFields(page, { 'Organisation e-mail': email });
  return readSignInCode(server.outputFile, email, () => page.keyboard.press('Enter'));
}

export async function signIn(page, email) {
  await fillFields(page, { 'Sign-in code': await requestCode(page, email) });
  await page.keyboard.press('Enter');
  await page.getByRole('navigation').waitFor();
}

/** Opens `path` in a browser that closes after the test, and signs `user` in if there is one. */
export async function openConsole(path, user) {
  const page = await createPage();
  onTestFinished(() => page.context().close());
  await page.goto(`/console${path}`);
  if (user) await signIn(page, user.email);
  return page;
}

export async function openSection(page, name) {
  await page.getByRole('navigation').getByRole('link', { name, exact: true }).click();
}

export async function openDialog(page, buttonName) {
  await getButton(page, buttonName).first().click();
  return page.getByRole('dialog');
}

export async function submitDialog(dialog, buttonName = 'Save') {
  await getButton(dialog, buttonName).click();
  await dialog.waitFor({ state: 'detached' });
}
