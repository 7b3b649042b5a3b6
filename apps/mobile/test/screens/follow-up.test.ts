import { act, fireEvent, screen } from '@testing-library/react-native';
import { readSignInCode } from '../../../server/dev/read-sign-in-code';
import { takePhotos } from '../page-objects/attachments';
import { openTab, pressButton, typeText } from '../page-objects/controls';
import { launchSignedInPhone } from '../page-objects/phone';
import { openListedReport } from '../page-objects/report-tab';
import { getPastDate } from '../services/support/crew';
import { buildAssignment, listServerEntries, recordChange } from '../services/support/follow-up';
import { HeadlessPhone } from '../services/support/headless-phone';
import { respondWithError } from '../services/support/network-faults';
import { buildEvent, buildWorkLog } from '../services/support/report-inputs';
import { createMember, createProject, listServerReports, server, serverDatabase } from '../support/server';

let project;
let technician;
let qhssePhone;
let technicianPhone;

async function launchHeadlessPhone(user) {
  const phone = new HeadlessPhone({
    url: server.url,
    fetch: globalThis.nodeFetch,
    readSignInCode: (email, requestCode) => readSignInCode(server.outputFile, email, requestCode),
  });
  await phone.launchApp();
  await phone.signIn(user);
  return phone;
}

beforeEach(async () => {
  project = await createProject();
  technician = await createMember(project, 'technician');
  technicianPhone = await launchHeadlessPhone(technician);
  qhssePhone = await launchHeadlessPhone(await createMember(project, 'qhsse'));
});

afterEach(() => {
  technicianPhone.disposeDevice();
  qhssePhone.disposeDevice();
});

function submitWorkLog(dayCount) {
  return technicianPhone.submitReport(
    buildWorkLog(project, { date: getPastDate(dayCount), memberIds: [technician.id] }),
  );
}

test('an action completed offline shows on Home as unsent', async () => {
  await recordChange(qhssePhone, await qhssePhone.submitReport(buildEvent(project)), buildAssignment(technician));
  const phone = await launchSignedInPhone(technician);
  act(() => phone.device.network.setConnected(false));

  await pressButton(/^Replace the hatch strut., To do/);
  await pressButton('Complete action');
  await typeText('Note', 'Replaced and tested.');
  await takePhotos();
  await pressButton('Complete action');
  await pressButton('Done');

  expect(await screen.findByRole('button', { name: /Awaiting verification, Not sent yet/ })).toBeOnTheScreen();
  expect(screen.getByText('1 unsent')).toBeOnTheScreen();
});

test('a comment survives a kill while it is typed', async () => {
  await technicianPhone.submitReport(buildEvent(project));
  const phone = await launchSignedInPhone(technician);
  await openListedReport(/^Near miss, A spanner/);
  await pressButton('Add comment');
  await typeText('Comment', 'The lanyard was');
  await act(async () => phone.device.clock.advanceTime(1000));

  await phone.restartApp();
  await pressButton('Continue');

  expect(await screen.findByDisplayValue('The lanyard was')).toBeOnTheScreen();
});

test('a refused comment is edited from Uploads', async () => {
  const report = await technicianPhone.submitReport(buildEvent(project));
  const phone = await launchSignedInPhone(technician);
  const { interceptRequest } = phone.device.network;
  phone.device.network.interceptRequest = respondWithError(422);
  await openListedReport(/^Near miss, A spanner/);
  await pressButton('Add comment');
  await typeText('Comment', 'First');
  await pressButton('Send');
  await screen.findByText('Not sent: Comment');
  await pressButton('Done');
  phone.device.network.interceptRequest = interceptRequest;

  await openTab('Uploads');
  await pressButton('Edit');
  await typeText('Comment', 'Edited');
  await pressButton('Send');

  await screen.findByText('Nothing to send');
  expect(await listServerEntries({ database: serverDatabase }, report)).toMatchObject([{ change: { text: 'Edited' } }]);
});

test('a supervisor approves only the ticked work logs', async () => {
  for (const dayCount of [2, 3, 4]) await submitWorkLog(dayCount);
  const phone = await launchSignedInPhone(await createMember(project, 'supervisor'));
  await openTab('Report');
  await pressButton('3 work logs to review');

  await pressButton('Select all');
  fireEvent.press(screen.getAllByRole('checkbox')[0]);
  await pressButton('Approve 2 work logs');

  await screen.findByRole('checkbox');
  await phone.getSession().waitUntilIdle();
  expect((await listServerReports(project)).map(({ status }) => status)).toEqual(['received', 'approved', 'approved']);
});

test('the author corrects a returned work log from Home', async () => {
  const log = await submitWorkLog(2);
  await recordChange(qhssePhone, log, { type: 'return', revision: 1, reason: 'The break was an hour.' });
  await launchSignedInPhone(technician);

  await pressButton(/The break was an hour/);
  await pressButton('Correct and resubmit');
  await screen.findByText(/^Correcting/);
  await typeText('Break (minutes)', '60');
  await pressButton('Submit');

  await screen.findByText(/^Sent as/);
  expect(await listServerReports(project)).toContainEqual(expect.objectContaining({ replacesReportId: log.id }));
});
