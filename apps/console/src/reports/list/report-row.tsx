import { getEventType } from '@field-reporting/domain/follow-up/follow-up';
import type { EventType } from '@field-reporting/domain/reports/qhsse-event';
import { isWithdrawn, type Report } from '@field-reporting/domain/reports/report';
import type { ReportType } from '@field-reporting/domain/reports/report-content';
import { getReportTitle, isSeriousReport } from '@field-reporting/domain/reports/report-summary';
import { calculateWorkedMinutes } from '@field-reporting/domain/reports/work-log';
import { formatDate, formatDuration } from '@field-reporting/domain/time';
import { Group, Text, ThemeIcon } from '@mantine/core';
import {
  IconAlertOctagon,
  IconAlertTriangle,
  IconClipboardCheck,
  IconClockHour4,
  IconEye,
  IconFileAlert,
  IconFirstAidKit,
  IconCalendarCheck,
  IconShield,
  type TablerIcon,
} from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link, useLocation } from 'react-router';
import { useProject } from '../../api/viewer';
import { useLocale } from '../../i18n/use-locale';
import { FindingBadges, ReportStatusBadge, TaskBadges } from '../badges';
import { buildReportPath } from '../report-paths';
import { getTypeLabel } from '../type-label';
import classes from './list.module.css';

const ICON_BY_TYPE: Record<EventType | Exclude<ReportType, 'qhsse_event'>, TablerIcon> = {
  accident: IconFirstAidKit,
  incident: IconAlertOctagon,
  near_miss: IconAlertTriangle,
  observation: IconEye,
  other_hsse: IconShield,
  daily_hse: IconCalendarCheck,
  ncr: IconFileAlert,
  inspection: IconClipboardCheck,
  work_log: IconClockHour4,
};

/** The author's own words, after the values that a reviewer checks first. */
export function ReportSummary({ report }: { report: Report }): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useProject();

  function listKeyValues({ type, content }: Report): string[] {
    if (type === 'work_log') {
      return [
        `${content.startTime}–${content.endTime}`,
        formatDuration(calculateWorkedMinutes(content, timezone)),
        t('reportList.personCount', { count: content.memberIds.length }),
      ];
    }
    if (type === 'daily_hse') {
      return [
        t('reportList.personCount', { count: content.headcount }),
        t('reportList.hours', { hours: content.hoursWorked }),
      ];
    }
    return type === 'ncr' ? [t(`labels.ncrSeverity.${content.severity}`)] : [];
  }

  return (
    <Text size="sm" lineClamp={2} className={classes.summary}>
      {[...listKeyValues(report), getReportTitle(report, report.labels)].filter(Boolean).join(' · ')}
    </Text>
  );
}

export function ReportRow({ report, checkbox }: { report: Report; checkbox?: ReactNode }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { search } = useLocation();
  const Icon = ICON_BY_TYPE[report.type === 'qhsse_event' ? getEventType(report) : report.type];
  const isHighlighted = !isWithdrawn(report) && (isSeriousReport(report) || report.followUp.isHighPotential);
  const locationName = report.locationId && report.labels[report.locationId];
  return (
    <li className={classes.row} data-withdrawn={isWithdrawn(report)}>
      <div className={classes.checkbox}>{checkbox}</div>
      <ThemeIcon
        className={classes.icon}
        size={36}
        variant={isHighlighted ? 'filled' : 'light'}
        color={isHighlighted ? 'red' : 'gray'}
      >
        <Icon size={20} stroke={1.6} />
      </ThemeIcon>
      <div className={classes.main}>
        <Group gap="4px 8px" mih={24}>
          <Link
            to={buildReportPath(report.projectId, report.id)}
            state={{ listSearch: search }}
            className={classes.link}
          >
            {getTypeLabel(report, t)} <span className={classes.number}>{report.reportNumber}</span>
          </Link>
          <FindingBadges report={report} />
        </Group>
        <ReportSummary report={report} />
        <div className={classes.tasks}>
          <TaskBadges report={report} />
        </div>
      </div>
      <div className={classes.origin}>
        <Text size="sm" truncate>
          {report.authorName}
        </Text>
        <Text size="sm" c="dimmed" truncate>
          {[formatDate(report.date, locale), locationName].filter(Boolean).join(' · ')}
        </Text>
      </div>
      <div className={classes.status}>
        <ReportStatusBadge status={report.status} />
      </div>
    </li>
  );
}
