import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import { writeToProject } from '../../src/database/change-sequence';
import {
  buildEvent,
  buildInspectionReport,
  createInspection,
  createReport,
  createStaffedProject,
  reviseReport,
} from '../support/reports';
import { readPage, syncList } from '../support/sync-lists';
import { database } from '../support/test-server';

/** What 64 kbit/s carries in 15 s. */
const MAX_TRANSFER_BYTES = 120_000;

/** 4,000 UTF-16 code units that hardly compress, with surrogate pairs. */
function buildLongText() {
  return randomBytes(2700).toString('base64') + '🔧'.repeat(200);
}

function getLargestTransferBytes(pages) {
  return Math.max(...pages.map((page) => page.transferBytes));
}

function joinFragments(pages) {
  return JSON.parse(pages.map((page) => page.fragment?.text ?? '').join(''));
}

async function createLongInspectionReport(supervisor, pointCount) {
  const pointLabels = Array.from({ length: pointCount }, (_, index) => `Bolt ${index}`);
  const inspection = await createInspection(supervisor.project, { pointLabels });
  const answers = pointLabels.map(() => ({ comment: buildLongText() }));
  return createReport(supervisor, buildInspectionReport(inspection, answers));
}

test('pages through 450 rows of one transaction without a gap or repeat', async () => {
  const { project, technician } = await createStaffedProject();
  const { cursor } = await syncList(technician, 'locations');
  const names = Array.from({ length: 450 }, (_, index) => `A${index}`);
  await writeToProject(database, project.id, (transaction, changeSequence) =>
    transaction
      .insertInto('locations')
      .values(names.map((name) => ({ projectId: project.id, name, kind: 'turbine', changeSequence })))
      .execute(),
  );

  const { pages, items } = await syncList(technician, 'locations', { since: cursor });

  expect(pages).toHaveLength(3);
  expect(items.map((item) => item.name).sort()).toEqual(names.sort());
});

test('shortens the pages of reports with long texts', async () => {
  const { project, technician } = await createStaffedProject();
  const events = Array.from({ length: 40 }, () =>
    buildEvent(project, { description: buildLongText(), immediateAction: buildLongText() }),
  );
  for (const event of events) await createReport(technician, event);

  const { pages, items } = await syncList(technician, 'reports');

  expect(getLargestTransferBytes(pages)).toBeLessThan(MAX_TRANSFER_BYTES);
  expect(items.map((item) => item.id)).toEqual(events.map((event) => event.id));
});

test('splits a report with 500 long comments into fragments that each arrive in time', async () => {
  const { supervisor } = await createStaffedProject();
  const report = await createLongInspectionReport(supervisor, 500);

  const { pages } = await syncList(supervisor, 'reports', { acceptsFragments: 'true' });

  expect(getLargestTransferBytes(pages)).toBeLessThan(MAX_TRANSFER_BYTES);
  expect(joinFragments(pages).content).toEqual(report.content);
});

test('lists the rows on either side of a fragmented one', async () => {
  const { project, supervisor } = await createStaffedProject();
  const earlierEvent = await createReport(supervisor, buildEvent(project));
  await createLongInspectionReport(supervisor, 50);
  const laterEvent = await createReport(supervisor, buildEvent(project));

  const { items } = await syncList(supervisor, 'reports', { acceptsFragments: 'true' });

  expect(items).toMatchObject([{ id: earlierEvent.id }, { id: laterEvent.id }]);
});

test('starts the fragments again when the item changes between them', async () => {
  const { supervisor } = await createStaffedProject();
  const report = await createLongInspectionReport(supervisor, 50);
  const { cursor } = await readPage(supervisor, 'reports', { acceptsFragments: 'true' });

  await createReport(supervisor, reviseReport(report));

  const { pages } = await syncList(supervisor, 'reports', { acceptsFragments: 'true', since: cursor });
  expect(pages[0].fragment.isFirst).toBe(true);
  expect(joinFragments(pages).revision).toBe(2);
});

test('sends a large item whole to a client that does not accept fragments', async () => {
  const { supervisor } = await createStaffedProject();
  const report = await createLongInspectionReport(supervisor, 50);

  expect((await syncList(supervisor, 'reports')).items).toMatchObject([{ content: report.content }]);
});
