import { randomUUID } from 'node:crypto';
import { addDays } from '@field-reporting/domain/time';
import { expect, test } from 'vitest';
import { insertActivity, insertManifest } from '../../dev/factories/plans';
import { readChangeSequence, writeToProject } from '../../src/database/change-sequence';
import { decodeCursor } from '../../src/modules/sync/cursor';
import { freezeClock } from '../support/clock';
import {
  buildEvent,
  buildInspectionReport,
  buildWorkLog,
  createInspection,
  createReport,
  createStaffedProject,
  getToday,
  putReport,
  reviseReport,
} from '../support/reports';
import { readPage, syncList } from '../support/sync-lists';
import { database } from '../support/test-server';

function listIds(items) {
  return items.map((item) => item.id).sort();
}

test('lists only what changed since the cursor', async () => {
  const { project, technician } = await createStaffedProject();
  await createReport(technician, buildEvent(project));
  const { cursor } = await syncList(technician, 'reports');

  const event = await createReport(technician, buildEvent(project));

  expect((await syncList(technician, 'reports', { since: cursor })).items).toMatchObject([{ id: event.id }]);
});

test('limits a first sync to the last 90 days', async () => {
  freezeClock('2026-03-10T12:00:00Z');
  const { project, technician } = await createStaffedProject();
  await createReport(technician, buildWorkLog(technician, { date: addDays(getToday(project), -91) }));
  const workLog = await createReport(technician, buildWorkLog(technician, { date: addDays(getToday(project), -90) }));

  expect((await syncList(technician, 'reports')).items).toMatchObject([{ id: workLog.id }]);
});

test('includes an old event that is still open in a first sync', async () => {
  const { project, technician } = await createStaffedProject();
  const event = await createReport(technician, buildEvent(project, { occurredAt: '2020-01-01T10:00:00Z' }));

  expect((await syncList(technician, 'reports')).items).toMatchObject([{ id: event.id }]);
});

test('includes an old inspection in a first sync only while it is open', async () => {
  const { project, supervisor } = await createStaffedProject();
  const openInspection = await createInspection(project, { date: '2020-01-01' });
  await createReport(supervisor, buildInspectionReport(await createInspection(project, { date: '2020-01-01' })));

  expect((await syncList(supervisor, 'inspections')).items).toMatchObject([{ id: openInspection.id }]);
});

test('does not filter a later sync by date', async () => {
  const { technician } = await createStaffedProject();
  const { cursor } = await syncList(technician, 'reports');

  const workLog = await createReport(technician, buildWorkLog(technician, { date: '2020-01-01' }));

  expect((await syncList(technician, 'reports', { since: cursor })).items).toMatchObject([{ id: workLog.id }]);
});

test('lists only the manifests that name the member', async () => {
  const { project, technician, supervisor } = await createStaffedProject();
  const trip = {
    projectId: project.id,
    vesselName: 'CTV 1',
    departAt: '2999-01-01T06:00:00Z',
    returnAt: '2999-01-01T18:00:00Z',
  };
  const manifest = await insertManifest(database, { ...trip, personIds: [technician.id] });
  await insertManifest(database, { ...trip, personIds: [supervisor.id] });

  expect((await syncList(technician, 'manifests')).items).toMatchObject([{ id: manifest.id }]);
});

test('lists only the activities that name the member', async () => {
  const { project, technician, supervisor } = await createStaffedProject();
  const plan = {
    projectId: project.id,
    locationId: project.locationId,
    title: 'Lift',
    date: getToday(project),
    startTime: '08:00',
    endTime: '12:00',
  };
  const activity = await insertActivity(database, { ...plan, userIds: [technician.id] });
  await insertActivity(database, { ...plan, userIds: [supervisor.id] });

  expect((await syncList(technician, 'activities')).items).toMatchObject([{ id: activity.id }]);
});

test('removes a work log from the phone of a member who was taken off its team', async () => {
  const { technician, supervisor } = await createStaffedProject();
  const workLog = await createReport(supervisor, buildWorkLog(technician));
  const { cursor } = await syncList(technician, 'reports');

  await createReport(supervisor, reviseReport(workLog, { memberIds: [supervisor.id] }));

  expect(await syncList(technician, 'reports', { since: cursor })).toMatchObject({
    items: [],
    removedIds: [workLog.id],
  });
});

test('removes an archived location', async () => {
  const { project, technician } = await createStaffedProject();
  const { cursor } = await syncList(technician, 'locations');

  await writeToProject(database, project.id, (transaction, changeSequence) =>
    transaction
      .updateTable('locations')
      .set({ isArchived: true, changeSequence })
      .where('id', '=', project.locationId)
      .execute(),
  );

  expect((await syncList(technician, 'locations', { since: cursor })).removedIds).toEqual([project.locationId]);
});

test('reveals no id of a report that the member never saw', async () => {
  const { project, technician, supervisor } = await createStaffedProject();
  const { cursor } = await syncList(technician, 'reports');

  await createReport(supervisor, buildEvent(project));

  expect(await syncList(technician, 'reports', { since: cursor })).toMatchObject({ items: [], removedIds: [] });
});

test('moves the cursor past rows that the member cannot see', async () => {
  const { project, technician, supervisor } = await createStaffedProject();
  await createReport(supervisor, buildEvent(project));

  const { cursor } = await syncList(technician, 'reports');

  const { changeSequence } = decodeCursor(cursor, { role: 'technician', syncEpoch: project.syncEpoch });
  expect(changeSequence).toBe(await readChangeSequence(database, project.id));
});

test('misses no report of 16 concurrent writers', async () => {
  const { project, technician, qhsse } = await createStaffedProject();
  const batches = Array.from({ length: 16 }, () => Array.from({ length: 8 }, () => buildEvent(project)));
  let activeWriterCount = batches.length;
  const writers = batches.map(async (events) => {
    for (const event of events) await putReport(technician, event);
    activeWriterCount -= 1;
  });

  const syncs = [await syncList(qhsse, 'reports')];
  while (activeWriterCount > 0) syncs.push(await syncList(qhsse, 'reports', { since: syncs.at(-1).cursor }));
  await Promise.all(writers);
  syncs.push(await syncList(qhsse, 'reports', { since: syncs.at(-1).cursor }));

  expect(listIds(syncs.flatMap((sync) => sync.items))).toEqual(listIds(batches.flat()));
});

test('delivers a row whose transaction was open during the previous sync', async () => {
  const { project, technician } = await createStaffedProject();

  const { cursor } = await writeToProject(database, project.id, async (transaction, changeSequence) => {
    await transaction
      .insertInto('locations')
      .values({ projectId: project.id, name: 'T2', kind: 'turbine', changeSequence })
      .execute();
    return syncList(technician, 'locations');
  });

  expect((await syncList(technician, 'locations', { since: cursor })).items).toMatchObject([{ name: 'T2' }]);
});

test('keeps a cursor valid after an older counter is restored', async () => {
  const { project, technician } = await createStaffedProject();
  const backupSequence = await readChangeSequence(database, project.id);
  await createReport(technician, buildEvent(project));
  const { cursor } = await syncList(technician, 'reports');
  await database
    .updateTable('projectCounters')
    .set({ changeSequence: backupSequence })
    .where('projectId', '=', project.id)
    .execute();

  const event = await createReport(technician, buildEvent(project));

  expect((await syncList(technician, 'reports', { since: cursor })).items).toMatchObject([{ id: event.id }]);
});

test('requires a full sync after the sync epoch changes', async () => {
  const { project, technician } = await createStaffedProject();
  const { cursor } = await syncList(technician, 'reports');

  await database.updateTable('projects').set({ syncEpoch: randomUUID() }).where('id', '=', project.id).execute();

  expect((await readPage(technician, 'reports', { since: cursor })).requiresFullSync).toBe(true);
});

test('requires a full sync after a role change', async () => {
  const { qhsse } = await createStaffedProject();
  const { cursor } = await syncList(qhsse, 'reports');

  await database.updateTable('projectMemberships').set({ role: 'technician' }).where('userId', '=', qhsse.id).execute();

  expect((await readPage(qhsse, 'reports', { since: cursor })).requiresFullSync).toBe(true);
});

test.each(['not a cursor', btoa('null'), btoa('{"changeSequence":1e99}')])(
  'requires a full sync for the cursor %s',
  async (since) => {
    const { technician } = await createStaffedProject();

    expect(await readPage(technician, 'locations', { since })).toMatchObject({ items: [], requiresFullSync: true });
  },
);
