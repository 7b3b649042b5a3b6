import { CopyRequestSchema } from '@field-reporting/domain/admin/records';
import { addDays, formatDate } from '@field-reporting/domain/time';
import { Button, TextInput } from '@mantine/core';
import { useForm } from '@mantine/form';
import { IconArchive, IconCopy, IconPencil } from '@tabler/icons-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { sendRequest } from '../../api/client';
import { useLocale } from '../../i18n/use-locale';
import { FormDialog } from '../form/form-dialog';
import { IconButton } from '../icon-button';
import { type Column, RecordTable } from './record-table';
import { useArchive } from './use-archive';
import type { DatedDialogProps, DateFilter } from './use-date-filter';

interface ScheduledRow {
  id: string;
  date: string;
}

function CopyDialog({ listPath, rows, onSaved, onClose }: DatedDialogProps & { rows: ScheduledRow[] }): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const lastDate = rows.reduce((latest, { date }) => (date > latest ? date : latest), '');
  const form = useForm({ initialValues: { ids: rows.map((row) => row.id), date: addDays(lastDate, 1) } });
  return (
    <FormDialog
      title={t('common.copyToDay')}
      submitLabel={t('common.copy')}
      successMessage={t('common.copied', { date: formatDate(form.values.date, locale) })}
      form={form}
      schema={CopyRequestSchema}
      onSubmit={async (body) => {
        await sendRequest('POST', `${listPath}/copy`, body);
        onSaved(body.date);
      }}
      onClose={onClose}
    >
      <TextInput
        type="date"
        data-autofocus
        label={t('labels.field.date')}
        description={t('common.copyHint')}
        {...form.getInputProps('date')}
      />
    </FormDialog>
  );
}

interface ScheduleTableProps<Row> {
  listPath: string;
  rows: Row[];
  columns: Column<Row>[];
  dateFilter: DateFilter;
  empty: ReactNode;
  getName: (row: Row) => string;
  onEdit: (row: Row) => void;
}

/** A table of dated records that can be copied to another day: manifests and activities. */
export function ScheduleTable<Row extends ScheduledRow>({
  listPath,
  dateFilter,
  getName,
  onEdit,
  ...tableProps
}: ScheduleTableProps<Row>): ReactNode {
  const { t } = useTranslation();
  const locale = useLocale();
  const [copiedRows, setCopiedRows] = useState<Row[] | null>(null);
  const setArchived = useArchive(listPath);
  const archiveRows = (rows: Row[]): void => setArchived({ ids: rows.map((row) => row.id), isArchived: true });
  const getRowName = (row: Row): string => `${getName(row)}, ${formatDate(row.date, locale)}`;
  return (
    <>
      <RecordTable
        {...tableProps}
        filters={dateFilter.fields}
        renderActions={(row) => (
          <>
            <IconButton
              icon={IconPencil}
              label={t('common.edit')}
              subject={getRowName(row)}
              onClick={() => onEdit(row)}
            />
            <IconButton
              icon={IconCopy}
              label={t('common.copyToDay')}
              subject={getRowName(row)}
              onClick={() => setCopiedRows([row])}
            />
            <IconButton
              icon={IconArchive}
              label={t('common.archive')}
              subject={getRowName(row)}
              onClick={() => archiveRows([row])}
            />
          </>
        )}
        selection={{
          getRowName,
          renderActions: (rows) => (
            <>
              <Button variant="default" onClick={() => setCopiedRows(rows)}>
                {t('common.copyToDay')}
              </Button>
              <Button variant="default" onClick={() => archiveRows(rows)}>
                {t('common.archive')}
              </Button>
            </>
          ),
        }}
      />
      {copiedRows && (
        <CopyDialog
          listPath={listPath}
          rows={copiedRows}
          onSaved={dateFilter.includeDate}
          onClose={() => setCopiedRows(null)}
        />
      )}
    </>
  );
}
