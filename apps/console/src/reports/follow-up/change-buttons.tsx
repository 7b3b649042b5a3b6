import { Button, type ButtonProps } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenChangeDialog } from './change-dialog';
import type { ChangeRequest, ImmediateChange } from './change-draft';
import { useImmediateChange } from './use-record-change';

/** Opens the dialog of a change. */
export function DialogButton({
  reportId,
  draft,
  warnings,
  children,
  ...props
}: ChangeRequest & ButtonProps): ReactNode {
  const { t } = useTranslation();
  const openDialog = useOpenChangeDialog();
  return (
    <Button variant="default" {...props} onClick={() => openDialog({ reportId, draft, warnings })}>
      {children ?? t(`followUp.button.${draft.type}`)}
    </Button>
  );
}

interface ImmediateButtonProps extends ButtonProps {
  reportId: string;
  change: ImmediateChange;
}

/** Records a change with one click. */
export function ImmediateButton({ reportId, change, ...props }: ImmediateButtonProps): ReactNode {
  const { t } = useTranslation();
  const mutation = useImmediateChange(reportId);
  return (
    <Button variant="default" {...props} loading={mutation.isPending} onClick={() => mutation.mutate(change)}>
      {t(`followUp.button.${change.type}`)}
    </Button>
  );
}
