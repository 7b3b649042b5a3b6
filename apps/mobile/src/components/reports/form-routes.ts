import type { ReportType } from '@field-reporting/domain/reports/report-content';

export const FORM_ROUTE_BY_TYPE = {
  qhsse_event: 'EventForm',
  daily_hse: 'DailyHseForm',
  ncr: 'NcrForm',
  inspection: 'Inspection',
  work_log: 'WorkLogForm',
} as const satisfies Record<ReportType, keyof ReactNavigation.RootParamList>;
