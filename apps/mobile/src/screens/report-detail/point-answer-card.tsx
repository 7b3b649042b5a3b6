import type { Attachment } from '@field-reporting/domain/attachments';
import type { PointAnswer } from '@field-reporting/domain/reports/inspection-report';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AttachmentGallery } from '../../components/attachments/attachment-gallery';
import { PointResultChip } from '../../components/reports/point-result-chip';
import { Card, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';

interface Props {
  label: string;
  answer: PointAnswer;
  /** Those of the whole inspection. */
  attachments: Attachment[];
}

export function PointAnswerCard({ label, answer, attachments }: Props): ReactElement {
  const pointAttachments = attachments.filter(({ id }) => answer.attachmentIds.includes(id));
  return (
    <Card gap="sm" style={styles.card}>
      <Row isWrapping>
        <Text variant="strong" style={styles.label}>
          {label}
        </Text>
        <PointResultChip result={answer.result} />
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
