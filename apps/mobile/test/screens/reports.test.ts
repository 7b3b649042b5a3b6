import { screen, waitFor } from '@testing-library/react-native';
import { takePhotos } from '../page-objects/attachments';
import { chooseOption, openTab, pressButton, pressDialogButton, typeText } from '../page-objects/controls';
import { fillInNearMiss } from '../page-objects/event-form';
import { launchSignedInPhone } from '../page-objects/phone';
import { findReportRow, openListedReport, saveDraft, submitAndWaitUntilSent } from '../page-objects/report-tab';
import { fillInWorkLog } from '../page-objects/work-log-form';
import { createMember, createProject, serverDatabase } from '../support/server';

let project;

beforeEach(async () => {
  project = await createProject();
});

async function launchAs(role, values) {
  return launchSignedInPhone(await createMember(project, role, values));
}

describe('the Report tab', () => {
  test('lists another person’s work log under Project alone', async () => {
    const technicianPhone = await launchAs('technician', { displayName: 'First technician' });
    await fillInWorkLog();
    await submitAndWaitUntilSent();
    await technicianPhone.quitApp();
    const phone = await launchAs('supervisor');
    phone.device.network.setConnected(false);
    await openTab('Report');
    await screen.findByText('No reports yet');

    await chooseOption('Project');

    expect(await findReportRow(/^Work log, Received, .*First technician/)).toBeOnTheScreen();
  });

  test('narrows the list to the search text', async () => {
    await launchAs('technician');
    await fillInNearMiss('Falta la señal de aviso.');
    await saveDraft();
    await fillInNearMiss('Oil on the deck.');
    await saveDraft();
    await findReportRow(/Oil on the deck/);

    await typeText('Search reports', 'SENAL');

    await waitFor(() => expect(screen.getByRole('button', { name: /^Near miss,/ })).toHaveTextContent(/señal/));
  });

  test('narrows the list to the chosen day', async () => {
    await launchAs('technician');
    await fillInNearMiss();
    await saveDraft();
    await findReportRow(/^Near miss/);

    await pressButton('Date');
    await pressButton('Yesterday');

    expect(await screen.findByText('No reports match')).toBeOnTheScreen();
  });

  test('deletes a draft after confirmation', async () => {
    await launchAs('technician');
    await fillInWorkLog();
    await saveDraft();

    await pressButton('Share or delete this draft');
    await pressDialogButton('Delete');
    await screen.findByText('Delete this report?');
    await pressDialogButton('Delete');

    expect(await screen.findByText('No reports yet')).toBeOnTheScreen();
  });
});

describe('the report detail', () => {
  test('marks a report from a phone whose clock was ahead', async () => {
    const phone = await launchAs('technician');
    phone.device.clock.offsetMs = 10 * 60_000;
    await fillInNearMiss();

    await pressButton('Submit');

    expect(await screen.findByText('The phone’s clock was ahead')).toBeOnTheScreen();
  });
});

describe('after the user has lost the project', () => {
  let phone;

  beforeEach(async () => {
    phone = await launchAs('technician');
    phone.device.network.setConnected(false);
    await fillInNearMiss('A spanner fell from the nacelle.');
  });

  async function removeMembership() {
    await serverDatabase
      .updateTable('projectMemberships')
      .set({ isActive: false })
      .where('projectId', '=', project.id)
      .execute();
    phone.device.network.setConnected(true);
    await phone.getSession().sendAndSync();
  }

  async function submitAndLoseProject() {
    await pressButton('Submit');
    await screen.findByText(/^Saved on this phone/);
    await removeMembership();
    await screen.findByText('Not sent');
  }

  test('a draft can be shared as text', async () => {
    await saveDraft();
    await removeMembership();
    await openTab('Report');

    await pressButton('Share or delete this draft');
    await pressDialogButton('Share');

    await waitFor(() =>
      expect(phone.systemUi.sharedTexts).toEqual([expect.stringMatching(/Location: T1.*A spanner fell/s)]),
    );
  });

  test('a refused report’s photo can be shared', async () => {
    await takePhotos(1);
    await submitAndLoseProject();

    await pressButton('Share');
    await pressDialogButton('Share');

    await waitFor(() => expect(phone.systemUi.sharedFileUris).toHaveLength(1));
  });

  test('a refused report becomes a draft on Edit', async () => {
    await submitAndLoseProject();

    await pressButton('Edit');
    await saveDraft();
    await openListedReport(/^Near miss, .*, Draft/);

    expect(await screen.findByLabelText('Description')).toHaveDisplayValue('A spanner fell from the nacelle.');
  });
});
