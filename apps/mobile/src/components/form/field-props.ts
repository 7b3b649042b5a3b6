import type { Control, FieldPath, FieldValues } from 'react-hook-form';

/** What every form field takes. Each subscribes to its own value, so a keystroke renders only that field. */
export interface FieldProps<Values extends FieldValues> {
  control: Control<Values>;
  name: FieldPath<Values>;
  label: string;
}
