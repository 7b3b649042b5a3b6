import { addDays, getProjectTime } from '@field-reporting/domain/time';
import { screen } from '@testing-library/react-native';
import { chooseOption, openTab } from '../page-objects/controls';
import { launchSignedInPhone } from '../page-objects/phone';
import { createMember, createProject, getToday, serverDatabase } from '../support/server';

const HOUR_MS = 60 * 60_000;

/** Opens Home with a wind of 36 km/h, which is 10 m/s, for today and tomorrow. */
async function launchWithForecast() {
  const project = await createProject();
  const today = getToday(project);
  const records = [today, addDays(today, 1)].map((date) => ({ projectId: project.id, date, windSpeedKmh: 36 }));
  await serverDatabase.insertInto('weatherRecords').values(records).execute();
  const phone = await launchSignedInPhone(await createMember(project, 'technician'));
  await screen.findByLabelText('Wind 10.0 m/s');
  return { phone, project };
}

async function restartLater(phone, hourCount) {
  await phone.quitApp();
  phone.device.clock.advanceTime(hourCount * HOUR_MS);
  await phone.launchApp();
}

test('offline, a three-hour-old forecast is shown with its time', async () => {
  const { phone, project } = await launchWithForecast();
  const { fetchedAt } = await serverDatabase
    .selectFrom('weatherCache')
    .select('fetchedAt')
    .where('projectId', '=', project.id)
    .executeTakeFirstOrThrow();
  phone.device.network.setConnected(false);

  await restartLater(phone, 3);

  expect(await screen.findByLabelText('Wind 10.0 m/s')).toBeOnTheScreen();
  expect(screen.getByText(new RegExp(`as of ${getProjectTime(fetchedAt, project.timezone)}`))).toBeOnTheScreen();
  expect(screen.queryByTestId('dialog')).toBeNull();
});

test('a forecast whose days have passed is not shown as today', async () => {
  const { phone } = await launchWithForecast();
  phone.device.network.setConnected(false);

  await restartLater(phone, 72);

  expect(await screen.findByText('Weather unavailable')).toBeOnTheScreen();
});

test('online, opening Home replaces a forecast that is over an hour old', async () => {
  const { phone, project } = await launchWithForecast();
  await serverDatabase
    .updateTable('weatherRecords')
    .set({ windSpeedKmh: 72 })
    .where('projectId', '=', project.id)
    .execute();
  await serverDatabase.deleteFrom('weatherCache').where('projectId', '=', project.id).execute();

  await restartLater(phone, 1.1);

  expect(await screen.findByLabelText('Wind 20.0 m/s')).toBeOnTheScreen();
});

test('a missing gust is not shown as 0', async () => {
  await launchWithForecast();

  expect(screen.getByLabelText('Gust – m/s')).toBeOnTheScreen();
});

test('wind follows the unit in Settings', async () => {
  await launchWithForecast();

  await openTab('Settings');
  await chooseOption('Knots');
  await openTab('Home');

  expect(await screen.findByLabelText('Wind 19 kn')).toBeOnTheScreen();
});
