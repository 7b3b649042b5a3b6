import type { ImportPreview, PreviewRow } from '@field-reporting/domain/imports';
import { Group, Text } from '@mantine/core';
import { IconEqual, IconPencil, IconPlus } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../components/status-badge';
import { type Column, RecordTable } from '../components/table/record-table';
import classes from './imports.module.css';

// Rows appear in this order, so that changes to existing records are never hidden on a later page.
const OUTCOMES = ['changed', 'created', 'unchanged'] as const;

const BADGE_BY_OUTCOME = {
  created: { icon: IconPlus, color: 'green' },
  changed: { icon: IconPencil, color: 'yellow' },
  unchanged: { icon: IconEqual, color: 'gray' },
} as const;

function PreviewCell({ text, previousText }: { text?: string; previousText?: string }): ReactNode {
  const isChanged = previousText !== undefined && previousText !== text;
  return (
    <div className={classes.cell}>
      {isChanged && (
        <Text component="del" display="block" size="sm" c="dimmed" td="line-through">
          {previousText}
        </Text>
      )}
      <Text size="sm" fw={isChanged ? 700 : undefined}>
        {text}
      </Text>
    </div>
  );
}

export function PreviewTable({ preview: { counts, headers, rows } }: { preview: ImportPreview }): ReactNode {
  const { t } = useTranslation();
  const outcomes = OUTCOMES.filter((outcome) => counts[outcome] > 0);
  const sortedRows = outcomes.flatMap((outcome) => rows.filter((row) => row.outcome === outcome));

  const columns: Column<PreviewRow>[] = [
    { header: t('imports.row'), kind: 'number', getText: ({ rowNumber }) => String(rowNumber) },
    {
      header: t('imports.result'),
      getText: ({ outcome }) => t(`imports.outcome.${outcome}`),
      render: ({ outcome }) => <StatusBadge {...BADGE_BY_OUTCOME[outcome]} label={t(`imports.outcome.${outcome}`)} />,
    },
    ...headers.map((header, index): Column<PreviewRow> => ({
      header,
      getText: ({ cells }) => cells[index] ?? '',
      render: ({ cells, previousCells }) => <PreviewCell text={cells[index]} previousText={previousCells?.[index]} />,
    })),
  ];

  return (
    <>
      <Group gap="xs" role="status">
        {outcomes.map((outcome) => (
          <StatusBadge
            key={outcome}
            {...BADGE_BY_OUTCOME[outcome]}
            label={t(`imports.outcomeCount.${outcome}`, { total: counts[outcome] })}
          />
        ))}
        <Text size="sm" c="dimmed">
          {t(counts.unchanged === rows.length ? 'imports.nothingToImport' : 'imports.notSavedYet')}
        </Text>
      </Group>
      <RecordTable rows={sortedRows.map((row) => ({ ...row, id: String(row.rowNumber) }))} columns={columns} />
    </>
  );
}
