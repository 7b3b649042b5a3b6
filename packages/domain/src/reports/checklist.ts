import type { Finding, InspectionPoint } from '../plans';
import { findWorstFinding, type PointAnswer, type PointResult } from './inspection-report';
import type { Labels } from './references';

/** A point as one inspector sees it. `findings` are submitted results, and exclude that inspector's draft. */
export interface ChecklistPoint extends Pick<InspectionPoint, 'id' | 'label' | 'findings' | 'ncrCount'> {
  /** The plan no longer has the point, but the draft has an answer to it. */
  isRemoved: boolean;
}

/** A draft's answers by point id. */
export type Answers = Record<string, PointAnswer>;

export interface ChecklistProgress {
  pointCount: number;
  doneCount: number;
  notOkCount: number;
  missingNcrCount: number;
}

// One instance, so that an unanswered point's `attachmentIds` keeps its identity between calls.
const EMPTY_ANSWER: Omit<PointAnswer, 'id'> = { result: 'pending', comment: '', attachmentIds: [] };

export function indexAnswers(answers: PointAnswer[]): Answers {
  return Object.fromEntries(answers.map((answer) => [answer.id, answer]));
}

export function getAnswer(answers: Answers, pointId: string): PointAnswer {
  return answers[pointId] ?? { id: pointId, ...EMPTY_ANSWER };
}

export function hasEvidence({ comment, attachmentIds }: Pick<Finding, 'comment' | 'attachmentIds'>): boolean {
  return comment.trim() !== '' || attachmentIds.length > 0;
}

export function hasInput(answer: PointAnswer): boolean {
  return answer.result !== 'pending' || hasEvidence(answer);
}

/**
 * Returns the plan's points, then the answered points that were removed from it. `plannedPoints` is null
 * when a sync has removed the whole plan, and the draft's copy of it is used instead.
 */
export function mergePlanWithDraft(
  plannedPoints: InspectionPoint[] | null,
  draftAnswers: PointAnswer[],
  labels: Labels,
): ChecklistPoint[] {
  const plannedIds = new Set(plannedPoints?.map(({ id }) => id));
  const isRemoved = plannedPoints !== null;
  const unplannedAnswers = isRemoved
    ? draftAnswers.filter((answer) => !plannedIds.has(answer.id) && hasInput(answer))
    : draftAnswers;
  return [
    ...(plannedPoints ?? []).map(({ id, label, findings, ncrCount }) => ({
      id,
      label,
      findings,
      ncrCount,
      isRemoved: false,
    })),
    ...unplannedAnswers.map(({ id }) => ({ id, label: labels[id] ?? '', findings: [], ncrCount: 0, isRemoved })),
  ];
}

/** Any inspector's finding completes a point. A comment or an attachment, though, is sent only with its author's own result. */
export function isPointPending(point: ChecklistPoint, answers: Answers): boolean {
  const answer = getAnswer(answers, point.id);
  return answer.result === 'pending' && (point.findings.length === 0 || hasEvidence(answer));
}

export function getWorstResult(point: ChecklistPoint, answers: Answers): PointResult {
  return findWorstFinding([...point.findings, getAnswer(answers, point.id)])?.result ?? 'pending';
}

export function isNcrMissing(point: ChecklistPoint, answers: Answers): boolean {
  return point.ncrCount === 0 && getWorstResult(point, answers) === 'not_ok';
}

export function calculateProgress(points: ChecklistPoint[], answers: Answers): ChecklistProgress {
  const notOkPoints = points.filter((point) => getWorstResult(point, answers) === 'not_ok');
  return {
    pointCount: points.length,
    doneCount: points.filter((point) => !isPointPending(point, answers)).length,
    notOkCount: notOkPoints.length,
    missingNcrCount: notOkPoints.filter((point) => isNcrMissing(point, answers)).length,
  };
}

/** An inspector answers a point once. A draft answer stays editable, even after they submit from another phone. */
export function canAnswerPoint(point: ChecklistPoint, answers: Answers, userId: string): boolean {
  return hasInput(getAnswer(answers, point.id)) || point.findings.every(({ authorId }) => authorId !== userId);
}
