import type {
  InspectionPlan,
  InspectionReschedule,
  InspectionUpdate,
  PlannedInspection,
  PlannedPoint,
} from '@field-reporting/domain/admin/inspections';
import type { DateRange } from '@field-reporting/domain/admin/records';
import { sql } from 'kysely';
import type { Database } from '../../database/database';
import { ApiError } from '../../http/api-error';
import { NOT_FOUND } from '../../http/errors';
import { IS_INSPECTION_OPEN } from '../inspections/inspection-repository';
import { NOT_IN_PROJECT } from './errors';
import { buildFormerIds } from './former-ids';
import { requireLocations, requireMembers, requireRows } from './references';
import type { ProjectWrite } from './transactions';

export function listInspections(database: Database, projectId: string, range: DateRange): Promise<PlannedInspection[]> {
  return database
    .selectFrom('inspections')
    .innerJoin('locations', 'locations.id', 'inspections.locationId')
    .select([
      'inspections.id',
      'title',
      'date',
      'locations.name as locationName',
      'assigneeIds',
      IS_INSPECTION_OPEN.as('isOpen'),
    ])
    .where('inspections.projectId', '=', projectId)
    .where('inspections.isArchived', '=', false)
    .where('date', '>=', range.from)
    .where('date', '<=', range.to)
    .execute();
}

export function listPoints(database: Database, projectId: string, inspectionId: string): Promise<PlannedPoint[]> {
  return database
    .selectFrom('inspectionPoints')
    .select(['id', 'label'])
    .where('projectId', '=', projectId)
    .where('inspectionId', '=', inspectionId)
    .where('isArchived', '=', false)
    .orderBy('order')
    .execute();
}

export async function planInspections(
  write: ProjectWrite,
  { locationIds, ...plan }: InspectionPlan,
): Promise<string[]> {
  const { transaction, projectId, changeSequence } = write;
  await requireLocations(write, locationIds);
  await requireMembers(write, plan.assigneeIds);
  const checklist = await transaction
    .selectFrom('checklists')
    .select(['name', 'pointLabels'])
    .where('projectId', '=', projectId)
    .where('id', '=', plan.checklistId)
    .where('isArchived', '=', false)
    .executeTakeFirstOrThrow(
      () => new ApiError(NOT_IN_PROJECT, `Checklist ${plan.checklistId} is not in project ${projectId}`),
    );

  const inspections = await transaction
    .insertInto('inspections')
    .values(
      locationIds.map((locationId) => ({ ...plan, title: checklist.name, locationId, projectId, changeSequence })),
    )
    .returning('id')
    .execute();
  const ids = inspections.map((inspection) => inspection.id);
  // One parameter per value would exceed PostgreSQL's limit of 65,535 on a large plan.
  await sql`
    insert into inspection_points (project_id, inspection_id, label, "order")
    select ${projectId}, inspection_id, label, "order"
    from unnest(${ids}::uuid[]) as inspection_id
    cross join unnest(${checklist.pointLabels}::text[]) with ordinality as point (label, "order")`.execute(transaction);
  return ids;
}

/** A point keeps its id, so that answers recorded offline still belong to it. */
async function replacePoints(
  { transaction, projectId }: ProjectWrite,
  inspectionId: string,
  points: InspectionUpdate['points'],
): Promise<void> {
  const storedPoints = await transaction
    .updateTable('inspectionPoints')
    .set({ isArchived: true })
    .where('inspectionId', '=', inspectionId)
    .returning('id')
    .execute();
  const keptIds = points.flatMap((point) => point.id ?? []);
  requireRows(storedPoints, keptIds, NOT_IN_PROJECT);
  await transaction
    .insertInto('inspectionPoints')
    .values(
      points.map(({ id, label }, index) => ({ id: id ?? undefined, projectId, inspectionId, label, order: index + 1 })),
    )
    .onConflict((conflict) =>
      conflict
        .column('id')
        .doUpdateSet((eb) => ({ label: eb.ref('excluded.label'), order: eb.ref('excluded.order'), isArchived: false })),
    )
    .execute();
}

export async function updateInspection(
  write: ProjectWrite,
  inspectionId: string,
  { points, ...input }: InspectionUpdate,
): Promise<void> {
  const { transaction, projectId, changeSequence } = write;
  const previous = await transaction
    .selectFrom('inspections')
    .select('assigneeIds')
    .where('projectId', '=', projectId)
    .where('id', '=', inspectionId)
    .executeTakeFirstOrThrow(
      () => new ApiError(NOT_FOUND, `Inspection ${inspectionId} is not in project ${projectId}`),
    );
  await requireMembers(write, input.assigneeIds, previous.assigneeIds);
  await transaction
    .updateTable('inspections')
    .set({ ...input, formerAssigneeIds: buildFormerIds('inspections', input.assigneeIds), changeSequence })
    .where('id', '=', inspectionId)
    .execute();
  await replacePoints(write, inspectionId, points);
}

export async function rescheduleInspections(
  write: ProjectWrite,
  { ids, date, assigneeIds }: InspectionReschedule,
): Promise<void> {
  const { transaction, projectId, changeSequence } = write;
  if (assigneeIds) await requireMembers(write, assigneeIds);
  const formerAssigneeIds = assigneeIds && buildFormerIds('inspections', assigneeIds);
  const rows = await transaction
    .updateTable('inspections')
    .set({ date, assigneeIds, formerAssigneeIds, changeSequence })
    .where('projectId', '=', projectId)
    .where('id', 'in', ids)
    .returning('id')
    .execute();
  requireRows(rows, ids, NOT_FOUND);
}
