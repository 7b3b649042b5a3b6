import { DateTime } from 'luxon';
import * as v from 'valibot';
import { getProjectDate } from '../time';
import { createMessage } from '../validation/messages';
import { DateSchema, NameSchema, TimeSchema, TimestampSchema, UuidSchema } from '../validation/primitives';
import { RecordIdsSchema } from './records';

export const ManifestInputSchema = v.pipe(
  v.object({
    vesselName: NameSchema,
    departAt: TimestampSchema,
    returnAt: TimestampSchema,
    personIds: RecordIdsSchema,
  }),
  v.forward(
    v.partialCheck(
      [['departAt'], ['returnAt']],
      ({ departAt, returnAt }) => Date.parse(returnAt) > Date.parse(departAt),
      createMessage('returnBeforeDeparture'),
    ),
    ['returnAt'],
  ),
);
export type ManifestInput = v.InferOutput<typeof ManifestInputSchema>;

/** An activity whose `endTime` is not later than its `startTime` ends on the day after `date`. */
export const ActivityInputSchema = v.object({
  title: NameSchema,
  locationId: UuidSchema,
  date: DateSchema,
  startTime: TimeSchema,
  endTime: TimeSchema,
  userIds: RecordIdsSchema,
});
export type ActivityInput = v.InferOutput<typeof ActivityInputSchema>;

type Voyage = Pick<ManifestInput, 'departAt' | 'returnAt'>;

/** Moves a voyage so that it departs on `date`. Its wall-clock times in `timezone` survive a clock change. */
export function moveVoyage({ departAt, returnAt }: Voyage, date: string, timezone: string): Voyage {
  const departureDate = getProjectDate(departAt, timezone);
  const { days } = DateTime.fromISO(date, { zone: 'utc' }).diff(
    DateTime.fromISO(departureDate, { zone: 'utc' }),
    'days',
  );
  const moveTimestamp = (timestamp: string): string =>
    DateTime.fromISO(timestamp, { zone: timezone }).plus({ days }).toJSDate().toISOString();
  return { departAt: moveTimestamp(departAt), returnAt: moveTimestamp(returnAt) };
}
