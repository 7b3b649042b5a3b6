import { type DisplayOptions, getReportTypeLabel } from '@field-reporting/domain/reports/describe-report';
import { getInitialStatus, type Report, type ReportStatus } from '@field-reporting/domain/reports/report';
import { getReportTitle } from '@field-reporting/domain/reports/report-summary';
import { getProjectTime } from '@field-reporting/domain/time';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useOptimisticReport } from '../../components/follow-up/use-optimistic-report';
import { ReportBadge } from '../../components/reports/report-badge';
import { StateChip, StatusChip } from '../../components/reports/report-chips';
import { useReportActions } from '../../components/reports/use-report-actions';
import type { StoredReport } from '../../database/stored-reports';
import { useLocale } from '../../i18n/use-locale';
import { useAdapters, useProject, useSession } from '../../state/contexts';
import { IconButton } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { Card, Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

function formatTimes({ type, content }: StoredReport, { locale, timezone }: DisplayOptions): string | null {
  if (type === 'qhsse_event' && content.occurredAt) return getProjectTime(content.occurredAt, timezone);
  if (type === 'work_log' && content.startTime && content.endTime) return `${content.startTime}–${content.endTime}`;
  if (type === 'daily_hse' && content.hoursWorked !== null)
    return `${content.hoursWorked.toLocaleString(locale, { useGrouping: false })} h`;
  return null;
}

/** In their own list, authors see "Sent" until someone has acted on the report. */
function getListedStatus(synced: Report | null, isProjectList: boolean): ReportStatus | null {
  if (!synced) return null;
  return isProjectList || synced.status !== getInitialStatus(synced.type) ? synced.status : null;
}

/** A draft opens in its form, so the actions that other reports have on their detail are here. */
function DraftMenuButton({ report, title }: { report: StoredReport; title: string }): ReactElement {
  const { t } = useTranslation();
  const { dialogs } = useAdapters();
  const { deleteReport, shareReport } = useReportActions();

  async function showMenu(): Promise<void> {
    const choice = await dialogs.showDialog({
      title,
      choices: [
        { value: 'delete', label: t('common.delete'), isDestructive: true },
        { value: 'share', label: t('reports.share') },
      ],
      cancelLabel: t('common.cancel'),
    });
    if (choice === 'delete') deleteReport(report);
    if (choice === 'share') shareReport(report);
  }

  return (
    <IconButton
      icon="dots-vertical"
      color="textSecondary"
      label={t('reports.draftActions')}
      onPress={() => void showMenu()}
    />
  );
}

interface Props {
  report: StoredReport;
  isProjectList: boolean;
}

export const ReportListRow = memo(function ReportListRow({ report, isProjectList }: Props): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const { user } = useSession();
  const { timezone } = useProject();
  const { openReport } = useReportActions();

  const typeLabel = getReportTypeLabel(report, locale);
  const title = getReportTitle(report, report.labels);
  const { optimisticReport, entries } = useOptimisticReport(report.synced);
  const unsentCount = entries.filter(({ state }) => state !== 'sent').length;
  const unsentLabel = unsentCount > 0 && t('followUp.unsentUpdates', { count: unsentCount });
  const status = getListedStatus(optimisticReport, isProjectList);
  const stateLabel = status ? t(`labels.reportStatus.${status}`) : t(`reports.state.${report.state}`);
  const details = [
    report.reportNumber,
    report.locationId && report.labels[report.locationId],
    formatTimes(report, { locale, timezone }),
    report.authorId !== user.id && report.authorName,
  ].filter(Boolean);

  return (
    <Card isPadded={false} style={styles.card}>
      <Touchable
        label={[typeLabel, title, stateLabel, unsentLabel, ...details].filter(Boolean).join(', ')}
        onPress={() => openReport(report)}
        style={[styles.content, report.state === 'draft' && styles.contentBesideMenu]}
      >
        <ReportBadge report={report} />
        <Column gap="xs" isFlexible>
          <Row isWrapping gap="xs" style={styles.heading}>
            <Text variant="strong">{typeLabel}</Text>
            {status ? <StatusChip status={status} /> : <StateChip state={report.state} />}
          </Row>
          {title ? <Text numberOfLines={2}>{title}</Text> : null}
          {details.length > 0 && (
            <Text variant="caption" color="textSecondary">
              {details.join(' · ')}
            </Text>
          )}
          {unsentLabel && (
            <Row>
              <Chip tone="warning" icon="clock-outline" label={unsentLabel} />
            </Row>
          )}
        </Column>
      </Touchable>
      {report.state === 'draft' && <DraftMenuButton report={report} title={title || typeLabel} />}
    </Card>
  );
});

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'flex-start', marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  content: { flex: 1, flexDirection: 'row', alignItems: 'flex-start', gap: SPACING.md, padding: SPACING.md },
  contentBesideMenu: { paddingRight: 0 },
  heading: { justifyContent: 'space-between' },
});
