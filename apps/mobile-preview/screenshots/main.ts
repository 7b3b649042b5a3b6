import path from 'node:path';
import { parseArgs } from 'node:util';
import { createI18n } from '@field-reporting/mobile/src/i18n/create-i18n';
import { startTemporaryServer } from '@field-reporting/server/dev/start-temporary-server';
import { chromium } from '@playwright/test';
import { getChromiumLaunchOptions } from '../../../scripts/chromium';
import { PreviewPage, type Scenario } from './preview-page';
import { attachmentScenarios } from './scenarios/attachments';
import { followUpScenarios } from './scenarios/follow-up';
import { homeScenarios } from './scenarios/home';
import { inspectionScenarios } from './scenarios/inspections';
import { reportScenarios } from './scenarios/reports';
import { servePreview } from './serve-preview';

const REPOSITORY_DIRECTORY = path.resolve(import.meta.dirname, '../../..');
const OUTPUT_DIRECTORY = path.join(REPOSITORY_DIRECTORY, 'screenshots');

const SCENARIOS: Record<string, Scenario> = {
  ...homeScenarios,
  ...reportScenarios,
  ...attachmentScenarios,
  ...inspectionScenarios,
  ...followUpScenarios,
};

// The second variant is the hardest case: the longer language on the narrowest phone.
const VARIANTS = [
  { locale: 'en', colorScheme: 'light', viewport: { width: 430, height: 900 } },
  { locale: 'es', colorScheme: 'dark', viewport: { width: 360, height: 760 } },
] as const;

const { positionals: requestedNames } = parseArgs({ allowPositionals: true });
const scenarios = Object.entries(SCENARIOS).filter(
  ([name]) => requestedNames.length === 0 || requestedNames.includes(name),
);
const preview = await servePreview();
const browser = await chromium.launch(getChromiumLaunchOptions());

async function captureVariant(variant: (typeof VARIANTS)[number]): Promise<void> {
  const server = await startTemporaryServer(REPOSITORY_DIRECTORY);
  const { t } = await createI18n(variant.locale);
  const getScreenshotPath = (screenName: string): string =>
    path.join(OUTPUT_DIRECTORY, `${screenName}.${variant.locale}-${variant.colorScheme}.png`);
  try {
    for (const [name, runScenario] of scenarios) {
      const page = await browser.newPage({ ...variant, deviceScaleFactor: 2 });
      page.on('pageerror', (error) => console.error(error));
      await page.goto(`${preview.url}/?hideControls&apiPort=${new URL(server.url).port}`);
      const previewPage = new PreviewPage(page, t, { serverOutputFile: server.outputFile, getScreenshotPath });
      await runScenario(previewPage).catch(async (error: unknown) => {
        console.error(`Scenario ${name} failed:`, error);
        process.exitCode = 1;
        await previewPage.saveScreenshot(`${name}-failure`);
      });
      await page.close();
    }
  } finally {
    await server.stop();
  }
}

try {
  await Promise.all(VARIANTS.map(captureVariant));
  console.log(`Screenshots are in ${OUTPUT_DIRECTORY}`);
} finally {
  await browser.close();
  await preview.stop();
}
