import { canReadInjuries } from '@field-reporting/domain/follow-up/rules';
import { EVENT_TYPES } from '@field-reporting/domain/reports/qhsse-event';
import { REPORT_STATUSES } from '@field-reporting/domain/reports/report';
import { REPORT_TYPES } from '@field-reporting/domain/reports/report-content';
import { COVERAGE_PROBLEMS, type ReportFilter } from '@field-reporting/domain/reports/report-filter';
import { DateSchema } from '@field-reporting/domain/validation/primitives';
import { Checkbox, type ComboboxItem, Group, NativeSelect, SimpleGrid, Stack } from '@mantine/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import * as v from 'valibot';
import { ErrorAlert } from '../../components/error-alert';
import { useLocationOptions, useMemberOptions } from '../queries';
import { useActor } from '../use-actor';
import { DebouncedInput } from './debounced-input';
import type { FilterProps } from './use-report-filter';

export const FILTER_FLAGS = ['isHighPotential', 'hasUnclassifiedInjury', 'hasOverdueAction'] as const;

type SelectName = 'type' | 'eventType' | 'locationId' | 'authorId' | 'coverage';

export function FilterFields({ filter, onChange }: FilterProps): ReactNode {
  const { t } = useTranslation();
  const { role } = useActor();
  const locationsQuery = useLocationOptions();
  const membersQuery = useMemberOptions();
  const flags = FILTER_FLAGS.filter((flag) => flag !== 'hasUnclassifiedInjury' || canReadInjuries(role));
  const { fromDate, toDate } = filter;

  function setParameter(name: keyof ReportFilter, value: string | string[]): void {
    onChange({ ...filter, [name]: value });
  }

  // A date input reports a half-typed year as a date such as 0002-01-08.
  function setDate(name: 'fromDate' | 'toDate', value: string): void {
    if (value === '' || v.is(DateSchema, value)) setParameter(name, value);
  }

  function setFlags(checkedFlags: string[]): void {
    const parameters = flags.map((flag) => [flag, checkedFlags.includes(flag) ? 'true' : undefined] as const);
    onChange({ ...filter, ...Object.fromEntries(parameters) });
  }

  function renderSelect(name: SelectName, options: ComboboxItem[] = []): ReactNode {
    return (
      <NativeSelect
        label={t(`reportList.filter.${name}`)}
        data={[{ value: '', label: t('reportList.any') }, ...options]}
        value={filter[name] ?? ''}
        onChange={(event) => setParameter(name, event.currentTarget.value)}
      />
    );
  }

  return (
    <Stack>
      <ErrorAlert error={locationsQuery.error ?? membersQuery.error} />
      <SimpleGrid cols={{ base: 1, xs: 2, lg: 4 }} verticalSpacing="sm">
        {renderSelect(
          'type',
          REPORT_TYPES.map((value) => ({ value, label: t(`labels.reportType.${value}`) })),
        )}
        {renderSelect(
          'eventType',
          EVENT_TYPES.map((value) => ({ value, label: t(`labels.eventType.${value}`) })),
        )}
        {renderSelect('locationId', locationsQuery.data)}
        {renderSelect('authorId', membersQuery.data)}
        <DebouncedInput
          type="date"
          label={t('common.from')}
          value={fromDate}
          onChange={(value) => setDate('fromDate', value)}
        />
        <DebouncedInput
          type="date"
          label={t('common.to')}
          value={toDate}
          error={fromDate && toDate && toDate < fromDate && t('reportList.datesReversed')}
          onChange={(value) => setDate('toDate', value)}
        />
        {renderSelect(
          'coverage',
          COVERAGE_PROBLEMS.map((value) => ({ value, label: t(`reportList.coverage.${value}`) })),
        )}
      </SimpleGrid>
      <Checkbox.Group
        label={t('common.status')}
        value={[filter.status ?? []].flat()}
        onChange={(statuses) => setParameter('status', statuses)}
      >
        <Group mt={6}>
          {REPORT_STATUSES.map((status) => (
            <Checkbox key={status} value={status} label={t(`labels.reportStatus.${status}`)} />
          ))}
        </Group>
      </Checkbox.Group>
      <Checkbox.Group
        label={t('reportList.filter.flags')}
        value={flags.filter((flag) => filter[flag])}
        onChange={setFlags}
      >
        <Group mt={6}>
          {flags.map((flag) => (
            <Checkbox key={flag} value={flag} label={t(`reportList.flags.${flag}`)} />
          ))}
        </Group>
      </Checkbox.Group>
    </Stack>
  );
}
