import { beforeEach, describe, expect, test } from 'vitest';
import { upsertSnapshot } from '../../src/database/local/form-snapshots';
import {
  countEventsOnDate,
  findCrewHoursOffer,
  findStartedDailyReport,
} from '../../src/services/reports/daily-reports';
import {
  createReportStore,
  DATE,
  insertLocalReport,
  insertSyncedItems,
  insertSyncedReport,
  PROJECT,
} from './support/report-store';

let store;

beforeEach(async () => {
  store = await createReportStore();
});

describe('the day’s report', () => {
  test.each([{ status: 'voided' }, { status: 'replaced' }, { authorId: 'colleague' }, { date: '2026-12-09' }])(
    'is not one with %o',
    async (values) => {
      await insertSyncedReport(store, { type: 'daily_hse', ...values });

      expect(await findStartedDailyReport(store, PROJECT.id, DATE)).toBeNull();
    },
  );

  test('is not one that was voided after this phone sent it', async () => {
    const { id } = await insertLocalReport(store, 'sent', { type: 'daily_hse' });
    await insertSyncedReport(store, { id, type: 'daily_hse', status: 'voided' });

    expect(await findStartedDailyReport(store, PROJECT.id, DATE)).toBeNull();
  });

  test('can be an unfinished form', async () => {
    const input = { id: 'unfinished', projectId: PROJECT.id, type: 'daily_hse', content: { date: DATE } };
    await upsertSnapshot(store.database, input, `${DATE}T12:00:00.000Z`);

    expect(await findStartedDailyReport(store, PROJECT.id, DATE)).toMatchObject({ id: 'unfinished' });
  });
});

describe('the events count', () => {
  test.each([
    ['2026-12-09T22:59:59.000Z', 0],
    ['2026-12-09T23:00:00.000Z', 1],
    ['2026-12-10T22:59:59.000Z', 1],
    ['2026-12-10T23:00:00.000Z', 0],
  ])('for 10 December in Madrid, of an event at %s, is %i', async (occurredAt, expected) => {
    await insertSyncedItems(store, 'event-summaries', [{ id: 'event', occurredAt }]);

    expect(await countEventsOnDate(store, PROJECT, DATE)).toBe(expected);
  });

  test.each([
    ['draft', 0],
    ['pending', 1],
    ['failed', 1],
    ['sent', 1],
  ])('of the user’s own %s event is %i', async (state, expected) => {
    await insertLocalReport(store, state);

    expect(await countEventsOnDate(store, PROJECT, DATE)).toBe(expected);
  });

  test('has the user’s own event once after its summary arrives', async () => {
    const { id } = await insertLocalReport(store, 'sent');
    await insertSyncedItems(store, 'event-summaries', [{ id, occurredAt: `${DATE}T12:00:00.000Z` }]);

    expect(await countEventsOnDate(store, PROJECT, DATE)).toBe(1);
  });

  test('omits a voided event', async () => {
    await insertSyncedReport(store, { status: 'voided' });

    expect(await countEventsOnDate(store, PROJECT, DATE)).toBe(0);
  });
});

describe('the offered hours', () => {
  const findOffer = () => findCrewHoursOffer(store, PROJECT, { reportId: 'this-report', date: DATE });

  test('include an unsent work log', async () => {
    const { id } = await insertLocalReport(store, 'pending', { type: 'work_log' });

    expect(await findOffer()).toEqual({ headcount: 1, hoursWorked: 8, workLogIds: [id] });
  });

  test('include a log that an earlier revision of the same report covers', async () => {
    await insertSyncedReport(store, { type: 'work_log', dailyReportIds: ['this-report'] });

    expect(await findOffer()).toMatchObject({ hoursWorked: 8 });
  });

  test('exclude a draft', async () => {
    await insertLocalReport(store, 'draft', { type: 'work_log' });

    expect(await findOffer()).toBeNull();
  });

  test.each([{ status: 'voided' }, { dailyReportIds: ['other-report'] }, { date: '2026-12-09' }])(
    'exclude a log with %o',
    async (values) => {
      await insertSyncedReport(store, { type: 'work_log', ...values });

      expect(await findOffer()).toBeNull();
    },
  );

  test('take an unsent correction in place of the returned log', async () => {
    const { id } = await insertSyncedReport(store, { type: 'work_log', status: 'returned' });
    await insertLocalReport(store, 'pending', {
      type: 'work_log',
      replacesReportId: id,
      content: { endTime: '14:00' },
    });

    expect(await findOffer()).toMatchObject({ hoursWorked: 6 });
  });

  test('exclude the hours of a correction that were reported with the log it replaced', async () => {
    const { id } = await insertSyncedReport(store, {
      type: 'work_log',
      status: 'replaced',
      dailyReportIds: ['other-report'],
    });
    await insertSyncedReport(store, { type: 'work_log', replacesReportId: id, content: { endTime: '17:00' } });

    expect(await findOffer()).toMatchObject({ hoursWorked: 1 });
  });

  test('exclude the hours that were reported with the previous night’s shift', async () => {
    const content = { startTime: '22:00', endTime: '09:00', endsNextDay: true };
    await insertSyncedReport(store, {
      type: 'work_log',
      date: '2026-12-09',
      content,
      dailyReportIds: ['other-report'],
    });
    await insertSyncedReport(store, { type: 'work_log' });

    expect(await findOffer()).toMatchObject({ hoursWorked: 7 });
  });
});
