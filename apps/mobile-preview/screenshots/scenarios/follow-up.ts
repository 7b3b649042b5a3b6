import type { PreviewPage } from '../preview-page';
import { takePhotos } from './attachments';

// No scenario lets an entry or a report reach the server, so the demo data stays the same for the next.

async function scrollToHeading({ page }: PreviewPage, name: string): Promise<void> {
  await page.getByRole('heading', { name, exact: true }).evaluate((heading) => heading.scrollIntoView());
}

async function captureActionCompletion(preview: PreviewPage): Promise<void> {
  const { page, t } = preview;
  await preview.openDemoProject('technician');
  await scrollToHeading(preview, t('followUp.toCorrect'));
  await preview.saveScreenshot('home-follow-up');
  await preview.pressButton(/^Replace the gas strut/);
  await preview.saveScreenshot('action');
  await preview.setConnected(false);
  await preview.pressButton(t('followUpLabels.button.complete_action'));
  await preview.typeText(t('followUpLabels.field.note'), 'New strut fitted. The latch held in ten tests.');
  await takePhotos(preview, 2);
  await preview.saveScreenshot('action-form');
  await preview.pressButton(t('followUpLabels.button.complete_action'));
  await preview.saveScreenshot('action-unsent');

  const error = { code: 'action_finished', message: '', userMessage: 'This action was cancelled.' };
  const refusal = { status: 409, json: { error }, headers: { 'Access-Control-Allow-Origin': '*' } };
  await page.route('**/follow-ups/*', (route) => route.fulfill(refusal));
  await preview.setConnected(true);
  await page.getByText(error.userMessage).waitFor();
  await preview.saveScreenshot('action-failed');
}

async function captureCorrection(preview: PreviewPage): Promise<void> {
  const { t } = preview;
  await preview.openDemoProject('technician');
  await preview.pressButton(/Please correct the end time/);
  await preview.saveScreenshot('report-returned');
  await preview.setConnected(false);
  await preview.pressButton(t('followUp.correct'));
  await preview.saveScreenshot('correction-form');
  await preview.pressButton(t('forms.submit'));
  await preview.saveScreenshot('correction-unsent');
}

async function captureInvestigation(preview: PreviewPage): Promise<void> {
  const { t } = preview;
  await preview.openDemoProject('qhsse');
  await preview.openTab('Report');
  await preview.chooseOption(t('reports.project'));
  await preview.typeText(t('reports.search'), 'yaw deck hatch');
  await preview.pressButton(/yaw deck hatch fell/);
  await preview.saveScreenshot('accident');
  await preview.setConnected(false);
  await scrollToHeading(preview, t('followUpLabels.field.rootCause'));
  await preview.saveScreenshot('accident-actions');
  await preview.pressButton(t('followUpLabels.button.reject_action'));
  await preview.typeText(t('followUpLabels.field.reason'), 'The night shift has not been briefed.');
  await preview.saveScreenshot('rejection-form');
  await preview.pressButton(t('followUpLabels.button.reject_action'));
  await scrollToHeading(preview, t('followUpLabels.field.actions'));
  await preview.saveScreenshot('accident-action-rejected');
  await preview.pressButton(t('followUpLabels.button.comment'));
  await preview.typeText(t('followUp.type.comment'), 'The struts on T3 look the same.');
  await takePhotos(preview, 1);
  await preview.pressButton(t('followUp.send'));
  await scrollToHeading(preview, t('reports.history'));
  await preview.scrollContent(10_000);
  await preview.saveScreenshot('accident-history');
  await preview.pressButton(t('common.done'));
  await preview.saveScreenshot('report-list-unsent-entry');
  await preview.openTab('Uploads');
  await preview.saveScreenshot('uploads-entries');
}

async function captureWorkLogReview(preview: PreviewPage): Promise<void> {
  const { page, t } = preview;
  await preview.openDemoProject('supervisor');
  await preview.openTab('Report');
  await preview.saveScreenshot('report-tab-review');
  await page.getByTestId('review-link').click();
  await page.getByRole('checkbox').nth(0).click();
  await page.getByRole('checkbox').nth(1).click();
  await preview.saveScreenshot('work-log-review');
  await preview.pressButton(/^\d\d:\d\d–/);
  await preview.saveScreenshot('work-log-decision');
  await preview.setConnected(false);
  await preview.pressButton(t('followUpLabels.button.approve'));
  await preview.saveScreenshot('work-log-approved');
}

async function captureAlert(preview: PreviewPage): Promise<void> {
  const { page, t } = preview;
  await preview.openDemoProject('technician');
  // The report's own request gets no answer.
  await page.route('**/reports/qhsse_event/*', () => undefined);
  await preview.pressButton(t('home.reportEvent'));
  await preview.chooseOption(t('labels.eventType.accident'));
  await preview.pressButton(t('labels.field.location'));
  await preview.chooseOption('T1');
  await preview.waitForModalToClose();
  await preview.typeText(t('labels.field.description'), 'A technician slipped on the boat landing.');
  await preview.chooseOption(t('labels.yes'));
  await preview.chooseOption(`4 ${t('labels.eventSeverity.4')}`);
  await preview.pressButton(t('forms.submit'));
  await page.getByText(t('followUp.alerted')).waitFor();
  await preview.saveScreenshot('event-alerted');
}

export const followUpScenarios = {
  action: captureActionCompletion,
  correction: captureCorrection,
  investigation: captureInvestigation,
  'work-log-review': captureWorkLogReview,
  alert: captureAlert,
};
