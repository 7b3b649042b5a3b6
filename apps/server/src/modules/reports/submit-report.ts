import { isDeepStrictEqual } from 'node:util';
import { canSubmitReport } from '@field-reporting/domain/permissions';
import { listReferences } from '@field-reporting/domain/reports/references';
import { getInitialStatus } from '@field-reporting/domain/reports/report';
import { createContentRules, type ReportType, type TypedContent } from '@field-reporting/domain/reports/report-content';
import { getReportDate } from '@field-reporting/domain/reports/report-summary';
import type { Receipt, Submission } from '@field-reporting/domain/reports/submission';
import { sql } from 'kysely';
import { advanceChangeSequence } from '../../database/change-sequence';
import { ApiError } from '../../http/api-error';
import { FORBIDDEN } from '../../http/errors';
import { parseInput } from '../../http/validation';
import { claimAttachments } from '../attachments/claim-attachments';
import type { Member } from '../auth/caller';
import type { Dependencies } from '../dependencies';
import { REPORT_ID_IN_USE, REVISION_CONFLICT } from './errors';
import { issueReportNumber } from './report-numbers';
import { findReport } from './report-repository';
import { resolveReferences } from './resolve-references';
import { deleteTypedRows, insertTypedRows } from './typed-tables';

export async function submitReport(
  dependencies: Dependencies,
  member: Member,
  submission: Submission & { id: string; type: ReportType },
): Promise<Receipt> {
  const { id, type, revision, submittedAt } = submission;
  const { projectId, userId, role, timezone } = member;
  if (!canSubmitReport(role, type)) throw new ApiError(FORBIDDEN, `Role ${role} cannot submit type ${type}`);

  const content = parseInput(createContentRules(type, { timezone, submittedAt }), submission.content);
  const report = { type, content } as TypedContent;
  const { labels, locationId } = await resolveReferences(dependencies.database, member, listReferences(report));
  const attachments = await claimAttachments(dependencies, member, id, submission.attachments);

  return dependencies.database.transaction().execute(async (transaction) => {
    const changeSequence = await advanceChangeSequence(transaction, projectId);
    const stored = await findReport(transaction, id);
    if (stored && (stored.authorId !== userId || stored.projectId !== projectId || stored.type !== type)) {
      throw new ApiError(REPORT_ID_IN_USE, `Report ${id} has another author, project or type`);
    }
    if (stored && revision <= stored.revision) {
      if (isDeepStrictEqual([revision, content, attachments], [stored.revision, stored.content, stored.attachments])) {
        return { id, revision, reportNumber: stored.reportNumber, receivedAt: stored.receivedAt };
      }
      throw new ApiError(REVISION_CONFLICT, `revision ${revision} conflicts with stored revision ${stored.revision}`, {
        currentRevision: stored.revision,
      });
    }

    const readerIds = report.type === 'work_log' ? [userId, ...report.content.memberIds] : [userId];
    const columns = {
      revision,
      date: getReportDate(report, { timezone, submittedAt }),
      locationId,
      readerIds,
      changeSequence,
    };
    const reportNumber = stored?.reportNumber ?? (await issueReportNumber(transaction, projectId, type));
    if (stored) {
      await transaction
        .updateTable('reports')
        .set({ ...columns, formerReaderIds: sql`former_reader_ids || reader_ids` })
        .where('id', '=', id)
        .execute();
      await deleteTypedRows(transaction, id, type);
    } else {
      await transaction
        .insertInto('reports')
        .values({ ...columns, id, projectId, authorId: userId, type, reportNumber, status: getInitialStatus(type) })
        .execute();
    }
    await insertTypedRows(transaction, member, id, report);
    const { receivedAt } = await transaction
      .insertInto('reportRevisions')
      .values({
        reportId: id,
        revision,
        submittedAt,
        content: JSON.stringify(content),
        labels: JSON.stringify(labels),
        attachments: JSON.stringify(attachments),
      })
      .returning('receivedAt')
      .executeTakeFirstOrThrow();
    return { id, revision, reportNumber, receivedAt };
  });
}
