import { hasPermission, type Permission } from '@field-reporting/domain/permissions';
import { formatReportFilter, type ReportFilter } from '@field-reporting/domain/reports/report-filter';
import type { ParseKeys } from 'i18next';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Link } from 'react-router';
import { useActor } from '../use-actor';
import classes from './list.module.css';

interface View {
  labelKey: ParseKeys;
  filter: ReportFilter;
  permission?: Permission;
}

export const OPEN_FILTER: ReportFilter = { status: ['open', 'in_progress'] };

const VIEWS: View[] = [
  { labelKey: 'reportList.views.all', filter: {} },
  { labelKey: 'reportList.views.open', filter: OPEN_FILTER },
  {
    labelKey: 'reportList.views.toApprove',
    filter: { type: 'work_log', status: 'received' },
    permission: 'reviewWorkLogs',
  },
  { labelKey: 'reportList.flags.isHighPotential', filter: { isHighPotential: 'true' }, permission: 'manageReports' },
  { labelKey: 'reportList.views.toClassify', filter: { hasUnclassifiedInjury: 'true' }, permission: 'manageReports' },
  { labelKey: 'reportList.views.overdue', filter: { hasOverdueAction: 'true' } },
];

/** Links to the filters that reviewers use daily. */
export function ViewLinks({ filter }: { filter: ReportFilter }): ReactNode {
  const { t } = useTranslation();
  const { role } = useActor();
  const currentSearch = formatReportFilter({ ...filter, text: undefined });
  return (
    <div className={classes.views}>
      {VIEWS.filter(({ permission }) => !permission || hasPermission(role, permission)).map((view) => {
        const search = formatReportFilter(view.filter);
        return (
          <Link
            key={view.labelKey}
            to={{ search }}
            className={classes.view}
            aria-current={search === currentSearch}
            preventScrollReset
          >
            {t(view.labelKey)}
          </Link>
        );
      })}
    </div>
  );
}
