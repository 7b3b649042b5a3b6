import type { Attachment } from '@field-reporting/domain/attachments';
import { describeReport, getReportTypeLabel } from '@field-reporting/domain/reports/describe-report';
import { isSeriousReport, isSubmittedAfterReceipt } from '@field-reporting/domain/reports/report-summary';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { AnotherDayButton } from '../../components/another-day-button';
import { AttachmentGallery } from '../../components/attachments/attachment-gallery';
import { EmergencyNotice } from '../../components/emergency-notice';
import { ReportBadge } from '../../components/report-badge';
import { StatusChip } from '../../components/report-chips';
import { useReportActions } from '../../components/use-report-actions';
import { listAttachments } from '../../database/attachments';
import { findStoredReport, type ReportStore, type StoredReport } from '../../database/stored-reports';
import { useLocale } from '../../i18n/use-locale';
import { useProject, useSession } from '../../state/contexts';
import { useToday } from '../../state/use-now';
import { useProjectQuery } from '../../state/use-project-query';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ActionBar } from '../../ui/form-layout';
import { Column, Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import type { ScreenProps } from '../route-params';
import { DeliveryBanner } from './delivery-banner';
import { PointAnswerCard } from './point-answer-card';
import { ReportFields } from './report-fields';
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

function ReportHeading({ report }: { report: StoredReport }): ReactElement {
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
          {report.synced && <StatusChip status={report.synced.status} />}
        </Row>
      </Column>
    </Row>
  );
}

/** Once the event is sent, the reminder of the radio is shown only on the day on which it occurred. */
function SeriousEventNotice({ report }: { report: StoredReport }): ReactElement | null {
  const { t } = useTranslation();
  const today = useToday();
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
  if (detail === undefined) return null;
  if (detail === null)
    return <EmptyState icon="file-hidden" title={t('reports.missingTitle')} message={t('reports.missingMessage')} />;

  const { report, attachments } = detail;
  const rows = describeReport(report, { locale, timezone: project.timezone });
  const isOwnReport = report.authorId === session.user.id;

  const header = (
    <Column gap="lg">
      <ReportHeading report={report} />
      {isOwnReport && isSeriousReport(report) && <SeriousEventNotice report={report} />}
      {isOwnReport && <DeliveryBanner report={report} onDeleted={() => navigation.goBack()} />}
      {report.synced && isSubmittedAfterReceipt(report.synced) && (
        <Banner
          tone="warning"
          icon="clock-alert-outline"
          title={t('reports.clockAhead')}
          message={t('reports.clockAheadMessage')}
        />
      )}
      <ReportFields rows={rows.filter((row) => !row.point && row.key !== 'type')} />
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
      {report.state !== 'draft' && <ReportHistory report={report} />}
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
