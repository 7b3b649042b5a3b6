import { expect, test } from 'vitest';
import { createProjectWithAdmin, importFile, listStoredRows, previewFile } from '../support/imports';

test('groups points under the checklist name above them', async () => {
  const project = await createProjectWithAdmin();

  const { rows } = await previewFile(project, 'checklist', 'Lista;Punto\nTorre;Escalera\n;Pernos\nGóndola;Aceite');

  expect(rows.map((row) => row.cells)).toEqual([
    ['Torre', '1. Escalera\n2. Pernos'],
    ['Góndola', '1. Aceite'],
  ]);
});

test('names a checklist after a file that has no column for the name', async () => {
  const project = await createProjectWithAdmin();

  await importFile(project, 'checklist', 'Point\nLadder', { fileName: 'Annual tower.csv' });

  expect(await listStoredRows(project, 'checklists')).toMatchObject([{ name: 'Annual tower' }]);
});

test.each([
  ['one column', 'Point\nBolts, nuts'],
  ['trailing separators', 'Point;\nBolts, nuts;'],
  ['an unnamed number column', '#,Point\n1,"Bolts, nuts"'],
  ['a numbered item column', 'Item;Description\n1.1;Bolts, nuts'],
])('reads the text of a point from a file with %s', async (_variant, content) => {
  const project = await createProjectWithAdmin();

  await importFile(project, 'checklist', content, { fileName: 'Tower.csv' });

  expect(await listStoredRows(project, 'checklists')).toMatchObject([{ pointLabels: ['Bolts, nuts'] }]);
});

test('replaces the points of a checklist that has the same name', async () => {
  const project = await createProjectWithAdmin();
  await importFile(project, 'checklist', 'Checklist,Point\nTower,Ladder\nTower,Bolts');

  await importFile(project, 'checklist', 'Checklist,Point\nTower,Lights\nTower,Ladder');

  expect(await listStoredRows(project, 'checklists')).toMatchObject([{ pointLabels: ['Lights', 'Ladder'] }]);
});

test('refuses numbering as the text of a point', async () => {
  const project = await createProjectWithAdmin();

  const { issues } = await previewFile(project, 'checklist', 'Checklist,Item,What to look at\nTower,1,Ladder');

  expect(issues).toMatchObject([{ rowNumber: 2, column: 'Item', message: expect.stringContaining('only a number') }]);
});
