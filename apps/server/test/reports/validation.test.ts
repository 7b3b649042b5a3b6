import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { insertLocation } from '../../dev/factories/accounts';
import { createProject } from '../support/accounts';
import { describeRefusal } from '../support/refusals';
import {
  buildEvent,
  buildInspectionReport,
  buildNcr,
  buildWorkLog,
  createInspection,
  createStaffedProject,
  putReport,
} from '../support/reports';
import { database } from '../support/test-server';

function listInvalidFields(response) {
  return Object.keys(response.json().error.fields);
}

test.each([
  ['a future time', { occurredAt: '2999-01-01T00:00:00Z' }, 'occurredAt'],
  ['severity 0', { severity: 0 }, 'severity'],
  ['severity 6', { severity: 6 }, 'severity'],
  ['a description of 9 characters', { description: 'x'.repeat(9) }, 'description'],
  ['a description of 4,001 characters', { description: 'x'.repeat(4001) }, 'description'],
  ['neither location nor GPS', { locationId: null }, 'locationId'],
])('refuses an event with %s', async (_title, content, field) => {
  const { project, technician } = await createStaffedProject();

  const response = await putReport(technician, buildEvent(project, content));

  expect(listInvalidFields(response)).toEqual([`content.${field}`]);
});

test('accepts an event from a phone whose clock is a day fast', async () => {
  const { project, technician } = await createStaffedProject();
  const tomorrow = new Date(Date.now() + 86_400_000).toISOString();

  const response = await putReport(technician, {
    ...buildEvent(project, { occurredAt: tomorrow }),
    submittedAt: tomorrow,
  });

  expect(response.statusCode).toBe(200);
});

test.each([
  ['an end before its start', { startTime: '14:00', endTime: '13:00' }, 'endTime'],
  ['no worked minutes', { startTime: '08:00', endTime: '09:00', breakMinutes: 60 }, 'breakMinutes'],
  ['an empty team', { memberIds: [] }, 'memberIds'],
  ['a future date', { date: '2999-01-01' }, 'date'],
])('refuses a work log with %s', async (_title, content, field) => {
  const { technician } = await createStaffedProject();

  const response = await putReport(technician, buildWorkLog(technician, content));

  expect(listInvalidFields(response)).toEqual([`content.${field}`]);
});

test('refuses an NCR without an inspection point', async () => {
  const { supervisor } = await createStaffedProject();

  const response = await putReport(supervisor, buildNcr({ id: null }));

  expect(listInvalidFields(response)).toEqual(['content.inspectionPointId']);
});

test('refuses an inspection with a pending point', async () => {
  const { project, supervisor } = await createStaffedProject();
  const inspection = await createInspection(project);

  const response = await putReport(supervisor, buildInspectionReport(inspection, [{ result: 'pending' }]));

  expect(listInvalidFields(response)).toEqual(['content.points.0.result']);
});

test('refuses 21 attachments', async () => {
  const { project, technician } = await createStaffedProject();
  const attachments = Array.from({ length: 21 }, () => ({
    id: randomUUID(),
    key: 'key',
    kind: 'photo',
    fileName: 'a.jpg',
  }));

  const response = await putReport(technician, { ...buildEvent(project), attachments });

  expect(listInvalidFields(response)).toEqual(['attachments']);
});

test.each([
  ['a location of another project', (_own, other) => ({ locationId: other.project.locationId })],
  ['a member of another project', (_own, other) => ({ memberIds: [other.technician.id] })],
  ['a member as its location', (own) => ({ locationId: own.technician.id })],
  ['a location as a member', (own) => ({ memberIds: [own.project.locationId] })],
])('refuses a work log that names %s', async (_title, buildContent) => {
  const own = await createStaffedProject();
  const other = await createStaffedProject({ orgId: own.project.orgId });

  const response = await putReport(own.technician, buildWorkLog(own.technician, buildContent(own, other)));

  expect(describeRefusal(response)).toBe('422 unknown_reference');
});

test('refuses an NCR on a point of another project', async () => {
  const { supervisor } = await createStaffedProject();
  const { points } = await createInspection(await createProject());

  expect(describeRefusal(await putReport(supervisor, buildNcr(points[0])))).toBe('422 unknown_reference');
});

test('refuses an inspection with a point of another inspection', async () => {
  const { project, supervisor } = await createStaffedProject();
  const inspection = await createInspection(project);
  const otherInspection = await createInspection(project);
  const points = [...inspection.points, ...otherInspection.points];

  const response = await putReport(supervisor, buildInspectionReport({ ...inspection, points }));

  expect(describeRefusal(response)).toBe('422 unknown_reference');
});

test('accepts an archived location', async () => {
  const { project, technician } = await createStaffedProject();
  const location = await insertLocation(database, { projectId: project.id, name: 'T2', isArchived: true });

  const response = await putReport(technician, buildEvent(project, { locationId: location.id }));

  expect(response.statusCode).toBe(200);
});

test('accepts a former member in a team', async () => {
  const { technician, supervisor } = await createStaffedProject();
  await database
    .updateTable('projectMemberships')
    .set({ isActive: false })
    .where('userId', '=', technician.id)
    .execute();

  const response = await putReport(supervisor, buildWorkLog(technician));

  expect(response.statusCode).toBe(200);
});

test('accepts an NCR on an archived point', async () => {
  const { project, supervisor } = await createStaffedProject();
  const [point] = (await createInspection(project)).points;
  await database.updateTable('inspectionPoints').set({ isArchived: true }).where('id', '=', point.id).execute();

  expect((await putReport(supervisor, buildNcr(point))).statusCode).toBe(200);
});

test('stores a shift across a clock change of 75 seconds', async () => {
  const { technician } = await createStaffedProject({ timezone: 'Europe/London' });
  const workLog = buildWorkLog(technician, { date: '1847-11-30', startTime: '22:00', endsNextDay: true });

  expect((await putReport(technician, workLog)).statusCode).toBe(200);
});
