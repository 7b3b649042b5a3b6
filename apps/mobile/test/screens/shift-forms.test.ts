import { addDays } from '@field-reporting/domain/time';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { insertActivity } from '../../../server/dev/factories/plans';
import { chooseOption, pickDateOrTime, pressButton, typeText } from '../page-objects/controls';
import { fillInDailyReport } from '../page-objects/daily-hse-form';
import { fillInNearMiss } from '../page-objects/event-form';
import { launchSignedInPhone } from '../page-objects/phone';
import { startReport, submitAndWaitUntilSent } from '../page-objects/report-tab';
import { addTeamMember, fillInWorkLog, toggleEndsNextDay } from '../page-objects/work-log-form';
import {
  createMember,
  createProject,
  getServerContent,
  getToday,
  listServerReports,
  serverDatabase,
} from '../support/server';

let project;
let today;

beforeEach(async () => {
  project = await createProject();
  today = getToday(project);
});

async function launchAs(role, values) {
  return launchSignedInPhone(await createMember(project, role, values));
}

describe('the work log form', () => {
  test('shows the worked time as the break is typed', async () => {
    await launchAs('technician');
    await fillInWorkLog('08:00', '16:00');

    await typeText('Break (minutes)', '45');

    expect(await screen.findByText('7 h 15 min')).toBeOnTheScreen();
  });

  test('clears the end time’s error when “Ends next day” is turned on', async () => {
    await launchAs('technician');
    await fillInWorkLog('22:00', '06:00');
    await pressButton('Submit');
    await screen.findByRole('alert');

    await toggleEndsNextDay();

    await waitFor(() => expect(screen.queryByRole('alert')).not.toBeOnTheScreen());
  });

  test('starts from a planned activity', async () => {
    const technician = await createMember(project, 'technician', { displayName: 'First technician' });
    const colleague = await createMember(project, 'technician', { displayName: 'Second technician' });
    const userIds = [technician.id, colleague.id];
    const plan = { date: today, locationId: project.locationId, startTime: '22:00', endTime: '06:00' };
    await insertActivity(serverDatabase, { ...plan, projectId: project.id, userIds, title: 'Oil change' });
    await launchSignedInPhone(technician);

    await pressButton(/^Oil change/);
    await chooseOption('Maintenance');
    await submitAndWaitUntilSent();

    expect(await getServerContent(project, 'work_log')).toMatchObject({
      ...plan,
      memberIds: userIds,
      endsNextDay: true,
      notes: 'Oil change',
    });
  });

  test('finds a person by words of their name in any order', async () => {
    await createMember(project, 'technician', { displayName: 'Técnico de palas' });
    await launchAs('supervisor');
    await startReport('Work log');
    await pressButton('Team');

    await typeText('Search', 'palas de');

    expect(await screen.findByRole('checkbox')).toHaveAccessibleName('Técnico de palas');
  });

  test('lists four names of a larger team', async () => {
    const names = ['B', 'C', 'D', 'E'];
    for (const displayName of names) await createMember(project, 'technician', { displayName });
    await launchAs('technician', { displayName: 'A' });
    await startReport('Work log');

    for (const name of names) await addTeamMember(name);

    expect(await screen.findByText('A, B, C, D and 1 more')).toBeOnTheScreen();
  });

  test('offers the previous log’s team', async () => {
    await createMember(project, 'technician', { displayName: 'Second technician' });
    await launchAs('technician', { displayName: 'First technician' });
    await fillInWorkLog();
    await addTeamMember('Second technician');
    await submitAndWaitUntilSent();

    await startReport('Work log');
    await pressButton('Same team as last time');

    expect(await screen.findByText('First technician, Second technician')).toBeOnTheScreen();
  });
});

describe('the daily HSE form', () => {
  test.each(['7,5', '7.5'])('reads %s as seven and a half hours', async (hoursText) => {
    await launchAs('supervisor');
    await fillInDailyReport(hoursText);

    await submitAndWaitUntilSent();

    expect(await getServerContent(project, 'daily_hse')).toMatchObject({ hoursWorked: 7.5 });
  });

  test('refuses 1.250 hours as ambiguous', async () => {
    await launchAs('supervisor');
    await fillInDailyReport('1.250');

    await pressButton('Submit');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Enter a number such as 7.5 or 1250/);
  });

  test('counts an event that the supervisor cannot read', async () => {
    const technicianPhone = await launchAs('technician');
    await fillInNearMiss();
    await submitAndWaitUntilSent();
    await technicianPhone.quitApp();
    await launchAs('supervisor');

    await startReport('Daily HSE report');

    expect(await screen.findByLabelText('Events')).toHaveDisplayValue('1');
  });

  test('records the work logs whose figures it used', async () => {
    const workLog = await sendWorkLog();

    await startReport('Daily HSE report');
    await pressButton('Use these figures');
    await submitAndWaitUntilSent();

    expect(await getServerContent(project, 'daily_hse')).toMatchObject({
      headcount: 1,
      hoursWorked: 7.5,
      workLogIds: [workLog.id],
    });
  });

  async function sendWorkLog() {
    await launchAs('supervisor');
    await fillInWorkLog('08:00', '15:30');
    await submitAndWaitUntilSent();
    return (await listServerReports(project))[0];
  }

  async function typeFigures() {
    await screen.findByRole('button', { name: 'Use these figures' });
    await typeText('Headcount', '2');
    await typeText('Hours worked', '16');
  }

  test('covers the offered work logs with typed hours', async () => {
    const workLog = await sendWorkLog();
    await startReport('Daily HSE report');

    await typeFigures();
    await submitAndWaitUntilSent();

    expect(await getServerContent(project, 'daily_hse')).toMatchObject({ hoursWorked: 16, workLogIds: [workLog.id] });
  });

  test('covers no work log once the user has switched that off', async () => {
    await sendWorkLog();
    await startReport('Daily HSE report');
    await typeFigures();

    fireEvent.press(await screen.findByRole('switch', { name: 'My report includes these hours', checked: true }));
    await typeText('Hours worked', '17');
    await submitAndWaitUntilSent();

    expect(await getServerContent(project, 'daily_hse')).toMatchObject({ hoursWorked: 17, workLogIds: [] });
  });

  test('moves typed hours to another date without the first date’s work logs', async () => {
    await sendWorkLog();
    await startReport('Daily HSE report');
    await typeFigures();

    await pickDateOrTime('Date', addDays(today, -1));
    await submitAndWaitUntilSent();

    expect(await getServerContent(project, 'daily_hse')).toMatchObject({ hoursWorked: 16, workLogIds: [] });
  });

  test('drops the figures of one day’s work logs when the date changes', async () => {
    await sendWorkLog();
    await startReport('Daily HSE report');
    await pressButton('Use these figures');
    await screen.findByDisplayValue('7.5');

    await pickDateOrTime('Date', addDays(today, -1));

    await waitFor(() => expect(screen.getByLabelText('Hours worked')).toHaveDisplayValue(''));
  });
});
