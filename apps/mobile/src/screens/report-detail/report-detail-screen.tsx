import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { findLocalReport } from '../../database/local-reports';
import { useProjectQuery } from '../../state/use-project-query';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { ScrollScreen } from '../../ui/layout';
import type { ScreenProps } from '../route-params';

export function ReportDetailScreen({ route, navigation }: ScreenProps<'ReportDetail'>): ReactElement {
  const { t } = useTranslation();
  const { reportId } = route.params;
  const report = useProjectQuery(['local-report', reportId], (database) => findLocalReport(database, reportId));
  return (
    <ScrollScreen>
      {report?.reportNumber ? (
        <Banner tone="success" icon="check-circle" title={t('reports.sentAs', { reportNumber: report.reportNumber })} />
      ) : (
        <Banner tone="warning" icon="cellphone-check" title={t('reports.savedOnPhone')} />
      )}
      <Button label={t('common.done')} onPress={() => navigation.goBack()} />
    </ScrollScreen>
  );
}
