import { ROLES } from '@field-reporting/domain/permissions';
import { FIRST_SYNC_DAYS } from '@field-reporting/domain/sync';
import { addDays } from '@field-reporting/domain/time';
import { DateSchema, UuidSchema } from '@field-reporting/domain/validation/primitives';
import * as v from 'valibot';
import { getCurrentDate } from '../../current-date';
import type { Member } from '../auth/caller';

const MAX_UUID = 'ffffffff-ffff-ffff-ffff-ffffffffffff';

const NonNegativeIntegerSchema = v.pipe(v.number(), v.safeInteger(), v.minValue(0));

const CursorSchema = v.object({
  role: v.picklist(ROLES),
  syncEpoch: UuidSchema,
  /** With `id`, the position up to which the phone has every row. */
  changeSequence: NonNegativeIntegerSchema,
  id: UuidSchema,
  /** The project's sequence when the first sync began. Only rows up to it are filtered by `fromDate`. */
  firstSyncSequence: NonNegativeIntegerSchema,
  fromDate: DateSchema,
  /** The offset that the phone has reached in the JSON of the next item, when that is sent in fragments. */
  fragmentProgress: v.nullable(v.object({ itemHash: v.string(), offset: NonNegativeIntegerSchema })),
});
export type Cursor = v.InferOutput<typeof CursorSchema>;

export function createFirstCursor({ role, syncEpoch, timezone }: Member, projectSequence: number): Cursor {
  const today = getCurrentDate(timezone);
  return {
    role,
    syncEpoch,
    changeSequence: 0,
    id: MAX_UUID,
    firstSyncSequence: projectSequence,
    fromDate: addDays(today, -FIRST_SYNC_DAYS),
    fragmentProgress: null,
  };
}

export function moveCursorPast(cursor: Cursor, { changeSequence, id }: Pick<Cursor, 'changeSequence' | 'id'>): Cursor {
  return { ...cursor, changeSequence, id, fragmentProgress: null };
}

/** Skips the rows that the member cannot see, so that no later sync scans them again. */
export function moveCursorToEnd(cursor: Cursor, projectSequence: number): Cursor {
  if (cursor.changeSequence > projectSequence) return cursor;
  return moveCursorPast(cursor, { changeSequence: projectSequence, id: MAX_UUID });
}

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

/** Returns null when `text` is unreadable, or was issued for another role or sync epoch. */
export function decodeCursor(text: string, member: Member): Cursor | null {
  const result = v.safeParse(
    v.pipe(v.string(), v.parseJson(), CursorSchema),
    Buffer.from(text, 'base64url').toString(),
  );
  if (!result.success) return null;
  return result.output.role === member.role && result.output.syncEpoch === member.syncEpoch ? result.output : null;
}
