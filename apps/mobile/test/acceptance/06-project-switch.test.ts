import { screen } from '@testing-library/react-native';
import { insertMembership } from '../../../server/dev/factories/accounts';
import { openTab, pressButton, pressDialogButton } from '../page-objects/controls';
import { fillInNearMiss, reportNearMiss } from '../page-objects/event-form';
import { launchSignedInPhone } from '../page-objects/phone';
import { findReportRow, openListedReport, saveDraft, submitAndWaitUntilSent } from '../page-objects/report-tab';
import { createMember, createProject, serverDatabase } from '../support/server';

async function launchInProjectA() {
  const projectA = await createProject({ name: 'Project A' });
  const projectB = await createProject({ name: 'Project B', orgId: projectA.orgId });
  const member = await createMember(projectA, 'technician');
  await insertMembership(serverDatabase, { projectId: projectB.id, userId: member.id, role: 'technician' });
  return launchSignedInPhone(member);
}

async function chooseProject(name) {
  await pressButton(new RegExp(`^${name},`));
  await screen.findByRole('button', { name: `Switch project, ${name}` });
}

async function switchProject(name) {
  await pressButton(/^Switch project/);
  await chooseProject(name);
}

test('lists none of project A’s reports in project B', async () => {
  await launchInProjectA();
  await fillInNearMiss('Sent from project A.');
  await submitAndWaitUntilSent();
  await fillInNearMiss('Drafted in project A.');
  await saveDraft();

  await switchProject('Project B');
  await openTab('Report');

  expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
});

test('has project A’s draft intact after switching back', async () => {
  await launchInProjectA();
  await fillInNearMiss('Drafted in project A.');
  await saveDraft();

  await switchProject('Project B');
  await switchProject('Project A');
  await openListedReport(/^Near miss, .*, Draft/);

  expect(await screen.findByLabelText('Description')).toHaveDisplayValue('Drafted in project A.');
});

test('offers to save an open form before switching', async () => {
  await launchInProjectA();
  await fillInNearMiss('Drafted in project A.');

  await pressButton(/^Switch project/);
  await pressDialogButton('Save draft');
  await chooseProject('Project B');
  await switchProject('Project A');

  expect(await findReportRow(/Drafted in project A/)).toBeOnTheScreen();
});

describe('in project B, an unsent item of project A', () => {
  beforeEach(async () => {
    const phone = await launchInProjectA();
    phone.device.network.setConnected(false);
    await reportNearMiss('Queued in project A.');
    await switchProject('Project B');
  });

  test('is one line on Uploads', async () => {
    await openTab('Uploads');

    expect(await screen.findByRole('button', { name: '1 unsent in other projects' })).toBeOnTheScreen();
    expect(screen.queryByText('Queued in project A.')).not.toBeOnTheScreen();
  });

  test('counts in the sign-out warning', async () => {
    await openTab('Settings');
    await pressButton('Sign out');

    expect(await screen.findByText('You have 1 unsent item')).toBeOnTheScreen();
  });
});
