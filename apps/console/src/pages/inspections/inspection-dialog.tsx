import {
  InspectionUpdateSchema,
  type PlannedInspection,
  type PlannedPoint,
} from '@field-reporting/domain/admin/inspections';
import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { saveRecord } from '../../api/admin-queries';
import { fetchItems } from '../../api/client';
import { Dialog } from '../../components/dialog';
import { FieldRow } from '../../components/form/field-row';
import { FormDialog } from '../../components/form/form-dialog';
import { MemberPicker } from '../../components/form/member-picker';
import type { DatedDialogProps } from '../../components/table/use-date-filter';
import { QueryStatus } from '../../components/query-content';
import { type InspectionValues, PointsField } from './points-field';

interface InspectionDialogProps extends DatedDialogProps {
  inspection: PlannedInspection;
}

function InspectionForm({
  listPath,
  inspection,
  title,
  points,
  onSaved,
  onClose,
}: InspectionDialogProps & { title: string; points: PlannedPoint[] }): ReactNode {
  const { t } = useTranslation();
  const form = useForm<InspectionValues>({
    initialValues: {
      title: inspection.title,
      date: inspection.date,
      assigneeIds: inspection.assigneeIds,
      points: points.map((point) => ({ ...point, key: point.id })),
    },
  });
  return (
    <FormDialog
      title={title}
      isWide
      form={form}
      schema={InspectionUpdateSchema}
      onSubmit={async (body) => {
        await saveRecord(listPath, inspection.id, body);
        onSaved(body.date);
      }}
      onClose={onClose}
    >
      <FieldRow>
        <TextInput data-autofocus label={t('labels.field.title')} {...form.getInputProps('title')} />
        <TextInput type="date" label={t('labels.field.date')} {...form.getInputProps('date')} />
      </FieldRow>
      <MemberPicker
        label={t('inspections.assignees')}
        hint={t('inspections.unassignedHint')}
        {...form.getInputProps('assigneeIds')}
      />
      <PointsField form={form} />
    </FormDialog>
  );
}

export function InspectionDialog(props: InspectionDialogProps): ReactNode {
  const { t } = useTranslation();
  const path = `${props.listPath}/${props.inspection.id}/points`;
  // Saving replaces the list of points, so the form never starts from a cached one.
  const pointsQuery = useQuery({ queryKey: [path], queryFn: () => fetchItems<PlannedPoint>(path), gcTime: 0 });
  const title = t('inspections.edit', { location: props.inspection.locationName });
  if (pointsQuery.data) return <InspectionForm {...props} title={title} points={pointsQuery.data} />;
  if (pointsQuery.failureCount === 0) return null;
  return (
    <Dialog title={title} onClose={props.onClose}>
      <QueryStatus query={pointsQuery} />
    </Dialog>
  );
}
