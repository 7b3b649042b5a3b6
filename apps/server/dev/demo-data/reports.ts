import type { Role } from '@field-reporting/domain/permissions';
import type { TypedContent } from '@field-reporting/domain/reports/report-content';
import { buildTimestamp } from '@field-reporting/domain/time';
import { ApiError } from '../../src/http/api-error';
import type { Dependencies } from '../../src/modules/dependencies';
import { submitReport } from '../../src/modules/reports/submit-report';
import { CREW_IDS, type DemoProject } from './accounts';
import { createDemoId, pickForDate } from './demo-values';
import { TOWER_CHECKLIST } from './plans';

const EVENTS = [
  {
    type: 'near_miss',
    severity: 3,
    description: 'A torque wrench slipped from the yaw deck and fell to the platform below.',
    immediateAction: 'Work stopped. All tools tethered before restarting.',
  },
  {
    type: 'observation',
    severity: 1,
    description: 'Oil film on the stairs beside the tower door.',
    immediateAction: 'Cleaned with the spill kit.',
  },
  {
    type: 'incident',
    severity: 2,
    description: 'A lifting bag swung into the handrail and dented it.',
    immediateAction: 'Lift stopped. Tag lines added.',
  },
] as const;

export interface DemoDay {
  dependencies: Dependencies;
  project: DemoProject;
  date: string;
}

/** Returns `time` on the day, or the present if that time is still to come. */
export function getPastTimestamp({ project, date }: DemoDay, time: string): string {
  const plannedMs = Date.parse(buildTimestamp(date, time, project.site.project.timezone));
  return new Date(Math.min(plannedMs, Date.now())).toISOString();
}

/** Submits the day's report of this type unless it exists, and returns its id. */
async function seedReport(day: DemoDay, authorRole: Role, report: TypedContent): Promise<string> {
  const { dependencies, project, date } = day;
  const id = createDemoId(project.id, date, report.type);
  if (await dependencies.database.selectFrom('reports').select('id').where('id', '=', id).executeTakeFirst()) return id;
  try {
    await submitReport(dependencies, project.getMember(authorRole), {
      ...report,
      id,
      revision: 1,
      submittedAt: getPastTimestamp(day, '17:10'),
      attachments: [],
      replacesReportId: null,
    });
  } catch (error) {
    // Someone who tried the app may have written that day's report, or changed the demo project.
    if (!(error instanceof ApiError)) throw error;
  }
  return id;
}

export async function seedEvent(day: DemoDay): Promise<void> {
  const { project, date } = day;
  await seedReport(day, 'technician', {
    type: 'qhsse_event',
    content: {
      ...pickForDate(EVENTS, date),
      occurredAt: getPastTimestamp(day, '09:40'),
      locationId: pickForDate(project.turbineIds, date),
      gps: null,
      personsInvolved: 2,
      injury: false,
    },
  });
}

export function seedWorkLog(day: DemoDay): Promise<string> {
  const { project, date } = day;
  return seedReport(day, 'technician', {
    type: 'work_log',
    content: {
      date,
      memberIds: [project.getMember('technician').userId, ...CREW_IDS],
      locationId: pickForDate(project.turbineIds, date),
      phase: 'maintenance',
      startTime: '08:00',
      endTime: '16:30',
      endsNextDay: false,
      breakMinutes: 60,
      notes: pickForDate(
        ['Filters changed and bearings greased.', 'Tower flange bolts checked.', 'Pitch batteries replaced.'],
        date,
      ),
    },
  });
}

export async function seedDailyReport(day: DemoDay, workLogId: string): Promise<void> {
  await seedReport(day, 'supervisor', {
    type: 'daily_hse',
    content: {
      date: day.date,
      headcount: 4,
      hoursWorked: 30,
      toolboxTalks: 1,
      eventsCount: 1,
      remarks: 'Toolbox talk on dropped objects.',
      workLogIds: [workLogId],
    },
  });
}

/** Completes the day's tower check with two defects, and raises an NCR for the first. */
export async function seedInspectionWithNcr(day: DemoDay): Promise<void> {
  const inspectionId = createDemoId(day.project.id, day.date, TOWER_CHECKLIST.name);
  const points = await day.dependencies.database
    .selectFrom('inspectionPoints')
    .select(['id', 'order'])
    .where('inspectionId', '=', inspectionId)
    .orderBy('order')
    .execute();
  const defectByOrder: Record<number, string> = {
    3: 'Three bolts on the second flange have no torque mark.',
    5: 'One lamp is out on the middle platform.',
  };
  const answers = points.map(({ id, order }) => ({
    id,
    result: order in defectByOrder ? ('not_ok' as const) : ('ok' as const),
    comment: defectByOrder[order] ?? '',
    attachmentIds: [],
  }));
  await seedReport(day, 'technician', { type: 'inspection', content: { inspectionId, points: answers } });

  const defect = answers.find(({ result }) => result === 'not_ok');
  if (!defect) return;
  await seedReport(day, 'supervisor', {
    type: 'ncr',
    content: {
      title: 'Flange bolts without torque marks',
      description: defect.comment,
      category: 'workmanship',
      severity: 'major',
      inspectionPointId: defect.id,
      proposedCorrection: 'Re-tension the whole flange and mark each bolt.',
    },
  });
}
