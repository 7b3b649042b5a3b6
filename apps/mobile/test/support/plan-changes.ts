import { writeToProject } from '../../../server/src/database/change-sequence';
import { serverDatabase } from './server';

function changePlan(inspection, columns, changePoints) {
  return writeToProject(serverDatabase, inspection.projectId, async (transaction, changeSequence) => {
    await transaction
      .updateTable('inspections')
      .set({ ...columns, changeSequence })
      .where('id', '=', inspection.id)
      .execute();
    return changePoints?.(transaction);
  });
}

export function addPoint(inspection, label) {
  const point = {
    projectId: inspection.projectId,
    inspectionId: inspection.id,
    label,
    order: inspection.points.length + 1,
  };
  return changePlan(inspection, {}, (transaction) =>
    transaction.insertInto('inspectionPoints').values(point).returningAll().executeTakeFirstOrThrow(),
  );
}

export function archivePoint(inspection, point) {
  return changePlan(inspection, {}, (transaction) =>
    transaction.updateTable('inspectionPoints').set({ isArchived: true }).where('id', '=', point.id).execute(),
  );
}

export function archiveInspection(inspection) {
  return changePlan(inspection, { isArchived: true });
}
