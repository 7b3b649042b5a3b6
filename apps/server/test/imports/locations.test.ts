import { expect, test } from 'vitest';
import { insertLocation } from '../../dev/factories/accounts';
import { createProjectWithAdmin, importFile, listStoredRows, previewFile } from '../support/imports';
import { database } from '../support/test-server';

test('updates the location that has the same name', async () => {
  const project = await createProjectWithAdmin();

  await importFile(project, 'locations', 'id,name,type,longitude,latitude\n7,t1,turbine,1.378767,53.2648');

  expect(await listStoredRows(project, 'locations')).toMatchObject([
    { id: project.locationId, lat: 53.2648, lon: 1.378767 },
  ]);
});

test('keeps coordinates that the file lacks', async () => {
  const project = await createProjectWithAdmin();
  await importFile(project, 'locations', 'Name,Type,Lat,Lon\nT1,turbine,53.25,1.5');

  await importFile(project, 'locations', 'Name,Type\nT1,other');

  expect(await listStoredRows(project, 'locations')).toMatchObject([{ kind: 'other', lat: 53.25, lon: 1.5 }]);
});

test('reads the hemisphere from the header', async () => {
  const project = await createProjectWithAdmin();

  await importFile(project, 'locations', 'Name,Type,Latitude (°N),Longitude (°W)\nT1,turbine,53.5,3.25');

  expect(await listStoredRows(project, 'locations')).toMatchObject([{ lat: 53.5, lon: -3.25 }]);
});

test('restores an archived location', async () => {
  const project = await createProjectWithAdmin();
  const { id } = await insertLocation(database, { projectId: project.id, name: 'A1', isArchived: true });

  await importFile(project, 'locations', 'Name,Type\nA1,turbine');

  expect(await listStoredRows(project, 'locations')).toContainEqual(expect.objectContaining({ id, isArchived: false }));
});

test('previews a change with the previous values', async () => {
  const project = await createProjectWithAdmin();

  const { rows } = await previewFile(project, 'locations', 'Name,Type\nT1,port');

  expect(rows).toEqual([
    { rowNumber: 2, outcome: 'changed', cells: ['T1', 'Port', '', ''], previousCells: ['T1', 'Turbine', '', ''] },
  ]);
});

test('refuses a formula error as a name', async () => {
  const project = await createProjectWithAdmin();

  const { issues } = await previewFile(project, 'locations', 'Name,Type\n#REF!,turbine');

  expect(issues).toMatchObject([{ rowNumber: 2, column: 'Name', message: expect.stringContaining('formula error') }]);
});
