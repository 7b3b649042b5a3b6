import type { Attachment } from '@field-reporting/domain/attachments';
import type { ActionStatus, Completion } from '@field-reporting/domain/follow-up/action';
import type { Alert } from '@field-reporting/domain/follow-up/alert';
import type { FollowUpChange } from '@field-reporting/domain/follow-up/change';
import type { FollowUpEntry } from '@field-reporting/domain/follow-up/entry';
import type { EventType } from '@field-reporting/domain/reports/qhsse-event';
import type { Generated, JSONColumnType } from 'kysely';
import type { NullableJsonColumn } from './reports';

export interface FollowUpTables {
  followUpEntries: {
    id: string;
    projectId: string;
    reportId: string;
    authorId: string;
    authorName: string;
    submittedAt: string;
    receivedAt: Generated<string>;
    change: JSONColumnType<FollowUpChange>;
    action: NullableJsonColumn<FollowUpEntry['action']>;
    attachments: JSONColumnType<Attachment[]>;
    changeSequence: number;
  };
  correctiveActions: {
    id: string;
    projectId: string;
    reportId: string;
    description: string;
    ownerId: string;
    ownerName: string;
    formerOwnerIds: Generated<string[]>;
    dueDate: string;
    isDueMailQueued: Generated<boolean>;
    status: Generated<ActionStatus>;
    completion: NullableJsonColumn<Completion>;
    rejectionReason: string | null;
    assignedAt: Generated<string>;
    changeSequence: number;
  };
  alerts: {
    projectId: string;
    reportId: string;
    authorId: string;
    type: EventType;
    occurredAt: string;
    locationId: string | null;
    gps: NullableJsonColumn<Alert['gps']>;
    receivedAt: Generated<string>;
  };
}
