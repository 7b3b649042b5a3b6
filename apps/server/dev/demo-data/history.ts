import { addDays } from '@field-reporting/domain/time';
import type { Insertable } from 'kysely';
import { writeToProject } from '../../src/database/change-sequence';
import type { Database, Tables } from '../../src/database/database';
import { insertReports } from '../factories/reports';
import { ADVISER, CREW_IDS, type DemoProject } from './accounts';
import { createDemoId, hashToFraction } from './demo-values';
import { buildFollowUpRows } from './history-follow-up';
import {
  buildDailyReport,
  buildEvents,
  buildInspectionReports,
  type HistoryDay,
  type HistoryReport,
} from './history-reports';
import { CRANE_INSPECTION } from './history-texts';

const HISTORY_DAY_COUNT = 450;
/** Later days get their reports through `submitReport`. */
const LAST_HISTORY_DAY_OFFSET = -5;
const INSPECTION_PROBABILITY = 0.15;
const MISSED_INSPECTION_PROBABILITY = 0.05;

interface PlannedInspection {
  inspectionRow: Omit<Insertable<Tables['inspections']>, 'changeSequence'> & { id: string };
  pointRows: (Insertable<Tables['inspectionPoints']> & { id: string })[];
}

/** A day has its history once the adviser has a daily report for it. */
async function listMissingDays(database: Database, project: DemoProject, today: string): Promise<HistoryDay[]> {
  const dailyReports = await database
    .selectFrom('reports')
    .select('date')
    .where('projectId', '=', project.id)
    .where('type', '=', 'daily_hse')
    .where('authorId', '=', ADVISER.id)
    .execute();
  const seededDates = new Set(dailyReports.map(({ date }) => date));
  const locations = await database
    .selectFrom('locations')
    .select(['id', 'name'])
    .where('projectId', '=', project.id)
    .orderBy('name')
    .execute();

  const firstDayOffset = LAST_HISTORY_DAY_OFFSET - HISTORY_DAY_COUNT + 1;
  const dates = Array.from({ length: HISTORY_DAY_COUNT }, (_, index) => addDays(today, firstDayOffset + index));
  return dates.flatMap((date) => {
    // Squaring makes a few locations busier than the rest.
    const location = locations[Math.floor(hashToFraction(date, 'location') ** 2 * locations.length)];
    return location && !seededDates.has(date) ? [{ project, date, location }] : [];
  });
}

function planInspections({ project: { id: projectId }, date, location }: HistoryDay): PlannedInspection[] {
  if (hashToFraction(date, 'inspection') > INSPECTION_PROBABILITY) return [];
  const { title, pointLabels } = CRANE_INSPECTION;
  const inspectionId = createDemoId(projectId, date, title);
  const inspectionRow = { id: inspectionId, projectId, locationId: location.id, title, date, assigneeIds: CREW_IDS };
  const pointRows = pointLabels.map((label, index) => ({
    id: createDemoId(inspectionId, label),
    projectId,
    inspectionId,
    label,
    order: index + 1,
  }));
  return [{ inspectionRow, pointRows }];
}

function buildDayReports(day: HistoryDay): HistoryReport[] {
  const events = buildEvents(day);
  const isMissed = hashToFraction(day.date, 'missed') < MISSED_INSPECTION_PROBABILITY;
  const inspections = isMissed ? [] : planInspections(day);
  return [
    ...events,
    ...inspections.flatMap(({ inspectionRow, pointRows }) => buildInspectionReports(day, inspectionRow.id, pointRows)),
    buildDailyReport(day, events.length),
  ];
}

/** Adds the past reports that the statistics show. They are written in bulk, because the dev server waits for it. */
export async function seedHistory(database: Database, project: DemoProject, today: string): Promise<void> {
  const days = await listMissingDays(database, project, today);
  if (days.length === 0) return;

  await writeToProject(database, project.id, async (transaction, changeSequence) => {
    const inspections = days.flatMap(planInspections);
    if (inspections.length > 0) {
      const inspectionRows = inspections.map(({ inspectionRow }) => ({ ...inspectionRow, changeSequence }));
      const pointRows = inspections.flatMap((inspection) => inspection.pointRows);
      await transaction.insertInto('inspections').values(inspectionRows).execute();
      await transaction.insertInto('inspectionPoints').values(pointRows).execute();
    }

    const followUps = days.flatMap(buildDayReports).map((report) => buildFollowUpRows(report, today, changeSequence));
    const reports = followUps.map((followUp) => followUp.report);
    const entryRows = followUps.flatMap((followUp) => followUp.entryRows);
    const actionRows = followUps.flatMap((followUp) => followUp.actionRows);
    await insertReports(transaction, project.id, changeSequence, reports);
    if (entryRows.length > 0) await transaction.insertInto('followUpEntries').values(entryRows).execute();
    if (actionRows.length > 0) await transaction.insertInto('correctiveActions').values(actionRows).execute();
  });
}
