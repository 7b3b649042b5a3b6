import { MAX_ATTACHMENT_COUNT } from '@field-reporting/domain/attachments';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDialogs } from '../../state/use-dialogs';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';
import { useTheme } from '../../ui/theme';
import { AttachmentGallery } from './attachment-gallery';
import type { AttachmentController } from './use-attachment-controller';
import { useLocalAttachments } from './use-local-attachments';

/** An editor's attachments with their remove buttons, and the count of files that are still being stored. */
export function AttachedFiles({ controller }: { controller: AttachmentController }): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const { confirmDestructiveAction } = useDialogs();
  const attachments = useLocalAttachments(controller.attachmentIds);

  // A photo from the camera exists nowhere else, and a glove easily hits the wrong button.
  async function confirmRemoval(attachmentId: string, name: string): Promise<void> {
    const isConfirmed = await confirmDestructiveAction({
      title: t('attachments.removeQuestion', { name }),
      confirmLabel: t('attachments.remove'),
    });
    if (isConfirmed) controller.removeAttachment(attachmentId);
  }

  return (
    <Column gap="sm">
      <AttachmentGallery attachments={attachments} onRemove={(id, name) => void confirmRemoval(id, name)} />
      {controller.pendingCount > 0 && (
        <Row aria-live="polite">
          <ActivityIndicator aria-hidden color={colors.primary} />
          <Text color="textSecondary">{t('attachments.adding', { fileCount: controller.pendingCount })}</Text>
        </Row>
      )}
      {controller.totalCount >= MAX_ATTACHMENT_COUNT && (
        <Text variant="caption" color="textSecondary">
          {t('attachments.limitReached', { maxCount: MAX_ATTACHMENT_COUNT })}
        </Text>
      )}
    </Column>
  );
}
