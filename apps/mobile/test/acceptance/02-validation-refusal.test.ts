import { screen } from '@testing-library/react-native';
import { openTab, pressButton, pressDialogButton } from '../page-objects/controls';
import { reportNearMiss } from '../page-objects/event-form';
import { launchSignedInPhone } from '../page-objects/phone';
import { createMember, createProject, listServerReports, serverDatabase } from '../support/server';

/** Submits an event whose location the server does not have, and opens Uploads. */
async function submitRefusedEvent() {
  const project = await createProject();
  await launchSignedInPhone(await createMember(project, 'technician'));
  const location = await serverDatabase
    .deleteFrom('locations')
    .where('id', '=', project.locationId)
    .returningAll()
    .executeTakeFirstOrThrow();
  await reportNearMiss('The hatch was left open.');
  await openTab('Uploads');
  await screen.findByText('Failed (1)');
  return { project, location };
}

test("a refused report fails at once with the server's text", async () => {
  await submitRefusedEvent();

  expect(screen.getByText('1 failed attempt')).toBeOnTheScreen();
  expect(screen.getByText(/is not in this project/)).toBeOnTheScreen();
});

test.each(['Retry', 'Retry all'])('%s sends a refused report once its cause is fixed', async (buttonName) => {
  const { project, location } = await submitRefusedEvent();
  await serverDatabase.insertInto('locations').values(location).execute();

  await pressButton(buttonName);

  await screen.findByText('Nothing to send');
  expect(await listServerReports(project)).toHaveLength(1);
});

test('Edit opens a refused report in its form', async () => {
  await submitRefusedEvent();

  await pressButton('Edit');

  expect(await screen.findByDisplayValue('The hatch was left open.')).toBeOnTheScreen();
});

test('Delete removes a refused report after confirmation', async () => {
  await submitRefusedEvent();

  await pressButton('Delete');
  await pressDialogButton('Delete');

  expect(await screen.findByText('Nothing to send')).toBeOnTheScreen();
});
