import { ROLES } from '@field-reporting/domain/permissions';
import { DateSchema, UuidSchema } from '@field-reporting/domain/validation/primitives';
import * as v from 'valibot';
import { parseInput } from '../../http/validation';

const SequenceSchema = v.pipe(v.number(), v.safeInteger());

const CursorSchema = v.object({
  role: v.picklist(ROLES),
  syncEpoch: UuidSchema,
  /** With `id`, the position of the last row that the phone has. */
  changeSequence: SequenceSchema,
  id: UuidSchema,
  /** The project's sequence when the first sync began. Only rows up to it are filtered by `fromDate`. */
  firstSyncSequence: SequenceSchema,
  fromDate: DateSchema,
});
export type Cursor = v.InferOutput<typeof CursorSchema>;

export function encodeCursor(cursor: Cursor): string {
  return Buffer.from(JSON.stringify(cursor)).toString('base64url');
}

export function decodeCursor(text: string): Cursor {
  return parseInput(v.pipe(v.string(), v.parseJson(), CursorSchema), Buffer.from(text, 'base64url').toString());
}
