import { type Receipt, ReceiptSchema } from '@field-reporting/domain/reports/submission';
import { ApiError, NetworkError } from '../../api/errors';
import { findLocalReport, type LocalReport, updateLocalReport } from '../../database/local/local-reports';
import { markSent } from '../../database/local/queue-items';
import type { Database } from '../../database/user-database';
import type { UserContext } from '../user-context';
import { sendWithAttachments, type Transfer } from './upload-attachments';

async function putReport(context: UserContext, report: LocalReport, transfer: Transfer): Promise<Receipt> {
  const { id, projectId, type, revision, submittedAt, content, replacesReportId } = report;
  const receipt = await sendWithAttachments(context, report, transfer, (attachments) =>
    context.api.requestJson({
      method: 'PUT',
      path: `/projects/${projectId}/reports/${type}/${id}`,
      body: { revision, submittedAt, content, attachments, replacesReportId },
      responseSchema: ReceiptSchema,
      signal: transfer.signal,
    }),
  );
  if (receipt.id !== id || receipt.revision !== revision) throw new NetworkError('unexpected_response');
  return receipt;
}

export async function saveReceipt(transaction: Database, { id, reportNumber, receivedAt }: Receipt): Promise<void> {
  await updateLocalReport(transaction, id, { reportNumber });
  await markSent(transaction, id, Date.parse(receivedAt));
}

/** Uploads the report's attachments, then the report, and records the server's receipt. */
export async function sendReport(context: UserContext, reportId: string, transfer: Transfer): Promise<void> {
  const report = await findLocalReport(context.database, reportId);
  if (!report) throw new Error(`Queue item ${reportId} has no local report`);
  try {
    const receipt = await putReport(context, report, transfer);
    await context.database.transaction().execute((transaction) => saveReceipt(transaction, receipt));
  } catch (error) {
    // After a revision conflict, the next Submit counts from the server's revision.
    if (error instanceof ApiError && error.body.currentRevision !== undefined) {
      await updateLocalReport(context.database, reportId, { revision: error.body.currentRevision });
    }
    throw error;
  }
}
