import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOriginalReport } from '../../components/follow-up/use-original-report';
import { useReportActions } from '../../components/reports/use-report-actions';
import { Card } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';

/** Links a correction to the returned report, which keeps its own history. */
export function OriginalReportLink({ reportId }: { reportId: string }): ReactElement | null {
  const { t } = useTranslation();
  const { openReport } = useReportActions();
  const original = useOriginalReport(reportId);
  if (!original) return null;
  return (
    <Card isPadded={false}>
      <ListRow
        icon="swap-horizontal"
        title={t('followUp.openOriginal', { reportNumber: original.reportNumber })}
        onPress={() => openReport(original)}
      />
    </Card>
  );
}
