import type { Attachment } from '@field-reporting/domain/attachments';
import type { SubmittedAttachment } from '@field-reporting/domain/reports/submission';
import { ApiError } from '../../http/api-error';
import type { Member } from '../auth/caller';
import type { Dependencies } from '../dependencies';
import { ATTACHMENT_MISSING } from './errors';
import { hasStoredFile } from './upload-progress';

/**
 * Checks that `member` uploaded each attachment in full for `reportId`, and returns their descriptions.
 * The files become readable with `ownerReportId` and exempt from clean-up. For a follow-up entry,
 * `reportId` is the entry's id.
 *
 * Pass the transaction that stores the report or entry as `database`, so that a refusal undoes the claim.
 */
export async function claimAttachments(
  { database, mediaDirectory }: Pick<Dependencies, 'database' | 'mediaDirectory'>,
  member: Member,
  reportId: string,
  attachments: SubmittedAttachment[],
  ownerReportId = reportId,
): Promise<Attachment[]> {
  if (attachments.length === 0) return [];
  const attachmentIds = attachments.map(({ id }) => id);
  const uploads = await database
    .updateTable('attachments')
    .set({ ownerReportId })
    .where('id', 'in', attachmentIds)
    .where('projectId', '=', member.projectId)
    .where('reportId', '=', reportId)
    .where('uploaderId', '=', member.userId)
    .where((eb) => eb('ownerReportId', 'is', null).or('ownerReportId', '=', ownerReportId))
    .returningAll()
    .execute();
  const uploadById = new Map(uploads.map((upload) => [upload.id, upload]));

  return Promise.all(
    attachments.map(async ({ id, key, kind, fileName }) => {
      const upload = uploadById.get(id);
      if (upload?.key !== key || !(await hasStoredFile(mediaDirectory, upload))) {
        throw new ApiError(ATTACHMENT_MISSING, `Attachment ${id} has no complete upload for report ${reportId}`);
      }
      return { id, kind, fileName, mime: upload.mime, sizeBytes: upload.sizeBytes };
    }),
  );
}
