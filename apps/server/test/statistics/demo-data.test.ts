import { ReportSchema } from '@field-reporting/domain/reports/report';
import * as v from 'valibot';
import { beforeAll, expect, test, vi } from 'vitest';
import { loadDemoProject } from '../../dev/demo-data/accounts';
import { seedDemoData } from '../../dev/demo-data/seed-demo-data';
import { OFFSHORE_SITE } from '../../dev/demo-data/sites';
import { selectReports } from '../../src/modules/reports/report-repository';
import { loadStatistics } from '../../src/modules/statistics/load-statistics';
import { database, dependencies } from '../support/test-server';

let adviser;
beforeAll(async () => {
  vi.setSystemTime('2026-03-10T12:00:00Z');
  await seedDemoData(dependencies);
  adviser = (await loadDemoProject(database, OFFSHORE_SITE)).getMember('qhsse');
});

function listReports() {
  return selectReports(database, adviser).orderBy('reports.id').execute();
}

test('every past month of the demo charts has hours', async () => {
  const { months } = await loadStatistics(database, adviser);

  expect(months.slice(0, -1).filter(({ totals }) => totals.hoursWorked === 0)).toEqual([]);
});

test('the demo history, which is written in bulk, matches the schema that phones apply', async () => {
  const { issues } = v.safeParse(v.array(ReportSchema), await listReports(), { abortEarly: true });

  expect(issues).toBeUndefined();
});

test('seeding again changes nothing', async () => {
  const reportsBefore = await listReports();

  await seedDemoData(dependencies);

  expect(await listReports()).toEqual(reportsBefore);
});
