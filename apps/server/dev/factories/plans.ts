import type { Insertable, Selectable } from 'kysely';
import { writeToProject } from '../../src/database/change-sequence';
import type { Database, Tables } from '../../src/database/database';

type InspectionValues = Omit<Insertable<Tables['inspections']>, 'changeSequence'> & { pointLabels: string[] };
type InspectionWithPoints = Selectable<Tables['inspections']> & { points: Selectable<Tables['inspectionPoints']>[] };

export function insertInspection(
  database: Database,
  { pointLabels, ...values }: InspectionValues,
): Promise<InspectionWithPoints> {
  return writeToProject(database, values.projectId, async (transaction, changeSequence) => {
    const inspection = await transaction
      .insertInto('inspections')
      .values({ ...values, changeSequence })
      .returningAll()
      .executeTakeFirstOrThrow();
    const pointRows = pointLabels.map((label, index) => ({
      projectId: values.projectId,
      inspectionId: inspection.id,
      label,
      order: index + 1,
    }));
    return {
      ...inspection,
      points: await transaction.insertInto('inspectionPoints').values(pointRows).returningAll().execute(),
    };
  });
}

export function insertManifest(
  database: Database,
  values: Omit<Insertable<Tables['manifests']>, 'changeSequence'>,
): Promise<Selectable<Tables['manifests']>> {
  return writeToProject(database, values.projectId, (transaction, changeSequence) =>
    transaction
      .insertInto('manifests')
      .values({ ...values, changeSequence })
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
}

export function insertActivity(
  database: Database,
  values: Omit<Insertable<Tables['plannedActivities']>, 'changeSequence'>,
): Promise<Selectable<Tables['plannedActivities']>> {
  return writeToProject(database, values.projectId, (transaction, changeSequence) =>
    transaction
      .insertInto('plannedActivities')
      .values({ ...values, changeSequence })
      .returningAll()
      .executeTakeFirstOrThrow(),
  );
}
