import * as v from 'valibot';
import {
  createDecimalSchema,
  createIdListSchema,
  createIntegerSchema,
  DateSchema,
  OptionalTextSchema,
} from '../validation/primitives';
import { createShiftDateSchema, type ValidationContext } from './validation-context';

export const DailyHseSchema = v.object({
  date: DateSchema,
  headcount: createIntegerSchema(0, 10_000),
  hoursWorked: createDecimalSchema(0, 240_000),
  toolboxTalks: createIntegerSchema(0, 1000),
  eventsCount: createIntegerSchema(0, 10_000),
  remarks: OptionalTextSchema,
  /** The work logs whose hours this report covers. */
  workLogIds: v.optional(createIdListSchema(0, 1000)),
});
export type DailyHse = v.InferOutput<typeof DailyHseSchema>;

export function createDailyHseRules(context: ValidationContext): v.GenericSchema<unknown, DailyHse> {
  return v.object({ ...DailyHseSchema.entries, date: createShiftDateSchema(context) });
}
