import { FollowUpChangeSchema } from '@field-reporting/domain/follow-up/change';
import { Button, Group, Stack, Textarea } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ErrorAlert } from '../../components/error-alert';
import { useSubmit } from '../../components/form/use-submit';
import { FilesField } from '../attachments/files-field';
import { UnsentCommentGuard } from './unsent-comment-guard';
import { useRecordChange } from './use-record-change';

export function CommentForm({ reportId }: { reportId: string }): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const recordChange = useRecordChange(reportId);
  const form = useForm({ initialValues: { type: 'comment', text: '' } });
  const [files, setFiles] = useState<File[]>([]);
  // As a key, it clears the file field's messages after each comment.
  const [sentCount, setSentCount] = useState(0);
  const { handleSubmit, isPending, error } = useSubmit({
    form,
    schema: FollowUpChangeSchema,
    onSubmit: async (change) => {
      await recordChange(change, files);
      await queryClient.invalidateQueries();
      form.reset();
      setFiles([]);
      setSentCount(sentCount + 1);
    },
  });
  return (
    <form noValidate onSubmit={handleSubmit}>
      <Stack gap="xs">
        <Textarea
          autosize
          minRows={2}
          label={t('followUp.entry.comment')}
          description={t('change.commentHint')}
          readOnly={isPending}
          {...form.getInputProps('text')}
        />
        <ErrorAlert error={error} />
        <Group justify="space-between" align="flex-start" gap="xs">
          <FilesField key={sentCount} files={files} onChange={setFiles} />
          <Button type="submit" variant="light" loading={isPending}>
            {t('followUp.button.comment')}
          </Button>
        </Group>
      </Stack>
      {(form.values.text.trim() !== '' || files.length > 0) && <UnsentCommentGuard />}
    </form>
  );
}
