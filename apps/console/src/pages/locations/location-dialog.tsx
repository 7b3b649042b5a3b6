import { type AdminLocation, LocationInputSchema } from '@field-reporting/domain/admin/projects';
import { LOCATION_KINDS } from '@field-reporting/domain/projects';
import { NativeSelect, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { saveRecord } from '../../api/admin-queries';
import { FieldRow } from '../../components/form/field-row';
import { FormDialog } from '../../components/form/form-dialog';
import { parseNumber } from '../../components/form/parse-number';

interface LocationDialogProps {
  listPath: string;
  location?: AdminLocation;
  onClose: () => void;
}

export function LocationDialog({ listPath, location, onClose }: LocationDialogProps): ReactNode {
  const { t } = useTranslation();
  const form = useForm({
    initialValues: {
      name: location?.name ?? '',
      kind: location?.kind ?? 'turbine',
      lat: String(location?.lat ?? ''),
      lon: String(location?.lon ?? ''),
    },
  });
  const { values } = form;
  return (
    <FormDialog
      title={t(location ? 'locations.edit' : 'locations.create')}
      form={form}
      schema={LocationInputSchema}
      input={{ ...values, lat: parseNumber(values.lat), lon: parseNumber(values.lon) }}
      onSubmit={(body) => saveRecord(listPath, location?.id, body)}
      onClose={onClose}
    >
      <TextInput data-autofocus label={t('common.name')} {...form.getInputProps('name')} />
      <NativeSelect
        label={t('locations.kind')}
        data={LOCATION_KINDS.map((kind) => ({ value: kind, label: t(`labels.locationKind.${kind}`) }))}
        {...form.getInputProps('kind')}
      />
      <FieldRow hint={t('locations.coordinatesHint')}>
        <TextInput label={t('common.latitude')} {...form.getInputProps('lat')} />
        <TextInput label={t('common.longitude')} {...form.getInputProps('lon')} />
      </FieldRow>
    </FormDialog>
  );
}
