import type { Attachment } from '@field-reporting/domain/attachments';
import type { FollowUpEntry } from '@field-reporting/domain/follow-up/entry';
import type { Database } from '../../database/database';
import type { Member } from '../auth/caller';

/** The entry that is being recorded, with a transaction that holds the project's counter. */
export interface EntryWrite {
  transaction: Database;
  changeSequence: number;
  author: Member;
  entryId: string;
  submittedAt: string;
  attachments: Attachment[];
}

/** The values of a history entry that are known only once its change is applied. */
export interface AppliedChange {
  reportId: string;
  action: FollowUpEntry['action'];
}
