import type { Finding } from '@field-reporting/domain/plans';
import {
  type ChecklistPoint,
  getAnswer,
  getWorstResult,
  hasEvidence,
  isNcrMissing,
} from '@field-reporting/domain/reports/checklist';
import { findWorstFinding, type PointResult } from '@field-reporting/domain/reports/inspection-report';
import { type InspectionHeader, listInspectionIdsAtLocation } from '../../database/synced/inspection-headers';
import { findInspectionByPoint } from '../../database/synced/inspections';
import { type Checklist, type ChecklistContext, loadChecklists, loadLocalWork } from './checklists';

export type Evidence = Pick<Finding, 'reportId' | 'comment' | 'attachmentIds'>;

/** An inspection point that an NCR can link to. */
export interface NcrPoint {
  id: string;
  number: number;
  label: string;
  inspection: InspectionHeader;
  result: PointResult;
  isNcrMissing: boolean;
  /** The comment and attachments of the worst result that has any. Among equal results, the user's draft comes first. */
  evidence: Evidence | null;
}

function listNcrPoints({ id, title, date, locationId, locationName, points, draft }: Checklist): NcrPoint[] {
  const answers = draft?.answers ?? {};

  function findEvidence(point: ChecklistPoint): Evidence | null {
    const draftFindings = draft ? [{ ...getAnswer(answers, point.id), reportId: draft.id }] : [];
    return findWorstFinding([...draftFindings, ...point.findings].filter(hasEvidence)) ?? null;
  }

  return points.map((point, index) => ({
    id: point.id,
    number: index + 1,
    label: point.label,
    inspection: { id, title, date, locationId, locationName },
    result: getWorstResult(point, answers),
    isNcrMissing: isNcrMissing(point, answers),
    evidence: findEvidence(point),
  }));
}

async function loadNcrPoints(
  context: ChecklistContext,
  projectId: string,
  inspectionIds: string[],
): Promise<NcrPoint[]> {
  const checklists = await loadChecklists(context, projectId, inspectionIds, await loadLocalWork(context, projectId));
  return checklists.sort((first, second) => second.date.localeCompare(first.date)).flatMap(listNcrPoints);
}

/** Returns the Not OK points that have no NCR first, then the newest inspection's. */
export async function listPointsAtLocation(
  context: ChecklistContext,
  projectId: string,
  locationId: string,
): Promise<NcrPoint[]> {
  const inspectionIds = await listInspectionIdsAtLocation(context.database, projectId, locationId);
  const points = await loadNcrPoints(context, projectId, inspectionIds);
  return [...points.filter((point) => point.isNcrMissing), ...points.filter((point) => !point.isNcrMissing)];
}

export async function findNcrPoint(
  context: ChecklistContext,
  projectId: string,
  pointId: string,
): Promise<NcrPoint | null> {
  const inspection = await findInspectionByPoint(context.database, projectId, pointId);
  if (!inspection) return null;
  return (await loadNcrPoints(context, projectId, [inspection.id])).find(({ id }) => id === pointId) ?? null;
}
