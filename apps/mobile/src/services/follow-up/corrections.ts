import type { Attachment } from '@field-reporting/domain/attachments';
import type { Report } from '@field-reporting/domain/reports/report';
import type { ReportContent } from '@field-reporting/domain/reports/report-content';
import { isRequestFailure, NetworkError } from '../../api/errors';
import { loadCorrectionIds } from '../../database/follow-up-lists';
import { findStoredReport, type ReportStore, type StoredReport } from '../../database/stored-reports';
import type { ReportInput } from '../../database/user-database';
import { copyAttachment } from '../attachments/attach-file';
import { loadAttachmentPath } from '../attachments/downloads';
import { saveDraft } from '../reports/drafts';
import type { UserContext } from '../user-context';

/** Returns the report that replaces `report`, or the draft that will. */
export async function findCorrection(store: ReportStore, report: Report): Promise<StoredReport | null> {
  const correctionId = report.replacedByReportId ?? (await loadCorrectionIds(store.database)).get(report.id);
  return correctionId ? findStoredReport(store, report.projectId, correctionId) : null;
}

/** Downloads the report's files that this phone lacks, and returns the attachments whose files it then has. */
export async function downloadAttachments(context: UserContext, report: Report): Promise<Attachment[]> {
  const controller = new AbortController();
  const request = { projectId: report.projectId, size: 'original', signal: controller.signal } as const;
  const availableAttachments: Attachment[] = [];
  for (const attachment of report.attachments) {
    try {
      await loadAttachmentPath(context, { ...request, attachment });
      availableAttachments.push(attachment);
    } catch (error) {
      if (!isRequestFailure(error)) throw error;
      // Otherwise each remaining download would wait for its own timeout.
      if (error instanceof NetworkError) controller.abort();
    }
  }
  return availableAttachments;
}

function copyContent({ type, content }: Report, copyIdBySourceId: Map<string, string>): ReportContent {
  if (type !== 'inspection') return content;
  const points = content.points.map((point) => ({
    ...point,
    attachmentIds: point.attachmentIds.flatMap((sourceId) => copyIdBySourceId.get(sourceId) ?? []),
  }));
  return { ...content, points };
}

/** Saves a draft that replaces the returned `report`, with its content and copies of `attachments`. */
export async function createCorrection(
  context: UserContext,
  report: Report,
  { attachments, timezone }: { attachments: Attachment[]; timezone: string },
): Promise<ReportInput> {
  const { projectId, type } = report;
  const id = context.adapters.createUuid();
  const copyIdBySourceId = new Map<string, string>();
  for (const attachment of attachments) {
    const copy = await copyAttachment(context, { projectId, attachment }, id);
    copyIdBySourceId.set(attachment.id, copy.id);
  }
  const input = {
    id,
    projectId,
    type,
    content: copyContent(report, copyIdBySourceId),
    attachmentIds: [...copyIdBySourceId.values()],
    replacesReportId: report.id,
  } as ReportInput;
  await saveDraft(context, input, timezone);
  return input;
}
