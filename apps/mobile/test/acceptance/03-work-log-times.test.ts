import { screen } from '@testing-library/react-native';
import { listStoredReports } from '../../src/database/stored-reports';
import { pressButton } from '../page-objects/controls';
import { launchSignedInPhone } from '../page-objects/phone';
import { submitAndWaitUntilSent } from '../page-objects/report-tab';
import { fillInWorkLog, toggleEndsNextDay } from '../page-objects/work-log-form';
import { createMember, createProject, listServerReports } from '../support/server';

test.each(['Save draft', 'Submit'])('%s refuses a work log from 14:00 to 13:00', async (buttonName) => {
  const project = await createProject();
  const phone = await launchSignedInPhone(await createMember(project, 'technician'));
  await fillInWorkLog('14:00', '13:00');

  await pressButton(buttonName);

  expect(await screen.findByRole('alert')).toHaveTextContent(/The end must be later than the start/);
  expect(await listStoredReports(phone.getSession(), project.id, {})).toEqual([]);
});

test('accepts 14:00 to 13:00 once the user confirms that it ends next day', async () => {
  const project = await createProject();
  await launchSignedInPhone(await createMember(project, 'technician'));
  await fillInWorkLog('14:00', '13:00');

  await toggleEndsNextDay();
  await submitAndWaitUntilSent();

  expect(await listServerReports(project)).toHaveLength(1);
});
