import { DateSchema } from '@field-reporting/domain/validation/primitives';
import { type RawBuilder, sql } from 'kysely';
import * as v from 'valibot';

/** A report's sort key in a list. */
export interface ListPosition {
  date: string;
  arrivalSequence: number;
}

export const NEWEST_FIRST = sql`reports.date desc, reports.arrival_sequence desc`;

/** Selects the rows that follow `position` in the order of `NEWEST_FIRST`, or every row when there is no position. */
export function followsPosition(position: ListPosition | undefined): RawBuilder<boolean> {
  if (!position) return sql`true`;
  return sql`(reports.date, reports.arrival_sequence) < (${position.date}, ${position.arrivalSequence})`;
}

export function formatCursor({ date, arrivalSequence }: ListPosition): string {
  return `${date}_${arrivalSequence}`;
}

export const CursorSchema = v.pipe(
  v.string(),
  v.transform((cursor) => {
    const [date = '', digits] = cursor.split('_');
    return { date, arrivalSequence: Number(digits) };
  }),
  v.object({ date: DateSchema, arrivalSequence: v.pipe(v.number(), v.safeInteger()) }),
);
