import { ManifestInputSchema } from '@field-reporting/domain/admin/schedule';
import type { Manifest } from '@field-reporting/domain/plans';
import { getProjectDate, getProjectTime } from '@field-reporting/domain/time';
import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { DateTime } from 'luxon';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { saveRecord } from '../../api/admin-queries';
import { useProject } from '../../api/viewer';
import { FieldRow } from '../../components/form/field-row';
import { FormDialog } from '../../components/form/form-dialog';
import { MemberPicker } from '../../components/form/member-picker';
import type { DatedDialogProps } from '../../components/table/use-date-filter';
import { useToday } from '../../components/use-today';

export function ManifestDialog({
  listPath,
  manifest,
  onSaved,
  onClose,
}: DatedDialogProps & { manifest?: Manifest }): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useProject();
  const today = useToday();
  // A datetime-local field has no zone of its own: it holds the project's wall-clock time, not the browser's.
  const formatLocalTime = (timestamp: string): string =>
    `${getProjectDate(timestamp, timezone)}T${getProjectTime(timestamp, timezone)}`;
  const parseLocalTime = (localTime: string): string | null => DateTime.fromISO(localTime, { zone: timezone }).toISO();
  const form = useForm({
    initialValues: {
      vesselName: manifest?.vesselName ?? '',
      departAt: manifest ? formatLocalTime(manifest.departAt) : `${today}T07:00`,
      returnAt: manifest ? formatLocalTime(manifest.returnAt) : `${today}T19:00`,
      personIds: manifest?.personIds ?? [],
    },
  });
  const { values } = form;
  return (
    <FormDialog
      title={t(manifest ? 'manifests.edit' : 'manifests.create')}
      isWide
      form={form}
      schema={ManifestInputSchema}
      input={{ ...values, departAt: parseLocalTime(values.departAt), returnAt: parseLocalTime(values.returnAt) }}
      onSubmit={async (body) => {
        await saveRecord(listPath, manifest?.id, body);
        onSaved(getProjectDate(body.departAt, timezone));
      }}
      onClose={onClose}
    >
      <TextInput data-autofocus label={t('manifests.vessel')} {...form.getInputProps('vesselName')} />
      <FieldRow hint={t('common.timesInZone', { timezone })}>
        <TextInput type="datetime-local" label={t('manifests.departure')} {...form.getInputProps('departAt')} />
        <TextInput type="datetime-local" label={t('manifests.return')} {...form.getInputProps('returnAt')} />
      </FieldRow>
      <MemberPicker label={t('manifests.onBoard')} {...form.getInputProps('personIds')} />
    </FormDialog>
  );
}
