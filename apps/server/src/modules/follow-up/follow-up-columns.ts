import type { CorrectiveAction } from '@field-reporting/domain/follow-up/action';
import type { FollowUp } from '@field-reporting/domain/follow-up/follow-up';
import { canReadInjuries } from '@field-reporting/domain/follow-up/rules';
import type { Role } from '@field-reporting/domain/permissions';
import type { EventType } from '@field-reporting/domain/reports/qhsse-event';
import { type RawBuilder, sql } from 'kysely';

/** The type under which an event is shown and counted, in a query that joins `reports` and `qhsse_events`. */
export const EVENT_TYPE = sql<EventType>`coalesce(reports.corrected_event_type, qhsse_events.type)`;

/** Inside JSON, PostgreSQL would write a timestamp in the session's time zone. */
function formatTimestampColumn(column: string): RawBuilder<string> {
  return sql`to_char(${sql.ref(column)} at time zone 'utc', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;
}

/** A row of `corrective_actions` in the API's format. The query must also have its row of `reports`. */
export const ACTION_JSON = sql<CorrectiveAction>`json_build_object(
  'id', corrective_actions.id, 'projectId', reports.project_id,
  'reportId', reports.id, 'reportNumber', reports.report_number,
  'description', description, 'ownerId', owner_id, 'ownerName', owner_name, 'dueDate', due_date,
  'status', corrective_actions.status, 'completion', completion, 'rejectionReason', rejection_reason)`;

const ENTRY_JSON = sql`json_build_object(
  'id', id, 'authorId', author_id, 'authorName', author_name,
  'submittedAt', ${formatTimestampColumn('submitted_at')}, 'receivedAt', ${formatTimestampColumn('received_at')},
  'change', change, 'action', action, 'attachments', attachments)`;

/** The `followUp` of a row of `reports`, without what `role` may not read. */
export function buildFollowUpColumn(role: Role): RawBuilder<FollowUp> {
  const includesInjuries = sql.lit(canReadInjuries(role));
  return sql`json_build_object(
    'rootCause', reports.root_cause,
    'correctedEventType', reports.corrected_event_type,
    'isHighPotential', reports.is_high_potential,
    'injuries', case when ${includesInjuries} then reports.injuries end,
    'actions', array(select ${ACTION_JSON} from corrective_actions where report_id = reports.id order by assigned_at),
    'history', array(
      select ${ENTRY_JSON} from follow_up_entries
      where report_id = reports.id and (${includesInjuries} or change ->> 'type' <> 'classify_injuries')
      order by change_sequence))`;
}
