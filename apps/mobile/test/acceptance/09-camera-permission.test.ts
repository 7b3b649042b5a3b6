import { screen } from '@testing-library/react-native';
import { openCamera, pressDone, pressSheetButton } from '../page-objects/attachments';
import { pressButton } from '../page-objects/controls';
import { launchSignedInPhone } from '../page-objects/phone';
import { createMember, createProject } from '../support/server';

async function chooseTakePhotoWithoutPermission() {
  const phone = await launchSignedInPhone(await createMember(await createProject(), 'technician'));
  phone.systemUi.permissions.camera = false;
  await pressButton('Report an event');
  await openCamera();
  return phone;
}

describe('Take photo, with the camera permission denied', () => {
  test('explains why the camera is needed', async () => {
    await chooseTakePhotoWithoutPermission();

    expect(await screen.findByText(/The camera is needed to photograph what you report/)).toBeOnTheScreen();
  });

  test('links to the system settings', async () => {
    const phone = await chooseTakePhotoWithoutPermission();

    await pressSheetButton('Open settings');

    expect(phone.systemUi.settingsOpenCount).toBe(1);
  });

  test('still attaches a photo from the library', async () => {
    await chooseTakePhotoWithoutPermission();

    await pressSheetButton('Choose from library');
    await pressDone();

    expect(await screen.findByRole('button', { name: 'Open Photo 1' })).toBeOnTheScreen();
  });

  test('opens the camera once the permission is granted', async () => {
    const phone = await chooseTakePhotoWithoutPermission();
    await pressSheetButton('Open settings');
    phone.systemUi.permissions.camera = true;

    await pressSheetButton('Take photo');

    expect(await screen.findByRole('button', { name: 'Shutter' })).toBeOnTheScreen();
  });
});
