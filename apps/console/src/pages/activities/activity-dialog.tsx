import { ActivityInputSchema } from '@field-reporting/domain/admin/schedule';
import type { PlannedActivity } from '@field-reporting/domain/plans';
import { Select, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { saveRecord, useLocations } from '../../api/admin-queries';
import { useProject } from '../../api/viewer';
import { FieldRow } from '../../components/form/field-row';
import { FormDialog } from '../../components/form/form-dialog';
import { MemberPicker } from '../../components/form/member-picker';
import { QueryContent } from '../../components/query-content';
import type { DatedDialogProps } from '../../components/table/use-date-filter';
import { useToday } from '../../components/use-today';

export function ActivityDialog({
  listPath,
  activity,
  onSaved,
  onClose,
}: DatedDialogProps & { activity?: PlannedActivity }): ReactNode {
  const { t } = useTranslation();
  const { id: projectId, timezone } = useProject();
  const today = useToday();
  const locationsQuery = useLocations(projectId);
  const form = useForm({
    initialValues: {
      title: activity?.title ?? '',
      locationId: activity?.locationId ?? null,
      date: activity?.date ?? today,
      startTime: activity?.startTime ?? '08:00',
      endTime: activity?.endTime ?? '16:00',
      userIds: activity?.userIds ?? [],
    },
  });
  return (
    <FormDialog
      title={t(activity ? 'activities.edit' : 'activities.create')}
      isWide
      form={form}
      schema={ActivityInputSchema}
      onSubmit={async (body) => {
        await saveRecord(listPath, activity?.id, body);
        onSaved(body.date);
      }}
      onClose={onClose}
    >
      <FieldRow>
        <TextInput data-autofocus label={t('labels.field.title')} {...form.getInputProps('title')} />
        <QueryContent query={locationsQuery}>
          {(locations) => (
            <Select
              label={t('labels.field.location')}
              nothingFoundMessage={t(locations.length === 0 ? 'inspections.needsLocations' : 'common.noMatches')}
              data={locations
                .filter(({ id, isArchived }) => !isArchived || id === activity?.locationId)
                .map(({ id, name }) => ({ value: id, label: name }))}
              {...form.getInputProps('locationId')}
            />
          )}
        </QueryContent>
      </FieldRow>
      <FieldRow columnCount={3} hint={`${t('common.timesInZone', { timezone })} ${t('activities.overnightHint')}`}>
        <TextInput type="date" label={t('labels.field.date')} {...form.getInputProps('date')} />
        <TextInput type="time" label={t('labels.field.startTime')} {...form.getInputProps('startTime')} />
        <TextInput type="time" label={t('labels.field.endTime')} {...form.getInputProps('endTime')} />
      </FieldRow>
      <MemberPicker label={t('common.people')} {...form.getInputProps('userIds')} />
    </FormDialog>
  );
}
