import type { Finding } from '@field-reporting/domain/plans';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AttachmentGallery } from '../../components/attachments/attachment-gallery';
import { PointResultChip } from '../../components/reports/point-result-chip';
import { listFindingAttachments } from '../../services/inspections/finding-attachments';
import { useSession } from '../../state/contexts';
import { useProjectQuery } from '../../state/use-project-query';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

function FindingAttachments({ finding }: { finding: Finding }): ReactElement | null {
  const { t } = useTranslation();
  const attachments = useProjectQuery(['finding-attachments', finding.attachmentIds], (database, projectId) =>
    listFindingAttachments(database, projectId, finding),
  );
  if (!attachments) return null;
  if (attachments.length > 0) return <AttachmentGallery attachments={attachments} />;
  return (
    <Text variant="caption" color="textSecondary">
      {t('inspections.point.unreadableAttachments', { count: finding.attachmentIds.length })}
    </Text>
  );
}

/** A submitted result, with who found it. */
export function PointFinding({ finding }: { finding: Finding }): ReactElement {
  const { t } = useTranslation();
  const { user } = useSession();
  return (
    <Column gap="sm">
      <Row isWrapping>
        <PointResultChip result={finding.result} />
        <Text variant="caption" color="textSecondary">
          {finding.authorId === user.id ? t('inspections.point.ownFinding') : finding.authorName}
        </Text>
      </Row>
      {finding.comment ? <Text selectable>{finding.comment}</Text> : null}
      {finding.attachmentIds.length > 0 && <FindingAttachments finding={finding} />}
    </Column>
  );
}
