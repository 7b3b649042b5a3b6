import { Button, Group, Text } from '@mantine/core';
import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, DialogFooter } from './dialog';
import { ErrorAlert } from './error-alert';
import { showSuccess } from './notify';

interface ConfirmDialogProps {
  title: string;
  /** Says what will happen. */
  message: string;
  confirmLabel: string;
  isDestructive?: boolean;
  successMessage?: string;
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  isDestructive = true,
  successMessage,
  onConfirm,
  onClose,
}: ConfirmDialogProps): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const mutation = useMutation({
    mutationFn: onConfirm,
    onSuccess: async () => {
      await queryClient.invalidateQueries();
      showSuccess(successMessage ?? t('common.saved'));
      onClose();
    },
  });
  return (
    <Dialog title={title} onClose={onClose}>
      <Text size="sm">{message}</Text>
      <DialogFooter>
        <ErrorAlert error={mutation.error} />
        <Group justify="flex-end" gap="xs">
          <Button variant="default" data-autofocus onClick={onClose}>
            {t('common.cancel')}
          </Button>
          <Button color={isDestructive ? 'red' : 'blue'} loading={mutation.isPending} onClick={() => mutation.mutate()}>
            {confirmLabel}
          </Button>
        </Group>
      </DialogFooter>
    </Dialog>
  );
}
