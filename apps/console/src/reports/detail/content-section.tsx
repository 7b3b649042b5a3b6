import { describeReport, formatReportRow, type ReportRow } from '@field-reporting/domain/reports/describe-report';
import { listReferences } from '@field-reporting/domain/reports/references';
import type { ReportDetail, ReportRevision } from '@field-reporting/domain/reports/report';
import { Alert, NativeSelect, Stack, Text } from '@mantine/core';
import { IconHistory } from '@tabler/icons-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProject } from '../../api/viewer';
import { useLocale } from '../../i18n/use-locale';
import { AttachmentList } from '../attachments/attachment-list';
import { Section } from '../section';
import { useTimestampFormatter } from '../use-timestamp-formatter';
import { FieldList, PointList } from './report-rows';

function listChangedKeys(rows: ReportRow[], previousRows: ReportRow[]): string[] {
  const previousTextByKey = new Map(previousRows.map((row) => [row.key, formatReportRow(row)]));
  return rows.filter((row) => previousTextByKey.get(row.key) !== formatReportRow(row)).map((row) => row.key);
}

/** What the author submitted, in the current revision or an earlier one. */
export function ContentSection({ report }: { report: ReportDetail }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { timezone } = useProject();
  const formatTimestamp = useTimestampFormatter();
  const [revisionNumber, setRevisionNumber] = useState(report.revision);

  function describeRevision(revision: ReportRevision): ReportRow[] {
    const locationId = listReferences(revision).locationId ?? report.locationId;
    return describeReport({ ...revision, locationId }, { locale, timezone });
  }

  const shownRevision = report.revisions.find(({ revision }) => revision === revisionNumber) ?? report;
  const previousRevision = report.revisions.findLast(({ revision }) => revision < revisionNumber);
  const rows = describeRevision(shownRevision);
  const changedKeys = previousRevision && listChangedKeys(rows, describeRevision(previousRevision));
  const pointAttachmentIds = new Set(rows.flatMap((row) => row.point?.attachmentIds ?? []));
  const reportAttachments = shownRevision.attachments.filter(({ id }) => !pointAttachmentIds.has(id));
  const revisionOptions = report.revisions.toReversed().map(({ revision }) => ({
    value: String(revision),
    label: t(revision === report.revision ? 'report.currentRevision' : 'report.numberedRevision', { revision }),
  }));

  return (
    <Section
      title={t('report.content')}
      aside={
        revisionOptions.length > 1 && (
          <NativeSelect
            aria-label={t('report.revision')}
            data={revisionOptions}
            value={revisionNumber}
            onChange={(event) => setRevisionNumber(Number(event.currentTarget.value))}
          />
        )
      }
    >
      <Stack>
        {revisionNumber !== report.revision && (
          <Alert role="status" color="yellow" icon={<IconHistory />} p="sm">
            {t('report.earlierRevision', { time: formatTimestamp(shownRevision.submittedAt) })}
          </Alert>
        )}
        <FieldList rows={rows.filter((row) => !row.point)} changedKeys={changedKeys} />
        {report.type === 'inspection' && (
          <PointList rows={rows} changedKeys={changedKeys} attachments={shownRevision.attachments} />
        )}
        {reportAttachments.length > 0 && (
          <div>
            <Text size="sm" c="dimmed">
              {t('labels.field.attachments')}
            </Text>
            <AttachmentList attachments={reportAttachments} />
          </div>
        )}
      </Stack>
    </Section>
  );
}
