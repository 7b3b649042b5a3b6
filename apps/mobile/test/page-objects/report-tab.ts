import { fireEvent, screen, within } from '@testing-library/react-native';
import { openTab, pressButton } from './controls';

/** `typeLabel` is the name of a tile, such as "Work log". */
export async function startReport(typeLabel) {
  await openTab('Report');
  // A query by role would also match the listed reports of this type, by their text.
  fireEvent.press(await screen.findByLabelText(typeLabel));
}

/** A row's name is its type, title, state and details, separated by commas. */
export async function findReportRow(name) {
  await openTab('Report');
  return within(await screen.findByTestId('report-list')).findByRole('button', { name });
}

export async function openListedReport(name) {
  await openTab('Report');
  await pressButton(name);
}

/** Ends on the tab from which the form was opened. */
export async function saveDraft() {
  await pressButton('Save draft');
  await screen.findByTestId('tab-Report');
}

/** Waits until the server has the report, and ends on the tab from which the form was opened. */
export async function submitAndWaitUntilSent() {
  await pressButton('Submit');
  await screen.findByText(/^Sent as/);
  await pressButton('Done');
}
