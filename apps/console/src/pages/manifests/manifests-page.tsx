import type { Manifest } from '@field-reporting/domain/plans';
import { formatTimestamp, getProjectDate } from '@field-reporting/domain/time';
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
import { ManifestDialog } from './manifest-dialog';

export function ManifestsPage(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const { id: projectId, timezone } = useProject();
  const listPath = `/admin/projects/${projectId}/manifests`;
  const dateFilter = useDateFilter(useToday());
  const manifestsQuery = useItemsInRange<Manifest>(listPath, dateFilter.range);
  const [dialog, setDialog] = useState<{ manifest?: Manifest } | null>(null);

  const columns: Column<Manifest>[] = [
    { header: t('manifests.vessel'), kind: 'name', getText: (row) => row.vesselName },
    {
      header: t('manifests.departure'),
      kind: 'date',
      getText: (row) => formatTimestamp(row.departAt, timezone, locale),
    },
    { header: t('manifests.return'), kind: 'date', getText: (row) => formatTimestamp(row.returnAt, timezone, locale) },
    { header: t('manifests.onBoard'), kind: 'number', getText: (row) => String(row.personIds.length) },
    usePeopleColumn(t('common.people'), (row) => row.personIds),
  ];

  return (
    <Page
      title={t('manifests.title')}
      description={`${t('manifests.description')} ${t('common.timesInZone', { timezone })}`}
      actions={
        <>
          <ImportButton kind="manifests" projectId={projectId} />
          <CreateButton label={t('manifests.create')} onClick={() => setDialog({})} />
        </>
      }
    >
      <QueryContent query={manifestsQuery}>
        {(manifests) => (
          <ScheduleTable
            listPath={listPath}
            rows={manifests.map((manifest) => ({ ...manifest, date: getProjectDate(manifest.departAt, timezone) }))}
            columns={columns}
            dateFilter={dateFilter}
            empty={<EmptySection section="manifests" />}
            getName={(manifest) => manifest.vesselName}
            onEdit={(manifest) => setDialog({ manifest })}
          />
        )}
      </QueryContent>
      {dialog && (
        <ManifestDialog
          listPath={listPath}
          manifest={dialog.manifest}
          onSaved={dateFilter.includeDate}
          onClose={() => setDialog(null)}
        />
      )}
    </Page>
  );
}
