import * as v from 'valibot';
import { MAX_ATTACHMENT_COUNT } from '../attachments';
import { createMessage } from '../validation/messages';
import { createIdListSchema, createTextSchema, hasUniqueItems, UuidSchema } from '../validation/primitives';

export const MAX_POINT_COUNT = 500;
export const MAX_COMMENT_LENGTH = 4000;

/** In ascending order of precedence: a point shows the last of these that any inspector found. */
export const POINT_RESULTS = ['pending', 'na', 'ok', 'not_ok'] as const;
export type PointResult = (typeof POINT_RESULTS)[number];

const PointAnswerSchema = v.object({
  id: UuidSchema,
  result: v.pipe(
    v.picklist(POINT_RESULTS, createMessage('chooseOne')),
    v.notValue('pending', createMessage('pointPending')),
  ),
  comment: v.optional(createTextSchema(0, MAX_COMMENT_LENGTH), ''),
  attachmentIds: v.optional(createIdListSchema(0, MAX_ATTACHMENT_COUNT), []),
});
export type PointAnswer = v.InferOutput<typeof PointAnswerSchema>;

export const InspectionReportSchema = v.object({
  inspectionId: UuidSchema,
  points: v.pipe(
    v.array(PointAnswerSchema),
    v.minLength(1, createMessage('chooseAtLeastOne')),
    v.maxLength(MAX_POINT_COUNT, createMessage('tooMany', MAX_POINT_COUNT)),
    v.check((points) => hasUniqueItems(points.map((point) => point.id)), createMessage('repeated')),
  ),
});
export type InspectionReport = v.InferOutput<typeof InspectionReportSchema>;

export function findWorstFinding<Finding extends { result: PointResult }>(findings: Finding[]): Finding | undefined {
  return [...findings].sort(
    (first, second) => POINT_RESULTS.indexOf(second.result) - POINT_RESULTS.indexOf(first.result),
  )[0];
}
