import { expect, test } from 'vitest';
import { createMember, createProject, sendRequest } from '../support/accounts';
import { describeRefusal } from '../support/refusals';
import {
  buildDailyReport,
  buildEvent,
  buildInspectionReport,
  buildNcr,
  buildWorkLog,
  createInspection,
  createReport,
  createStaffedProject,
  getReport,
  putReport,
  readReport,
} from '../support/reports';
import { syncList } from '../support/sync-lists';

async function buildReportOfEachType(author) {
  const { project } = author;
  const inspection = await createInspection(project);
  return [
    buildEvent(project),
    buildDailyReport(project),
    buildNcr(inspection.points[0]),
    buildInspectionReport(inspection),
    buildWorkLog(author),
  ];
}

const READABLE_TYPES = [
  ['technician', []],
  ['supervisor', ['ncr', 'inspection', 'work_log']],
  ['qhsse', ['qhsse_event', 'daily_hse', 'ncr', 'inspection', 'work_log']],
];

test.each([
  ['technician', { qhsse_event: 200, daily_hse: 403, ncr: 403, inspection: 403, work_log: 200 }],
  ['supervisor', { qhsse_event: 200, daily_hse: 200, ncr: 200, inspection: 200, work_log: 200 }],
  ['qhsse', { qhsse_event: 200, daily_hse: 200, ncr: 200, inspection: 200, work_log: 200 }],
])('limits what an unassigned %s submits', async (role, expectedStatusByType) => {
  const member = await createMember(await createProject(), role);

  const statusByType = {};
  for (const report of await buildReportOfEachType(member)) {
    statusByType[report.type] = (await putReport(member, report)).statusCode;
  }

  expect(statusByType).toEqual(expectedStatusByType);
});

test.each(READABLE_TYPES)('syncs to a %s these types by other authors: %j', async (role, expectedTypes) => {
  const { project, qhsse } = await createStaffedProject();
  for (const report of await buildReportOfEachType(qhsse)) await createReport(qhsse, report);

  const { items } = await syncList(await createMember(project, role), 'reports');

  expect(items.map((item) => item.type)).toEqual(expectedTypes);
});

test.each(READABLE_TYPES)('opens for a %s these types by other authors: %j', async (role, expectedTypes) => {
  const { project, qhsse } = await createStaffedProject();
  const reader = await createMember(project, role);
  const reports = await buildReportOfEachType(qhsse);
  for (const report of reports) await createReport(qhsse, report);

  const bodies = await Promise.all(reports.map((report) => readReport(reader, report)));

  expect(bodies.flatMap((body) => body.type ?? [])).toEqual(expectedTypes);
});

test('shows a technician a work log that names them', async () => {
  const { technician, supervisor } = await createStaffedProject();
  const workLog = await createReport(supervisor, buildWorkLog(technician));

  expect((await getReport(technician, workLog)).statusCode).toBe(200);
});

test('gives the admin flag no access to reports', async () => {
  const { project, technician } = await createStaffedProject();
  const admin = await createMember(project, 'technician', { isAdmin: true });
  const event = await createReport(technician, buildEvent(project));

  expect(describeRefusal(await getReport(admin, event))).toBe('404 report_not_found');
});

test('hides a report from QHSSE staff of another project', async () => {
  const { project, technician } = await createStaffedProject();
  const { qhsse } = await createStaffedProject({ orgId: project.orgId });
  const event = await createReport(technician, buildEvent(project));

  expect(describeRefusal(await getReport(qhsse, event))).toBe('404 report_not_found');
});

test('tells a supervisor only the type, time and location of an event', async () => {
  const { project, technician, supervisor } = await createStaffedProject();
  const { id, content } = await createReport(technician, buildEvent(project));

  const { items } = await syncList(supervisor, 'event-summaries');

  expect(items).toEqual([{ id, type: content.type, occurredAt: content.occurredAt, locationId: content.locationId }]);
});

test('refuses event summaries to a technician', async () => {
  const { project, technician } = await createStaffedProject();

  const response = await sendRequest(technician, 'GET', `/projects/${project.id}/event-summaries`);

  expect(describeRefusal(response)).toBe('403 forbidden');
});

test.each(['assigneeIds', 'formerAssigneeIds'])('accepts an inspection from a technician in %s', async (column) => {
  const { project, technician } = await createStaffedProject();
  const inspection = await createInspection(project, { [column]: [technician.id] });

  expect((await putReport(technician, buildInspectionReport(inspection))).statusCode).toBe(200);
});

test('checks the role before the content', async () => {
  const technician = await createMember(await createProject(), 'technician');

  const response = await putReport(technician, buildDailyReport(technician.project, { headcount: -1 }));

  expect(response.statusCode).toBe(403);
});
