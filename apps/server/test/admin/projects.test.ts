import { describe, expect, test } from 'vitest';
import { sendRequest } from '../support/accounts';
import { createSite, createSiteWithInspection, PLAN_DATE, sendProjectRequest } from '../support/admin';
import { buildEvent, createReport, readReport } from '../support/reports';
import { syncList } from '../support/sync-lists';

const PROJECT = {
  name: 'North Bank',
  siteLat: 53.25,
  siteLon: -1.38,
  timezone: 'Europe/Madrid',
  emergencyContactName: 'Control room',
  emergencyContactPhone: '+44 20 7946 0000',
};
const LOCATION = { name: 'T2', kind: 'turbine', lat: 53.21, lon: 1.39 };

describe('a project', () => {
  test('starts with no records', async () => {
    const { admin } = await createSite();
    const { id } = (await sendRequest(admin, 'POST', '/admin/projects', PROJECT)).json();

    const response = await sendRequest(admin, 'GET', `/admin/projects/${id}/counts`);

    expect(response.json()).toEqual({
      locations: 0,
      members: 0,
      checklists: 0,
      inspections: 0,
      manifests: 0,
      activities: 0,
      weather: 0,
    });
  });

  test('moves an event to its date in a corrected time zone', async () => {
    const { project, admin, technician } = await createSite();
    const event = await createReport(technician, buildEvent(project, { occurredAt: '2025-01-31T23:30:00Z' }));

    await sendProjectRequest(admin, 'PUT', '', { ...PROJECT, timezone: 'Asia/Taipei' });

    expect((await readReport(technician, event)).date).toBe('2025-02-01');
  });

  test('reaches its members after an edit', async () => {
    const { admin, technician } = await createSite();

    await sendProjectRequest(admin, 'PUT', '', PROJECT);

    expect((await sendRequest(technician, 'GET', '/me/projects')).json().items).toMatchObject([PROJECT]);
  });

  test.each(['Europe/Atlantis', '+01:00', 'BST'])('cannot have the time zone %s', async (timezone) => {
    const { admin } = await createSite();

    const response = await sendProjectRequest(admin, 'PUT', '', { ...PROJECT, timezone });

    expect(response.json().error.fields).toHaveProperty('timezone');
  });

  test("is hidden from another organisation's admin", async () => {
    const [{ project }, otherSite] = await Promise.all([createSite(), createSite()]);

    const response = await sendRequest(otherSite.admin, 'GET', `/admin/projects/${project.id}/locations`);

    expect(response.statusCode).toBe(404);
  });
});

describe('a location', () => {
  const postArchive = (admin, id, isArchived) =>
    sendProjectRequest(admin, 'POST', '/locations/archive', { ids: [id], isArchived });

  test('reaches phones when it is created', async () => {
    const { admin, technician } = await createSite();
    const firstSync = await syncList(technician, 'locations');

    await sendProjectRequest(admin, 'POST', '/locations', LOCATION);

    expect((await syncList(technician, 'locations', { since: firstSync.cursor })).items).toMatchObject([LOCATION]);
  });

  test('leaves phones when it is archived', async () => {
    const { admin, technician, project } = await createSite();
    const firstSync = await syncList(technician, 'locations');

    await postArchive(admin, project.locationId, true);

    expect((await syncList(technician, 'locations', { since: firstSync.cursor })).removedIds).toEqual([
      project.locationId,
    ]);
  });

  test('returns to phones when it is restored', async () => {
    const { admin, technician, project } = await createSite();
    await postArchive(admin, project.locationId, true);
    const firstSync = await syncList(technician, 'locations');

    await postArchive(admin, project.locationId, false);

    expect((await syncList(technician, 'locations', { since: firstSync.cursor })).items).toMatchObject([
      { name: 'T1' },
    ]);
  });

  test('passes its new name to synced inspections', async () => {
    const { admin, technician, project, firstSync } = await createSiteWithInspection();

    await sendProjectRequest(admin, 'PUT', `/locations/${project.locationId}`, LOCATION);

    expect((await syncList(technician, 'inspections', { since: firstSync.cursor })).items).toMatchObject([
      { locationName: 'T2' },
    ]);
  });

  test('cannot repeat a name in another letter case', async () => {
    const { admin } = await createSite();

    const response = await sendProjectRequest(admin, 'POST', '/locations', { ...LOCATION, name: 't1' });

    expect(response.json().error.code).toBe('name_taken');
  });

  test('cannot have only one coordinate', async () => {
    const { admin } = await createSite();

    const response = await sendProjectRequest(admin, 'POST', '/locations', { ...LOCATION, lon: null });

    expect(response.json().error.fields).toEqual({ lon: 'Enter both latitude and longitude, or neither' });
  });

  test.each([
    ['edited', (admin, id) => sendProjectRequest(admin, 'PUT', `/locations/${id}`, LOCATION)],
    ['archived', (admin, id) => postArchive(admin, id, true)],
  ])('cannot be %s through another project', async (_action, sendChange) => {
    const [{ admin }, otherSite] = await Promise.all([createSite(), createSite()]);

    expect((await sendChange(admin, otherSite.project.locationId)).statusCode).toBe(404);
  });
});

describe('a weather record', () => {
  const readForecast = async (member) =>
    (await sendRequest(member, 'GET', `/projects/${member.project.id}/weather`)).json().days;

  async function createSiteWithCachedForecast() {
    const site = await createSite();
    await sendProjectRequest(site.admin, 'POST', '/weather', { date: PLAN_DATE, windSpeedKmh: 20, waveHeightM: 1 });
    expect(await readForecast(site.technician)).toHaveLength(1);
    return site;
  }

  test('replaces the cached forecast when it is saved', async () => {
    const { admin, technician } = await createSiteWithCachedForecast();

    await sendProjectRequest(admin, 'POST', '/weather', { date: PLAN_DATE, windSpeedKmh: 65 });

    expect(await readForecast(technician)).toMatchObject([{ windSpeedKmh: 65, waveHeightM: null }]);
  });

  test('is removed from the cached forecast when it is deleted', async () => {
    const { admin, technician } = await createSiteWithCachedForecast();

    await sendProjectRequest(admin, 'DELETE', `/weather/${PLAN_DATE}`);

    expect(await readForecast(technician)).toEqual([]);
  });
});
