import * as v from 'valibot';
import { MAX_POINT_COUNT } from '../reports/inspection-report';
import { createMessage } from '../validation/messages';
import {
  createIdListSchema,
  createTextSchema,
  DateSchema,
  hasUniqueItems,
  NameSchema,
  UuidSchema,
} from '../validation/primitives';
import { MAX_BATCH_SIZE, RecordIdsSchema } from './records';

/** A label is one line, because the console edits a checklist as one point per line. */
export const PointLabelSchema = v.pipe(
  createTextSchema(1, 500),
  v.transform((label) => label.replace(/\s+/g, ' ')),
);
const AssigneeIdsSchema = createIdListSchema(0, MAX_BATCH_SIZE);

export const ChecklistInputSchema = v.object({
  name: NameSchema,
  pointLabels: v.pipe(
    v.array(PointLabelSchema),
    v.minLength(1, createMessage('noPoints')),
    v.maxLength(MAX_POINT_COUNT, createMessage('tooMany', MAX_POINT_COUNT)),
  ),
});
export type ChecklistInput = v.InferOutput<typeof ChecklistInputSchema>;

export const ChecklistSchema = v.object({
  id: v.string(),
  name: v.string(),
  pointLabels: v.array(v.string()),
  isArchived: v.boolean(),
});
export type Checklist = v.InferOutput<typeof ChecklistSchema>;

/** Plans one inspection per location, each with a copy of the checklist's name and points. */
export const InspectionPlanSchema = v.object({
  checklistId: UuidSchema,
  date: DateSchema,
  assigneeIds: AssigneeIdsSchema,
  locationIds: RecordIdsSchema,
});
export type InspectionPlan = v.InferOutput<typeof InspectionPlanSchema>;

export const InspectionUpdateSchema = v.object({
  title: NameSchema,
  date: DateSchema,
  assigneeIds: AssigneeIdsSchema,
  /** In order. A null `id` adds a point, and a point that is left out is archived. */
  points: v.pipe(
    v.array(v.object({ id: v.nullable(UuidSchema), label: PointLabelSchema })),
    v.minLength(1, createMessage('noPoints')),
    v.maxLength(MAX_POINT_COUNT, createMessage('tooMany', MAX_POINT_COUNT)),
    v.check((points) => hasUniqueItems(points.flatMap((point) => point.id ?? [])), createMessage('repeated')),
  ),
});
export type InspectionUpdate = v.InferOutput<typeof InspectionUpdateSchema>;

/** Changes several inspections at once. A field that is left out keeps each inspection's value. */
export const InspectionRescheduleSchema = v.object({
  ids: RecordIdsSchema,
  date: v.optional(DateSchema),
  assigneeIds: v.optional(AssigneeIdsSchema),
});
export type InspectionReschedule = v.InferOutput<typeof InspectionRescheduleSchema>;

/** The plan without its findings, which an admin has no right to read. */
export const PlannedInspectionSchema = v.object({
  id: v.string(),
  title: v.string(),
  date: v.string(),
  locationName: v.string(),
  assigneeIds: v.array(v.string()),
  isOpen: v.boolean(),
});
export type PlannedInspection = v.InferOutput<typeof PlannedInspectionSchema>;

export const PlannedPointSchema = v.object({ id: v.string(), label: v.string() });
export type PlannedPoint = v.InferOutput<typeof PlannedPointSchema>;
