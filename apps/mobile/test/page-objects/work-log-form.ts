import { fireEvent, screen } from '@testing-library/react-native';
import { chooseOption, pickDateOrTime, pressButton } from './controls';
import { startReport } from './report-tab';

/** From any tab, opens the work log form and fills in every required field. */
export async function fillInWorkLog(startTime = '08:00', endTime = '16:00') {
  await startReport('Work log');
  await screen.findByRole('button', { name: 'Team' });
  await pressButton('Location');
  await chooseOption('T1');
  await chooseOption('Maintenance');
  await pickDateOrTime('Start time', startTime);
  await pickDateOrTime('End time', endTime);
}

export async function addTeamMember(name) {
  await pressButton('Team');
  fireEvent.press(await screen.findByRole('checkbox', { name }));
  await pressButton(/^Done/);
}

export async function toggleEndsNextDay() {
  fireEvent.press(await screen.findByRole('switch', { name: 'Ends next day' }));
}
