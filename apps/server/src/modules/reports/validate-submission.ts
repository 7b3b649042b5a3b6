import { isDeepStrictEqual } from 'node:util';
import type { InspectionReport } from '@field-reporting/domain/reports/inspection-report';
import type { Labels } from '@field-reporting/domain/reports/references';
import { createContentRules, type ReportType, type TypedContent } from '@field-reporting/domain/reports/report-content';
import { getReportDate } from '@field-reporting/domain/reports/report-summary';
import type { Submission, SubmittedAttachment } from '@field-reporting/domain/reports/submission';
import * as v from 'valibot';
import type { Database } from '../../database/database';
import { ApiError } from '../../http/api-error';
import { parseInput } from '../../http/validation';
import type { Member } from '../auth/caller';
import { ATTACHMENTS_MISMATCH } from './errors';
import { resolveReferences } from './resolve-references';

export type ReportSubmission = Submission & { id: string; type: ReportType };

/** A submission that passed every check which does not depend on other submissions. */
export type ValidReport = TypedContent & {
  id: string;
  revision: number;
  submittedAt: string;
  replacesReportId: string | null;
  date: string;
  locationId: string | null;
  labels: Labels;
};

function checkPointAttachments({ points }: InspectionReport, attachments: SubmittedAttachment[]): void {
  const idsOnPoints = points.flatMap((point) => point.attachmentIds).sort();
  const attachmentIds = attachments.map(({ id }) => id).sort();
  if (!isDeepStrictEqual(idsOnPoints, attachmentIds)) {
    throw new ApiError(
      ATTACHMENTS_MISMATCH,
      `The ${idsOnPoints.length} attachmentIds of content.points differ from the ${attachmentIds.length} ids of attachments`,
    );
  }
}

export async function validateSubmission(
  database: Database,
  member: Member,
  submission: ReportSubmission,
): Promise<ValidReport> {
  const { id, type, revision, submittedAt, replacesReportId } = submission;
  const context = { timezone: member.timezone, submittedAt };
  const { content } = parseInput(v.object({ content: createContentRules(type, context) }), submission);
  const report = { type, content } as TypedContent;
  if (report.type === 'inspection') checkPointAttachments(report.content, submission.attachments);

  const { labels, locationId } = await resolveReferences(database, member, report);
  const date = getReportDate(report, context);
  return { ...report, id, revision, submittedAt, replacesReportId, date, locationId, labels };
}
