import type { DailyHse } from './daily-hse';
import type { InspectionReport } from './inspection-report';
import type { Ncr } from './ncr';
import type { QhsseEvent } from './qhsse-event';
import type { WorkLog } from './work-log';

/** Content whose fields are null until the user fills them in. */
export type Draft<Content> = { [Field in keyof Content]: Content[Field] | null };

/** A report that may be unfinished. Every `TypedContent` is also one of these. */
export type DraftContent =
  | { type: 'qhsse_event'; content: Draft<QhsseEvent> }
  | { type: 'daily_hse'; content: Draft<DailyHse> }
  | { type: 'ncr'; content: Draft<Ncr> }
  | { type: 'inspection'; content: InspectionReport }
  | { type: 'work_log'; content: Draft<WorkLog> };
