import { describe, expect, test } from 'vitest';
import { createMember } from '../support/accounts';
import { createSite, PLAN_DATE, sendProjectRequest } from '../support/admin';
import { syncList } from '../support/sync-lists';

function buildManifest(_project, personIds) {
  return {
    vesselName: 'CTV 1',
    departAt: `${PLAN_DATE}T07:00:00.000Z`,
    returnAt: `${PLAN_DATE}T19:00:00.000Z`,
    personIds,
  };
}

function buildActivity({ locationId }, userIds) {
  return { title: 'Torque bolts', locationId, date: PLAN_DATE, startTime: '22:00', endTime: '06:00', userIds };
}

async function createSiteWithRecord(listName, buildRecord) {
  const site = await createSite();
  const record = buildRecord(site.project, [site.technician.id]);
  const { id } = (await sendProjectRequest(site.admin, 'POST', `/${listName}`, record)).json();
  return { ...site, id, record, firstSync: await syncList(site.technician, listName) };
}

describe.each([
  ['manifests', buildManifest, 'personIds'],
  ['activities', buildActivity, 'userIds'],
])('%s', (listName, buildRecord, peopleField) => {
  test('reach the people on them', async () => {
    const { record, firstSync } = await createSiteWithRecord(listName, buildRecord);

    expect(firstSync.items).toMatchObject([record]);
  });

  test('leave the phone of someone who is removed from them', async () => {
    const { admin, technician, project, id, firstSync } = await createSiteWithRecord(listName, buildRecord);
    const colleague = await createMember(project, 'technician');

    await sendProjectRequest(admin, 'PUT', `/${listName}/${id}`, buildRecord(project, [colleague.id]));

    expect((await syncList(technician, listName, { since: firstSync.cursor })).removedIds).toEqual([id]);
  });

  test('leave phones when archived', async () => {
    const { admin, technician, id, firstSync } = await createSiteWithRecord(listName, buildRecord);

    await sendProjectRequest(admin, 'POST', `/${listName}/archive`, { ids: [id], isArchived: true });

    expect((await syncList(technician, listName, { since: firstSync.cursor })).removedIds).toEqual([id]);
  });

  test('cannot name someone outside the project', async () => {
    const { admin, project } = await createSite();

    const response = await sendProjectRequest(admin, 'POST', `/${listName}`, buildRecord(project, [admin.id]));

    expect(response.json().error.code).toBe('not_in_project');
  });

  test('stay editable after someone on them leaves the project', async () => {
    const { admin, technician, id, record } = await createSiteWithRecord(listName, buildRecord);
    await sendProjectRequest(admin, 'DELETE', `/members/${technician.id}`);

    const response = await sendProjectRequest(admin, 'PUT', `/${listName}/${id}`, record);

    expect(response.statusCode).toBe(204);
  });

  test('are copied without people who left the project', async () => {
    const { admin, technician, project } = await createSite();
    const formerMember = await createMember(project, 'technician');
    const { id } = (
      await sendProjectRequest(admin, 'POST', `/${listName}`, buildRecord(project, [technician.id, formerMember.id]))
    ).json();
    await sendProjectRequest(admin, 'DELETE', `/members/${formerMember.id}`);

    await sendProjectRequest(admin, 'POST', `/${listName}/copy`, { ids: [id], date: '2099-04-10' });

    const response = await sendProjectRequest(admin, 'GET', `/${listName}?from=2099-04-10&to=2099-04-10`);
    expect(response.json().items).toMatchObject([{ [peopleField]: [technician.id] }]);
  });

  test('cannot be copied from another project', async () => {
    const [{ admin }, otherSite] = await Promise.all([createSite(), createSiteWithRecord(listName, buildRecord)]);

    const response = await sendProjectRequest(admin, 'POST', `/${listName}/copy`, {
      ids: [otherSite.id],
      date: '2099-04-10',
    });

    expect(response.statusCode).toBe(404);
  });
});

test('a manifest copied into summer time keeps its wall-clock times', async () => {
  const { admin, technician, id, firstSync } = await createSiteWithRecord('manifests', buildManifest);

  await sendProjectRequest(admin, 'POST', '/manifests/copy', { ids: [id], date: '2099-04-10' });

  expect((await syncList(technician, 'manifests', { since: firstSync.cursor })).items).toMatchObject([
    { departAt: '2099-04-10T06:00:00.000Z', returnAt: '2099-04-10T18:00:00.000Z' },
  ]);
});

test('a manifest cannot return before it departs', async () => {
  const { admin, technician, project } = await createSite();
  const manifest = { ...buildManifest(project, [technician.id]), returnAt: `${PLAN_DATE}T08:00:00+02:00` };

  const response = await sendProjectRequest(admin, 'POST', '/manifests', manifest);

  expect(response.json().error.fields).toEqual({ returnAt: 'The return must be later than the departure' });
});

test("an activity takes its location's new name to the phone", async () => {
  const { admin, technician, project, firstSync } = await createSiteWithRecord('activities', buildActivity);

  await sendProjectRequest(admin, 'PUT', `/locations/${project.locationId}`, {
    name: 'A01',
    kind: 'turbine',
    lat: null,
    lon: null,
  });

  expect((await syncList(technician, 'activities', { since: firstSync.cursor })).items).toMatchObject([
    { locationName: 'A01' },
  ]);
});
