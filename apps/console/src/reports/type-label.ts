import { getEventType } from '@field-reporting/domain/follow-up/follow-up';
import type { Report } from '@field-reporting/domain/reports/report';
import type { TFunction } from 'i18next';

/** An event goes by its corrected type, such as "Near miss". */
export function getTypeLabel(report: Report, t: TFunction): string {
  if (report.type === 'qhsse_event') return t(`labels.eventType.${getEventType(report)}`);
  // The label precedes the report number, which already starts with "NCR".
  if (report.type === 'ncr') return t('reportList.ncr');
  return t(`labels.reportType.${report.type}`);
}
