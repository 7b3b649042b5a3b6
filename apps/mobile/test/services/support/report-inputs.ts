import { randomUUID } from 'node:crypto';

const THREE_DAYS_MS = 3 * 24 * 60 * 60_000;

function buildInput(project, type, content) {
  return { id: randomUUID(), projectId: project.id, type, content, attachmentIds: [], replacesReportId: null };
}

export function buildEvent(project, content = {}) {
  return buildInput(project, 'qhsse_event', {
    type: 'near_miss',
    // Still in the past on a phone whose clock is a day slow.
    occurredAt: new Date(Date.now() - THREE_DAYS_MS).toISOString(),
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

export function buildNcr(project, inspection, content = {}) {
  return buildInput(project, 'ncr', {
    title: 'Loose flange bolts',
    description: 'Three bolts are below the specified torque.',
    category: 'workmanship',
    severity: 'major',
    inspectionPointId: inspection.points[0].id,
    proposedCorrection: '',
    ...content,
  });
}

export function buildInspectionReport(project, inspection, answer = {}) {
  return buildInput(project, 'inspection', {
    inspectionId: inspection.id,
    points: inspection.points.map(({ id }) => ({ id, result: 'ok', comment: '', attachmentIds: [], ...answer })),
  });
}

export function buildDailyReport(project, content) {
  const figures = { headcount: 12, hoursWorked: 97.5, toolboxTalks: 1, eventsCount: 0 };
  return buildInput(project, 'daily_hse', { ...figures, remarks: '', ...content });
}

export function buildWorkLog(project, content) {
  return buildInput(project, 'work_log', {
    locationId: project.locationId,
    phase: 'maintenance',
    startTime: '08:00',
    endTime: '16:00',
    endsNextDay: false,
    breakMinutes: 30,
    notes: '',
    ...content,
  });
}

export function changeContent(input, changes) {
  return { ...input, content: { ...input.content, ...changes } };
}
