import type { Checklist } from '@field-reporting/domain/admin/inspections';
import { Text } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useChecklists } from '../../api/admin-queries';
import { useProject } from '../../api/viewer';
import { CreateButton } from '../../components/create-button';
import { Page } from '../../components/page';
import { QueryContent } from '../../components/query-content';
import { ArchivableTable } from '../../components/table/archivable-table';
import type { Column } from '../../components/table/record-table';
import { ImportButton } from '../../imports/import-button';
import { EmptySection } from '../projects/empty-section';
import { NextStep } from '../projects/setup-guide';
import { ChecklistDialog } from './checklist-dialog';

export function ChecklistsPage(): ReactNode {
  const { t } = useTranslation();
  const project = useProject();
  const listPath = `/admin/projects/${project.id}/checklists`;
  const checklistsQuery = useChecklists(project.id);
  const [dialog, setDialog] = useState<{ checklist?: Checklist } | null>(null);

  const columns: Column<Checklist>[] = [
    { header: t('checklists.points'), kind: 'number', getText: ({ pointLabels }) => String(pointLabels.length) },
    {
      header: t('checklists.firstPoints'),
      getText: ({ pointLabels }) => pointLabels.join(' '),
      render: ({ pointLabels }) => (
        <Text size="sm" c="dimmed" maw={520} lineClamp={1}>
          {pointLabels.slice(0, 5).join(' · ')}
        </Text>
      ),
    },
  ];

  return (
    <Page
      title={t('checklists.title')}
      description={t('checklists.description')}
      actions={
        <>
          <ImportButton kind="checklist" projectId={project.id} />
          <CreateButton label={t('checklists.create')} onClick={() => setDialog({})} />
        </>
      }
    >
      <NextStep currentSection="checklists" />
      <QueryContent query={checklistsQuery}>
        {(checklists) => (
          <ArchivableTable
            listPath={listPath}
            rows={checklists}
            columns={columns}
            empty={<EmptySection section="checklists" />}
            onEdit={(checklist) => setDialog({ checklist })}
          />
        )}
      </QueryContent>
      {dialog && <ChecklistDialog listPath={listPath} checklist={dialog.checklist} onClose={() => setDialog(null)} />}
    </Page>
  );
}
