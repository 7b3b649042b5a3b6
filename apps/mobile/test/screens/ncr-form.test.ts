import { screen } from '@testing-library/react-native';
import { insertLocation } from '../../../server/dev/factories/accounts';
import { takePhotos } from '../page-objects/attachments';
import { chooseOption, openTab, pressButton, typeText } from '../page-objects/controls';
import {
  classifyNcr,
  createInspection,
  findPoint,
  launchPhoneOnInspection,
  openInspection,
  pressPointButton,
  setResult,
  typeComment,
} from '../page-objects/inspections';
import { launchSignedInPhone } from '../page-objects/phone';
import { createMember, createProject, listServerReports, serverDatabase } from '../support/server';

const COMMENT = 'Three bolts have no torque mark.';

async function recordDefect() {
  await setResult(1, 'Not OK');
  await typeComment(1, COMMENT);
  await takePhotos(1, await findPoint(1));
}

async function sendNcr(project) {
  await classifyNcr('Loose bolts');
  await pressButton('Submit');
  await screen.findByText('Sent as NCR-0001');
  const { id } = (await listServerReports(project)).find(({ type }) => type === 'ncr');
  return serverDatabase.selectFrom('reportRevisions').selectAll().where('reportId', '=', id).executeTakeFirstOrThrow();
}

/** Plans "Check 1" at T1 and "Blade tip" at T2, then opens the point picker at T2. */
async function openPickerAtSecondTurbine() {
  const project = await createProject();
  const supervisor = await createMember(project, 'supervisor');
  const location = await insertLocation(serverDatabase, { projectId: project.id, name: 'T2' });
  await createInspection(supervisor, 1);
  const inspection = await createInspection(supervisor, 1, { locationId: location.id, pointLabels: ['Blade tip'] });
  await launchSignedInPhone(supervisor);
  await openTab('Report');
  await pressButton('NCR');
  await pressButton('Inspection point');
  await chooseOption('T2');
  return { project, inspection };
}

test("lists only the chosen location's points", async () => {
  await openPickerAtSecondTurbine();

  expect(await screen.findByRole('radio', { name: 'Blade tip' })).toBeOnTheScreen();
  expect(screen.queryAllByRole('radio', { name: 'Check 1' }).length).toBe(0);
});

test('links the NCR to the picked point', async () => {
  const { project, inspection } = await openPickerAtSecondTurbine();
  await chooseOption('Blade tip');
  await typeText('Description', COMMENT);

  const { content } = await sendNcr(project);

  expect(content.inspectionPointId).toBe(inspection.points[0].id);
});

test("sends copies of the point's evidence while its inspection is still a draft", async () => {
  const { project } = await launchPhoneOnInspection('supervisor', 2);
  await recordDefect();
  await pressPointButton(1, 'Raise NCR');

  await pressButton('Use comment and attachments');

  expect(await sendNcr(project)).toMatchObject({ content: { description: COMMENT }, attachments: [{ kind: 'photo' }] });
  expect(await listServerReports(project)).toHaveLength(1);
});

test("copies a technician's evidence from the server", async () => {
  const { phone, project } = await launchPhoneOnInspection('technician', 1);
  await recordDefect();
  await pressButton('Complete');
  await screen.findByText('Sent as INS-0001');
  await phone.quitApp();
  await launchSignedInPhone(await createMember(project, 'supervisor'));
  await openInspection('NCR needed, 1');
  await pressPointButton(1, 'Raise NCR');

  await pressButton('Use comment and attachments');

  expect(await sendNcr(project)).toMatchObject({ content: { description: COMMENT }, attachments: [{ kind: 'photo' }] });
});

test("continues a point's NCR draft instead of starting another", async () => {
  await launchPhoneOnInspection('supervisor', 1);
  await pressPointButton(1, 'Raise NCR');
  await typeText('Title', 'Loose bolts');
  await pressButton('Save draft');

  await pressPointButton(1, 'Continue NCR');

  expect(await screen.findByDisplayValue('Loose bolts')).toBeOnTheScreen();
});
