import type { Attachment } from '@field-reporting/domain/attachments';
import { formatTimestamp } from '@field-reporting/domain/time';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { AttachmentGallery } from '../../components/attachments/attachment-gallery';
import { UnsentChip } from '../../components/follow-up/follow-up-chips';
import { StateChip } from '../../components/reports/report-chips';
import type { QueueState } from '../../database/user-database';
import { useLocale } from '../../i18n/use-locale';
import { useProject } from '../../state/contexts';
import type { IconName } from '../../ui/icon';
import { IconBadge } from '../../ui/icon-badge';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING, useTheme } from '../../ui/theme';

export interface HistoryItem {
  id: string;
  icon: IconName;
  title: string;
  timestamp: string;
  authorName?: string;
  details?: string[];
  attachments?: Attachment[];
  /** Set on an entry that sync has not brought back yet. */
  queueState?: QueueState;
}

export function HistoryRow({ item, isLast }: { item: HistoryItem; isLast: boolean }): ReactElement {
  const locale = useLocale();
  const { colors } = useTheme();
  const { timezone } = useProject();
  const { icon, title, timestamp, authorName, details = [], attachments = [], queueState = 'sent' } = item;
  return (
    <Row gap="md" style={styles.row}>
      <Column style={styles.marker}>
        <IconBadge icon={icon} tone="textSecondary" size={32} />
        {!isLast && <View style={[styles.line, { backgroundColor: colors.divider }]} />}
      </Column>
      <Column gap="xs" isFlexible style={!isLast && styles.textAboveNext}>
        <Column accessible>
          <Row isWrapping>
            <Text variant="strong">{title}</Text>
            {queueState === 'failed' && <StateChip state="failed" />}
            {(queueState === 'pending' || queueState === 'uploading') && <UnsentChip />}
          </Row>
          <Text variant="caption" color="textSecondary">
            {[authorName, formatTimestamp(timestamp, timezone, locale)].filter(Boolean).join(' · ')}
          </Text>
        </Column>
        {details.map((detail, index) => (
          <Text key={index} selectable>
            {detail}
          </Text>
        ))}
        <AttachmentGallery attachments={attachments} />
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  marker: { alignItems: 'center' },
  line: { flex: 1, width: 2 },
  textAboveNext: { paddingBottom: SPACING.lg },
});
