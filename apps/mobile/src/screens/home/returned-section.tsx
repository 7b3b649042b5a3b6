import { findStatusReason } from '@field-reporting/domain/follow-up/follow-up';
import { getReportTypeLabel } from '@field-reporting/domain/reports/describe-report';
import { shortenTitle } from '@field-reporting/domain/reports/report-summary';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listReportsToCorrect } from '../../database/follow-up-lists';
import { useLocale } from '../../i18n/use-locale';
import { useSession } from '../../state/contexts';
import { useProjectQuery } from '../../state/use-project-query';
import { CardList } from '../../ui/card-list';
import { ListRow } from '../../ui/list-row';
import { Section } from '../../ui/section';

export function ReturnedSection(): ReactElement | null {
  const { t } = useTranslation();
  const locale = useLocale();
  const navigation = useNavigation();
  const { user } = useSession();
  const reports = useProjectQuery(['reports-to-correct'], (database, projectId) =>
    listReportsToCorrect(database, projectId, user.id),
  );
  if (!reports?.length) return null;
  return (
    <Section title={t('followUp.toCorrect')}>
      <CardList>
        {reports.map((report) => (
          <ListRow
            key={report.id}
            icon="undo-variant"
            tone="warning"
            title={`${getReportTypeLabel(report, locale)} ${report.reportNumber}`}
            subtitle={shortenTitle(findStatusReason(report.followUp) ?? '')}
            onPress={() => navigation.navigate('ReportDetail', { reportId: report.id })}
          />
        ))}
      </CardList>
    </Section>
  );
}
