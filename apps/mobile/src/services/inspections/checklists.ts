import type { User } from '@field-reporting/domain/auth';
import type { Finding, Inspection } from '@field-reporting/domain/plans';
import {
  type Answers,
  type ChecklistPoint,
  indexAnswers,
  mergePlanWithDraft,
} from '@field-reporting/domain/reports/checklist';
import {
  listUnsyncedInspectionReports,
  listUnsyncedNcrs,
  type LocalInspectionReport,
  type LocalNcr,
} from '../../database/local/local-inspection-work';
import type { InspectionHeader } from '../../database/synced/inspection-headers';
import { listInspections } from '../../database/synced/inspections';
import type { QueueState } from '../../database/user-database';
import type { UserContext } from '../user-context';

/** A synced inspection merged with this phone's draft and unsynced reports. */
export interface Checklist extends InspectionHeader {
  /** False once the inspection has left the phone, so that only a local report describes it. */
  isPlanned: boolean;
  points: ChecklistPoint[];
  draft: { id: string; answers: Answers } | null;
  /** The user's latest submitted report, until it has come back by sync. */
  submission: { id: string; queueState: QueueState } | null;
  ncrDraftIdByPoint: Record<string, string>;
}

export interface LocalWork {
  reports: LocalInspectionReport[];
  ncrs: LocalNcr[];
}

export type ChecklistContext = Pick<UserContext, 'database' | 'user'>;

export async function loadLocalWork({ database }: ChecklistContext, projectId: string): Promise<LocalWork> {
  return {
    reports: await listUnsyncedInspectionReports(database, projectId),
    ncrs: await listUnsyncedNcrs(database, projectId),
  };
}

/** Returns a point's id once for each submitted NCR that links to it. */
export function listNcrPointIds(ncrs: LocalNcr[]): string[] {
  return ncrs.flatMap(({ pointId, queueState }) => (pointId && queueState ? [pointId] : []));
}

function buildHeader(plan: Inspection | undefined, report: LocalInspectionReport | undefined): InspectionHeader | null {
  if (plan) {
    const { id, title, date, locationId, locationName } = plan;
    return { id, title, date, locationId, locationName };
  }
  if (!report) return null;
  const { content, title, date, labels } = report;
  const locationId = report.locationId ?? '';
  return { id: content.inspectionId, title, date, locationId, locationName: labels[locationId] ?? '' };
}

/** Among the synced findings, a local report replaces its earlier revision and the report that it corrects. */
function mergeFindings(point: ChecklistPoint, reports: LocalInspectionReport[], user: User): Finding[] {
  const replacedIds = reports.flatMap(({ id, replacesReportId }) => [id, replacesReportId]);
  const findings = point.findings.filter(({ reportId }) => !replacedIds.includes(reportId));
  for (const report of reports.filter(({ queueState }) => queueState !== null)) {
    const answer = report.content.points.find(({ id }) => id === point.id);
    if (!answer) continue;
    const { result, comment, attachmentIds } = answer;
    findings.push({
      reportId: report.id,
      authorId: user.id,
      authorName: user.displayName,
      result,
      comment,
      attachmentIds,
    });
  }
  return findings;
}

function buildChecklist(plan: Inspection | undefined, { reports, ncrs }: LocalWork, user: User): Checklist | null {
  const draft = reports.find(({ queueState }) => queueState === null);
  const submission = reports.filter(({ queueState }) => queueState !== null).at(-1);
  const report = draft ?? submission;
  const header = buildHeader(plan, report);
  if (!header) return null;

  const ncrPointIds = listNcrPointIds(ncrs);
  const points = mergePlanWithDraft(plan?.points ?? null, report?.content.points ?? [], report?.labels ?? {});
  return {
    ...header,
    isPlanned: plan !== undefined,
    points: points.map((point) => ({
      ...point,
      findings: mergeFindings(point, reports, user),
      ncrCount: point.ncrCount + ncrPointIds.filter((pointId) => pointId === point.id).length,
    })),
    draft: draft ? { id: draft.id, answers: indexAnswers(draft.content.points) } : null,
    submission: submission?.queueState ? { id: submission.id, queueState: submission.queueState } : null,
    ncrDraftIdByPoint: Object.fromEntries(
      ncrs.flatMap(({ id, pointId, queueState }) => (pointId && !queueState ? [[pointId, id]] : [])),
    ),
  };
}

/** Keeps the order of `inspectionIds`, and omits an inspection that has neither a plan nor a report in `localWork`. */
export async function loadChecklists(
  { database, user }: ChecklistContext,
  projectId: string,
  inspectionIds: string[],
  localWork: LocalWork,
): Promise<Checklist[]> {
  const plans = await listInspections(database, projectId, inspectionIds);
  return inspectionIds.flatMap((inspectionId) => {
    const plan = plans.find(({ id }) => id === inspectionId);
    const reports = localWork.reports.filter(({ content }) => content.inspectionId === inspectionId);
    return buildChecklist(plan, { ...localWork, reports }, user) ?? [];
  });
}
