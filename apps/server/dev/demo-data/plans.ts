import { buildTimestamp } from '@field-reporting/domain/time';
import type { Database } from '../../src/database/database';
import { insertActivity, insertInspection, insertManifest } from '../factories/plans';
import { ACCOUNT_IDS, CREW_IDS, type DemoProject } from './accounts';
import { createDemoId, pickForDate } from './demo-values';

export const TOWER_CHECKLIST = {
  name: 'Tower safety check',
  pointLabels: [
    'Access ladder and fall-arrest rail',
    'Anchor points are tagged and in date',
    'Flange bolts show torque marks',
    'Service lift emergency stop',
    'Emergency lighting',
    'Fire extinguisher and first aid kit',
    'Rescue kit seal is intact',
    'Platform hatches close by themselves',
  ],
};

const NACELLE_CHECKLIST = {
  name: 'Nacelle service',
  pointLabels: [
    'Gearbox oil level',
    'Hydraulic hoses are free of leaks',
    'Brake pad wear',
    'Yaw gear lubrication',
    'Aviation light',
  ],
};

const ACTIVITY_TITLES = [
  'Annual service',
  'Bolt tensioning',
  'Blade inspection',
  'Gearbox oil change',
  'Davit crane test',
];

export async function seedChecklists(database: Database, project: DemoProject): Promise<void> {
  const rows = [TOWER_CHECKLIST, NACELLE_CHECKLIST].map((checklist) => ({
    ...checklist,
    id: createDemoId(project.id, checklist.name),
    projectId: project.id,
  }));
  await database
    .insertInto('checklists')
    .values(rows)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Plans the inspections, activities and manifest of one day, unless they exist. */
export async function seedPlans(database: Database, project: DemoProject, date: string): Promise<void> {
  const { id: projectId, site, turbineIds } = project;
  const firstActivityId = createDemoId(projectId, date, 'activity');
  if (await database.selectFrom('plannedActivities').select('id').where('id', '=', firstActivityId).executeTakeFirst())
    return;

  const morning = { projectId, date, locationId: pickForDate(turbineIds, date) };
  const afternoon = { projectId, date, locationId: pickForDate(turbineIds, date, 7) };
  await insertActivity(database, {
    ...morning,
    id: firstActivityId,
    title: pickForDate(ACTIVITY_TITLES, date),
    startTime: '08:00',
    endTime: '12:30',
    userIds: ACCOUNT_IDS,
  });
  await insertActivity(database, {
    ...afternoon,
    title: pickForDate(ACTIVITY_TITLES, date, 2),
    startTime: '13:30',
    endTime: '16:30',
    userIds: [...ACCOUNT_IDS, ...CREW_IDS],
  });

  for (const [plan, { name, pointLabels }] of [
    [morning, TOWER_CHECKLIST],
    [afternoon, NACELLE_CHECKLIST],
  ] as const) {
    await insertInspection(database, {
      ...plan,
      id: createDemoId(projectId, date, name),
      checklistId: createDemoId(projectId, name),
      title: name,
      pointLabels,
      assigneeIds: ACCOUNT_IDS,
    });
  }

  const { timezone } = site.project;
  await insertManifest(database, {
    projectId,
    vesselName: site.vesselName,
    departAt: buildTimestamp(date, pickForDate(['06:30', '06:00', '07:00'], date), timezone),
    returnAt: buildTimestamp(date, '18:00', timezone),
    personIds: [...ACCOUNT_IDS, ...CREW_IDS],
  });
}
