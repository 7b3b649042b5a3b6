import { addMonths, formatMonth } from '@field-reporting/domain/statistics/months';
import { ActionIcon, Group, NativeSelect } from '@mantine/core';
import { IconChevronLeft, IconChevronRight } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale';

/** The arrow reaches earlier months. */
const LISTED_MONTH_COUNT = 60;

interface MonthPickerProps {
  month: string;
  currentMonth: string;
  onChange: (month: string) => void;
}

export function MonthPicker({ month, currentMonth, onChange }: MonthPickerProps): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const listedMonths = Array.from({ length: LISTED_MONTH_COUNT }, (_, index) => addMonths(currentMonth, -index));
  const options = [...new Set([...listedMonths, month])].map((value) => ({ value, label: formatMonth(value, locale) }));
  return (
    <Group gap={6} wrap="nowrap">
      <ActionIcon
        variant="default"
        size={36}
        aria-label={t('statistics.previousMonth')}
        onClick={() => onChange(addMonths(month, -1))}
      >
        <IconChevronLeft size={18} />
      </ActionIcon>
      <NativeSelect
        aria-label={t('statistics.month')}
        data={options}
        value={month}
        onChange={(event) => onChange(event.currentTarget.value)}
      />
      <ActionIcon
        variant="default"
        size={36}
        aria-label={t('statistics.nextMonth')}
        disabled={month >= currentMonth}
        onClick={() => onChange(addMonths(month, 1))}
      >
        <IconChevronRight size={18} />
      </ActionIcon>
    </Group>
  );
}
