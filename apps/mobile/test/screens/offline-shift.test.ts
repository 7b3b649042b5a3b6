import { screen, waitFor } from '@testing-library/react-native';
import { takePhotos } from '../page-objects/attachments';
import { pressButton } from '../page-objects/controls';
import { fillInDailyReport } from '../page-objects/daily-hse-form';
import {
  classifyNcr,
  createInspection,
  findPoint,
  openInspection,
  pressPointButton,
  scrollToPoint,
  setResult,
  typeComment,
} from '../page-objects/inspections';
import { launchSignedInPhone } from '../page-objects/phone';
import { fillInWorkLog } from '../page-objects/work-log-form';
import { createMember, createProject, listServerReports, serverDatabase } from '../support/server';

const POINT_COUNT = 30;
const DEFECT_POINT_NUMBERS = [3, 17];

async function queueReport(buttonName = 'Submit') {
  await pressButton(buttonName);
  await screen.findByText('Saved on this phone. It will be sent when there is coverage');
  await pressButton('Done');
}

async function raiseNcrWithPhoto(pointNumber) {
  await setResult(pointNumber, 'Not OK');
  await typeComment(pointNumber, `Corrosion at point ${pointNumber}.`);
  await takePhotos(1, await findPoint(pointNumber));
  await pressPointButton(pointNumber, 'Raise NCR');
  await pressButton('Use comment and attachments');
  await classifyNcr('Corrosion');
  await queueReport();
}

async function completeInspection() {
  await openInspection();
  for (let pointNumber = 1; pointNumber <= POINT_COUNT; pointNumber++) {
    await scrollToPoint(pointNumber);
    if (DEFECT_POINT_NUMBERS.includes(pointNumber)) await raiseNcrWithPhoto(pointNumber);
    else await setResult(pointNumber, 'OK');
  }
  await queueReport('Complete');
}

async function loadRevisionsByReportNumber(project) {
  const rows = await serverDatabase
    .selectFrom('reports')
    .innerJoin('reportRevisions', 'reportId', 'reports.id')
    .select(['reportNumber', 'reportRevisions.content', 'reportRevisions.attachments'])
    .where('reports.projectId', '=', project.id)
    .execute();
  return Object.fromEntries(rows.map((row) => [row.reportNumber, row]));
}

test("delivers a supervisor's whole offline shift after two restarts", async () => {
  const project = await createProject();
  const supervisor = await createMember(project, 'supervisor');
  const { points } = await createInspection(supervisor, POINT_COUNT);
  const phone = await launchSignedInPhone(supervisor);
  phone.device.network.setConnected(false);
  await phone.restartApp();
  await completeInspection();
  await fillInWorkLog();
  await queueReport();
  await fillInDailyReport();
  await queueReport();
  await phone.restartApp();

  phone.device.network.setConnected(true);

  await waitFor(async () => expect(await listServerReports(project)).toHaveLength(5));
  const photo = { kind: 'photo' };
  const defects = points.filter(({ order }) => DEFECT_POINT_NUMBERS.includes(order));
  const expectedAnswers = points.map((point) => ({ id: point.id, result: defects.includes(point) ? 'not_ok' : 'ok' }));
  expect(await loadRevisionsByReportNumber(project)).toMatchObject({
    'INS-0001': { content: { points: expectedAnswers }, attachments: [photo, photo] },
    'NCR-0001': { content: { inspectionPointId: defects[0].id }, attachments: [photo] },
    'NCR-0002': { content: { inspectionPointId: defects[1].id }, attachments: [photo] },
    'LOG-0001': { content: { startTime: '08:00', endTime: '16:00' } },
    'HSE-0001': { content: { hoursWorked: 48 } },
  });
});
