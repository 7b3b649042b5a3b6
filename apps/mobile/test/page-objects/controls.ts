import { fireEvent, screen, within } from '@testing-library/react-native';

export async function pressButton(name) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function chooseOption(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

/** `value` is `YYYY-MM-DD` or `HH:mm`. */
export async function pickDateOrTime(label, value) {
  await pressButton(label);
  fireEvent.changeText(await screen.findByTestId('date-time-picker'), value);
}

export async function pressDialogButton(name) {
  fireEvent.press(within(await screen.findByTestId('dialog')).getByRole('button', { name }));
}

export async function openTab(routeName) {
  fireEvent.press(await screen.findByTestId(`tab-${routeName}`));
}
