import { InspectionRescheduleSchema } from '@field-reporting/domain/admin/inspections';
import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sendRequest } from '../../api/client';
import { FormDialog } from '../../components/form/form-dialog';
import { MemberPicker } from '../../components/form/member-picker';
import type { DatedDialogProps } from '../../components/table/use-date-filter';
import { useToday } from '../../components/use-today';

interface RescheduleDialogProps extends DatedDialogProps {
  ids: string[];
}

export function ChangeDateDialog({ listPath, ids, onSaved, onClose }: RescheduleDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ initialValues: { ids, date: useToday() } });
  return (
    <FormDialog
      title={t('inspections.changeDateTitle', { count: ids.length })}
      form={form}
      schema={InspectionRescheduleSchema}
      onSubmit={async (body) => {
        await sendRequest('PATCH', listPath, body);
        onSaved(form.values.date);
      }}
      onClose={onClose}
    >
      <TextInput type="date" data-autofocus label={t('labels.field.date')} {...form.getInputProps('date')} />
    </FormDialog>
  );
}

export function ReassignDialog({ listPath, ids, onClose }: RescheduleDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({ initialValues: { ids, assigneeIds: [] } });
  return (
    <FormDialog
      title={t('inspections.reassignTitle', { count: ids.length })}
      isWide
      form={form}
      schema={InspectionRescheduleSchema}
      onSubmit={(body) => sendRequest('PATCH', listPath, body)}
      onClose={onClose}
    >
      <MemberPicker
        label={t('inspections.assignees')}
        hint={t('inspections.reassignHint')}
        {...form.getInputProps('assigneeIds')}
      />
    </FormDialog>
  );
}
