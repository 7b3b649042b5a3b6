import type { ReactElement } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Field } from '../../ui/field';
import { DateTimeRow } from './date-time-row';
import type { FieldProps } from './field-props';

type Props<Values extends FieldValues> = FieldProps<Values> & {
  /** Called after the user has picked another date. */
  onDateChange?: (date: string) => void;
};

export function DateField<Values extends FieldValues>({
  control,
  name,
  label,
  onDateChange,
}: Props<Values>): ReactElement {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });

  function changeDate(date: string): void {
    onChange(date);
    onDateChange?.(date);
  }

  return (
    <Field ref={ref} label={label} error={fieldState.error?.message}>
      <DateTimeRow
        inputs={[
          { mode: 'date', label, icon: 'calendar-outline', value, isInvalid: fieldState.invalid, onChange: changeDate },
        ]}
      />
    </Field>
  );
}
