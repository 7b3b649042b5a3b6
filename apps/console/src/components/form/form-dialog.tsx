import { Button, Group, Stack, Text } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { useQueryClient } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog, DialogFooter } from '../dialog';
import { ErrorAlert } from '../error-alert';
import { showSuccess } from '../notify';
import { type SubmitOptions, useSubmit } from './use-submit';

interface FormDialogProps<Body> extends SubmitOptions<Body> {
  form: SubmitOptions<Body>['form'] & { isDirty: () => boolean };
  title: string;
  /** Input that `form` does not hold, such as attached files. */
  hasOtherInput?: boolean;
  isWide?: boolean;
  isDestructive?: boolean;
  submitLabel?: string;
  cancelLabel?: string;
  successMessage?: string;
  onClose: () => void;
  children: ReactNode;
}

/** A dialog that saves a form and reloads the lists behind it. It asks before discarding what was typed. */
export function FormDialog<Body>({
  title,
  hasOtherInput,
  isWide,
  isDestructive,
  submitLabel,
  cancelLabel,
  successMessage,
  onSubmit,
  onClose,
  children,
  ...options
}: FormDialogProps<Body>): ReactNode {
  const { t } = useTranslation();
  const queryClient = useQueryClient();
  const [isAskingToDiscard, setIsAskingToDiscard] = useState(false);
  const isDirty = options.form.isDirty() || hasOtherInput;
  const { handleSubmit, isPending, error } = useSubmit({
    ...options,
    onSubmit: async (body) => {
      await onSubmit(body);
      await queryClient.invalidateQueries();
      showSuccess(successMessage ?? t('common.saved'));
      onClose();
    },
  });
  useWindowEvent('beforeunload', (event) => {
    if (isDirty) event.preventDefault();
  });

  function requestClose(): void {
    if (isDirty) setIsAskingToDiscard(true);
    else onClose();
  }

  return (
    <Dialog title={title} size={isWide ? 720 : undefined} onClose={requestClose}>
      <form noValidate onSubmit={handleSubmit}>
        <Stack>{children}</Stack>
        <DialogFooter>
          <ErrorAlert error={error} />
          {isAskingToDiscard ? (
            <Group key="discard" justify="flex-end" gap="xs">
              <Text role="alert" size="sm" fw={600} mr="auto">
                {t('common.discardQuestion')}
              </Text>
              <Button variant="default" autoFocus onClick={() => setIsAskingToDiscard(false)}>
                {t('common.keepEditing')}
              </Button>
              <Button color="red" onClick={onClose}>
                {t('common.discard')}
              </Button>
            </Group>
          ) : (
            <Group key="submit" justify="flex-end" gap="xs">
              <Button variant="default" onClick={requestClose}>
                {cancelLabel ?? t('common.cancel')}
              </Button>
              <Button type="submit" color={isDestructive ? 'red' : 'blue'} loading={isPending}>
                {submitLabel ?? t('common.save')}
              </Button>
            </Group>
          )}
        </DialogFooter>
      </form>
    </Dialog>
  );
}
