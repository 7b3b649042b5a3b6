import type { Attachment } from '@field-reporting/domain/attachments';
import type { ActionStatus, CorrectiveAction } from '@field-reporting/domain/follow-up/action';
import type { PhoneChange, PhoneChangeType } from '@field-reporting/domain/follow-up/phone-change';
import type { Inspection, Manifest, PlannedActivity } from '@field-reporting/domain/plans';
import type { Location, Project, ProjectMember } from '@field-reporting/domain/projects';
import type { DraftContent } from '@field-reporting/domain/reports/draft-content';
import type { PointResult } from '@field-reporting/domain/reports/inspection-report';
import type { EventSummary } from '@field-reporting/domain/reports/qhsse-event';
import type { Labels } from '@field-reporting/domain/reports/references';
import type { Report, ReportStatus } from '@field-reporting/domain/reports/report';
import type { ReportType } from '@field-reporting/domain/reports/report-content';
import type { SyncListName } from '@field-reporting/domain/sync';
import type { Weather } from '@field-reporting/domain/weather/weather';
import type { Generated, GeneratedAlways, Kysely } from 'kysely';
import type { Json } from './json-column';

/** A form's values, as the services store them. */
export type ReportInput = DraftContent & {
  id: string;
  projectId: string;
  attachmentIds: string[];
  replacesReportId: string | null;
};

/** A follow-up entry, with copies of the texts that name it after its report or action has left the phone. */
export interface EntryInput {
  id: string;
  projectId: string;
  reportId: string;
  reportNumber: string;
  /** The report's title, or the action's description. */
  subject: string;
  change: PhoneChange;
  attachmentIds: string[];
}

export interface LocalEntry extends EntryInput {
  submittedAt: string;
}

export interface LocalAttachment extends Attachment {
  /** The id of the report or follow-up entry that has the file. */
  reportId: string;
  sha256: string;
  /** Relative to the app's data directory. */
  path: string;
  /** Set once the server has the whole file. */
  remoteKey: string | null;
}

/** Why an attempt failed. `userMessage` is the server's text, or null when the server did not answer. */
export interface QueueError {
  code: string;
  userMessage: string | null;
}

export type QueueState = 'pending' | 'uploading' | 'failed' | 'sent';

interface SyncedColumns<Item> {
  projectId: string;
  id: string;
  /** 1 during a full sync, until the server lists the row again. */
  isStale: number;
  data: Json<Item>;
}

export interface UserTables {
  /** A report without a queue item is a draft. */
  localReports: {
    id: string;
    projectId: string;
    type: ReportType;
    date: string;
    title: string;
    locationId: string | null;
    replacesReportId: string | null;
    revision: Generated<number>;
    submittedAt: string | null;
    reportNumber: string | null;
    createdAt: string;
    updatedAt: string;
    content: Json<DraftContent['content']>;
    labels: Json<Labels>;
    attachmentIds: Json<string[]>;
  };
  formSnapshots: { id: string; projectId: string; updatedAt: string; input: Json<ReportInput> };
  /** Each has a queue item. `isSynced` is 1 once a sync that began after its receipt has completed. */
  localEntries: { id: string; isSynced: Generated<number>; data: Json<LocalEntry> };
  entrySnapshots: { id: string; projectId: string; input: Json<EntryInput> };
  attachments: LocalAttachment;
  /** The report or inspection point whose photo picker is open. Android can end the app behind the picker. */
  openPickers: { targetId: string };
  /** `id` is that of the report or follow-up entry. */
  queueItems: {
    id: string;
    projectId: string;
    /** The report that an entry is about. On a report's own item, it equals `id`. */
    reportId: string;
    /** On a correction, the id of the report that it replaces, which must be sent first. */
    prerequisiteId: string | null;
    type: ReportType | PhoneChangeType;
    title: string;
    isSerious: number;
    isAlertSent: Generated<number>;
    /** Submit order, which a clock change does not affect. */
    position: number;
    state: QueueState;
    attempts: number;
    lastError: Json<QueueError> | null;
    /** Null when only Retry sends the item again. */
    nextTryAtMs: number | null;
    sentAtMs: number | null;
  };
  projects: {
    id: string;
    isMember: number;
    isCurrent: Generated<number>;
    syncedSequence: number | null;
    syncedListVersions: Generated<Json<Project['listVersions']>>;
    syncedAt: string | null;
    data: Json<Project>;
  };
  syncCursors: {
    projectId: string;
    listName: SyncListName;
    cursor: string;
    isFullSync: number;
    /** The fragments received so far of an item that is too large for one page. */
    partialItem: Generated<string>;
  };
  weatherCache: { projectId: string; checkedAtMs: number; data: Json<Weather> };
  locations: SyncedColumns<Location>;
  members: SyncedColumns<ProjectMember>;
  activities: SyncedColumns<PlannedActivity> & { date: GeneratedAlways<string> };
  manifests: SyncedColumns<Manifest> & { departAt: GeneratedAlways<string>; returnAt: GeneratedAlways<string> };
  inspections: SyncedColumns<Inspection> & {
    date: GeneratedAlways<string>;
    title: GeneratedAlways<string>;
    locationId: GeneratedAlways<string>;
    locationName: GeneratedAlways<string>;
    assigneeIds: GeneratedAlways<string>;
    state: GeneratedAlways<Inspection['state']>;
    searchText: Generated<string>;
  };
  inspectionPoints: { projectId: string; inspectionId: string; id: string; result: PointResult; ncrCount: number };
  actions: SyncedColumns<CorrectiveAction> & {
    dueDate: GeneratedAlways<string>;
    status: GeneratedAlways<ActionStatus>;
  };
  eventSummaries: SyncedColumns<EventSummary> & { occurredAt: GeneratedAlways<string> };
  reports: SyncedColumns<Report> & {
    type: GeneratedAlways<ReportType>;
    date: GeneratedAlways<string>;
    submittedAt: GeneratedAlways<string>;
    revision: GeneratedAlways<string>;
    authorId: GeneratedAlways<string>;
    locationId: GeneratedAlways<string | null>;
    status: GeneratedAlways<ReportStatus>;
    searchText: Generated<string>;
  };
}

/** One user's database, or a transaction on it. */
export type Database = Kysely<UserTables>;
