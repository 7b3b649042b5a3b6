import { WeatherRecordSchema } from '@field-reporting/domain/admin/weather';
import { formatDate } from '@field-reporting/domain/time';
import type { WeatherDay } from '@field-reporting/domain/weather/weather';
import { TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { sendRequest } from '../../api/client';
import { FieldRow } from '../../components/form/field-row';
import { FormDialog } from '../../components/form/form-dialog';
import { parseNumber } from '../../components/form/parse-number';
import type { DatedDialogProps } from '../../components/table/use-date-filter';
import { useLocale } from '../../i18n/use-locale';
import { MEASUREMENTS } from './measurements';

export function WeatherDialog({ listPath, day, onSaved, onClose }: DatedDialogProps & { day?: WeatherDay }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const form = useForm<Record<string, string>>({
    initialValues: {
      date: day?.date ?? '',
      conditions: day?.conditions ?? '',
      ...Object.fromEntries(MEASUREMENTS.map(({ field }) => [field, String(day?.[field] ?? '')])),
    },
  });
  const { values } = form;
  const input = {
    date: values.date,
    conditions: values.conditions?.trim() || null,
    ...Object.fromEntries(MEASUREMENTS.map(({ field }) => [field, parseNumber(values[field] ?? '')])),
  };
  return (
    <FormDialog
      title={day ? t('weather.edit', { date: formatDate(day.date, locale) }) : t('weather.create')}
      form={form}
      schema={WeatherRecordSchema}
      input={input}
      onSubmit={async (body) => {
        await sendRequest('POST', listPath, body);
        onSaved(body.date);
      }}
      onClose={onClose}
    >
      {!day && <TextInput type="date" data-autofocus label={t('labels.field.date')} {...form.getInputProps('date')} />}
      <TextInput data-autofocus label={t('weather.conditions')} {...form.getInputProps('conditions')} />
      <FieldRow columnCount={3} hint={t('weather.formHint')}>
        {MEASUREMENTS.map(({ field }) => (
          <TextInput key={field} label={t(`weather.${field}`)} {...form.getInputProps(field)} />
        ))}
      </FieldRow>
    </FormDialog>
  );
}
