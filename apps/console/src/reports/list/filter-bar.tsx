import type { ReportFilter } from '@field-reporting/domain/reports/report-filter';
import { formatDate } from '@field-reporting/domain/time';
import { Button, type ComboboxItem, Group, Stack } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { IconAdjustmentsHorizontal, IconSearch, IconX } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocale } from '../../i18n/use-locale';
import { useLocationOptions, useMemberOptions } from '../queries';
import { DebouncedInput } from './debounced-input';
import { FILTER_FLAGS, FilterFields } from './filter-fields';
import type { FilterProps } from './use-report-filter';

type Criterion = [name: keyof ReportFilter, label: string | undefined];

/** Returns a label for each parameter that is set, except the search text. */
function useCriteria(filter: ReportFilter): Criterion[] {
  const { t } = useTranslation();
  const locale = useLocale();
  const locationOptions = useLocationOptions().data;
  const memberOptions = useMemberOptions().data;
  const { type, eventType, status = [], fromDate, toDate, locationId, authorId, coverage } = filter;

  // An archived location or a former member is not among the options.
  function getOptionLabel(name: 'locationId' | 'authorId', options: ComboboxItem[] = []): string {
    return options.find(({ value }) => value === filter[name])?.label ?? t(`reportList.filter.${name}`);
  }

  const criteria: Criterion[] = [
    ['type', type && t(`labels.reportType.${type}`)],
    ['eventType', eventType && t(`labels.eventType.${eventType}`)],
    [
      'status',
      [status]
        .flat()
        .map((value) => t(`labels.reportStatus.${value}`))
        .join(', '),
    ],
    ['locationId', locationId && getOptionLabel('locationId', locationOptions)],
    ['authorId', authorId && getOptionLabel('authorId', memberOptions)],
    ['fromDate', fromDate && `${t('common.from')} ${formatDate(fromDate, locale)}`],
    ['toDate', toDate && `${t('common.to')} ${formatDate(toDate, locale)}`],
    ['coverage', coverage && t(`reportList.coverage.${coverage}`)],
    ...FILTER_FLAGS.map((flag): Criterion => [flag, filter[flag] && t(`reportList.flags.${flag}`)]),
  ];
  return criteria.filter(([, label]) => label);
}

export function FilterBar({ filter, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const [isExpanded, fields] = useDisclosure();
  const criteria = useCriteria(filter);
  return (
    <Stack role="search" p="md">
      <Group gap="xs" wrap="nowrap">
        <DebouncedInput
          type="search"
          flex={1}
          maxLength={200}
          aria-label={t('common.search')}
          placeholder={t('reportList.searchHint')}
          leftSection={<IconSearch size={16} />}
          value={filter.text}
          onChange={(text) => onChange({ ...filter, text })}
        />
        <Button
          variant={isExpanded ? 'light' : 'default'}
          leftSection={<IconAdjustmentsHorizontal size={18} />}
          aria-expanded={isExpanded}
          onClick={fields.toggle}
        >
          {t('reportList.filters')}
        </Button>
      </Group>
      {isExpanded && <FilterFields filter={filter} onChange={onChange} />}
      {criteria.length > 0 && (
        <Group gap={6}>
          {criteria.map(([name, label]) => (
            <Button
              key={name}
              variant="light"
              size="xs"
              maw="100%"
              rightSection={<IconX size={14} />}
              aria-label={t('reportList.removeFilter', { label })}
              onClick={() => onChange({ ...filter, [name]: undefined })}
            >
              {label}
            </Button>
          ))}
          <Button variant="subtle" size="xs" onClick={() => onChange({})}>
            {t('reportList.clearFilters')}
          </Button>
        </Group>
      )}
    </Stack>
  );
}
