import { expect, test } from 'vitest';
import { savePage } from '../../src/database/synced/synced-rows';
import { createReportStore } from './support/report-store';

const ITEM_JSON = JSON.stringify({ id: 'member', displayName: 'Test señal 🔧', role: 'technician' });
const FIRST = { text: ITEM_JSON.slice(0, 10), isFirst: true, isLast: false };
const MIDDLE = { text: ITEM_JSON.slice(10, 50), isFirst: false, isLast: false };
const LAST = { text: ITEM_JSON.slice(50), isFirst: false, isLast: true };

/** Returns the rows that the phone holds afterwards. */
async function saveFragments(fragments) {
  const { database } = await createReportStore();
  for (const fragment of fragments) {
    const page = { items: [], removedIds: [], fragment, cursor: 'cursor', hasMore: true };
    await savePage(database, { projectId: 'project', listName: 'members' }, page, false);
  }
  return database.selectFrom('members').select('data').execute();
}

test('joins fragments into their item', async () => {
  expect(await saveFragments([FIRST, MIDDLE, LAST])).toEqual([{ data: ITEM_JSON }]);
});

test('shows no item before its last fragment', async () => {
  expect(await saveFragments([FIRST, MIDDLE])).toEqual([]);
});

test('discards earlier fragments when the server starts the item again', async () => {
  expect(await saveFragments([FIRST, MIDDLE, FIRST, MIDDLE, LAST])).toEqual([{ data: ITEM_JSON }]);
});
