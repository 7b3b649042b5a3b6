import { typeText } from './controls';
import { startReport } from './report-tab';

/** From any tab, opens today's daily HSE form and fills in every required field. */
export async function fillInDailyReport(hoursText = '48') {
  await startReport('Daily HSE report');
  await typeText('Headcount', '6');
  await typeText('Hours worked', hoursText);
}
