import type { Attachment } from '@field-reporting/domain/attachments';
import type { Injury } from '@field-reporting/domain/follow-up/injuries';
import type { DailyHse } from '@field-reporting/domain/reports/daily-hse';
import type { PointAnswer } from '@field-reporting/domain/reports/inspection-report';
import type { Ncr } from '@field-reporting/domain/reports/ncr';
import type { EventType, QhsseEvent } from '@field-reporting/domain/reports/qhsse-event';
import type { Labels } from '@field-reporting/domain/reports/references';
import type { ReportStatus } from '@field-reporting/domain/reports/report';
import type { ReportContent, ReportType } from '@field-reporting/domain/reports/report-content';
import type { WorkLog } from '@field-reporting/domain/reports/work-log';
import type { ColumnType, Generated, JSONColumnType } from 'kysely';

export type NullableJsonColumn<Value> = ColumnType<Value | null, string | null, string | null>;

interface ReportKeyColumns {
  reportId: string;
  projectId: string;
}

export interface ReportTables {
  reports: {
    id: string;
    arrivalSequence: Generated<number>;
    projectId: string;
    authorId: string;
    type: ReportType;
    reportNumber: string;
    revision: number;
    date: string;
    locationId: string | null;
    status: ReportStatus;
    replacesReportId: string | null;
    predecessorIds: Generated<string[]>;
    rootCause: string | null;
    correctedEventType: EventType | null;
    isHighPotential: Generated<boolean>;
    injuries: NullableJsonColumn<Injury[]>;
    readerIds: string[];
    formerReaderIds: Generated<string[]>;
    changeSequence: number;
  };
  reportRevisions: {
    reportId: string;
    revision: number;
    submittedAt: string;
    receivedAt: Generated<string>;
    content: JSONColumnType<ReportContent>;
    labels: JSONColumnType<Labels>;
    attachments: JSONColumnType<Attachment[]>;
    searchText: string;
  };
  qhsseEvents: ReportKeyColumns &
    Omit<QhsseEvent, 'locationId' | 'gps'> & { gpsLat: number | null; gpsLon: number | null };
  dailyHseReports: ReportKeyColumns & Required<Omit<DailyHse, 'date'>>;
  ncrs: ReportKeyColumns & Ncr;
  inspectionResults: ReportKeyColumns & Omit<PointAnswer, 'id'> & { inspectionPointId: string };
  workLogs: ReportKeyColumns & Omit<WorkLog, 'date' | 'locationId'> & { workedMinutes: number };
}
