import { beforeEach, describe, expect, test } from 'vitest';
import { listStoredReports } from '../../src/database/stored-reports';
import { createReportStore, insertLocalReport, insertSyncedReport, PROJECT } from './support/report-store';

let store;

beforeEach(async () => {
  store = await createReportStore();
});

async function listIds(filter, limit) {
  return (await listStoredReports(store, PROJECT.id, filter, limit)).map(({ id }) => id);
}

test('fills a page with the newest of the local and the synced reports', async () => {
  await insertLocalReport(store, 'draft', { id: 'fourth', date: '2026-12-01' });
  await insertSyncedReport(store, { id: 'third', date: '2026-12-02' });
  await insertLocalReport(store, 'pending', { id: 'second', date: '2026-12-03' });
  await insertSyncedReport(store, { id: 'first', date: '2026-12-03', submittedAt: '2026-12-03T18:00:00.000Z' });

  expect(await listIds({}, 3)).toEqual(['first', 'second', 'third']);
});

test('lists a sent report once, as the server has it', async () => {
  const { id } = await insertLocalReport(store, 'sent');
  await insertSyncedReport(store, { id, status: 'closed' });

  expect(await listStoredReports(store, PROJECT.id, {})).toMatchObject([
    { state: 'sent', synced: { status: 'closed' } },
  ]);
});

test.each(['draft', 'failed', 'sent'])('prefers a local %s version to an earlier synced revision', async (state) => {
  const { id } = await insertSyncedReport(store);
  await insertLocalReport(store, state, { id, revision: 2 });

  expect(await listStoredReports(store, PROJECT.id, {})).toMatchObject([{ state, revision: 2 }]);
});

test('fills a page with the newest of more local reports than it holds', async () => {
  await insertLocalReport(store, 'pending', { date: '2026-12-01' });
  const newest = await insertLocalReport(store, 'pending', { date: '2026-12-03' });
  await insertLocalReport(store, 'pending', { date: '2026-12-02' });

  expect(await listIds({}, 1)).toEqual([newest.id]);
});

test('hides a synced revision whose newer local version does not match the filter', async () => {
  const { id } = await insertSyncedReport(store, { locationId: 't4' });
  await insertLocalReport(store, 'draft', { id, revision: 2, locationId: 't5' });

  expect(await listIds({ locationId: 't4' })).toEqual([]);
});

describe.each([
  ['local', (values) => insertLocalReport(store, 'draft', values)],
  ['synced', (values) => insertSyncedReport(store, values)],
])('among %s reports', (_source, insertReport) => {
  test.each([
    ['type', { type: 'work_log' }, { type: 'work_log' }],
    ['location', { locationId: 't4' }, { locationId: 't4' }],
    ['first date', { date: '2026-12-11' }, { fromDate: '2026-12-11' }],
    ['last date', { date: '2026-12-09' }, { toDate: '2026-12-09' }],
    ['a word without its accent', { content: { description: 'Falta la SEÑAL' } }, { searchText: 'senal' }],
    ['words in another order', { content: { description: 'A blade fell.' } }, { searchText: ' FELL  blade' }],
    ['a percent sign', { content: { description: 'Gas at 5%' } }, { searchText: '%' }],
    ['the name of a location', { labels: { t4: 'Subestación' } }, { searchText: 'subestacion' }],
    ['the Spanish name of the type', { type: 'work_log' }, { searchText: 'parte de trabajo' }],
  ])('filters by %s', async (_name, values, filter) => {
    await insertReport({});
    const expected = await insertReport(values);

    expect(await listIds(filter)).toEqual([expected.id]);
  });
});
