import { addDays } from '@field-reporting/domain/time';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { listDailyReports } from '../../services/reports/daily-reports';
import { useSession } from '../../state/contexts';
import { useToday } from '../../state/use-now';
import { useProjectQuery } from '../../state/use-project-query';
import { Button } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Divider } from '../../ui/layout';
import { ListRow } from '../../ui/list-row';
import { PageModal } from '../../ui/page-modal';
import { useDayFormatter } from '../dates/use-day-formatter';
import { useDailyReportOpener } from './use-daily-report-opener';

/** The form's date field reaches any earlier day. */
const LISTED_DAY_COUNT = 14;

function PastDayList({ onSelect }: { onSelect: (date: string) => void }): ReactElement | null {
  const { t } = useTranslation();
  const session = useSession();
  const today = useToday();
  const formatDay = useDayFormatter();
  const reports = useProjectQuery(['daily-reports', today], (_database, projectId) =>
    listDailyReports(session, projectId, { fromDate: addDays(today, -LISTED_DAY_COUNT), toDate: today }),
  );
  if (!reports) return null;

  return (
    <FlatList
      data={Array.from({ length: LISTED_DAY_COUNT }, (_, index) => addDays(today, -1 - index))}
      keyExtractor={(date) => date}
      ItemSeparatorComponent={Divider}
      renderItem={({ item: date }) => {
        const state = reports.find((report) => report.date === date)?.state;
        return (
          <ListRow
            icon={state ? 'file-document-outline' : 'plus'}
            title={formatDay(date)}
            subtitle={state ? t(`reports.state.${state}`) : t('forms.daily.noReport')}
            accessory={state === 'sent' ? <Icon name="check-circle" color="success" /> : undefined}
            onPress={() => onSelect(date)}
          />
        );
      }}
    />
  );
}

/** Lists the past days with the state of the user's daily report for each, and opens the chosen one. */
export function AnotherDayButton(): ReactElement {
  const { t } = useTranslation();
  const openDailyReport = useDailyReportOpener();
  const [isOpen, setIsOpen] = useState(false);
  const label = t('forms.daily.anotherDay');

  function selectDate(date: string): void {
    setIsOpen(false);
    openDailyReport(date);
  }

  return (
    <>
      <Button icon="calendar-plus" label={label} onPress={() => setIsOpen(true)} />
      <PageModal title={label} closeLabel={t('common.cancel')} isOpen={isOpen} onClose={() => setIsOpen(false)}>
        <PastDayList onSelect={selectDate} />
      </PageModal>
    </>
  );
}
