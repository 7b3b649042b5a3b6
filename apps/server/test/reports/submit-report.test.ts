import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { readChangeSequence } from '../../src/database/change-sequence';
import { describeRefusal } from '../support/refusals';
import {
  buildEvent,
  buildWorkLog,
  createReport,
  createStaffedProject,
  putReport,
  readReport,
  reviseReport,
} from '../support/reports';
import { syncList } from '../support/sync-lists';
import { app, database } from '../support/test-server';

test('lists a submitted event for its author', async () => {
  const { project, technician } = await createStaffedProject();

  const event = await createReport(technician, buildEvent(project));

  const { items } = await syncList(technician, 'reports');
  expect(items).toMatchObject([{ id: event.id, reportNumber: 'EVT-0001', content: event.content }]);
});

test('numbers each type separately', async () => {
  const { project, technician } = await createStaffedProject();
  await createReport(technician, buildEvent(project));
  await createReport(technician, buildWorkLog(technician));
  await createReport(technician, buildEvent(project));

  const { items } = await syncList(technician, 'reports');

  expect(items.map((item) => item.reportNumber)).toEqual(['EVT-0001', 'LOG-0001', 'EVT-0002']);
});

test('gives 20 parallel PUTs of one report the same receipt', async () => {
  const { project, technician } = await createStaffedProject();
  const event = buildEvent(project);

  const responses = await Promise.all(Array.from({ length: 20 }, () => putReport(technician, event)));

  const { receivedAt } = await readReport(technician, event);
  const receipt = { id: event.id, revision: 1, reportNumber: 'EVT-0001', receivedAt };
  expect(responses.map((response) => response.json())).toEqual(Array(20).fill(receipt));
});

test('repeats the receipt of an event whose longitude was rounded to -0.0', async () => {
  const { project, technician } = await createStaffedProject();
  const event = buildEvent(project, { gps: { lat: 53.6, lon: 0 } });
  const request = {
    method: 'PUT',
    url: `/projects/${project.id}/reports/qhsse_event/${event.id}`,
    headers: { authorization: `Bearer ${technician.accessToken}`, 'content-type': 'application/json' },
    payload: JSON.stringify(event).replace('"lon":0', '"lon":-0.0'),
  };
  const receipt = (await app.inject(request)).json();

  expect((await app.inject(request)).json()).toEqual({ ...receipt, reportNumber: 'EVT-0001' });
});

test('does not advance the change sequence for a repeated PUT', async () => {
  const { project, technician } = await createStaffedProject();
  const event = await createReport(technician, buildEvent(project));
  const changeSequence = await readChangeSequence(database, project.id);

  await createReport(technician, event);

  expect(await readChangeSequence(database, project.id)).toBe(changeSequence);
});

test('keeps both revisions of a report that is resent with changed content', async () => {
  const { project, technician } = await createStaffedProject();
  const event = await createReport(technician, buildEvent(project, { severity: 2 }));

  await createReport(technician, reviseReport(event, { severity: 3 }));

  expect(await readReport(technician, event)).toMatchObject({
    reportNumber: 'EVT-0001',
    content: { severity: 3 },
    revisions: [
      { revision: 1, content: { severity: 2 } },
      { revision: 2, content: { severity: 3 } },
    ],
  });
});

test('refuses changed content under the stored revision', async () => {
  const { project, technician } = await createStaffedProject();
  const event = await createReport(technician, buildEvent(project));

  const response = await putReport(technician, { ...reviseReport(event, { severity: 3 }), revision: 1 });

  expect(describeRefusal(response)).toBe('409 revision_conflict');
});

test('tells a delayed older revision which one is current', async () => {
  const { project, technician } = await createStaffedProject();
  const event = buildEvent(project);
  await createReport(technician, reviseReport(event));

  const response = await putReport(technician, event);

  expect(response.json().error).toMatchObject({ code: 'revision_conflict', currentRevision: 2 });
});

test('refuses the id of a report by another author', async () => {
  const { project, technician, qhsse } = await createStaffedProject();
  const event = await createReport(technician, buildEvent(project));

  expect(describeRefusal(await putReport(qhsse, reviseReport(event)))).toBe('403 report_id_in_use');
});

test('refuses the id of a report of another type', async () => {
  const { project, technician } = await createStaffedProject();
  const { id } = await createReport(technician, buildEvent(project));

  const response = await putReport(technician, { ...buildWorkLog(technician), id, revision: 2 });

  expect(describeRefusal(response)).toBe('403 report_id_in_use');
});

test('accepts an id that races into two projects only once', async () => {
  const sites = [await createStaffedProject(), await createStaffedProject()];
  const id = randomUUID();

  const responses = await Promise.all(
    sites.map(({ project, technician }) => putReport(technician, { ...buildEvent(project), id })),
  );

  expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 403]);
});

test('stores the elapsed minutes of a night shift across a clock change', async () => {
  const { technician } = await createStaffedProject({ timezone: 'Europe/London' });
  const shift = { date: '2025-10-25', startTime: '22:00', endTime: '06:00', endsNextDay: true, breakMinutes: 30 };

  const { id } = await createReport(technician, buildWorkLog(technician, shift));

  const row = await database.selectFrom('workLogs').selectAll().where('reportId', '=', id).executeTakeFirst();
  expect(row.workedMinutes).toBe(9 * 60 - 30);
});
