import { Button, type ButtonProps } from '@mantine/core';
import type { MouseEvent, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useOpenChangeDialog } from './change-dialog';
import type { ChangeRequest, ImmediateChange } from './change-draft';
import { useImmediateChange } from './use-record-change';

/** The server can answer between the clicks of a double click, and the second then lands on another change's control. */
export function isFirstClick({ detail: clickCount }: MouseEvent): boolean {
  return clickCount <= 1;
}

/** Opens the dialog of a change. */
export function DialogButton({
  reportId,
  draft,
  subject,
  warnings,
  children,
  ...props
}: ChangeRequest & ButtonProps): ReactNode {
  const { t } = useTranslation();
  const openDialog = useOpenChangeDialog();
  return (
    <Button
      variant="default"
      {...props}
      onClick={(event) => isFirstClick(event) && openDialog({ reportId, draft, subject, warnings })}
    >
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
    <Button
      variant="default"
      {...props}
      loading={mutation.isPending}
      onClick={(event) => isFirstClick(event) && mutation.mutate(change)}
    >
      {t(`followUp.button.${change.type}`)}
    </Button>
  );
}
