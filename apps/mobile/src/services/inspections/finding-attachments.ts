import type { Attachment } from '@field-reporting/domain/attachments';
import type { Finding } from '@field-reporting/domain/plans';
import { listAttachments } from '../../database/local/attachments';
import { listSyncedAttachments } from '../../database/stored-reports';
import type { Database } from '../../database/user-database';

/** Returns none when the user cannot read the finding's report, as a technician cannot read another inspector's. */
export async function listFindingAttachments(
  database: Database,
  projectId: string,
  { reportId, attachmentIds }: Pick<Finding, 'reportId' | 'attachmentIds'>,
): Promise<Attachment[]> {
  const localAttachments = await listAttachments(database, attachmentIds);
  if (localAttachments.length === attachmentIds.length) return localAttachments;
  const syncedAttachments = await listSyncedAttachments(database, projectId, reportId);
  return syncedAttachments.filter(({ id }) => attachmentIds.includes(id));
}

/** Returns the finding's attachments that have no copy among `existingIds`. A copy has its source's name and size. */
export async function listUncopiedAttachments(
  database: Database,
  projectId: string,
  finding: Pick<Finding, 'reportId' | 'attachmentIds'>,
  existingIds: string[],
): Promise<Attachment[]> {
  const copies = await listAttachments(database, existingIds);
  const sources = await listFindingAttachments(database, projectId, finding);
  return sources.filter(
    (source) => !copies.some((copy) => copy.fileName === source.fileName && copy.sizeBytes === source.sizeBytes),
  );
}
