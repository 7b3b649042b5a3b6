import type { ImportIssue } from '@field-reporting/domain/imports';
import { Alert } from '@mantine/core';
import { IconAlertCircle } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordTable } from '../components/table/record-table';

/** Issues of the whole file appear in the alert, and those of rows and columns in the table below it. */
export function IssueTable({ issues }: { issues: ImportIssue[] }): ReactNode {
  const { t } = useTranslation();
  const rows = issues.map((issue, index) => ({ ...issue, id: String(index) }));
  const hasPosition = ({ rowNumber, column }: ImportIssue): boolean => rowNumber !== undefined || column !== undefined;
  const fileIssues = rows.filter((issue) => !hasPosition(issue));
  const cellIssues = rows.filter(hasPosition);
  return (
    <>
      <Alert color="red" icon={<IconAlertCircle />} p="sm" title={t('imports.issueCount', { count: issues.length })}>
        {fileIssues.map(({ id, message }) => (
          <div key={id}>{message}</div>
        ))}
        {t('imports.issueHint')}
      </Alert>
      {cellIssues.length > 0 && (
        <RecordTable
          rows={cellIssues}
          columns={[
            { header: t('imports.row'), kind: 'number', getText: ({ rowNumber }) => String(rowNumber ?? '') },
            { header: t('imports.column'), kind: 'name', getText: ({ column }) => column ?? '' },
            { header: t('imports.problem'), getText: ({ message }) => message },
          ]}
        />
      )}
    </>
  );
}
