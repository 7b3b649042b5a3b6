import type { EventType } from '@field-reporting/domain/reports/qhsse-event';
import type { ReportType } from '@field-reporting/domain/reports/report-content';
import type { IconName } from '../../ui/icon';

export const REPORT_TYPE_ICONS: Record<ReportType, IconName> = {
  qhsse_event: 'alert-outline',
  daily_hse: 'hard-hat',
  ncr: 'file-alert-outline',
  inspection: 'clipboard-check-outline',
  work_log: 'account-clock-outline',
};

export const EVENT_TYPE_ICONS: Record<EventType, IconName> = {
  accident: 'medical-bag',
  incident: 'alert-octagon-outline',
  near_miss: 'alert-outline',
  observation: 'eye-outline',
  other_hsse: 'shield-outline',
};
