import { formatReportFilter, type ReportFilter } from '@field-reporting/domain/reports/report-filter';
import { Button, Menu } from '@mantine/core';
import { IconChevronDown, IconDownload, IconFileSpreadsheet, IconFileText } from '@tabler/icons-react';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useProject } from '../../api/viewer';
import { useDownload } from '../../components/use-download';
import { useToday } from '../../components/use-today';

export function ExportMenu({ filter }: { filter: ReportFilter }): ReactNode {
  const { t } = useTranslation();
  const project = useProject();
  const today = useToday();
  const download = useDownload();

  function exportReports(extension: 'xlsx' | 'csv'): void {
    download.mutate({
      path: `/projects/${project.id}/exports/reports.${extension}?${formatReportFilter(filter)}`,
      fileName: `${t('reportList.title')} ${project.name} ${today}.${extension}`,
    });
  }

  return (
    <Menu position="bottom-end" withInitialFocusPlaceholder={false} withinPortal={false}>
      <Menu.Target>
        <Button
          variant="default"
          leftSection={<IconDownload size={18} />}
          rightSection={<IconChevronDown size={16} />}
          loading={download.isPending}
        >
          {t('reportList.export')}
        </Button>
      </Menu.Target>
      <Menu.Dropdown>
        <Menu.Label>{t('reportList.exportHint')}</Menu.Label>
        <Menu.Item leftSection={<IconFileSpreadsheet size={18} />} onClick={() => exportReports('xlsx')}>
          Excel (.xlsx)
        </Menu.Item>
        <Menu.Item leftSection={<IconFileText size={18} />} onClick={() => exportReports('csv')}>
          CSV (.csv)
        </Menu.Item>
      </Menu.Dropdown>
    </Menu>
  );
}
