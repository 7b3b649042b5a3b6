import { MAX_BATCH_SIZE } from '@field-reporting/domain/admin/records';
import { Checkbox, Group, Paper, Table, Text, VisuallyHidden } from '@mantine/core';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { matchesSearch, SearchInput } from '../search-input';
import { getCheckboxProps } from '../selection';
import classes from './record-table.module.css';
import { PAGE_ROW_COUNT, TableFooter } from './table-footer';

export interface Column<Row> {
  header: string;
  /** The text that the search looks in, and that the cell shows unless it has `render`. */
  getText: (row: Row) => string;
  render?: (row: Row) => ReactNode;
  /** `name` is bold, `number` is right-aligned, and `date` never wraps. */
  kind?: 'name' | 'number' | 'date';
}

interface RecordTableProps<Row> {
  rows: Row[];
  columns: Column<Row>[];
  filters?: ReactNode;
  /** Replaces the table while there are no rows. */
  empty?: ReactNode;
  renderActions?: (row: Row) => ReactNode;
  /** Gives each row a checkbox. Rows that the search hides do not count as selected. */
  selection?: { getRowName: (row: Row) => string; renderActions: (rows: Row[]) => ReactNode };
}

export function RecordTable<Row extends { id: string }>({
  rows,
  columns,
  filters,
  empty,
  renderActions,
  selection,
}: RecordTableProps<Row>): ReactNode {
  const { t } = useTranslation();
  const [search, setSearch] = useState('');
  const [requestedPage, setRequestedPage] = useState(1);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);

  const matches = search
    ? rows.filter((row) =>
        matchesSearch(
          columns.map((column) => column.getText(row)),
          search,
        ),
      )
    : rows;
  const page = Math.min(requestedPage, Math.ceil(matches.length / PAGE_ROW_COUNT));
  const pageRows = matches.slice((page - 1) * PAGE_ROW_COUNT, page * PAGE_ROW_COUNT);
  const selectedIdSet = new Set(selectedIds);
  const selectedRows = matches.filter((row) => selectedIdSet.has(row.id));

  if (rows.length === 0 && !filters) return <Paper>{empty}</Paper>;
  return (
    <Paper className={classes.card}>
      <Group className={classes.toolbar} justify="space-between">
        <SearchInput value={search} onChange={setSearch} />
        {filters}
      </Group>
      {rows.length === 0 && empty}
      {rows.length > 0 && matches.length === 0 && (
        <Text c="dimmed" ta="center" p="xl" role="status">
          {t('common.noMatches')}
        </Text>
      )}
      {matches.length > 0 && (
        <>
          <Table.ScrollContainer minWidth={640} type="native">
            <Table highlightOnHover horizontalSpacing="md" verticalSpacing={8} tabularNums>
              <Table.Thead className={classes.head}>
                <Table.Tr>
                  {selection && (
                    <Table.Td className={classes.checkbox}>
                      <Checkbox
                        aria-label={t('common.selectAll')}
                        {...getCheckboxProps(matches, selectedIds, setSelectedIds)}
                      />
                    </Table.Td>
                  )}
                  {columns.map(({ header, kind }) => (
                    <Table.Th key={header} data-kind={kind}>
                      {header}
                    </Table.Th>
                  ))}
                  {renderActions && (
                    <Table.Th pos="relative">
                      <VisuallyHidden>{t('common.actions')}</VisuallyHidden>
                    </Table.Th>
                  )}
                </Table.Tr>
              </Table.Thead>
              <Table.Tbody>
                {pageRows.map((row) => (
                  <Table.Tr key={row.id}>
                    {selection && (
                      <Table.Td className={classes.checkbox}>
                        <Checkbox
                          aria-label={t('common.select', { name: selection.getRowName(row) })}
                          {...getCheckboxProps([row], selectedIds, setSelectedIds)}
                        />
                      </Table.Td>
                    )}
                    {columns.map(({ header, kind, getText, render = getText }) => (
                      <Table.Td key={header} data-kind={kind}>
                        {render(row)}
                      </Table.Td>
                    ))}
                    {renderActions && (
                      <Table.Td>
                        <Group gap={2} justify="flex-end" wrap="nowrap">
                          {renderActions(row)}
                        </Group>
                      </Table.Td>
                    )}
                  </Table.Tr>
                ))}
              </Table.Tbody>
            </Table>
          </Table.ScrollContainer>
          <TableFooter rowCount={matches.length} page={page} onPageChange={setRequestedPage} />
        </>
      )}
      {selection && selectedRows.length > 0 && (
        <Group className={classes.selectionBar} gap="xs">
          <Text size="sm" fw={600} mr="auto" role="status">
            {t('common.selectedCount', { selected: selectedRows.length, total: matches.length })}
          </Text>
          {selectedRows.length > MAX_BATCH_SIZE ? (
            <Text size="sm">{t('common.selectionTooLarge', { limit: MAX_BATCH_SIZE })}</Text>
          ) : (
            selection.renderActions(selectedRows)
          )}
        </Group>
      )}
    </Paper>
  );
}
