import { screen } from '@testing-library/react-native';
import { pressButton } from '../page-objects/controls';
import { fillInNearMiss } from '../page-objects/event-form';
import { launchSignedInPhone } from '../page-objects/phone';
import { createMember, createProject, listServerReports } from '../support/server';

test('sends an event that was submitted offline once the phone reconnects', async () => {
  const project = await createProject();
  const phone = await launchSignedInPhone(await createMember(project, 'technician'));
  phone.device.network.setConnected(false);
  await fillInNearMiss();
  await pressButton('Submit');
  await screen.findByText(/Saved on this phone/);

  phone.device.network.setConnected(true);

  expect(await screen.findByText('Sent as EVT-0001')).toBeOnTheScreen();
  expect(await listServerReports(project)).toHaveLength(1);
});
