import type { PlannedInspection } from '@field-reporting/domain/admin/inspections';
import { FIRST_SYNC_DAYS } from '@field-reporting/domain/sync';
import { compareNames } from '@field-reporting/domain/text';
import { addDays } from '@field-reporting/domain/time';
import { Button } from '@mantine/core';
import { IconArchive, IconPencil } from '@tabler/icons-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useItemsInRange } from '../../api/admin-queries';
import { useProject } from '../../api/viewer';
import { CreateButton } from '../../components/create-button';
import { IconButton } from '../../components/icon-button';
import { Page } from '../../components/page';
import { QueryContent } from '../../components/query-content';
import { RecordTable } from '../../components/table/record-table';
import { useArchive } from '../../components/table/use-archive';
import { useDateFilter } from '../../components/table/use-date-filter';
import { useToday } from '../../components/use-today';
import { EmptySection } from '../projects/empty-section';
import { NextStep } from '../projects/setup-guide';
import { InspectionDialog } from './inspection-dialog';
import { PlanDialog } from './plan-dialog';
import { ChangeDateDialog, ReassignDialog } from './reschedule-dialogs';
import { useInspectionColumns } from './use-inspection-columns';

type OpenDialog =
  | { type: 'plan' }
  | { type: 'edit'; inspection: PlannedInspection }
  | { type: 'changeDate' | 'reassign'; ids: string[] };

/** Open inspections come first, oldest on top, so that overdue work leads the list. */
function compareInspections(first: PlannedInspection, second: PlannedInspection): number {
  return (
    Number(second.isOpen) - Number(first.isOpen) ||
    first.date.localeCompare(second.date) ||
    compareNames(getRowName(first), getRowName(second))
  );
}

function getRowName({ locationName, title }: PlannedInspection): string {
  return `${locationName}, ${title}`;
}

export function InspectionsPage(): ReactNode {
  const { t } = useTranslation();
  const listPath = `/admin/projects/${useProject().id}/inspections`;
  const dateFilter = useDateFilter(addDays(useToday(), -FIRST_SYNC_DAYS));
  const inspectionsQuery = useItemsInRange<PlannedInspection>(listPath, dateFilter.range);
  const columns = useInspectionColumns();
  const setArchived = useArchive(listPath);
  const [dialog, setDialog] = useState<OpenDialog | null>(null);
  const dialogProps = { listPath, onSaved: dateFilter.includeDate, onClose: () => setDialog(null) };

  function renderRowActions(inspection: PlannedInspection): ReactNode {
    const subject = getRowName(inspection);
    return (
      <>
        <IconButton
          icon={IconPencil}
          label={t('common.edit')}
          subject={subject}
          onClick={() => setDialog({ type: 'edit', inspection })}
        />
        <IconButton
          icon={IconArchive}
          label={t('common.archive')}
          subject={subject}
          onClick={() => setArchived({ ids: [inspection.id], isArchived: true })}
        />
      </>
    );
  }

  function renderSelectionActions(inspections: PlannedInspection[]): ReactNode {
    const ids = inspections.map((inspection) => inspection.id);
    return (
      <>
        <Button variant="default" onClick={() => setDialog({ type: 'changeDate', ids })}>
          {t('inspections.changeDate')}
        </Button>
        <Button variant="default" onClick={() => setDialog({ type: 'reassign', ids })}>
          {t('inspections.reassign')}
        </Button>
        <Button variant="default" onClick={() => setArchived({ ids, isArchived: true })}>
          {t('common.archive')}
        </Button>
      </>
    );
  }

  return (
    <Page
      title={t('inspections.title')}
      description={t('inspections.description')}
      actions={<CreateButton label={t('inspections.plan')} onClick={() => setDialog({ type: 'plan' })} />}
    >
      <NextStep currentSection="inspections" />
      <QueryContent query={inspectionsQuery}>
        {(inspections) => (
          <RecordTable
            rows={inspections.toSorted(compareInspections)}
            columns={columns}
            filters={dateFilter.fields}
            empty={<EmptySection section="inspections" />}
            renderActions={renderRowActions}
            selection={{ getRowName, renderActions: renderSelectionActions }}
          />
        )}
      </QueryContent>
      {dialog?.type === 'plan' && <PlanDialog {...dialogProps} />}
      {dialog?.type === 'edit' && <InspectionDialog {...dialogProps} inspection={dialog.inspection} />}
      {dialog?.type === 'changeDate' && <ChangeDateDialog {...dialogProps} ids={dialog.ids} />}
      {dialog?.type === 'reassign' && <ReassignDialog {...dialogProps} ids={dialog.ids} />}
    </Page>
  );
}
