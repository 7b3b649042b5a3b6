import { screen } from '@testing-library/react-native';
import { pressButton, typeText } from '../page-objects/controls';
import {
  classifyNcr,
  findPoint,
  launchPhoneOnInspection,
  pressPointButton,
  setResult,
} from '../page-objects/inspections';

async function raiseNcrOnThirdPoint() {
  await setResult(3, 'Not OK');
  await pressPointButton(3, 'Raise NCR');
}

async function submitNcr() {
  await classifyNcr('Loose bolts');
  await typeText('Description', 'Three bolts have no torque mark.');
  await pressButton('Submit');
}

test('opens the NCR form with the point linked', async () => {
  await launchPhoneOnInspection('supervisor', 4);

  await raiseNcrOnThirdPoint();

  expect(
    await screen.findByRole('button', { name: 'Inspection point', value: { text: 'Check 3, T1' } }),
  ).toBeOnTheScreen();
});

test('shows the NCR badge while the NCR waits for coverage', async () => {
  const { phone } = await launchPhoneOnInspection('supervisor', 4);
  phone.device.network.setConnected(false);
  await raiseNcrOnThirdPoint();

  await submitNcr();
  await pressButton('Done');

  expect(await (await findPoint(3)).findByText('1 NCR')).toBeOnTheScreen();
});

test('counts the NCR once after it has come back by sync', async () => {
  const { phone } = await launchPhoneOnInspection('supervisor', 4);
  await raiseNcrOnThirdPoint();

  await submitNcr();
  await screen.findByText('Sent as NCR-0001');
  await phone.getSession().sync.run();
  await pressButton('Done');

  expect(await (await findPoint(3)).findByText('1 NCR')).toBeOnTheScreen();
});
