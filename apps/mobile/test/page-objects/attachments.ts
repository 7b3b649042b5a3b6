import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { pressDialogButton } from './controls';

// `scope` is `within(card)` on a screen that has several attachment editors.

export async function pressSheetButton(name) {
  const sheet = within(await screen.findByTestId('attachment-modal'));
  fireEvent.press(await sheet.findByRole('button', { name, disabled: false }));
}

export async function openAttachmentSheet(scope = screen) {
  fireEvent.press(await scope.findByRole('button', { name: 'Attach' }));
}

export async function openCamera(scope = screen) {
  fireEvent.press(await scope.findByRole('button', { name: 'Take photo' }));
}

/** Closes the sheet or the camera. */
export async function pressDone() {
  await pressSheetButton('Done');
  await waitFor(() => expect(screen.queryAllByTestId('attachment-modal').length).toBe(0));
}

function countAttachments(scope = screen) {
  return scope.queryAllByTestId('attachment').length;
}

export function waitForAttachmentCount(expectedCount, scope = screen) {
  return waitFor(() => expect(countAttachments(scope)).toBe(expectedCount));
}

/** Takes photos in a row, and waits until the form shows them. */
export async function takePhotos(photoCount = 1, scope = screen) {
  const expectedCount = countAttachments(scope) + photoCount;
  await openCamera(scope);
  for (let photoNumber = 1; photoNumber <= photoCount; photoNumber++) {
    await pressSheetButton('Shutter');
    await screen.findByLabelText(`Photos taken: ${photoNumber}`);
  }
  await pressDone();
  await waitForAttachmentCount(expectedCount, scope);
}

/** Attaches the fake picker's one document, "Permit to work.pdf". */
export async function chooseDocument() {
  const expectedCount = countAttachments() + 1;
  await pickFromSheet(/^Pick a document/);
  await waitForAttachmentCount(expectedCount);
}

/** `name` is "Photo 1" or a document's file name. */
export async function removeAttachment(name, scope = screen) {
  fireEvent.press(await scope.findByRole('button', { name: `Remove ${name}` }));
  await pressDialogButton('Remove');
}

export async function pickFromSheet(optionName) {
  await openAttachmentSheet();
  await pressSheetButton(optionName);
  await pressDone();
}
