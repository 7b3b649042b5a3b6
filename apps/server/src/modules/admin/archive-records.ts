import type { ArchiveRequest } from '@field-reporting/domain/admin/records';
import { NOT_FOUND } from '../../http/errors';
import { requireRows } from './references';
import type { ProjectWrite } from './transactions';

export type ArchivableTable = 'locations' | 'checklists' | 'inspections' | 'manifests' | 'plannedActivities';

/** Archives or restores records. They are never deleted, because an unsent report may name them. */
export async function setArchived(
  { transaction, projectId, changeSequence }: ProjectWrite,
  table: ArchivableTable,
  { ids, isArchived }: ArchiveRequest,
): Promise<void> {
  const isSynced = table !== 'checklists';
  const rows = await transaction
    .updateTable(table)
    .set(isSynced ? { isArchived, changeSequence } : { isArchived })
    .where('projectId', '=', projectId)
    .where('id', 'in', ids)
    .returning('id')
    .execute();
  requireRows(rows, ids, NOT_FOUND);
}
