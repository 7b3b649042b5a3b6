import { formatDate } from '@field-reporting/domain/time';
import type { WeatherDay } from '@field-reporting/domain/weather/weather';
import { IconPencil, IconTrash } from '@tabler/icons-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useItemsInRange } from '../../api/admin-queries';
import { sendRequest } from '../../api/client';
import { useProject } from '../../api/viewer';
import { ConfirmDialog } from '../../components/confirm-dialog';
import { CreateButton } from '../../components/create-button';
import { formatNumber } from '../../components/format-number';
import { IconButton } from '../../components/icon-button';
import { Page } from '../../components/page';
import { QueryContent } from '../../components/query-content';
import { type Column, RecordTable } from '../../components/table/record-table';
import { useDateFilter } from '../../components/table/use-date-filter';
import { useToday } from '../../components/use-today';
import { useLocale } from '../../i18n/use-locale';
import { ImportButton } from '../../imports/import-button';
import { EmptySection } from '../projects/empty-section';
import { MEASUREMENTS } from './measurements';
import { WeatherDialog } from './weather-dialog';

type OpenDialog = { type: 'edit'; day?: WeatherDay } | { type: 'delete'; day: WeatherDay };

export function WeatherPage(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const project = useProject();
  const listPath = `/admin/projects/${project.id}/weather`;
  const dateFilter = useDateFilter(useToday());
  const daysQuery = useItemsInRange<WeatherDay>(listPath, dateFilter.range);
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const closeDialog = (): void => setDialog(null);
  const formatDay = (day: WeatherDay): string => formatDate(day.date, locale);

  const columns: Column<WeatherDay>[] = [
    { header: t('labels.field.date'), kind: 'name', getText: formatDay },
    { header: t('weather.conditions'), getText: (day) => day.conditions ?? '–' },
    ...MEASUREMENTS.map(({ field, decimalCount }): Column<WeatherDay> => ({
      header: t(`weather.${field}`),
      kind: 'number',
      getText: (day) => formatNumber(day[field], locale, decimalCount),
    })),
  ];

  return (
    <Page
      title={t('weather.title')}
      description={t('weather.description')}
      actions={
        <>
          <ImportButton kind="weather" projectId={project.id} />
          <CreateButton label={t('weather.create')} onClick={() => setDialog({ type: 'edit' })} />
        </>
      }
    >
      <QueryContent query={daysQuery}>
        {(days) => (
          <RecordTable
            rows={days.map((day) => ({ ...day, id: day.date }))}
            columns={columns}
            filters={dateFilter.fields}
            empty={<EmptySection section="weather" />}
            renderActions={(day) => (
              <>
                <IconButton
                  icon={IconPencil}
                  label={t('common.edit')}
                  subject={formatDay(day)}
                  onClick={() => setDialog({ type: 'edit', day })}
                />
                <IconButton
                  icon={IconTrash}
                  label={t('weather.delete')}
                  subject={formatDay(day)}
                  onClick={() => setDialog({ type: 'delete', day })}
                />
              </>
            )}
          />
        )}
      </QueryContent>
      {dialog?.type === 'edit' && (
        <WeatherDialog listPath={listPath} day={dialog.day} onSaved={dateFilter.includeDate} onClose={closeDialog} />
      )}
      {dialog?.type === 'delete' && (
        <ConfirmDialog
          title={t('weather.deleteTitle', { date: formatDay(dialog.day) })}
          message={t('weather.deleteHint')}
          confirmLabel={t('weather.delete')}
          onConfirm={() => sendRequest('DELETE', `${listPath}/${dialog.day.date}`)}
          onClose={closeDialog}
        />
      )}
    </Page>
  );
}
