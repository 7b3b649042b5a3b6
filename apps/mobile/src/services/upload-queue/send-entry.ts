import { FollowUpReceiptSchema } from '@field-reporting/domain/follow-up/entry';
import { NetworkError } from '../../api/errors';
import { findLocalEntry } from '../../database/local/local-entries';
import { markSent } from '../../database/local/queue-items';
import type { UserContext } from '../user-context';
import { sendWithAttachments, type Transfer } from './upload-attachments';

/** Uploads the follow-up entry's attachments, then the entry, and records the server's receipt. */
export async function sendEntry(context: UserContext, entryId: string, transfer: Transfer): Promise<void> {
  const entry = await findLocalEntry(context.database, entryId);
  if (!entry) throw new Error(`Queue item ${entryId} has no local entry`);
  const { projectId, reportId, submittedAt, change } = entry;
  const receipt = await sendWithAttachments(context, entry, transfer, (attachments) =>
    context.api.requestJson({
      method: 'PUT',
      path: `/projects/${projectId}/follow-ups/${entryId}`,
      body: { reportId, submittedAt, change, attachments },
      responseSchema: FollowUpReceiptSchema,
      signal: transfer.signal,
    }),
  );
  if (receipt.id !== entryId) throw new NetworkError('unexpected_response');
  await markSent(context.database, entryId, Date.parse(receipt.receivedAt));
}
