import type { Attachment } from '@field-reporting/domain/attachments';
import { describeReport, getReportTypeLabel } from '@field-reporting/domain/reports/describe-report';
import { getInitialStatus, type Report } from '@field-reporting/domain/reports/report';
import { isSeriousReport, isSubmittedAfterReceipt } from '@field-reporting/domain/reports/report-summary';
import { useAtomValue } from 'jotai';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AttachmentGallery } from '../../components/attachments/attachment-gallery';
import { FailedEntryBanner } from '../../components/follow-up/failed-entry-banner';
import { UnsentChip } from '../../components/follow-up/follow-up-chips';
import { useOptimisticReport } from '../../components/follow-up/use-optimistic-report';
import { AnotherDayButton } from '../../components/reports/another-day-button';
import { EmergencyNotice } from '../../components/reports/emergency-notice';
import { ReportBadge } from '../../components/reports/report-badge';
import { StatusChip } from '../../components/reports/report-chips';
import { useReportActions } from '../../components/reports/use-report-actions';
import { listAttachments } from '../../database/local/attachments';
import { findStoredReport, type ReportStore, type StoredReport } from '../../database/stored-reports';
import { useLocale } from '../../i18n/use-locale';
import type { Optimistic } from '../../services/follow-up/apply-entries';
import { unsentItemsAtom } from '../../state/atoms';
import { useProject, useSession } from '../../state/contexts';
import { useToday } from '../../state/use-now';
import { useProjectQuery } from '../../state/use-project-query';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { Chip } from '../../ui/chip';
import { EmptyState } from '../../ui/empty-state';
import { ActionBar } from '../../ui/form-layout';
import { Column, Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { useRefreshControl } from '../../ui/use-refresh-control';
import type { ScreenProps } from '../route-params';
import { DeliveryBanner } from './delivery-banner';
import { OriginalReportLink } from './original-report-link';
import { OutcomeBanner } from './outcome-banner';
import { PointAnswerCard } from './point-answer-card';
import { ReportFields } from './report-fields';
import { ReportFollowUp } from './report-follow-up';
import { ReportHistory } from './report-history';

async function loadReportDetail(
  store: ReportStore,
  projectId: string,
  reportId: string,
): Promise<{ report: StoredReport; attachments: Attachment[] } | null> {
  const report = await findStoredReport(store, projectId, reportId);
  if (!report) return null;
  const attachments = report.synced?.attachments ?? (await listAttachments(store.database, report.attachmentIds));
  return { report, attachments };
}

function ReportHeading({
  report,
  optimisticReport,
}: {
  report: StoredReport;
  optimisticReport: Optimistic<Report> | null;
}): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  return (
    <Row gap="md">
      <ReportBadge report={report} size={56} />
      <Column isFlexible>
        <Text role="heading" variant="screen">
          {getReportTypeLabel(report, locale)}
        </Text>
        <Row isWrapping>
          <Text color="textSecondary">{report.reportNumber ?? report.authorName}</Text>
          {optimisticReport && <StatusChip status={optimisticReport.status} />}
          {optimisticReport?.isStatusUnsent && <UnsentChip />}
          {report.followUp?.isHighPotential && (
            <Chip tone="danger" icon="flag-outline" label={t('followUpLabels.field.highPotential')} />
          )}
        </Row>
      </Column>
    </Row>
  );
}

/** Once the event is sent, the reminder of the radio is shown only on the day on which it occurred. */
function SeriousEventNotice({ report }: { report: StoredReport }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
  const queueItem = useAtomValue(unsentItemsAtom).find(({ id }) => id === report.id);
  if (queueItem?.isAlertSent)
    return <EmergencyNotice title={t('followUp.alerted')} advice={t('forms.event.nobodyToldAdvice')} />;
  if (report.state !== 'sent')
    return <EmergencyNotice title={t('forms.event.nobodyTold')} advice={t('forms.event.nobodyToldAdvice')} />;
  if (report.date !== today) return null;
  return <EmergencyNotice title={t('forms.event.radioNotice')} advice={t('forms.event.radioAdvice')} />;
}

export function ReportDetailScreen({ route, navigation }: ScreenProps<'ReportDetail'>): ReactElement | null {
  const { t } = useTranslation();
  const { reportId } = route.params;
  const locale = useLocale();
  const session = useSession();
  const project = useProject();
  const { shareReport } = useReportActions();
  const detail = useProjectQuery(['report-detail', reportId], () => loadReportDetail(session, project.id, reportId));
  const { optimisticReport, entries } = useOptimisticReport(detail?.report.synced ?? null);
  const refreshControl = useRefreshControl(session.sendAndSync);
  if (detail === undefined) return null;
  if (detail === null)
    return <EmptyState icon="file-hidden" title={t('reports.missingTitle')} message={t('reports.missingMessage')} />;

  const { report, attachments } = detail;
  const rows = describeReport(report, { locale, timezone: project.timezone });
  const isOwnReport = report.authorId === session.user.id;
  const isReviewed = report.synced !== null && report.synced.status !== getInitialStatus(report.type);
  const failedEntry = entries.find(({ state }) => state === 'failed');
  // The heading names the type, so its row is needed only when that type has been corrected.
  const fieldRows = rows
    .filter(({ key, value, point }) => !point && !(key === 'type' && value === getReportTypeLabel(report, locale)))
    .map((row) => (row.key === 'type' ? { ...row, label: t('followUp.reportedAs') } : row));

  const header = (
    <Column gap="lg">
      <ReportHeading report={report} optimisticReport={optimisticReport} />
      {failedEntry && <FailedEntryBanner entry={failedEntry} />}
      {report.synced && <OutcomeBanner report={report.synced} />}
      {isOwnReport && isSeriousReport(report) && <SeriousEventNotice report={report} />}
      {isOwnReport && !isReviewed && <DeliveryBanner report={report} onDeleted={() => navigation.goBack()} />}
      {report.synced && isSubmittedAfterReceipt(report.synced) && (
        <Banner
          tone="warning"
          icon="clock-alert-outline"
          title={t('reports.clockAhead')}
          message={t('reports.clockAheadMessage')}
        />
      )}
      <ReportFields rows={fieldRows} />
      {report.replacesReportId && <OriginalReportLink reportId={reportId} />}
      {isOwnReport && report.type === 'daily_hse' && <AnotherDayButton />}
    </Column>
  );
  const footer = (
    <Column gap="xl" style={styles.footer}>
      {report.type !== 'inspection' && attachments.length > 0 && (
        <Section title={t('labels.field.attachments')}>
          <AttachmentGallery attachments={attachments} />
        </Section>
      )}
      {optimisticReport && <ReportFollowUp report={optimisticReport} hasFailedEntry={failedEntry !== undefined} />}
      {report.state !== 'draft' && <ReportHistory report={report} entries={entries} />}
    </Column>
  );

  return (
    <Column isFlexible>
      {/* The list's items are an inspection's points, of which there can be hundreds. */}
      <FlatList
        data={rows.flatMap(({ key, label, point }) => (point ? { key, label, point } : []))}
        renderItem={({ item }) => <PointAnswerCard label={item.label} answer={item.point} attachments={attachments} />}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        refreshControl={refreshControl}
        contentContainerStyle={styles.content}
      />
      <ActionBar>
        <Button
          icon="share-variant-outline"
          label={t('reports.share')}
          onPress={() => shareReport(report)}
          style={{ flexGrow: 1 }}
        />
        <Button variant="filled" label={t('common.done')} onPress={() => navigation.goBack()} style={{ flexGrow: 3 }} />
      </ActionBar>
    </Column>
  );
}

const styles = StyleSheet.create({ content: { padding: SPACING.lg }, footer: { paddingTop: SPACING.xl } });
