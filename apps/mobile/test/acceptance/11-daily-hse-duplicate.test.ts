import { screen } from '@testing-library/react-native';
import { listStoredReports } from '../../src/database/stored-reports';
import { pickDateOrTime, pressButton, typeText } from '../page-objects/controls';
import { fillInDailyReport } from '../page-objects/daily-hse-form';
import { launchSignedInPhone } from '../page-objects/phone';
import { saveDraft, startReport, submitAndWaitUntilSent } from '../page-objects/report-tab';
import { createMember, createProject, getToday } from '../support/server';

test('opens today’s draft instead of a new report', async () => {
  await launchSignedInPhone(await createMember(await createProject(), 'supervisor'));
  await fillInDailyReport('48');
  await saveDraft();

  await startReport('Daily HSE report');

  expect(await screen.findByLabelText('Hours worked')).toHaveDisplayValue('48');
});

test('opens today’s report that was sent from another phone', async () => {
  const supervisor = await createMember(await createProject(), 'supervisor');
  const firstPhone = await launchSignedInPhone(supervisor);
  await fillInDailyReport('48');
  await submitAndWaitUntilSent();
  await firstPhone.quitApp();
  await launchSignedInPhone(supervisor);

  await startReport('Daily HSE report');

  expect(await screen.findByLabelText('Hours worked: 48')).toBeOnTheScreen();
});

test('refuses another day’s report whose date is changed to today', async () => {
  const project = await createProject();
  const phone = await launchSignedInPhone(await createMember(project, 'supervisor'));
  await fillInDailyReport();
  await pressButton('Submit');
  await screen.findByText(/^Sent as/);
  await pressButton('Report another day');
  await pressButton('Yesterday, No report');
  await typeText('Headcount', '2');
  await typeText('Hours worked', '16');

  await pickDateOrTime('Date', getToday(project));
  await pressButton('Submit');
  await screen.findByRole('button', { name: 'Submit', busy: false });

  expect(await screen.findByRole('alert')).toHaveTextContent('You already have a daily report for this day');
  expect(await listStoredReports(phone.getSession(), project.id, {})).toHaveLength(1);
});
