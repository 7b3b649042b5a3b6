import { randomBytes } from 'node:crypto';
import { SYNC_LIST_NAMES } from '@field-reporting/domain/sync';
import { describe, expect, test } from 'vitest';
import { insertLocation } from '../../../server/dev/factories/accounts';
import { insertInspection } from '../../../server/dev/factories/plans';
import { setArchived } from '../../../server/src/modules/admin/archive-records';
import { editProject } from '../../../server/src/modules/admin/transactions';
import { findSyncedAt, saveCurrentProjectId } from '../../src/database/synced/projects';
import { createMember, serverDatabase } from '../support/server';
import { createCrew, getPastDate } from './support/crew';
import { MINUTE_MS } from './support/headless-phone';
import { dropRequest, PROJECT_LIST, respondWithError, stallRequest, SYNC_PAGE } from './support/network-faults';
import { launchSignedInPhone, setUpMember, sharedServer } from './support/phones';
import { buildEvent } from './support/report-inputs';
import { setProjectRole } from './support/server-data';

const LOCATION_PAGE = /^GET .*\/locations/;
const LOCALE_UPDATE = /^PATCH \/me$/;

function addLocation(project) {
  return insertLocation(serverDatabase, { projectId: project.id, name: 'T2' });
}

async function setUpTwoChangedProjects() {
  const { users, projects } = await createCrew(serverDatabase, 2);
  const phone = await launchSignedInPhone(users[0]);
  for (const project of projects) await addLocation(project);
  return { projects, phone };
}

describe('requests', () => {
  test('an idle sync is one request', async () => {
    const { phone } = await setUpMember();

    await phone.runSync();

    expect(phone.requests).toMatchObject([{ line: 'GET /me/projects' }]);
  });

  test("a colleague's report costs one list request", async () => {
    const { project, phone: colleaguePhone } = await setUpMember();
    const phone = await launchSignedInPhone(await createMember(project, 'technician'));
    await colleaguePhone.submitReport(buildEvent(project));

    await phone.runSync();

    expect(phone.listRequests(SYNC_PAGE)).toMatchObject([{ line: expect.stringContaining('/reports?') }]);
  });

  async function stallEveryList() {
    const { project, user, phone } = await setUpMember();
    // A new role changes the version of every list.
    await setProjectRole(sharedServer, project, user, 'supervisor');
    await addLocation(project);
    phone.injectFault(SYNC_PAGE, stallRequest, SYNC_LIST_NAMES.length);
    void phone.session.sync.run();
    await expect.poll(() => phone.listRequests(SYNC_PAGE)).not.toHaveLength(0);
    return { project, phone };
  }

  test("a project's lists are requested at once", async () => {
    const { phone } = await stallEveryList();

    expect(phone.listRequests(SYNC_PAGE)).toHaveLength(SYNC_LIST_NAMES.length);
  });

  test('lists that time out together are fetched again in the same run', async () => {
    const { project, phone } = await stallEveryList();

    await phone.advanceTime(15_000);

    expect(phone.session.sync.status.getValue()).toBe('idle');
    expect(await phone.listSyncedItems('locations', project)).toHaveLength(2);
  });

  test.each([0, 1])('the current project goes first when it has index %i', async (projectIndex) => {
    const { projects, phone } = await setUpTwoChangedProjects();
    await saveCurrentProjectId(phone.session.database, projects[projectIndex].id);

    await phone.runSync();

    expect(phone.listRequests(SYNC_PAGE)[0].line).toContain(projects[projectIndex].id);
  });

  test('a failing project does not block the others', async () => {
    const { projects, phone } = await setUpTwoChangedProjects();
    await saveCurrentProjectId(phone.session.database, projects[0].id);
    phone.injectFault(new RegExp(projects[0].id), respondWithError(500));

    await phone.runSync();

    expect(await phone.listSyncedItems('locations', projects[1])).toHaveLength(2);
  });

  test('one failing project marks the sync as failed', async () => {
    const { projects, phone } = await setUpTwoChangedProjects();
    phone.injectFault(new RegExp(projects[0].id), respondWithError(500));

    await phone.runSync();

    expect(phone.session.sync.status.getValue()).toBe('failed');
  });
});

describe('pages', () => {
  test('a row that the server removes leaves the phone', async () => {
    const { project, phone } = await setUpMember();
    await editProject(serverDatabase, project.id, (write) =>
      setArchived(write, 'locations', { ids: [project.locationId], isArchived: true }),
    );

    await phone.runSync();

    expect(await phone.listSyncedItems('locations', project)).toEqual([]);
  });

  test('an interrupted sync continues from its last page', async () => {
    const { project, phone } = await setUpMember();
    await editProject(serverDatabase, project.id, ({ transaction, projectId, changeSequence }) => {
      const rows = Array.from({ length: 1000 }, (_value, index) => ({
        projectId,
        changeSequence,
        kind: 'turbine',
        name: `A${index}`,
      }));
      return transaction.insertInto('locations').values(rows).execute();
    });
    phone.injectFault(LOCATION_PAGE, (url, init, sendRequest) => sendRequest(url, init), 1);
    phone.injectFault(LOCATION_PAGE, dropRequest, 1);
    await phone.runSync();

    await phone.runSync();

    const [, droppedRequest, nextRequest] = phone.listRequests(LOCATION_PAGE);
    expect(nextRequest.line).toBe(droppedRequest.line);
    expect(await phone.listSyncedItems('locations', project)).toHaveLength(1001);
  });

  test('an item too large for one page arrives in fragments', async () => {
    const { project, user, phone } = await setUpMember();
    // Random text does not compress.
    const pointLabels = Array.from({ length: 500 }, () => randomBytes(400).toString('base64'));
    const { id: projectId, locationId } = project;
    await insertInspection(serverDatabase, {
      projectId,
      locationId,
      title: 'Tower',
      date: getPastDate(0),
      assigneeIds: [user.id],
      pointLabels,
    });

    await phone.runSync();

    const [{ points }] = await phone.listSyncedItems('inspections', project);
    expect(points.map(({ label }) => label)).toEqual(pointLabels);
    expect(phone.listRequests(/\/inspections/).length).toBeGreaterThan(1);
  });

  test('no change is skipped, whichever write fails', async () => {
    const { project, phone } = await setUpMember();
    const writeCount = 24;

    for (let skipCount = 0; skipCount < writeCount; skipCount++) {
      await insertLocation(serverDatabase, { projectId: project.id, name: `A${skipCount}` });
      phone.device.failWrites({ skipCount, failureCount: 1 });
      await phone.runSync();
    }
    phone.device.restoreWrites();
    await phone.runSync();

    expect(await phone.listSyncedItems('locations', project)).toHaveLength(writeCount + 1);
  });

  test('"last updated" does not advance while a list is missing', async () => {
    const { project, phone } = await setUpMember();
    const syncedAt = await findSyncedAt(phone.session.database, project.id);
    await addLocation(project);
    phone.injectFault(LOCATION_PAGE, dropRequest);

    await phone.runSync();

    expect(await findSyncedAt(phone.session.database, project.id)).toBe(syncedAt);
  });
});

describe('schedule', () => {
  test('sync runs every 5 minutes in the foreground', async () => {
    const { phone } = await setUpMember();

    await phone.advanceTime(5 * MINUTE_MS);
    await phone.advanceTime(5 * MINUTE_MS);

    expect(phone.listRequests(PROJECT_LIST)).toHaveLength(2);
  });

  test('the interval does not run in the background', async () => {
    const { phone } = await setUpMember();
    phone.device.isForeground.setValue(false);

    await phone.advanceTime(60 * MINUTE_MS);

    expect(phone.requests).toEqual([]);
  });

  test('a return to the foreground syncs', async () => {
    const { phone } = await setUpMember();
    phone.device.isForeground.setValue(false);

    phone.device.isForeground.setValue(true);
    await phone.waitUntilIdle();

    expect(phone.listRequests(PROJECT_LIST)).toHaveLength(1);
  });
});

describe('language', () => {
  test('a language chosen offline reaches the server after a restart', async () => {
    const { user, phone } = await setUpMember();
    await phone.setConnected(false);
    await phone.services.updatePreferences({ locale: 'es' });
    await phone.restartApp();

    await phone.setConnected(true);

    expect(await serverDatabase.selectFrom('users').select('locale').where('id', '=', user.id).execute()).toEqual([
      { locale: 'es' },
    ]);
  });

  test('a chosen language is sent only once', async () => {
    const { phone } = await setUpMember();
    await phone.services.updatePreferences({ locale: 'es' });
    await phone.waitUntilIdle();

    await phone.restartApp();

    expect(phone.listRequests(LOCALE_UPDATE)).toHaveLength(1);
  });
});
