import { screen } from '@testing-library/react-native';
import { openTab, pressButton } from '../page-objects/controls';
import { createInspection } from '../page-objects/inspections';
import { launchSignedInPhone, Phone } from '../page-objects/phone';
import { dropRequest, stallRequest } from '../services/support/network-faults';
import { createMember, createProject } from '../support/server';

/** Opens a project for the first time, with `handleRequest` in place of every request for its data. */
async function openProject(handleRequest) {
  const member = await createMember(await createProject(), 'technician');
  const phone = new Phone();
  phone.device.network.interceptRequest = (url, init, sendRequest) =>
    url.includes(member.project.id) ? handleRequest(url, init) : sendRequest(url, init);
  await phone.launchApp();
  await phone.signIn(member);
  await pressButton(new RegExp(`^${member.project.name},`));
}

test('Home does not call the day empty during the first download', async () => {
  await openProject(stallRequest);

  expect(await screen.findByText('Downloading the project')).toBeOnTheScreen();
  expect(screen.queryByText('Nothing planned for you today')).toBeNull();
});

test('Home shows that the first forecast is loading', async () => {
  await openProject(stallRequest);

  expect(await screen.findByText('Loading the forecast')).toBeOnTheScreen();
});

test('Inspections says that the project is missing after a failed first download', async () => {
  await openProject(dropRequest);

  await openTab('Inspections');

  expect(await screen.findByText('This project is not on the phone yet')).toBeOnTheScreen();
});

test("a supervisor without inspections of their own is offered the project's", async () => {
  const project = await createProject();
  await createInspection(await createMember(project, 'technician'), 1);
  await launchSignedInPhone(await createMember(project, 'supervisor'));
  await openTab('Inspections');

  await pressButton('Show the whole project');

  expect(await screen.findByText('Tower check')).toBeOnTheScreen();
});
