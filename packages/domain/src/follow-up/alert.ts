import * as v from 'valibot';
import { EVENT_TYPES, QhsseEventSchema } from '../reports/qhsse-event';
import { UuidSchema } from '../validation/primitives';

/** The body of `PUT /projects/:projectId/alerts/:reportId`, which a phone sends before a serious event's files. */
export const AlertSubmissionSchema = v.object({
  ...v.pick(QhsseEventSchema, ['type', 'occurredAt', 'locationId', 'gps']).entries,
  /** As on the report. Nobody is mailed again when the replaced report had an alert. */
  replacesReportId: v.nullish(UuidSchema, null),
});
export type AlertSubmission = v.InferOutput<typeof AlertSubmissionSchema>;

export const AlertReceiptSchema = v.object({ reportId: v.string() });

export const AlertSchema = v.object({
  reportId: v.string(),
  type: v.picklist(EVENT_TYPES),
  occurredAt: v.string(),
  locationName: v.nullable(v.string()),
  gps: v.nullable(v.object({ lat: v.number(), lon: v.number() })),
  receivedAt: v.string(),
  /** Null for a role that cannot read every event. */
  authorName: v.nullable(v.string()),
  /** False while the details are on the way. */
  hasReport: v.boolean(),
});
export type Alert = v.InferOutput<typeof AlertSchema>;

export const AlertListSchema = v.object({ items: v.array(AlertSchema) });
