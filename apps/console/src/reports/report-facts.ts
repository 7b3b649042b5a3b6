import { getEventType } from '@field-reporting/domain/follow-up/follow-up';
import { canReadInjuries } from '@field-reporting/domain/follow-up/rules';
import type { Role } from '@field-reporting/domain/permissions';
import { isSeriousEvent } from '@field-reporting/domain/reports/qhsse-event';
import type { Report } from '@field-reporting/domain/reports/report';
import type { TFunction } from 'i18next';

/** An event goes by its corrected type, such as "Near miss". */
export function getTypeLabel(report: Report, t: TFunction): string {
  if (report.type === 'qhsse_event') return t(`labels.eventType.${getEventType(report)}`);
  // The label precedes the report number, which already starts with "NCR".
  if (report.type === 'ncr') return t('reportList.ncr');
  return t(`labels.reportType.${report.type}`);
}

/** Judges an event by its corrected type. */
export function isSerious(report: Report): boolean {
  return report.type === 'qhsse_event' && isSeriousEvent({ ...report.content, type: getEventType(report) });
}

/** False for a role that cannot read injuries, to which every injury looks unclassified. */
export function hasUnclassifiedInjury(report: Report, role: Role): boolean {
  return canReadInjuries(role) && report.type === 'qhsse_event' && report.content.injury && !report.followUp.injuries;
}
