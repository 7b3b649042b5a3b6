import path from 'node:path';
import { createI18n } from '@field-reporting/mobile/src/i18n/create-i18n';
import { startTemporaryServer } from '@field-reporting/server/dev/start-temporary-server';
import { connectDatabase } from '@field-reporting/server/src/database/database';
import { chromium } from '@playwright/test';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { getChromiumLaunchOptions } from '../../../scripts/chromium';
import { PreviewPage } from '../screenshots/preview-page';
import { servePreview } from '../screenshots/serve-preview';

let server, database, previewServer, browser;

beforeAll(async () => {
  server = await startTemporaryServer(path.resolve(import.meta.dirname, '../../..'));
  database = connectDatabase(server.databaseUrl);
  previewServer = await servePreview();
  browser = await chromium.launch(getChromiumLaunchOptions());
});

afterAll(async () => {
  await browser.close();
  await previewServer.stop();
  await database.destroy();
  await server.stop();
});

test('a near miss filed offline in the preview reaches PostgreSQL after a reload', async () => {
  const page = await browser.newPage({ locale: 'en-GB' });
  const preview = new PreviewPage(page, (await createI18n('en')).t, { serverOutputFile: server.outputFile });
  await page.goto(`${previewServer.url}/?apiPort=${new URL(server.url).port}`);
  await preview.openDemoProject('technician');
  await page.getByLabel('Offline').check();
  await preview.submitNearMiss('Loose grating on the boat landing.');
  await page.getByText('1 unsent').waitFor();

  await page.reload();

  await page.getByText('All sent').waitFor();
  const events = await database.selectFrom('qhsseEvents').select('description').execute();
  expect(events).toContainEqual({ description: 'Loose grating on the boat landing.' });
});
