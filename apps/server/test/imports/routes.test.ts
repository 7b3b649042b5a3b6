import { IMPORT_KINDS } from '@field-reporting/domain/imports';
import { LOCALES } from '@field-reporting/domain/locale';
import { readSheet } from 'read-excel-file/node';
import { describe, expect, test } from 'vitest';
import { createMember } from '../support/accounts';
import {
  createProjectWithAdmin,
  importFile,
  listStoredRows,
  previewFile,
  requestImportRoute,
} from '../support/imports';

const FILE_BY_KIND = {
  members: 'Name,Email,Role\nDeckhand,,technician',
  locations: 'Name,Type,Lat,Lon\nA1,turbine,53.25,-0.0',
  checklist: 'Checklist,Point\nTower,Ladder',
  manifests: 'Vessel,Date,Departure,Return,People\nSea Fox,2027-07-15,00:30,18:00,Test user',
  activities: 'Date,Activity,Location,Start,End,People\n2027-02-15,Service,T1,08:00,16:00,Test user',
  weather: '[{"date":"2027-02-15","tempMinC":-0.0,"windSpeedKmh":30}]',
};

async function createProjectWithMember() {
  const project = await createProjectWithAdmin();
  await createMember(project, 'technician');
  return project;
}

describe.each(IMPORT_KINDS)('%s', (kind) => {
  test('a repeat counts the record as unchanged', async () => {
    const project = await createProjectWithMember();
    await importFile(project, kind, FILE_BY_KIND[kind]);

    const response = await importFile(project, kind, FILE_BY_KIND[kind]);

    expect(response.json().counts).toEqual({ created: 0, changed: 0, unchanged: 1 });
  });

  test.each(LOCALES)('the template in %s imports as it is', async (locale) => {
    const project = await createProjectWithMember();
    const template = await requestImportRoute(project, 'GET', `${kind}/template`, undefined, { locale });

    const response = await importFile(project, kind, template.rawPayload);

    expect(response.json()).toMatchObject({ counts: { changed: 0 } });
  });
});

test('a repeat does not advance the change sequence', async () => {
  const project = await createProjectWithAdmin();
  await importFile(project, 'locations', FILE_BY_KIND.locations);
  const counters = await listStoredRows(project, 'projectCounters');

  await importFile(project, 'locations', FILE_BY_KIND.locations);

  expect(await listStoredRows(project, 'projectCounters')).toEqual(counters);
});

test('an imported record gets a new change sequence', async () => {
  const project = await createProjectWithMember();
  const [counter] = await listStoredRows(project, 'projectCounters');

  await importFile(project, 'manifests', FILE_BY_KIND.manifests);

  const [manifest] = await listStoredRows(project, 'manifests');
  expect(manifest.changeSequence).toBeGreaterThan(counter.changeSequence);
});

test('concurrent imports of one file create its record once', async () => {
  const project = await createProjectWithMember();

  await Promise.all(Array.from({ length: 4 }, () => importFile(project, 'manifests', FILE_BY_KIND.manifests)));

  expect(await listStoredRows(project, 'manifests')).toHaveLength(1);
});

test('a preview saves nothing', async () => {
  const project = await createProjectWithAdmin();

  await previewFile(project, 'checklist', FILE_BY_KIND.checklist);

  expect(await listStoredRows(project, 'checklists')).toEqual([]);
});

test('one invalid row stops the valid rows too', async () => {
  const project = await createProjectWithAdmin();

  await importFile(project, 'locations', 'Name,Type\nA1,turbine\nA2,windmill');

  expect(await listStoredRows(project, 'locations')).toMatchObject([{ name: 'T1' }]);
});

test("a refusal names the cell in the request's language", async () => {
  const project = await createProjectWithAdmin();

  const response = await importFile(project, 'locations', 'Nombre;Tipo;Latitud;Longitud\nA1;Puerto;95;1', {
    locale: 'es',
  });

  expect(response.json().error).toMatchObject({
    code: 'import_refused',
    fields: { 'Fila 2, Latitud': 'Indica 90 o menos.' },
  });
});

test("a template has headers in the request's language", async () => {
  const project = await createProjectWithAdmin();

  const response = await requestImportRoute(project, 'GET', 'members/template', undefined, { locale: 'es' });

  const [header] = await readSheet(response.rawPayload);
  expect(header).toEqual(['Nombre', 'Correo', 'Rol']);
});

test.each([
  ['POST', 'locations'],
  ['POST', 'locations/preview'],
  ['GET', 'locations/template'],
])("%s %s hides another organisation's project", async (method, path) => {
  const project = await createProjectWithAdmin();
  const { admin } = await createProjectWithAdmin();

  const response = await requestImportRoute({ ...project, admin }, method, path, FILE_BY_KIND.locations);

  expect(response.statusCode).toBe(404);
});
