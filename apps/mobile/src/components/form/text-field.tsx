import type { ReactElement } from 'react';
import { Controller, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { Field } from '../../ui/field';
import { Input } from '../../ui/input';
import type { FieldProps } from './field-props';

type Props<Values extends FieldValues> = FieldProps<Values> & TextInputProps & { isOptional?: boolean };

export function TextField<Values extends FieldValues>({
  control,
  name,
  label,
  isOptional = false,
  ...inputProps
}: Props<Values>): ReactElement {
  const { t } = useTranslation();
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Field
          ref={field.ref}
          label={label}
          note={isOptional ? t('forms.optional') : undefined}
          error={fieldState.error?.message}
        >
          <Input
            label={label}
            value={field.value ?? ''}
            onChangeText={field.onChange}
            onBlur={field.onBlur}
            isInvalid={fieldState.invalid}
            {...inputProps}
          />
        </Field>
      )}
    />
  );
}
