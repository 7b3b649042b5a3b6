import { randomUUID } from 'node:crypto';
import * as v from 'valibot';
import { createContentRules } from '../../src/reports/report-content';
import { createDraftRules } from '../../src/validation/draft-rules';
import { collectFieldErrors } from '../../src/validation/field-errors';

export const CONTEXT = { timezone: 'Europe/Madrid', submittedAt: '2026-12-10T12:00:00.000Z' };

export function buildEvent(values = {}) {
  return {
    type: 'near_miss',
    occurredAt: '2026-12-10T09:30:00.000Z',
    locationId: randomUUID(),
    gps: null,
    severity: 2,
    description: 'A spanner fell from the nacelle.',
    immediateAction: '',
    personsInvolved: 1,
    injury: false,
    ...values,
  };
}

export function buildDailyHse(values = {}) {
  return {
    date: '2026-12-10',
    headcount: 6,
    hoursWorked: 45.5,
    toolboxTalks: 1,
    eventsCount: 0,
    remarks: '',
    ...values,
  };
}

export function buildNcr(values = {}) {
  return {
    title: 'Loose bolts',
    description: 'Three bolts have no torque mark.',
    category: 'workmanship',
    severity: 'major',
    inspectionPointId: randomUUID(),
    ...values,
  };
}

export function buildWorkLog(values = {}) {
  return {
    date: '2026-12-09',
    memberIds: [randomUUID()],
    locationId: randomUUID(),
    phase: 'maintenance',
    startTime: '08:00',
    endTime: '16:00',
    endsNextDay: false,
    breakMinutes: 0,
    notes: '',
    ...values,
  };
}

export function findErrors(type, content, context = {}) {
  return collectFieldErrors(v.safeParse(createContentRules(type, { ...CONTEXT, ...context }), content).issues ?? []);
}

export function findDraftErrors(type, content) {
  return collectFieldErrors(v.safeParse(createDraftRules(createContentRules(type, CONTEXT)), content).issues ?? []);
}
