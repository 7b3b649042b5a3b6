import { screen, waitFor } from '@testing-library/react-native';
import { ScrollView } from 'react-native';
import { listUnsentItems } from '../../src/database/local/queue-items';
import { LIGHT_THEME, SPACING } from '../../src/ui/theme';
import { pressButton } from '../page-objects/controls';
import {
  findPoint,
  getPointOffset,
  launchPhoneOnInspection,
  layOutPoints,
  setResult,
} from '../page-objects/inspections';

async function completeWithSecondPointPending() {
  const { phone } = await launchPhoneOnInspection('technician', 3);
  phone.device.network.setConnected(false);
  layOutPoints();
  await setResult(1, 'OK');
  await setResult(3, 'N/A');
  await pressButton('Complete');
  await screen.findByText('1 point still needs a result');
  return phone;
}

test('queues nothing while a point is pending', async () => {
  const phone = await completeWithSecondPointPending();

  expect(await listUnsentItems(phone.getSession().database)).toEqual([]);
});

test('highlights the pending point alone', async () => {
  await completeWithSecondPointPending();

  expect((await findPoint(2)).getByText('This point has no result yet')).toBeOnTheScreen();
  expect(screen.getByTestId('point-2')).toHaveStyle({ borderColor: LIGHT_THEME.colors.danger });
  expect(screen.getAllByText('This point has no result yet')).toHaveLength(1);
});

test('scrolls to the pending point', async () => {
  ScrollView.prototype.scrollTo.mockClear();

  await completeWithSecondPointPending();

  const expectedPosition = expect.objectContaining({ y: getPointOffset(2) - SPACING.md });
  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith(expectedPosition));
});

test('sends the inspection once the last point has a result', async () => {
  const phone = await completeWithSecondPointPending();
  phone.device.network.setConnected(true);

  await setResult(2, 'OK');
  await pressButton('Complete');

  expect(await screen.findByText('Sent as INS-0001')).toBeOnTheScreen();
});
