import { parseDecimal } from '@field-reporting/domain/validation/parse-decimal';
import { type ReactElement, useState } from 'react';
import { Controller, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useLocale } from '../../i18n/use-locale';
import { Field } from '../../ui/field';
import { IconBadge } from '../../ui/icon-badge';
import { Input } from '../../ui/input';
import { Row } from '../../ui/layout';
import { Touchable } from '../../ui/touchable';
import type { FieldProps } from './field-props';

/** Text that is not a number stays text, so that validation refuses it and a snapshot keeps it. */
type NumberValue = number | string | null;

function parseNumberValue(text: string): NumberValue {
  return text.trim() === '' ? null : (parseDecimal(text) ?? text);
}

interface StepperProps {
  label: string;
  value: NumberValue;
  onChange: (value: NumberValue) => void;
  isInvalid: boolean;
  step?: number;
  isDecimal?: boolean;
}

function Stepper({ label, value, onChange, isInvalid, step = 1, isDecimal = false }: StepperProps): ReactElement {
  const { t } = useTranslation();
  const locale = useLocale();
  const [typedText, setTypedText] = useState('');
  // While the value is what was typed, show it as typed: `7,` must not jump back to `7`.
  const text =
    parseNumberValue(typedText) === value ? typedText : (value?.toLocaleString(locale, { useGrouping: false }) ?? '');

  function changeText(newText: string): void {
    setTypedText(newText);
    onChange(parseNumberValue(newText));
  }

  function addToValue(difference: number): void {
    const sum = (typeof value === 'number' ? value : 0) + difference;
    onChange(Math.max(0, Number(sum.toFixed(2))));
  }

  return (
    <Row>
      <Touchable label={t('forms.decrease', { label })} onPress={() => addToValue(-step)}>
        <IconBadge icon="minus" size={52} />
      </Touchable>
      <Input
        label={label}
        value={text}
        onChangeText={changeText}
        isInvalid={isInvalid}
        inputMode={isDecimal ? 'decimal' : 'numeric'}
        selectTextOnFocus
        style={styles.input}
      />
      <Touchable label={t('forms.increase', { label })} onPress={() => addToValue(step)}>
        <IconBadge icon="plus" size={52} />
      </Touchable>
    </Row>
  );
}

type Props<Values extends FieldValues> = FieldProps<Values> & Pick<StepperProps, 'step' | 'isDecimal'>;

export function NumberField<Values extends FieldValues>({
  control,
  name,
  label,
  ...stepperProps
}: Props<Values>): ReactElement {
  return (
    <Controller
      control={control}
      name={name}
      render={({ field, fieldState }) => (
        <Field ref={field.ref} label={label} error={fieldState.error?.message}>
          <Stepper
            label={label}
            value={field.value}
            onChange={field.onChange}
            isInvalid={fieldState.invalid}
            {...stepperProps}
          />
        </Field>
      )}
    />
  );
}

const styles = StyleSheet.create({ input: { flex: 1, minWidth: 0, textAlign: 'center', fontWeight: '600' } });
