import { existsSync } from 'node:fs';
import path from 'node:path';
import { screen } from '@testing-library/react-native';
import { takePhotos } from '../page-objects/attachments';
import { openTab, pressButton } from '../page-objects/controls';
import { fillInNearMiss } from '../page-objects/event-form';
import { launchSignedInPhone } from '../page-objects/phone';
import { createMember, createProject, listServerReports, server, serverDatabase } from '../support/server';

async function submitNearMissOffline() {
  const project = await createProject();
  const phone = await launchSignedInPhone(await createMember(project, 'technician'));
  phone.device.network.setConnected(false);
  await fillInNearMiss();
  await takePhotos(2);
  await pressButton('Submit');
  await pressButton('Done');
  return { phone, project };
}

test('a near miss submitted offline is pending with no failures', async () => {
  await submitNearMissOffline();

  await openTab('Uploads');

  expect(await screen.findByText('Pending (1)')).toBeOnTheScreen();
  expect(screen.getByText('0 failed attempts')).toBeOnTheScreen();
});

test('reconnecting delivers the near miss with both photos', async () => {
  const { phone, project } = await submitNearMissOffline();
  await screen.findByRole('button', { name: '1 unsent' });

  phone.device.network.setConnected(true);

  expect(await screen.findByRole('button', { name: 'All sent' })).toBeOnTheScreen();
  expect(await listServerReports(project)).toMatchObject([{ reportNumber: 'EVT-0001' }]);
  const attachments = await serverDatabase
    .selectFrom('attachments')
    .select('key')
    .where('projectId', '=', project.id)
    .execute();
  expect(attachments.map(({ key }) => existsSync(path.join(server.mediaDirectory, key)))).toEqual([true, true]);
});
