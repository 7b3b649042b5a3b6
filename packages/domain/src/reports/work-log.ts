import { DateTime } from 'luxon';
import * as v from 'valibot';
import { addDays } from '../time';
import { getZone } from '../time-zone';
import { createMessage } from '../validation/messages';
import {
  createIdListSchema,
  createIntegerSchema,
  DateSchema,
  OptionalTextSchema,
  TimeSchema,
  UuidSchema,
} from '../validation/primitives';
import { createShiftDateSchema, type ValidationContext } from './validation-context';

export const WORK_PHASES = ['installation', 'commissioning', 'operation', 'maintenance'] as const;

export const WorkLogSchema = v.object({
  date: DateSchema,
  memberIds: createIdListSchema(1, 200),
  locationId: UuidSchema,
  phase: v.picklist(WORK_PHASES, createMessage('chooseOne')),
  startTime: TimeSchema,
  endTime: TimeSchema,
  endsNextDay: v.optional(v.boolean(), false),
  breakMinutes: createIntegerSchema(0, 24 * 60),
  notes: OptionalTextSchema,
});
export type WorkLog = v.InferOutput<typeof WorkLogSchema>;

type Shift = Pick<WorkLog, 'date' | 'startTime' | 'endTime' | 'endsNextDay'>;

export function getShiftInterval(shift: Shift, timezone: string): { startMs: number; endMs: number } {
  const endDate = shift.endsNextDay ? addDays(shift.date, 1) : shift.date;
  return {
    startMs: DateTime.fromISO(`${shift.date}T${shift.startTime}`, { zone: getZone(timezone) }).toMillis(),
    endMs: DateTime.fromISO(`${endDate}T${shift.endTime}`, { zone: getZone(timezone) }).toMillis(),
  };
}

/** Elapsed time minus the break, so a shift across a clock change counts its real length. */
export function calculateWorkedMinutes(shift: Shift & { breakMinutes: number }, timezone: string): number {
  const { startMs, endMs } = getShiftInterval(shift, timezone);
  return Math.round((endMs - startMs) / 60_000) - shift.breakMinutes;
}

export function crossesMidnight({ startTime, endTime }: Pick<Shift, 'startTime' | 'endTime'>): boolean {
  return endTime <= startTime;
}

function isEndAfterStart(shift: Omit<Shift, 'date'>): boolean {
  return shift.endsNextDay || !crossesMidnight(shift);
}

function isWithinOneDay(shift: Omit<Shift, 'date'>): boolean {
  return !shift.endsNextDay || crossesMidnight(shift);
}

const WorkedTimeSchema = v.pick(WorkLogSchema, ['date', 'startTime', 'endTime', 'endsNextDay', 'breakMinutes']);

/** Returns the worked minutes of a log that may be unfinished, or null while its times are missing or wrong. */
export function findWorkedMinutes(log: unknown, timezone: string): number | null {
  const { success, output: shift } = v.safeParse(WorkedTimeSchema, log);
  if (!success || !isEndAfterStart(shift) || !isWithinOneDay(shift)) return null;
  const workedMinutes = calculateWorkedMinutes(shift, timezone);
  return workedMinutes > 0 ? workedMinutes : null;
}

export function createWorkLogRules(context: ValidationContext): v.GenericSchema<unknown, WorkLog> {
  return v.pipe(
    v.object({ ...WorkLogSchema.entries, date: createShiftDateSchema(context) }),
    v.forward(
      v.partialCheck(
        [['startTime'], ['endTime'], ['endsNextDay']],
        (log) => isEndAfterStart(log),
        createMessage('endBeforeStart'),
      ),
      ['endTime'],
    ),
    v.forward(
      v.partialCheck(
        [['startTime'], ['endTime'], ['endsNextDay']],
        (log) => isWithinOneDay(log),
        createMessage('shiftTooLong'),
      ),
      ['endTime'],
    ),
    v.forward(
      v.partialCheck(
        [['date'], ['startTime'], ['endTime'], ['endsNextDay'], ['breakMinutes']],
        (log) => !isEndAfterStart(log) || calculateWorkedMinutes(log, context.timezone) > 0,
        createMessage('breakTooLong'),
      ),
      ['breakMinutes'],
    ),
  );
}
