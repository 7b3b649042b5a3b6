import type { PlannedInspection } from '@field-reporting/domain/admin/inspections';
import { formatDate } from '@field-reporting/domain/time';
import { IconAlertTriangle, IconCheck, IconCircleDashed } from '@tabler/icons-react';
import { useTranslation } from 'react-i18next';
import { StatusBadge } from '../../components/status-badge';
import type { Column } from '../../components/table/record-table';
import { usePeopleColumn } from '../../components/table/use-people-column';
import { useToday } from '../../components/use-today';
import { useLocale } from '../../i18n/use-locale';

const BADGE_BY_STATUS = {
  open: { icon: IconCircleDashed, color: 'blue' },
  overdue: { icon: IconAlertTriangle, color: 'yellow' },
  completed: { icon: IconCheck, color: 'green' },
} as const;

export function useInspectionColumns(): Column<PlannedInspection>[] {
  const { t } = useTranslation();
  const locale = useLocale();
  const today = useToday();
  const assigneesColumn = usePeopleColumn(t('inspections.assignees'), (row: PlannedInspection) => row.assigneeIds);

  function getStatus({ isOpen, date }: PlannedInspection): keyof typeof BADGE_BY_STATUS {
    if (!isOpen) return 'completed';
    return date < today ? 'overdue' : 'open';
  }
  const getStatusText = (row: PlannedInspection): string => t(`inspections.${getStatus(row)}`);

  return [
    { header: t('labels.field.date'), kind: 'date', getText: (row) => formatDate(row.date, locale) },
    { header: t('labels.field.location'), kind: 'name', getText: (row) => row.locationName },
    { header: t('labels.field.title'), getText: (row) => row.title },
    assigneesColumn,
    {
      header: t('common.status'),
      getText: getStatusText,
      render: (row) => <StatusBadge {...BADGE_BY_STATUS[getStatus(row)]} label={getStatusText(row)} />,
    },
  ];
}
