import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { describeRefusal } from '../support/refusals';
import {
  buildInspectionReport,
  buildNcr,
  createInspection,
  createReport,
  createStaffedProject,
  putReport,
  reviseReport,
} from '../support/reports';
import { syncList } from '../support/sync-lists';
import { uploadAttachment } from '../support/uploads';

test('syncs an inspection as completed after its report', async () => {
  const { project, supervisor } = await createStaffedProject();
  const inspection = await createInspection(project);
  const { cursor } = await syncList(supervisor, 'inspections');

  await createReport(supervisor, buildInspectionReport(inspection));

  const { items } = await syncList(supervisor, 'inspections', { since: cursor });
  expect(items).toMatchObject([{ id: inspection.id, state: 'completed' }]);
});

test.each([
  ['ok', 'not_ok'],
  ['not_ok', 'ok'],
])('shows Not OK when two inspectors send %s, then %s', async (firstResult, secondResult) => {
  const { project, supervisor, qhsse } = await createStaffedProject();
  const inspection = await createInspection(project);

  await createReport(supervisor, buildInspectionReport(inspection, [{ result: firstResult }]));
  await createReport(qhsse, buildInspectionReport(inspection, [{ result: secondResult }]));

  const { items } = await syncList(supervisor, 'inspections');
  expect(items[0].points[0]).toMatchObject({
    result: 'not_ok',
    findings: [
      { authorId: supervisor.id, result: firstResult },
      { authorId: qhsse.id, result: secondResult },
    ],
  });
});

test('leaves an inspection open when it has a point that the inspector never saw', async () => {
  const { project, supervisor } = await createStaffedProject();
  const inspection = await createInspection(project);

  await createReport(supervisor, buildInspectionReport({ ...inspection, points: [inspection.points[0]] }));

  const { items } = await syncList(supervisor, 'inspections');
  expect(items).toMatchObject([{ state: 'open', points: [{ result: 'ok' }, { result: 'pending' }] }]);
});

test('syncs the NCR count of a point to its technician', async () => {
  const { project, technician, supervisor } = await createStaffedProject();
  const inspection = await createInspection(project, { assigneeIds: [technician.id] });
  const { cursor } = await syncList(technician, 'inspections');

  await createReport(supervisor, buildNcr(inspection.points[1]));

  const { items } = await syncList(technician, 'inspections', { since: cursor });
  expect(items).toMatchObject([{ points: [{ ncrCount: 0 }, { ncrCount: 1 }] }]);
});

test('syncs both inspections when a revision moves an NCR', async () => {
  const { project, supervisor } = await createStaffedProject();
  const oldInspection = await createInspection(project);
  const newInspection = await createInspection(project);
  const ncr = await createReport(supervisor, buildNcr(oldInspection.points[0]));
  const { cursor } = await syncList(supervisor, 'inspections');

  await createReport(supervisor, reviseReport(ncr, { inspectionPointId: newInspection.points[0].id }));

  const { items } = await syncList(supervisor, 'inspections', { since: cursor });
  const ncrCountById = Object.fromEntries(items.map(({ id, points }) => [id, points[0].ncrCount]));
  expect(ncrCountById).toEqual({ [oldInspection.id]: 0, [newInspection.id]: 1 });
});

test('counts the attachment limit per point', async () => {
  const { project, supervisor } = await createStaffedProject();
  const id = randomUUID();
  const attachments = [];
  while (attachments.length < 21) attachments.push(await uploadAttachment(supervisor, id));
  const attachmentIds = attachments.map((attachment) => attachment.id);
  const answers = [{ attachmentIds: attachmentIds.slice(0, 20) }, { attachmentIds: attachmentIds.slice(20) }];
  const report = buildInspectionReport(await createInspection(project), answers);

  expect((await putReport(supervisor, { ...report, id, attachments })).statusCode).toBe(200);
});

test('refuses a point that names an attachment which the report lacks', async () => {
  const { project, supervisor } = await createStaffedProject();
  const report = buildInspectionReport(await createInspection(project), [{ attachmentIds: [randomUUID()] }]);

  expect(describeRefusal(await putReport(supervisor, report))).toBe('422 attachments_mismatch');
});

test('refuses an attachment that no point names', async () => {
  const { project, supervisor } = await createStaffedProject();
  const report = buildInspectionReport(await createInspection(project));
  const attachments = [await uploadAttachment(supervisor, report.id)];

  expect(describeRefusal(await putReport(supervisor, { ...report, attachments }))).toBe('422 attachments_mismatch');
});
