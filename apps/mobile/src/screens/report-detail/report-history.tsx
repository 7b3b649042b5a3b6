import { formatTimestamp } from '@field-reporting/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { StoredReport } from '../../database/stored-reports';
import { useLocale } from '../../i18n/use-locale';
import { useProject } from '../../state/contexts';
import type { IconName } from '../../ui/icon';
import { IconBadge } from '../../ui/icon-badge';
import { Card, Column, Row } from '../../ui/layout';
import { Section } from '../../ui/section';
import { Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';

interface HistoryEntry {
  icon: IconName;
  text: string;
  timestamp: string;
}

function HistoryRow({ entry, isLast }: { entry: HistoryEntry; isLast: boolean }): ReactElement {
  const locale = useLocale();
  const { colors } = useTheme();
  const { timezone } = useProject();
  return (
    <Row gap="md" accessible style={styles.row}>
      <Column style={styles.marker}>
        <IconBadge icon={entry.icon} tone="textSecondary" size={32} />
        {!isLast && <View style={[styles.line, { backgroundColor: colors.divider }]} />}
      </Column>
      <Column isFlexible style={!isLast && styles.textAboveNext}>
        <Text>{entry.text}</Text>
        <Text variant="caption" color="textSecondary">
          {formatTimestamp(entry.timestamp, timezone, locale)}
        </Text>
      </Column>
    </Row>
  );
}

export function ReportHistory({ report }: { report: StoredReport }): ReactElement {
  const { t } = useTranslation();
  const { authorName, revision, synced, updatedAt } = report;
  const entries: HistoryEntry[] = [
    {
      icon: 'send',
      text: t(revision > 1 ? 'reports.resubmittedBy' : 'reports.submittedBy', { name: authorName }),
      timestamp: updatedAt,
    },
  ];
  if (synced) {
    entries.push({
      icon: 'cloud-check-outline',
      text: t('reports.received', { reportNumber: synced.reportNumber }),
      timestamp: synced.receivedAt,
    });
  }

  return (
    <Section title={t('reports.history')}>
      <Card>
        {entries.map((entry, index) => (
          <HistoryRow key={index} entry={entry} isLast={index === entries.length - 1} />
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  marker: { alignItems: 'center' },
  line: { flex: 1, width: 2 },
  textAboveNext: { paddingBottom: SPACING.lg },
});
