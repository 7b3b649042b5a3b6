import type { DraftContent } from '@field-reporting/domain/reports/draft-content';
import { isSeriousReport } from '@field-reporting/domain/reports/report-summary';
import type { ReactElement } from 'react';
import { IconBadge } from '../ui/icon-badge';
import { EVENT_TYPE_ICONS, REPORT_TYPE_ICONS } from './report-icons';

/** The icon of a report's type, in red for a serious event. */
export function ReportBadge({ report, size }: { report: DraftContent; size?: number }): ReactElement {
  const { type, content } = report;
  const icon = type === 'qhsse_event' && content.type ? EVENT_TYPE_ICONS[content.type] : REPORT_TYPE_ICONS[type];
  return <IconBadge icon={icon} tone={isSeriousReport(report) ? 'danger' : 'primary'} size={size} />;
}
