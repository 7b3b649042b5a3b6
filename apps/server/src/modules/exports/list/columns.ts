import { INJURY_CLASSES } from '@field-reporting/domain/follow-up/injuries';
import { FOLLOW_UP_LABELS } from '@field-reporting/domain/follow-up/labels';
import { LABELS } from '@field-reporting/domain/labels';
import type { Locale } from '@field-reporting/domain/locale';
import type { ReportType } from '@field-reporting/domain/reports/report-content';
import { EXPORT_LABELS } from '../labels';

/** A `date` is `YYYY-MM-DD`, and a `timestamp` is `YYYY-MM-DD HH:mm` in the project's time zone. */
export type ColumnKind = 'text' | 'longText' | 'number' | 'date' | 'timestamp';
export type CellValue = string | number | null | undefined;

type ColumnKey =
  | keyof typeof LABELS.en.field
  | keyof typeof LABELS.en.pointResult
  | keyof typeof FOLLOW_UP_LABELS.en.field
  | keyof typeof FOLLOW_UP_LABELS.en.injuryClass
  | keyof typeof EXPORT_LABELS.en.field;

export type Cells = Partial<Record<ColumnKey, CellValue>>;
type KindByKey = Partial<Record<ColumnKey, ColumnKind>>;

export interface Column {
  key: ColumnKey;
  header: string;
  kind: ColumnKind;
}

const LEADING_COLUMNS: KindByKey = {
  reportNumber: 'text',
  reportType: 'text',
  status: 'text',
  date: 'date',
  location: 'text',
  author: 'text',
};

const TRAILING_COLUMNS: KindByKey = {
  attachments: 'number',
  replaces: 'text',
  revision: 'number',
  submittedAt: 'timestamp',
  receivedAt: 'timestamp',
};

const FOLLOW_UP_COLUMNS: KindByKey = {
  rootCause: 'longText',
  actions: 'number',
  openActions: 'number',
  overdueActions: 'number',
};

const COLUMNS_BY_TYPE: Record<ReportType, KindByKey> = {
  qhsse_event: {
    eventType: 'text',
    reportedEventType: 'text',
    occurredAt: 'timestamp',
    eventSeverity: 'number',
    severity: 'text',
    description: 'longText',
    immediateAction: 'longText',
    latitude: 'number',
    longitude: 'number',
    personsInvolved: 'number',
    injury: 'text',
    unclassifiedInjury: 'text',
    ...Object.fromEntries(INJURY_CLASSES.map((injuryClass) => [injuryClass, 'number'])),
    highPotential: 'text',
    ...FOLLOW_UP_COLUMNS,
  },
  daily_hse: {
    headcount: 'number',
    hoursWorked: 'number',
    toolboxTalks: 'number',
    eventsCount: 'number',
    workLogs: 'text',
    remarks: 'longText',
  },
  ncr: {
    title: 'longText',
    category: 'text',
    severity: 'text',
    inspectionPoint: 'longText',
    description: 'longText',
    proposedCorrection: 'longText',
    ...FOLLOW_UP_COLUMNS,
  },
  inspection: { inspection: 'text', ok: 'number', not_ok: 'number', na: 'number', findings: 'longText' },
  work_log: {
    team: 'longText',
    teamSize: 'number',
    phase: 'text',
    startTime: 'text',
    endTime: 'text',
    endsNextDay: 'text',
    breakMinutes: 'number',
    hoursPerPerson: 'number',
    teamHours: 'number',
    notes: 'longText',
  },
};

const POINT_COLUMNS: KindByKey = {
  inspection: 'text',
  inspectionPoint: 'longText',
  result: 'text',
  comment: 'longText',
};

/** A list of inspections alone has a row for each point. Any other list has a row for each report. */
export function hasRowPerPoint(listType: ReportType | undefined): boolean {
  return listType === 'inspection';
}

function getContentColumns(listType: ReportType | undefined): KindByKey {
  if (hasRowPerPoint(listType)) return POINT_COLUMNS;
  if (listType) return COLUMNS_BY_TYPE[listType];
  return Object.values(COLUMNS_BY_TYPE).reduce((allColumns, columns) => ({ ...allColumns, ...columns }));
}

/** Returns the columns of a list of one type or, without `listType`, of every type. */
export function listColumns(listType: ReportType | undefined, locale: Locale): Column[] {
  const headers: Record<ColumnKey, string> = {
    ...FOLLOW_UP_LABELS[locale].field,
    ...FOLLOW_UP_LABELS[locale].injuryClass,
    ...LABELS[locale].field,
    ...LABELS[locale].pointResult,
    ...EXPORT_LABELS[locale].field,
  };
  const kindByKey = { ...LEADING_COLUMNS, ...getContentColumns(listType), ...TRAILING_COLUMNS };
  const entries = Object.entries(kindByKey) as [ColumnKey, ColumnKind][];
  return entries.map(([key, kind]) => ({ key, kind, header: headers[key] }));
}
