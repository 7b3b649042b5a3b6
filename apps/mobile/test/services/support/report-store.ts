import { randomUUID } from 'node:crypto';
import { FakeSqlite } from '../../../dev/fake-sqlite';
import { updateLocalReport, upsertLocalReport } from '../../../src/database/local/local-reports';
import { insertQueueItem } from '../../../src/database/local/queue-items';
import { openDatabase } from '../../../src/database/open-database';
import { savePage } from '../../../src/database/synced/synced-rows';
import { USER_MIGRATIONS } from '../../../src/database/user-migrations';

export const PROJECT = { id: 'project', timezone: 'Europe/Madrid' };
export const DATE = '2026-12-10';

const USER = { id: 'user', displayName: 'Test user' };

const CONTENT_BY_TYPE = {
  qhsse_event: { type: 'near_miss', description: 'A spanner fell.' },
  daily_hse: {},
  work_log: { memberIds: ['member'], startTime: '08:00', endTime: '16:00', endsNextDay: false, breakMinutes: 0 },
};

/** A user's database, for tests of its queries that need no server. */
export async function createReportStore() {
  return {
    user: USER,
    database: await openDatabase(await new FakeSqlite().openConnection('user.db'), USER_MIGRATIONS),
  };
}

function buildReport({ type = 'qhsse_event', date = DATE, content = {}, ...values }) {
  return {
    id: randomUUID(),
    projectId: PROJECT.id,
    type,
    date,
    content: { ...CONTENT_BY_TYPE[type], date, ...content },
    reportNumber: 'EVT-0001',
    revision: 1,
    authorId: USER.id,
    authorName: USER.displayName,
    submittedAt: `${date}T12:00:00.000Z`,
    locationId: null,
    labels: {},
    attachments: [],
    attachmentIds: [],
    status: 'received',
    replacesReportId: null,
    dailyReportIds: [],
    ...values,
  };
}

export function insertSyncedItems({ database }, listName, items) {
  const page = { items, removedIds: [], cursor: '', hasMore: false };
  return savePage(database, { projectId: PROJECT.id, listName }, page, false);
}

export async function insertSyncedReport(store, values = {}) {
  const report = buildReport(values);
  await insertSyncedItems(store, 'reports', [report]);
  return report;
}

/** `state` is "draft" or the state of the report's queue item. */
export async function insertLocalReport({ database }, state, values = {}) {
  const report = buildReport(values);
  const { id, projectId, type, date, locationId, labels, revision } = report;
  await upsertLocalReport(database, report, { date, title: '', locationId, labels }, report.submittedAt);
  await updateLocalReport(database, id, { revision });
  if (state !== 'draft') {
    await insertQueueItem(database, { id, projectId, reportId: id, type, title: '', isSerious: false });
    await database.updateTable('queueItems').set({ state }).where('id', '=', id).execute();
  }
  return report;
}
