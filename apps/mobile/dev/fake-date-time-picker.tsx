import { DateSchema, TimeSchema } from '@field-reporting/domain/validation/primitives';
import type { ReactElement } from 'react';
import * as v from 'valibot';
import type { DateTimePickerProps } from '../src/platform/adapters';
import { Input } from '../src/ui/input';

/** Takes the value as typed text, and closes as soon as that is a date or a time. */
export function FakeDateTimePicker({ mode, label, value, onChange, onClose }: DateTimePickerProps): ReactElement {
  function changeText(text: string): void {
    if (!v.is(mode === 'date' ? DateSchema : TimeSchema, text)) return;
    onChange(text);
    onClose();
  }
  return (
    <Input
      testID="date-time-picker"
      label={`${label} (${mode})`}
      placeholder={value}
      autoFocus
      onChangeText={changeText}
      onSubmitEditing={onClose}
    />
  );
}
