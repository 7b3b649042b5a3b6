import { addDays, buildTimestamp } from '@field-reporting/domain/time';
import { screen, waitForElementToBeRemoved } from '@testing-library/react-native';
import { insertActivity, insertManifest } from '../../../server/dev/factories/plans';
import { pressButton } from '../page-objects/controls';
import { launchSignedInPhone } from '../page-objects/phone';
import { createMember, createProject, getToday, serverDatabase } from '../support/server';

function getTimestamp(project, dayOffset, time) {
  return buildTimestamp(addDays(getToday(project), dayOffset), time, project.timezone);
}

async function createTechnician() {
  return createMember(await createProject(), 'technician');
}

function planActivity({ id, project }, title, dayOffset) {
  return insertActivity(serverDatabase, {
    projectId: project.id,
    locationId: project.locationId,
    userIds: [id],
    title,
    date: addDays(getToday(project), dayOffset),
    startTime: '08:00',
    endTime: '12:00',
  });
}

function planManifest(people, vesselName, dayOffset) {
  return insertManifest(serverDatabase, {
    projectId: people[0].project.id,
    vesselName,
    personIds: people.map(({ id }) => id),
    departAt: getTimestamp(people[0].project, dayOffset, '06:30'),
    returnAt: getTimestamp(people[0].project, dayOffset, '18:00'),
  });
}

test("lists only today's activities", async () => {
  const technician = await createTechnician();
  for (const dayOffset of [-1, 0, 1]) await planActivity(technician, `Service on day ${dayOffset}`, dayOffset);

  await launchSignedInPhone(technician);

  expect(await screen.findByText(/^Service on day/)).toHaveTextContent('Service on day 0');
});

test('lists the manifests of today through the seventh day', async () => {
  const technician = await createTechnician();
  for (const dayOffset of [-1, 0, 7, 8]) await planManifest([technician], `Vessel ${dayOffset}`, dayOffset);

  await launchSignedInPhone(technician);

  const rows = await screen.findAllByText(/^Vessel/);
  expect(rows.map((row) => row.props.children)).toEqual(['Vessel 0 · 1 aboard', 'Vessel 7 · 1 aboard']);
});

test('a manifest opens to show who is aboard', async () => {
  const technician = await createTechnician();
  const supervisor = await createMember(technician.project, 'supervisor', { displayName: 'Test supervisor' });
  await planManifest([technician, supervisor], 'CTV One', 0);
  await launchSignedInPhone(technician);

  await pressButton(/^Today 06:30–18:00/);

  expect(await screen.findByText('Test supervisor')).toBeOnTheScreen();
});

test('pulling down fetches a new activity', async () => {
  const technician = await createTechnician();
  await launchSignedInPhone(technician);
  await planActivity(technician, 'Bolt tensioning', 0);

  screen.getByTestId('home').props.refreshControl.props.onRefresh();

  expect(await screen.findByText('Bolt tensioning')).toBeOnTheScreen();
});

test('an offline start shows the cached plan with its age', async () => {
  const technician = await createTechnician();
  await planActivity(technician, 'Bolt tensioning', 0);
  const phone = await launchSignedInPhone(technician);
  phone.device.network.setConnected(false);

  await phone.restartApp();

  expect(await screen.findByText('Bolt tensioning')).toBeOnTheScreen();
  expect(await screen.findByText(/^Last updated \d\d:\d\d/)).toBeOnTheScreen();
});

test('starts without waiting for any request', async () => {
  const technician = await createTechnician();
  await planActivity(technician, 'Bolt tensioning', 0);
  const phone = await launchSignedInPhone(technician);
  phone.device.network.interceptRequest = () => new Promise(() => undefined);

  await phone.restartApp();

  expect(await screen.findByText('Bolt tensioning')).toBeOnTheScreen();
});

test("shows the next day's activities once the date changes", async () => {
  const technician = await createTechnician();
  await planActivity(technician, 'Bolt tensioning', 1);
  const phone = await launchSignedInPhone(technician);

  phone.device.clock.advanceTime(Date.parse(getTimestamp(technician.project, 1, '06:00')) - Date.now());

  expect(await screen.findByText('Bolt tensioning')).toBeOnTheScreen();
});

test.each([-24, 24])('warns when the clock is %i hours off', async (offsetHours) => {
  const phone = await launchSignedInPhone(await createTechnician());
  phone.device.clock.offsetMs = offsetHours * 60 * 60_000;

  await phone.restartApp();

  expect(await screen.findByText(/clock is wrong/)).toBeOnTheScreen();
});

test('stops showing Offline on return to the foreground when no network event came', async () => {
  const { device } = await launchSignedInPhone(await createTechnician());
  device.network.isMonitorStuckOffline = true;
  device.isForeground.setValue(false);
  await screen.findByText(/^Offline/);

  device.network.isMonitorStuckOffline = false;
  device.isForeground.setValue(true);

  await waitForElementToBeRemoved(() => screen.queryByText(/^Offline/));
});
