import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';
import { hasPermission } from '@field-reporting/domain/permissions';
import { createSyncPageSchema, SYNC_LIST_NAMES } from '@field-reporting/domain/sync';
import { listAttachments } from '../../src/database/local/attachments';
import { findLocalReport } from '../../src/database/local/local-reports';
import { listRevisions, readRevisionFiles } from '../services/support/server-data';

function describeReport({ type, id, author }) {
  return `The ${author.role}'s ${type} ${id}`;
}

function indexById(items) {
  return new Map(items.map((item) => [item.id, item]));
}

function isRevisionOf({ input }, { content, attachments }) {
  return isDeepStrictEqual([content, attachments.map(({ id }) => id)], [input.content, input.attachmentIds]);
}

/** The guarantee at any moment: a submitted report is on the server if it shows as sent, and otherwise in the queue. */
export async function checkDeliveryStates(simulation, phone) {
  for (const report of simulation.listReports(phone, 'submitted')) {
    const delivery = phone.readDelivery(report);
    assert(delivery, `${describeReport(report)} was submitted but has no queue item`);
    if (delivery.state === 'failed') assert(delivery.errorCode, `${describeReport(report)} failed without a reason`);
    if (delivery.state !== 'sent') continue;
    const revision = (await listRevisions(simulation.server, report)).at(-1);
    assert(revision, `${describeReport(report)} shows as sent but is not on the server`);
    assert(
      isRevisionOf(report.savedVersion, revision),
      `${describeReport(report)} shows as sent but the server has another version`,
    );
  }
}

function hasCompetingDailyReport(simulation, report) {
  const dailyReports = simulation.reports.filter(
    ({ type, submittedVersions }) => type === 'daily_hse' && submittedVersions.length > 0,
  );
  return dailyReports.some(
    (other) => other !== report && other.author === report.author && other.project === report.project,
  );
}

/** Without faults, only a second daily report for one date may stay unsent. */
export function checkQueueIsDrained(simulation, phone) {
  for (const report of simulation.listReports(phone, 'submitted')) {
    const { state, errorCode } = phone.readDelivery(report);
    if (state === 'failed' && errorCode === 'daily_report_exists' && hasCompetingDailyReport(simulation, report))
      continue;
    assert(state === 'sent', `${describeReport(report)} is still ${state}, with errorCode ${errorCode}`);
  }
}

/** The user's database holds exactly what they saved on this phone, with every photo. */
export async function checkLocalWork(simulation, phone) {
  const { database } = phone.session;
  const { files } = phone.device;
  const reports = simulation.listReports(phone, 'draft', 'submitted');
  assert.deepEqual(
    new Set(phone.readRows(phone.user, 'select id from local_reports').flat()),
    new Set(reports.map(({ id }) => id)),
  );
  for (const report of reports) {
    const { content, attachmentIds } = await findLocalReport(database, report.id);
    assert.deepEqual(content, report.savedVersion.input.content);
    const attachments = await listAttachments(database, attachmentIds);
    const photos = attachments.map(({ id, path }) => ({ id, bytes: files.bytesByUri.get(files.getUri(path)) }));
    assert(isDeepStrictEqual(photos, report.photos), `${describeReport(report)} has lost a photo on the phone`);
  }
}

/** What the phone collected through every fault equals what the server lists from scratch. */
export async function checkSyncedData(simulation, phone) {
  const listNames = SYNC_LIST_NAMES.filter(
    (name) => name !== 'event-summaries' || hasPermission(phone.user.role, 'readEventSummaries'),
  );
  async function checkList(project, listName) {
    const path = `/projects/${project.id}/${listName}`;
    const page = await phone.session.api.requestJson({
      method: 'GET',
      path,
      responseSchema: createSyncPageSchema(listName),
    });
    const syncedItems = await phone.listSyncedItems(listName.replaceAll('-', '_'), project);
    assert.deepEqual(indexById(syncedItems), indexById(page.items));
  }
  await Promise.all(
    simulation.projects.flatMap((project) => listNames.map((listName) => checkList(project, listName))),
  );
}

async function checkRevisions({ server }, report) {
  let previousIndex = -1;
  for (const revision of await listRevisions(server, report)) {
    const index = report.submittedVersions.findIndex((version) => isRevisionOf(version, revision));
    assert(index >= 0, `${describeReport(report)} has revision ${revision.revision}, which was never submitted`);
    assert(index > previousIndex, `${describeReport(report)} has revision ${revision.revision} twice or out of order`);
    previousIndex = index;

    const storedFiles = await readRevisionFiles(server, report.project, report, revision);
    const expectedFiles = report.submittedVersions[index].photos.map(({ bytes }) => bytes);
    assert(isDeepStrictEqual(storedFiles, expectedFiles), `${describeReport(report)} has a corrupt file on the server`);
  }
}

/** The server holds only what was submitted, once, under its author, with every file byte for byte. */
export async function checkServerReports(simulation) {
  const projectIds = simulation.projects.map(({ id }) => id);
  const rows = await simulation.server.database
    .selectFrom('reports')
    .selectAll()
    .where('projectId', 'in', projectIds)
    .execute();
  const reportById = indexById(simulation.reports);
  for (const row of rows) {
    const report = reportById.get(row.id);
    assert(report, `The server has report ${row.id}, which nobody wrote`);
    assert(row.authorId === report.author.id, `${describeReport(report)} is stored with authorId ${row.authorId}`);
    assert(row.projectId === report.project.id, `${describeReport(report)} is stored with projectId ${row.projectId}`);
    await checkRevisions(simulation, report);
  }
  const reportNumbers = new Set(rows.map((row) => `${row.projectId} ${row.reportNumber}`));
  assert(reportNumbers.size === rows.length, `${rows.length} reports share ${reportNumbers.size} report numbers`);
}
