import { formatReportFilter, SEARCH_PAGE_SIZE } from '@field-reporting/domain/reports/report-filter';
import { addDays } from '@field-reporting/domain/time';
import { beforeEach, describe, expect, test } from 'vitest';
import { insertLocation } from '../../dev/factories/accounts';
import { createMember, sendRequest } from '../support/accounts';
import { freezeClock } from '../support/clock';
import { applyChange, assignAction, returnReport, voidReport } from '../support/follow-up';
import {
  buildDailyReport,
  buildEvent,
  buildWorkLog,
  createReport,
  createStaffedProject,
  getToday,
  reviseReport,
} from '../support/reports';
import { database } from '../support/test-server';

beforeEach(() => freezeClock('2026-03-10T12:00:00Z'));

function getPage(member, query = {}) {
  return sendRequest(member, 'GET', `/projects/${member.project.id}/report-search?${formatReportFilter(query)}`);
}

async function searchIds(member, filter) {
  return (await getPage(member, filter)).json().items.map(({ id }) => id);
}

function createEvent(author, content) {
  return createReport(author, buildEvent(author.project, content));
}

describe('order and paging', () => {
  test('lists the latest date first, whichever report arrived first', async () => {
    const { qhsse } = await createStaffedProject();
    const later = await createEvent(qhsse, { occurredAt: '2025-03-02T10:00:00Z' });
    const earlier = await createEvent(qhsse, { occurredAt: '2025-03-01T10:00:00Z' });

    expect(await searchIds(qhsse)).toEqual([later.id, earlier.id]);
  });

  test('a report that arrives between two pages does not shift the second', async () => {
    const { qhsse } = await createStaffedProject();
    const oldest = await createEvent(qhsse);
    await Promise.all(Array.from({ length: SEARCH_PAGE_SIZE }, () => createEvent(qhsse)));
    const { nextCursor } = (await getPage(qhsse)).json();

    await createEvent(qhsse);

    const secondPage = (await getPage(qhsse, { cursor: nextCursor })).json();
    expect(secondPage).toMatchObject({ items: [{ id: oldest.id }], nextCursor: null });
  });

  test.each([{ cursor: 'start' }, { fromDate: '2025-02-31' }, { status: 'lost' }])('refuses %o', async (query) => {
    const { qhsse } = await createStaffedProject();

    expect((await getPage(qhsse, query)).statusCode).toBe(422);
  });
});

describe('access', () => {
  test("a supervisor finds no other person's event", async () => {
    const { technician, supervisor } = await createStaffedProject();
    await createEvent(technician, { description: 'The gearbox crushed a finger.' });
    const workLog = await createReport(technician, buildWorkLog(technician, { notes: 'Gearbox oil' }));

    expect(await searchIds(supervisor, { text: 'gearbox' })).toEqual([workLog.id]);
  });

  test('an author cannot learn by a filter whether an injury was classified', async () => {
    const { technician } = await createStaffedProject();

    expect((await getPage(technician, { hasUnclassifiedInjury: 'true' })).statusCode).toBe(403);
  });
});

describe('text', () => {
  test.each(['SENAL', 'caída señal', 'escal', '50%', 'EVT-0001', 'evt 1', '0001', 'munoz escalera'])(
    'finds a report by "%s"',
    async (text) => {
      const { project, qhsse } = await createStaffedProject();
      const author = await createMember(project, 'technician', { displayName: 'Test Muñoz' });
      const event = await createEvent(author, { description: 'Señal caída al 50% de la escalera.' });
      await createEvent(qhsse, { description: 'A spanner fell 50 metres.' });

      expect(await searchIds(qhsse, { text })).toEqual([event.id]);
    },
  );

  test('ignores the text of an earlier revision', async () => {
    const { qhsse } = await createStaffedProject();
    const event = await createEvent(qhsse, { description: 'A spanner fell down.' });
    await createReport(qhsse, reviseReport(event, { description: 'A hammer fell down.' }));

    expect(await searchIds(qhsse, { text: 'spanner' })).toEqual([]);
  });
});

describe('filters', () => {
  test('type', async () => {
    const { qhsse } = await createStaffedProject();
    await createEvent(qhsse);
    const workLog = await createReport(qhsse, buildWorkLog(qhsse));

    expect(await searchIds(qhsse, { type: 'work_log' })).toEqual([workLog.id]);
  });

  test('any of several statuses', async () => {
    const { qhsse } = await createStaffedProject();
    const open = await createEvent(qhsse);
    const started = await createEvent(qhsse);
    await applyChange(qhsse, started, { type: 'start' });
    await voidReport(qhsse, await createEvent(qhsse));

    expect(await searchIds(qhsse, { status: ['open', 'in_progress'] })).toEqual([started.id, open.id]);
  });

  test('eventType matches the corrected type', async () => {
    const { qhsse } = await createStaffedProject();
    const event = await createEvent(qhsse, { type: 'near_miss' });
    await applyChange(qhsse, event, { type: 'correct_event_type', eventType: 'incident' });

    expect(await searchIds(qhsse, { eventType: 'incident' })).toEqual([event.id]);
    expect(await searchIds(qhsse, { eventType: 'near_miss' })).toEqual([]);
  });

  test('a date range includes both ends', async () => {
    const { qhsse } = await createStaffedProject();
    await createEvent(qhsse, { occurredAt: '2025-03-01T10:00:00Z' });
    const event = await createEvent(qhsse, { occurredAt: '2025-03-02T10:00:00Z' });
    await createEvent(qhsse, { occurredAt: '2025-03-03T10:00:00Z' });

    expect(await searchIds(qhsse, { fromDate: '2025-03-02', toDate: '2025-03-02' })).toEqual([event.id]);
  });

  test('locationId', async () => {
    const { project, qhsse } = await createStaffedProject();
    const { id: locationId } = await insertLocation(database, { projectId: project.id, name: 'T2' });
    await createEvent(qhsse);
    const event = await createEvent(qhsse, { locationId });

    expect(await searchIds(qhsse, { locationId })).toEqual([event.id]);
  });

  test('authorId', async () => {
    const { technician, qhsse } = await createStaffedProject();
    await createEvent(qhsse);
    const event = await createEvent(technician);

    expect(await searchIds(qhsse, { authorId: technician.id })).toEqual([event.id]);
  });

  test('isHighPotential', async () => {
    const { qhsse } = await createStaffedProject();
    await createEvent(qhsse);
    const event = await createEvent(qhsse);
    await applyChange(qhsse, event, { type: 'set_high_potential', isHighPotential: true });

    expect(await searchIds(qhsse, { isHighPotential: 'true' })).toEqual([event.id]);
  });

  test('hasUnclassifiedInjury', async () => {
    const { qhsse } = await createStaffedProject();
    await createEvent(qhsse, { injury: false });
    await voidReport(qhsse, await createEvent(qhsse, { injury: true }));
    await applyChange(qhsse, await createEvent(qhsse, { injury: true }), { type: 'classify_injuries', injuries: [] });
    const unclassified = await createEvent(qhsse, { injury: true });

    expect(await searchIds(qhsse, { hasUnclassifiedInjury: 'true' })).toEqual([unclassified.id]);
  });

  test('hasOverdueAction starts the day after the due date', async () => {
    const { project, qhsse } = await createStaffedProject();
    await assignAction(qhsse, await createEvent(qhsse), qhsse, { dueDate: getToday(project) });
    const event = await createEvent(qhsse);
    await assignAction(qhsse, event, qhsse, { dueDate: addDays(getToday(project), -1) });

    expect(await searchIds(qhsse, { hasOverdueAction: 'true' })).toEqual([event.id]);
  });

  test.each(['none', 'multiple'])('coverage %s', async (coverage) => {
    const { project, supervisor, qhsse } = await createStaffedProject();
    const uncovered = await createReport(qhsse, buildWorkLog(qhsse));
    const coveredOnce = await createReport(qhsse, buildWorkLog(qhsse));
    const coveredTwice = await createReport(qhsse, buildWorkLog(qhsse));
    await createReport(supervisor, buildDailyReport(project, { workLogIds: [coveredOnce.id, coveredTwice.id] }));
    await createReport(qhsse, buildDailyReport(project, { workLogIds: [coveredTwice.id] }));

    const expectedWorkLog = { none: uncovered, multiple: coveredTwice }[coverage];
    expect(await searchIds(qhsse, { coverage })).toEqual([expectedWorkLog.id]);
  });
});

describe('an event whose type was corrected', () => {
  async function createCorrectedEvent() {
    const { qhsse } = await createStaffedProject();
    const event = await createEvent(qhsse, { type: 'near_miss' });
    await applyChange(qhsse, event, { type: 'correct_event_type', eventType: 'incident' });
    return { qhsse, event };
  }

  test('matches the name of the corrected type', async () => {
    const { qhsse, event } = await createCorrectedEvent();

    expect(await searchIds(qhsse, { text: 'incident' })).toEqual([event.id]);
  });

  test('does not match the name of the submitted type', async () => {
    const { qhsse } = await createCorrectedEvent();

    expect(await searchIds(qhsse, { text: 'near miss' })).toEqual([]);
  });

  test('keeps that type in a new revision', async () => {
    const { qhsse, event } = await createCorrectedEvent();

    await createReport(qhsse, reviseReport(event, { severity: 3 }));

    expect(await searchIds(qhsse, { text: 'incident' })).toEqual([event.id]);
  });

  test('keeps that type in the report that replaces it', async () => {
    const { qhsse, event } = await createCorrectedEvent();
    await returnReport(qhsse, event);

    const replacement = await createReport(qhsse, { ...buildEvent(qhsse.project), replacesReportId: event.id });

    expect(await searchIds(qhsse, { text: 'incident' })).toContain(replacement.id);
  });
});
