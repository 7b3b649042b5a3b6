import * as v from 'valibot';
import { getProjectDate } from '../time';
import { createMessage } from '../validation/messages';
import { DateSchema } from '../validation/primitives';

export interface ValidationContext {
  /** The project's time zone. */
  timezone: string;
  /** From the phone's clock, as the report's own times are, so a wrong clock blocks no report. */
  submittedAt: string;
}

/** The date on which a shift started: today in the project's time zone, or earlier. */
export function createShiftDateSchema({ submittedAt, timezone }: ValidationContext): v.GenericSchema<string> {
  return v.pipe(DateSchema, v.maxValue(getProjectDate(submittedAt, timezone), createMessage('inFuture')));
}
