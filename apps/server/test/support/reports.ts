import { randomUUID } from 'node:crypto';
import { insertInspection } from '../../dev/factories/plans';
import { getCurrentDate } from '../../src/current-date';
import { createMember, createProject, sendRequest } from './accounts';
import { database } from './test-server';

function buildReport(type, content) {
  return { id: randomUUID(), type, revision: 1, submittedAt: new Date().toISOString(), content, attachments: [] };
}

export function buildEvent(project, content = {}) {
  return buildReport('qhsse_event', {
    type: 'near_miss',
    occurredAt: new Date().toISOString(),
    locationId: project.locationId,
    gps: null,
    severity: 2,
    description: 'A spanner fell from the nacelle.',
    immediateAction: '',
    personsInvolved: 1,
    injury: false,
    ...content,
  });
}

export function putReport(member, { id, type, ...body }) {
  return sendRequest(member, 'PUT', `/projects/${member.project.id}/reports/${type}/${id}`, body);
}

/** Submits a report that the test expects to be accepted, and returns it. */
export async function createReport(member, report) {
  const response = await putReport(member, report);
  if (response.statusCode !== 200) throw new Error(`The report was refused: ${response.body}`);
  return report;
}

export function getReport(member, { id }) {
  return sendRequest(member, 'GET', `/projects/${member.project.id}/reports/${id}`);
}

export async function readReport(member, report) {
  return (await getReport(member, report)).json();
}

/** Returns the next revision of `report`. */
export function reviseReport(report, content = {}) {
  return { ...report, revision: report.revision + 1, content: { ...report.content, ...content } };
}

export function getToday(project) {
  return getCurrentDate(project.timezone);
}

export function buildDailyReport(project, content = {}) {
  return buildReport('daily_hse', {
    date: getToday(project),
    headcount: 12,
    hoursWorked: 90.5,
    toolboxTalks: 1,
    eventsCount: 0,
    remarks: '',
    ...content,
  });
}

export function buildWorkLog(member, content = {}) {
  return buildReport('work_log', {
    date: getToday(member.project),
    memberIds: [member.id],
    locationId: member.project.locationId,
    phase: 'installation',
    startTime: '08:00',
    endTime: '16:00',
    endsNextDay: false,
    breakMinutes: 30,
    notes: '',
    ...content,
  });
}

export function buildNcr(point, content = {}) {
  return buildReport('ncr', {
    title: 'Loose bolts',
    description: 'Three flange bolts are below torque.',
    category: 'workmanship',
    severity: 'major',
    inspectionPointId: point.id,
    proposedCorrection: '',
    ...content,
  });
}

/** Every point is OK, except as `answers` says at the point's index. */
export function buildInspectionReport(inspection, answers = []) {
  return buildReport('inspection', {
    inspectionId: inspection.id,
    points: inspection.points.map(({ id }, index) => ({
      id,
      result: 'ok',
      comment: '',
      attachmentIds: [],
      ...answers[index],
    })),
  });
}

export function createInspection(project, values = {}) {
  return insertInspection(database, {
    projectId: project.id,
    locationId: project.locationId,
    title: 'Tower check',
    date: getToday(project),
    assigneeIds: [],
    pointLabels: ['Flange', 'Ladder'],
    ...values,
  });
}

/** Creates a project with one member of each role. */
export async function createStaffedProject(values = {}) {
  const project = await createProject(values);
  return {
    project,
    technician: await createMember(project, 'technician', { displayName: 'Test technician' }),
    supervisor: await createMember(project, 'supervisor', { displayName: 'Test supervisor' }),
    qhsse: await createMember(project, 'qhsse', { displayName: 'Test adviser' }),
  };
}
