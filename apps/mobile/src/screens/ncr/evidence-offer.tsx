import { type Attachment, MAX_ATTACHMENT_COUNT } from '@field-reporting/domain/attachments';
import type { Draft } from '@field-reporting/domain/reports/draft-content';
import type { Ncr } from '@field-reporting/domain/reports/ncr';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AttachmentGallery } from '../../components/attachments/attachment-gallery';
import type { ReportFormController } from '../../components/form/use-report-form';
import { copyAttachment } from '../../services/attachments/attach-file';
import { listUncopiedAttachments } from '../../services/inspections/finding-attachments';
import type { Evidence } from '../../services/inspections/ncr-points';
import { useProject, useSession } from '../../state/contexts';
import { useProjectQuery } from '../../state/use-project-query';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { Text } from '../../ui/text';
import { CORNER_RADIUS, SPACING, useTheme } from '../../ui/theme';

export type NcrFormController = ReportFormController<Draft<Ncr>>;

interface Props {
  controller: NcrFormController;
  evidence: Evidence;
}

/** Offers to copy a point's comment into the description, and its attachments into the NCR. */
export function EvidenceOffer({ controller: { form, reportId, runFormTask }, evidence }: Props): ReactElement | null {
  const { t } = useTranslation();
  const { tints } = useTheme();
  const session = useSession();
  const { id: projectId } = useProject();
  const [comment, setComment] = useState(() =>
    form.getValues('content.description')?.includes(evidence.comment.trim()) ? '' : evidence.comment.trim(),
  );
  const [copiedIds, setCopiedIds] = useState<string[]>([]);
  const attachments = useProjectQuery(['uncopied-attachments', reportId, evidence.attachmentIds], (database) =>
    listUncopiedAttachments(database, projectId, evidence, form.getValues('attachmentIds')),
  )?.filter(({ id }) => !copiedIds.includes(id));

  function copyComment(): void {
    const description = [form.getValues('content.description')?.trim(), comment].filter(Boolean).join('\n');
    form.setValue('content.description', description, {
      shouldValidate: form.getFieldState('content.description').invalid,
    });
    setComment('');
  }

  async function copyAttachments(sources: Attachment[]): Promise<void> {
    for (const attachment of sources) {
      if (form.getValues('attachmentIds').length >= MAX_ATTACHMENT_COUNT) return;
      const { id } = await copyAttachment(session, { projectId, attachment }, reportId);
      form.setValue('attachmentIds', [...form.getValues('attachmentIds'), id]);
      setCopiedIds((ids) => [...ids, attachment.id]);
    }
  }

  const copyMutation = useMutation({
    mutationFn: (sources: Attachment[]) => {
      if (comment) copyComment();
      return runFormTask(() => copyAttachments(sources));
    },
  });

  if (!attachments || (!comment && attachments.length === 0)) return null;
  const labelWithAttachments = comment ? 'copyBoth' : 'copyAttachments';
  return (
    <Column testID="evidence-offer" gap="sm" style={[styles.offer, { backgroundColor: tints.primary }]}>
      <Text variant="captionStrong" color="primary">
        {t('inspections.ncr.offerTitle')}
      </Text>
      {comment ? <Text numberOfLines={4}>{comment}</Text> : null}
      <AttachmentGallery attachments={attachments} />
      {(copyMutation.isError || copyMutation.isSuccess) && (
        <Text role="alert" variant="captionStrong" color="danger">
          {copyMutation.isError
            ? t('inspections.ncr.copyFailed')
            : t('inspections.ncr.copyLimit', { limit: MAX_ATTACHMENT_COUNT })}
        </Text>
      )}
      <Button
        icon="content-copy"
        label={t(`inspections.ncr.${attachments.length > 0 ? labelWithAttachments : 'copyComment'}`)}
        isBusy={copyMutation.isPending}
        onPress={() => copyMutation.mutate(attachments)}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ offer: { borderRadius: CORNER_RADIUS, padding: SPACING.md } });
