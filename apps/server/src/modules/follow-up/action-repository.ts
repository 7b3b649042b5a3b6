import type { CorrectiveAction } from '@field-reporting/domain/follow-up/action';
import { type RawBuilder, sql } from 'kysely';
import type { Database } from '../../database/database';
import type { Member } from '../auth/caller';
import { ACTION_JSON } from './follow-up-columns';

/** The condition under which a row of `attachments` belongs to the completion of one of `owner`'s actions. */
export function isCompletionAttachmentOf(owner: Member): RawBuilder<boolean> {
  return sql`exists (
    select from corrective_actions
    where corrective_actions.project_id = ${owner.projectId} and owner_id = ${owner.userId}
      and completion -> 'attachments' @> jsonb_build_array(jsonb_build_object('id', attachments.id)))`;
}

export async function loadOwnActions(database: Database, owner: Member, ids: string[]): Promise<CorrectiveAction[]> {
  const rows = await database
    .selectFrom('correctiveActions')
    .innerJoin('reports', 'reports.id', 'correctiveActions.reportId')
    .select(ACTION_JSON.as('action'))
    .where('correctiveActions.id', 'in', ids)
    .where('ownerId', '=', owner.userId)
    .execute();
  return rows.map((row) => row.action);
}
