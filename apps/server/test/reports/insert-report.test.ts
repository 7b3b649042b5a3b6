import { expect, test } from 'vitest';
import { buildEvent, createStaffedProject, putReport, readReport, reviseReport } from '../support/reports';
import { database } from '../support/test-server';

test('gives the 10,000th report a number of five digits', async () => {
  const { project, technician } = await createStaffedProject();
  const reportCounts = { qhsse_event: 9999 };
  await database.updateTable('projectCounters').set({ reportCounts }).where('projectId', '=', project.id).execute();

  const response = await putReport(technician, buildEvent(project));

  expect(response.json().reportNumber).toBe('EVT-10000');
});

test('gives parallel reports consecutive numbers', async () => {
  const { project, technician } = await createStaffedProject();
  const expectedNumbers = Array.from({ length: 9 }, (_, index) => `EVT-000${index + 1}`);

  const responses = await Promise.all(expectedNumbers.map(() => putReport(technician, buildEvent(project))));

  expect(responses.map((response) => response.json().reportNumber).sort()).toEqual(expectedNumbers);
});

test('stores a serious revision that races its first revision', async () => {
  const { project, technician } = await createStaffedProject();
  const event = buildEvent(project, { severity: 2 });

  await Promise.all([putReport(technician, reviseReport(event, { severity: 5 })), putReport(technician, event)]);

  expect(await readReport(technician, event)).toMatchObject({ reportNumber: 'EVT-0001', revision: 2 });
});
