import { Button, Group, Loader, Stack, Text } from '@mantine/core';
import { IconDownload } from '@tabler/icons-react';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, DialogFooter } from '../components/dialog';
import { ErrorAlert } from '../components/error-alert';
import { showSuccess } from '../components/notify';
import { FilePicker } from './file-picker';
import { applyImport, downloadTemplate, type ImportInput, type ImportTarget, previewImport } from './import-requests';
import { IssueTable } from './issue-table';
import { OptionFields } from './option-fields';
import { PreviewTable } from './preview-table';

export function ImportDialog({ onClose, ...target }: ImportTarget & { onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const { kind } = target;
  const queryClient = useQueryClient();

  const templateMutation = useMutation({
    mutationFn: () => downloadTemplate(target, `${t(`imports.templateName.${kind}`)}.xlsx`),
  });
  const previewMutation = useMutation({ mutationFn: (input: ImportInput) => previewImport(target, input) });
  const applyMutation = useMutation({
    mutationFn: (input: ImportInput) => applyImport(target, input),
    onSuccess: async ({ counts }) => {
      await queryClient.invalidateQueries();
      showSuccess(t('imports.applied', { count: counts.created + counts.changed }));
      onClose();
    },
    // The project may have changed since the preview, and a new one lists the errors.
    onError: (_error, input) => previewMutation.mutate(input),
  });

  const { variables: input, data: preview } = previewMutation;
  const issues = preview?.issues ?? [];
  const missingOptions = issues.flatMap(({ requiredOption }) =>
    requiredOption && !input?.options[requiredOption] ? requiredOption : [],
  );
  const changeCount = preview ? preview.counts.created + preview.counts.changed : 0;

  function changeInput(newInput: ImportInput | undefined): void {
    applyMutation.reset();
    if (newInput) previewMutation.mutate(newInput);
    else previewMutation.reset();
  }

  return (
    <Dialog title={t(`imports.title.${kind}`)} size={kind === 'weather' ? 1280 : 960} onClose={onClose}>
      <Stack>
        <Group justify="space-between">
          <Text size="sm" flex="1 1 20rem">
            {t(`imports.hint.${kind}`)}
          </Text>
          <Button
            variant="subtle"
            leftSection={<IconDownload size={18} />}
            loading={templateMutation.isPending}
            onClick={() => templateMutation.mutate()}
          >
            {t('imports.downloadTemplate')}
          </Button>
        </Group>
        <ErrorAlert error={templateMutation.error} />

        <FilePicker kind={kind} file={input?.file} onChange={(file) => changeInput(file && { file, options: {} })} />
        {input && (
          <OptionFields
            options={input.options}
            missingOptions={missingOptions}
            onChange={(options) => changeInput({ ...input, options })}
          />
        )}

        {previewMutation.isPending && (
          <Group gap="xs" role="status">
            <Loader size="sm" />
            <Text size="sm">{t('imports.checking')}</Text>
          </Group>
        )}
        {issues.length > 0 && missingOptions.length === 0 && <IssueTable issues={issues} />}
        {preview && issues.length === 0 && <PreviewTable preview={preview} />}
      </Stack>

      <DialogFooter>
        <ErrorAlert error={applyMutation.error ?? previewMutation.error} />
        <Group justify="flex-end" gap="xs">
          <Button variant="default" onClick={onClose}>
            {t('common.cancel')}
          </Button>
          {previewMutation.isError && <Button onClick={() => changeInput(input)}>{t('common.tryAgain')}</Button>}
          {input && changeCount > 0 && (
            <Button loading={applyMutation.isPending} onClick={() => applyMutation.mutate(input)}>
              {t('imports.apply', { count: changeCount })}
            </Button>
          )}
        </Group>
      </DialogFooter>
    </Dialog>
  );
}
