import { screen } from '@testing-library/react-native';
import { DARK_THEME } from '../../src/ui/theme';
import { chooseOption, openTab } from '../page-objects/controls';
import { launchSignedInPhone, Phone } from '../page-objects/phone';
import { createMember, createProject } from '../support/server';

async function openSettings() {
  const phone = await launchSignedInPhone(await createMember(await createProject(), 'technician'));
  await openTab('Settings');
  return phone;
}

test('choosing Spanish changes the labels of screens that are already open', async () => {
  await openSettings();

  await chooseOption('Español');

  expect(await screen.findByRole('button', { name: 'Cerrar sesión' })).toBeOnTheScreen();
  await openTab('Home');
  expect(await screen.findByRole('button', { name: 'Notificar un suceso' })).toBeOnTheScreen();
});

test('choosing Dark applies the dark theme without a restart', async () => {
  await openSettings();

  await chooseOption('Dark');

  await screen.findByRole('radio', { name: 'Dark', checked: true });
  expect(screen.getByTestId('app-root')).toHaveStyle({ backgroundColor: DARK_THEME.colors.background });
});

test('the chosen language persists after a restart', async () => {
  const phone = await openSettings();
  await chooseOption('Español');
  await screen.findByText('Idioma');

  await phone.restartApp();

  expect(await screen.findByText('Notificar un suceso')).toBeOnTheScreen();
});

test("the language follows the device's by default", async () => {
  const phone = new Phone();
  phone.device.languageTag = 'es-MX';

  await phone.launchApp();

  expect(await screen.findByText('Continuar')).toBeOnTheScreen();
});
