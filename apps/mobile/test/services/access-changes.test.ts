import { describe, expect, test } from 'vitest';
import { findStoredReport } from '../../src/database/stored-reports';
import { listSelectableProjects } from '../../src/database/synced/projects';
import { getDownloadDirectory } from '../../src/services/attachments/storage';
import { saveEntrySnapshot } from '../../src/services/follow-up/entries';
import { saveDraft } from '../../src/services/reports/drafts';
import { createMember } from '../support/server';
import { buildEntry } from './support/follow-up';
import { createPhoto, TIMEZONE } from './support/headless-phone';
import { dropRequest } from './support/network-faults';
import { launchSignedInPhone, setUpMember, sharedServer } from './support/phones';
import { buildEvent } from './support/report-inputs';
import { readStoredFiles, removeFromProject, setProjectRole } from './support/server-data';

describe('a lost project', () => {
  async function loseProject({ project, user, phone }) {
    await removeFromProject(sharedServer, project, user);
    await phone.setConnected(true);
    await phone.runSync();
  }

  async function loseProjectWithQueuedReport(photos) {
    const member = await setUpMember();
    await member.phone.setConnected(false);
    const report = await member.phone.submitReport(buildEvent(member.project), photos);
    await loseProject(member);
    return { ...member, report };
  }

  test('loses its synced rows', async () => {
    const member = await setUpMember();

    await loseProject(member);

    expect(await member.phone.listSyncedItems('locations', member.project)).toEqual([]);
  });

  test('loses its downloaded files', async () => {
    const member = await setUpMember();
    const { files } = member.phone.device;
    const directory = getDownloadDirectory(member.user.id, member.project.id);
    await files.moveFromCache(files.writeCacheFile(createPhoto()), `${directory}/photo.jpg`);

    await loseProject(member);

    expect(await files.listFileNames(directory)).toEqual([]);
  });

  test('is no longer selectable', async () => {
    const member = await setUpMember();

    await loseProject(member);

    expect(await listSelectableProjects(member.phone.session.database)).toEqual([]);
  });

  test('stays selectable while it holds unsent work', async () => {
    const { project, phone } = await loseProjectWithQueuedReport();

    expect(await listSelectableProjects(phone.session.database)).toMatchObject([{ id: project.id, isMember: false }]);
  });

  test('stays selectable while it holds an unfinished comment', async () => {
    const { project, user, phone } = await setUpMember();
    const report = await phone.submitReport(buildEvent(project));
    await saveEntrySnapshot(phone.session, buildEntry(report, { type: 'comment', text: 'The strut was' }));

    await loseProject({ project, user, phone });

    expect(await listSelectableProjects(phone.session.database)).toMatchObject([{ id: project.id }]);
  });

  test('keeps a draft readable, with the name of its location', async () => {
    const { project, user, phone } = await setUpMember();
    const draft = buildEvent(project);
    await saveDraft(phone.session, draft, TIMEZONE);

    await loseProject({ project, user, phone });

    expect(await findStoredReport(phone.session, project.id, draft.id)).toMatchObject({
      state: 'draft',
      labels: { [project.locationId]: 'T1' },
    });
  });

  test('keeps a queued report under Failed, with the reason', async () => {
    const { phone, report } = await loseProjectWithQueuedReport();

    expect(await phone.getQueueItem(report)).toMatchObject({ state: 'failed', lastError: { code: 'not_a_member' } });
  });

  test('delivers the report with its photo on Retry once the membership is restored', async () => {
    const photos = [createPhoto()];
    const { project, user, phone, report } = await loseProjectWithQueuedReport(photos);
    await phone.restartApp();
    await setProjectRole(sharedServer, project, user, 'technician');

    await phone.retryReport(report);

    expect(await readStoredFiles(sharedServer, project, report)).toEqual(photos);
  });
});

describe('a changed role', () => {
  async function demoteReaderOfEvent() {
    const { project, phone: authorPhone } = await setUpMember();
    await authorPhone.submitReport(buildEvent(project));
    const reader = await createMember(project, 'qhsse');
    const phone = await launchSignedInPhone(reader);
    await setProjectRole(sharedServer, project, reader, 'technician');
    return { project, phone };
  }

  test.each(['reports', 'eventSummaries'])('removes the %s that it cannot read', async (tableName) => {
    const { project, phone } = await demoteReaderOfEvent();

    await phone.runSync();

    expect(await phone.listSyncedItems(tableName, project)).toEqual([]);
  });

  test('keeps old rows until the last page of the full sync', async () => {
    const { project, phone } = await demoteReaderOfEvent();
    const firstLocationPage = /\/locations(?!.*since=)/;
    phone.injectFault(firstLocationPage, dropRequest);

    await phone.runSync();

    expect(phone.listRequests(firstLocationPage)).toHaveLength(1);
    expect(await phone.listSyncedItems('locations', project)).toHaveLength(1);
  });
});
