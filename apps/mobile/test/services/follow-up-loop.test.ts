import { expect, test } from 'vitest';
import { createCrew } from './support/crew';
import {
  buildAssignment,
  getShownReport,
  listServerAlerts,
  listShownActions,
  recordChange,
  submitEntry,
} from './support/follow-up';
import { createPhoto, MINUTE_MS } from './support/headless-phone';
import { ALERT_PUT } from './support/network-faults';
import { launchSignedInPhone, sharedServer, startStalledUpload } from './support/phones';
import { buildEvent } from './support/report-inputs';
import { listRevisions } from './support/server-data';

test('an accident is followed from its alert to its closure', async () => {
  const { users, projects } = await createCrew(sharedServer.database);
  const [project] = projects;
  const [authorPhone, ownerPhone, qhssePhone] = await Promise.all(users.map((user) => launchSignedInPhone(user)));

  // The alert arrives while the photo is still uploading.
  const accident = await startStalledUpload(authorPhone, buildEvent(project, { type: 'accident', injury: true }));
  await expect.poll(() => authorPhone.getQueueItem(accident)).toMatchObject({ isAlertSent: true });
  expect(await listRevisions(sharedServer, accident)).toEqual([]);
  await authorPhone.advanceTime(MINUTE_MS);
  expect(authorPhone.listRequests(ALERT_PUT)).toHaveLength(1);
  expect(await listServerAlerts(sharedServer, project)).toMatchObject([{ reportId: accident.id }]);

  // QHSSE staff classify the injury and assign an action.
  await recordChange(qhssePhone, accident, { type: 'classify_injuries', injuries: [{ injuryClass: 'first_aid' }] });
  const actionId = await recordChange(qhssePhone, accident, buildAssignment(ownerPhone.session.user));

  // The owner, who cannot read the report, completes the action offline.
  await ownerPhone.runSync();
  expect(await ownerPhone.listSyncedItems('reports', project)).toEqual([]);
  await ownerPhone.setConnected(false);
  await submitEntry(ownerPhone, accident, { type: 'complete_action', actionId, note: 'Replaced.' }, [createPhoto()]);
  expect(await listShownActions(ownerPhone, project)).toMatchObject([{ status: 'completed', isStatusUnsent: true }]);
  await ownerPhone.restartApp();
  await ownerPhone.setConnected(true);

  // QHSSE staff verify the completion and close the report, also offline.
  await qhssePhone.runSync();
  await qhssePhone.setConnected(false);
  const [{ completion }] = (await getShownReport(qhssePhone, accident)).followUp.actions;
  await submitEntry(qhssePhone, accident, { type: 'verify_action', actionId, completionId: completion.id });
  await submitEntry(qhssePhone, accident, { type: 'close', revision: 1, note: '' });
  expect(await getShownReport(qhssePhone, accident)).toMatchObject({ status: 'closed', isStatusUnsent: true });
  await qhssePhone.setConnected(true);

  await authorPhone.runSync();
  expect(await getShownReport(authorPhone, accident)).toMatchObject({
    status: 'closed',
    followUp: {
      actions: [{ status: 'verified', completion: { note: 'Replaced.', attachments: [{ kind: 'photo' }] } }],
    },
  });
});
