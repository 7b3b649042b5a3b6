import { screen } from '@testing-library/react-native';
import { readSignInCode } from '../../../server/dev/read-sign-in-code';
import { pressButton, typeText } from '../page-objects/controls';
import { reportNearMiss } from '../page-objects/event-form';
import { launchSignedInPhone, Phone } from '../page-objects/phone';
import { dropRequest } from '../services/support/network-faults';
import { createMember, createProject, server, serverDatabase } from '../support/server';

async function requestCode(phone, email) {
  await phone.launchApp();
  await typeText('Organisation e-mail', email);
  await pressButton('Continue');
}

async function openCodeStep() {
  const { email } = await createMember(await createProject(), 'technician');
  return { email, code: await readSignInCode(server.outputFile, email, () => requestCode(new Phone(), email)) };
}

test('refuses an address that has no account', async () => {
  await requestCode(new Phone(), 'nobody@example.com');

  expect(await screen.findByText('No account for this organisation')).toBeOnTheScreen();
});

test('says that signing in needs a connection', async () => {
  const phone = new Phone();
  phone.device.network.setConnected(false);

  await phone.launchApp();

  expect(await screen.findByText('Connection needed to sign in')).toBeOnTheScreen();
});

test('says that the service is unavailable when the server does not answer', async () => {
  const phone = new Phone();
  phone.device.network.interceptRequest = dropRequest;

  await requestCode(phone, 'technician@example.com');

  expect(await screen.findByText('Sign-in service unavailable, try later')).toBeOnTheScreen();
});

test('shows why a wrong code was refused', async () => {
  const { code } = await openCodeStep();

  await typeText('Sign-in code', code === '000000' ? '000001' : '000000');

  expect(await screen.findByText(/code is wrong/)).toBeOnTheScreen();
});

test('accepts a code that is pasted with other text', async () => {
  const { code } = await openCodeStep();

  await typeText('Sign-in code', `Your sign-in code: ${code} `);

  expect(await screen.findByText('Choose a project')).toBeOnTheScreen();
});

test('signs in with a resent code', async () => {
  const { email } = await openCodeStep();

  await typeText('Sign-in code', await readSignInCode(server.outputFile, email, () => pressButton('Send a new code')));

  expect(await screen.findByText('Choose a project')).toBeOnTheScreen();
});

test('signing in from the banner sends a report written after the session ended', async () => {
  const technician = await createMember(await createProject(), 'technician');
  const phone = await launchSignedInPhone(technician);
  await serverDatabase
    .updateTable('sessions')
    .set({ revokedAt: new Date().toISOString() })
    .where('userId', '=', technician.id)
    .execute();
  await reportNearMiss();
  await screen.findByText(/Sign in again to send your reports/);

  await pressButton('Sign in');
  await phone.signIn(technician);

  expect(await screen.findByText('All sent')).toBeOnTheScreen();
});
