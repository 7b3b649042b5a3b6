import { screen, within } from '@testing-library/react-native';
import { openTab, pressButton, pressDialogButton } from '../page-objects/controls';
import { reportNearMiss } from '../page-objects/event-form';
import { launchSignedInPhone } from '../page-objects/phone';
import { createMember, createProject, listServerReports } from '../support/server';

async function pressSignOutWithTwoPendingItems() {
  const technician = await createMember(await createProject(), 'technician');
  const phone = await launchSignedInPhone(technician);
  phone.device.network.setConnected(false);
  await reportNearMiss('A spanner fell from the nacelle.');
  await reportNearMiss('The hatch was left open.');
  await openTab('Settings');
  await pressButton('Sign out');
  return { phone, technician };
}

test('the warning names both unsent items', async () => {
  await pressSignOutWithTwoPendingItems();

  const dialog = within(await screen.findByTestId('dialog'));
  expect(dialog.getByText('You have 2 unsent items')).toBeOnTheScreen();
  expect(dialog.getByText(/A spanner fell from the nacelle.*The hatch was left open/s)).toBeOnTheScreen();
});

test('cancelling keeps the session', async () => {
  const { phone, technician } = await pressSignOutWithTwoPendingItems();

  await pressDialogButton('Cancel');

  phone.device.network.setConnected(true);
  await openTab('Home');
  await screen.findByText('All sent');
  expect(await listServerReports(technician.project)).toHaveLength(2);
});

test('after signing out, the phone says that reports are still waiting', async () => {
  await pressSignOutWithTwoPendingItems();

  await pressDialogButton('Sign out');

  expect(await screen.findByText('Signed-out accounts have 2 unsent reports')).toBeOnTheScreen();
});
