import { Checkbox, Group } from '@mantine/core';
import { IconArchive, IconArchiveOff, IconPencil } from '@tabler/icons-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '../icon-button';
import { StatusBadge } from '../status-badge';
import { type Column, RecordTable } from './record-table';
import { useArchive } from './use-archive';

interface ArchivableTableProps<Row> {
  listPath: string;
  rows: Row[];
  /** The columns after the name. */
  columns: Column<Row>[];
  empty: ReactNode;
  onEdit: (row: Row) => void;
}

/** A table of named records that can be archived and restored: locations and checklists. */
export function ArchivableTable<Row extends { id: string; name: string; isArchived: boolean }>({
  listPath,
  rows,
  columns,
  empty,
  onEdit,
}: ArchivableTableProps<Row>): ReactNode {
  const { t } = useTranslation();
  const [showsArchived, setShowsArchived] = useState(false);
  const setArchived = useArchive(listPath);
  const nameColumn: Column<Row> = {
    header: t('common.name'),
    kind: 'name',
    getText: (row) => row.name,
    render: (row) => (
      <Group gap="xs">
        {row.name}
        {row.isArchived && <StatusBadge icon={IconArchive} color="gray" label={t('common.archived')} />}
      </Group>
    ),
  };
  return (
    <RecordTable
      rows={rows.filter((row) => showsArchived || !row.isArchived)}
      columns={[nameColumn, ...columns]}
      empty={empty}
      filters={
        rows.some((row) => row.isArchived) && (
          <Checkbox
            label={t('common.showArchived')}
            checked={showsArchived}
            onChange={() => setShowsArchived(!showsArchived)}
          />
        )
      }
      renderActions={(row) => (
        <>
          <IconButton icon={IconPencil} label={t('common.edit')} subject={row.name} onClick={() => onEdit(row)} />
          <IconButton
            icon={row.isArchived ? IconArchiveOff : IconArchive}
            label={t(row.isArchived ? 'common.restore' : 'common.archive')}
            subject={row.name}
            onClick={() => setArchived({ ids: [row.id], isArchived: !row.isArchived })}
          />
        </>
      )}
    />
  );
}
