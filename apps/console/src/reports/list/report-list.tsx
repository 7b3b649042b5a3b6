import { canChangeReport } from '@field-reporting/domain/follow-up/rules';
import type { Report } from '@field-reporting/domain/reports/report';
import { Button, Checkbox, Divider, Group, Text } from '@mantine/core';
import { IconChecks } from '@tabler/icons-react';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { getCheckboxProps } from '../../components/selection';
import { useActor } from '../use-actor';
import classes from './list.module.css';
import { ReportRow } from './report-row';

interface ReportListProps {
  reports: Report[];
  /** `reports` still belongs to the previous filter. */
  isOutdated: boolean;
  footer: ReactNode;
  onApprove: (workLogs: Report[]) => void;
}

export function ReportList({ reports, isOutdated, footer, onApprove }: ReportListProps): ReactNode {
  const { t } = useTranslation();
  const actor = useActor();
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const approvableReports = reports.filter((report) => canChangeReport(actor, report, 'approve'));
  const selectedReports = approvableReports.filter((report) => selectedIds.includes(report.id));

  function renderCheckbox(report: Report): ReactNode {
    return (
      <label className={classes.checkboxTarget}>
        <Checkbox
          aria-label={t('common.select', { name: report.reportNumber })}
          {...getCheckboxProps([report], selectedIds, setSelectedIds)}
        />
      </label>
    );
  }

  return (
    <>
      {approvableReports.length > 1 && (
        <>
          <Checkbox
            px="md"
            py="sm"
            c="dimmed"
            label={t('reportList.selectApprovable', { total: approvableReports.length })}
            {...getCheckboxProps(approvableReports, selectedIds, setSelectedIds)}
          />
          <Divider />
        </>
      )}
      <ul className={classes.rows} aria-label={t('reportList.title')} aria-busy={isOutdated}>
        {reports.map((report) => (
          <ReportRow
            key={report.id}
            report={report}
            checkbox={approvableReports.includes(report) && renderCheckbox(report)}
          />
        ))}
      </ul>
      <Divider />
      {footer}
      {selectedReports.length > 0 && (
        <Group className={classes.selectionBar} justify="space-between">
          <Text size="sm" fw={600} role="status">
            {t('common.selectedCount', { selected: selectedReports.length, total: approvableReports.length })}
          </Text>
          <Button leftSection={<IconChecks size={18} />} onClick={() => onApprove(selectedReports)}>
            {t('followUp.button.approve')}
          </Button>
        </Group>
      )}
    </>
  );
}
