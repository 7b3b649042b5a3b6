import * as v from 'valibot';
import { createMessage } from '../validation/messages';
import {
  createIntegerSchema,
  DescriptionSchema,
  LatitudeSchema,
  LongitudeSchema,
  OptionalTextSchema,
  TimestampSchema,
  UuidSchema,
} from '../validation/primitives';
import type { ValidationContext } from './validation-context';

export const EVENT_TYPES = ['accident', 'incident', 'near_miss', 'observation', 'other_hsse'] as const;
export type EventType = (typeof EVENT_TYPES)[number];

export const EVENT_SEVERITIES = [1, 2, 3, 4, 5] as const;
const MIN_SERIOUS_SEVERITY = 4;

export const QhsseEventSchema = v.object({
  type: v.picklist(EVENT_TYPES, createMessage('chooseOne')),
  occurredAt: TimestampSchema,
  locationId: v.nullish(UuidSchema, null),
  gps: v.nullish(v.object({ lat: LatitudeSchema, lon: LongitudeSchema }), null),
  severity: v.picklist(EVENT_SEVERITIES, createMessage('severity')),
  description: DescriptionSchema,
  immediateAction: OptionalTextSchema,
  personsInvolved: createIntegerSchema(0, 1000),
  injury: v.boolean(createMessage('chooseOne')),
});
export type QhsseEvent = v.InferOutput<typeof QhsseEventSchema>;
export type Position = NonNullable<QhsseEvent['gps']>;

export function createQhsseEventRules(context: ValidationContext): v.GenericSchema<unknown, QhsseEvent> {
  return v.pipe(
    QhsseEventSchema,
    v.forward(
      v.partialCheck(
        [['occurredAt']],
        (event) => Date.parse(event.occurredAt) <= Date.parse(context.submittedAt),
        createMessage('inFuture'),
      ),
      ['occurredAt'],
    ),
    v.forward(
      v.partialCheck(
        [['locationId'], ['gps']],
        (event) => event.locationId !== null || event.gps !== null,
        createMessage('locationOrGps'),
      ),
      ['locationId'],
    ),
  );
}

export function isSeriousEvent(event: {
  type: EventType | null;
  injury: boolean | null;
  severity: number | null;
}): boolean {
  return event.type === 'accident' || event.injury === true || (event.severity ?? 0) >= MIN_SERIOUS_SEVERITY;
}

/** What a supervisor may know of another person's event. */
export const EventSummarySchema = v.object({
  id: v.string(),
  type: v.picklist(EVENT_TYPES),
  occurredAt: v.string(),
  locationId: v.nullable(v.string()),
});
export type EventSummary = v.InferOutput<typeof EventSummarySchema>;

/** Formats a position to about a metre, in the notation that map apps accept. */
export function formatPosition({ lat, lon }: Position): string {
  return `${lat.toFixed(5)}, ${lon.toFixed(5)}`;
}
