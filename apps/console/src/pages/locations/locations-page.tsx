import type { AdminLocation } from '@field-reporting/domain/admin/projects';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useLocations } from '../../api/admin-queries';
import { useProject } from '../../api/viewer';
import { CreateButton } from '../../components/create-button';
import { formatNumber } from '../../components/format-number';
import { Page } from '../../components/page';
import { QueryContent } from '../../components/query-content';
import { ArchivableTable } from '../../components/table/archivable-table';
import type { Column } from '../../components/table/record-table';
import { useLocale } from '../../i18n/use-locale';
import { ImportButton } from '../../imports/import-button';
import { EmptySection } from '../projects/empty-section';
import { NextStep } from '../projects/setup-guide';
import { LocationDialog } from './location-dialog';

export function LocationsPage(): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const project = useProject();
  const listPath = `/admin/projects/${project.id}/locations`;
  const locationsQuery = useLocations(project.id);
  const [dialog, setDialog] = useState<{ location?: AdminLocation } | null>(null);

  const columns: Column<AdminLocation>[] = [
    { header: t('locations.kind'), getText: ({ kind }) => t(`labels.locationKind.${kind}`) },
    { header: t('common.latitude'), kind: 'number', getText: ({ lat }) => formatNumber(lat, locale, 5) },
    { header: t('common.longitude'), kind: 'number', getText: ({ lon }) => formatNumber(lon, locale, 5) },
  ];

  return (
    <Page
      title={t('locations.title')}
      description={t('locations.description')}
      actions={
        <>
          <ImportButton kind="locations" projectId={project.id} />
          <CreateButton label={t('locations.create')} onClick={() => setDialog({})} />
        </>
      }
    >
      <NextStep currentSection="locations" />
      <QueryContent query={locationsQuery}>
        {(locations) => (
          <ArchivableTable
            listPath={listPath}
            rows={locations}
            columns={columns}
            empty={<EmptySection section="locations" />}
            onEdit={(location) => setDialog({ location })}
          />
        )}
      </QueryContent>
      {dialog && <LocationDialog listPath={listPath} location={dialog.location} onClose={() => setDialog(null)} />}
    </Page>
  );
}
