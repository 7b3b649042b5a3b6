import { existsSync } from 'node:fs';
import path from 'node:path';
import type { Attachment } from '@field-reporting/domain/attachments';
import type { SubmittedAttachment } from '@field-reporting/domain/reports/submission';
import { ApiError } from '../../http/api-error';
import type { Member } from '../auth/caller';
import type { Dependencies } from '../dependencies';
import { ATTACHMENT_MISSING } from './errors';

/** Checks that `member` uploaded each attachment in full for `reportId`, and returns their descriptions. */
export async function claimAttachments(
  { database, mediaDirectory }: Dependencies,
  member: Member,
  reportId: string,
  attachments: SubmittedAttachment[],
): Promise<Attachment[]> {
  if (attachments.length === 0) return [];
  const uploads = await database
    .selectFrom('attachments')
    .selectAll()
    .where('projectId', '=', member.projectId)
    .where('reportId', '=', reportId)
    .where('uploaderId', '=', member.userId)
    .execute();

  return attachments.map(({ id, key, kind, fileName }) => {
    const upload = uploads.find((candidate) => candidate.id === id && candidate.key === key);
    if (!upload || !existsSync(path.join(mediaDirectory, upload.key))) {
      throw new ApiError(ATTACHMENT_MISSING, `Attachment ${id} has no complete upload for report ${reportId}`);
    }
    return { id, kind, fileName, mime: upload.mime, sizeBytes: upload.sizeBytes };
  });
}
