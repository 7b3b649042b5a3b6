import { type Checklist, InspectionPlanSchema } from '@field-reporting/domain/admin/inspections';
import type { AdminLocation } from '@field-reporting/domain/admin/projects';
import { LOCATION_KINDS } from '@field-reporting/domain/projects';
import { NativeSelect, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useChecklists, useLocations } from '../../api/admin-queries';
import { sendRequest } from '../../api/client';
import { useProject } from '../../api/viewer';
import { CheckboxPicker } from '../../components/form/checkbox-picker';
import { FieldRow } from '../../components/form/field-row';
import { FormDialog } from '../../components/form/form-dialog';
import { MemberPicker } from '../../components/form/member-picker';
import { QueryContent } from '../../components/query-content';
import type { DatedDialogProps } from '../../components/table/use-date-filter';
import { useToday } from '../../components/use-today';

export function PlanDialog({ listPath, onSaved, onClose }: DatedDialogProps): ReactNode {
  const { t } = useTranslation();
  const project = useProject();
  const checklistsQuery = useChecklists(project.id);
  const locationsQuery = useLocations(project.id);
  const form = useForm({ initialValues: { checklistId: '', date: useToday(), locationIds: [], assigneeIds: [] } });

  function renderChecklistField(checklists: Checklist[]): ReactNode {
    const options = checklists
      .filter(({ isArchived }) => !isArchived)
      .map(({ id, name }) => ({ value: id, label: name }));
    return (
      <NativeSelect
        data-autofocus
        label={t('inspections.checklist')}
        description={options.length === 0 && t('inspections.needsChecklist')}
        data={[{ value: '', label: t('inspections.chooseChecklist'), disabled: true }, ...options]}
        {...form.getInputProps('checklistId')}
      />
    );
  }

  function renderLocationPicker(locations: AdminLocation[]): ReactNode {
    const options = locations
      .filter(({ isArchived }) => !isArchived)
      .toSorted((first, second) => LOCATION_KINDS.indexOf(first.kind) - LOCATION_KINDS.indexOf(second.kind))
      .map(({ id, name, kind }) => ({ id, label: name, group: t(`labels.locationKind.${kind}`) }));
    return (
      <CheckboxPicker
        label={t('locations.title')}
        options={options}
        emptyText={t('inspections.needsLocations')}
        {...form.getInputProps('locationIds')}
      />
    );
  }

  return (
    <FormDialog
      title={t('inspections.plan')}
      submitLabel={t('inspections.plan')}
      successMessage={t('inspections.planned', { count: form.values.locationIds.length })}
      isWide
      form={form}
      schema={InspectionPlanSchema}
      onSubmit={async (body) => {
        await sendRequest('POST', listPath, body);
        onSaved(body.date);
      }}
      onClose={onClose}
    >
      <FieldRow>
        <QueryContent query={checklistsQuery}>{renderChecklistField}</QueryContent>
        <TextInput type="date" label={t('labels.field.date')} {...form.getInputProps('date')} />
      </FieldRow>
      <QueryContent query={locationsQuery}>{renderLocationPicker}</QueryContent>
      <MemberPicker
        label={t('inspections.assignees')}
        hint={t('inspections.unassignedHint')}
        {...form.getInputProps('assigneeIds')}
      />
    </FormDialog>
  );
}
