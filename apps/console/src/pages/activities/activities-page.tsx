import type { PlannedActivity } from '@field-reporting/domain/plans';
import { formatDate } from '@field-reporting/domain/time';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useItemsInRange } from '../../api/admin-queries';
import { useProject } from '../../api/viewer';
import { CreateButton } from '../../components/create-button';
import { Page } from '../../components/page';
import { QueryContent } from '../../components/query-content';
import type { Column } from '../../components/table/record-table';
import { ScheduleTable } from '../../components/table/schedule-table';
import { useDateFilter } from '../../components/table/use-date-filter';
import { usePeopleColumn } from '../../components/table/use-people-column';
import { useToday } from '../../components/use-today';
import { useLocale } from '../../i18n/use-locale';
import { ImportButton } from '../../imports/import-button';
import { EmptySection } from '../projects/empty-section';
import { ActivityDialog } from './activity-dialog';

export function ActivitiesPage(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { id: projectId, timezone } = useProject();
  const listPath = `/admin/projects/${projectId}/activities`;
  const dateFilter = useDateFilter(useToday());
  const activitiesQuery = useItemsInRange<PlannedActivity>(listPath, dateFilter.range);
  const [dialog, setDialog] = useState<{ activity?: PlannedActivity } | null>(null);

  const columns: Column<PlannedActivity>[] = [
    { header: t('labels.field.date'), kind: 'date', getText: (row) => formatDate(row.date, locale) },
    { header: t('activities.time'), kind: 'date', getText: (row) => `${row.startTime}–${row.endTime}` },
    { header: t('labels.field.title'), kind: 'name', getText: (row) => row.title },
    { header: t('labels.field.location'), getText: (row) => row.locationName },
    usePeopleColumn(t('common.people'), (row) => row.userIds),
  ];

  return (
    <Page
      title={t('activities.title')}
      description={`${t('activities.description')} ${t('common.timesInZone', { timezone })}`}
      actions={
        <>
          <ImportButton kind="activities" projectId={projectId} />
          <CreateButton label={t('activities.create')} onClick={() => setDialog({})} />
        </>
      }
    >
      <QueryContent query={activitiesQuery}>
        {(activities) => (
          <ScheduleTable
            listPath={listPath}
            rows={activities}
            columns={columns}
            dateFilter={dateFilter}
            empty={<EmptySection section="activities" />}
            getName={(activity) => activity.title}
            onEdit={(activity) => setDialog({ activity })}
          />
        )}
      </QueryContent>
      {dialog && (
        <ActivityDialog
          listPath={listPath}
          activity={dialog.activity}
          onSaved={dateFilter.includeDate}
          onClose={() => setDialog(null)}
        />
      )}
    </Page>
  );
}
