import { screen } from '@testing-library/react-native';
import { insertMembership } from '../../../server/dev/factories/accounts';
import { openTab, pressButton, pressDialogButton } from '../page-objects/controls';
import { fillInNearMiss } from '../page-objects/event-form';
import { launchSignedInPhone } from '../page-objects/phone';
import { findReportRow, openListedReport, saveDraft, submitAndWaitUntilSent } from '../page-objects/report-tab';
import { createMember, createProject, serverDatabase } from '../support/server';

async function launchInProjectA() {
  const projectA = await createProject({ name: 'Project A' });
  const projectB = await createProject({ name: 'Project B', orgId: projectA.orgId });
  const member = await createMember(projectA, 'technician');
  await insertMembership(serverDatabase, { projectId: projectB.id, userId: member.id, role: 'technician' });
  await launchSignedInPhone(member);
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
