import { advanceChangeSequence } from '../../database/change-sequence';
import type { Database } from '../../database/database';
import type { ProjectWrite } from './transactions';

/** Makes phones fetch the user's entry in the member list of every project that the user is or was in. */
export async function advanceMemberships(transaction: Database, userId: string): Promise<ProjectWrite[]> {
  const memberships = await transaction
    .selectFrom('projectMemberships')
    .select('projectId')
    .where('userId', '=', userId)
    .execute();
  const writes: ProjectWrite[] = [];
  for (const { projectId } of memberships) {
    const changeSequence = await advanceChangeSequence(transaction, projectId);
    await transaction
      .updateTable('projectMemberships')
      .set({ changeSequence })
      .where('projectId', '=', projectId)
      .where('userId', '=', userId)
      .execute();
    writes.push({ transaction, projectId, changeSequence });
  }
  return writes;
}

async function advanceReports({ transaction, projectId, changeSequence }: ProjectWrite, userId: string): Promise<void> {
  const reportIdsWithOwnedAction = transaction
    .selectFrom('correctiveActions')
    .select('reportId')
    .where('projectId', '=', projectId)
    .where('ownerId', '=', userId);
  await transaction
    .updateTable('reports')
    .set({ changeSequence })
    .where('projectId', '=', projectId)
    .where((eb) => eb('authorId', '=', userId).or('id', 'in', reportIdsWithOwnedAction))
    .execute();
}

async function advanceInspections(
  { transaction, projectId, changeSequence }: ProjectWrite,
  userId: string,
): Promise<void> {
  const inspectedIds = transaction
    .selectFrom('reports')
    .innerJoin('inspectionResults', 'inspectionResults.reportId', 'reports.id')
    .innerJoin('inspectionPoints', 'inspectionPoints.id', 'inspectionResults.inspectionPointId')
    .select('inspectionPoints.inspectionId')
    .where('reports.projectId', '=', projectId)
    .where('reports.authorId', '=', userId);
  await transaction.updateTable('inspections').set({ changeSequence }).where('id', 'in', inspectedIds).execute();
}

async function renameActionOwner(
  { transaction, projectId, changeSequence }: ProjectWrite,
  userId: string,
): Promise<void> {
  const ownerName = transaction.selectFrom('users').select('displayName').where('id', '=', userId);
  await transaction
    .updateTable('correctiveActions')
    .set({ ownerName, changeSequence })
    .where('projectId', '=', projectId)
    .where('ownerId', '=', userId)
    .execute();
}

/** Makes phones fetch every synced row that embeds the user's name. */
export async function advanceRowsNamingUser(transaction: Database, userId: string): Promise<void> {
  for (const write of await advanceMemberships(transaction, userId)) {
    await advanceReports(write, userId);
    await advanceInspections(write, userId);
    await renameActionOwner(write, userId);
  }
}
