import { type CorrectableReport, findEventType, isSeriousReport } from '@field-reporting/domain/reports/report-summary';
import type { ReactElement } from 'react';
import { IconBadge } from '../../ui/icon-badge';
import { EVENT_TYPE_ICONS, REPORT_TYPE_ICONS } from './report-icons';

/** The icon of a report's type, in red for a serious event. */
export function ReportBadge({ report, size }: { report: CorrectableReport; size?: number }): ReactElement {
  const eventType = findEventType(report);
  const icon = eventType ? EVENT_TYPE_ICONS[eventType] : REPORT_TYPE_ICONS[report.type];
  return <IconBadge icon={icon} tone={isSeriousReport(report) ? 'danger' : 'primary'} size={size} />;
}
