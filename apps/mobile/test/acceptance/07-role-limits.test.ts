import { screen } from '@testing-library/react-native';
import { openTab } from '../page-objects/controls';
import { launchSignedInPhone } from '../page-objects/phone';
import { createMember, createProject } from '../support/server';

const ALL_ENTRIES = ['QHSSE event', 'Work log', 'Daily HSE report', 'NCR'];

test.each([
  ['technician', ['QHSSE event', 'Work log']],
  ['supervisor', ALL_ENTRIES],
  ['qhsse', ALL_ENTRIES],
])('the Report tab offers the %s role %j', async (role, expectedEntries) => {
  await launchSignedInPhone(await createMember(await createProject(), role));

  await openTab('Report');
  await screen.findByText('No reports yet');

  expect(ALL_ENTRIES.filter((name) => screen.queryByRole('button', { name }))).toEqual(expectedEntries);
});
