import { buildTimestamp, getProjectDate, getProjectTime } from '@field-reporting/domain/time';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { DateTimeRow } from '../../components/form/date-time-row';
import { useProject } from '../../state/contexts';
import { Field } from '../../ui/field';
import type { EventFieldProps } from './event-field-props';

export function OccurredAtField({ controller }: EventFieldProps): ReactElement {
  const { t } = useTranslation();
  const { timezone } = useProject();
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control: controller.form.control, name: 'content.occurredAt' });
  const date = getProjectDate(value, timezone);
  const time = getProjectTime(value, timezone);

  return (
    <Field ref={ref} label={t('labels.field.occurredAt')} note={t('forms.siteTime')} error={fieldState.error?.message}>
      <DateTimeRow
        inputs={[
          {
            mode: 'date',
            label: t('labels.field.date'),
            icon: 'calendar-outline',
            value: date,
            isInvalid: fieldState.invalid,
            onChange: (newDate) => onChange(buildTimestamp(newDate, time, timezone)),
          },
          {
            mode: 'time',
            label: t('forms.time'),
            icon: 'clock-outline',
            value: time,
            isInvalid: fieldState.invalid,
            onChange: (newTime) => onChange(buildTimestamp(date, newTime, timezone)),
          },
        ]}
      />
    </Field>
  );
}
