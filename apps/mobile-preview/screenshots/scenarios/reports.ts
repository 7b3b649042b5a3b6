import { REPORT_TYPES } from '@field-reporting/domain/reports/report-content';
import type { PreviewPage } from '../preview-page';

async function pickTime(preview: PreviewPage, label: string, time: string): Promise<void> {
  await preview.pressButton(label);
  await preview.page.getByTestId('date-time-picker').fill(time);
}

async function captureEventForm(preview: PreviewPage): Promise<void> {
  const { t } = preview;
  await preview.openDemoProject('technician');
  await preview.pressButton(t('home.reportEvent'));
  await preview.chooseOption(t('labels.eventType.near_miss'));
  await preview.saveScreenshot('event-form');
  await preview.pressButton(t('forms.submit'));
  await preview.saveScreenshot('event-form-errors');
  await preview.pressButton(t('labels.field.location'));
  await preview.saveScreenshot('location-picker');
  await preview.chooseOption('T1');
  await preview.waitForModalToClose();
  await preview.chooseOption(t('labels.no'));
  await preview.chooseOption(`4 ${t('labels.eventSeverity.4')}`);
  await preview.pressButton(t('forms.event.useGps'));
  await preview.saveScreenshot('event-form-serious');
  await preview.typeText(t('labels.field.description'), 'A shackle fell from the davit crane and landed on the deck.');
  await preview.setConnected(false);
  await preview.pressButton(t('forms.submit'));
  await preview.saveScreenshot('event-unsent');
}

async function captureWorkLogForm(preview: PreviewPage): Promise<void> {
  const { t } = preview;
  await preview.pressButton(t('labels.reportType.work_log'));
  await preview.saveScreenshot('work-log-form');
  await preview.pressButton(t('labels.field.team'));
  await preview.page.getByRole('checkbox', { checked: false }).first().click();
  await preview.saveScreenshot('team-picker');
  await preview.pressButton(t('forms.workLog.teamDone', { total: 2 }));
  await preview.waitForModalToClose();
  await preview.pressButton(t('labels.field.location'));
  await preview.chooseOption('T1');
  await preview.waitForModalToClose();
  await preview.chooseOption(t('labels.workPhase.maintenance'));
  await pickTime(preview, t('labels.field.startTime'), '07:00');
  await pickTime(preview, t('labels.field.endTime'), '15:45');
  await preview.typeText(t('labels.field.breakMinutes'), '30');
  await preview.scrollContent(2000);
  await preview.saveScreenshot('work-log-form-times');
  await preview.setConnected(false);
  await preview.pressButton(t('forms.submit'));
  await preview.pressButton(t('common.done'));
}

async function captureDailyHseForm(preview: PreviewPage): Promise<void> {
  const { t } = preview;
  await preview.pressButton(t('labels.reportType.daily_hse'));
  await preview.saveScreenshot('daily-hse-form');
  await preview.pressButton(t('forms.daily.useOffer'));
  await preview.pressButton(t('forms.saveDraft'));
  await preview.saveScreenshot('report-tab');
  await preview.pressButton(t('labels.reportType.daily_hse'));
  await preview.pressButton(t('forms.daily.anotherDay'));
  await preview.saveScreenshot('daily-hse-another-day');
}

async function captureShiftEnd(preview: PreviewPage): Promise<void> {
  await preview.openDemoProject('supervisor');
  await preview.openTab('Report');
  await captureWorkLogForm(preview);
  await captureDailyHseForm(preview);
}

async function captureProjectReports(preview: PreviewPage): Promise<void> {
  const { t } = preview;
  await preview.openDemoProject('qhsse');
  await preview.openTab('Report');
  await preview.chooseOption(t('reports.project'));
  await preview.scrollContent(260);
  await preview.saveScreenshot('report-list');
  for (const type of REPORT_TYPES) {
    await preview.pressButton(t('labels.field.type'));
    await preview.page
      .getByRole('dialog')
      .getByLabel(t(`labels.reportType.${type}`))
      .click();
    await preview.waitForModalToClose();
    await preview.pressButton(/[A-Z]+-\d{4}/);
    await preview.saveScreenshot(`report-detail-${type.replace('_', '-')}`);
    await preview.pressButton(t('common.done'));
  }
  await preview.pressButton(t('labels.field.date'));
  await preview.saveScreenshot('report-date-filter');
  await preview.pressButton(t('reports.lastDays', { total: 7 }));
  await preview.typeText(t('reports.search'), 'helicopter');
  await preview.saveScreenshot('report-list-no-matches');
}

export const reportScenarios = {
  event: captureEventForm,
  'shift-end': captureShiftEnd,
  reports: captureProjectReports,
};
