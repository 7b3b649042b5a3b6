import type { PreviewPage } from '../preview-page';

async function captureEventForm(preview: PreviewPage): Promise<void> {
  const { t } = preview;
  await preview.openDemoProject('technician');
  await preview.pressButton(t('home.reportEvent'));
  await preview.chooseOption(t('labels.eventType.near_miss'));
  await preview.saveScreenshot('event-form');
  await preview.pressButton(t('labels.field.location'));
  await preview.saveScreenshot('location-picker');
}

export const reportScenarios = { event: captureEventForm };
