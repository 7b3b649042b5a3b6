import type { Answers } from '@field-reporting/domain/reports/checklist';
import { useSyncExternalStore } from 'react';
import type { InspectionEditor } from '../../services/inspections/inspection-editor';

/** Re-renders only when `selectValue` returns another value, so it must not build an object. */
export function useAnswers<Value>({ answers }: InspectionEditor, selectValue: (answers: Answers) => Value): Value {
  return useSyncExternalStore(answers.subscribe, () => selectValue(answers.getValue()));
}
