import { type Checklist, ChecklistInputSchema } from '@field-reporting/domain/admin/inspections';
import { Textarea, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { saveRecord } from '../../api/admin-queries';
import { FormDialog } from '../../components/form/form-dialog';

interface ChecklistDialogProps {
  listPath: string;
  checklist?: Checklist;
  onClose: () => void;
}

export function ChecklistDialog({ listPath, checklist, onClose }: ChecklistDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: { name: checklist?.name ?? '', pointLabels: checklist?.pointLabels.join('\n') ?? '' },
  });
  const pointLabels = form.values.pointLabels.split('\n').filter((line) => line.trim() !== '');
  // One field holds all the points, so it also shows the error of a single one, such as `pointLabels.3`.
  const pointsError = Object.entries(form.errors).find(([path]) => path.startsWith('pointLabels'))?.[1];
  return (
    <FormDialog
      title={t(checklist ? 'checklists.edit' : 'checklists.create')}
      isWide
      form={form}
      schema={ChecklistInputSchema}
      input={{ ...form.values, pointLabels }}
      onSubmit={(body) => saveRecord(listPath, checklist?.id, body)}
      onClose={onClose}
    >
      <TextInput data-autofocus label={t('common.name')} {...form.getInputProps('name')} />
      <Textarea
        rows={12}
        resize="vertical"
        label={t('checklists.points')}
        description={t('checklists.pointsHint')}
        {...form.getInputProps('pointLabels')}
        error={pointsError}
      />
    </FormDialog>
  );
}
