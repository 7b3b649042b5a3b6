import type { Database, LocalAttachment } from '../user-database';

export async function insertAttachment(database: Database, attachment: LocalAttachment): Promise<void> {
  await database.insertInto('attachments').values(attachment).execute();
}

/** Returns the attachments in the order of `attachmentIds`. */
export async function listAttachments(database: Database, attachmentIds: string[]): Promise<LocalAttachment[]> {
  const rows = await database.selectFrom('attachments').selectAll().where('id', 'in', attachmentIds).execute();
  return rows.sort((first, second) => attachmentIds.indexOf(first.id) - attachmentIds.indexOf(second.id));
}

export async function saveRemoteKey(database: Database, attachmentId: string, remoteKey: string): Promise<void> {
  await database.updateTable('attachments').set({ remoteKey }).where('id', '=', attachmentId).execute();
}

export async function clearRemoteKeys(database: Database, reportId: string): Promise<void> {
  await database.updateTable('attachments').set({ remoteKey: null }).where('reportId', '=', reportId).execute();
}

/** Deletes the report's attachment rows other than `retainedIds`, and returns the paths of their files. */
export async function deleteAttachmentsExcept(
  database: Database,
  reportId: string,
  retainedIds: string[],
): Promise<string[]> {
  const rows = await database
    .deleteFrom('attachments')
    .where('reportId', '=', reportId)
    .where('id', 'not in', retainedIds)
    .returning('path')
    .execute();
  return rows.map((row) => row.path);
}

/** Moves an attachment to another entry under a new id. Its file stays, and is uploaded again. */
export async function reassignAttachment(
  database: Database,
  previousId: string,
  ids: Pick<LocalAttachment, 'id' | 'reportId'>,
): Promise<void> {
  await database
    .updateTable('attachments')
    .set({ ...ids, remoteKey: null })
    .where('id', '=', previousId)
    .execute();
}
