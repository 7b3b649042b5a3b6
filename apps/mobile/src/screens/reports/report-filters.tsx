import { canSubmitReport } from '@field-reporting/domain/permissions';
import { REPORT_TYPES } from '@field-reporting/domain/reports/report-content';
import { addDays } from '@field-reporting/domain/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useDayFormatter } from '../../components/dates/use-day-formatter';
import { DateTimeRow } from '../../components/form/date-time-row';
import { LocationList } from '../../components/form/location-picker';
import { REPORT_TYPE_ICONS } from '../../components/reports/report-icons';
import type { ReportFilter } from '../../database/stored-reports';
import { listLocations } from '../../database/synced/reference-data';
import { useProject } from '../../state/contexts';
import { useToday } from '../../state/use-now';
import { useProjectQuery } from '../../state/use-project-query';
import { Field } from '../../ui/field';
import { Column, Row } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { SPACING } from '../../ui/theme';
import { FilterButton } from './filter-button';

interface Props {
  filter: ReportFilter;
  /** Receives the changed fields alone. */
  onChange: (changes: ReportFilter) => void;
}

function TypeFilter({ filter, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const { role } = useProject();
  return (
    <FilterButton
      label={t('labels.field.type')}
      valueText={filter.type && t(`labels.reportType.${filter.type}`)}
      onClear={() => onChange({ type: undefined })}
      renderChoices={(closePage) => (
        <ScrollView>
          {REPORT_TYPES.filter((type) => canSubmitReport(role, type)).map((type) => (
            <ListRow
              key={type}
              icon={REPORT_TYPE_ICONS[type]}
              title={t(`labels.reportType.${type}`)}
              onPress={() => {
                onChange({ type });
                closePage();
              }}
            />
          ))}
        </ScrollView>
      )}
    />
  );
}

function DateFilter({ filter: { fromDate, toDate }, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const today = useToday();
  const formatDay = useDayFormatter();
  const presets = [
    { label: t('common.today'), fromDate: today, toDate: today },
    { label: t('common.yesterday'), fromDate: addDays(today, -1), toDate: addDays(today, -1) },
    { label: t('reports.lastDays', { total: 7 }), fromDate: addDays(today, -6), toDate: today },
    { label: t('reports.lastDays', { total: 30 }), fromDate: addDays(today, -29), toDate: today },
  ];

  function formatRange(): string | undefined {
    if (!fromDate || !toDate) return undefined;
    if (fromDate === toDate) return formatDay(fromDate);
    const preset = presets.find((candidate) => candidate.fromDate === fromDate && candidate.toDate === toDate);
    return preset?.label ?? `${formatDay(fromDate)} – ${formatDay(toDate)}`;
  }

  /** One date alone selects that day, and two select the days between them in either order. */
  function selectRange(date: string, otherDate = date): void {
    onChange(date < otherDate ? { fromDate: date, toDate: otherDate } : { fromDate: otherDate, toDate: date });
  }

  return (
    <FilterButton
      label={t('labels.field.date')}
      valueText={formatRange()}
      onClear={() => onChange({ fromDate: undefined, toDate: undefined })}
      renderChoices={(closePage) => (
        <ScrollView>
          {presets.map(({ label, ...range }) => (
            <ListRow
              key={label}
              icon={range.fromDate === range.toDate ? 'calendar-today' : 'calendar-range'}
              title={label}
              onPress={() => {
                onChange(range);
                closePage();
              }}
            />
          ))}
          <Column style={{ padding: SPACING.lg }}>
            <Field label={t('reports.dateRange')}>
              <DateTimeRow
                inputs={[
                  {
                    mode: 'date',
                    label: t('reports.fromDate'),
                    icon: 'calendar-start',
                    value: fromDate ?? null,
                    onChange: (date) => selectRange(date, toDate),
                  },
                  {
                    mode: 'date',
                    label: t('reports.toDate'),
                    icon: 'calendar-end',
                    value: toDate ?? null,
                    onChange: (date) => selectRange(date, fromDate),
                  },
                ]}
              />
            </Field>
          </Column>
        </ScrollView>
      )}
    />
  );
}

function LocationFilter({ filter: { locationId }, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const locations = useProjectQuery(['locations'], listLocations) ?? [];
  return (
    <FilterButton
      label={t('labels.field.location')}
      valueText={locationId && (locations.find(({ id }) => id === locationId)?.name ?? t('forms.removedLocation'))}
      onClear={() => onChange({ locationId: undefined })}
      renderChoices={(closePage) => (
        <LocationList
          locations={locations}
          locationId={locationId ?? null}
          onSelect={(selectedId) => {
            onChange({ locationId: selectedId });
            closePage();
          }}
        />
      )}
    />
  );
}

export function ReportFilters(props: Props): ReactElement {
  return (
    <Row isWrapping>
      <TypeFilter {...props} />
      <DateFilter {...props} />
      <LocationFilter {...props} />
    </Row>
  );
}
