import { describe, expect, test } from 'vitest';
import { insertLocation } from '../../dev/factories/accounts';
import { createMember } from '../support/accounts';
import {
  completeInspection,
  createSite,
  createSiteWithInspection,
  PLAN_DATE,
  planChecklist,
  sendProjectRequest,
} from '../support/admin';
import { syncList } from '../support/sync-lists';
import { database } from '../support/test-server';

const putInspection = (admin, inspection, changes) =>
  sendProjectRequest(admin, 'PUT', `/inspections/${inspection.id}`, { ...inspection, ...changes });
const patchInspections = (admin, body) => sendProjectRequest(admin, 'PATCH', '/inspections', body);
const listLabels = (inspection) => inspection.points.map((point) => point.label);

describe('planning', () => {
  test("gives the assignee the checklist's points at each location", async () => {
    const { admin, technician, project } = await createSite();
    const secondLocation = await insertLocation(database, { projectId: project.id, name: 'T2' });

    await planChecklist(admin, { locationIds: [project.locationId, secondLocation.id], assigneeIds: [technician.id] });

    const { items } = await syncList(technician, 'inspections');
    expect(Object.fromEntries(items.map((inspection) => [inspection.locationName, listLabels(inspection)]))).toEqual({
      T1: ['Ladder', 'Bolts', 'Lights'],
      T2: ['Ladder', 'Bolts', 'Lights'],
    });
  });

  test("refuses another project's location", async () => {
    const [{ admin }, otherSite] = await Promise.all([createSite(), createSite()]);

    const response = await planChecklist(admin, { locationIds: [otherSite.project.locationId] });

    expect(response.json().error.code).toBe('not_in_project');
  });

  test("refuses another project's checklist", async () => {
    const [{ admin }, otherSite] = await Promise.all([createSite(), createSiteWithInspection()]);
    const { items } = (await sendProjectRequest(otherSite.admin, 'GET', '/checklists')).json();

    const response = await planChecklist(admin, { checklistId: items[0].id });

    expect(response.json().error.code).toBe('not_in_project');
  });

  test('refuses an assignee who is not a member', async () => {
    const { admin } = await createSite();

    const response = await planChecklist(admin, { assigneeIds: [admin.id] });

    expect(response.json().error.code).toBe('not_in_project');
  });
});

describe('editing', () => {
  test('sends the changed points to the phone', async () => {
    const { admin, technician, inspection, firstSync } = await createSiteWithInspection();
    const [ladder, , lights] = inspection.points;

    await putInspection(admin, inspection, {
      points: [lights, { id: null, label: 'Hoist' }, { id: ladder.id, label: 'Rungs' }],
    });

    const { items } = await syncList(technician, 'inspections', { since: firstSync.cursor });
    expect(items[0].points).toMatchObject([
      { id: lights.id, order: 1 },
      { label: 'Hoist', order: 2 },
      { id: ladder.id, label: 'Rungs', order: 3 },
    ]);
  });

  test('still accepts offline answers to a removed point', async () => {
    const { admin, technician, inspection } = await createSiteWithInspection();

    await putInspection(admin, inspection, { points: inspection.points.slice(1) });

    expect((await completeInspection(technician, inspection)).statusCode).toBe(200);
  });

  test('reopens a completed inspection that gains a point', async () => {
    const { admin, technician, inspection } = await createSiteWithInspection();
    await completeInspection(technician, inspection);

    await putInspection(admin, inspection, { points: [...inspection.points, { id: null, label: 'Hoist' }] });

    expect((await syncList(technician, 'inspections')).items).toMatchObject([{ state: 'open' }]);
  });

  test("refuses another inspection's point", async () => {
    const [{ admin, inspection }, otherSite] = await Promise.all([
      createSiteWithInspection(),
      createSiteWithInspection(),
    ]);

    const response = await putInspection(admin, inspection, { points: otherSite.inspection.points });

    expect(response.json().error.code).toBe('not_in_project');
  });

  test('removes the inspection from the phone of someone unassigned two edits ago', async () => {
    const { admin, technician, inspection, firstSync } = await createSiteWithInspection();

    await putInspection(admin, inspection, { assigneeIds: [] });
    await putInspection(admin, inspection, { assigneeIds: [], title: 'Second edit' });

    expect((await syncList(technician, 'inspections', { since: firstSync.cursor })).removedIds).toEqual([
      inspection.id,
    ]);
  });

  test('a checklist leaves planned inspections unchanged', async () => {
    const { admin, technician } = await createSiteWithInspection();
    const { items } = (await sendProjectRequest(admin, 'GET', '/checklists')).json();

    const response = await sendProjectRequest(admin, 'PUT', `/checklists/${items[0].id}`, {
      name: 'Tower',
      pointLabels: ['Door'],
    });

    expect(response.statusCode).toBe(204);
    expect((await syncList(technician, 'inspections')).items.map(listLabels)).toEqual([['Ladder', 'Bolts', 'Lights']]);
  });
});

describe('changing several inspections', () => {
  test('to another date keeps their assignees', async () => {
    const { admin, technician, inspection, firstSync } = await createSiteWithInspection();

    await patchInspections(admin, { ids: [inspection.id], date: '2099-04-01' });

    expect((await syncList(technician, 'inspections', { since: firstSync.cursor })).items).toMatchObject([
      { date: '2099-04-01' },
    ]);
  });

  test("to other assignees removes them from a former assignee's phone", async () => {
    const { admin, technician, inspection, project } = await createSiteWithInspection();
    const colleague = await createMember(project, 'technician');

    await patchInspections(admin, { ids: [inspection.id], assigneeIds: [colleague.id] });

    expect((await syncList(technician, 'inspections')).items).toEqual([]);
  });

  test("to other assignees still accepts a former assignee's report", async () => {
    const { admin, technician, inspection } = await createSiteWithInspection();

    await patchInspections(admin, { ids: [inspection.id], assigneeIds: [] });

    expect((await completeInspection(technician, inspection)).statusCode).toBe(200);
  });

  test("refuses another project's inspection", async () => {
    const [{ admin }, otherSite] = await Promise.all([createSite(), createSiteWithInspection()]);

    const response = await patchInspections(admin, { ids: [otherSite.inspection.id], date: '2099-04-01' });

    expect(response.statusCode).toBe(404);
  });
});

test('an admin sees that an inspection is complete, but not its findings', async () => {
  const { admin, technician, inspection } = await createSiteWithInspection();
  await completeInspection(technician, inspection);

  const response = await sendProjectRequest(admin, 'GET', `/inspections?from=${PLAN_DATE}&to=${PLAN_DATE}`);

  expect(response.json().items).toEqual([
    {
      id: inspection.id,
      title: 'Tower',
      date: PLAN_DATE,
      locationName: 'T1',
      assigneeIds: [technician.id],
      isOpen: false,
    },
  ]);
});
