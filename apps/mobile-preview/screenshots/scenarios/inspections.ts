import type { PointResult } from '@field-reporting/domain/reports/inspection-report';
import { TOWER_CHECKLIST } from '@field-reporting/server/dev/demo-data/plans';
import type { PreviewPage } from '../preview-page';
import { takePhotos } from './attachments';

const TOWER_CHECK_NAME = new RegExp(`^${TOWER_CHECKLIST.name}`);

async function setResult({ page, t }: PreviewPage, pointNumber: number, result: PointResult): Promise<void> {
  const name = t(`labels.pointResult.${result}`);
  await page.getByTestId(`point-${pointNumber}`).getByRole('radio', { name, exact: true }).click();
}

async function captureInspection(preview: PreviewPage): Promise<void> {
  const { t } = preview;
  await preview.openDemoProject('supervisor');
  await preview.openTab('Inspections');
  await preview.pressButton(TOWER_CHECK_NAME);
  await setResult(preview, 1, 'ok');
  await setResult(preview, 2, 'na');
  await preview.saveScreenshot('inspection');

  await setResult(preview, 3, 'not_ok');
  await preview.typeText(t('labels.field.comment'), 'Three bolts on the second flange have no torque mark.');
  await takePhotos(preview, 2);
  await preview.saveScreenshot('inspection-not-ok');

  await preview.page
    .getByTestId('point-3')
    .getByRole('button', { name: t('inspections.point.raiseNcr') })
    .click();
  await preview.saveScreenshot('ncr-form');
  await preview.pressButton(t('inspections.ncr.copyBoth'));
  await preview.typeText(t('labels.field.title'), 'Flange bolts without torque marks');
  await preview.chooseOption(t('labels.ncrCategory.workmanship'));
  await preview.chooseOption(t('labels.ncrSeverity.major'));
  await preview.saveScreenshot('ncr-form-filled');
  await preview.pressButton(t('forms.submit'));
  await preview.pressButton(t('common.done'));

  await preview.pressButton(t('inspections.complete'));
  await preview.saveScreenshot('inspection-blocked');
  await preview.page.getByLabel(/back$/i).last().click();
  await preview.saveScreenshot('inspection-list');
}

async function captureCompletedInspection(preview: PreviewPage): Promise<void> {
  const { t } = preview;
  await preview.openDemoProject('qhsse');
  await preview.openTab('Inspections');
  await preview.page.getByRole('tab', { name: t('inspections.list.view.missingNcr') }).click();
  await preview.saveScreenshot('inspection-list-ncr-needed');
  await preview.pressButton(TOWER_CHECK_NAME);
  await preview.saveScreenshot('inspection-completed');
  await preview.page.getByTestId('point-5').scrollIntoViewIfNeeded();
  await preview.saveScreenshot('inspection-findings');
  await preview.pressButton(t('inspections.point.raiseNcr'));
  await preview.pressButton(t('labels.field.inspectionPoint'));
  await preview.saveScreenshot('ncr-point-picker');
}

export const inspectionScenarios = {
  inspection: captureInspection,
  'completed-inspection': captureCompletedInspection,
};
