import type { ReactElement } from 'react';
import { Controller, type FieldValues } from 'react-hook-form';
import { type Choice, ChoiceGroup } from '../../ui/choice-group';
import { Field } from '../../ui/field';
import type { FieldProps } from './field-props';

type Props<Values extends FieldValues> = FieldProps<Values> & { choices: Choice<string | number | boolean>[] };

export function ChoiceField<Values extends FieldValues>({
  control,
  name,
  label,
  choices,
}: Props<Values>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Field ref={field.ref} label={label} error={fieldState.error?.message}>
          <ChoiceGroup
            label={label}
            choices={choices}
            value={field.value}
            onChange={field.onChange}
            isInvalid={fieldState.invalid}
          />
        </Field>
      )}
    />
  );
}
