import * as v from 'valibot';
import { POINT_RESULTS } from './reports/inspection-report';

/** What one inspector found at one point. */
const FindingSchema = v.object({
  reportId: v.string(),
  authorId: v.string(),
  authorName: v.string(),
  result: v.picklist(POINT_RESULTS),
  comment: v.string(),
  attachmentIds: v.array(v.string()),
});
export type Finding = v.InferOutput<typeof FindingSchema>;

/** `result`, `comment` and `attachmentIds` are those of the worst finding. */
const InspectionPointSchema = v.object({
  id: v.string(),
  inspectionId: v.string(),
  label: v.string(),
  order: v.number(),
  result: v.picklist(POINT_RESULTS),
  comment: v.string(),
  attachmentIds: v.array(v.string()),
  findings: v.array(FindingSchema),
  ncrCount: v.number(),
});
export type InspectionPoint = v.InferOutput<typeof InspectionPointSchema>;

export const InspectionSchema = v.object({
  id: v.string(),
  projectId: v.string(),
  locationId: v.string(),
  locationName: v.string(),
  title: v.string(),
  date: v.string(),
  assigneeIds: v.array(v.string()),
  state: v.picklist(['open', 'completed']),
  points: v.array(InspectionPointSchema),
});
export type Inspection = v.InferOutput<typeof InspectionSchema>;

export const ManifestSchema = v.object({
  id: v.string(),
  projectId: v.string(),
  vesselName: v.string(),
  departAt: v.string(),
  returnAt: v.string(),
  personIds: v.array(v.string()),
});
export type Manifest = v.InferOutput<typeof ManifestSchema>;

/** An activity whose `endTime` is not later than its `startTime` ends on the day after `date`. */
export const PlannedActivitySchema = v.object({
  id: v.string(),
  projectId: v.string(),
  userIds: v.array(v.string()),
  date: v.string(),
  title: v.string(),
  locationId: v.string(),
  locationName: v.string(),
  startTime: v.string(),
  endTime: v.string(),
});
export type PlannedActivity = v.InferOutput<typeof PlannedActivitySchema>;
