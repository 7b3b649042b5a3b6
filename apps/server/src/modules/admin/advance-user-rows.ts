import { sql } from 'kysely';
import { advanceChangeSequence } from '../../database/change-sequence';
import type { Database } from '../../database/database';
import type { ProjectWrite } from './transactions';

/** Makes phones fetch the users' entries in the member list of every project that they are or were in. */
export async function advanceMemberships(transaction: Database, userIds: string[]): Promise<ProjectWrite[]> {
  const memberships = await transaction
    .selectFrom('projectMemberships')
    .select('projectId')
    .distinct()
    .where('userId', '=', sql<string>`any(${userIds})`)
    .execute();
  const writes: ProjectWrite[] = [];
  for (const { projectId } of memberships) {
    const changeSequence = await advanceChangeSequence(transaction, projectId);
    await transaction
      .updateTable('projectMemberships')
      .set({ changeSequence })
      .where('projectId', '=', projectId)
      .where('userId', '=', sql<string>`any(${userIds})`)
      .execute();
    writes.push({ transaction, projectId, changeSequence });
  }
  return writes;
}

async function advanceReports(
  { transaction, projectId, changeSequence }: ProjectWrite,
  userIds: string[],
): Promise<void> {
  const reportIdsWithOwnedAction = transaction
    .selectFrom('correctiveActions')
    .select('reportId')
    .where('projectId', '=', projectId)
    .where('ownerId', '=', sql<string>`any(${userIds})`);
  await transaction
    .updateTable('reports')
    .set({ changeSequence })
    .where('projectId', '=', projectId)
    .where((eb) => eb('authorId', '=', sql<string>`any(${userIds})`).or('id', 'in', reportIdsWithOwnedAction))
    .execute();
}

async function advanceInspections(
  { transaction, projectId, changeSequence }: ProjectWrite,
  userIds: string[],
): Promise<void> {
  const inspectedIds = transaction
    .selectFrom('reports')
    .innerJoin('inspectionResults', 'inspectionResults.reportId', 'reports.id')
    .innerJoin('inspectionPoints', 'inspectionPoints.id', 'inspectionResults.inspectionPointId')
    .select('inspectionPoints.inspectionId')
    .where('reports.projectId', '=', projectId)
    .where('reports.authorId', '=', sql<string>`any(${userIds})`);
  await transaction.updateTable('inspections').set({ changeSequence }).where('id', 'in', inspectedIds).execute();
}

async function renameActionOwners(
  { transaction, projectId, changeSequence }: ProjectWrite,
  userIds: string[],
): Promise<void> {
  const ownerName = sql<string>`(select display_name from users where users.id = owner_id)`;
  await transaction
    .updateTable('correctiveActions')
    .set({ ownerName, changeSequence })
    .where('projectId', '=', projectId)
    .where('ownerId', '=', sql<string>`any(${userIds})`)
    .execute();
}

/** Makes phones fetch every synced row that embeds the name of one of the users. */
export async function advanceRowsNamingUsers(transaction: Database, userIds: string[]): Promise<void> {
  for (const write of await advanceMemberships(transaction, userIds)) {
    await advanceReports(write, userIds);
    await advanceInspections(write, userIds);
    await renameActionOwners(write, userIds);
  }
}
