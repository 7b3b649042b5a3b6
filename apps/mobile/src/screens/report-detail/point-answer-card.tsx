import type { Attachment } from '@field-reporting/domain/attachments';
import type { PointAnswer, PointResult } from '@field-reporting/domain/reports/inspection-report';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AttachmentGallery } from '../../components/attachments/attachment-gallery';
import { Chip, type ChipAppearance } from '../../ui/chip';
import { Card, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

const RESULT_APPEARANCES: Record<PointResult, ChipAppearance> = {
  pending: { icon: 'circle-outline', tone: 'textSecondary' },
  ok: { icon: 'check-circle', tone: 'success' },
  not_ok: { icon: 'close-circle', tone: 'danger' },
  na: { icon: 'minus-circle', tone: 'textSecondary' },
};

interface Props {
  label: string;
  answer: PointAnswer;
  /** Those of the whole inspection. */
  attachments: Attachment[];
}

export function PointAnswerCard({ label, answer, attachments }: Props): ReactElement {
  const { t } = useTranslation();
  const pointAttachments = attachments.filter(({ id }) => answer.attachmentIds.includes(id));
  return (
    <Card gap="sm" style={styles.card}>
      <Row isWrapping>
        <Text variant="strong" style={styles.label}>
          {label}
        </Text>
        <Chip label={t(`labels.pointResult.${answer.result}`)} {...RESULT_APPEARANCES[answer.result]} />
      </Row>
      {answer.comment ? <Text selectable>{answer.comment}</Text> : null}
      {pointAttachments.length > 0 && <AttachmentGallery attachments={pointAttachments} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { marginTop: SPACING.sm },
  label: { flexGrow: 1, flexBasis: '55%' },
});
