import { type Selectable, sql } from 'kysely';
import type { Database, Tables } from '../../database/database';
import { lockUntilCommit } from '../../database/locks';
import type { Member } from '../auth/caller';
import { isCompletionAttachmentOf } from '../follow-up/action-repository';
import { isReadableBy } from '../reports/report-repository';

/** What an uploader declares about a file. It never changes while the row exists. */
export type Upload = Omit<Selectable<Tables['attachments']>, 'ownerReportId' | 'lastActiveAt'>;

const UPLOAD_COLUMNS = ['id', 'projectId', 'reportId', 'uploaderId', 'key', 'mime', 'sizeBytes', 'sha256'] as const;

/** Inserts `upload` unless its id exists, and returns the stored row. */
export function upsertUpload(database: Database, upload: Upload): Promise<Upload> {
  return database
    .insertInto('attachments')
    .values(upload)
    .onConflict((conflict) => conflict.column('id').doUpdateSet({ lastActiveAt: sql`now()` }))
    .returning(UPLOAD_COLUMNS)
    .executeTakeFirstOrThrow();
}

export function findUpload(database: Database, attachmentId: string): Promise<Upload | undefined> {
  return database.selectFrom('attachments').select(UPLOAD_COLUMNS).where('id', '=', attachmentId).executeTakeFirst();
}

/** Postpones the clean-up of `upload`. Returns false when the clean-up has already removed it. */
export async function recordUploadActivity(database: Database, { id, sha256 }: Upload): Promise<boolean> {
  const { numUpdatedRows } = await database
    .updateTable('attachments')
    .set({ lastActiveAt: sql`now()` })
    .where('id', '=', id)
    .where('sha256', '=', sha256)
    .executeTakeFirst();
  return numUpdatedRows > 0;
}

/** Totals the user's uploads that no report has claimed. Other calls for the user wait until `transaction` ends. */
export async function measureUnclaimedUploads(
  transaction: Database,
  uploaderId: string,
): Promise<{ fileCount: number; totalBytes: number }> {
  await lockUntilCommit(transaction, `uploads:${uploaderId}`);
  return transaction
    .selectFrom('attachments')
    .select([sql<number>`count(*)`.as('fileCount'), sql<number>`coalesce(sum(size_bytes), 0)`.as('totalBytes')])
    .where('uploaderId', '=', uploaderId)
    .where('ownerReportId', 'is', null)
    .executeTakeFirstOrThrow();
}

export function findReadableUpload(
  database: Database,
  member: Member,
  attachmentId: string,
): Promise<Upload | undefined> {
  return database
    .selectFrom('attachments')
    .innerJoin('reports', 'reports.id', 'attachments.ownerReportId')
    .selectAll('attachments')
    .where('attachments.id', '=', attachmentId)
    .where((builder) => builder.or([isReadableBy(member), isCompletionAttachmentOf(member)]))
    .executeTakeFirst();
}
