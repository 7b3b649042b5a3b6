import type { DateRange } from '@field-reporting/domain/admin/records';
import { DateSchema } from '@field-reporting/domain/validation/primitives';
import { Group, Input, Text } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';

const ALL_DATES: DateRange = { from: '1000-01-01', to: '2999-12-31' };

export interface DateFilter {
  range: DateRange;
  fields: ReactNode;
  /** Widens the range if necessary, so that a record just saved on `date` is in the list. */
  includeDate: (date: string) => void;
}

/** The props of a dialog that writes to a list with a date filter. */
export interface DatedDialogProps {
  listPath: string;
  onSaved: DateFilter['includeDate'];
  onClose: () => void;
}

/** From and To fields for a list. An empty or half-typed date leaves that end of the range open. */
export function useDateFilter(initialFrom: string): DateFilter {
  const { t } = useTranslation();
  const [values, setValues] = useState({ from: initialFrom, to: '' });
  const range = {
    from: v.parse(v.fallback(DateSchema, ALL_DATES.from), values.from),
    to: v.parse(v.fallback(DateSchema, ALL_DATES.to), values.to),
  };

  function includeDate(date: string): void {
    setValues({ from: date < range.from ? date : values.from, to: date > range.to ? date : values.to });
  }

  const fields = (
    <Group gap="sm">
      {(['from', 'to'] as const).map((end) => (
        <Group key={end} component="label" gap="xs">
          <Text span size="sm" c="dimmed">
            {t(`common.${end}`)}
          </Text>
          <Input
            type="date"
            value={values[end]}
            onChange={(event) => setValues({ ...values, [end]: event.currentTarget.value })}
          />
        </Group>
      ))}
    </Group>
  );
  return { range, fields, includeDate };
}
