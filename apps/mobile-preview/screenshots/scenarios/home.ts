import type { PreviewPage } from '../preview-page';

async function captureSignIn(preview: PreviewPage): Promise<void> {
  const { t } = preview;
  await preview.typeText(t('signIn.email'), '');
  await preview.saveScreenshot('sign-in');
  await preview.typeText(t('signIn.email'), 'nobody@example.com');
  await preview.pressButton(t('signIn.continue'));
  await preview.page.getByRole('alert').waitFor();
  await preview.saveScreenshot('sign-in-refused');
  await preview.signIn('admin@example.com', () => preview.saveScreenshot('sign-in-code'));
  await preview.page.getByText(t('projects.none.title')).waitFor();
  await preview.saveScreenshot('project-picker-empty');
}

async function captureHome(preview: PreviewPage): Promise<void> {
  const { t } = preview;
  await preview.openDemoProject('technician');
  await preview.saveScreenshot('home');
  await preview.pressButton(/CTV/);
  await preview.page.mouse.wheel(0, 400);
  await preview.saveScreenshot('home-manifests');
  await preview.openTab('Settings');
  await preview.saveScreenshot('settings');
  await preview.pressButton(new RegExp(t('projects.switch')));
  await preview.saveScreenshot('project-picker');
}

async function captureUploads(preview: PreviewPage): Promise<void> {
  const { t, page } = preview;
  await preview.openDemoProject('technician');
  await preview.openTab('Uploads');
  await preview.saveScreenshot('uploads-empty');

  // The server refuses a report whose location it does not know.
  await page.route('**/reports/qhsse_event/*', (route) =>
    route.continue({
      postData: route
        .request()
        .postData()
        ?.replace(/"locationId":"[^"]+"/, `"locationId":"${crypto.randomUUID()}"`),
    }),
  );
  await preview.openTab('Home');
  await preview.submitNearMiss('Loose grating on the boat landing.');
  await preview.setConnected(false);
  await preview.submitNearMiss('A spanner fell from the nacelle hatch.');
  await preview.saveScreenshot('home-offline');
  await preview.openTab('Uploads');
  await preview.saveScreenshot('uploads');
  await preview.openTab('Settings');
  await preview.pressButton(t('settings.signOut'));
  await preview.saveScreenshot('sign-out-warning');
}

export const homeScenarios = { 'sign-in': captureSignIn, home: captureHome, uploads: captureUploads };
