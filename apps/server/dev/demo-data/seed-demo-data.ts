import { addDays } from '@field-reporting/domain/time';
import { getCurrentDate } from '../../src/current-date';
import type { Dependencies } from '../../src/modules/dependencies';
import { type DemoProject, loadDemoProject, seedAccounts } from './accounts';
import { seedFollowUp } from './follow-up';
import { seedHistory } from './history';
import { seedChecklists, seedPlans } from './plans';
import { type DemoDay, seedDailyReport, seedEvent, seedInspectionWithNcr, seedWorkLog } from './reports';
import { OFFSHORE_SITE, ONSHORE_SITE } from './sites';

const SITES = [OFFSHORE_SITE, ONSHORE_SITE];

async function seedProject(dependencies: Dependencies, project: DemoProject): Promise<void> {
  const today = getCurrentDate(project.site.project.timezone);
  const getDay = (dayOffset: number): DemoDay => ({ dependencies, project, date: addDays(today, dayOffset) });

  await seedChecklists(dependencies.database, project);
  for (const dayOffset of [-1, 0, 1, 2]) await seedPlans(dependencies.database, project, getDay(dayOffset).date);

  if (project.site === OFFSHORE_SITE) {
    await seedHistory(dependencies.database, project, today);
    await seedFollowUp(getDay(-4));
  }
  for (const day of [-3, -2, -1, 0].map(getDay)) {
    await seedEvent(day);
    const workLogId = await seedWorkLog(day);
    // Today's daily report is left for the user to write.
    if (day.date < today) await seedDailyReport(day, workLogId);
  }
  await seedInspectionWithNcr(getDay(-1));
}

/** Adds whatever demo data the days around today lack, so that no screen is empty on any day. */
export async function seedDemoData(dependencies: Dependencies): Promise<void> {
  await seedAccounts(dependencies.database, SITES);
  for (const site of SITES) await seedProject(dependencies, await loadDemoProject(dependencies.database, site));
}
