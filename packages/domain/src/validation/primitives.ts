import * as v from 'valibot';
import { createMessage } from './messages';

const DATE_PATTERN = /^[12]\d{3}-\d\d-\d\d$/;
const TIMESTAMP_PATTERN =
  /^[12]\d{3}-\d\d-\d\dT([01]\d|2[0-3]):[0-5]\d:[0-5]\d(\.\d{1,9})?(Z|[+-](0\d|1[0-4]):[0-5]\d)$/;

// PostgreSQL stores neither NUL nor an unpaired surrogate. The `u` flag leaves pairs unmatched.
const UNSTORABLE_CHARACTERS = /[\0\ud800-\udfff]/gu;

/** `Date` turns 31 February into a day in March, or into NaN. */
function isValidIsoDate(isoText: string): boolean {
  const date = isoText.slice(0, 'YYYY-MM-DD'.length);
  return new Date(date).getUTCDate() === Number(date.slice(-2));
}

export const UuidSchema = v.pipe(
  v.string(createMessage('chooseOne')),
  v.uuid(createMessage('chooseOne')),
  v.toLowerCase(),
);

/** A calendar date, `YYYY-MM-DD`. */
export const DateSchema = v.pipe(
  v.string(createMessage('date')),
  v.regex(DATE_PATTERN, createMessage('date')),
  v.check(isValidIsoDate, createMessage('date')),
);

/** A wall-clock time, `HH:mm`. */
export const TimeSchema = v.pipe(v.string(createMessage('time')), v.isoTime(createMessage('time')));

/** An instant in ISO 8601, with its offset. */
export const TimestampSchema = v.pipe(
  v.string(createMessage('date')),
  v.regex(TIMESTAMP_PATTERN, createMessage('date')),
  v.check(isValidIsoDate, createMessage('date')),
);

export const EmailSchema = v.pipe(
  v.string(createMessage('email')),
  v.trim(),
  v.toLowerCase(),
  v.maxLength(254, createMessage('tooLong', 254)),
  v.rfcEmail(createMessage('email')),
);

export function createTextSchema(minLength: number, maxLength: number): v.GenericSchema<string> {
  return v.pipe(
    v.string(createMessage('required')),
    v.maxLength(maxLength, createMessage('tooLong', maxLength)),
    v.transform((text) => text.replace(UNSTORABLE_CHARACTERS, '').trim()),
    v.minLength(minLength, minLength > 1 ? createMessage('tooShort', minLength) : createMessage('required')),
  );
}

export function createIntegerSchema(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(
    v.number(createMessage('wholeNumber')),
    v.integer(createMessage('wholeNumber')),
    v.minValue(min, createMessage('tooSmall', min)),
    v.maxValue(max, createMessage('tooLarge', max)),
  );
}

export function createDecimalSchema(min: number, max: number): v.GenericSchema<number> {
  return v.pipe(
    v.number(createMessage('decimalNumber')),
    v.minValue(min, createMessage('tooSmall', min)),
    v.maxValue(max, createMessage('tooLarge', max)),
    // -0 is stored as 0, and a repeated request must equal what was stored.
    v.transform((value) => (Object.is(value, -0) ? 0 : value)),
  );
}

export function hasUniqueItems(items: string[]): boolean {
  return new Set(items).size === items.length;
}

export function createIdListSchema(minLength: number, maxLength: number): v.GenericSchema<string[]> {
  return v.pipe(
    v.array(UuidSchema, createMessage('chooseAtLeastOne')),
    v.minLength(minLength, createMessage('chooseAtLeastOne')),
    v.maxLength(maxLength, createMessage('tooMany', maxLength)),
    v.check(hasUniqueItems, createMessage('repeated')),
  );
}

export const LatitudeSchema = createDecimalSchema(-90, 90);
export const LongitudeSchema = createDecimalSchema(-180, 180);
export const NameSchema = createTextSchema(1, 200);
export const DescriptionSchema = createTextSchema(10, 4000);
export const OptionalTextSchema = v.optional(createTextSchema(0, 4000), '');
