import { screen, waitFor, within } from '@testing-library/react-native';
import { Settings } from 'luxon';
import { View } from 'react-native';
import { insertLocation } from '../../../server/dev/factories/accounts';
import { writeToProject } from '../../../server/src/database/change-sequence';
import { listSnapshots } from '../../src/database/local/form-snapshots';
import { listStoredReports } from '../../src/database/stored-reports';
import { GPS_TIMEOUT_MS } from '../../src/services/reports/read-position';
import { chooseOption, pickDateOrTime, pressButton, pressDialogButton, typeText } from '../page-objects/controls';
import { fillInNearMiss } from '../page-objects/event-form';
import { launchSignedInPhone } from '../page-objects/phone';
import { openListedReport, saveDraft, submitAndWaitUntilSent } from '../page-objects/report-tab';
import { createMember, createProject, getServerContent, serverDatabase } from '../support/server';

const DESCRIPTION = 'A spanner fell from the nacelle.';

let project;
let phone;

beforeEach(async () => {
  project = await createProject({ timezone: 'Europe/Madrid', emergencyContactPhone: '+44 1632 960000' });
  phone = await launchSignedInPhone(await createMember(project, 'technician'));
});

afterEach(() => {
  Settings.defaultZone = 'system';
});

function waitForSnapshotCount(expectedCount) {
  return waitFor(async () =>
    expect(await listSnapshots(phone.getSession().database, project.id)).toHaveLength(expectedCount),
  );
}

describe('the form', () => {
  test('sends a near miss after seven taps from Home', async () => {
    await pressButton('Report an event');
    await chooseOption('Near miss');
    await chooseOption('No');
    await chooseOption('2 Minor');
    await pressButton('Location');
    await chooseOption('T1');
    await typeText('Description', DESCRIPTION);
    await pressButton('Submit');

    expect(await screen.findByText('Sent as EVT-0001')).toBeOnTheScreen();
  });

  test('renders no other field on a keystroke', async () => {
    await fillInNearMiss();
    await phone.getSession().waitUntilIdle();
    // A component that renders gives its elements a new props object.
    const listProps = () =>
      ['Near miss', '2 Minor', 'Location', 'Time', 'Immediate action', 'Persons involved', 'Submit'].map(
        (label) => screen.getByLabelText(label).props,
      );
    const propsBefore = listProps();

    await typeText('Description', `${DESCRIPTION} N`);
    await screen.findByDisplayValue(`${DESCRIPTION} N`);

    const changedProps = listProps().filter((props) => !propsBefore.includes(props));
    expect(changedProps.map((props) => props.accessibilityLabel)).toEqual([]);
  });

  test('scrolls to the first invalid field in screen order', async () => {
    await pressButton('Report an event');
    await chooseOption('Near miss');
    const { mock: measureCalls } = View.prototype.measureLayout.mockClear();

    await pressButton('Submit');
    await waitFor(() => expect(measureCalls.contexts.length).toBeGreaterThan(0));

    const scrollTarget = screen.UNSAFE_root.find((node) => node.instance === measureCalls.contexts[0]);
    expect(within(scrollTarget).getByText('Was anyone injured?')).toBeOnTheScreen();
  });
});

describe('a serious event', () => {
  test('offers to call the project’s emergency contact', async () => {
    await pressButton('Report an event');
    await chooseOption('Accident');

    await pressButton('Call +44 1632 960000');

    expect(phone.systemUi.dialedNumbers).toEqual(['+44 1632 960000']);
  });

  test('says that nobody has been told until it is sent', async () => {
    phone.device.network.setConnected(false);
    await fillInNearMiss();
    await chooseOption('4 Major');
    await pressButton('Submit');
    await screen.findByText('Nobody has been told yet');

    phone.device.network.setConnected(true);
    await screen.findByText('Sent as EVT-0001');

    expect(screen.queryByText('Nobody has been told yet')).not.toBeOnTheScreen();
  });
});

describe('the time', () => {
  test.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])(
    'is unchanged by saving with the phone in %s',
    async (phoneZone) => {
      Settings.defaultZone = phoneZone;
      await fillInNearMiss();
      await pickDateOrTime('Date', '2025-07-01');
      await pickDateOrTime('Time', '00:30');
      await saveDraft();

      await openListedReport(/^Near miss/);
      await submitAndWaitUntilSent();

      expect(await getServerContent(project, 'qhsse_event')).toMatchObject({ occurredAt: '2025-06-30T22:30:00.000Z' });
    },
  );
});

describe('the location', () => {
  test('has no GPS position unless the user asks for one', async () => {
    await fillInNearMiss();

    await submitAndWaitUntilSent();

    expect(await getServerContent(project, 'qhsse_event')).toMatchObject({ gps: null });
  });

  test('is no longer invalid once it has a GPS position', async () => {
    await pressButton('Report an event');
    await pressButton('Submit');
    await screen.findByText('Choose a location or use your GPS position');

    await pressButton('Use GPS');

    await waitFor(() => expect(screen.queryByText('Choose a location or use your GPS position')).not.toBeOnTheScreen());
  });

  test('keeps its GPS position when the draft is reopened elsewhere', async () => {
    phone.systemUi.position = { lat: 53.1, lon: 1.2 };
    await fillInNearMiss();
    await pressButton('Use GPS');
    await screen.findByText('53.10000, 1.20000');
    await saveDraft();

    phone.systemUi.position = { lat: 52.6, lon: 1.7 };
    await openListedReport(/^Near miss/);
    await submitAndWaitUntilSent();

    expect(await getServerContent(project, 'qhsse_event')).toMatchObject({ gps: { lat: 53.1, lon: 1.2 } });
  });

  test('offers the system settings when location access is denied', async () => {
    phone.systemUi.permissions.location = false;
    await pressButton('Report an event');

    await pressButton('Use GPS');
    await pressButton('Open settings');

    expect(phone.systemUi.settingsOpenCount).toBe(1);
  });

  test('says when no GPS position arrives within the timeout', async () => {
    phone.systemUi.position = new Promise(() => undefined);
    await pressButton('Report an event');
    await pressButton('Use GPS');
    await screen.findByRole('button', { name: 'Use GPS', busy: true });

    phone.device.clock.advanceTime(GPS_TIMEOUT_MS);

    expect(await screen.findByText('No GPS position')).toBeOnTheScreen();
  });

  test('is offered first after it was used', async () => {
    await insertLocation(serverDatabase, { projectId: project.id, name: 'T0' });
    await phone.getSession().sync.run();
    await fillInNearMiss();
    await saveDraft();

    await pressButton('Report an event');
    await pressButton('Location');

    const options = await screen.findAllByRole('radio', { name: /^T\d$/ });
    expect(options.map((option) => option.props.accessibilityLabel)).toEqual(['T1', 'T0']);
  });

  test('keeps its name in a draft after it is archived', async () => {
    await fillInNearMiss();
    await saveDraft();
    await writeToProject(serverDatabase, project.id, (transaction, changeSequence) =>
      transaction
        .updateTable('locations')
        .set({ isArchived: true, changeSequence })
        .where('id', '=', project.locationId)
        .execute(),
    );
    await phone.getSession().sync.run();

    await openListedReport(/^Near miss/);

    expect(await screen.findByRole('button', { name: 'Location', value: { text: 'T1' } })).toBeOnTheScreen();
  });
});

describe('a restart while typing', () => {
  beforeEach(async () => {
    await pressButton('Report an event');
    await typeText('Description', 'The hatch was');
    phone.device.clock.advanceTime(1000);
    await waitForSnapshotCount(1);
    await phone.restartApp();
  });

  test('keeps the text', async () => {
    await pressButton('Continue');

    expect(await screen.findByLabelText('Description')).toHaveDisplayValue('The hatch was');
  });

  test('lets the user discard the text', async () => {
    await pressButton('Discard');
    await pressDialogButton('Discard');

    await waitFor(() => expect(screen.queryByText('The hatch was')).not.toBeOnTheScreen());
  });
});

test('autosaves without its delay when the app leaves the foreground', async () => {
  await pressButton('Report an event');
  await screen.findByLabelText('Description');
  jest.spyOn(phone.getSession().adapters.clock, 'setTimer').mockReturnValue(() => undefined);
  await typeText('Description', 'The hatch was');

  phone.device.isForeground.setValue(false);

  await waitForSnapshotCount(1);
});

describe('a full phone', () => {
  /** Makes SQLite refuse a kind of write, such as `insert on queue_items`. Returns a function that undoes this. */
  function failWrites(write) {
    const sqlite = phone.device.sqlite.databases.get(`${phone.getSession().user.id}.db`);
    phone.device.logError = () => undefined;
    sqlite.run(`create trigger disk_full before ${write} begin select raise(abort, 'database or disk is full'); end`);
    return () => sqlite.run('drop trigger disk_full');
  }

  test.each([
    ['Save draft', 'insert on local_reports'],
    ['Save draft', 'delete on form_snapshots'],
    ['Submit', 'insert on local_reports'],
    ['Submit', 'update on local_reports'],
    ['Submit', 'insert on queue_items'],
    ['Submit', 'delete on form_snapshots'],
  ])('leaves the report in its form when %s fails to %s', async (buttonName, write) => {
    await fillInNearMiss(DESCRIPTION);
    phone.device.clock.advanceTime(1000);
    await waitForSnapshotCount(1);
    failWrites(write);

    await pressButton(buttonName);
    await screen.findByText('Not saved');
    await pressDialogButton('Close');

    expect(screen.getByLabelText('Description')).toHaveDisplayValue(DESCRIPTION);
    expect(await listStoredReports(phone.getSession(), project.id, {})).toEqual([]);
  });

  test('shows a failed autosave until the next one succeeds', async () => {
    const allowWrites = failWrites('insert on form_snapshots');
    await pressButton('Report an event');
    await typeText('Description', 'The hatch was');
    await screen.findByText(/Your latest changes are not saved/);

    allowWrites();
    await typeText('Description', 'The hatch was open');

    await waitFor(() => expect(screen.queryByText(/Your latest changes are not saved/)).not.toBeOnTheScreen());
  });
});
