import { createSamplePdf } from '@field-reporting/mobile/dev/sample-files';
import type { PreviewPage } from '../preview-page';

async function pressShutter(preview: PreviewPage, photoCount: number): Promise<void> {
  const { page, t } = preview;
  for (let photoNumber = 1; photoNumber <= photoCount; photoNumber++) {
    await preview.pressButton(t('attachments.camera.shutter'));
    await page.getByLabel(t('attachments.camera.photoCount', { photoCount: photoNumber })).waitFor();
  }
  await page.getByText(t('attachments.adding', { fileCount: '' })).waitFor({ state: 'detached' });
}

/** Takes photos with the first attachment editor on the screen. */
export async function takePhotos(preview: PreviewPage, photoCount: number): Promise<void> {
  await preview.pressButton(preview.t('attachments.takePhoto'));
  await pressShutter(preview, photoCount);
  await preview.pressButton(preview.t('common.done'));
}

async function pickPdf(preview: PreviewPage, name: string, sizeBytes: number): Promise<void> {
  const fileChooser = preview.page.waitForEvent('filechooser');
  await preview.pressButton(new RegExp(`^${preview.t('attachments.pickDocument')}`));
  await (
    await fileChooser
  ).setFiles({ name, mimeType: 'application/pdf', buffer: Buffer.from(createSamplePdf(sizeBytes)) });
}

async function captureAttachments(preview: PreviewPage): Promise<void> {
  const { page, t } = preview;
  await preview.openDemoProject('technician');
  await preview.pressButton(t('home.reportEvent'));
  await preview.pressButton(t('attachments.takePhoto'));
  await pressShutter(preview, 3);
  await preview.saveScreenshot('camera');
  await preview.pressButton(t('common.done'));

  await preview.pressButton(t('attachments.attach'));
  await pickPdf(preview, 'Permit to work at height, T07 nacelle.pdf', 1_400_000);
  await preview.saveScreenshot('attachment-sheet');
  await preview.pressButton(t('common.done'));
  await page.getByRole('button', { name: t('attachments.attach'), exact: true }).scrollIntoViewIfNeeded();
  await preview.saveScreenshot('attachment-editor');

  await preview.pressButton(t('attachments.open', { name: t('attachments.photoName', { number: 2 }) }));
  await preview.pressButton(t('attachments.viewer.next'));
  await preview.saveScreenshot('photo-viewer');
}

async function captureDeniedCamera(preview: PreviewPage): Promise<void> {
  const { page, t } = preview;
  await page.goto(page.url().replace('hideControls&', ''));
  await page.getByLabel('Deny camera').check();
  await page.addStyleTag({ content: '[aria-label="Preview controls"] { display: none !important }' });
  await preview.openDemoProject('technician');
  await preview.pressButton(t('home.reportEvent'));
  await preview.pressButton(t('attachments.takePhoto'));
  await preview.saveScreenshot('camera-denied');
}

export const attachmentScenarios = { attachments: captureAttachments, 'camera-denied': captureDeniedCamera };
